import type { Me } from '@optical-shop/domain/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { entriesOf } from '../utils/draft/entries';
import { storedTextNow } from './stored-text';

// Where drafts are kept, as text. Reading them takes their schema, which the first script is without.

// Apart from the user's other data, so that a sign-in that ends by itself leaves them in place.
const PREFIX = 'drafts.';
const KEY_IN_1_0 = 'user.draft.orders';
const NONE = '[]';

/** Where the signed-in person's drafts are. */
let ownKey: string | undefined;
/** What the device had no room for. It lasts until the app closes. */
const unwritten = new Map<string, string>();

// Changes take turns, and each starts from what is stored: another browser tab may have a draft.
let lastTurn: Promise<unknown> = Promise.resolve();
let turnsWaiting = 0;

function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  turnsWaiting++;
  const turn = lastTurn.then(work).finally(() => turnsWaiting--);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

async function read(key: string): Promise<string | null> {
  return unwritten.get(key) ?? AsyncStorage.getItem(key);
}

async function write(key: string, text: string): Promise<void> {
  unwritten.set(key, text);
  if (text === NONE) await AsyncStorage.removeItem(key);
  else await AsyncStorage.setItem(key, text);
  unwritten.delete(key);
}

export function readShelf(): Promise<string | null> {
  const key = ownKey;
  return inTurn(async () => (key ? read(key) : null));
}

/** The same without waiting, where the storage allows it and no change is under way. */
export function shelfAtHand(): string | null | undefined {
  if (!ownKey || turnsWaiting > 0 || unwritten.has(ownKey)) return undefined;
  return storedTextNow(ownKey);
}

/** Answers whether the device now has the change. */
export function changeShelf(change: (text: string | null) => string): Promise<boolean> {
  const key = ownKey;
  if (!key) return Promise.resolve(false);
  return inTurn(async () => {
    await write(key, change(await read(key)));
    return true;
  }).catch(() => false);
}

export function forgetAllDrafts(): Promise<boolean> {
  return changeShelf(() => NONE);
}

async function takeOverFirstRelease(key: string): Promise<void> {
  const earlier = await AsyncStorage.getItem(KEY_IN_1_0);
  if (earlier === null) return;
  const stored = JSON.stringify([earlier, await AsyncStorage.getItem(key)].flatMap(entriesOf));
  await write(key, stored).catch(async () => {
    // There may be room for one copy only.
    await AsyncStorage.removeItem(KEY_IN_1_0);
    await write(key, stored);
  });
  await AsyncStorage.removeItem(KEY_IN_1_0);
}

/** A colleague's drafts wait for them, unseen. Those of another shop leave the device. */
export function setDraftOwner(me: Me | null): void {
  const shopPrefix = `${PREFIX}${me?.shop?.id}.`;
  const key = me?.shop ? shopPrefix + me.user_id : undefined;
  if (key === ownKey) return;
  ownKey = key;
  if (!key) return;
  inTurn(async () => {
    await takeOverFirstRelease(key);
    const keys = (await AsyncStorage.getAllKeys()).filter((other) => other.startsWith(PREFIX));
    await AsyncStorage.multiRemove(keys.filter((other) => !other.startsWith(shopPrefix)));
  }).catch(() => undefined);
}
