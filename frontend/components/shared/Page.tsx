import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** A padded column that scrolls, and stays readable on a very wide screen. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} className="flex-1">
      <View className="w-full max-w-5xl gap-3 self-center p-4">{children}</View>
    </ScrollView>
  );
}
