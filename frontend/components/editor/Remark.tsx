import type { ReactElement } from 'react';
import { Box } from '../ui/Box';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Something to look at before saving, which does not stop the save. */
export function Remark({ text }: { text: string }): ReactElement {
  return (
    <Box role="status" className="flex-row gap-1">
      <Icon name="warning" size={18} tone="amber" />
      <Text variant="small" tone="amber" className="flex-1">
        {text}
      </Text>
    </Box>
  );
}
