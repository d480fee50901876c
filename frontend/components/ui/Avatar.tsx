import type { ReactElement } from 'react';
import { tones, type Tone } from '../../constants/theme';
import { Box } from './Box';
import { Text } from './Text';

export function Avatar({ name, tone = 'blue' }: { name: string; tone?: Tone }): ReactElement {
  const [initial] = name.trim().toUpperCase();
  return (
    <Box
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full"
      style={{ backgroundColor: tones[tone].soft }}
    >
      <Text variant="row" weight="bold" tone={tone}>
        {initial}
      </Text>
    </Box>
  );
}
