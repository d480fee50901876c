import type { ReactElement } from 'react';
import { Text } from '../ui/Text';

/** Keeps its size, since it has a fixed place. The reading and the table grow with the text size. */
export function AxisLabel({
  children,
  lines = 1,
}: {
  children: string;
  lines?: number;
}): ReactElement {
  return (
    <Text variant="caption" tone="muted" numberOfLines={lines} maxFontSizeMultiplier={1}>
      {children}
    </Text>
  );
}
