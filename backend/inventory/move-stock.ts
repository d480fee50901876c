import type { MovementReason } from '@optical-shop/domain/items';
import { sql } from 'kysely';
import type { Engine } from '../db/database';
import { insertRows } from '../db/insert-rows';
import { insertEach, preparedQuery, type Parameter } from '../db/prepared-query';
import { found, Refusal } from '../http/refusal';
import { newEntry, type Scope } from '../http/scope';
import type { MovementRow } from './tables';

export interface StockChange {
  item_id: string;
  delta: number;
  reason: MovementReason;
  order_id?: string;
  note?: string | null;
  /** An adjustment gives the item's cost, and the count that it comes from. */
  unit_cost?: number;
  count_id?: string;
  /** Units that the order already has, which count towards what it may have. */
  held?: number;
}

const changeQuantity = preparedQuery(
  (db, parameter: Parameter<StockChange & { shop_id: string; needed: number }>) =>
    db
      .updateTable('inventory_items')
      .set((item) => ({ quantity: item('quantity', '+', parameter('delta')) }))
      .where('id', '=', parameter('item_id'))
      .where('shop_id', '=', parameter('shop_id'))
      .where('quantity', '>=', parameter('needed'))
      .where('made_to_order', '=', sql.lit(0 as const)),
);

function movementOf(scope: Scope, change: StockChange): MovementRow {
  const { item_id, delta, reason, order_id = null, note = null } = change;
  const { unit_cost = null, count_id = null } = change;
  return { item_id, delta, reason, order_id, note, unit_cost, count_id, ...newEntry(scope) };
}

/** A quantity changes only in this file. Give it one change for each item. */
export async function moveStock(
  scope: Scope,
  changes: readonly StockChange[],
): Promise<MovementRow[]> {
  // A fixed order keeps two tills from each waiting for the other's item.
  const moving = changes
    .filter(({ delta }) => delta !== 0)
    .sort((a, b) => (a.item_id < b.item_id ? -1 : 1));
  const moved = [];
  for (const change of moving) {
    const { numAffectedRows } = await changeQuantity(scope.db, {
      shop_id: scope.shop.id,
      needed: -change.delta,
      ...change,
    });
    if (numAffectedRows) moved.push(change);
    else await refuseMove(scope, change);
  }
  const movements = moved.map((change) => movementOf(scope, change));
  await insertEach(scope.db, 'stock_movements', movements);
  return movements;
}

/** The same for many stocked items at once, which the caller has locked and kept from going below 0. */
export async function adjustLockedItems(
  scope: Scope,
  engine: Engine,
  changes: readonly Omit<StockChange, 'reason'>[],
): Promise<void> {
  const movements = changes
    .filter(({ delta }) => delta !== 0)
    .map((change) => movementOf(scope, { ...change, reason: 'adjustment' }));
  if (movements.length === 0) return;
  await insertRows(
    scope.db,
    engine,
    'stock_movements',
    movements.map((row) => ({ ...row })),
  );
  await scope.db
    .updateTable('inventory_items')
    .from('stock_movements as moved')
    .set({ quantity: sql`quantity + moved.delta` })
    .whereRef('inventory_items.id', '=', 'moved.item_id')
    .where(
      'moved.id',
      'in',
      movements.map(({ id }) => id),
    )
    .execute();
}

/** It lets pass only an order whose item has since become made to order, and so has no shelf. */
async function refuseMove(
  { db, shop }: Scope,
  { item_id, order_id, held = 0 }: StockChange,
): Promise<void> {
  const item = found(
    await db
      .selectFrom('inventory_items')
      .select(['name', 'quantity', 'made_to_order'])
      .where('id', '=', item_id)
      .where('shop_id', '=', shop.id)
      .executeTakeFirst(),
    'item_id',
  );
  if (item.made_to_order && order_id) return;
  if (item.made_to_order)
    throw new Refusal(409, 'made_to_order', { values: { item: item.name }, details: { item_id } });
  const left = item.quantity + held;
  throw new Refusal(409, 'insufficient_stock', {
    values: { left, item: item.name },
    details: { item_id, left },
  });
}
