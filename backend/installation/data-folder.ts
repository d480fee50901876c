import { chmodSync, existsSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { OperatorError } from './operator-error';
import type { Settings } from './settings';

export function databaseFile({ dataDir }: Pick<Settings, 'dataDir'>): string {
  return join(dataDir, 'shop.sqlite');
}

export function existingDatabaseFile(settings: Settings): string {
  const file = databaseFile(settings);
  if (existsSync(file)) return file;
  throw new OperatorError(`There is no database in ${settings.dataDir}. Check --data.`);
}

const OUR_ENTRY = /\.sqlite|^(in-use\.lock|outbox|https|backups(\.json)?|demo)$/;

/** The garbage collector would close a lock that nothing points at. */
const heldLocks: Sqlite.Database[] = [];

/**
 * Makes the folder its owner's alone, and locks it until this process ends, however it ends.
 * The lock is SQLite's own, on an empty file, so it holds even when the database is damaged.
 */
export function claimDataFolder({ dataDir }: Settings, use: 'shared' | 'alone'): void {
  if (statSync(dataDir, { throwIfNoEntry: false })?.isFile())
    throw new OperatorError(
      `${dataDir} is a file. Give --data the folder that holds the database.`,
    );
  mkdirSync(dataDir, { recursive: true });
  // A folder with other things in it, such as /tmp, is not ours to close to others.
  if (readdirSync(dataDir).every((name) => OUR_ENTRY.test(name))) chmodSync(dataDir, 0o700);
  const lock = new Sqlite(join(dataDir, 'in-use.lock'), { timeout: 500 });
  try {
    lock.pragma('journal_mode = memory');
    lock.exec(use === 'alone' ? 'begin exclusive' : 'begin; select * from sqlite_schema');
    heldLocks.push(lock);
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new OperatorError(
      use === 'alone'
        ? `The server, or another command, is running on ${dataDir}. Stop it first.`
        : `A restore or a move is under way in ${dataDir}. Wait for it to finish.`,
    );
  }
}
