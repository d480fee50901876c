import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life, which runs the newest `handler`. It redraws nothing. */
export function useLatest<Args extends unknown[]>(
  handler: ((...args: Args) => unknown) | undefined,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => void latest.current?.(...args), []);
}
