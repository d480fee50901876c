import { useEffect } from 'react';
import { useLatest } from './useLatest';

export function useKeyPresses(onKey: (key: string) => void): void {
  const hear = useLatest(({ key, repeat }: KeyboardEvent) => repeat || onKey(key));
  useEffect(() => {
    window.addEventListener('keydown', hear, { capture: true });
    return () => window.removeEventListener('keydown', hear, { capture: true });
  }, [hear]);
}
