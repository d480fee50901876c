import { anyText, type Page, type PageQuery } from '@optical-shop/domain/fields';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { invalidField } from './refusal';

export interface Ordering {
  /** Columns that together are unique and never null. The query selects each under its own name. */
  by: Record<string, 'text' | 'number'>;
  direction: 'asc' | 'desc';
}

/** One page, found by the last row's keys, so that a deep page costs what the first does. */
export async function fetchPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  ordering: Ordering,
  page: PageQuery,
): Promise<Page<Row>> {
  return pageFrom((await narrowToPage(query, ordering, page).execute()) as Row[], ordering, page);
}

/** Asks for one row more than the page holds, which tells whether another page follows. */
export function narrowToPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  ordering: Ordering,
  { limit, cursor }: PageQuery,
): SelectQueryBuilder<Schema, From, Row> {
  const columns = Object.keys(ordering.by).map((column) => sql.ref(column));
  const ordered = columns
    .reduce((so, next) => so.orderBy(next, ordering.direction), query)
    .limit(sql.lit(limit + 1));
  if (!cursor) return ordered;
  const past = sql.raw(ordering.direction === 'asc' ? '>' : '<');
  const keys = sql.join(readCursor(cursor, ordering));
  return ordered.where(sql<SqlBool>`(${sql.join(columns)}) ${past} (${keys})`);
}

export function pageFrom<Row>(rows: Row[], { by }: Ordering, { limit }: PageQuery): Page<Row> {
  if (rows.length <= limit) return { items: rows, next_cursor: null };
  const last = rows[limit - 1] as Record<string, unknown>;
  const keys = Object.keys(by).map((column) => last[column.replace(/^.*\./, '')]);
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
