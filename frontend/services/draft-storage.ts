import { parseDrafts, writeDrafts, type StoredDrafts } from '../utils/draft/read-drafts';
import type { Draft } from '../utils/draft/schema';
import { withDraftOnTop } from '../utils/draft/stored-drafts';
import { changeShelf, readShelf, shelfAtHand } from './draft-shelf';

const beingSaved = new Set<string>();
/** Every keystroke is stored, and need not check again what the one before it wrote. */
let lastWritten: { text: string; stored: StoredDrafts } | undefined;

/** Answers whether the device now has the change. */
function changeStored(change: (stored: StoredDrafts) => Partial<StoredDrafts>): Promise<boolean> {
  return changeShelf((text) => {
    const before = lastWritten?.text === text ? lastWritten.stored : parseDrafts(text);
    const stored = { ...before, ...change(before) };
    lastWritten = { text: writeDrafts(stored), stored };
    return lastWritten.text;
  });
}

export async function readDrafts(): Promise<StoredDrafts> {
  return parseDrafts(await readShelf());
}

/** The same without waiting, where that can be done. */
export function draftsAtHand(): StoredDrafts | undefined {
  const text = shelfAtHand();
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

/** A draft on its way to the server is not opened again: the answer would take the new work away. */
export function markBeingSaved({ key }: Draft, saving: boolean): void {
  if (saving) beingSaved.add(key);
  else beingSaved.delete(key);
}

export function isBeingSaved({ key }: Draft): boolean {
  return beingSaved.has(key);
}
