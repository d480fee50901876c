import { resolve } from 'node:path';
import { OperatorError } from './operator-error';

export interface Settings {
  dataDir: string;
  backupDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** An origin, with no trailing slash. */
  publicUrl?: string;
}

/** The value is never quoted in the error, since a URL can hold a password. */
function checkUrl(name: string, value: string, schemes: string[], example: string): URL {
  const url = URL.canParse(value) ? new URL(value) : null;
  if (url && schemes.includes(url.protocol)) return url;
  throw new OperatorError(`${name} must be an address such as ${example}`);
}

export function postgresUrl(name: string, value: string): string {
  checkUrl(name, value, ['postgres:', 'postgresql:'], 'postgres://user:password@host:5432/shop');
  return value;
}

function smtpUrl(value: string): string {
  checkUrl('SMTP_URL', value, ['smtp:', 'smtps:'], 'smtps://user:password@mail.example.com');
  return value;
}

function publicUrl(value: string): string {
  const url = checkUrl('PUBLIC_URL', value, ['http:', 'https:'], 'https://shop.example.com');
  if (url.href === `${url.origin}/`) return url.origin;
  throw new OperatorError(`PUBLIC_URL must have nothing after the host and port: ${url.origin}`);
}

/** An empty variable counts as unset. */
export function readSettings(data: string, env = process.env): Settings {
  return {
    dataDir: resolve(data),
    backupDir: env.BACKUP_DIR ? resolve(env.BACKUP_DIR) : resolve(data, 'backups'),
    databaseUrl: env.DATABASE_URL ? postgresUrl('DATABASE_URL', env.DATABASE_URL) : undefined,
    smtpUrl: env.SMTP_URL ? smtpUrl(env.SMTP_URL) : undefined,
    mailFrom: env.MAIL_FROM || undefined,
    publicUrl: env.PUBLIC_URL ? publicUrl(env.PUBLIC_URL) : undefined,
  };
}
