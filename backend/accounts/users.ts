import type { Selectable } from 'kysely';
import type { Db } from '../db/database';
import { endSignInsOf } from './sign-ins';
import type { AccountTables } from './tables';

export type UserRow = Selectable<AccountTables['users']>;

export function userAt(db: Db, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Holds the account until the commit, and answers it as it is now. */
export function lockUser(db: Db, id: string): Promise<UserRow> {
  return db
    .updateTable('users')
    .set((row) => ({ created_at: row.ref('created_at') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function renameUser(db: Db, id: string, name: string | null): Promise<void> {
  await db.updateTable('users').set({ name }).where('id', '=', id).execute();
}

/** Whoever knew the old password, set a PIN with it or holds an earlier link, is shut out. */
export async function replacePassword(
  db: Db,
  { id, email, password_hash: earlier }: UserRow,
  password_hash: string,
  keptSignIn?: string,
): Promise<void> {
  const password_set_at = new Date().toISOString();
  await db
    .updateTable('users')
    .set({ password_hash, password_set_at })
    .where('id', '=', id)
    .execute();
  await endSignInsOf(db, id, keptSignIn);
  if (earlier) await db.deleteFrom('pins').where('user_id', '=', id).execute();
  await db
    .deleteFrom('mailed_links')
    .where('email', '=', email)
    .where('purpose', '!=', 'invite')
    .execute();
}
