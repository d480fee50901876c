import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Mailed } from '@optical-shop/domain/accounts';
import type { Transporter } from 'nodemailer';
import { newId } from '../db/columns';

export interface Letter {
  to: string;
  subject: string;
  text: string;
  /** The link that the text holds, if any. */
  link?: string;
}

export interface Mailer extends Pick<Mailed, 'delivery'> {
  send(letter: Letter): Promise<void>;
  /** Connects and signs in to the mail server, if there is one, and sends nothing. */
  greet?(): Promise<void>;
}

interface MailSettings {
  smtpUrl?: string;
  from?: string;
  outboxDir: string;
  /** Shows a line in the server's terminal. */
  announce: (line: string) => void;
  /** Under the app's 15 s, so that a silent mail server does not read as being offline. */
  patienceMs?: number;
}

export function createMailer(settings: MailSettings): Mailer {
  const { smtpUrl, outboxDir, announce, patienceMs = 10_000 } = settings;
  const from = settings.from ?? 'Optical Shop <optical-shop@localhost>';
  if (smtpUrl) {
    return {
      delivery: 'smtp',
      send: ({ to, subject, text }) =>
        bySmtp(smtpUrl, patienceMs, (smtp) => smtp.sendMail({ from, to, subject, text })),
      greet: () => bySmtp(smtpUrl, patienceMs, (smtp) => smtp.verify()),
    };
  }
  return {
    delivery: 'outbox',
    async send(letter) {
      const file = join(outboxDir, newId());
      await mkdir(outboxDir, { recursive: true });
      // Renamed once whole, for whoever watches the folder.
      await writeFile(file, await unwrappedMessage(from, letter));
      await rename(file, `${file}.eml`);
      announce(`Mail for ${letter.to}: ${letter.link ?? letter.subject}`);
    },
  };
}

/** Plain UTF-8, since quoted-printable would cut the link in two for someone who reads the file. */
async function unwrappedMessage(from: string, { to, subject, text }: Letter): Promise<string> {
  const { default: MimeNode } = await import('nodemailer/lib/mime-node');
  const headers = new MimeNode('text/plain; charset=utf-8')
    .setHeader({ from, to, subject, 'content-transfer-encoding': '8bit' })
    .buildHeaders();
  return `${headers}\r\n\r\n${text.replaceAll('\n', '\r\n')}\r\n`;
}

async function bySmtp(
  url: string,
  patienceMs: number,
  exchange: (transport: Transporter) => Promise<unknown>,
): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url,
    connectionTimeout: patienceMs,
    greetingTimeout: patienceMs,
    socketTimeout: patienceMs,
  });
  // nodemailer's limits are for each step, and several slow steps add up.
  const tooLate = new Promise<never>((_, reject) => {
    const deadline = AbortSignal.timeout(patienceMs);
    deadline.onabort = () => reject(deadline.reason as Error);
  });
  await Promise.race([exchange(transport), tooLate]);
}
