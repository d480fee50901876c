import type { AccessClaims, SignIn } from '@optical-shop/domain/accounts';
import { jwtDecode } from 'jwt-decode';
import { keepRefreshToken, refreshTokenBody } from './refresh-token';
import { asRefusal, Refusal } from './refusal';
import { transport } from './transport';

interface Access {
  token: string;
  claims: AccessClaims;
  renewAt: number;
}

interface Watcher {
  /** The server no longer accepts this sign-in. */
  onEnded: () => void;
  /** The user, shop or role may no longer be the one on screen. */
  onDoubt: () => void;
}

const RENEW_EARLY_MS = 30_000;

let access: Access | undefined;
let renewal: Promise<Access> | undefined;
/** Counts sign-ins and sign-outs, so that a late answer to an earlier one is dropped. */
let era = 0;
let watcher: Watcher | undefined;

export function watchSignIn(next: Watcher): void {
  watcher = next;
}

export function doubtSignIn(): void {
  watcher?.onDoubt();
}

async function keep(tokens: SignIn): Promise<Access> {
  const claims = jwtDecode<AccessClaims & { iat: number; exp: number }>(tokens.access_token);
  // By its lifetime and not its expiry, because the device's clock may be wrong.
  const renewAt = Date.now() + (claims.exp - claims.iat) * 1000 - RENEW_EARLY_MS;
  const kept = { token: tokens.access_token, claims, renewAt };
  access = kept;
  await keepRefreshToken(tokens.refresh_token);
  return kept;
}

export function forgetAccess(): void {
  era += 1;
  access = undefined;
  renewal = undefined;
}

export async function acceptTokens(tokens: SignIn): Promise<void> {
  forgetAccess();
  await keep(tokens);
}

async function fetchAccess(): Promise<Access> {
  const startedIn = era;
  try {
    const { data } = await transport.post<SignIn>('/auth/refresh', await refreshTokenBody());
    if (era !== startedIn) throw new Refusal(401, { code: 'signed_out', message: '' });
    return await keep(data);
  } catch (error) {
    // 422 is the answer when there is no refresh token at all.
    if (era === startedIn && [401, 422].includes(asRefusal(error).status)) watcher?.onEnded();
    throw error;
  } finally {
    if (era === startedIn) renewal = undefined;
  }
}

/** A usable access token other than `rejected`. Requests that need one at once share a renewal. */
export async function currentAccess(rejected?: string): Promise<Access> {
  if (access && access.token !== rejected && Date.now() < access.renewAt) return access;
  return (renewal ??= fetchAccess());
}

/** Ends the sign-in on the server. It rejects when the server is out of reach. */
export async function revokeTokens(): Promise<void> {
  const startedIn = era;
  await transport.post('/auth/sign-out', await refreshTokenBody()).catch((error: Refusal) => {
    if (error.isWorthRetrying) throw error;
  });
  if (era === startedIn) await keepRefreshToken(undefined);
}
