// Rows travel as one JSON text. Either engine is slow to prepare a statement with thousands of
// values, and a thread hands one text to another far quicker than as many objects.
import { sql, type RawBuilder } from 'kysely';
import type { Db, Engine } from './database';

type Row = Record<string, unknown>;

export interface PackedRows {
  columns: string[];
  /** The columns in the text. The others are null in every row. */
  filled: string[];
  /** Those of them that hold bytes, which are written in hexadecimal. */
  binary: string[];
  json: string;
}

const ROWS_PER_STATEMENT = 2000;

/** Inserts thousands of rows quickly. They must all have the same columns. */
export async function insertRows(
  db: Db,
  engine: Engine,
  table: string,
  rows: readonly Row[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const packed = packRows(engine, rows.slice(start, start + ROWS_PER_STATEMENT));
    await insertPacked(db, engine, table, packed);
  }
}

/** SQLite is given each row as a list of values, and PostgreSQL as an object. */
export function packRows(engine: Engine, rows: readonly Row[]): PackedRows {
  const columns = Object.keys(rows[0] ?? {});
  const samples = columns.map((name) => rows.find((row) => (row[name] ?? null) !== null)?.[name]);
  const filled = columns.filter((_, at) => samples[at] !== undefined);
  const binary = columns.filter((_, at) => Buffer.isBuffer(samples[at]));
  const spelled = binary.length > 0 ? rows.map(withBytesInHex) : rows;
  const json =
    engine === 'sqlite'
      ? JSON.stringify(spelled.map((row) => filled.map((name) => row[name])))
      : JSON.stringify(spelled, filled);
  return { columns, filled, binary, json };
}

function withBytesInHex(row: Row): Row {
  const spelled = (value: unknown): unknown =>
    Buffer.isBuffer(value) ? `\\x${value.toString('hex')}` : value;
  return Object.fromEntries(Object.entries(row).map(([name, value]) => [name, spelled(value)]));
}

export async function insertPacked(
  db: Db,
  engine: Engine,
  table: string,
  packed: PackedRows,
): Promise<void> {
  const names = sql.join(packed.columns.map((name) => sql.id(name)));
  const rows =
    engine === 'sqlite'
      ? sql`${unpackedValues(packed)} from jsonb_each(${packed.json})`
      : sql`${names} from json_populate_recordset(null::${sql.table(table)}, ${packed.json})`;
  await sql`insert into ${sql.table(table)} (${names}) select ${rows}`.execute(db);
}

function unpackedValues({ columns, filled, binary }: PackedRows): RawBuilder<unknown> {
  const values = columns.map((name) => {
    if (!filled.includes(name)) return 'null';
    const value = `json_extract(value, '$[${filled.indexOf(name)}]')`;
    return binary.includes(name) ? `unhex(substr(${value}, 3))` : value;
  });
  return sql.raw(values.join());
}
