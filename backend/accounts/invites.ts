import type { Invite, NewInvite, Role } from '@optical-shop/domain/accounts';
import type { Page, PageQuery } from '@optical-shop/domain/fields';
import type { Bit } from '../db/columns';
import { fetchPage } from '../http/paging';
import { found, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { lockShop } from '../shops/lock-shop';
import { newLink, sendLetter, type Sender } from './links';
import type { LinkRow } from './tables';

type Invitation = ReturnType<typeof newLink> & { invite: Invite };

function colleagueAt(
  { db, shop }: Scope,
  email: string,
): Promise<{ role: Role; active: Bit } | undefined> {
  return db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.user_id')
    .select(['role', 'active'])
    .where('shop_id', '=', shop.id)
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function draftInvite(scope: Scope, { email, role }: NewInvite): Promise<Invitation> {
  if (await colleagueAt(scope, email))
    throw new Refusal(409, 'already_member', { fields: ['email'] });
  const { shop, user } = scope;
  const link = newLink('invite', email, { shop_id: shop.id, role, created_by: user.id });
  const { id, created_at, expires_at } = link.row;
  return { ...link, invite: { id, email, role, created_at, expires_at } };
}

/**
 * The link is stored, in place of any earlier one to that address, only once its letter has left.
 * A failure gives the idempotency key back, so that Retry sends it.
 */
export async function mailInvite(
  sender: Sender,
  whose: Omit<Scope, 'db'>,
  { token, row }: Invitation,
): Promise<void> {
  const { database } = sender.dependencies;
  try {
    await sendLetter(sender, 'invite', { to: row.email, token, shop: whose.shop.name });
    await database.write((db) => storeInvite({ ...whose, db }, row));
  } catch (error) {
    const key = String(sender.request.headers['idempotency-key']);
    await database.db
      .deleteFrom('idempotency_keys')
      .where((where) => where.and({ user_id: whose.user.id, path: '/staff-invites', key }))
      .execute();
    throw error;
  }
}

/** While the letter was on its way, its sender may have been dismissed, or its reader have joined. */
async function storeInvite(scope: Scope, row: LinkRow): Promise<void> {
  await lockShop(scope);
  const author = await colleagueAt(scope, scope.user.email);
  if (author?.role !== 'owner' || !author.active) throw new Refusal(403, 'owner_only');
  if (await colleagueAt(scope, row.email)) return;
  await scope.db
    .insertInto('mailed_links')
    .values(row)
    .onConflict((conflict) => conflict.columns(['shop_id', 'email']).doUpdateSet(row))
    .execute();
}

export function listInvites({ db, shop }: Scope, page: PageQuery): Promise<Page<Invite>> {
  const invites = db
    .selectFrom('mailed_links')
    .select(['id', 'email', 'role', 'created_at', 'expires_at'])
    .where('shop_id', '=', shop.id)
    .$castTo<Invite>();
  return fetchPage(invites, { by: { email: 'text' }, direction: 'asc' }, page);
}

export async function withdrawInvite({ db, shop }: Scope, id: string): Promise<void> {
  found(
    await db
      .deleteFrom('mailed_links')
      .where('id', '=', id)
      .where('shop_id', '=', shop.id)
      .returning('id')
      .executeTakeFirst(),
  );
}
