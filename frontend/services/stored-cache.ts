import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { queryClient } from './query-client';
import { userStorage } from './user-storage';

/** Android cannot read back a stored value of 2 MB. */
const MOST_BYTES = 1_000_000;
const MOST_PAGES = 4;
const KEPT_MS = 30 * 24 * 60 * 60 * 1000;

/** Each keystroke of a search is a query, and they would crowd out the lists themselves. */
function isSearch(key: QueryKey): boolean {
  return key[1] === 'search' || key.some((part) => (part as { q?: string } | null)?.q);
}

function withFirstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, MOST_PAGES), pageParams: pageParams.slice(0, MOST_PAGES) };
}

/** The most recently received data that fits. */
function serialize(cache: PersistedClient): string {
  const encoder = new TextEncoder();
  let room = MOST_BYTES;
  const queries = [...cache.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: { ...query.state, data: withFirstPages(query.state.data) },
    }))
    .filter((query) => {
      const bytes = encoder.encode(JSON.stringify(query)).length;
      if (bytes > room) return false;
      room -= bytes;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** Brings back what was on screen last time, and keeps storing it until the answer is called. */
export async function storeCache(): Promise<() => void> {
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: userStorage,
      key: 'cache',
      serialize,
      throttleTime: 500,
    }),
    maxAge: KEPT_MS,
    // Another release may expect other shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.status === 'success' && !isSearch(queryKey),
    },
  });
  // A damaged cache is dropped, and fills again.
  await restored.catch(() => undefined);
  return stop;
}
