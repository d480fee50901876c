// A count of the whole shop is too much for one transaction, which would hold up the tills. So it
// is closed to scans first, and then booked in short steps. A line notes that it has been booked.
import type { FinishedCount, Finishing } from '@optical-shop/domain/stock-counts';
import { sql } from 'kysely';
import { bit, newId } from '../db/columns';
import type { Database, Engine } from '../db/database';
import { insertRows } from '../db/insert-rows';
import { writeInLots } from '../db/let-sales-in';
import type { Scope } from '../http/scope';
import { lockManyItems } from '../inventory/lock-items';
import { adjustLockedItems } from '../inventory/move-stock';
import { lockCount, lockOpenCount, readCount } from './counts';
import { countedItems, hasNotMoved, IS_UNBOOKED, listLines, missingItems } from './lines';
import { summarizeCount } from './summary';
import type { CountRow } from './tables';

const ITEMS_IN_STEP = 100;

export async function closeCount(scope: Scope, id: string, how: Finishing): Promise<void> {
  await lockOpenCount(scope, id);
  await scope.db
    .updateTable('stock_counts')
    .set({ status: 'finishing', uncounted_are_gone: bit(how.uncounted_are_gone) })
    .where('id', '=', id)
    .execute();
}

async function itemsToBook(scope: Scope, id: string): Promise<string[]> {
  const count = await readCount(scope, id);
  if (count.status !== 'finishing') return [];
  const differing = countedItems(scope, id).select('id').where(IS_UNBOOKED);
  const gone = missingItems(scope, count).select('id').where(hasNotMoved(count));
  const items = await (count.uncounted_are_gone ? differing.unionAll(gone) : differing).execute();
  return items.map((item) => item.id).sort();
}

/** Looks again under the items' locks, since a till or a rival may have come between. */
async function bookStep(
  scope: Scope,
  engine: Engine,
  count: CountRow,
  ids: readonly string[],
): Promise<void> {
  const { db, shop } = scope;
  await lockManyItems(scope, engine, ids);
  const findings = await db
    .selectFrom('inventory_items')
    .leftJoin('counted_items', (join) =>
      join.onRef('item_id', '=', 'inventory_items.id').on('count_id', '=', count.id),
    )
    .select(['id', 'quantity', 'cost', 'counted', 'expected', 'entry_id'])
    .where('id', 'in', ids)
    .where('made_to_order', '=', sql.lit(0 as const))
    .where((line) => line.or([IS_UNBOOKED, line('expected', 'is', null).and(hasNotMoved(count))]))
    .execute();
  if (findings.length === 0) return;

  const lines = findings.map(({ id, quantity, cost, counted, expected, entry_id }) => ({
    shop_id: shop.id,
    count_id: count.id,
    item_id: id,
    entry_id: entry_id ?? newId(),
    counted,
    expected: expected ?? quantity,
    booked: Math.max((counted ?? 0) - (expected ?? quantity), -quantity),
    unit_cost: cost,
  }));
  const booked = lines.map(({ item_id }) => item_id);
  await db
    .deleteFrom('counted_items')
    .where('item_id', 'in', booked)
    .where(sql`count_id || ''`, '=', count.id)
    .execute();
  await insertRows(db, engine, 'counted_items', lines);
  const adjustments = lines.map((line) => ({ ...line, delta: line.booked }));
  await adjustLockedItems(scope, engine, adjustments);
}

/** Books whatever a closed count has yet to book. Rivals take turns. */
export async function bookCount(
  database: Database,
  whose: Omit<Scope, 'db'>,
  id: string,
): Promise<FinishedCount> {
  const ids = await database.snapshot((db) => itemsToBook({ db, ...whose }, id));
  if (ids.length > 0) {
    await database.inSteps(`count ${id}`, (write) =>
      writeInLots(write, ids, ITEMS_IN_STEP, async (db, lot) => {
        const scope = { db, ...whose };
        await bookStep(scope, database.engine, await lockCount(scope, id), lot);
      }),
    );
  }
  await database.write((db) =>
    db
      .updateTable('stock_counts')
      .set({ status: 'finished', finished_at: whose.now })
      .where('id', '=', id)
      .where('status', '=', 'finishing')
      .execute(),
  );
  return database.snapshot(async (db) => {
    const scope = { db, ...whose };
    const stopped = await listLines(scope, id, { view: 'stopped', limit: 200 });
    return { ...(await summarizeCount(scope, id)), stopped: stopped.items };
  });
}
