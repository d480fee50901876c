import type { Order } from '@optical-shop/domain/orders';
import { refundShares } from '@optical-shop/domain/totals';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useMoveOrder, useOrder } from '../../hooks/orders';
import { useShopFormat } from '../../hooks/useShopFormat';
import { MoneyDialog } from '../payments/MoneyDialog';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';

/** What stands between an order and a plain hand-over. A payer's money does not. */
const standingOf = (order: Order): 'payment' | 'refund' | 'settled' =>
  order.customer_balance > 0 ? 'payment' : refundShares(order).customer > 0 ? 'refund' : 'settled';

interface Props {
  order: Order;
  onClose: () => void;
}

/** Always asks: delivery cannot be undone, and its button appears where "Mark ready" just was. */
export function DeliverDialog({ order: listed, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  // Asks the server afresh as the dialog opens.
  const order = useOrder(listed.id).data ?? listed;
  const move = useMoveOrder(order.id, onClose);
  /** The order as it was shown when the person chose to settle it first. */
  const [settling, setSettling] = useState<Order>();
  const standing = standingOf(order);
  const isPlain = standing === 'settled' && !order.prescription_changed;
  const words = {
    name: order.customer_name,
    amount: money(order.customer_balance + refundShares(order).customer),
  };

  function deliver(
    { balance, customer_balance, refund_due, prescription_changed }: Order,
    settled = 0,
  ): void {
    const less = (open: number): number => Math.max(open - settled, 0);
    const seen = {
      balance: less(balance),
      customer_balance: less(customer_balance),
      refund_due: less(refund_due),
      prescription_changed,
    };
    move.run({ to: 'delivered', seen });
  }

  const kind = settling?.refund_due ? 'refund' : 'payment';
  return (
    <Dialog
      title={t('orders.markDelivered')}
      onClose={onClose}
      footer={
        <>
          {standing !== 'settled' && (
            <SaveButton
              quiet
              tone="indigo"
              label={t(`orders.deliver.${standing}.first`, words)}
              onPress={() => setSettling(order)}
            />
          )}
          <SaveButton
            kind={isPlain ? 'solid' : 'outline'}
            tone="emerald"
            label={t(`orders.deliver.${standing}.confirm`)}
            busy={move.pending}
            onPress={() => deliver(order)}
          />
        </>
      }
    >
      {move.refusal?.code === 'changed_meanwhile' && (
        <Notice message={t('orders.deliver.changed')} />
      )}
      {order.prescription_changed && (
        <Notice tone="amber" message={t('orders.deliver.prescriptionChanged')} />
      )}
      <Text>{t(`orders.deliver.${standing}.message`, words)}</Text>
      {settling && (
        <MoneyDialog
          customerOnly
          kind={kind}
          order={order}
          saveLabel={t(`orders.deliver.${kind}.andDeliver`)}
          onSaved={(amount) => deliver(settling, amount)}
          onClose={() => setSettling(undefined)}
        />
      )}
    </Dialog>
  );
}
