import { MAX_AMOUNT, sumOf } from '@optical-shop/domain/money';
import {
  stillDue,
  type NewSupplierOrder,
  type SupplierOrder,
} from '@optical-shop/domain/suppliers';
import { found, invalidField, Refusal } from '../http/refusal';
import { newEntry, type Scope } from '../http/scope';
import { lockItems } from '../inventory/lock-items';
import { refuseMadeToOrder } from '../inventory/stock-limits';
import { holdCurrency } from '../shops/lock-shop';
import { linesOfOrders, readSupplierOrder, supplierOrderNo } from './read-orders';
import { holdSupplier } from './suppliers';
import type { SupplierLineRow, SupplierOrderRow } from './tables';

/** An order that still expects goods, locked until the commit. */
export interface OpenSupplierOrder extends SupplierOrderRow {
  lines: SupplierLineRow[];
}

/** The only way that `on_order` changes. The item must be locked. */
async function expectMore({ db }: Scope, itemId: string, units: number): Promise<void> {
  await db
    .updateTable('inventory_items')
    .set((item) => ({ on_order: item('on_order', '+', units) }))
    .where('id', '=', itemId)
    .execute();
}

async function takeNumber({ db, shop }: Scope): Promise<number> {
  const { next_supplier_order_no } = await db
    .updateTable('shops')
    .set((row) => ({ next_supplier_order_no: row('next_supplier_order_no', '+', 1) }))
    .where('id', '=', shop.id)
    .returning('next_supplier_order_no')
    .executeTakeFirstOrThrow();
  return next_supplier_order_no - 1;
}

export async function createSupplierOrder(
  scope: Scope,
  { supplier_id, note = null, lines: wanted }: NewSupplierOrder,
): Promise<SupplierOrder> {
  const { db, shop, today } = scope;
  await holdSupplier(scope, supplier_id);
  await holdCurrency(scope);
  const entry = newEntry(scope);
  const items = await lockItems(scope, wanted);
  const lines = wanted.map(({ item_id, qty, unit_cost, expected_on_order }, position) => {
    const item = found(items.get(item_id));
    refuseMadeToOrder(item);
    if ((expected_on_order ?? item.on_order) !== item.on_order)
      throw new Refusal(409, 'ordered_meanwhile', { values: { item: item.name } });
    const line = { item_id, position, qty, unit_cost: unit_cost ?? item.cost, received: 0 };
    return { ...line, shop_id: shop.id, supplier_order_id: entry.id };
  });
  if (sumOf(lines.map(({ qty, unit_cost }) => qty * unit_cost)) > MAX_AMOUNT)
    throw invalidField('lines', { key: 'amount_too_large' });

  const number = await takeNumber(scope);
  await db
    .insertInto('supplier_orders')
    .values({ ...entry, number, supplier_id, day: today, status: 'open', note })
    .execute();
  await db.insertInto('supplier_order_lines').values(lines).execute();
  for (const { item_id, qty } of lines) await expectMore(scope, item_id, qty);
  // So that the next reorder list has them in their group.
  await db
    .updateTable('inventory_items')
    .set((item) => ({ supplier_id: item.fn.coalesce('supplier_id', item.val(supplier_id)) }))
    .where('id', 'in', [...items.keys()])
    .execute();
  return readSupplierOrder(scope, entry.id);
}

export async function lockOpenOrder(
  scope: Scope,
  id: string,
  field?: string,
): Promise<OpenSupplierOrder> {
  const order = found(
    await scope.db
      .updateTable('supplier_orders')
      .set((same) => ({ status: same.ref('status') }))
      .where('id', '=', id)
      .where('shop_id', '=', scope.shop.id)
      .returningAll()
      .executeTakeFirst(),
    field,
  );
  if (order.status !== 'open')
    throw new Refusal(409, 'supplier_order_over', { values: { order: supplierOrderNo(order) } });
  return { ...order, lines: await linesOfOrders(scope, [id]) };
}

async function endOrder({ db }: Scope, id: string, status: 'received' | 'closed'): Promise<void> {
  await db.updateTable('supplier_orders').set({ status }).where('id', '=', id).execute();
}

/** Ticks off what arrived, by item. Those items must be locked. */
export async function noteArrivals(
  scope: Scope,
  { id, lines }: OpenSupplierOrder,
  units: Record<string, number>,
): Promise<void> {
  for (const line of lines) {
    const arrived = units[line.item_id];
    if (!arrived) continue;
    await expectMore(scope, line.item_id, -Math.min(arrived, stillDue(line)));
    await scope.db
      .updateTable('supplier_order_lines')
      .set({ received: line.received + arrived })
      .where('supplier_order_id', '=', id)
      .where('item_id', '=', line.item_id)
      .execute();
  }
  if (lines.every((line) => stillDue(line) <= (units[line.item_id] ?? 0)))
    await endOrder(scope, id, 'received');
}

export async function closeSupplierOrder(scope: Scope, id: string): Promise<SupplierOrder> {
  const due = (await lockOpenOrder(scope, id)).lines.filter(stillDue);
  await lockItems(scope, due);
  for (const line of due) await expectMore(scope, line.item_id, -stillDue(line));
  await endOrder(scope, id, 'closed');
  return readSupplierOrder(scope, id);
}
