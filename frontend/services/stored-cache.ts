import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryCacheNotifyEvent, QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { queryClient } from './query-client';
import { userStorage } from './user-storage';

/** Android cannot read back a stored value of 2 MB. */
const MOST_BYTES = 1_000_000;
const MOST_PAGES = 4;
const KEPT_MS = 30 * 24 * 60 * 60 * 1000;
/** Storing takes a while, so it waits until the tap that brought the data has been answered. */
const STORE_AFTER_MS = 300;
const ANSWERED = { status: 'success', error: null, fetchFailureReason: null };

/** Each keystroke of a search is a query, and they would crowd out the lists themselves. */
function isSearch(key: QueryKey): boolean {
  return key[1] === 'search' || key.some((part) => (part as { q?: string } | null)?.q);
}

/** A refresh that failed leaves the last answer good, unless the record is gone or forbidden. */
function isKept({ queryKey, state }: Query): boolean {
  const isRefused = state.error !== null && !state.error.isWorthRetrying;
  return state.data !== undefined && !isRefused && !isSearch(queryKey);
}

function changesWhatIsKept(event: QueryCacheNotifyEvent): boolean {
  const answered = event.type === 'updated' && event.query.state.fetchStatus === 'idle';
  return (answered || event.type === 'removed') && !isSearch(event.query.queryKey);
}

function withFirstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, MOST_PAGES), pageParams: pageParams.slice(0, MOST_PAGES) };
}

/** The logo is fetched only once, so by its age it would be the first thing dropped. */
function freshness({ queryKey, state }: PersistedClient['clientState']['queries'][number]): number {
  return queryKey[1] === 'logo' ? Date.now() : state.dataUpdatedAt;
}

/** The most recently received data that fits. */
function serialize(cache: PersistedClient): string {
  const encoder = new TextEncoder();
  let room = MOST_BYTES;
  const queries = [...cache.clientState.queries]
    .sort((a, b) => freshness(b) - freshness(a))
    .map((query) => ({
      ...query,
      state: { ...query.state, ...ANSWERED, data: withFirstPages(query.state.data) },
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
  const store = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: userStorage,
      key: 'cache',
      serialize,
      throttleTime: 0,
    }),
    // Another release may expect other shapes.
    buster: Constants.expoConfig?.version,
  };
  // A damaged cache is dropped, and fills again.
  await persistQueryClientRestore({ ...store, maxAge: KEPT_MS }).catch(() => undefined);

  let timer: ReturnType<typeof setTimeout> | undefined;
  function save(): void {
    timer = undefined;
    void persistQueryClientSave({ ...store, dehydrateOptions: { shouldDehydrateQuery: isKept } });
  }
  const stopWatching = queryClient.getQueryCache().subscribe((event) => {
    if (changesWhatIsKept(event)) timer ??= setTimeout(save, STORE_AFTER_MS);
  });
  return () => {
    stopWatching();
    clearTimeout(timer);
  };
}
