import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { Box } from './Box';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { SaveButton } from './SaveButton';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  busy?: boolean;
  tone?: Tone;
  /** False when confirming sends nothing, and so works offline. */
  writes?: boolean;
}

export function ConfirmDialog({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  busy,
  tone = 'red',
  writes = true,
}: Props): ReactElement {
  const { t } = useTranslation();
  const Confirm = writes ? SaveButton : Button;
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <Box className="flex-row flex-wrap items-start gap-3">
          <Button
            kind="outline"
            tone="gray"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
            className="min-w-[40%] grow"
          />
          <Confirm
            tone={tone}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
            className="min-w-[40%] grow"
          />
        </Box>
      }
    >
      {message || children ? (
        <>
          {message ? <Text>{message}</Text> : null}
          {children}
        </>
      ) : null}
    </Dialog>
  );
}
