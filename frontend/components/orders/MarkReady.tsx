import type { Order } from '@optical-shop/domain/orders';
import { hasOpenFailure } from '@optical-shop/domain/pairs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useMoveOrder } from '../../hooks/orders';
import { CheckDialog } from '../pairs/CheckDialog';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SaveButton } from '../ui/SaveButton';

/** One tap, with the check beside it for those who want one. */
export function MarkReady({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'check' | 'failed'>();
  const close = (): void => setDialog(undefined);
  const move = useMoveOrder(order.id, close);
  const markReady = (): void => move.run({ to: 'ready' });
  const { prescription, pairs } = order;
  const look = { quiet: true, className: 'grow', tone: 'violet' } as const;
  return (
    <>
      <SaveButton
        {...look}
        icon="glasses"
        label={t('orders.markReady')}
        busy={move.pending}
        onPress={() => (pairs.some(hasOpenFailure) ? setDialog('failed') : markReady())}
      />
      {prescription && pairs.length > 0 && (
        <SaveButton
          {...look}
          kind="outline"
          label={t('course.check.action')}
          onPress={() => setDialog('check')}
        />
      )}
      {dialog === 'check' && prescription && (
        <CheckDialog order={order} written={prescription} onClose={close} />
      )}
      {dialog === 'failed' && (
        <ConfirmDialog
          tone="amber"
          title={t('course.check.failed')}
          message={t('course.check.undecided')}
          confirmLabel={t('orders.markReady')}
          busy={move.pending}
          onConfirm={markReady}
          onClose={close}
        />
      )}
    </>
  );
}
