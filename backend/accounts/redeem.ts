import type { LinkPreview, Redeem, Role } from '@optical-shop/domain/accounts';
import { newId } from '../db/columns';
import type { Database, Db } from '../db/database';
import { invalidField, Refusal } from '../http/refusal';
import { hashPassword } from './passwords';
import { hashOfSecret, instantIn } from './secrets';
import { startSignIn, type Grant } from './sign-ins';
import { renameUser, replacePassword, type UserRow } from './users';

/** Uses nothing up, so that a mail scanner's visit leaves the link working. */
export async function previewLink(db: Db, token: string): Promise<LinkPreview> {
  const link = await db
    .selectFrom('mailed_links as links')
    .leftJoin('shops', 'shops.id', 'links.shop_id')
    .leftJoin('users', 'users.email', 'links.email')
    .select(['purpose', 'links.email', 'shops.name as shop_name', 'users.verified_at'])
    .select(['users.password_hash as stored', 'links.password_hash as carried'])
    .where('token_hash', '=', hashOfSecret(token))
    .where('expires_at', '>', instantIn(0))
    .executeTakeFirst();
  if (!link) throw new Refusal(401, 'link_expired');
  const { verified_at, stored, carried, ...preview } = link;
  const [kept, passedOver] = verified_at ? [stored, carried] : [carried, stored];
  return {
    ...preview,
    has_password: Boolean(verified_at && stored),
    drops_password: Boolean(passedOver && !kept),
  };
}

/** A refusal rolls back, and so leaves the link unused. */
export async function redeemLink(
  database: Database,
  { token, password, name }: Redeem,
  deviceToken?: string,
): Promise<Grant> {
  const { purpose, email } = await previewLink(database.db, token);
  if (purpose === 'reset' && !password) throw invalidField('password', { key: 'required' });
  const chosen = password ? await hashPassword(password) : null;

  return database.write(async (db) => {
    let user = await lockOrAddUser(db, email);
    const link = await db
      .deleteFrom('mailed_links')
      .where('token_hash', '=', hashOfSecret(token))
      .returningAll()
      .executeTakeFirst();
    if (!link) throw new Refusal(401, 'link_expired');

    if (!user.verified_at) user = await verify(db, user, link.password_hash);
    if (link.shop_id && link.role) await joinShop(db, user, link.shop_id, link.role);
    if (chosen && (purpose === 'reset' || !user.password_hash)) {
      await replacePassword(db, user, chosen);
    }
    if (name) await renameUser(db, user.id, name);
    return startSignIn(db, user.id, deviceToken);
  });
}

function lockOrAddUser(db: Db, email: string): Promise<UserRow> {
  return db
    .insertInto('users')
    .values({ id: newId(), email, created_at: instantIn(0) })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Anyone can sign up with any address, so only the password that came with this link is kept. */
async function verify(db: Db, user: UserRow, password_hash: string | null): Promise<UserRow> {
  const change = { password_hash, verified_at: instantIn(0) };
  await db.updateTable('users').set(change).where('id', '=', user.id).execute();
  return { ...user, ...change };
}

async function joinShop(db: Db, user: UserRow, shop_id: string, role: Role): Promise<void> {
  const joined = await db
    .insertInto('members')
    .values({
      user_id: user.id,
      shop_id,
      role,
      active: 1,
      invited_email: user.email,
      created_at: instantIn(0),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('user_id')
    .executeTakeFirst();
  if (!joined) throw new Refusal(409, 'in_another_shop');
}
