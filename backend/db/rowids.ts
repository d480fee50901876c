// Customers, doctors and items have a small whole number beside their id, in a column named `rowid`.
// The database gives it, and it means nothing outside that database.
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { isNumberAmong, packNumbers } from './searching';

export const ROWID = sql<number>`rowid`;

/** `id` is the column that points at the row. */
export function rowidOf(
  table: 'customers' | 'doctors' | 'inventory_items',
  id: string,
): RawBuilder<number> {
  return sql`(select rowid from ${sql.table(table)} where id = ${sql.ref(id)})`;
}

export function hasRowidIn(rowids: readonly number[]): Expression<SqlBool> {
  return isNumberAmong('rowid', packNumbers(rowids));
}

/** A group's values as one JSON array, which is handed over far quicker than a row for each. */
export function listOf(value: Expression<unknown>): RawBuilder<string> {
  return sql`'[' || coalesce(string_agg(cast(${value} as text), ','), '') || ']'`;
}

export function numbersIn(list: string): number[] {
  return JSON.parse(list) as number[];
}
