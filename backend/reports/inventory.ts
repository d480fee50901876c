import type { Page, PageQuery } from '@optical-shop/domain/fields';
import { ITEM_CATEGORIES } from '@optical-shop/domain/items';
import { sumOf } from '@optical-shop/domain/money';
import {
  TOP_ROWS,
  type DayRange,
  type InventoryReport,
  type InventoryReportQuery,
} from '@optical-shop/domain/reports';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isAmong, packIds } from '../db/searching';
import { sum } from '../db/sums';
import { CSV_BATCH } from '../http/csv';
import { fetchPage, mapPage, type Ordering } from '../http/paging';
import type { Scope } from '../http/scope';
import { listItems } from '../inventory/read-items';
import type { ItemRow } from '../inventory/tables';
import { categoryFigures, LOW_STOCK, STOCK_VALUE, type CategoryFigures } from './category-figures';
import { booked, totalsOf, within } from './counted';

type ReportRow = InventoryReport['rows'][number] & Pick<ItemRow, 'category'>;

const A_TO_Z: Ordering = { by: { sort_key: 'text', id: 'text' }, direction: 'asc' };

/** The rows of the chosen items, best-selling first. */
async function* rowsOf(
  { db }: Scope,
  range: DayRange,
  chosen: Expression<SqlBool>,
): AsyncGenerator<ReportRow> {
  const rows = db
    .selectFrom('inventory_items')
    .leftJoin('book_entries as sold', (join) =>
      join.onRef('sold.item_id', '=', 'id').on(within('day', range)),
    )
    .select([
      'id as item_id',
      'sku',
      'name',
      'category',
      'quantity',
      'reorder_level',
      STOCK_VALUE.as('stock_value'),
      LOW_STOCK.as('low_stock'),
      sum('units').as('units_sold'),
      sum('net').as('sales'),
      sum(sql`net - sold.cost`).as('margin'),
    ])
    .where(chosen)
    .groupBy('id')
    .orderBy(sql`units_sold desc, sort_key, id`);
  for await (const row of rows.stream(CSV_BATCH)) yield { ...row, low_stock: row.low_stock === 1 };
}

export function everyItem(scope: Scope, range: DayRange): AsyncGenerator<ReportRow> {
  return rowsOf(scope, range, sql`inventory_items.shop_id = ${scope.shop.id}`);
}

async function pageOfIds(
  { db }: Scope,
  ids: readonly string[],
  page: PageQuery,
): Promise<Page<string>> {
  const keys = db
    .selectFrom('inventory_items')
    .select(['sort_key', 'id'])
    .where(isAmong('id', packIds(ids)));
  return mapPage(await fetchPage(keys, A_TO_Z, page), ({ id }) => id);
}

/** Items that tie for the last places take them from A to Z. */
async function bestSellers(
  scope: Scope,
  categories: readonly CategoryFigures[],
): Promise<string[]> {
  const ranking = Float64Array.from(
    ([] as number[]).concat(...categories.map(({ units }) => units)),
  ).sort();
  const least = ranking[Math.max(ranking.length - TOP_ROWS, 0)] ?? 0;
  const selling = (test: (units: number) => boolean): string[] =>
    categories.flatMap(({ ids, units }) => ids.filter((_, index) => test(units[index] ?? 0)));
  const above = selling((units) => units > least);
  const tied = selling((units) => units === least);
  return [...above, ...(await pageOfIds(scope, tied, { limit: TOP_ROWS - above.length })).items];
}

async function chosenIds(
  scope: Scope,
  { view, limit, cursor }: InventoryReportQuery,
  categories: readonly CategoryFigures[],
): Promise<Page<string>> {
  if (!view) return { items: await bestSellers(scope, categories), next_cursor: null };
  if (view === 'low_stock') {
    return mapPage(await listItems(scope, { low_stock: true, limit, cursor }), ({ id }) => id);
  }
  const unsold = categories.flatMap(({ unsoldIds }) => unsoldIds);
  return pageOfIds(scope, unsold, { limit, cursor });
}

export async function inventoryReport(
  scope: Scope,
  query: InventoryReportQuery,
): Promise<InventoryReport> {
  const categories = await Promise.all(
    ITEM_CATEGORIES.map((category) => categoryFigures(scope, query, category)),
  );
  const { items: ids, next_cursor } = await chosenIds(scope, query, categories);
  const rows = [];
  for await (const row of rowsOf(scope, query, isAmong('id', packIds(ids)))) rows.push(row);
  if (query.view) rows.sort((a, b) => ids.indexOf(a.item_id) - ids.indexOf(b.item_id));

  const money = await booked(scope, 'sums_by_day', query)
    .select([sum('item_net').as('sales'), sum(sql`item_net - cost`).as('margin')])
    .executeTakeFirstOrThrow();
  return {
    rows,
    next_cursor,
    totals: totalsOf(categories, ['stock_value', 'units_sold', 'low_stock']),
    ...money,
    unsold: {
      items: sumOf(categories.map(({ unsoldIds }) => unsoldIds.length)),
      stock_value: sumOf(categories.map(({ unsold_value }) => unsold_value)),
    },
    categories: categories.filter((category) => category.ids.length > 0),
  };
}
