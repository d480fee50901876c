import type { ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

interface Props {
  code: string;
  onAdd: () => void;
  onScanAgain: () => void;
  onClose: () => void;
}

export function UnknownCodeDialog({ code, onAdd, onScanAgain, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const footer = (
    <>
      {isOwner && <Button icon="add" label={t('scanning.unknown.add')} onPress={onAdd} />}
      <Button kind="outline" label={t('scanning.unknown.again')} onPress={onScanAgain} />
    </>
  );
  return (
    <Dialog title={t('scanning.unknown.title')} onClose={onClose} footer={footer}>
      <Text variant="heading" figure numberOfLines={4} selectable>
        {code}
      </Text>
      <Text>{t(isOwner ? 'scanning.unknown.forOwner' : 'scanning.unknown.forStaff')}</Text>
    </Dialog>
  );
}
