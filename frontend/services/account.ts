import type { Me, SignIn } from '@optical-shop/domain/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, replaceEqualDeep } from '@tanstack/react-query';
import { api } from './api/client';
import { acceptTokens, currentAccess, forgetAccess, revokeTokens, watchSignIn } from './api/tokens';
import { forgetAllDrafts, setDraftOwner } from './draft-shelf';
import { i18n } from './language';
import { queryClient } from './query-client';
import { isSharedDevice, noteSharedDevice, restoreSharedDevice } from './shared-device';
import { hideToast, showErrorToast } from './toasts';
import { openUserStorage, readStored, userStorage, wipeUserStorage } from './user-storage';

/** Set while a sign-out has yet to reach the server. */
const UNSENT_SIGN_OUT = 'device.unsent-sign-out';
const CHECK_EVERY_MS = 60_000;

let me: Me | null = null;
const listeners = new Set<() => void>();

export function whoIsSignedIn(): Me | null {
  return me;
}

export function onAccountChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function announce(next: Me | null): void {
  me = replaceEqualDeep(me, next);
  if (me) noteSharedDevice(Boolean(me.device_id));
  setDraftOwner(me);
  listeners.forEach((listener) => listener());
}

async function forgetUser(): Promise<void> {
  announce(null);
  hideToast();
  queryClient.clear();
  await wipeUserStorage();
}

async function fetchMe(): Promise<Me> {
  const found = await api.get<Me>('/me');
  const { token, claims } = await currentAccess();
  const outdated = claims.role !== found.role || claims.shop_id !== (found.shop?.id ?? null);
  if (outdated) await currentAccess(token);
  return found;
}

async function become(next: Me): Promise<void> {
  if (me && me.user_id !== next.user_id) await forgetUser();
  // An owner's cache holds costs and reports, which staff must not see.
  else if (me && me.role !== next.role) void queryClient.resetQueries();
  openUserStorage();
  announce(next);
  await userStorage.setItem('me', JSON.stringify(next));
}

export async function signIn(tokens: SignIn): Promise<void> {
  await AsyncStorage.removeItem(UNSENT_SIGN_OUT);
  await acceptTokens(tokens);
  await become(await fetchMe());
}

export async function reloadMe(): Promise<void> {
  const asking = me?.user_id;
  const next = await fetchMe();
  if (me && me.user_id === asking) await become(next);
}

async function deliverSignOut(): Promise<void> {
  if (!(await AsyncStorage.getItem(UNSENT_SIGN_OUT))) return;
  await revokeTokens();
  await AsyncStorage.removeItem(UNSENT_SIGN_OUT);
}

let delivery: Promise<void> | undefined;

/** A quick sign-in waits for this, whose late answer would take the new sign-in's cookie away. */
export function sendSignOut(): Promise<void> {
  return (delivery ??= deliverSignOut().finally(() => (delivery = undefined)));
}

/** Ends the sign-in. The person's drafts stay, for when they sign in again. */
export async function lock(): Promise<void> {
  forgetAccess();
  await Promise.all([forgetUser(), AsyncStorage.setItem(UNSENT_SIGN_OUT, 'yes')]);
  catchUp();
}

export async function signOut(): Promise<void> {
  await Promise.all([forgetAllDrafts(), lock()]);
}

/** A failure here is the network's, and the next call makes up for it. */
function catchUp(): void {
  (me ? reloadMe() : sendSignOut()).catch(() => undefined);
}

/** Trusts the device about who is signed in, so that the app opens without a network. */
export async function restoreAccount(): Promise<void> {
  await restoreSharedDevice();
  const stored = await readStored<Me>('me');
  if (stored) openUserStorage();
  announce(stored ?? null);
}

/** Another tab of this browser has signed in or out, and has seen to the storage itself. */
export async function followStoredAccount(): Promise<void> {
  const stored = await readStored<Me>('me');
  if (stored?.user_id === me?.user_id) return catchUp();
  forgetAccess();
  if (!stored) return forgetUser();
  announce(null);
  queryClient.clear();
  await restoreAccount();
}

/** Keeps the role and the shop's settings up with changes made on other devices. */
export function watchAccount(): () => void {
  watchSignIn({
    onEnded: () =>
      me &&
      void lock().then(() => isSharedDevice() || showErrorToast(i18n.t('common.signInEnded'))),
    onDoubt: catchUp,
  });
  catchUp();
  const timer = setInterval(catchUp, CHECK_EVERY_MS);
  const stopListening = onlineManager.subscribe((online) => online && catchUp());
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
