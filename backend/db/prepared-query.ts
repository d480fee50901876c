// Building and planning a query costs more than running it. The few that every request or every
// sale runs are therefore built once, planned once, and afterwards only given their values.
import { sql, SqliteAdapter, type Compilable, type CompiledQuery, type Expression } from 'kysely';
import type { Insertable, QueryResult } from 'kysely';
import type { Db } from './database';
import type { Tables } from './tables';

/** Marks a value's place in a query. It is typed as SQL, so no code can take it for the value. */
export type Parameter<Values> = <Name extends keyof Values & string>(
  name: Name,
) => Expression<Values[Name]>;

class Placeholder {
  constructor(readonly name: string) {}
}

const statementNames = new Map<string, string>();

/** The name under which PostgreSQL may keep this statement's plan, if it is a prepared one. */
export function statementNameOf(text: string): string | undefined {
  return statementNames.get(text);
}

function compiledOnce<Row>(build: (db: Db) => Compilable<Row>): (db: Db) => CompiledQuery<Row> {
  const byEngine = new WeakMap<object, CompiledQuery<Row>>();
  return (db) => {
    const { adapter } = db.getExecutor();
    const known = byEngine.get(adapter);
    if (known) return known;
    const query = build(db).compile();
    byEngine.set(adapter, query);
    if (!statementNames.has(query.sql)) statementNames.set(query.sql, `q${statementNames.size}`);
    return query;
  };
}

type PreparedQuery<Values, Row> = (db: Db, values: Values) => Promise<QueryResult<Row>>;

/** For a query whose best plan is the same for any values, such as a look-up by a key. */
export function preparedQuery<Values extends object, Row>(
  build: (db: Db, parameter: Parameter<Values>) => Compilable<Row>,
): PreparedQuery<Values, Row> {
  const queryFor = compiledOnce((db) => {
    // SQLite plans anew for each value that it could hold against its statistics. A plus hides it.
    const veil = sql.raw(db.getExecutor().adapter instanceof SqliteAdapter ? '+' : '');
    return build(db, (name) => sql`${veil}${new Placeholder(name)}`);
  });
  return (db, values) => {
    const query = queryFor(db);
    const parameters = query.parameters.map((part) =>
      part instanceof Placeholder ? values[part.name as keyof Values] : part,
    );
    return db.executeQuery<Row>({ ...query, parameters });
  };
}

/** Each count of rows up to this one is a statement of its own. */
const ROWS_AT_ONCE = 4;
const inserts = new Map<string, (db: Db) => CompiledQuery>();

/** Inserts a row that gives a value, or null, for each column that it names. */
export function insertRow<Table extends keyof Tables>(
  db: Db,
  table: Table,
  row: Insertable<Tables[Table]>,
): Promise<void> {
  return insertEach(db, table, [row]);
}

/** The same for an order's worth of rows, which must all have the same columns. */
export async function insertEach<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    const some: Record<string, unknown>[] = rows.slice(start, start + ROWS_AT_ONCE);
    const parameters = [];
    for (const row of some) for (const name of columns) parameters.push(row[name]);
    await db.executeQuery({ ...insertOf(table, columns, some.length)(db), parameters });
  }
}

function insertOf(table: string, columns: string[], count: number): (db: Db) => CompiledQuery {
  const shape = `${count} ${table} ${columns.join()}`;
  const insert =
    inserts.get(shape) ??
    compiledOnce((db) => {
      const blank = Object.fromEntries(columns.map((name) => [name, null]));
      return db.insertInto(table as never).values(Array(count).fill(blank) as never);
    });
  inserts.set(shape, insert);
  return insert;
}
