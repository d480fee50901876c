import { addDays, dayIn } from '@optical-shop/domain/days';
import { foldText } from '@optical-shop/domain/folding';
import type { DayRange } from '@optical-shop/domain/reports';
import type { StockBreakdown } from '@optical-shop/domain/stock-breakdown';
import { sql } from 'kysely';
import { listOf, numbersIn, ROWID } from '../db/rowids';
import { sum } from '../db/sums';
import type { Scope } from '../http/scope';
import { listSuppliers } from '../suppliers/suppliers';
import { totalsOf, within } from './counted';
import { sumOver, tally } from './tally';

type Seller = StockBreakdown['brands'][number];

const SOLD = ['units_sold', 'sales', 'margin'] as const;
const CORRECTED = ['lost_units', 'lost_value', 'found_units', 'found_value'] as const;

/** Names that differ only in case or accents are one. The greatest sales come first. */
function byName(rows: readonly Seller[]): Seller[] {
  const groups = new Map<string, Seller>();
  for (const row of rows) {
    const key = foldText(row.name ?? '');
    const earlier = groups.get(key);
    groups.set(key, earlier ? { name: earlier.name, ...totalsOf([earlier, row], SOLD) } : row);
  }
  return [...groups.values()]
    .filter((group) => SOLD.some((figure) => group[figure] !== 0))
    .sort((a, b) => b.sales - a.sales);
}

/** By the brand and the supplier that each item has today. */
async function sellers(
  scope: Scope,
  range: DayRange,
): Promise<Pick<StockBreakdown, 'brands' | 'suppliers'>> {
  const [sold, groups] = await Promise.all([
    tally(scope, 'items', range),
    scope.db
      .selectFrom('inventory_items')
      .select(['brand', 'supplier_id', listOf(ROWID).as('rowids')])
      .where('shop_id', '=', scope.shop.id)
      // As the index `items_in_category` runs, so that the items need no sorting.
      .groupBy(['category', 'brand', 'supplier_id'])
      .orderBy('brand')
      .orderBy('supplier_id')
      .execute(),
  ]);
  const rows = groups.flatMap(({ brand, supplier_id, rowids }) => {
    const items = numbersIn(rowids).filter((rowid) => sold.lines[rowid]);
    if (items.length === 0) return [];
    const sales = sumOver(items, sold.net);
    const margin = sales - sumOver(items, sold.cost);
    return { brand, supplier_id, units_sold: sumOver(items, sold.units), sales, margin };
  });
  const names = new Map((await listSuppliers(scope)).map(({ id, name }) => [id, name]));
  return {
    brands: byName(rows.map((row) => ({ ...row, name: row.brand }))),
    suppliers: byName(
      rows.map((row) => ({ ...row, name: names.get(row.supplier_id ?? '') ?? null })),
    ),
  };
}

async function corrections(
  { db, shop }: Scope,
  { from, to }: DayRange,
): Promise<Pick<StockBreakdown, 'counts' | 'adjustments'>> {
  const [isLost, isFound] = [sql`delta < 0`, sql`delta > 0`];
  // A movement has an instant and no day, so a day more is read on each side.
  const nearby = await db
    .selectFrom('stock_movements')
    .select([
      'created_at',
      'count_id',
      sum(sql`-delta`, isLost).as('lost_units'),
      sum(sql`-delta * unit_cost`, isLost).as('lost_value'),
      sum('delta', isFound).as('found_units'),
      sum(sql`delta * unit_cost`, isFound).as('found_value'),
    ])
    .where('shop_id', '=', shop.id)
    .where('reason', '=', sql.lit('adjustment' as const))
    .where(within('created_at', { from: addDays(from, -1), to: addDays(to, 2) }))
    .groupBy(['created_at', 'count_id'])
    .execute();
  const rows = nearby.filter(({ created_at }) => {
    const day = dayIn(shop.time_zone, new Date(created_at));
    return from <= day && day <= to;
  });
  const [counts, adjustments] = [
    rows.filter(({ count_id }) => count_id),
    rows.filter(({ count_id }) => !count_id),
  ];
  return { counts: totalsOf(counts, CORRECTED), adjustments: totalsOf(adjustments, CORRECTED) };
}

export async function stockBreakdown(scope: Scope, range: DayRange): Promise<StockBreakdown> {
  return { ...(await sellers(scope, range)), ...(await corrections(scope, range)) };
}
