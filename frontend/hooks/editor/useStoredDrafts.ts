import { useQuery } from '@tanstack/react-query';
import {
  draftsAtHand,
  forgetUnreadableDrafts,
  isBeingSaved,
  readDrafts,
} from '../../services/draft-storage';
import { queryClient } from '../../services/query-client';
import type { StoredDrafts } from '../../utils/draft/read-drafts';
import { holdsWork } from '../../utils/draft/stored-drafts';

const queryKey = ['stored-drafts', 'search'];

export interface Unfinished extends StoredDrafts {
  /** The keys of those whose save has yet to be answered. */
  saving: string[];
}

function unfinishedOf({ drafts, unreadable }: StoredDrafts): Unfinished {
  const saving = drafts.filter(isBeingSaved).map(({ key }) => key);
  return { drafts: drafts.filter(holdsWork), unreadable, saving };
}

export async function readUnfinished(): Promise<Unfinished> {
  return unfinishedOf(await readDrafts());
}

export function useStoredDrafts(): Unfinished | undefined {
  return useQuery({
    queryKey,
    queryFn: readUnfinished,
    // Arriving later, the drafts on hold would push the editor's fields down.
    initialData() {
      const stored = draftsAtHand();
      return stored && unfinishedOf(stored);
    },
    networkMode: 'always',
    gcTime: 0,
  }).data;
}

export function refreshStoredDrafts(): void {
  void queryClient.invalidateQueries({ queryKey });
}

export function discardUnreadable(): void {
  void forgetUnreadableDrafts().then(refreshStoredDrafts);
}
