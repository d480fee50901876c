import { useState, type ReactElement } from 'react';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { PinDialog } from './PinDialog';

export function PinCard({ className }: { className: string }): ReactElement | null {
  const { t } = useTranslation();
  const { me } = useAccount();
  const [choosing, setChoosing] = useState(false);
  if (!me?.shop_has_shared_devices) return null;
  return (
    <Card title={t('sharing.pin.label')} className={className}>
      <Text variant="small" tone="muted">
        {t('sharing.pin.hint')} {t('sharing.pin.goesWithPassword')}
      </Text>
      <Button
        kind="outline"
        icon="keypad-outline"
        label={t(me.has_pin ? 'sharing.pin.change' : 'sharing.pin.choose')}
        onPress={() => setChoosing(true)}
      />
      {choosing && <PinDialog onClose={() => setChoosing(false)} />}
    </Card>
  );
}
