import type { Credentials, Mailed } from '@optical-shop/domain/accounts';
import { newId } from '../db/columns';
import type { Db } from '../db/database';
import { oneAtATime } from '../db/one-at-a-time';
import { mailLink, newLink, type Sender } from './links';
import { hashPassword } from './passwords';
import { instantIn } from './secrets';
import { startSignIn, type Grant } from './sign-ins';

/** Signing up again before confirming sends the confirmation again. */
export async function signUp(
  sender: Sender,
  { email, password }: Credentials,
): Promise<Grant | Mailed> {
  const { database, trustsFirstAccount } = sender.dependencies;
  const password_hash = await hashPassword(password);
  const user = { id: newId(), email, password_hash, created_at: instantIn(0) };

  const firstSignIn =
    trustsFirstAccount &&
    (await database.write(async (db) => {
      if (await hasAccounts(db)) return null;
      await db
        .insertInto('users')
        .values({ ...user, verified_at: user.created_at })
        .execute();
      return startSignIn(db, user.id);
    }));
  if (firstSignIn) return firstSignIn;

  const unconfirmed = await database.db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet({ password_hash, created_at: user.created_at })
        .where('users.verified_at', 'is', null),
    )
    .returning('id')
    .executeTakeFirst();
  return unconfirmed
    ? mailLink(sender, newLink('confirm', email, { password_hash }))
    : mailLink(sender, newLink('magic', email), 'has_account');
}

async function hasAccounts(db: Db): Promise<boolean> {
  await oneAtATime(db);
  return (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined;
}
