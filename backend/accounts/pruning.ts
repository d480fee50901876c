import type { Db } from '../db/database';
import { instantIn } from './secrets';
import { REFRESH_LIFETIME_MS } from './sign-ins';

/** Drops what can no longer sign anyone in. An expired invitation stays for its owner to see. */
export async function forgetExpiredTokens(db: Db): Promise<void> {
  const longAgo = instantIn(-REFRESH_LIFETIME_MS);
  await db
    .deleteFrom('mailed_links')
    .where('expires_at', '<', instantIn(0))
    .where((link) => link.or([link('purpose', '!=', 'invite'), link('expires_at', '<', longAgo)]))
    .execute();
  await db.deleteFrom('refresh_tokens').where('created_at', '<', longAgo).execute();
  await db
    .deleteFrom('sign_ins')
    .where('created_at', '<', longAgo)
    .where('id', 'not in', db.selectFrom('refresh_tokens').select('sign_in_id'))
    .execute();
  await db
    .deleteFrom('users')
    .where('verified_at', 'is', null)
    .where('created_at', '<', longAgo)
    .execute();
}
