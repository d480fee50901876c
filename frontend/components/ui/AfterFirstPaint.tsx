import { useDeferredValue, type ReactNode } from 'react';

/**
 * Lets what is above it answer a tap at once, while its own content is drawn. Steady typing holds
 * that back, so what a key does must not depend on the content.
 */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
