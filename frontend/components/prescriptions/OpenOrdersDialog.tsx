import type { OrderSummary } from '@optical-shop/domain/orders';
import type { PrescriptionValues } from '@optical-shop/domain/prescriptions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useFollowPrescription, useOrder } from '../../hooks/orders';
import { showToast } from '../../services/toasts';
import { Box } from '../ui/Box';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SwitchField } from '../ui/SwitchField';
import { CaptionedGrid } from './CaptionedGrid';

interface Props {
  orders: OrderSummary[];
  corrected: PrescriptionValues;
  onClose: () => void;
}

/** After a correction: which of the open orders take the new values. */
export function OpenOrdersDialog({ orders, corrected, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [kept, setKept] = useState<Partial<Record<string, boolean>>>({});
  const updatesAny = orders.some(({ id }) => !kept[id]);
  const settle = useFollowPrescription(() => {
    onClose();
    if (updatesAny) showToast(t('prescriptions.openOrders.done'));
  });
  return (
    <ConfirmDialog
      tone="blue"
      title={t('prescriptions.openOrders.title')}
      message={t('prescriptions.openOrders.message')}
      cancelLabel={t('prescriptions.openOrders.later')}
      confirmLabel={t(
        updatesAny ? 'prescriptions.openOrders.confirm' : 'prescriptions.openOrders.keep',
      )}
      busy={settle.pending}
      onConfirm={() => settle.run(orders.map(({ id }) => ({ id, update: !kept[id] })))}
      onClose={onClose}
    >
      <CaptionedGrid caption={t('prescriptions.openOrders.corrected')} values={corrected} />
      {orders.map(({ id, order_no, status }) => (
        <Box key={id} className="gap-1">
          <SwitchField
            label={order_no}
            hint={status === 'ready' ? t('prescriptions.openOrders.readyNote') : undefined}
            value={!kept[id]}
            onChange={(update) => setKept({ ...kept, [id]: !update })}
          />
          <HeldValues orderId={id} />
        </Box>
      ))}
    </ConfirmDialog>
  );
}

/** Each order has a copy of its own, which may be older than the last correction. */
function HeldValues({ orderId }: { orderId: string }): ReactElement | null {
  const { t } = useTranslation();
  const values = useOrder(orderId).data?.prescription;
  if (!values) return null;
  return <CaptionedGrid caption={t('prescriptions.openOrders.held')} values={values} />;
}
