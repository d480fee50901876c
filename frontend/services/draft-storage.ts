import type { Me } from '@optical-shop/domain/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseDrafts, writeDrafts, type StoredDrafts } from '../utils/draft/read-drafts';
import type { Draft } from '../utils/draft/schema';
import { withDraftOnTop } from '../utils/draft/stored-drafts';
import { storedTextNow } from './stored-text';

// Apart from the user's other data, so that a sign-in that ends by itself leaves them in place.
const PREFIX = 'drafts.';
const KEY_IN_1_0 = 'user.draft.orders';

/** Where the signed-in person's drafts are. */
let ownKey: string | undefined;
/** What the device had no room for. It lasts until the app closes. */
const unwritten = new Map<string, StoredDrafts>();
const beingSaved = new Set<string>();

// Changes take turns, and each starts from what is stored: another browser tab may have a draft.
let lastTurn: Promise<unknown> = Promise.resolve();
let turnsWaiting = 0;
/** Every keystroke is stored, and need not check again what the one before it wrote. */
let lastWritten: { text: string; stored: StoredDrafts } | undefined;

function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  turnsWaiting++;
  const turn = lastTurn.then(work).finally(() => turnsWaiting--);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

async function read(key: string, known?: typeof lastWritten): Promise<StoredDrafts> {
  const waiting = unwritten.get(key);
  if (waiting) return waiting;
  const text = await AsyncStorage.getItem(key);
  return known?.text === text ? known.stored : parseDrafts(text);
}

async function write(key: string, stored: StoredDrafts): Promise<void> {
  unwritten.set(key, stored);
  const text = writeDrafts(stored);
  if (stored.drafts.length + stored.unreadable.length === 0) await AsyncStorage.removeItem(key);
  else await AsyncStorage.setItem(key, text);
  lastWritten = { text, stored };
  unwritten.delete(key);
}

/** Answers whether the device now has the change. */
function changeStored(change: (stored: StoredDrafts) => Partial<StoredDrafts>): Promise<boolean> {
  const key = ownKey;
  if (!key) return Promise.resolve(false);
  return inTurn(async () => {
    const stored = await read(key, lastWritten);
    await write(key, { ...stored, ...change(stored) });
    return true;
  }).catch(() => false);
}

async function takeOverFirstRelease(key: string): Promise<void> {
  const earlier = await AsyncStorage.getItem(KEY_IN_1_0);
  if (earlier === null) return;
  const stored = parseDrafts(earlier, await AsyncStorage.getItem(key));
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

export function readDrafts(): Promise<StoredDrafts> {
  const key = ownKey;
  return inTurn(async () => (key ? read(key) : parseDrafts()));
}

/** The same without waiting, where the storage allows it and no change is under way. */
export function draftsAtHand(): StoredDrafts | undefined {
  if (!ownKey || turnsWaiting > 0 || unwritten.has(ownKey)) return undefined;
  const text = storedTextNow(ownKey);
  return text === undefined ? undefined : parseDrafts(text);
}

export function storeDraft(draft: Draft): Promise<boolean> {
  return changeStored(({ drafts }) => ({ drafts: withDraftOnTop(drafts, draft) }));
}

/** Leaves the others in their order, so that whatever is being worked on stays on top. */
export function replaceDraft({ key }: Draft, next?: Draft): void {
  void changeStored(({ drafts }) => ({
    drafts: drafts.flatMap((draft) => (draft.key === key ? (next ?? []) : draft)),
  }));
}

export function forgetDraft(draft: Draft): void {
  replaceDraft(draft);
}

export function forgetUnreadableDrafts(): Promise<boolean> {
  return changeStored(() => ({ unreadable: [] }));
}

export function forgetAllDrafts(): Promise<boolean> {
  return changeStored(() => parseDrafts());
}

/** A draft on its way to the server is not opened again: the answer would take the new work away. */
export function markBeingSaved({ key }: Draft, saving: boolean): void {
  if (saving) beingSaved.add(key);
  else beingSaved.delete(key);
}

export function isBeingSaved({ key }: Draft): boolean {
  return beingSaved.has(key);
}
