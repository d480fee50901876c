import type { MovementReason } from '@optical-shop/domain/items';
import { insertRow, preparedQuery, type Parameter } from '../db/prepared-query';
import { found, Refusal } from '../http/refusal';
import { newEntry, type Scope } from '../http/scope';
import type { MovementRow } from './tables';

export interface StockChange {
  item_id: string;
  delta: number;
  reason: MovementReason;
  order_id?: string;
  note?: string | null;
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
      .where('quantity', '>=', parameter('needed')),
);

/** The only way a quantity changes. Give it one change for each item. */
export async function moveStock(
  scope: Scope,
  changes: readonly StockChange[],
): Promise<MovementRow[]> {
  // A fixed order keeps two tills from each waiting for the other's item.
  const moving = changes
    .filter(({ delta }) => delta !== 0)
    .sort((a, b) => (a.item_id < b.item_id ? -1 : 1));
  for (const change of moving) {
    const { numAffectedRows } = await changeQuantity(scope.db, {
      shop_id: scope.shop.id,
      needed: -change.delta,
      ...change,
    });
    if (!numAffectedRows) throw await shortage(scope, change);
  }
  const movements = moving.map(({ item_id, delta, reason, order_id = null, note = null }) => ({
    item_id,
    delta,
    reason,
    order_id,
    note,
    ...newEntry(scope),
  }));
  for (const movement of movements) await insertRow(scope.db, 'stock_movements', movement);
  return movements;
}

async function shortage({ db, shop }: Scope, { item_id, held = 0 }: StockChange): Promise<Refusal> {
  const item = found(
    await db
      .selectFrom('inventory_items')
      .select(['name', 'quantity'])
      .where('id', '=', item_id)
      .where('shop_id', '=', shop.id)
      .executeTakeFirst(),
    'item_id',
  );
  const left = item.quantity + held;
  return new Refusal(409, 'insufficient_stock', {
    values: { left, item: item.name },
    details: { item_id, left },
  });
}
