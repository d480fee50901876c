import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsInView } from '../context/in-view';
import type { TopicKey } from './topics';

const POLL_EVERY_MS = 15_000;

/** A screen in view keeps up with other devices. One out of view asks nothing until it returns. */
export function useLiveOptions(): { subscribed: boolean; refetchInterval: number } {
  return { subscribed: useIsInView(), refetchInterval: POLL_EVERY_MS };
}

export function useLiveQuery<Data>(
  queryKey: TopicKey,
  queryFn: () => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  return useQuery<Data>({ queryKey, queryFn, ...useLiveOptions(), ...options });
}

/** True until the server has answered this very search: a stored answer may hold old prices. */
export function awaitsAnswer(query: UseQueryResult<unknown>): boolean {
  const isRechecking = query.isFetching && !query.isFetchedAfterMount;
  return query.isPlaceholderData || query.isPending || isRechecking;
}
