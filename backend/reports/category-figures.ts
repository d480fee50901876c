import { ITEM_CATEGORIES, type ItemCategory } from '@optical-shop/domain/items';
import { sumOf } from '@optical-shop/domain/money';
import type { DayRange, InventoryReport } from '@optical-shop/domain/reports';
import { sql, type SqlBool } from 'kysely';
import { IS_REVENUE } from '../books/sums';
import { hasRowidIn, listOf, numbersIn, ROWID } from '../db/rowids';
import type { Scope } from '../http/scope';
import { IS_LOW_STOCK } from '../inventory/low-stock';
import { within } from './counted';
import { sumOver, type Tally } from './tally';

export interface CategoryStock {
  category: ItemCategory;
  /** Its items, with the quantity and the cost of each in the same order. */
  rowids: number[];
  quantities: number[];
  costs: number[];
}

/** As of now, for the categories that have items. It reads only the index `items_in_category`. */
export async function stockByCategory({ db, shop }: Scope): Promise<CategoryStock[]> {
  const rows = await db
    .selectFrom('inventory_items')
    .select(['category', listOf(ROWID).as('rowids')])
    .select([listOf(sql`quantity`).as('quantities'), listOf(sql`cost`).as('costs')])
    .where('shop_id', '=', shop.id)
    .groupBy('category')
    .execute();
  return rows
    .map(({ category, rowids, quantities, costs }) => ({
      category,
      rowids: numbersIn(rowids),
      quantities: numbersIn(quantities),
      costs: numbersIn(costs),
    }))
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
  { category, rowids, quantities, costs }: CategoryStock,
  sold: Tally<'items'>,
): InventoryReport['categories'][number] {
  return {
    category,
    quantity: sumOf(quantities),
    stock_value: quantities.reduce((value, quantity, at) => value + quantity * (costs[at] ?? 0), 0),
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
  for (const { rowids, quantities, costs } of categories) {
    rowids.forEach((rowid, at) => {
      const quantity = quantities[at] ?? 0;
      if (quantity > 0 && (sold.units[rowid] ?? 0) <= 0)
        unsold.set(rowid, quantity * (costs[at] ?? 0));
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
