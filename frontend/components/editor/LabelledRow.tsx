import type { ReactElement, ReactNode } from 'react';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  children: ReactNode;
}

/** Fields with their label at the left, which spares the order a row. They name themselves too. */
export function LabelledRow({ label, children }: Props): ReactElement {
  return (
    <Box className="flex-row items-start gap-2">
      <Box className="min-h-12 w-24 justify-center">
        <Text variant="small" weight="semibold" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Box>
      {children}
    </Box>
  );
}
