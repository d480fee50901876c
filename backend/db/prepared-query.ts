// Building a query costs about as much as SQLite takes to run it. The few that every request or
// every sale runs are therefore built once, and afterwards only given their values.
import { sql, type Compilable, type CompiledQuery, type Expression } from 'kysely';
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

type PreparedQuery<Values, Row> = (db: Db, values: Values) => Promise<QueryResult<Row>>;

export function preparedQuery<Values extends object, Row>(
  build: (db: Db, parameter: Parameter<Values>) => Compilable<Row>,
): PreparedQuery<Values, Row> {
  const byEngine = new WeakMap<object, CompiledQuery<Row>>();
  return (db, values) => {
    const { adapter } = db.getExecutor();
    const query =
      byEngine.get(adapter) ?? build(db, (name) => sql`${new Placeholder(name)}`).compile();
    byEngine.set(adapter, query);
    const parameters = query.parameters.map((part) =>
      part instanceof Placeholder ? values[part.name as keyof Values] : part,
    );
    return db.executeQuery<Row>({ ...query, parameters });
  };
}

const inserts = new Map<string, PreparedQuery<Record<string, unknown>, unknown>>();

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
    preparedQuery((on, parameter: Parameter<Record<string, unknown>>) =>
      on
        .insertInto(table)
        .values(Object.fromEntries(columns.map((name) => [name, parameter(name)])) as never),
    );
  inserts.set(shape, insert);
  await insert(db, row);
}
