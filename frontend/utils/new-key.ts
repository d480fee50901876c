import { getRandomBytes } from './random-bytes';

/** A random idempotency key. Not a UUID, because browsers withhold those on plain HTTP. */
export function newKey(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
