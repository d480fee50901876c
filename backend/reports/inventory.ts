import { ITEM_CATEGORIES } from '@optical-shop/domain/items';
import {
  TOP_ROWS,
  type DayRange,
  type InventoryReport,
  type InventoryReportQuery,
} from '@optical-shop/domain/reports';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { IS_REVENUE } from '../books/sums';
import { narrowToPage, pageFrom, type Ordering } from '../http/paging';
import { sum } from '../db/sums';
import { CSV_BATCH } from '../http/csv';
import type { Scope } from '../http/scope';
import { IS_LOW_STOCK } from '../inventory/low-stock';
import type { ItemRow } from '../inventory/tables';
import { totalsOf, within } from './counted';

const SUMS = [
  'quantity',
  'stock_value',
  'units_sold',
  'low_stock',
  'sales',
  'margin',
  'unsold',
  'unsold_value',
] as const;

/** An item's figures or, where `item_id` is blank, a category's. `low_stock` and `unsold` count items. */
type Figures = Record<(typeof SUMS)[number], number> &
  Pick<ItemRow, 'sku' | 'name' | 'reorder_level' | 'category' | 'sort_key'> & { item_id: string };
type FiguresQuery = SelectQueryBuilder<{ figures: Figures }, 'figures', Figures>;
type ReportRow = InventoryReport['rows'][number] & Pick<Figures, 'category'>;

const A_TO_Z: Ordering = { by: { sort_key: 'text', item_id: 'text' }, direction: 'asc' };

/** Defines `figures`: every item's stock as of now, and what it sold in the range. */
function withFigures({ shop }: Scope, range: DayRange): RawBuilder<unknown> {
  // Neither a return nor the cancelling of an earlier order undoes a sale made in the range.
  const ordered = sum('units', sql`${IS_REVENUE} and (units > 0 or order_day >= ${range.from})`);
  const unsold = sql`quantity > 0 and ${ordered} <= 0`;
  // Item by item, which reads both indexes in their own order and sorts nothing.
  return sql`with figures as materialized (
    select item.id as item_id, sort_key, category, quantity,
      quantity * item.cost as stock_value,
      ${sum('units')} as units_sold,
      case when active = 1 and ${IS_LOW_STOCK} then 1 else 0 end as low_stock,
      ${sum('net')} as sales,
      ${sum(sql`net - sold.cost`)} as margin,
      case when ${unsold} then 1 else 0 end as unsold,
      case when ${unsold} then quantity * item.cost else 0 end as unsold_value
    from inventory_items as item
    left join book_entries as sold on sold.item_id = item.id and ${within('day', range)}
    where item.shop_id = ${shop.id}
    group by item.id
  )`;
}

function allFigures({ db }: Scope): FiguresQuery {
  return db
    .withTables<{ figures: Figures }>()
    .selectFrom('figures')
    .selectAll() as unknown as FiguresQuery;
}

const BEST_SELLING_FIRST = sql`units_sold desc, sort_key, item_id`;

/** Labels are looked up for only these rows: a cross join fixes SQLite's order. */
function byItem(rows: FiguresQuery): RawBuilder<unknown> {
  const sums = sql.raw(SUMS.map((column) => `chosen.${column}`).join());
  return sql`select item_id, chosen.sort_key, chosen.category, ${sums}, sku, name, reorder_level
    from ${rows} as chosen cross join inventory_items where id = item_id`;
}

function byCategory(): RawBuilder<unknown> {
  const sums = sql.raw(SUMS.map((column) => `sum(${column})`).join());
  return sql`select '', '', category, ${sums}, '', '', 0 from figures group by category`;
}

function present(row: Figures): ReportRow {
  return Object.assign(row, { low_stock: row.low_stock === 1 });
}

export async function* everyItem(scope: Scope, range: DayRange): AsyncGenerator<ReportRow> {
  const items = sql<Figures>`(${withFigures(scope, range)} ${byItem(allFigures(scope))})`;
  const ranked = scope.db.selectFrom(items.as('items')).selectAll().orderBy(BEST_SELLING_FIRST);
  for await (const row of ranked.stream(CSV_BATCH)) yield present(row);
}

export async function inventoryReport(
  scope: Scope,
  query: InventoryReportQuery,
): Promise<InventoryReport> {
  const { view } = query;
  const chosen = view
    ? byItem(narrowToPage(allFigures(scope).where(view, '=', 1), A_TO_Z, query))
    : byItem(allFigures(scope).orderBy(BEST_SELLING_FIRST).limit(sql.lit(TOP_ROWS)));
  // One query, so that the figures are worked out once.
  const { rows } = await sql<Figures>`${withFigures(scope, query)}
    select * from (select * from (${chosen}) as chosen union all ${byCategory()}) as items
    order by ${view ? sql`sort_key, item_id` : BEST_SELLING_FIRST}`.execute(scope.db);

  const [items, categories] = [
    rows.filter((row) => row.item_id),
    rows.filter((row) => !row.item_id),
  ];
  const page = view ? pageFrom(items, A_TO_Z, query) : { items, next_cursor: null };
  const totals = totalsOf(categories, SUMS);
  return {
    rows: page.items.map(present),
    next_cursor: page.next_cursor,
    totals,
    sales: totals.sales,
    margin: totals.margin,
    unsold: { items: totals.unsold, stock_value: totals.unsold_value },
    categories: ITEM_CATEGORIES.flatMap((name) =>
      categories.filter(({ category }) => category === name),
    ),
  };
}
