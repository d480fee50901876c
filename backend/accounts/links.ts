import type { LinkPurpose, Mailed } from '@optical-shop/domain/accounts';
import type { Language } from '@optical-shop/domain/messages';
import type { FastifyRequest } from 'fastify';
import { newId } from '../db/columns';
import { Refusal } from '../http/refusal';
import type { Dependencies } from '../http/route';
import { writeLetter, type LetterKind } from '../mail/letters';
import { DAY_MS, hashOfSecret, instantIn, MINUTE_MS, newSecret } from './secrets';
import type { LinkRow } from './tables';

/** The letters in mail/letters.ts state these. */
const LIFETIME_MS: Record<LinkPurpose, number> = {
  magic: 30 * MINUTE_MS,
  reset: 60 * MINUTE_MS,
  confirm: DAY_MS,
  invite: 7 * DAY_MS,
};

/** The token is for the letter alone; the row holds its hash. */
export function newLink(
  purpose: LinkPurpose,
  email: string,
  particulars: Partial<LinkRow> = {},
): { token: string; row: LinkRow } {
  const token = newSecret('link');
  const row = {
    id: newId(),
    token_hash: hashOfSecret(token),
    purpose,
    email,
    password_hash: null,
    shop_id: null,
    role: null,
    created_by: null,
    created_at: instantIn(0),
    expires_at: instantIn(LIFETIME_MS[purpose]),
    ...particulars,
  };
  return { token, row };
}

export interface Sender {
  dependencies: Dependencies;
  request: FastifyRequest;
  language: Language;
}

/** Turns a failure of the mail server into a refusal, and logs it without anyone's address. */
export async function reachingMail(
  { request }: Sender,
  exchange: () => Promise<void> | undefined,
): Promise<void> {
  try {
    await exchange();
  } catch (error) {
    // Once it is connected, a mail server's own words can quote the address.
    const { name, code, command, responseCode, message } = error as Record<string, unknown>;
    const cause = command === 'CONN' && !responseCode ? message : undefined;
    request.log.error({ chore: 'mail', name, code, command, responseCode, cause });
    throw new Refusal(503, 'mail_unavailable');
  }
}

/** Waits for the mail server, so never call it inside a transaction. */
export async function sendLetter(
  sender: Sender,
  kind: LetterKind,
  { to, token, shop }: { to: string; token?: string; shop?: string },
): Promise<Mailed> {
  const { mailer, publicUrl } = sender.dependencies;
  const link = token && `${publicUrl()}/app/link?token=${token}`;
  const letter = writeLetter(kind, sender.language, { to, link, shop });
  await reachingMail(sender, () => mailer.send(letter));
  return { delivery: mailer.delivery };
}

export async function mailLink(
  sender: Sender,
  { token, row }: ReturnType<typeof newLink>,
  kind: LetterKind = row.purpose,
): Promise<Mailed> {
  await sender.dependencies.database.db.insertInto('mailed_links').values(row).execute();
  return sendLetter(sender, kind, { to: row.email, token });
}
