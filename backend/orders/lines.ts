import { unitsByItem, type Units } from '@optical-shop/domain/items';
import type { LineRequest, OrderContents } from '@optical-shop/domain/order-requests';
import type { OrderLine } from '@optical-shop/domain/orders';
import {
  lineTotal,
  netLineTotals,
  orderTotals,
  totalsProblem,
  type Totals,
} from '@optical-shop/domain/totals';
import { newId } from '../db/columns';
import { insertRow, preparedQuery, type Parameter } from '../db/prepared-query';
import { unindexedShopCheck } from '../db/scoping';
import { isAmong, packIds, type PackedIds } from '../db/searching';
import { found, invalidField } from '../http/refusal';
import type { Scope } from '../http/scope';
import { moveStock } from '../inventory/move-stock';
import type { ItemRow } from '../inventory/tables';
import { refuseInactive } from './parties';
import { rememberServices } from './services';
import type { LineRow, OrderRow } from './tables';

export function checkedTotals(contents: OrderContents, taxRate: number, advance?: number): Totals {
  const totals = orderTotals(contents.lines, contents.discount, taxRate);
  const problem = totalsProblem(totals, advance);
  if (problem) throw invalidField(problem.field, problem);
  return totals;
}

export function linesOf({ db }: Scope, orderId: string): Promise<LineRow[]> {
  return db.selectFrom('order_lines').selectAll().where('order_id', '=', orderId).execute();
}

/** Writes an order's lines in place of `earlier`, and moves the stock by the difference. */
export async function writeLines(
  scope: Scope,
  order: OrderRow,
  requests: readonly LineRequest[],
  earlier: readonly LineRow[] = [],
): Promise<OrderLine[]> {
  const items = await itemsOn(scope, requests);
  const netTotals = netLineTotals(requests, order);
  const rows = requests.map((request, position): LineRow => {
    const field = `lines.${position}.item_id`;
    const item = request.item_id ? found(items.get(request.item_id), field) : undefined;
    // An item that the order already has keeps its name and cost, even if now inactive.
    const kept = item && earlier.find((line) => line.item_id === item.id);
    if (item && !kept) refuseInactive(field, item.name, item.active);
    return {
      id: newId(),
      shop_id: order.shop_id,
      order_id: order.id,
      position,
      item_id: item?.id ?? null,
      description: request.description ?? kept?.description ?? item?.name ?? '',
      qty: request.qty,
      unit_price: request.unit_price,
      line_total: lineTotal(request),
      net_total: netTotals[position] ?? 0,
      unit_cost: kept?.unit_cost ?? item?.cost ?? 0,
      eye: request.eye ?? null,
      returned_qty: 0,
      sold_on: order.day,
    };
  });

  await moveStockByDifference(scope, order.id, earlier, rows);
  if (earlier.length > 0)
    await scope.db.deleteFrom('order_lines').where('order_id', '=', order.id).execute();
  for (const row of rows) await insertRow(scope.db, 'order_lines', row);
  // A remake is free, which is not the price to suggest next time.
  if (!order.remake_of) await rememberServices(scope, rows, earlier);

  return rows.map((row) => {
    const item = items.get(row.item_id ?? '');
    return { sku: item?.sku ?? null, category: item?.category ?? null, ...row };
  });
}

type ItemOnLine = Pick<ItemRow, 'id' | 'sku' | 'name' | 'category' | 'cost' | 'active'>;

const itemsAmong = preparedQuery((db, parameter: Parameter<{ ids: PackedIds; shop_id: string }>) =>
  db
    .selectFrom('inventory_items')
    .select(['id', 'sku', 'name', 'category', 'cost', 'active'])
    .where(isAmong('id', parameter('ids')))
    .where(unindexedShopCheck(parameter('shop_id'))),
);

async function itemsOn(
  { db, shop }: Scope,
  requests: readonly LineRequest[],
): Promise<Map<string, ItemOnLine>> {
  const ids = requests.flatMap(({ item_id }) => item_id ?? []);
  if (ids.length === 0) return new Map();
  const { rows } = await itemsAmong(db, { ids: packIds(ids), shop_id: shop.id });
  return new Map(rows.map((item) => [item.id, item]));
}

async function moveStockByDifference(
  scope: Scope,
  order_id: string,
  earlier: readonly LineRow[],
  lines: readonly LineRow[],
): Promise<void> {
  const [had, wants] = [unitsByItem(earlier), unitsByItem(lines)];
  const changes = Object.keys({ ...had, ...wants }).map((item_id) => {
    const held = had[item_id] ?? 0;
    const delta = held - (wants[item_id] ?? 0);
    return { item_id, order_id, held, delta, reason: delta < 0 ? 'sale' : 'return' } as const;
  });
  await moveStock(scope, changes);
}

export async function putBackOnShelf(
  scope: Scope,
  order_id: string,
  lines: readonly Units[],
  reason: 'cancel' | 'return',
): Promise<void> {
  const changes = Object.entries(unitsByItem(lines)).map(([item_id, delta]) => ({
    item_id,
    delta,
    order_id,
    reason,
  }));
  await moveStock(scope, changes);
}
