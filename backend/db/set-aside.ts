import { sql } from 'kysely';
import type { Db, Engine } from './database';

interface Part {
  owner: string;
  removal: string;
  creation: string;
}

/** For each engine, a query for what slows a load: how to remove each part, and put it back. */
const PARTS = {
  sqlite: sql<Part>`
    select tbl_name as owner, 'drop index "' || name || '"' as removal, sql as creation
    from sqlite_schema where type = 'index' and sql is not null`,
  postgres: sql<Part>`
    select tablename::text as owner, format('drop index %I', indexname) as removal,
      indexdef as creation
    from pg_indexes
    where schemaname = current_schema() and indexname not in (select conname from pg_constraint)
    union all
    select conrelid::regclass::text,
      format('alter table %s drop constraint %I', conrelid::regclass, conname),
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
    from pg_constraint
    where contype = 'f' and connamespace = (select oid from pg_namespace where nspname = current_schema())`,
};

/**
 * Does `work` without the indexes of these tables, or of all, and on PostgreSQL without their
 * foreign keys. Building and checking them once afterwards is several times faster. `db` must be a
 * transaction.
 */
export async function withIndexesAside<Result>(
  db: Db,
  engine: Engine,
  work: () => Promise<Result>,
  tables?: readonly string[],
): Promise<Result> {
  const { rows } = await PARTS[engine].execute(db);
  const parts = rows.filter(({ owner }) => tables?.includes(owner) ?? true);
  for (const { removal } of parts) await sql.raw(removal).execute(db);
  const result = await work();
  for (const { creation } of parts) await sql.raw(creation).execute(db);
  return result;
}
