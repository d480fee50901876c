import { useDeferredValue, type ReactNode } from 'react';

/** Lets what is above it answer a tap at once, while its own content is drawn. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
