import { useState, type ReactElement } from 'react';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PinDialog } from './PinDialog';

/** For someone who is on a shared device and has no PIN. */
export function PinOffer(): ReactElement {
  const { t } = useTranslation();
  const { me } = useAccount();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      {me?.device_id && !me.has_pin ? (
        <Notice tone="blue" message={t('sharing.pin.offer')}>
          <Button
            label={t('sharing.pin.choose')}
            onPress={() => setChoosing(true)}
            className="self-start"
          />
        </Notice>
      ) : null}
      {choosing && <PinDialog onClose={() => setChoosing(false)} />}
    </>
  );
}
