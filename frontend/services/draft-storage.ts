import type { Draft } from '../utils/draft/draft';
import { withDraftOnTop } from '../utils/draft/stored-drafts';
import { readStored, userStorage } from './user-storage';

const NAME = 'draft.orders';

// Changes take turns, and each starts from what is stored: another browser tab may have a draft.
let lastChange: Promise<unknown> = Promise.resolve();

async function stored(): Promise<Draft[]> {
  return (await readStored<Draft[]>(NAME)) ?? [];
}

function changeDrafts(change: (drafts: Draft[]) => Draft[]): void {
  lastChange = lastChange.then(async () =>
    userStorage.setItem(NAME, JSON.stringify(change(await stored()))),
  );
}

export function readDrafts(): Promise<Draft[]> {
  return lastChange.then(stored);
}

export function storeDraft(draft: Draft): void {
  changeDrafts((drafts) => withDraftOnTop(drafts, draft));
}

export function forgetDraft({ key }: Draft): void {
  changeDrafts((drafts) => drafts.filter((draft) => draft.key !== key));
}
