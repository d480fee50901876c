import type { ImportProgress, ImportResult } from '@optical-shop/domain/imports';
import { sql } from 'kysely';
import type { Database, Engine } from '../db/database';
import { insertPacked } from '../db/insert-rows';
import { letSalesIn } from '../db/let-sales-in';
import { refusalForFailure } from '../http/database-failures';
import { Refusal } from '../http/refusal';
import type { Dependencies } from '../http/route';
import type { Scope } from '../http/scope';
import { followChangedLenses, noteChangedLenses } from '../recalls/changed-lenses';
import { holdCurrency, lockShop } from '../shops/lock-shop';
import { taxRatesOf } from '../taxes/tax-rates';
import type { JobOrder, Opened } from './job';
import { Pace } from './pace';
import { startJob } from './start-job';
import { familiesOn, teachTable } from './teach';
import { WRITTEN_TABLES, type Batch } from './writes';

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
  upload: Omit<JobOrder, 'scope' | 'engine'>,
  { progress, left }: Watch,
): Promise<ImportResult> {
  const { dry_run: isDry, update: updates = false } = upload.choices;
  const { engine } = database;
  const job = await startJob(importScript);
  const pace = new Pace(engine);
  let written = 0;

  /** A dry run has nothing to `write` with. */
  async function takeSteps(rows: number, write?: Database['write']): Promise<void> {
    let coming = rows > 0 ? job.step({}, pace.rows) : undefined;
    try {
      while (coming) {
        const { done, batch, phones } = await coming;
        const families = await familiesOn(database, whose.shop.id, phones);
        coming = done < rows ? job.step(families, pace.rows) : undefined;
        coming?.catch(() => undefined);
        if (!write) left.throwIfAborted();
        else if (done > written && hasWork(batch)) {
          await write((db) =>
            pace.timed(done - written, () => writeBatch({ db, ...whose }, engine, batch)),
          );
          await letSalesIn();
        }
        progress.done = written = Math.max(written, done);
      }
    } finally {
      await coming?.catch(() => undefined);
    }
  }

  async function takeAll({ rows, tables }: Opened, write?: Database['write']): Promise<void> {
    for (let rewinds = 0; ; rewinds++) {
      for (const table of tables) await teachTable(job, database, whose.shop.id, table);
      try {
        return await takeSteps(rows, write);
      } catch (error) {
        // The counter has saved a customer or an item that this step was about to.
        if (!isLostRace(error)) throw error;
        if (rewinds === MOST_REWINDS) throw new Refusal(409, 'changed_meanwhile', STOPPED);
        await job.rewind(written);
      }
    }
  }

  try {
    if (isDry) left.throwIfAborted();
    const rates = await taxRatesOf({ db: database.db, ...whose });
    const opened = await job.open({ ...upload, engine, scope: { ...whose, rates, updates } });
    progress.rows = opened.rows;
    if (isDry) await takeAll(opened);
    else {
      await database.inSteps(`import ${whose.shop.id}`, (write) => takeAll(opened, write));
      await followChangedLenses(database, whose.shop);
    }
    if (!isDry && engine === 'sqlite') await database.refreshStatistics();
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

async function writeBatch(scope: Scope, engine: Engine, batch: Batch): Promise<void> {
  const { inserts, updates } = batch;
  // A sale takes this lock before any other, so the two cannot each hold what the other needs.
  if (updates.length > 0) await lockShop(scope);
  if (updates.length > 0 || inserts.inventory_items) await holdCurrency(scope);
  for (const table of WRITTEN_TABLES)
    if (inserts[table]) await insertPacked(scope.db, engine, table, inserts[table]);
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
  const lenses = updates.flatMap(({ id, was, set }) =>
    'days_of_wear' in set || [was.category, set.category].includes('contact_lens') ? id : [],
  );
  await noteChangedLenses(scope, lenses);
}
