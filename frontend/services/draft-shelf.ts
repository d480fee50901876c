import type { Draft } from '../utils/draft/draft';
import { withDraftOnTop } from '../utils/draft/shelf';
import { readStored, userStorage } from './user-storage';

const NAME = 'draft.orders';

// Changes take turns, and each starts from what is stored: another browser tab may have a draft.
let lastChange: Promise<unknown> = Promise.resolve();

async function stored(): Promise<Draft[]> {
  return (await readStored<Draft[]>(NAME)) ?? [];
}

function changeShelf(change: (shelf: Draft[]) => Draft[]): void {
  lastChange = lastChange.then(async () =>
    userStorage.setItem(NAME, JSON.stringify(change(await stored()))),
  );
}

export function readShelf(): Promise<Draft[]> {
  return lastChange.then(stored);
}

export function shelve(draft: Draft): void {
  changeShelf((shelf) => withDraftOnTop(shelf, draft));
}

export function unshelve({ key }: Draft): void {
  changeShelf((shelf) => shelf.filter((draft) => draft.key !== key));
}
