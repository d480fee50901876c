import type { Page } from '@optical-shop/domain/fields';
import { ITEM_CATEGORIES } from '@optical-shop/domain/items';
import {
  TOP_ROWS,
  type DayRange,
  type InventoryReport,
  type InventoryReportQuery,
} from '@optical-shop/domain/reports';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Bit } from '../db/columns';
import { fetchPage, type Ordering } from '../db/paging';
import { count, sum } from '../db/sums';
import type { Scope } from '../http/scope';
import type { ItemRow } from '../inventory/tables';
import { totalsOf, within } from './counted';

type ReportRow = InventoryReport['rows'][number];
type Figures = Omit<ReportRow, 'low_stock'> &
  Pick<ItemRow, 'category' | 'sort_key'> & { low_stock: Bit; unsold: Bit };
type FiguresQuery = SelectQueryBuilder<{ figures: Figures }, 'figures', object>;

const A_TO_Z: Ordering = { by: { sort_key: 'text', item_id: 'text' }, direction: 'asc' };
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

/** Every item's stock as of now, and what it sold in the range, net of the returns made in it. */
function itemFigures({ db, shop }: Scope, range: DayRange): FiguresQuery {
  // Goods that do not go back on the shelf keep their cost. The division rounds half up.
  const returned = db
    .selectFrom('order_returns')
    .innerJoin('returned_lines as back', 'back.return_id', 'order_returns.id')
    .innerJoin('order_lines as line', 'line.id', 'back.line_id')
    .select([
      'line.item_id',
      sum('back.qty').as('units'),
      sum(sql`(2 * line.net_total * back.qty + line.qty) / (2 * line.qty)`).as('sales'),
      sum(sql`back.qty * line.unit_cost * order_returns.restock`).as('cost'),
    ])
    .where('order_returns.shop_id', '=', shop.id)
    .where(within('order_returns.day', range))
    .groupBy('line.item_id');
  const sales = sql<number>`${sum('line.net_total')} - coalesce(max(returned.sales), 0)`;
  const cost = sql<number>`${sum(sql`line.qty * line.unit_cost`)} - coalesce(max(returned.cost), 0)`;
  const figures = db
    .selectFrom('inventory_items as item')
    .leftJoin(returned.as('returned'), 'returned.item_id', 'item.id')
    .leftJoin('order_lines as line', (join) =>
      join.onRef('line.item_id', '=', 'item.id').on(within('line.sold_on', range)),
    )
    .select([
      'item.id as item_id',
      'sku',
      'name',
      'sort_key',
      'category',
      'quantity',
      'reorder_level',
      sql<number>`quantity * cast(item.cost as numeric)`.as('stock_value'),
      sql<number>`${sum('line.qty')} - coalesce(max(returned.units), 0)`.as('units_sold'),
      sales.as('sales'),
      sql<number>`${sales} - (${cost})`.as('margin'),
      sql<Bit>`case when active = 1 and quantity <= reorder_level then 1 else 0 end`.as(
        'low_stock',
      ),
      sql<Bit>`case when quantity > 0 and count(line.qty) = 0 then 1 else 0 end`.as('unsold'),
    ])
    .where('item.shop_id', '=', shop.id)
    .groupBy(['item.sort_key', 'item.id']);
  return db
    .with(
      (cte) => cte('figures').materialized(),
      () => figures,
    )
    .selectFrom('figures') as unknown as FiguresQuery;
}

function bestSellingFirst(
  figures: FiguresQuery,
): SelectQueryBuilder<{ figures: Figures }, 'figures', Figures> {
  return figures.selectAll().orderBy('units_sold', 'desc').orderBy('sort_key').orderBy('item_id');
}

function present(row: Figures): ReportRow & Pick<Figures, 'category'> {
  return { ...row, low_stock: row.low_stock === 1 };
}

export async function everyItem(
  scope: Scope,
  range: DayRange,
): Promise<ReturnType<typeof present>[]> {
  return (await bestSellingFirst(itemFigures(scope, range)).execute()).map(present);
}

export async function inventoryReport(
  scope: Scope,
  query: InventoryReportQuery,
): Promise<InventoryReport> {
  const figures = itemFigures(scope, query);
  const page: Page<Figures> = query.view
    ? await fetchPage(figures.selectAll().where(query.view, '=', 1), A_TO_Z, query)
    : { items: await bestSellingFirst(figures).limit(TOP_ROWS).execute(), next_cursor: null };
  const categories = await figures
    .select([
      'category',
      sum('quantity').as('quantity'),
      sum('stock_value').as('stock_value'),
      sum('units_sold').as('units_sold'),
      sum('low_stock').as('low_stock'),
      sum('sales').as('sales'),
      sum('margin').as('margin'),
      count(sql`unsold = 1`).as('unsold'),
      sum('stock_value', sql`unsold = 1`).as('unsold_value'),
    ])
    .groupBy('category')
    .execute();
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
