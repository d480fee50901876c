import { useDeferredValue, type ReactNode } from 'react';

/** Lets the figures above it answer a tap at once, while the charts and tables are drawn. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
