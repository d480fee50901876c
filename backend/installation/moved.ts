// The mark is inside the file, so that it stays with a file that is copied or renamed.
import Sqlite from 'better-sqlite3';
import type { Db } from '../db/database';
import { OperatorError } from './operator-error';
import { withFile } from './sqlite-file';

const MARK = 'moved_to';

export async function markMoved(db: Db, url: string): Promise<void> {
  const { host, pathname } = new URL(url);
  const value = `PostgreSQL at ${host}${pathname} on ${new Date().toISOString().slice(0, 10)}`;
  await db.insertInto('server_secrets').values({ name: MARK, value }).execute();
}

export async function unmarkMoved(db: Db): Promise<void> {
  await db.deleteFrom('server_secrets').where('name', '=', MARK).execute();
}

/** Where and when the file's shop went. A file that cannot be read is for the caller to report. */
export function movedTo(file: string): string | undefined {
  const mark = 'select value from server_secrets where name = ?';
  try {
    return withFile(file, 'read', (source) =>
      source.prepare<[string], string>(mark).pluck().get(MARK),
    );
  } catch (error) {
    if (error instanceof Sqlite.SqliteError || error instanceof TypeError) return undefined;
    throw error;
  }
}

export function refuseMoved(file: string): void {
  const where = movedTo(file);
  if (!where) return;
  throw new OperatorError(
    `The shop in ${file} was moved to ${where}. This file lacks everything since, ` +
      'and would issue the same invoice numbers again.\n' +
      'Set DATABASE_URL to that database.\n' +
      'To go back to the file instead, run this with its folder as --data: optical-shop undo-move POSTGRES_URL',
  );
}
