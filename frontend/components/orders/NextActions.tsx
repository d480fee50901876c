import { isOpen, mayMove } from '@optical-shop/domain/order-status';
import type { Order } from '@optical-shop/domain/orders';
import { useState, type ReactElement } from 'react';
import { useOnline } from '../../context/connection';
import { useTranslation } from '../../context/wording';

import { useNavigate } from '../../hooks/navigation';
import { addresses } from '../../utils/addresses';
import { MoneyDialog } from '../payments/MoneyDialog';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';
import { DeliverDialog } from './DeliverDialog';
import { MarkReady } from './MarkReady';
import { SaleActions } from './SaleActions';
import { TellCustomerDialog } from './TellCustomerDialog';

/** What usually happens to an order next. Only what the status table allows is shown. */
export function NextActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const online = useOnline();

  const [dialog, setDialog] = useState<'deliver' | 'payment' | 'refund' | 'tell'>();
  const close = (): void => setDialog(undefined);
  const write = { quiet: true, className: 'grow' };
  // Money is the main action only once the order has no step left.
  const money = { ...write, kind: isOpen(order.status) ? 'outline' : 'solid' } as const;
  return (
    <>
      <Box className="flex-row flex-wrap gap-2">
        {mayMove(order.status, 'ready') && <MarkReady order={order} />}
        {mayMove(order.status, 'delivered') && (
          <SaveButton
            {...write}
            tone="emerald"
            icon="bag-check"
            label={t('orders.markDelivered')}
            onPress={() => setDialog('deliver')}
          />
        )}
        {order.balance > 0 && (
          <SaveButton
            {...money}
            tone="indigo"
            icon="cash"
            label={t('payments.payment.title')}
            onPress={() => setDialog('payment')}
          />
        )}
        {order.refund_due > 0 && (
          <SaveButton
            {...money}
            tone="amber"
            icon="arrow-undo"
            label={t('payments.refund.title')}
            onPress={() => setDialog('refund')}
          />
        )}
        <SaleActions order={order} />
        {!order.walk_in && (
          <Box className="shrink flex-row flex-wrap">
            {isOpen(order.status) && (
              <SaveButton
                quiet
                kind="plain"
                icon="create-outline"
                label={t('common.edit')}
                onPress={() => navigate(addresses.orderEditor({ edit: order.id }))}
              />
            )}
            <Button
              kind="plain"
              icon="chatbubble-outline"
              label={t('orders.tell.title')}
              onPress={() => setDialog('tell')}
            />
          </Box>
        )}
      </Box>
      {!online && (
        <Text variant="small" weight="semibold" tone="red">
          {t('common.offline.connectToSave')}
        </Text>
      )}
      {dialog === 'deliver' && <DeliverDialog order={order} onClose={close} />}
      {(dialog === 'payment' || dialog === 'refund') && (
        <MoneyDialog kind={dialog} order={order} onClose={close} />
      )}
      {dialog === 'tell' && <TellCustomerDialog order={order} onClose={close} />}
    </>
  );
}
