import type { Page } from '@optical-shop/domain/fields';
import { sumOf } from '@optical-shop/domain/money';
import { orderNoOf } from '@optical-shop/domain/shops';
import {
  stillDue,
  type SupplierOrder,
  type SupplierOrderListQuery,
  type SupplierOrderSummary,
} from '@optical-shop/domain/suppliers';
import { isAmong, packIds } from '../db/searching';
import { fetchPage, mapPage, type Ordering } from '../http/paging';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import { itemsWithIds, presentItem } from '../inventory/read-items';
import { readSupplier } from './suppliers';
import type { SupplierLineRow, SupplierOrderRow } from './tables';

const NEWEST_FIRST: Ordering = { by: { number: 'number' }, direction: 'desc' };

export const supplierOrderNo = ({ number }: SupplierOrderRow): string => orderNoOf('PO-', number);

export function linesOfOrders({ db }: Scope, ids: readonly string[]): Promise<SupplierLineRow[]> {
  return db
    .selectFrom('supplier_order_lines')
    .selectAll()
    .where(isAmong('supplier_order_id', packIds(ids)))
    .orderBy('position')
    .execute();
}

function summarize(
  order: SupplierOrderRow,
  supplier_name: string,
  lines: readonly SupplierLineRow[],
): SupplierOrderSummary {
  return {
    ...order,
    supplier_name,
    order_no: supplierOrderNo(order),
    units: sumOf(lines.map(({ qty }) => qty)),
    outstanding: sumOf(lines.map(stillDue)),
    total: sumOf(lines.map(({ qty, unit_cost }) => qty * unit_cost)),
  };
}

export async function listSupplierOrders(
  scope: Scope,
  query: SupplierOrderListQuery,
): Promise<Page<SupplierOrderSummary>> {
  let orders = scope.db
    .selectFrom('supplier_orders')
    .innerJoin('suppliers', 'suppliers.id', 'supplier_id')
    .selectAll('supplier_orders')
    .select('suppliers.name')
    .where('supplier_orders.shop_id', '=', scope.shop.id);
  if (query.open) orders = orders.where('status', '=', 'open');
  const page = await fetchPage(orders, NEWEST_FIRST, query);
  const ids = page.items.map(({ id }) => id);
  const lines = await linesOfOrders(scope, ids);
  return mapPage(page, (order) => {
    const own = lines.filter(({ supplier_order_id }) => supplier_order_id === order.id);
    return summarize(order, order.name, own);
  });
}

export async function readSupplierOrder(scope: Scope, id: string): Promise<SupplierOrder> {
  const order = found(
    await scope.db
      .selectFrom('supplier_orders')
      .selectAll()
      .where('id', '=', id)
      .where('shop_id', '=', scope.shop.id)
      .executeTakeFirst(),
  );
  const supplier = await readSupplier(scope, order.supplier_id);
  const lines = await linesOfOrders(scope, [id]);
  const itemIds = lines.map(({ item_id }) => item_id);
  const items = new Map((await itemsWithIds(scope, itemIds)).map((item) => [item.id, item]));
  return {
    ...summarize(order, supplier.name, lines),
    supplier,
    lines: lines.map((line) => ({
      ...line,
      item: presentItem(scope, found(items.get(line.item_id))),
    })),
  };
}
