import { sql } from 'kysely';
import type { Database } from './database';
import type { PoolLimits } from './postgres-pool';

/** The app waits 15 s, and so hears of each of these. */
const TILLS: PoolLimits = {
  size: 10,
  queue: 10_000,
  timeouts: { idleTransaction: 8000, statement: 12_000, silence: 14_000 },
};
/** Reports take turns in one such pool and exports in another, so neither uses a sale's connection. */
const LONG_READS: PoolLimits = {
  size: 2,
  queue: 120_000,
  // An export is one statement, however many rows it sends.
  timeouts: { idleTransaction: 60_000, statement: 600_000, silence: 60_000 },
};

/** A migration or a bulk load takes as long as it takes, so only serving has timeouts. */
export async function openPostgres(url: string, purpose?: 'serving'): Promise<Database> {
  const { openPool } = await import('./postgres-pool');
  const open = (limits: PoolLimits): ReturnType<typeof openPool> =>
    openPool(url, purpose === 'serving' ? limits : { ...limits, timeouts: undefined });
  const [tills, reports, exports] = [open(TILLS), open(LONG_READS), open(LONG_READS)];
  const snapshotIn =
    (pool: typeof reports): Database['snapshot'] =>
    (work) =>
      pool.db
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(work);
  const { db } = tills;
  return {
    engine: 'postgres',
    db,
    write: (work) => db.transaction().execute(work),
    snapshot: snapshotIn(reports),
    longSnapshot: snapshotIn(exports),
    async runScript(transaction, script) {
      await sql.raw(script).execute(transaction);
    },
    async refreshStatistics() {
      await sql`analyze`.execute(db);
    },
    async close() {
      await Promise.all([tills.close(), reports.close(), exports.close()]);
    },
  };
}
