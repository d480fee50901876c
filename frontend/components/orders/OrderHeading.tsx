import { isOpen } from '@optical-shop/domain/order-status';
import type { Order } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';
import { PayerOwes } from '../payers/PayerOwes';
import { Avatar } from '../ui/Avatar';
import { Box, Tappable } from '../ui/Box';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { DueNote } from './DueNote';
import { NextActions } from './NextActions';
import { StatusBadge } from './StatusBadge';

export function OrderHeading({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { day } = useShopFormat();
  const navigate = useNavigate();
  return (
    <Card className="gap-3">
      <Box className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Text variant="heading" heading figure className="shrink">
          {order.order_no}
        </Text>
        <StatusBadge status={order.status} />
        <Box className="grow" />
        {isOpen(order.status) ? (
          <DueNote due={order.due_date} />
        ) : (
          <Text variant="small" tone="muted">
            {order.balance > 0
              ? t('orders.dueOn', { day: day(order.due_date) })
              : t('customers.bought.ordered', { day: day(order.day) })}
          </Text>
        )}
      </Box>
      <Box className="flex-row flex-wrap items-center gap-3">
        <Tappable
          role="link"
          disabled={order.walk_in}
          onPress={() => navigate(addresses.customers({ id: order.customer_id }))}
          className="min-h-11 shrink grow flex-row items-center gap-3 rounded-lg active:bg-gray-100"
        >
          <Avatar name={order.customer_name} />
          <Box className="shrink">
            <Text variant="row" tone={order.walk_in ? undefined : 'blue'}>
              {order.customer_name}
            </Text>
            <Text variant="small" tone="muted">
              {order.customer_phone}
            </Text>
          </Box>
        </Tappable>
        <Owed order={order} />
      </Box>
      <NextActions order={order} />
    </Card>
  );
}

function Owed({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const isRefund = order.refund_due > 0;
  const amount = order.customer_balance + order.refund_due;
  return (
    <Box accessible testID="order-owed" className="ml-auto max-w-full items-end">
      <Text variant="caption" tone="muted">
        {t(
          isRefund
            ? 'orders.refundDue'
            : order.payer_balance > 0
              ? 'payers.customerOwes'
              : 'orders.balance',
        )}
      </Text>
      <Text
        variant="heading"
        figure
        tone={amount === 0 ? 'emerald' : isRefund ? 'amber' : undefined}
      >
        {money(amount)}
      </Text>
      <PayerOwes order={order} />
    </Box>
  );
}
