import type { Invite, NewInvite } from '@optical-shop/domain/accounts';
import type { Page, PageQuery } from '@optical-shop/domain/fields';
import { fetchPage } from '../http/paging';
import { found, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { newLink, sendLetter, type Sender } from './links';

/** Inviting an address again replaces its earlier link. */
export async function recordInvite(
  { db, shop, user }: Scope,
  { email, role }: NewInvite,
): Promise<{ token: string; invite: Invite }> {
  const colleague = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.user_id')
    .select('user_id')
    .where('shop_id', '=', shop.id)
    .where('email', '=', email)
    .executeTakeFirst();
  if (colleague) throw new Refusal(409, 'already_member', { fields: ['email'] });

  const { token, row } = newLink('invite', email, { shop_id: shop.id, role, created_by: user.id });
  await db
    .insertInto('mailed_links')
    .values(row)
    .onConflict((conflict) => conflict.columns(['shop_id', 'email']).doUpdateSet(row))
    .execute();
  const { id, created_at, expires_at } = row;
  return { token, invite: { id, email, role, created_at, expires_at } };
}

/** An invitation that nobody got is taken back, with its idempotency key, so that Retry sends it. */
export async function mailInvite(
  sender: Sender,
  { shop, user }: Omit<Scope, 'db'>,
  { token, invite }: { token: string; invite: Invite },
): Promise<void> {
  try {
    await sendLetter(sender, 'invite', { to: invite.email, token, shop: shop.name });
  } catch (error) {
    const key = String(sender.request.headers['idempotency-key']);
    await sender.dependencies.database.write(async (db) => {
      await db.deleteFrom('mailed_links').where('id', '=', invite.id).execute();
      await db
        .deleteFrom('idempotency_keys')
        .where((where) => where.and({ user_id: user.id, path: '/staff-invites', key }))
        .execute();
    });
    throw error;
  }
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
