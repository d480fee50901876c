import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

export interface SqliteConnection {
  prepare(sql: string): Sqlite.Statement;
  exec(script: string): void;
  readonly inTransaction: boolean;
  close(): void;
}

/** The log is copied into the database at this many pages. A sale writes 60, and one in 40 waits. */
export const USUAL_LOG = 2500;

/** A connection with our settings, which SQLite forgets at every close, and a statement cache. */
export function connectSqlite(file: string, access: 'read' | 'write'): SqliteConnection {
  const connection = new Sqlite(file, { readonly: access === 'read' });
  if (access === 'write') {
    connection.pragma('journal_mode = WAL');
    // WAL's default, NORMAL, can lose the last commits in a power cut.
    connection.pragma('synchronous = FULL');
    // On macOS a plain sync stops at the drive's cache. Elsewhere this does nothing.
    connection.pragma('fullfsync = ON');
    connection.pragma('foreign_keys = ON');
    // 12 MB hold what a search of 50,000 customers reads.
    connection.pragma('cache_size = -12000');
    connection.pragma(`wal_autocheckpoint = ${USUAL_LOG}`);
    // A savepoint, or a statement that writes many rows, would keep its undo log in a temporary file.
    connection.pragma('temp_store = memory');
  } else {
    // Every commit empties a reader's cache, so the usual 16 MB would be wasted.
    connection.pragma('cache_size = -2000');
  }
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 400,
    maxSize: 500_000,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => connection.prepare(sql),
  });
  return {
    prepare: (sql) => statements.memo(sql),
    exec: (script) => void connection.exec(script),
    get inTransaction() {
      return connection.inTransaction;
    },
    close: () => connection.close(),
  };
}
