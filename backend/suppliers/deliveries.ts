import {
  averageCost,
  unitsByItem,
  type ReceivedGoods,
  type ReceivedTotals,
} from '@optical-shop/domain/items';
import { unitsReceived } from '@optical-shop/domain/suppliers';
import { firstIdAt } from '../db/columns';
import { Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { lockItems } from '../inventory/lock-items';
import { moveStock } from '../inventory/move-stock';
import { itemsWithIds, presentItem } from '../inventory/read-items';
import { refuseOverstock } from '../inventory/stock-limits';
import { holdCurrency } from '../shops/lock-shop';
import { supplierOrderNo } from './read-orders';
import { lockOpenOrder, noteArrivals, type OpenSupplierOrder } from './write-orders';

const REPEATS_WITHIN_MS = 86_400_000;

/** A line without a cost arrives at the order's cost, or else at the item's own. */
export async function receiveGoods(
  scope: Scope,
  { lines, note, supplier_order_id, expected_received, unless_repeated }: ReceivedGoods,
): Promise<ReceivedTotals> {
  await holdCurrency(scope);
  const order = supplier_order_id
    ? await lockOpenOrder(scope, supplier_order_id, 'supplier_order_id')
    : undefined;
  if (order) refuseIfReceivedMeanwhile(order, expected_received);
  const items = await lockItems(scope, lines);
  const units = unitsByItem(lines);
  if (unless_repeated) await refuseRepeat(scope, units);
  const ordered = new Map(order?.lines.map(({ item_id, unit_cost }) => [item_id, unit_cost]));

  for (const item of items.values()) {
    const usual = ordered.get(item.id) ?? item.cost;
    const arrivals = lines
      .filter(({ item_id }) => item_id === item.id)
      .map(({ qty, unit_cost }) => ({ qty, unit_cost: unit_cost ?? usual }));
    const cost = averageCost(item, arrivals);
    refuseOverstock('lines', { ...item, cost, quantity: item.quantity + (units[item.id] ?? 0) });
    if (cost !== item.cost)
      await scope.db
        .updateTable('inventory_items')
        .set({ cost })
        .where('id', '=', item.id)
        .execute();
  }
  const fullNote = [order && supplierOrderNo(order), note].filter(Boolean).join(' · ') || null;
  await moveStock(
    scope,
    Object.entries(units).map(([item_id, delta]) => ({
      item_id,
      delta,
      reason: 'purchase',
      note: fullNote,
    })),
  );
  if (order) await noteArrivals(scope, order, units);
  const stocked = await itemsWithIds(scope, [...items.keys()]);
  return { items: stocked.map((item) => presentItem(scope, item)) };
}

/** Two people who unpack one box would otherwise put it into stock twice. */
function refuseIfReceivedMeanwhile(order: OpenSupplierOrder, expected?: number | null): void {
  const received = unitsReceived(order);
  if ((expected ?? received) === received) return;
  throw new Refusal(409, 'received_meanwhile', {
    values: { order: supplierOrderNo(order) },
    details: { received },
  });
}

/** The same, with no order to go by, or when the second began after the first had saved. */
async function refuseRepeat({ db, now }: Scope, units: Record<string, number>): Promise<void> {
  const since = new Date(Date.parse(now) - REPEATS_WITHIN_MS);
  const arrivals = await db
    .selectFrom('stock_movements as moved')
    .innerJoin('inventory_items as items', 'items.id', 'item_id')
    .innerJoin('users', 'users.id', 'moved.created_by')
    .select(['item_id', 'delta', 'items.name as item', 'users.name', 'users.email'])
    .where('item_id', 'in', Object.keys(units))
    .where('moved.created_at', '>=', since.toISOString())
    // The index has the id, and this spares it the item's whole past.
    .where('moved.id', '>=', firstIdAt(since))
    .where('reason', '=', 'purchase')
    .execute();
  const same = arrivals.find(({ item_id, delta }) => delta === units[item_id]);
  if (!same) return;
  throw new Refusal(409, 'received_already', {
    values: { qty: same.delta, item: same.item, name: same.name ?? same.email },
    details: { item_id: same.item_id },
  });
}
