import { CompiledQuery, sql } from 'kysely';
import type { Db, Engine } from './database';

type Row = Record<string, unknown>;

const ROWS_PER_STATEMENT = 250;

/** Inserts thousands of rows quickly. They must all have the same columns. */
export function insertRows(
  db: Db,
  engine: Engine,
  table: string,
  rows: readonly Row[],
): Promise<void> {
  return (engine === 'sqlite' ? insertIntoSqlite : insertIntoPostgres)(db, table, rows);
}

/** Written as text, because the query builder would take longer than the database. */
async function insertIntoSqlite(db: Db, table: string, rows: readonly Row[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const marks = `(${columns.map(() => '?').join()})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const values: unknown[] = [];
    for (const row of batch) for (const column of columns) values.push(row[column]);
    const statement = `insert into ${table} ("${columns.join('", "')}") values ${batch.map(() => marks).join()}`;
    await db.executeQuery(CompiledQuery.raw(statement, values));
  }
}

/** As one JSON value, because PostgreSQL is slow to plan a statement with thousands of values. */
async function insertIntoPostgres(db: Db, table: string, rows: readonly Row[]): Promise<void> {
  if (!rows[0]) return;
  const columns = sql.join(Object.keys(rows[0]).map((column) => sql.id(column)));
  const hasBytes = Object.values(rows[0]).some((value) => Buffer.isBuffer(value));
  const json = JSON.stringify(hasBytes ? rows.map(withBytesInHex) : rows);
  await sql`insert into ${sql.table(table)} (${columns})
    select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${json})`.execute(db);
}

function withBytesInHex(row: Row): Row {
  const spelled = (value: unknown): unknown =>
    Buffer.isBuffer(value) ? `\\x${value.toString('hex')}` : value;
  return Object.fromEntries(Object.entries(row).map(([name, value]) => [name, spelled(value)]));
}
