import { useEffect, useEffectEvent, useState } from 'react';
import { useDebounced } from './useDebounced';

/** The text of a search box whose search lives in the address: typed at once, searched after a pause. */
export function useSearchText(
  inAddress: string | undefined,
  onSearch: (q: string | undefined) => void,
  pauseMs?: number,
): [text: string, setText: (text: string) => void] {
  const searched = inAddress ?? '';
  const [text, setText] = useState(searched);
  const settled = useDebounced(text, pauseMs);
  const [seen, setSeen] = useState(searched);
  if (seen !== searched) {
    setSeen(searched);
    // A link or Back changed the address; our own search arriving must not undo later typing.
    if (searched !== settled) setText(searched);
  }
  const search = useEffectEvent((q: string) => {
    if (q !== searched) onSearch(q || undefined);
  });
  useEffect(() => search(settled), [settled]);
  return [text, setText];
}
