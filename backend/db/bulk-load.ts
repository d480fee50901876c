import type { Insertable } from 'kysely';
import type { Database, Db } from './database';
import { checkForeignKeys, withoutForeignKeys } from './foreign-keys';
import { insertRows } from './insert-rows';
import { withIndexesAside } from './set-aside';
import type { Tables } from './tables';

/** Every row of one call must have the same columns. */
export type InsertRows = <Table extends keyof Tables>(
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
) => Promise<void>;

/**
 * Fills a database that no shop is working in, in one transaction. Rows may come in any order:
 * foreign keys are checked, and indexes built, once at the end, which is several times faster.
 */
export async function bulkLoad<Result>(
  database: Database,
  work: (insert: InsertRows, db: Db) => Promise<Result>,
): Promise<Result> {
  const { engine } = database;
  if (engine === 'sqlite') await database.runScript(database.db, ROOM_TO_SORT);
  const result = await withoutForeignKeys(database, () =>
    database.write(async (db) => {
      const insert: InsertRows = (table, rows) => insertRows(db, engine, table, rows);
      const loaded = await withIndexesAside(db, engine, () => work(insert, db));
      await checkForeignKeys(database, db);
      return loaded;
    }),
  );
  await database.refreshStatistics();
  return result;
}

const ROOM_TO_SORT = 'pragma temp_store = memory; pragma cache_size = -131072; pragma threads = 2';
