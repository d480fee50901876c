import { isOpen } from '@optical-shop/domain/order-status';
import type { ListedOrder, OrderSummary } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { CourseBadge } from '../pairs/LabBadges';
import { PayerOwes } from '../payers/PayerOwes';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { DueNote } from './DueNote';
import { StatusBadge } from './StatusBadge';

interface Props {
  order: OrderSummary & Partial<Pick<ListedOrder, 'goods'>>;
  onPress: () => void;
  selected?: boolean;
}

/** Answers "are my glasses ready?" by itself: status, due date and what is left to pay. */
export function OrderCard({ order, onPress, selected }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useShopFormat();
  return (
    <Card dense onPress={onPress} selected={selected} className="gap-0.5" testID="order-card">
      <Box className="flex-row items-center justify-between gap-3">
        <Text
          variant="small"
          weight="semibold"
          tone="muted"
          figure
          className="max-w-[60%] shrink-0"
        >
          {order.order_no}
        </Text>
        <Box className="shrink flex-row flex-wrap justify-end gap-1">
          <CourseBadge order={order} />
          <StatusBadge status={order.status} />
        </Box>
      </Box>
      <Box className="flex-row justify-between gap-3">
        <Text variant="row" numberOfLines={2} className="flex-1">
          {order.customer_name}
        </Text>
        <Text variant="row" tone={order.status === 'cancelled' ? 'muted' : 'emerald'} figure>
          {money(order.total)}
        </Text>
      </Box>
      {order.goods && (
        <Text variant="small" tone="muted" numberOfLines={1}>
          {order.goods.join(', ')}
        </Text>
      )}
      <Box className="flex-row flex-wrap justify-between gap-x-3">
        {isOpen(order.status) || order.customer_balance > 0 ? (
          <DueNote due={order.due_date} />
        ) : (
          <Text variant="small" tone="muted">
            {day(order.day)}
          </Text>
        )}
        <WhatIsOwed order={order} />
      </Box>
      {order.prescription_changed && (
        <Badge tone="amber" label={t('orders.prescriptionChanged.title')} />
      )}
    </Card>
  );
}

function WhatIsOwed({ order }: { order: OrderSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  if (order.refund_due > 0) {
    return (
      <Text variant="small" weight="semibold" tone="amber" figure>
        {t('orders.refundDue')} {money(order.refund_due)}
      </Text>
    );
  }
  if (order.payer_balance > 0 && order.customer_balance === 0) return <PayerOwes order={order} />;
  if (order.balance > 0)
    return (
      <Text variant="small" weight="semibold" figure>
        {t('orders.balance')} {money(order.customer_balance)}
      </Text>
    );
  return order.status === 'cancelled' ? null : (
    <Text variant="small" tone="muted">
      {order.returned > 0
        ? t('orders.returnedAmount', { amount: money(order.returned) })
        : t('orders.paid')}
    </Text>
  );
}
