// A count of the whole shop is too much for one transaction, which would hold up the tills. So it
// is closed to scans first, and then booked in short steps that each note how far they came.
import { setTimeout as pause } from 'node:timers/promises';
import type { FinishedCount, Finishing } from '@optical-shop/domain/stock-counts';
import { sql } from 'kysely';
import { bit } from '../db/columns';
import type { Database } from '../db/database';
import type { Scope } from '../http/scope';
import { lockItem } from '../inventory/lock-items';
import { moveStock } from '../inventory/move-stock';
import { lockCount, lockOpenCount } from './counts';
import { keepEntry } from './enter';
import { hasNotMoved, itemsOfCount, listLines } from './lines';
import { summarizeCount } from './summary';
import type { CountRow } from './tables';

const ITEMS_READ = 100;
const STEP_MS = 15;
/** Long enough for a waiting sale to go all the way through. */
const PAUSE_MS = 3;

interface Finding {
  id: string;
  category: string;
  quantity: number;
  counted: number | null;
  expected: number | null;
}

export async function closeCount(scope: Scope, id: string, how: Finishing): Promise<void> {
  await lockOpenCount(scope, id);
  await scope.db
    .updateTable('stock_counts')
    .set({ status: 'finishing', uncounted_are_gone: bit(how.uncounted_are_gone) })
    .where('id', '=', id)
    .execute();
}

function nextFindings(scope: Scope, count: CountRow): Promise<Finding[]> {
  // Not only its category's, since an item may have been moved out of that since it was counted.
  return itemsOfCount(scope, { ...count, category: null })
    .leftJoin('counted_items', (join) =>
      join.onRef('item_id', '=', 'inventory_items.id').on('count_id', '=', count.id),
    )
    .select(['id', 'quantity', 'counted', 'expected', 'category'])
    .where('id', '>', count.booked_through)
    .orderBy('id')
    .limit(sql.lit(ITEMS_READ))
    .execute();
}

async function hasStoodStill({ db }: Scope, count: CountRow, itemId: string): Promise<boolean> {
  const item = db.selectFrom('inventory_items').select('id').where('id', '=', itemId);
  return (await item.where(hasNotMoved(count)).executeTakeFirst()) !== undefined;
}

async function book(scope: Scope, count: CountRow, finding: Finding): Promise<void> {
  const { id: item_id, counted } = finding;
  const isCovered = (count.category ?? finding.category) === finding.category;
  const isGone = count.uncounted_are_gone === 1 && isCovered && finding.quantity > 0;
  if (counted === null ? !isGone : counted === finding.expected) return;
  const item = await lockItem(scope, item_id);
  if (!item || item.made_to_order) return;
  // Asked under the lock, so that an item being sold at this moment is spared too.
  if (counted === null && !(await hasStoodStill(scope, count, item_id))) return;

  const expected = finding.expected ?? item.quantity;
  const delta = Math.max((counted ?? 0) - expected, -item.quantity);
  const unit_cost = item.cost;
  await moveStock(scope, [{ item_id, delta, reason: 'adjustment', unit_cost, count_id: count.id }]);
  await keepEntry(scope, count.id, item_id, { expected, booked: delta, unit_cost });
}

/** Answers whether there is more to do. Rivals take turns, and each goes on from the last. */
async function bookStep(scope: Scope, id: string): Promise<boolean> {
  const count = await lockCount(scope, id);
  if (count.status !== 'finishing') return false;
  const findings = await nextFindings(scope, count);
  const deadline = performance.now() + STEP_MS;
  let { booked_through } = count;
  for (const finding of findings) {
    await book(scope, count, finding);
    booked_through = finding.id;
    if (performance.now() > deadline) break;
  }
  const isDone = findings.length === 0;
  await scope.db
    .updateTable('stock_counts')
    .set(isDone ? { status: 'finished', finished_at: scope.now } : { booked_through })
    .where('id', '=', id)
    .execute();
  return !isDone;
}

/** Books whatever a closed count has yet to book. */
export async function bookCount(
  database: Database,
  whose: Omit<Scope, 'db'>,
  id: string,
): Promise<FinishedCount> {
  while (await database.write((db) => bookStep({ db, ...whose }, id))) await pause(PAUSE_MS);
  return database.snapshot(async (db) => {
    const scope = { db, ...whose };
    const stopped = await listLines(scope, id, { view: 'stopped', limit: 200 });
    return { ...(await summarizeCount(scope, id)), stopped: stopped.items };
  });
}
