import { hash, verify } from '@node-rs/argon2';

/** The same password typed on two keyboards can arrive as different code points. */
const normalised = (password: string): string => password.normalize('NFKC');

/** Argon2id at the library's defaults, which are OWASP's: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalised(password));
}

/** Takes as long without a stored hash, so that the time does not tell who has an account. */
export async function isPassword(password: string, stored?: string | null): Promise<boolean> {
  if (stored) return verify(stored, normalised(password));
  await hashPassword(password);
  return false;
}
