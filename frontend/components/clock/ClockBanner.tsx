import { areFarApart } from '@optical-shop/domain/clock';
import { useState, type ReactElement } from 'react';
import { useAccount, useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useClock, useConfirmClock } from '../../hooks/upkeep';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';

/** Heads every screen while the server's day is in doubt. */
export function ClockBanner(): ReactElement | null {
  return useAccount().me?.shop ? <DoubtedDay /> : null;
}

function DoubtedDay(): ReactElement | null {
  const { t } = useTranslation();
  const { day } = useShopFormat();
  const isOwner = useIsOwner();
  const clock = useClock();
  if (!clock || !(clock.writes_held || areFarApart(clock.today, clock.device_today))) return null;

  const days = {
    server: day(clock.today),
    device: day(clock.device_today),
    newest: day(clock.newest_entry_on),
  };
  if (!clock.writes_held) {
    return <Notice tone="amber" message={t('upkeep.clock.apart', days)} className="mx-4 mt-3" />;
  }
  const advice = t(isOwner ? 'upkeep.clock.ownerAdvice' : 'upkeep.clock.staffAdvice');
  return (
    <Notice message={`${t('upkeep.clock.held', days)} ${advice}`} className="mx-4 mt-3">
      {isOwner && <ConfirmDay key={clock.today} today={clock.today} days={days} />}
    </Notice>
  );
}

interface ConfirmProps {
  today: string;
  days: { server: string; device: string };
}

function ConfirmDay({ today, days }: ConfirmProps): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const confirm = useConfirmClock(() => setAsking(false));
  return (
    <>
      <Button
        kind="outline"
        tone="red"
        label={t('upkeep.clock.confirm')}
        onPress={() => setAsking(true)}
        className="self-start"
      />
      {asking && (
        <ConfirmDialog
          title={t('upkeep.clock.question', days)}
          message={t('upkeep.clock.consequence', days)}
          confirmLabel={t('upkeep.clock.yes')}
          busy={confirm.pending}
          onConfirm={() => confirm.run(today)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
