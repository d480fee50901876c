import type { ReactElement, ReactNode } from 'react';
import { tones, type Tone } from '../../constants/theme';
import { Box } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = {
  red: 'alert-circle',
  amber: 'warning',
  emerald: 'checkmark-circle',
};

interface Props {
  message: string;
  tone?: Tone;
  /** What can be done about it. */
  children?: ReactNode;
  className?: string;
}

export function Notice({ message, tone = 'red', children, className = '' }: Props): ReactElement {
  return (
    <Box
      role={tone === 'red' || tone === 'amber' ? 'alert' : 'status'}
      className={`gap-3 rounded-xl p-3 ${className}`}
      style={{ backgroundColor: tones[tone].soft }}
    >
      <Box className="flex-row gap-2">
        <Icon name={ICONS[tone] ?? 'information-circle'} tone={tone} />
        <Text variant="small" tone={tone} className="flex-1">
          {message}
        </Text>
      </Box>
      {children}
    </Box>
  );
}
