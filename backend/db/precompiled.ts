// Building a query costs about as much as SQLite takes to run it. The few that every request or
// every sale runs are therefore built once, and afterwards only given their values.
import type { Compilable, CompiledQuery, Insertable, QueryResult } from 'kysely';
import type { Db } from './database';
import type { Tables } from './tables';

/** Stands in for a value while the query is built. */
class Blank {
  constructor(readonly name: string) {}
}

/** `build` may only pass its values on. It never sees them, so it cannot compute or branch on them. */
export function precompiled<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<QueryResult<Row>> {
  const blanks = new Proxy({}, { get: (_, name: string) => new Blank(name) }) as Values;
  const byEngine = new WeakMap<object, CompiledQuery<Row>>();
  return (db, values) => {
    const { adapter } = db.getExecutor();
    const query = byEngine.get(adapter) ?? build(db, blanks).compile();
    byEngine.set(adapter, query);
    const parameters = query.parameters.map((part) =>
      part instanceof Blank ? values[part.name as keyof Values] : part,
    );
    return db.executeQuery<Row>({ ...query, parameters });
  };
}

const inserts = new Map<string, ReturnType<typeof precompiled<object, unknown>>>();

/** Inserts a row that gives a value, or null, for each column that it names. */
export async function insertRow<Table extends keyof Tables>(
  db: Db,
  table: Table,
  row: Insertable<Tables[Table]>,
): Promise<void> {
  const columns = Object.keys(row);
  const shape = `${table} ${columns.join()}`;
  const insert =
    inserts.get(shape) ??
    precompiled((on, values: object) =>
      on
        .insertInto(table)
        .values(
          Object.fromEntries(
            columns.map((column) => [column, Reflect.get(values, column)]),
          ) as never,
        ),
    );
  inserts.set(shape, insert);
  await insert(db, row);
}
