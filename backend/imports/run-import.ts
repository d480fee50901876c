import { setTimeout as pause } from 'node:timers/promises';
import type { ImportProgress, ImportResult } from '@optical-shop/domain/imports';
import { sql } from 'kysely';
import type { Engine } from '../db/database';
import { insertRows } from '../db/insert-rows';
import { refusalForFailure } from '../http/database-failures';
import { Refusal } from '../http/refusal';
import type { Dependencies } from '../http/route';
import type { Scope } from '../http/scope';
import { noteLensesOfItems } from '../recalls/lens-supplies';
import { holdCurrency, lockShop } from '../shops/lock-shop';
import { taxRatesOf } from '../taxes/tax-rates';
import type { JobOrder } from './job';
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
  upload: Omit<JobOrder, 'scope'>,
  { progress, left }: Watch,
): Promise<ImportResult> {
  const { dry_run: isDry, update: updates = false } = upload.choices;
  const job = await startJob(importScript);
  const writesToSqlite = !isDry && database.engine === 'sqlite';
  let written = 0;

  async function takeSteps(rows: number): Promise<void> {
    let coming = rows > 0 ? job.step({}) : undefined;
    try {
      while (coming) {
        const { done, batch, phones } = await coming;
        const families = await familiesOn(database, whose.shop.id, phones);
        coming = done < rows ? job.step(families) : undefined;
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
    // A statement that writes many rows would otherwise keep its undo log in a temporary file.
    if (writesToSqlite) await sql`pragma temp_store = memory`.execute(database.db);
    for (let rewinds = 0; ; rewinds++) {
      for (const table of tables) await teachTable(job, database, whose.shop.id, table);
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
    if (writesToSqlite) await database.refreshStatistics();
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
  const lenses = updates.filter(
    ({ was, set }) =>
      'days_of_wear' in set || [was.category, set.category].includes('contact_lens'),
  );
  await noteLensesOfItems(
    scope,
    lenses.map(({ id }) => id),
  );
}
