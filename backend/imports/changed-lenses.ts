// One brand of contact lenses can have thousands of buyers, whose recalls follow its days of wear.
// A step therefore only notes the item, and the buyers get steps of their own. What a broken import
// leaves noted, the next one takes up.
import type { Database } from '../db/database';
import { letSalesIn } from '../db/let-sales-in';
import type { Scope } from '../http/scope';
import { buyersOf, noteLensSupplies } from '../recalls/lens-supplies';
import { lockShop } from '../shops/lock-shop';
import type { Batch } from './writes';

const BUYERS_PER_STEP = 25;

export async function noteChangedLenses({ db, shop }: Scope, { updates }: Batch): Promise<void> {
  const lenses = updates.filter(
    ({ was, set }) =>
      'days_of_wear' in set || [was.category, set.category].includes('contact_lens'),
  );
  if (lenses.length === 0) return;
  await db
    .insertInto('changed_lenses')
    .values(lenses.map(({ id }) => ({ shop_id: shop.id, item_id: id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function followChangedLenses(
  database: Database,
  whose: Omit<Scope, 'db'>,
  write: Database['write'],
): Promise<void> {
  const shopId = whose.shop.id;
  const noted = await database.db
    .selectFrom('changed_lenses')
    .select('item_id')
    .where('shop_id', '=', shopId)
    .execute();
  if (noted.length === 0) return;
  const buyers = await database.snapshot((db) =>
    buyersOf(
      db,
      noted.map(({ item_id }) => item_id),
    ),
  );
  for (let start = 0; start < buyers.length; start += BUYERS_PER_STEP) {
    await write(async (db) => {
      await lockShop({ db, ...whose });
      await noteLensSupplies({ db, ...whose }, buyers.slice(start, start + BUYERS_PER_STEP));
    });
    await letSalesIn();
  }
  await write((db) => db.deleteFrom('changed_lenses').where('shop_id', '=', shopId).execute());
}
