import { sql, type Insertable } from 'kysely';
import type { Database, Db } from './database';
import { checkForeignKeys, withoutForeignKeys } from './foreign-keys';
import { insertRows } from './insert-rows';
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
      const { rows: parts } = await SET_ASIDE[engine].execute(db);
      for (const { removal } of parts) await sql.raw(removal).execute(db);
      const loaded = await work((table, rows) => insertRows(db, engine, table, rows), db);
      for (const { creation } of parts) await sql.raw(creation).execute(db);
      await checkForeignKeys(database, db);
      return loaded;
    }),
  );
  await database.refreshStatistics();
  return result;
}

const ROOM_TO_SORT = 'pragma temp_store = memory; pragma cache_size = -131072; pragma threads = 2';

/** For each engine, a query for what slows a load: how to remove each part, and put it back. */
const SET_ASIDE = {
  sqlite: sql<{ removal: string; creation: string }>`
    select 'drop index "' || name || '"' as removal, sql as creation
    from sqlite_schema where type = 'index' and sql is not null`,
  postgres: sql<{ removal: string; creation: string }>`
    select format('drop index %I', indexname) as removal, indexdef as creation
    from pg_indexes
    where schemaname = current_schema() and indexname not in (select conname from pg_constraint)
    union all
    select format('alter table %s drop constraint %I', conrelid::regclass, conname),
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
    from pg_constraint
    where contype = 'f' and connamespace = (select oid from pg_namespace where nspname = current_schema())`,
};
