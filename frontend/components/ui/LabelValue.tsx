import type { ReactElement } from 'react';
import type { InkTone } from '../../constants/theme';
import { Box } from './Box';
import { Text } from './Text';

interface Props {
  label: string;
  value: string | number;
  tone?: InkTone;
  strong?: boolean;
  testID?: string;
}

export function LabelValue({ label, value, tone, strong, testID }: Props): ReactElement {
  return (
    <Box accessible testID={testID} className="flex-row items-baseline justify-between gap-4">
      <Text
        variant={strong ? 'row' : 'small'}
        tone={strong ? undefined : 'muted'}
        className="max-w-[60%]"
      >
        {label}
      </Text>
      <Text variant={strong ? 'heading' : 'body'} tone={tone} figure className="flex-1 text-right">
        {value}
      </Text>
    </Box>
  );
}
