import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { newId } from '../db/columns';

export interface Letter {
  to: string;
  subject: string;
  text: string;
  /** The link that the text holds. */
  link: string;
}

export interface Mailer {
  delivery: 'smtp' | 'outbox';
  send(letter: Letter): Promise<void>;
}

interface MailSettings {
  smtpUrl?: string;
  from?: string;
  outboxDir: string;
  /** Shows a line in the server's terminal. */
  announce: (line: string) => void;
}

export function createMailer({ smtpUrl, outboxDir, announce, ...settings }: MailSettings): Mailer {
  const from = settings.from ?? 'Optical Shop <optical-shop@localhost>';
  return {
    delivery: smtpUrl ? 'smtp' : 'outbox',
    async send({ link, ...letter }) {
      const { createTransport } = await import('nodemailer');
      if (smtpUrl) {
        await createTransport(smtpUrl).sendMail({ from, ...letter });
        return;
      }
      const { message } = await createTransport({ streamTransport: true, buffer: true }).sendMail({
        from,
        ...letter,
      });
      await mkdir(outboxDir, { recursive: true });
      await writeFile(join(outboxDir, `${newId()}.eml`), message as Buffer);
      announce(`${letter.subject}: ${link}`);
    },
  };
}
