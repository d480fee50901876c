import type { Mailed } from '@optical-shop/domain/accounts';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';
import type { Dependencies } from '../http/route';
import { mailLink, newLink, reachingMail, type Sender } from './links';
import { userAt } from './users';

/** A sample shop does not count, so that a real one can still be opened beside it. */
export async function isSignUpClosed(db: Db, { keepsToOneShop }: Dependencies): Promise<boolean> {
  if (!keepsToOneShop) return false;
  const realShop = db.selectFrom('shops').select('id').where('is_sample', '=', 0).limit(1);
  return (await realShop.executeTakeFirst()) !== undefined;
}

export async function refuseClosedSignUp(db: Db, dependencies: Dependencies): Promise<void> {
  if (await isSignUpClosed(db, dependencies)) throw new Refusal(403, 'sign_up_closed');
}

/**
 * Mails a link only if the address has an account. The answer waits for the mail server's greeting
 * either way and never for the letter, so neither its delay nor its failure tells which it was.
 */
export async function mailKnownAddress(
  sender: Sender,
  purpose: 'magic' | 'reset',
  email: string,
): Promise<Mailed> {
  const { mailer, database } = sender.dependencies;
  await reachingMail(sender, () => mailer.greet?.());
  if ((await userAt(database.db, email))?.verified_at) {
    // After the answer has left, since even storing the link takes a telling moment.
    setImmediate(() => {
      mailLink(sender, newLink(purpose, email)).catch(({ code }: { code?: unknown }) =>
        sender.request.log.error({ chore: 'mail', code }),
      );
    });
  }
  return { delivery: mailer.delivery, only_if_known: true };
}
