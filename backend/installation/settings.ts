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
  /** A server that sends mail goes on taking new shops after its first. */
  openSignUp?: boolean;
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

function isOn(name: string, value = ''): boolean {
  if (['', '0', '1'].includes(value)) return value === '1';
  throw new OperatorError(`${name} must be 1 or 0.`);
}

/** An empty variable counts as unset. */
export function readSettings(data: string, env = process.env): Settings {
  return {
    dataDir: resolve(data),
    backupDir: env.BACKUP_DIR ? resolve(env.BACKUP_DIR) : resolve(data, 'backups'),
    databaseUrl: env.DATABASE_URL ? postgresUrl('DATABASE_URL', env.DATABASE_URL) : undefined,
    smtpUrl: env.SMTP_URL ? smtpUrl(env.SMTP_URL) : undefined,
    openSignUp: isOn('OPEN_SIGN_UP', env.OPEN_SIGN_UP),
    mailFrom: env.MAIL_FROM || undefined,
    publicUrl: env.PUBLIC_URL ? publicUrl(env.PUBLIC_URL) : undefined,
  };
}
