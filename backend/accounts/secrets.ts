import { hash, randomBytes } from 'node:crypto';

/** The prefix says what it is to someone who finds one. */
export function newSecret(kind: 'link' | 'refresh' | 'device'): string {
  return `${kind}_${randomBytes(32).toString('base64url')}`;
}

/** What is stored in a secret's place. It is random, so a fast hash is enough. */
export function hashOfSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function instantIn(milliseconds: number): string {
  return new Date(Date.now() + milliseconds).toISOString();
}
