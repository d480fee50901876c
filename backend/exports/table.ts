import type { ExportRange } from '@optical-shop/domain/imports';
import { sql, type RawBuilder } from 'kysely';
import type { Engine } from '../db/database';
import { CSV_BATCH, type CsvKind } from '../http/csv';
import type { Scope } from '../http/scope';
import { KEY_LENGTH } from '../imports/record-keys';

/** A column's kind, and the SQL for it. A table's name alone stands for its column of that name. */
export type Columns = Record<string, readonly [CsvKind, string | RawBuilder<unknown>]>;

export interface ExportTable {
  /** New ones go at the end, since a program may read them by their place. */
  columns: Columns;
  /** All that follows the list of columns, for each query in turn. `own` replaces some of their SQL. */
  sources(scope: Scope, range: ExportRange): { from: RawBuilder<unknown>; own?: Own }[];
}

type Own = Record<string, RawBuilder<unknown>>;

/** Several columns of one kind, from one table. */
export function columnsOf(table: string, kind: CsvKind, names: readonly string[]): Columns {
  return Object.fromEntries(names.map((name) => [name, [kind, table]]));
}

/** What tells a record from its namesakes, in this shop and in one that imports it. */
export function keyOf(table: string): Columns[string] {
  return ['plain', sql`substr(${sql.ref(`${table}.id`)}, 1, ${sql.lit(KEY_LENGTH)})`];
}

export const PHONE: Columns[string] = ['plain', sql`coalesce(customers.phone, contacts.phone)`];
export const WITH_CONTACT = sql`left join customers as contacts on contacts.id = customers.contact_id`;

const JSON_ARRAY = { sqlite: sql`json_array`, postgres: sql`json_build_array` };

/** Each row comes as one JSON text, which a driver hands over far quicker than thirty values. */
export async function* recordsOf(
  { columns, sources }: ExportTable,
  scope: Scope,
  range: ExportRange,
  engine: Engine,
): AsyncGenerator<unknown[]> {
  for (const { from, own } of sources(scope, range)) {
    const selected = Object.entries(columns).map(([name, [, source]]) => {
      const value = typeof source === 'string' ? sql.ref(`${source}.${name}`) : source;
      return own?.[name] ?? value;
    });
    const json = sql<string>`cast(${JSON_ARRAY[engine]}(${sql.join(selected)}) as text)`;
    const rows = scope.db.selectNoFrom(json.as('json')).modifyEnd(from).stream(CSV_BATCH);
    for await (const row of rows) yield JSON.parse(row.json) as unknown[];
  }
}
