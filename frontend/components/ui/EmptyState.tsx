import type { ReactElement } from 'react';
import { Box } from './Box';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, action }: Props): ReactElement {
  return (
    <Box className="grow items-center justify-center gap-2 px-6 py-12">
      <Icon name={icon} size={64} tone="faint" />
      <Text variant="row" className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text variant="small" tone="muted" className="max-w-sm text-center">
          {hint}
        </Text>
      ) : null}
      {action && <Button className="mt-2" {...action} />}
    </Box>
  );
}
