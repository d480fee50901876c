import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useIsPhone } from '../../hooks/useWide';
import { Box } from './Box';

const ROW = { gap: 8, paddingHorizontal: 16 };
const TO_THE_EDGES = { marginHorizontal: -16, flexGrow: 0 };

/** Filters above a list. On a phone they slide sideways, and leave the height to the list. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  if (!useIsPhone()) return <Box className="flex-row flex-wrap gap-2">{children}</Box>;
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
