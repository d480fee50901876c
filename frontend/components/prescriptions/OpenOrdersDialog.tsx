import type { OrderSummary } from '@optical-shop/domain/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useFollowPrescription } from '../../hooks/orders';
import { showToast } from '../../services/toasts';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SwitchField } from '../ui/SwitchField';

interface Props {
  orders: OrderSummary[];
  onClose: () => void;
}

/** After a correction: which of the open orders take the new values. */
export function OpenOrdersDialog({ orders, onClose }: Props): ReactElement {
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
      {orders.map(({ id, order_no, status }) => (
        <SwitchField
          key={id}
          label={order_no}
          hint={status === 'ready' ? t('prescriptions.openOrders.readyNote') : undefined}
          value={!kept[id]}
          onChange={(update) => setKept({ ...kept, [id]: !update })}
        />
      ))}
    </ConfirmDialog>
  );
}
