import { anyText, type Page, type PageQuery } from '@optical-shop/domain/fields';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { invalidField } from '../http/refusal';

export interface Ordering {
  /** Columns that together are unique and never null. The query selects each under its own name. */
  by: Record<string, 'text' | 'number'>;
  direction: 'asc' | 'desc';
}

/** One page, found by the last row's keys, so that a deep page costs what the first does. */
export async function fetchPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  ordering: Ordering,
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  const columns = Object.keys(ordering.by);
  const references = columns.map((column) => sql.ref(column));
  let ordered = references.reduce((so, next) => so.orderBy(next, ordering.direction), query);
  if (cursor) {
    const past = sql.raw(ordering.direction === 'asc' ? '>' : '<');
    const keys = sql.join(readCursor(cursor, ordering));
    ordered = ordered.where(sql<SqlBool>`(${sql.join(references)}) ${past} (${keys})`);
  }
  const rows = (await ordered.limit(sql.lit(limit + 1)).execute()) as Row[];
  if (rows.length <= limit) return { items: rows, next_cursor: null };

  const last = rows[limit - 1] as Record<string, unknown>;
  const keys = columns.map((column) => last[column.replace(/^.*\./, '')]);
  const next_cursor = Buffer.from(JSON.stringify(keys)).toString('base64url');
  return { items: rows.slice(0, limit), next_cursor };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), next_cursor: page.next_cursor };
}

const KEY_SCHEMAS = { text: anyText(6000), number: z.int() };

function readCursor(cursor: string, { by }: Ordering): unknown[] {
  try {
    const keys = JSON.parse(Buffer.from(cursor, 'base64url').toString()) as unknown[];
    return Object.values(by).map((kind, index) => KEY_SCHEMAS[kind].parse(keys[index]));
  } catch {
    throw invalidField('cursor', { key: 'bad_cursor' });
  }
}
