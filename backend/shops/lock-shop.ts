import type { Shop } from '@optical-shop/domain/shops';
import { preparedQuery, type Parameter } from '../db/prepared-query';
import { found, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { presentShop } from '../db/stored-shop';

const touchShop = preparedQuery((db, parameter: Parameter<{ id: string }>) =>
  db
    .updateTable('shops')
    .set((same) => ({ name: same.ref('name') }))
    .where('id', '=', parameter('id'))
    .returningAll(),
);

/** Holds the shop until the commit, and answers it as it is now. Saving an order waits for it. */
export async function lockShop({
  db,
  shop,
}: Pick<Scope, 'db'> & { shop: { id: string } }): Promise<Shop> {
  return presentShop(found((await touchShop(db, shop)).rows[0]));
}

/** For writing prices: the currency that the request began under lasts until the commit. */
export async function holdCurrency({ db, shop }: Scope): Promise<void> {
  // The first order fixes it, so a shop that trades is never held up.
  await db
    .updateTable('shops')
    .set((row) => ({ name: row.ref('name') }))
    .where('id', '=', shop.id)
    .where('orders_taken', '=', 0)
    .execute();
  const { currency } = await db
    .selectFrom('shops')
    .select('currency')
    .where('id', '=', shop.id)
    .executeTakeFirstOrThrow();
  if (currency !== shop.currency) throw new Refusal(409, 'changed_meanwhile');
}
