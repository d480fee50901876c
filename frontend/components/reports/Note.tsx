import type { ReactElement } from 'react';
import { Text } from '../ui/Text';

export function Note({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" tone="muted">
      {children}
    </Text>
  );
}
