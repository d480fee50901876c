import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Box } from './Box';

const WRAPS_FROM = 600;
const ROW = { gap: 8, paddingHorizontal: 16 };
const TO_THE_EDGES = { marginHorizontal: -16, flexGrow: 0 };

export function useChipsSlide(): boolean {
  return useWindowDimensions().width < WRAPS_FROM;
}

/** Filters above a list. On a phone they slide sideways, and leave the height to the list. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  if (!useChipsSlide()) return <Box className="flex-row flex-wrap gap-2">{children}</Box>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={TO_THE_EDGES}
      contentContainerStyle={ROW}
    >
      {children}
    </ScrollView>
  );
}
