import type { Shop } from '@optical-shop/domain/shops';
import type { Scope } from '../http/scope';

/** Holds the shop until the commit, and answers it as it is now. Saving an order waits for it. */
export function lockShop({ db, shop }: Scope): Promise<Shop> {
  return db
    .updateTable('shops')
    .set((row) => ({ name: row.ref('name') }))
    .where('id', '=', shop.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
