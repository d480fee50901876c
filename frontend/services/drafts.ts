import { readStored, userStorage } from './user-storage';

export function readDraft<Draft>(name: string): Promise<Draft | undefined> {
  return readStored(`draft.${name}`);
}

export function saveDraft(name: string, draft: unknown): Promise<void> {
  return userStorage.setItem(`draft.${name}`, JSON.stringify(draft));
}
