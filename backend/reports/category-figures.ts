import type { ItemCategory } from '@optical-shop/domain/items';
import type { DayRange } from '@optical-shop/domain/reports';
import { sql, type RawBuilder } from 'kysely';
import { IS_REVENUE } from '../books/sums';
import { sum } from '../db/sums';
import type { Scope } from '../http/scope';
import { IS_LOW_STOCK } from '../inventory/low-stock';
import { within } from './counted';

// The index `items_in_category` holds every column that these read.
export const LOW_STOCK = sql<number>`case when active = 1 and ${IS_LOW_STOCK} then 1 else 0 end`;
export const STOCK_VALUE = sql<number>`quantity * inventory_items.cost`;

const SUMS = ['quantity', 'stock_value', 'units_sold', 'low_stock'] as const;

export interface CategoryFigures extends Record<(typeof SUMS)[number], number> {
  category: ItemCategory;
  /** Its items, and the units that each sold, in the same order. */
  ids: string[];
  units: number[];
  unsoldIds: string[];
  unsold_value: number;
}

/** Handing over a row for each item would take longer than working it out. */
function joined(value: RawBuilder<unknown>): RawBuilder<string | null> {
  return sql`string_agg(cast(${value} as text), ',')`;
}
const split = (values: string | null): string[] => values?.split(',') ?? [];

/** A category's stock as of now, and what it sold in the range, in one pass that sorts nothing. */
export async function categoryFigures(
  { db, shop }: Scope,
  range: DayRange,
  category: ItemCategory,
): Promise<CategoryFigures> {
  // Null for an item with no such entry, which spares most unsold items a second look.
  const unitsOf = (id: string, entries: RawBuilder<unknown>): RawBuilder<number | null> =>
    sql`(select sum(units) from book_entries where item_id = ${sql.ref(id)} and ${entries})`;
  const inRange = sql`${within('day', range)}`;
  // Neither a return nor the cancelling of an earlier order undoes a sale made in the range.
  const ordered = sql`${inRange} and ${IS_REVENUE} and (units > 0 or order_day >= ${range.from})`;
  const isUnsold = sql`case when units_sold > 0 or quantity = 0 then false
    when units_sold is null then true
    else coalesce(${unitsOf('items.id', ordered)}, 0) <= 0 end`;

  const items = db
    .selectFrom('inventory_items')
    .select([
      'id',
      'quantity',
      STOCK_VALUE.as('stock_value'),
      LOW_STOCK.as('low_stock'),
      unitsOf('inventory_items.id', inRange).as('units_sold'),
    ])
    .where('shop_id', '=', shop.id)
    .where('category', '=', category)
    // A limit keeps either engine from working `units_sold` out again wherever it is named.
    .limit(sql.lit(Number.MAX_SAFE_INTEGER));
  const { ids, units, unsold, ...sums } = await db
    .selectFrom(items.as('items'))
    .select([
      ...SUMS.map((name) => sum(name).as(name)),
      joined(sql`id`).as('ids'),
      joined(sql`coalesce(units_sold, 0)`).as('units'),
      sql<string | null>`string_agg(id, ',') filter (where ${isUnsold})`.as('unsold'),
      sum('stock_value', isUnsold).as('unsold_value'),
    ])
    .executeTakeFirstOrThrow();
  return {
    category,
    ...sums,
    ids: split(ids),
    units: split(units).map(Number),
    unsoldIds: split(unsold),
  };
}
