// Long work, such as an import, writes hundreds of megabytes to SQLite's log. Syncing that log, and
// copying it into the database, are therefore done off the thread that sells.
import { open } from 'node:fs/promises';
import { sql } from 'kysely';
import type { Database, Db } from './database';
import { USUAL_LOG, type SqliteConnection } from './sqlite-connection';

/** In pages. Steps wait while a log of this length is emptied. */
const LONGEST_LOG = 25_000;
const MOST_PASSES = 8;

interface Checkpoint {
  log: number;
  checkpointed: number;
}

async function checkpoint(db: Db, mode: 'noop' | 'passive'): Promise<Checkpoint> {
  const { rows } = await sql<Checkpoint>`pragma wal_checkpoint(${sql.raw(mode)})`.execute(db);
  return rows[0] as Checkpoint;
}

/** `openCopier` gives a connection on a thread of its own. */
export function steppingOn(
  db: Db,
  connection: SqliteConnection,
  file: string,
  openCopier: () => Db,
  longestLog = LONGEST_LOG,
): Database['inSteps'] {
  let underWay = 0;

  /** The connection is held throughout, so that no other write is committed without a sync. */
  const writeUnsynced: Database['write'] = (work) =>
    db.connection().execute(async (held) => {
      connection.exec('pragma synchronous = normal');
      try {
        return await held.transaction().execute(work);
      } finally {
        connection.exec('pragma synchronous = full');
      }
    });

  async function emptyLogOver(pages: number, copier: Db): Promise<void> {
    if ((await checkpoint(db, 'noop')).log < pages) return;
    // A pass that a sale overtakes does not sync the database, and leaves that to the next.
    for (let pass = 0; pass < MOST_PASSES; pass++) {
      const copied = await checkpoint(copier, 'passive');
      const isHeldByReader = copied.log < 0 || copied.checkpointed < copied.log;
      if (isHeldByReader || (await checkpoint(db, 'noop')).log <= copied.log) return;
    }
    // The log starts afresh only when nothing is left of it, not even the latest sale.
    await checkpoint(db, 'passive');
  }

  return async (_, work) => {
    const copier = openCopier();
    // SQLite locks other files than this one, so closing it drops no lock.
    const log = await open(`${file}-wal`, 'r+');
    let syncing: Promise<void> = Promise.resolve();
    underWay++;
    connection.exec('pragma wal_autocheckpoint = 0');
    try {
      const result = await work(async (step) => {
        await emptyLogOver(longestLog, copier);
        const outcome = await writeUnsynced(step);
        // A sale's sync waits for all that is unsynced, which is thus two steps at most.
        await syncing;
        syncing = log.datasync();
        syncing.catch(() => undefined);
        return outcome;
      });
      await syncing;
      return result;
    } finally {
      await emptyLogOver(USUAL_LOG, copier).finally(() => {
        if (--underWay === 0) connection.exec(`pragma wal_autocheckpoint = ${USUAL_LOG}`);
        return Promise.all([copier.destroy(), log.close()]);
      });
    }
  };
}
