import { sql, type Insertable } from 'kysely';
import type { Database, Db } from './database';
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
  { engine, db: outside, write, refreshStatistics }: Database,
  work: (insert: InsertRows, db: Db) => Promise<Result>,
): Promise<Result> {
  // SQLite ignores these switches inside a transaction.
  const setPragmas = async (...pragmas: string[]): Promise<void> => {
    if (engine !== 'sqlite') return;
    for (const pragma of pragmas) await sql.raw(`pragma ${pragma}`).execute(outside);
  };
  await setPragmas(
    'foreign_keys = off',
    'temp_store = memory',
    'cache_size = -131072',
    'threads = 2',
  );
  try {
    const result = await write(async (db) => {
      const { rows: parts } = await SET_ASIDE[engine].execute(db);
      for (const { removal } of parts) await sql.raw(removal).execute(db);
      const loaded = await work((table, rows) => insertRows(db, engine, table, rows), db);
      for (const { creation } of parts) await sql.raw(creation).execute(db);
      if (engine === 'sqlite') await checkForeignKeys(db);
      return loaded;
    });
    await refreshStatistics();
    return result;
  } finally {
    await setPragmas('foreign_keys = on');
  }
}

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

async function checkForeignKeys(db: Db): Promise<void> {
  const check = sql<{ table: string }>`select "table" from pragma_foreign_key_check limit 1`;
  const [orphan] = (await check.execute(db)).rows;
  if (orphan) throw new Error(`A row of ${orphan.table} points at a row that does not exist`);
}
