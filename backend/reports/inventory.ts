import { ITEM_CATEGORIES } from '@optical-shop/domain/items';
import {
  TOP_ROWS,
  type DayRange,
  type InventoryReport,
  type InventoryReportQuery,
} from '@optical-shop/domain/reports';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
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
const NET_OF_RETURNS: readonly string[] = ['units_sold', 'sales', 'margin'];

/** An item's figures or, where `item_id` is blank, a category's. `low_stock` and `unsold` count items. */
type Figures = Record<(typeof SUMS)[number], number> &
  Pick<ItemRow, 'sku' | 'name' | 'reorder_level' | 'category' | 'sort_key'> & { item_id: string };
type FiguresQuery = SelectQueryBuilder<{ figures: Figures }, 'figures', Figures>;
type ReportRow = InventoryReport['rows'][number] & Pick<Figures, 'category'>;

const A_TO_Z: Ordering = { by: { sort_key: 'text', item_id: 'text' }, direction: 'asc' };

/**
 * Defines `figures`, every item's stock as of now and what it sold in the range, and `returned`,
 * what came back in it. Goods that did not go back on the shelf keep their cost.
 */
function withFigures({ shop }: Scope, range: DayRange): RawBuilder<unknown> {
  const credit = sql`(2 * line.net * back.qty + line.qty) / (2 * line.qty)`;
  const unsold = sql`quantity > 0 and count(sold.qty) = 0`;
  // Item by item, which reads both indexes in their own order and sorts nothing.
  return sql`with returned as (
    select line.item_id, category, sum(back.qty) as units_sold,
      sum(${credit}) as sales, sum(${credit} - back.qty * line.unit_cost * restock) as margin
    from order_returns
    join returned_lines as back on back.return_id = order_returns.id
    join order_lines as line on line.id = back.line_id
    join inventory_items on inventory_items.id = line.item_id
    where order_returns.shop_id = ${shop.id} and ${within('day', range)}
    group by line.item_id, category
  ), figures as materialized (
    select item.id as item_id, sort_key, category, quantity,
      quantity * item.cost as stock_value,
      ${sum('sold.qty')} as units_sold,
      case when active = 1 and ${IS_LOW_STOCK} then 1 else 0 end as low_stock,
      ${sum('net')} as sales,
      ${sum(sql`net - sold.qty * unit_cost`)} as margin,
      case when ${unsold} then 1 else 0 end as unsold,
      case when ${unsold} then quantity * item.cost else 0 end as unsold_value
    from inventory_items as item
    left join order_lines as sold on sold.item_id = item.id and ${within('sold_on', range)}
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

const NET_SUMS = sql.raw(
  SUMS.map((column) =>
    NET_OF_RETURNS.includes(column)
      ? `gross.${column} - coalesce(back.${column}, 0) as ${column}`
      : `gross.${column}`,
  ).join(),
);

/** Returns and labels are looked up for only these rows: a cross join fixes SQLite's order. */
function byItem(rows: FiguresQuery): RawBuilder<unknown> {
  return sql`select gross.item_id, gross.sort_key, gross.category, ${NET_SUMS},
      sku, name, reorder_level
    from ${rows} as gross cross join inventory_items
    left join returned as back on back.item_id = gross.item_id
    where id = gross.item_id`;
}

function byCategory(): RawBuilder<unknown> {
  const summed = (columns: readonly string[], table: string): RawBuilder<unknown> => {
    const sums = columns.map((column) => `sum(${column}) as ${column}`).join();
    return sql.raw(`(select category, ${sums} from ${table} group by category)`);
  };
  return sql`select '', '', category, ${NET_SUMS}, '', '', 0
    from ${summed(SUMS, 'figures')} as gross
    left join ${summed(NET_OF_RETURNS, 'returned')} as back using (category)`;
}

function bestSellers(scope: Scope): RawBuilder<unknown> {
  // Each item with returns can drop out, and so let one more in.
  const contenders = allFigures(scope)
    .orderBy(BEST_SELLING_FIRST)
    .limit(sql<number>`(select ${sql.lit(TOP_ROWS)} + count(*) from returned)`);
  return sql`select * from (${byItem(contenders)}) as net
    order by ${BEST_SELLING_FIRST} limit ${sql.lit(TOP_ROWS)}`;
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
    : bestSellers(scope);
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
