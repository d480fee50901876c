import type { AccessClaims } from '@optical-shop/domain/accounts';
import { newId } from '../db/columns';
import type { Db } from '../db/database';
import { hasLocked } from '../http/guard';
import { Refusal } from '../http/refusal';
import { DAY_MS, hashOfSecret, instantIn, newSecret } from './secrets';
import { takeDevice } from './shared-devices';

export const REFRESH_LIFETIME_MS = 30 * DAY_MS;
const GRACE_MS = 30_000;

/** A sign-in before its access token is signed. */
export interface Grant {
  claims: AccessClaims;
  refresh_token: string;
}

async function grant(db: Db, sub: string, sid: string, generation: number): Promise<Grant> {
  const member = await db
    .selectFrom('members')
    .select(['shop_id', 'role', 'active'])
    .where('user_id', '=', sub)
    .executeTakeFirst();
  if (member?.active === 0) throw new Refusal(401, 'account_deactivated');

  const refresh_token = newSecret('refresh');
  const token_hash = hashOfSecret(refresh_token);
  await db
    .insertInto('refresh_tokens')
    .values({ token_hash, sign_in_id: sid, generation, created_at: instantIn(0) })
    .execute();
  const claims = { sub, sid, shop_id: member?.shop_id ?? null, role: member?.role ?? null };
  return { claims, refresh_token };
}

/** However someone signs in on a shared device, it locks. Any sign-in gives their PIN its tries back. */
export async function startSignIn(db: Db, user_id: string, deviceToken?: string): Promise<Grant> {
  const onDevice = deviceToken ? await takeDevice(db, deviceToken, user_id) : undefined;
  await db.updateTable('pins').set({ wrong_tries: 0 }).where('user_id', '=', user_id).execute();
  const id = newId();
  await db
    .insertInto('sign_ins')
    .values({ id, user_id, created_at: instantIn(0), ...onDevice })
    .execute();
  return grant(db, user_id, id, 0);
}

/**
 * Trades a refresh token for one of the next generation. A token stays good until 30 s after its
 * successor is first used, which is when the generation after that appears; later it can only be
 * a copy, and ends the sign-in. It answers null rather than throwing, so that the ending commits.
 */
export async function renewSignIn(db: Db, refreshToken: string): Promise<Grant | null> {
  const shown = await db
    .selectFrom('refresh_tokens')
    .select(['sign_in_id', 'generation'])
    .where('token_hash', '=', hashOfSecret(refreshToken))
    .where('created_at', '>', instantIn(-REFRESH_LIFETIME_MS))
    .executeTakeFirst();
  if (!shown) return null;
  const { sign_in_id, generation } = shown;

  const signIn = await db
    .updateTable('sign_ins')
    .set((row) => ({ created_at: row.ref('created_at') }))
    .where('id', '=', sign_in_id)
    .returning(['user_id', 'locks_at'])
    .executeTakeFirst();
  if (!signIn || hasLocked(signIn)) return null;

  const { replaced_at, latest } = await db
    .selectFrom('refresh_tokens')
    .select(({ fn }) => [
      fn.min<string | null>('created_at').as('replaced_at'),
      fn.max<number | null>('generation').as('latest'),
    ])
    .where('sign_in_id', '=', sign_in_id)
    .where('generation', '>', generation + 1)
    .executeTakeFirstOrThrow();
  if (replaced_at && replaced_at < instantIn(-GRACE_MS)) {
    await endSignIn(db, refreshToken);
    return null;
  }
  return grant(db, signIn.user_id, sign_in_id, latest ?? generation + 1);
}

export async function endSignIn(db: Db, refreshToken: string): Promise<void> {
  const its = db
    .selectFrom('refresh_tokens')
    .select('sign_in_id')
    .where('token_hash', '=', hashOfSecret(refreshToken));
  await db.deleteFrom('sign_ins').where('id', 'in', its).execute();
}

export async function endSignInsOf(db: Db, user_id: string, except = ''): Promise<void> {
  await db
    .deleteFrom('sign_ins')
    .where('user_id', '=', user_id)
    .where('id', '!=', except)
    .execute();
}
