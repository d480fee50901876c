import type { Order } from '@optical-shop/domain/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useMoveOrder } from '../../hooks/orders';
import { useShopFormat } from '../../hooks/useShopFormat';
import { MoneyDialog } from '../payments/MoneyDialog';
import { Dialog } from '../ui/Dialog';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';

/** Always asks: delivery cannot be undone, and its button appears where "Mark ready" just was. */
export function DeliverDialog({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const balance = useShopFormat().money(order.balance);
  const move = useMoveOrder(order.id, onClose);
  const [isPaying, setPaying] = useState(false);
  const deliver = (): void => move.run('delivered');
  const owes = order.balance > 0;
  return (
    <Dialog
      title={t('orders.markDelivered')}
      onClose={onClose}
      footer={
        <>
          {owes && (
            <SaveButton
              quiet
              tone="indigo"
              label={t('orders.deliver.takeFirst', { balance })}
              onPress={() => setPaying(true)}
            />
          )}
          <SaveButton
            kind={owes ? 'outline' : 'solid'}
            tone="emerald"
            label={t(owes ? 'orders.deliver.unpaid' : 'orders.deliver.confirm')}
            busy={move.pending}
            onPress={deliver}
          />
        </>
      }
    >
      <Text>
        {t(owes ? 'orders.deliver.owes' : 'orders.deliver.settled', {
          name: order.customer_name,
          balance,
        })}
      </Text>
      {isPaying && (
        <MoneyDialog
          kind="payment"
          order={order}
          saveLabel={t('orders.deliver.payAndDeliver')}
          onSaved={deliver}
          onClose={() => setPaying(false)}
        />
      )}
    </Dialog>
  );
}
