import { PIN_TRIES, type PinSignIn } from '@optical-shop/domain/shared-devices';
import type { Database, Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { hashPassword, isPassword } from './passwords';
import { shopOfDevice } from './shared-devices';
import { startSignIn, type Grant } from './sign-ins';
import { lockUser } from './users';

export async function pinHashOf(db: Db, user_id: string): Promise<string | undefined> {
  const own = db.selectFrom('pins').select('pin_hash').where('user_id', '=', user_id);
  return (await own.executeTakeFirst())?.pin_hash;
}

export async function setPin(database: Database, user_id: string, pin: string): Promise<void> {
  const chosen = { pin_hash: await hashPassword(pin), digits: pin.length, wrong_tries: 0 };
  await database.write((db) =>
    db
      .insertInto('pins')
      .values({ user_id, ...chosen })
      .onConflict((conflict) => conflict.column('user_id').doUpdateSet(chosen))
      .execute(),
  );
}

/** A try is counted as wrong before it is checked, so that a burst gets no more than five either. */
async function spendTry(
  db: Db,
  deviceToken: string | undefined,
  user_id: string,
): Promise<{ pin_hash: string; wrong_tries: number } | undefined> {
  const shop = await shopOfDevice(db, deviceToken);
  const team = db
    .selectFrom('members')
    .select('user_id')
    .where('shop_id', '=', shop.id)
    .where('active', '=', 1);
  return db
    .updateTable('pins')
    .set((row) => ({ wrong_tries: row('wrong_tries', '+', 1) }))
    .where('user_id', '=', user_id)
    .where('user_id', 'in', team)
    .where('wrong_tries', '<', PIN_TRIES)
    .returning(['pin_hash', 'wrong_tries'])
    .executeTakeFirst();
}

export async function signInByPin(
  database: Database,
  deviceToken: string | undefined,
  { user_id, pin }: PinSignIn,
): Promise<Grant> {
  const stored = await database.write((db) => spendTry(db, deviceToken, user_id));
  if (!stored) throw new Refusal(401, 'pin_unusable');
  if (!(await isPassword(pin, stored.pin_hash))) {
    const left = PIN_TRIES - stored.wrong_tries;
    throw new Refusal(401, left > 0 ? 'wrong_pin' : 'pin_unusable', { values: { left } });
  }

  return database.write(async (db) => {
    // The PIN may have been replaced, or the device withdrawn, while it was being checked.
    await lockUser(db, user_id);
    if ((await pinHashOf(db, user_id)) !== stored.pin_hash) throw new Refusal(401, 'pin_unusable');
    const grant = await startSignIn(db, user_id, deviceToken);
    await shopOfDevice(db, deviceToken);
    return grant;
  });
}
