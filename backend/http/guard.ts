import type { AccessClaims, Role } from '@optical-shop/domain/accounts';
import type { Shop } from '@optical-shop/domain/shops';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/database';
import { preparedQuery, type Parameter } from '../db/prepared-query';
import { presentShop, type StoredShop } from '../db/stored-shop';
import { Refusal } from './refusal';

/** `account` is anyone signed in, even before Shop Setup; `member` is the owner or staff. */
export type Access = 'public' | 'account' | 'member' | 'owner';

export interface Caller {
  user_id: string;
  email: string;
  name: string | null;
  sign_in_id: string;
  /** The shared device that this sign-in is on. */
  device_id: string | null;
  membership: { role: Role; shop: Shop } | null;
}

const signedInAs = preparedQuery((db, parameter: Parameter<{ sid: string }>) =>
  db
    .selectFrom('sign_ins')
    .innerJoin('users', 'users.id', 'sign_ins.user_id')
    .leftJoin('members', 'members.user_id', 'users.id')
    .leftJoin('shops', 'shops.id', 'members.shop_id')
    .selectAll('shops')
    .select(['sign_ins.user_id', 'users.email', 'members.role', 'members.active'])
    .select(['users.name as user_name', 'sign_ins.device_id', 'sign_ins.locks_at'])
    .where('sign_ins.id', '=', parameter('sid')),
);

/** Only a sign-in on a shared device has a time at which it locks. */
export function hasLocked({ locks_at }: { locks_at: string | null }): boolean {
  return locks_at !== null && locks_at <= new Date().toISOString();
}

/** The one sign-in guard. Role and `active` come from the database, never from the token. */
export async function admit(db: Db, request: FastifyRequest, access: Access): Promise<Caller> {
  const { sid } = await request.jwtVerify<AccessClaims>().catch(() => {
    throw new Refusal(401, 'not_signed_in');
  });
  const [row] = (await signedInAs(db, { sid })).rows;
  if (!row || row.active === 0 || hasLocked(row)) throw new Refusal(401, 'not_signed_in');

  const { user_id, email, user_name, device_id, role, active: _, locks_at: __, ...shop } = row;
  if (!role && access !== 'account') throw new Refusal(403, 'no_shop');
  if (role !== 'owner' && access === 'owner') throw new Refusal(403, 'owner_only');
  return {
    user_id,
    email,
    name: user_name,
    sign_in_id: sid,
    device_id,
    membership: role && { role, shop: presentShop(shop as StoredShop) },
  };
}
