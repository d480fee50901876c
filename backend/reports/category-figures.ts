import { ITEM_CATEGORIES, type ItemCategory } from '@optical-shop/domain/items';
import type { DayRange, InventoryReport } from '@optical-shop/domain/reports';
import { sql, type SqlBool } from 'kysely';
import { IS_REVENUE } from '../books/sums';
import { hasRowidIn, listOf, numbersIn, ROWID } from '../db/rowids';
import { sum } from '../db/sums';
import type { Scope } from '../http/scope';
import { IS_LOW_STOCK } from '../inventory/low-stock';
import { within } from './counted';
import { sumOver, type Tally } from './tally';

const NONE_IN_STOCK = -1;
const VALUE = sql`case when quantity > 0 then quantity * cost else ${sql.lit(NONE_IN_STOCK)} end`;

export interface CategoryStock {
  category: ItemCategory;
  quantity: number;
  /** Its items, with the value of each one's stock in the same order, or `NONE_IN_STOCK`. */
  rowids: number[];
  values: number[];
}

/** As of now, for the categories that have items. It reads only the index `items_in_category`. */
export async function stockByCategory({ db, shop }: Scope): Promise<CategoryStock[]> {
  const rows = await db
    .selectFrom('inventory_items')
    .select(['category', listOf(ROWID).as('rowids')])
    .select([sum('quantity').as('quantity'), listOf(VALUE).as('values')])
    .where('shop_id', '=', shop.id)
    .groupBy('category')
    .execute();
  return rows
    .map((row) => ({ ...row, rowids: numbersIn(row.rowids), values: numbersIn(row.values) }))
    .sort((a, b) => ITEM_CATEGORIES.indexOf(a.category) - ITEM_CATEGORIES.indexOf(b.category));
}

/** The rowids of the active items that are low. */
export async function lowInStock({ db, shop }: Scope): Promise<number[]> {
  const { rowids } = await db
    .selectFrom('inventory_items')
    .select(listOf(ROWID).as('rowids'))
    .where('shop_id', '=', shop.id)
    .where(IS_LOW_STOCK)
    .where('active', '=', 1)
    .executeTakeFirstOrThrow();
  return numbersIn(rowids);
}

export function figuresOf(
  { category, quantity, rowids, values }: CategoryStock,
  sold: Tally<'items'>,
): InventoryReport['categories'][number] {
  return {
    category,
    quantity,
    stock_value: values.reduce((total, value) => total + Math.max(value, 0), 0),
    units_sold: sumOver(rowids, sold.units),
  };
}

/** The value of each item in stock of which none was sold in the range, by rowid. */
export async function unsoldStock(
  scope: Scope,
  range: DayRange,
  categories: readonly CategoryStock[],
  sold: Tally<'items'>,
): Promise<Map<number, number>> {
  const unsold = new Map<number, number>();
  for (const { rowids, values } of categories) {
    rowids.forEach((rowid, at) => {
      const value = values[at] ?? NONE_IN_STOCK;
      if (value !== NONE_IN_STOCK && (sold.units[rowid] ?? 0) <= 0) unsold.set(rowid, value);
    });
  }
  const takenBack = [...unsold.keys()].filter((rowid) => sold.lines[rowid]);
  for (const { rowid } of await soldAllTheSame(scope, range, takenBack)) unsold.delete(rowid);
  return unsold;
}

/** Neither a return nor the cancelling of an earlier order undoes a sale made in the range. */
function soldAllTheSame(
  { db }: Scope,
  range: DayRange,
  rowids: readonly number[],
): Promise<{ rowid: number }[]> {
  return db
    .selectFrom('inventory_items')
    .select(ROWID.as('rowid'))
    .where(hasRowidIn(rowids))
    .where(
      sql<SqlBool>`0 < (select sum(units) from book_entries
        where item_id = inventory_items.id and ${within('day', range)}
          and ${IS_REVENUE} and (units > 0 or order_day >= ${range.from}))`,
    )
    .execute();
}
