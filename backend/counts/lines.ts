import type { Page } from '@optical-shop/domain/fields';
import type { CountLine, CountLinesQuery } from '@optical-shop/domain/stock-counts';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { sum } from '../db/sums';
import type { Tables } from '../db/tables';
import { fetchPage, type Ordering } from '../http/paging';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import { readCount } from './counts';
import type { CountRow } from './tables';

const LATEST_FIRST: Ordering = { by: { entry_id: 'text' }, direction: 'desc' };
const A_TO_Z: Ordering = { by: { sort_key: 'text', id: 'text' }, direction: 'asc' };

const SEEN = sql<number>`(coalesce(counted, 0) - expected)`;
/** What was booked, or else would be now. */
export const DIFFERENCE = sql<number>`coalesce(booked,
  case when ${SEEN} < -quantity then -quantity else ${SEEN} end)`;
export const VALUE = sql<number>`${DIFFERENCE} * coalesce(unit_cost, cost)`;
export const IS_STOPPED = sql<SqlBool>`${DIFFERENCE} <> ${SEEN}`;
export const IS_UNBOOKED = sql<SqlBool>`(booked is null and counted <> expected)`;

type Counted = SelectQueryBuilder<Tables, 'counted_items' | 'inventory_items', object>;
type Items = SelectQueryBuilder<Tables, 'inventory_items', object>;
type Figures = Omit<CountLine, 'set_aside'>;

export function countedItems({ db }: Scope, countId: string): Counted {
  return db
    .selectFrom('counted_items')
    .innerJoin('inventory_items', 'inventory_items.id', 'item_id')
    .where('count_id', '=', countId)
    .where('made_to_order', '=', 0);
}

/** The items that the count covers. */
function itemsOfCount({ db }: Scope, { shop_id, category }: CountRow): Items {
  const items = db.selectFrom('inventory_items').where('inventory_items.shop_id', '=', shop_id);
  return category ? items.where('category', '=', category) : items;
}

export function missingItems(scope: Scope, count: CountRow): Items {
  return itemsOfCount(scope, count)
    .where(sql<SqlBool>`${sql.lit(Number(count.status !== 'finished'))} = 1`)
    .where('quantity', '>', 0)
    .where(
      sql<SqlBool>`not exists (select 1 from counted_items
        where item_id = inventory_items.id and count_id = ${count.id})`,
    );
}

/** Ids sort by age, so a movement with a greater one was made after the count began. */
export function hasNotMoved({ id }: CountRow): RawBuilder<SqlBool> {
  return sql`not exists (select 1 from stock_movements as moved
    where moved.item_id = inventory_items.id and moved.id > ${id})`;
}

/** Read from the open orders, which are few however long the items have been sold. */
async function setAside({ db, shop }: Scope, ids: readonly string[]): Promise<Map<string, number>> {
  if (ids.length === 0) return new Map();
  const openOrders = db
    .selectFrom('orders')
    .select('id')
    .where('shop_id', '=', shop.id)
    .where('segment', '=', sql.lit('pending' as const));
  const rows = await db
    .selectFrom('order_lines')
    .select(['item_id', sum('qty').as('units')])
    .where('order_id', 'in', openOrders)
    .where(sql`item_id || ''`, 'in', ids)
    .groupBy('item_id')
    .execute();
  return new Map(rows.map(({ item_id, units }) => [item_id ?? '', units]));
}

/** The one way out for a line, so that staff never receive its value. */
async function presentLines(scope: Scope, rows: readonly Figures[]): Promise<CountLine[]> {
  const ids = rows.map(({ item_id }) => item_id);
  const aside = await setAside(scope, ids);
  return rows.map((row) => ({
    ...row,
    value: scope.user.role === 'owner' ? row.value : undefined,
    set_aside: aside.get(row.item_id) ?? 0,
  }));
}

function pageOfCounted(counted: Counted, query: CountLinesQuery): Promise<Page<Figures>> {
  const lines = counted
    .select(['item_id', 'sku', 'name', 'counted', 'expected', 'quantity', 'entry_id'])
    .select([DIFFERENCE.as('difference'), VALUE.as('value')]);
  return fetchPage(lines, LATEST_FIRST, query);
}

function pageOfMissing(missing: Items, query: CountLinesQuery): Promise<Page<Figures>> {
  const lines = missing
    .select(['id', 'id as item_id', 'sku', 'name', 'quantity', 'quantity as expected', 'sort_key'])
    .select([sql<null>`null`.as('counted'), sql<number>`0`.as('difference')]);
  return fetchPage(lines, A_TO_Z, query);
}

export async function readLine(scope: Scope, countId: string, itemId: string): Promise<CountLine> {
  const line = countedItems(scope, countId).where('item_id', '=', itemId);
  const { items } = await pageOfCounted(line, { view: 'counted', limit: 1 });
  return found((await presentLines(scope, items))[0]);
}

const IN_VIEW = {
  counted: sql<SqlBool>`counted is not null`,
  differing: sql<SqlBool>`${DIFFERENCE} <> 0`,
  stopped: IS_STOPPED,
};

export async function listLines(
  scope: Scope,
  countId: string,
  query: CountLinesQuery,
): Promise<Page<CountLine>> {
  const count = await readCount(scope, countId);
  const page = await (query.view === 'missing'
    ? pageOfMissing(missingItems(scope, count), query)
    : pageOfCounted(countedItems(scope, countId).where(IN_VIEW[query.view]), query));
  return { ...page, items: await presentLines(scope, page.items) };
}
