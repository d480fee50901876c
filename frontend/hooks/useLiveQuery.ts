import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router/react-navigation';
import { startTransition, useEffect, useState } from 'react';
import type { TopicKey } from './topics';

const POLL_EVERY_MS = 15_000;

/** `useIsFocused`, a moment late: a tap on a tab first shows the screen as it was left. */
function useInView(): boolean {
  const navigation = useNavigation();
  const [inView, setInView] = useState(navigation.isFocused);
  useEffect(() => {
    const follow = (): void => startTransition(() => setInView(navigation.isFocused()));
    const listeners = [
      navigation.addListener('focus', follow),
      navigation.addListener('blur', follow),
    ];
    return () => listeners.forEach((stop) => stop());
  }, [navigation]);
  return inView;
}

/** A screen in view keeps up with other devices. One out of view asks nothing until it returns. */
export function useLiveOptions(): { subscribed: boolean; refetchInterval: number } {
  return { subscribed: useInView(), refetchInterval: POLL_EVERY_MS };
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
