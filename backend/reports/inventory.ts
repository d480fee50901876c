import type { Page, PageQuery } from '@optical-shop/domain/fields';
import { sumOf } from '@optical-shop/domain/money';
import {
  TOP_ROWS,
  type DayRange,
  type InventoryReport,
  type InventoryReportQuery,
} from '@optical-shop/domain/reports';
import { sql, type SqlBool } from 'kysely';
import { hasRowidIn, ROWID } from '../db/rowids';
import { sum } from '../db/sums';
import { CSV_BATCH } from '../http/csv';
import { fetchPage, pageFrom, type Ordering } from '../http/paging';
import type { Scope } from '../http/scope';
import { IS_LOW_STOCK } from '../inventory/low-stock';
import type { ItemRow } from '../inventory/tables';
import { figuresOf, lowInStock, stockByCategory, unsoldStock } from './category-figures';
import { booked, totalsOf } from './counted';
import { leaders, ranks, tally, type Tally } from './tally';

type ReportRow = InventoryReport['rows'][number] & Pick<ItemRow, 'category'>;
type Listed = { id: string; rowid: number };
type Sold = Tally<'items'>;

const A_TO_Z: Ordering = { by: { sort_key: 'text', id: 'text' }, direction: 'asc' };
const MOST_TO_SORT = 500;
const LOW_STOCK = sql<number>`case when active = 1 and ${IS_LOW_STOCK} then 1 else 0 end`;
const STOCK_VALUE = sql<number>`quantity * cost`;

/** The items' rows, best-selling first and then from A to Z. */
async function* rowsOf(
  { db }: Scope,
  sold: Sold,
  rowids: readonly number[],
): AsyncGenerator<ReportRow> {
  const items = db
    .selectFrom(ranks(rowids, sold.units))
    .innerJoin('inventory_items', (join) => join.on(sql<SqlBool>`inventory_items.rowid = ranked`))
    .select(['id as item_id', 'sku', 'name', 'category', 'quantity', 'reorder_level', 'ranked'])
    .select(['score as units_sold', STOCK_VALUE.as('stock_value'), LOW_STOCK.as('low_stock')])
    .orderBy(sql`score desc, sort_key, id`);
  for await (const item of items.stream(CSV_BATCH)) {
    const sales = sold.net[item.ranked] ?? 0;
    const margin = sales - (sold.cost[item.ranked] ?? 0);
    const row: Omit<typeof item, 'low_stock'> = item;
    yield Object.assign(row, { low_stock: item.low_stock === 1, sales, margin });
  }
}

export async function* everyItem(scope: Scope, range: DayRange): AsyncGenerator<ReportRow> {
  const [sold, stock] = await Promise.all([tally(scope, 'items', range), stockByCategory(scope)]);
  yield* rowsOf(scope, sold, rowidsIn(stock));
}

function rowidsIn(categories: readonly { rowids: number[] }[]): number[] {
  return ([] as number[]).concat(...categories.map(({ rowids }) => rowids));
}

/** A few items are sorted. Many are met sooner by walking the shop's from A to Z. */
async function pageOfItems(
  { db, shop }: Scope,
  rowids: readonly number[],
  page: PageQuery,
): Promise<Page<Listed>> {
  const items = db.selectFrom('inventory_items').select(['sort_key', 'id', ROWID.as('rowid')]);
  if (rowids.length <= MOST_TO_SORT)
    return fetchPage(items.where(hasRowidIn(rowids)), A_TO_Z, page);

  const wanted = new Set(rowids);
  const met = [];
  let { cursor } = page;
  do {
    const stretch = { cursor, limit: MOST_TO_SORT };
    const walked = await fetchPage(items.where('shop_id', '=', shop.id), A_TO_Z, stretch);
    met.push(...walked.items.filter(({ rowid }) => wanted.has(rowid)));
    cursor = walked.next_cursor ?? undefined;
  } while (cursor && met.length <= page.limit);
  return pageFrom(met, A_TO_Z, page);
}

/** Items that tie for the last places take them from A to Z. */
async function bestSellers(scope: Scope, sold: Sold, items: number[]): Promise<number[]> {
  const { above, tied } = leaders(items, sold.units, TOP_ROWS);
  const last = await pageOfItems(scope, tied, { limit: TOP_ROWS - above.length });
  return [...above, ...last.items.map(({ rowid }) => rowid)];
}

async function pageOfRows(
  scope: Scope,
  { view, limit, cursor }: InventoryReportQuery,
  sold: Sold,
  items: Record<'all' | 'low_stock' | 'unsold', number[]>,
): Promise<Pick<InventoryReport, 'rows' | 'next_cursor'>> {
  const page = view && (await pageOfItems(scope, items[view], { limit, cursor }));
  const chosen =
    page?.items.map(({ rowid }) => rowid) ?? (await bestSellers(scope, sold, items.all));
  const rows = [];
  for await (const row of rowsOf(scope, sold, chosen)) rows.push(row);
  if (!page) return { rows, next_cursor: null };
  const ids = page.items.map(({ id }) => id);
  rows.sort((a, b) => ids.indexOf(a.item_id) - ids.indexOf(b.item_id));
  return { rows, next_cursor: page.next_cursor };
}

export async function inventoryReport(
  scope: Scope,
  query: InventoryReportQuery,
): Promise<InventoryReport> {
  // The database reads the stock while the days are added up here.
  const [sold, stock, low_stock, money] = await Promise.all([
    tally(scope, 'items', query),
    stockByCategory(scope),
    lowInStock(scope),
    booked(scope, 'sums_by_day', query)
      .select([sum('item_net').as('sales'), sum(sql`item_net - cost`).as('margin')])
      .executeTakeFirstOrThrow(),
  ]);
  const unsold = await unsoldStock(scope, query, stock, sold);
  const items = { all: rowidsIn(stock), low_stock, unsold: [...unsold.keys()] };
  const categories = stock.map((category) => figuresOf(category, sold));
  return {
    ...(await pageOfRows(scope, query, sold, items)),
    totals: { ...totalsOf(categories, ['stock_value', 'units_sold']), low_stock: low_stock.length },
    ...money,
    unsold: { items: unsold.size, stock_value: sumOf([...unsold.values()]) },
    categories,
  };
}
