import { useEffectEvent, useLayoutEffect } from 'react';
import { useIsDrawnAhead } from '../context/drawn-ahead';

/** Runs once, before the screen is first seen. One that was drawn ahead has been mounted for long. */
export function useOnOpening(work: () => void): void {
  const ahead = useIsDrawnAhead();
  const run = useEffectEvent(work);
  useLayoutEffect(() => {
    if (!ahead) run();
  }, [ahead]);
}
