import type { Page } from '@optical-shop/domain/fields';
import { searchWords } from '@optical-shop/domain/folding';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { Topic } from './topics';
import { useDebounced } from './useDebounced';
import { awaitsAnswer, useLiveQuery } from './useLiveQuery';

export interface PickerSearch<Match> {
  matches: Match[];
  /** The matches answer an earlier text. */
  stale: boolean;
  query: UseQueryResult<Match[]>;
}

const FETCHED = 40;
const SHOWN = 8;

/** For "mar", María comes before Amara. */
function bestFirst<Match extends { name: string }>(matches: Match[], q: string): Match[] {
  const sought = searchWords(q);
  const wordsBegun = ({ name }: Match): number =>
    sought.filter((start) => searchWords(name).some((word) => word.startsWith(start))).length;
  return matches
    .map((match) => ({ match, score: wordsBegun(match) }))
    .sort((one, other) => other.score - one.score)
    .slice(0, SHOWN)
    .map(({ match }) => match);
}

/** The first few records that answer what is being typed. */
export function usePickerSearch<Match extends { name: string }>(
  topic: Topic,
  text: string,
  search: (filters: { q: string; limit: number }) => Promise<Page<Match>>,
  enabled: boolean,
): PickerSearch<Match> {
  const q = useDebounced(text.trim());
  const query = useLiveQuery(
    [topic, 'search', 'picker', q],
    async () => bestFirst((await search({ q, limit: FETCHED })).items, q),
    {
      placeholderData: keepPreviousData,
      enabled: enabled && (q !== '' || text.trim() === ''),
    },
  );
  const unanswered = !enabled || (query.isPlaceholderData && query.isPaused);
  return {
    matches: unanswered ? [] : (query.data ?? []),
    stale: enabled && (q !== text.trim() || awaitsAnswer(query)),
    query,
  };
}
