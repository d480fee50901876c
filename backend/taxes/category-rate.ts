import type { CategoryRate } from '@optical-shop/domain/tax-rates';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { writeInLots } from '../db/let-sales-in';
import { hasRowidIn, listOf, numbersIn, ROWID } from '../db/rowids';
import type { Scope } from '../http/scope';
import { lockShop } from '../shops/lock-shop';
import { storedRateId } from './tax-rates';

const ITEMS_IN_STEP = 100;

/**
 * Gives the rate to every item that is in the category now, inactive ones too. It takes many short
 * transactions, and one that was cut short is finished by asking again.
 */
export async function setCategoryRate(
  database: Database,
  whose: Omit<Scope, 'db'>,
  { category, tax_rate_id }: CategoryRate,
): Promise<{ updated: number }> {
  const ofCategory = { shop_id: whose.shop.id, category };
  const { list } = await database.snapshot(async (db) => {
    await storedRateId({ db, ...whose }, tax_rate_id);
    return db
      .selectFrom('inventory_items')
      .select(listOf(ROWID).as('list'))
      .where((item) => item.and(ofCategory))
      .executeTakeFirstOrThrow();
  });
  // In the order in which they are stored, so that a step writes few pages.
  const rowids = numbersIn(list).sort((one, other) => one - other);
  await database.inSteps(`rates ${whose.shop.id}`, (write) =>
    writeInLots(write, rowids, ITEMS_IN_STEP, async (db, lot) => {
      const scope = { db, ...whose };
      // A sale takes the shop before its items, so this must too.
      await lockShop(scope);
      await db
        .updateTable('inventory_items')
        .set({ tax_rate_id: await storedRateId(scope, tax_rate_id) })
        .where(hasRowidIn(lot))
        // Spelled so that neither engine starts at the category's index.
        .where(sql`shop_id || category`, '=', whose.shop.id + category)
        .execute();
    }),
  );
  return { updated: rowids.length };
}
