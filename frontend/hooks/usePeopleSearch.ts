import { useListParams } from './useScreenParams';
import { useSearchText } from './useSearchText';

/** A change of address draws the navigators again, so it waits until the results are in view. */
const ADDRESS_AFTER_MS = 400;

export interface PeopleSearchText {
  text: string;
  setText: (text: string) => void;
  /** What the list is asked for. */
  q: string | undefined;
}

export const queryOf = (text: string): string | undefined => text.trim().slice(0, 100) || undefined;

/** The search above customers or doctors. The server is asked at once, and the address follows. */
export function usePeopleSearch(): PeopleSearchText {
  const [params, setParams] = useListParams('customers');
  const [text, setText] = useSearchText(params.q, (q) => setParams({ q }), ADDRESS_AFTER_MS);
  return { text, setText, q: queryOf(text) };
}
