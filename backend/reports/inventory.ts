import type { Page, PageQuery } from '@optical-shop/domain/fields';
import { sumOf } from '@optical-shop/domain/money';
import {
  TOP_ROWS,
  type DayRange,
  type InventoryReport,
  type InventoryReportQuery,
} from '@optical-shop/domain/reports';
import { sql, type Expression, type SqlBool } from 'kysely';
import { hasRowidIn, ROWID } from '../db/rowids';
import { isAmong, packIds } from '../db/searching';
import { sum } from '../db/sums';
import { fetchPage, mapPage, pageFrom, type Ordering } from '../http/paging';
import type { Scope } from '../http/scope';
import { IS_LOW_STOCK } from '../inventory/low-stock';
import { listItems } from '../inventory/read-items';
import type { ItemRow } from '../inventory/tables';
import { countLowStock, figuresOf, stockByCategory, unsoldStock } from './category-figures';
import { booked, totalsOf } from './counted';
import { bands, tally, type Tally } from './tally';

type ReportRow = InventoryReport['rows'][number] & Pick<ItemRow, 'category'>;
type Sold = Tally<'items'>;

const A_TO_Z: Ordering = { by: { sort_key: 'text', id: 'text' }, direction: 'asc' };
const CSV_BAND = 1000;
const MOST_TO_SORT = 500;
const LOW_STOCK = sql<number>`case when active = 1 and ${IS_LOW_STOCK} then 1 else 0 end`;
const STOCK_VALUE = sql<number>`quantity * cost`;

const bestSellingFirst = (a: ReportRow, b: ReportRow): number => b.units_sold - a.units_sold;

/** The rows of the chosen items, from A to Z. */
async function rowsOf(
  { db }: Scope,
  sold: Sold,
  chosen: Expression<SqlBool>,
): Promise<ReportRow[]> {
  const items = await db
    .selectFrom('inventory_items')
    .select(['id as item_id', 'sku', 'name', 'category', 'quantity', 'reorder_level'])
    .select([ROWID.as('rowid'), STOCK_VALUE.as('stock_value'), LOW_STOCK.as('low_stock')])
    .where(chosen)
    .orderBy('sort_key')
    .orderBy('id')
    .execute();
  return items.map((item) =>
    Object.assign(item as Omit<typeof item, 'low_stock'>, {
      low_stock: item.low_stock === 1,
      units_sold: sold.of.units(item.rowid),
      sales: sold.of.net(item.rowid),
      margin: sold.of.net(item.rowid) - sold.of.cost(item.rowid),
    }),
  );
}

export async function* everyItem(scope: Scope, range: DayRange): AsyncGenerator<ReportRow> {
  const [sold, stock] = await Promise.all([tally(scope, 'items', range), stockByCategory(scope)]);
  for (const { rowids } of bands(rowidsIn(stock), sold.of.units, CSV_BAND))
    yield* (await rowsOf(scope, sold, hasRowidIn(rowids))).sort(bestSellingFirst);
}

function rowidsIn(categories: readonly { rowids: number[] }[]): number[] {
  return ([] as number[]).concat(...categories.map(({ rowids }) => rowids));
}

/** A few items are sorted. Many are met sooner by walking the shop's from A to Z. */
async function pageOfIds(
  { db, shop }: Scope,
  rowids: readonly number[],
  page: PageQuery,
): Promise<Page<string>> {
  const items = db.selectFrom('inventory_items').select(['sort_key', 'id', ROWID.as('rowid')]);
  if (rowids.length <= MOST_TO_SORT)
    return mapPage(await fetchPage(items.where(hasRowidIn(rowids)), A_TO_Z, page), ({ id }) => id);

  const wanted = new Set(rowids);
  const met = [];
  let { cursor } = page;
  do {
    const stretch = { cursor, limit: MOST_TO_SORT };
    const walked = await fetchPage(items.where('shop_id', '=', shop.id), A_TO_Z, stretch);
    met.push(...walked.items.filter(({ rowid }) => wanted.has(rowid)));
    cursor = walked.next_cursor ?? undefined;
  } while (cursor && met.length <= page.limit);
  return mapPage(pageFrom(met, A_TO_Z, page), ({ id }) => id);
}

/** Items that tie for the last places take them from A to Z. */
async function bestSellers(scope: Scope, sold: Sold, items: number[]): Promise<Page<ReportRow>> {
  const [{ rowids, least } = { rowids: [], least: 0 }] = bands(items, sold.of.units, TOP_ROWS);
  const above = rowids.filter((rowid) => sold.of.units(rowid) > least);
  const tied = rowids.filter((rowid) => sold.of.units(rowid) === least);
  const last = await pageOfIds(scope, tied, { limit: TOP_ROWS - above.length });
  const rows = [
    ...(await rowsOf(scope, sold, hasRowidIn(above))).sort(bestSellingFirst),
    ...(await rowsOf(scope, sold, isAmong('id', packIds(last.items)))),
  ];
  return { items: rows, next_cursor: null };
}

async function pageOfView(
  scope: Scope,
  sold: Sold,
  unsold: readonly number[],
  { view, limit, cursor }: InventoryReportQuery,
): Promise<Page<ReportRow>> {
  const { items: ids, next_cursor } =
    view === 'low_stock'
      ? mapPage(await listItems(scope, { low_stock: true, limit, cursor }), ({ id }) => id)
      : await pageOfIds(scope, unsold, { limit, cursor });
  return { items: await rowsOf(scope, sold, isAmong('id', packIds(ids))), next_cursor };
}

export async function inventoryReport(
  scope: Scope,
  query: InventoryReportQuery,
): Promise<InventoryReport> {
  // The database reads the stock while the days are added up here.
  const [sold, stock, low_stock, money] = await Promise.all([
    tally(scope, 'items', query),
    stockByCategory(scope),
    countLowStock(scope),
    booked(scope, 'sums_by_day', query)
      .select([sum('item_net').as('sales'), sum(sql`item_net - cost`).as('margin')])
      .executeTakeFirstOrThrow(),
  ]);
  const unsold = await unsoldStock(scope, query, stock, sold);
  const { items: rows, next_cursor } = query.view
    ? await pageOfView(scope, sold, [...unsold.keys()], query)
    : await bestSellers(scope, sold, rowidsIn(stock));
  const categories = stock.map((category) => figuresOf(category, sold));
  return {
    rows,
    next_cursor,
    totals: { ...totalsOf(categories, ['stock_value', 'units_sold']), low_stock },
    ...money,
    unsold: { items: unsold.size, stock_value: sumOf([...unsold.values()]) },
    categories,
  };
}
