import type { ReactElement, ReactNode } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import type { Miss } from '../../hooks/useCodeReader';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

interface Props {
  misses: Miss[];
  onAdd: (code: string) => void;
  onScanAgain: () => void;
  onClose: () => void;
  /** What became of the scans since. */
  children?: ReactNode;
}

/** Every scan that came to nothing since it was last closed. */
export function UnknownCodeDialog(props: Props): ReactElement {
  const { misses, onAdd, onScanAgain, onClose, children } = props;
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const allUnknown = misses.every(({ reason }) => !reason);
  return (
    <Dialog
      title={t(allUnknown ? 'scanning.unknown.title' : 'scanning.notTaken')}
      onClose={onClose}
      footer={<Button kind="outline" label={t('scanning.unknown.again')} onPress={onScanAgain} />}
    >
      {misses.map(({ code, reason }) => (
        <Box key={code} className="gap-2">
          <Text variant="heading" figure numberOfLines={4} selectable>
            {code}
          </Text>
          <Text>
            {reason ?? t(isOwner ? 'scanning.unknown.forOwner' : 'scanning.unknown.forStaff')}
          </Text>
          {isOwner && !reason && (
            <Button icon="add" label={t('scanning.unknown.add')} onPress={() => onAdd(code)} />
          )}
        </Box>
      ))}
      {children}
    </Dialog>
  );
}
