import type { Page } from '@optical-shop/domain/fields';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import type { TopicKey } from './topics';
import { useLiveOptions } from './useLiveQuery';

/** Refreshing asks for every loaded page again, so a list scrolled further is not polled. */
const POLLED_PAGES = 4;

export interface Paged<Item> {
  items: Item[];
  /** Changes when the rows are those of another search or filter. */
  shownKey: string;
  isSearch: boolean;
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
}

interface PagedQuery<Item> {
  queryKey: TopicKey;
  queryFn: (asked: { pageParam: string }) => Promise<Page<Item>>;
  initialPageParam: string;
  getNextPageParam: (page: Page<Item>) => string | null;
}

export function pagedQuery<Item>(
  queryKey: TopicKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): PagedQuery<Item> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.next_cursor,
  };
}

export function usePagedList<Item>(
  queryKey: TopicKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  options?: { enabled?: boolean },
): Paged<Item> {
  const { subscribed, refetchInterval } = useLiveOptions();
  const query = useInfiniteQuery({
    ...pagedQuery(queryKey, fetchPage),
    placeholderData: keepPreviousData,
    subscribed,
    refetchInterval: ({ state }) =>
      (state.data?.pages.length ?? 0) <= POLLED_PAGES && refetchInterval,
    ...options,
  });
  // Offline, the rows of the last search would stay for good, under another search's name.
  const pages = query.isPlaceholderData && query.isPaused ? undefined : query.data?.pages;
  const items = pages?.flatMap((page) => page.items) ?? [];
  const key = hashKey(queryKey);
  const [shownKey, setShownKey] = useState(key);
  if (shownKey !== key && !query.isPlaceholderData) setShownKey(key);
  return { items, shownKey, isSearch: queryKey[1] === 'search', query };
}

/** The row of a list that has answered with exactly one. */
export function onlyItemOf<Item>({ items, query }: Paged<Item>): Item | undefined {
  return items.length === 1 && !query.isPlaceholderData ? items[0] : undefined;
}
