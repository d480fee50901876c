// One brand of contact lenses can have thousands of buyers, whose recalls follow its days of wear.
// A change therefore only notes the item, and the buyers get steps of their own. What is left noted,
// the next edit or import takes up, and so do the server's chores.
import type { Database, Db } from '../db/database';
import { writeInLots } from '../db/let-sales-in';
import type { Scope } from '../http/scope';
import type { ItemRow } from '../inventory/tables';
import { lockShop } from '../shops/lock-shop';
import { buyersOf, noteLensSupplies } from './lens-supplies';

const BUYERS_PER_STEP = 10;
const ITEMS_PER_STEP = 200;

type Lens = Pick<ItemRow, 'id' | 'category' | 'days_of_wear'>;

/** After these items' category or days of wear have changed. The caller holds the shop's lock. */
export async function noteChangedLenses({ db, shop }: Scope, itemIds: string[]): Promise<void> {
  if (itemIds.length === 0) return;
  await db
    .insertInto('changed_lenses')
    .values(itemIds.map((item_id) => ({ shop_id: shop.id, item_id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function followChangedLenses(
  database: Database,
  shop: Pick<Scope['shop'], 'id' | 'time_zone'>,
): Promise<void> {
  const noted = await database.db
    .selectFrom('changed_lenses')
    .innerJoin('inventory_items', 'id', 'item_id')
    .select(['id', 'category', 'days_of_wear'])
    .where('changed_lenses.shop_id', '=', shop.id)
    .execute();
  if (noted.length === 0) return;
  const ids = noted.map(({ id }) => id);
  const buyers = await database.snapshot((db) => buyersOf(db, ids));
  await database.inSteps(`lenses ${shop.id}`, async (write) => {
    await writeInLots(write, buyers, BUYERS_PER_STEP, async (db, lot) => {
      await lockShop({ db, shop });
      await noteLensSupplies({ db, shop }, lot);
    });
    await writeInLots(write, noted, ITEMS_PER_STEP, async (db, lot) => {
      await lockShop({ db, shop });
      for (const lens of lot) await forgetUnlessChangedAgain(db, lens);
    });
  });
}

async function forgetUnlessChangedAgain(db: Db, lens: Lens): Promise<void> {
  const unchanged = db
    .selectFrom('inventory_items')
    .select('id')
    .where((item) => item.and(lens));
  await db.deleteFrom('changed_lenses').where('item_id', 'in', unchanged).execute();
}

/** For what a stop of the server has left noted. */
export async function followAllChangedLenses(database: Database): Promise<void> {
  const shops = await database.db.selectFrom('shops').select(['id', 'time_zone']).execute();
  for (const shop of shops) await followChangedLenses(database, shop);
}
