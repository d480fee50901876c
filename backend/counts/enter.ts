import type { CountLine, Scan } from '@optical-shop/domain/stock-counts';
import { sql } from 'kysely';
import { newId } from '../db/columns';
import { found, invalidField } from '../http/refusal';
import type { Scope } from '../http/scope';
import { itemsWithIds } from '../inventory/read-items';
import { refuseMadeToOrder, refuseOverstock } from '../inventory/stock-limits';
import type { ItemRow } from '../inventory/tables';
import { lockOpenCount } from './counts';
import { readLine } from './lines';
import type { CountTables } from './tables';

type Entry = Pick<CountTables['counted_items'], 'expected'> & { counted: number };

async function itemInCount(scope: Scope, countId: string, itemId: string): Promise<ItemRow> {
  const { category } = await lockOpenCount(scope, countId);
  const item = found((await itemsWithIds(scope, [itemId]))[0], 'item_id');
  refuseMadeToOrder(item);
  if (category && item.category !== category)
    throw invalidField('item_id', { key: 'not_in_count', values: { item: item.name } });
  if (category) await leaveOtherCounts(scope, countId, itemId);
  return item;
}

/** An item that has changed category may be in that one's count too, and would be booked twice. */
async function leaveOtherCounts({ db }: Scope, countId: string, itemId: string): Promise<void> {
  await db
    .deleteFrom('counted_items')
    .where('item_id', '=', itemId)
    .where('count_id', '<>', countId)
    .where(sql`(select status from stock_counts where id = count_id)`, '=', 'open')
    .execute();
}

/** Writes the item’s line, which becomes the latest. */
async function keepEntry(
  { db, shop }: Scope,
  count_id: string,
  item_id: string,
  entry: Entry,
): Promise<void> {
  const entry_id = newId();
  await db
    .insertInto('counted_items')
    .values({ shop_id: shop.id, count_id, item_id, entry_id, ...entry })
    .onConflict((conflict) =>
      conflict.columns(['item_id', 'count_id']).doUpdateSet({ entry_id, ...entry }),
    )
    .execute();
}

async function enter(
  scope: Scope,
  countId: string,
  item: ItemRow,
  entry: Entry,
): Promise<CountLine> {
  refuseOverstock('counted', { ...item, quantity: entry.counted });
  await keepEntry(scope, countId, item.id, entry);
  return readLine(scope, countId, item.id);
}

/** A typed count is what is on the shelf now, whatever was counted before. */
export async function setCounted(
  scope: Scope,
  countId: string,
  itemId: string,
  counted: number,
): Promise<CountLine> {
  const item = await itemInCount(scope, countId, itemId);
  return enter(scope, countId, item, { counted, expected: item.quantity });
}

/** Scans of an item add up, and are compared with its quantity at the first of them. */
export async function addScan(
  scope: Scope,
  countId: string,
  { item_id, qty }: Scan,
): Promise<CountLine> {
  const item = await itemInCount(scope, countId, item_id);
  const earlier = await scope.db
    .selectFrom('counted_items')
    .select(['counted', 'expected'])
    .where('item_id', '=', item_id)
    .where('count_id', '=', countId)
    .executeTakeFirst();
  const counted = (earlier?.counted ?? 0) + qty;
  if (counted < 0) throw invalidField('qty', { key: 'none_counted', values: { item: item.name } });
  return enter(scope, countId, item, { counted, expected: earlier?.expected ?? item.quantity });
}

export async function uncount(scope: Scope, countId: string, itemId: string): Promise<void> {
  await lockOpenCount(scope, countId);
  found((await itemsWithIds(scope, [itemId]))[0]);
  await scope.db
    .deleteFrom('counted_items')
    .where('item_id', '=', itemId)
    .where('count_id', '=', countId)
    .execute();
}
