import { createContext, use } from 'react';

export const DrawnAhead = createContext(false);

/** True in a screen that is drawn out of view, before anyone has opened it. */
export function useIsDrawnAhead(): boolean {
  return use(DrawnAhead);
}
