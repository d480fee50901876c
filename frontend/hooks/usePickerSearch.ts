import type { Page } from '@optical-shop/domain/fields';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { Topic } from './topics';
import { useDebounced } from './useDebounced';
import { awaitsAnswer, useLiveQuery } from './useLiveQuery';

export interface PickerSearch<Match> {
  matches: Match[];
  /** The matches answer an earlier text. */
  stale: boolean;
  query: UseQueryResult<Page<Match>>;
}

/** The first few records that answer what is being typed. */
export function usePickerSearch<Match>(
  topic: Topic,
  text: string,
  search: (filters: { q: string; limit: number }) => Promise<Page<Match>>,
  enabled: boolean,
): PickerSearch<Match> {
  const q = useDebounced(text.trim());
  const query = useLiveQuery([topic, 'search', 'picker', q], () => search({ q, limit: 8 }), {
    placeholderData: keepPreviousData,
    enabled: enabled && (q !== '' || text.trim() === ''),
  });
  const unanswered = !enabled || (query.isPlaceholderData && query.isPaused);
  return {
    matches: unanswered ? [] : (query.data?.items ?? []),
    stale: enabled && (q !== text.trim() || awaitsAnswer(query)),
    query,
  };
}
