import { setTimeout as pause } from 'node:timers/promises';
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

/** Compiling a query, or starting workers for it, takes longer than a whole report. */
const NO_WARMING_UP = sql`set local jit = off; set local max_parallel_workers_per_gather = 0`;
/** By default the planner fears disk seeks, and scans a wide table that an index would answer for. */
const FOR_REPORTS = sql`${NO_WARMING_UP}; set local random_page_cost = 1.1`;

/** Each connection only holds a lock, which a server that has vanished loses after these times. */
const TURNS: PoolLimits = {
  size: 10,
  queue: 120_000,
  timeouts: { idleTransaction: 600_000, statement: 660_000, silence: 720_000 },
};

/** How long a batch of an export waits for the sales under way. */
const GIVING_WAY_MS = 30;

/** A migration or a bulk load takes as long as it takes, so only serving has timeouts. */
export async function openPostgres(url: string, purpose?: 'serving'): Promise<Database> {
  const { openPool } = await import('./postgres-pool');
  const writes = new Set<Promise<unknown>>();
  // With rows always waiting, each of a sale's twenty statements would wait for a batch of them.
  async function giveWay(): Promise<void> {
    if (writes.size > 0) await Promise.race([Promise.allSettled(writes), pause(GIVING_WAY_MS)]);
  }
  const open = (limits: PoolLimits): ReturnType<typeof openPool> =>
    openPool(url, purpose === 'serving' ? limits : { ...limits, timeouts: undefined }, giveWay);
  const [tills, reports, exports] = [open(TILLS), open(LONG_READS), open(LONG_READS)];
  const turns = open(TURNS);
  const snapshotIn =
    (pool: typeof reports, settings: typeof NO_WARMING_UP): Database['snapshot'] =>
    (work) =>
      pool.db
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(async (db) => {
          await settings.execute(db);
          return work(db);
        });
  const { db } = tills;
  const write: Database['write'] = (work) => {
    const writing = db.transaction().execute(work);
    writes.add(writing);
    return writing.finally(() => writes.delete(writing));
  };
  return {
    engine: 'postgres',
    db,
    write,
    inSteps: (name, work) =>
      turns.db.transaction().execute(async (turn) => {
        await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(turn);
        return work(write);
      }),
    snapshot: snapshotIn(reports, FOR_REPORTS),
    longSnapshot: snapshotIn(exports, NO_WARMING_UP),
    async runScript(transaction, script) {
      await sql.raw(script).execute(transaction);
    },
    async refreshStatistics() {
      // Until a table is vacuumed, an index alone cannot answer for it.
      await sql`vacuum (analyze)`.execute(db);
    },
    async close() {
      await Promise.all([tills.close(), reports.close(), exports.close(), turns.close()]);
    },
  };
}
