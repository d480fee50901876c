import type { Database } from './database';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export type DatabaseLocation =
  | {
      engine: 'sqlite';
      file: string;
      /** The built `sqlite-reader` script. Without it, snapshots share the one connection. */
      readerScript?: URL;
    }
  | { engine: 'postgres'; url: string };

export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  return location.engine === 'sqlite'
    ? openSqlite(location.file, location.readerScript)
    : openPostgres(location.url);
}
