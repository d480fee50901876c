import { useEffect } from 'react';
import { holdPage } from '../services/browser-history';
import type { BackGuard } from './useBackGuard';
import { useLatest } from './useLatest';

/** Oldest first, so the last is on top. */
const layers = new Set<() => void>();

const askTopLayer = (): void => [...layers].at(-1)?.();

/** While anything in view holds typed text, Back stays on the page and goes to what is on top. */
export function useBackGuard({ dirty, shown, onBack }: BackGuard): void {
  const layer = useLatest(onBack);
  useEffect(() => {
    if (!shown) return;
    layers.add(layer);
    return () => void layers.delete(layer);
  }, [shown, layer]);
  useEffect(() => (dirty && shown ? holdPage(askTopLayer) : undefined), [dirty, shown]);
}
