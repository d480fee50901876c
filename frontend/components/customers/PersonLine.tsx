import { withoutTitle } from '@optical-shop/domain/doctors';
import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { Avatar } from '../ui/Avatar';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';

interface Props {
  name: string;
  detail?: string | null;
  tone?: Tone;
  /** At the head of their own page, where nothing is cut short. */
  heading?: boolean;
  children?: ReactNode;
}

export function PersonLine({ name, detail, tone, heading, children }: Props): ReactElement {
  const numberOfLines = heading ? undefined : 2;
  return (
    <Box className="flex-row items-center gap-3">
      <Avatar name={withoutTitle(name)} tone={tone} />
      <Box className="flex-1">
        <Text variant={heading ? 'heading' : 'row'} heading={heading} numberOfLines={numberOfLines}>
          {name}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted" numberOfLines={numberOfLines} selectable={heading}>
            {detail}
          </Text>
        ) : null}
      </Box>
      {children}
    </Box>
  );
}
