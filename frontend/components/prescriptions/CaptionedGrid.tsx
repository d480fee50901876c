import type { PrescriptionValues } from '@optical-shop/domain/prescriptions';
import type { ReactElement } from 'react';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';
import { PrescriptionGrid } from './PrescriptionGrid';

interface Props {
  caption: string;
  values: PrescriptionValues;
}

/** A prescription to compare another with. */
export function CaptionedGrid({ caption, values }: Props): ReactElement {
  return (
    <Box role="group" aria-label={caption} className="gap-1.5">
      <Text variant="small" weight="semibold">
        {caption}
      </Text>
      <PrescriptionGrid values={values} />
    </Box>
  );
}
