import type { ReactElement } from 'react';
import { useOnline } from '../../context/connection';
import { useTranslation } from '../../context/wording';
import { useSubmit } from '../../hooks/useSubmit';
import { Box } from './Box';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface Props extends Omit<ButtonProps, 'label'> {
  label?: string;
  /** Leaves out the reason while offline, where a neighbour already gives it. */
  quiet?: boolean;
}

/** The button of any write. It cannot be pressed offline, and says why. */
export function SaveButton({
  label,
  quiet,
  disabled,
  onPress,
  className = '',
  ...button
}: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const submit = useSubmit(disabled ? undefined : onPress);
  return (
    <Box className={`max-w-full gap-1 ${className}`}>
      <Button
        label={label ?? t('common.save')}
        disabled={disabled || !online}
        onPress={submit}
        {...button}
      />
      {!online && !quiet && (
        <Text variant="small" weight="semibold" tone="red" className="text-center">
          {t('common.offline.connectToSave')}
        </Text>
      )}
    </Box>
  );
}
