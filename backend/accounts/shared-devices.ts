import {
  IDLE_LOCK_MS,
  PIN_TRIES,
  REPORT_USE_EVERY_MS,
  type LockScreen,
  type SharedDevice,
} from '@optical-shop/domain/shared-devices';
import { shownName } from '../db/authors';
import { newId } from '../db/columns';
import type { Db } from '../db/database';
import type { Caller } from '../http/guard';
import { found, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { hashOfSecret, instantIn, newSecret } from './secrets';

const TRAVEL_MS = 10_000;

/** The last touch may have come just before a report was due, so the server waits that much more. */
const nextLock = (): string => instantIn(IDLE_LOCK_MS + REPORT_USE_EVERY_MS + TRAVEL_MS);

export function listDevices({ db, shop }: Scope): Promise<SharedDevice[]> {
  return db
    .selectFrom('shared_devices')
    .selectAll()
    .where('shop_id', '=', shop.id)
    .orderBy('id')
    .execute();
}

/** Marks the device that the caller is on. Doing so again renames it and replaces its token. */
export async function markDevice(
  db: Db,
  { sign_in_id, membership }: Caller,
  name: string,
): Promise<{ device: SharedDevice; token: string }> {
  const { device_id } = found(
    await db
      .updateTable('sign_ins')
      .set({ locks_at: nextLock() })
      .where('id', '=', sign_in_id)
      .returning('device_id')
      .executeTakeFirst(),
  );
  const token = newSecret('device');
  const marks = { name, token_hash: hashOfSecret(token), last_used_at: instantIn(0) };
  const shop_id = found(membership ?? undefined).shop.id;
  const device = await db
    .insertInto('shared_devices')
    .values({ id: device_id ?? newId(), shop_id, created_at: marks.last_used_at, ...marks })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(marks))
    .returningAll()
    .executeTakeFirstOrThrow();
  await db
    .updateTable('sign_ins')
    .set({ device_id: device.id })
    .where('id', '=', sign_in_id)
    .execute();
  return { device, token };
}

export async function withdrawDevice({ db, shop }: Scope, id: string): Promise<void> {
  found(
    await db
      .deleteFrom('shared_devices')
      .where('id', '=', id)
      .where('shop_id', '=', shop.id)
      .returning('id')
      .executeTakeFirst(),
  );
}

export async function shopOfDevice(db: Db, token = ''): Promise<{ id: string; name: string }> {
  const shop = await db
    .selectFrom('shared_devices')
    .innerJoin('shops', 'shops.id', 'shared_devices.shop_id')
    .select(['shops.id', 'shops.name'])
    .where('token_hash', '=', hashOfSecret(token))
    .executeTakeFirst();
  if (!shop) throw new Refusal(401, 'device_not_shared');
  return shop;
}

export async function lockScreenOf(db: Db, token: string | undefined): Promise<LockScreen> {
  const shop = await shopOfDevice(db, token);
  const members = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.user_id')
    .leftJoin('pins', 'pins.user_id', 'users.id')
    .select(['members.user_id', shownName().as('name'), 'digits as pin_digits', 'wrong_tries'])
    .where('shop_id', '=', shop.id)
    .where('active', '=', 1)
    .execute();
  return {
    shop_name: shop.name,
    members: members
      .map((member) => ({ ...member, pin_blocked: (member.wrong_tries ?? 0) >= PIN_TRIES }))
      .sort((one, other) => one.name.localeCompare(other.name)),
  };
}

/**
 * Hands a shared device to a member, and ends the sign-in of whoever had it. Answers what their own
 * sign-in must hold, or nothing if the token is not a shared device's.
 */
export async function takeDevice(
  db: Db,
  token: string,
  user_id: string,
): Promise<{ device_id: string; locks_at: string } | undefined> {
  const device = await db
    .updateTable('shared_devices')
    .set({ last_used_at: instantIn(0) })
    .where('token_hash', '=', hashOfSecret(token))
    .returning(['id', 'shop_id'])
    .executeTakeFirst();
  if (!device) return undefined;
  const member = await db
    .selectFrom('members')
    .select('shop_id')
    .where('user_id', '=', user_id)
    .executeTakeFirst();
  if (member?.shop_id !== device.shop_id) throw new Refusal(403, 'device_of_another_shop');
  await db.deleteFrom('sign_ins').where('device_id', '=', device.id).execute();
  return { device_id: device.id, locks_at: nextLock() };
}

/** Other requests do not count as use, since a screen asks for news by itself. */
export async function putOffLock(db: Db, { sign_in_id, device_id }: Caller): Promise<void> {
  if (!device_id) return;
  await db
    .updateTable('sign_ins')
    .set({ locks_at: nextLock() })
    .where('id', '=', sign_in_id)
    .execute();
}
