import type { ReactElement } from 'react';
import { tones, type Tone } from '../../constants/theme';
import { Box } from './Box';
import { Text } from './Text';

export function Badge({ label, tone = 'gray' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <Box className="flex-row">
      <Box className="shrink rounded-2xl px-2.5 py-1" style={{ backgroundColor: tones[tone].soft }}>
        <Text variant="caption" weight="semibold" tone={tone}>
          {label}
        </Text>
      </Box>
    </Box>
  );
}
