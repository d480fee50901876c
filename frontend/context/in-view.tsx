import { useIsFocused } from 'expo-router';
import { createContext, use, useDeferredValue, type ReactElement, type ReactNode } from 'react';

const InView = createContext(true);

/** Goes around a screen. */
export function InViewProvider({ children }: { children: ReactNode }): ReactElement {
  return <InView value={useDeferredValue(useIsFocused())}>{children}</InView>;
}

/** `useIsFocused`, a moment late: a tap first shows a screen as it was left. */
export function useIsInView(): boolean {
  return use(InView);
}
