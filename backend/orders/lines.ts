import { unitsByItem, type Units } from '@optical-shop/domain/items';
import { insertEach, preparedQuery, type Parameter } from '../db/prepared-query';
import type { Scope } from '../http/scope';
import { moveStock } from '../inventory/move-stock';
import { rememberServices } from './services';
import type { LineRow, OrderRow } from './tables';

type Goods = Units & Pick<LineRow, 'made_to_order'>;

/** What is made to order never lay on a shelf. */
const unitsFromStock = (lines: readonly Goods[]): Record<string, number> =>
  unitsByItem(lines.filter(({ made_to_order }) => !made_to_order));

const linesOfOrder = preparedQuery((db, parameter: Parameter<{ id: string }>) =>
  db
    .selectFrom('order_lines')
    .selectAll()
    .where('order_id', '=', parameter('id'))
    .orderBy('position'),
);

export async function linesOf({ db }: Scope, id: string): Promise<LineRow[]> {
  return (await linesOfOrder(db, { id })).rows;
}

/** Writes an order's lines in place of `earlier`, and moves the stock by the difference. */
export async function writeLines(
  scope: Scope,
  order: OrderRow,
  rows: readonly LineRow[],
  earlier: readonly LineRow[] = [],
): Promise<void> {
  await moveStockByDifference(scope, order.id, earlier, rows);
  if (earlier.length > 0) await removeLines(scope, order.id);
  await insertEach(scope.db, 'order_lines', rows);
  // A remake is free, which is not the price to suggest next time.
  if (!order.remake_of) await rememberServices(scope, rows, earlier);
}

/** An open order's returns and credits have all been undone, and their notes keep what they were. */
async function removeLines({ db }: Scope, orderId: string): Promise<void> {
  const undone = db.selectFrom('order_returns').select('id').where('order_id', '=', orderId);
  await db.deleteFrom('returned_lines').where('return_id', 'in', undone).execute();
  await db.deleteFrom('order_lines').where('order_id', '=', orderId).execute();
}

async function moveStockByDifference(
  scope: Scope,
  order_id: string,
  earlier: readonly Goods[],
  lines: readonly Goods[],
): Promise<void> {
  const [had, wants] = [unitsFromStock(earlier), unitsFromStock(lines)];
  const changes = Object.keys({ ...had, ...wants }).map((item_id) => {
    const held = had[item_id] ?? 0;
    const delta = held - (wants[item_id] ?? 0);
    return { item_id, order_id, held, delta, reason: delta < 0 ? 'sale' : 'return' } as const;
  });
  await moveStock(scope, changes);
}

export function takeOffShelf(
  scope: Scope,
  order_id: string,
  lines: readonly Goods[],
): Promise<void> {
  return moveStockByDifference(scope, order_id, [], lines);
}

export async function putBackOnShelf(
  scope: Scope,
  order_id: string,
  lines: readonly Goods[],
  reason: 'cancel' | 'return',
): Promise<void> {
  const changes = Object.entries(unitsFromStock(lines)).map(([item_id, delta]) => ({
    item_id,
    delta,
    order_id,
    reason,
  }));
  await moveStock(scope, changes);
}
