import type { Me } from '@optical-shop/domain/accounts';
import type { Db } from '../db/database';
import type { Caller } from '../http/guard';

export async function readMe(db: Db, { user_id, device_id, membership }: Caller): Promise<Me> {
  const aDevice = db
    .selectFrom('shared_devices')
    .select('id')
    .where('shop_id', '=', membership?.shop.id ?? '')
    .limit(1);
  const { email, name, password_hash, pin_hash, shared } = await db
    .selectFrom('users')
    .leftJoin('pins', 'pins.user_id', 'users.id')
    .select(['email', 'name', 'password_hash', 'pin_hash', aDevice.as('shared')])
    .where('users.id', '=', user_id)
    .executeTakeFirstOrThrow();
  return {
    user_id,
    email,
    name,
    has_password: Boolean(password_hash),
    has_pin: Boolean(pin_hash),
    device_id,
    shop_has_shared_devices: Boolean(shared),
    role: null,
    shop: null,
    ...membership,
  };
}
