import { setTimeout as pause } from 'node:timers/promises';
import type { ImportProgress, ImportResult } from '@optical-shop/domain/imports';
import { sql } from 'kysely';
import type { Database, Engine } from '../db/database';
import { insertRows } from '../db/insert-rows';
import { unindexedShopCheck } from '../db/scoping';
import { refusalForFailure } from '../http/database-failures';
import { Refusal } from '../http/refusal';
import type { Dependencies } from '../http/route';
import type { Scope } from '../http/scope';
import { holdCurrency, lockShop } from '../shops/lock-shop';
import { taxRatesOf } from '../taxes/tax-rates';
import type { ShopTable } from './importer';
import type { Job, JobOrder } from './job';
import { startJob } from './start-job';
import { WRITTEN_TABLES, type Batch } from './writes';

const ROWS_PER_PAGE = 500;
const MOST_REWINDS = 3;

interface Watch {
  progress: ImportProgress;
  /** A dry run stops when nobody waits for it. An import goes on to its end. */
  left: AbortSignal;
}

/**
 * Has the file judged on another thread, and writes it in short transactions, the next being
 * judged while one is written. What is already there is skipped, so it can always be run again.
 */
export async function runImport(
  { database, importScript }: Dependencies,
  whose: Omit<Scope, 'db'>,
  upload: Omit<JobOrder, 'scope'>,
  { progress, left }: Watch,
): Promise<ImportResult> {
  const { dry_run: isDry, update: updates = false } = upload.choices;
  const job = await startJob(importScript);
  let written = 0;

  async function takeSteps(rows: number): Promise<void> {
    let coming = rows > 0 ? job.step() : undefined;
    try {
      while (coming) {
        const { done, batch } = await coming;
        coming = done < rows ? job.step() : undefined;
        coming?.catch(() => undefined);
        if (isDry) left.throwIfAborted();
        else if (done > written && hasWork(batch)) {
          await database.write((db) => write({ db, ...whose }, database.engine, batch));
          // A sale takes several turns of the event loop, and should get them all now.
          await pause(2);
        }
        progress.done = written = Math.max(written, done);
      }
    } finally {
      await coming?.catch(() => undefined);
    }
  }

  try {
    if (isDry) left.throwIfAborted();
    const rates = await taxRatesOf({ db: database.db, ...whose });
    const { rows, tables } = await job.open({ ...upload, scope: { ...whose, rates, updates } });
    progress.rows = rows;
    for (let rewinds = 0; ; rewinds++) {
      for (const table of tables) await teach(job, database, whose.shop.id, table);
      try {
        await takeSteps(rows);
        break;
      } catch (error) {
        // The counter has saved a customer or an item that this step was about to.
        if (!isLostRace(error)) throw error;
        if (rewinds === MOST_REWINDS) throw new Refusal(409, 'changed_meanwhile', STOPPED);
        await job.rewind(written);
      }
    }
    if (!isDry && database.engine === 'sqlite') await database.refreshStatistics();
    return await job.result();
  } finally {
    job.end();
  }
}

const STOPPED = { key: 'import_interrupted' } as const;

function isLostRace(error: unknown): boolean {
  const refusal = error instanceof Refusal ? error : refusalForFailure(error as Error);
  return refusal?.code === 'changed_meanwhile';
}

function hasWork({ inserts, updates }: Batch): boolean {
  return Object.keys(inserts).length + updates.length > 0;
}

/** A page at a time, so that neither a sale nor a report waits for the whole table. */
async function teach(
  job: Job,
  database: Database,
  shopId: string,
  table: ShopTable,
): Promise<void> {
  const pageAfter = (id: string): Promise<{ id: string }[]> =>
    database.snapshot((db) =>
      db
        .selectFrom(table)
        .selectAll()
        .where(unindexedShopCheck(shopId))
        .where('id', '>', id)
        .orderBy('id')
        .limit(ROWS_PER_PAGE)
        .execute(),
    );
  let page = await pageAfter('');
  for (let last = page.at(-1); last; last = page.at(-1))
    [page] = await Promise.all([pageAfter(last.id), job.learn(table, page)]);
}

async function write(scope: Scope, engine: Engine, { inserts, updates }: Batch): Promise<void> {
  // A sale takes this lock before any other, so the two cannot each hold what the other needs.
  if (updates.length > 0) await lockShop(scope);
  if (updates.length > 0 || inserts.inventory_items) await holdCurrency(scope);
  for (const table of WRITTEN_TABLES)
    await insertRows(scope.db, engine, table, inserts[table] ?? []);
  for (const { table, id, was, set } of updates) {
    const unchanged = Object.entries(was).map(
      ([column, value]) => sql`${sql.ref(column)} is not distinct from ${value}`,
    );
    const { numUpdatedRows } = await scope.db
      .updateTable(table)
      .set(set)
      .where('id', '=', id)
      .where(sql<boolean>`${sql.join(unchanged, sql` and `)}`)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw new Refusal(409, 'changed_meanwhile');
  }
}
