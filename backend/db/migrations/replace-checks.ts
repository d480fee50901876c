import { sql } from 'kysely';
import type { Database, Db } from '../database';

/** Each check is its name and its condition. Those of `0001` have the names that PostgreSQL gave. */
export interface CheckChanges {
  drop?: Record<string, string>;
  add?: Record<string, string>;
}

export async function replaceChecks(
  database: Database,
  db: Db,
  table: string,
  { drop = {}, add = {} }: CheckChanges,
): Promise<void> {
  const added = Object.entries(add).map(([name, test]) => `constraint ${name} check (${test})`);
  if (database.engine === 'postgres') {
    const changes = [
      ...Object.keys(drop).map((name) => `drop constraint ${name}`),
      ...added.map((check) => `add ${check}`),
    ];
    return database.runScript(db, `alter table ${table} ${changes.join(', ')}`);
  }
  await rebuildTable(database, db, table, (definition) =>
    [Object.entries(drop).reduce(withoutCheck, definition), ...added].join(',\n  '),
  );
}

function withoutCheck(definition: string, [name, condition]: [string, string]): string {
  const literal = condition.replace(/[^\w\s]/g, '\\$&');
  const check = new RegExp(`(,\\s*)?(constraint ${name}\\s+)?check \\(${literal}\\)`, 'g');
  if (definition.match(check)?.length !== 1) throw new Error(`No single check (${condition})`);
  return definition.replace(check, '');
}

/** SQLite's own recipe, from its page on `alter table`. Foreign keys must be off. */
export async function rebuildTable(
  database: Database,
  db: Db,
  table: string,
  edit: (definition: string) => string,
): Promise<void> {
  const { rows: parts } = await sql<{ creation: string }>`
    select sql as creation from sqlite_schema where tbl_name = ${table} and sql is not null
    order by type <> 'table'`.execute(db);
  const [creation = '', ...indexesAndTriggers] = parts.map((part) => part.creation);
  const { rows: columns } = await sql<{ name: string }>`
    select name from pragma_table_info(${table}) where name <> 'rowid'`.execute(db);
  // The search index and packed days point at rowids.
  const copied = ['rowid', ...columns.map(({ name }) => `"${name}"`)].join(', ');
  const definition = creation.slice(creation.indexOf('(') + 1, creation.lastIndexOf(')'));
  await database.runScript(
    db,
    `create table rebuilt (${edit(definition.trimEnd())}\n);
    insert into rebuilt (${copied}) select ${copied} from ${table};
    drop table ${table};
    -- Otherwise the rename fails on any view or trigger that names the table just dropped.
    pragma legacy_alter_table = on;
    alter table rebuilt rename to ${table};
    pragma legacy_alter_table = off;
    ${indexesAndTriggers.join(';\n')}`,
  );
}
