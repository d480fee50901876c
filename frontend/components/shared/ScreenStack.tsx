import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

export const StackScreen = Stack.Screen;

/** Its children are `StackScreen` and the router's `Stack.Protected`. */
export function ScreenStack({ children }: { children: ReactNode }): ReactElement {
  return <Stack screenOptions={{ headerShown: false }}>{children}</Stack>;
}
