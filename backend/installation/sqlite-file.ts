import Sqlite from 'better-sqlite3';

/** For a command's own work on a database file. Unlike the server, it leaves the journal mode be. */
export function openFile(file: string, access: 'read' | 'write'): Sqlite.Database {
  return new Sqlite(file, { readonly: access === 'read', fileMustExist: true });
}

export function withFile<Result>(
  file: string,
  access: 'read' | 'write',
  work: (database: Sqlite.Database) => Result,
): Result {
  const database = openFile(file, access);
  try {
    // A reader needs these too, for what `vacuum into` writes.
    database.pragma('synchronous = FULL');
    database.pragma('fullfsync = ON');
    return work(database);
  } finally {
    database.close();
  }
}
