import type { OrderSummary } from '@optical-shop/domain/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { Owing } from '../../hooks/payments';
import { useNavigate } from '../../hooks/navigation';
import { useShopFormat } from '../../hooks/useShopFormat';
import type { MoneyKind } from '../../services/api/payments';
import { addresses } from '../../utils/addresses';
import { DueNote } from '../orders/DueNote';
import { StatusBadge } from '../orders/StatusBadge';
import { PayerOwes } from '../payers/PayerOwes';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { LabelValue } from '../ui/LabelValue';
import { PagedList } from '../ui/PagedList';
import { Text } from '../ui/Text';
import { MoneyDialog } from './MoneyDialog';

/** The orders that wait for a payment, or for a refund. A tap settles one. */
export function OwingOrders({ kind, list }: { kind: MoneyKind; list: Owing }): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const navigate = useNavigate();
  const [tapped, setTapped] = useState<OrderSummary>();
  // The dialog follows the list, and outlives its row when a lost reply had in fact settled it.
  const order = list.items.find(({ id }) => id === tapped?.id) ?? tapped;

  function openOrder(id: string): void {
    setTapped(undefined);
    navigate(addresses.orders({ id }));
  }

  return (
    <>
      {list.sums && list.sums.count > 0 && (
        <Box className="px-4 pt-4">
          <LabelValue
            strong
            tone="indigo"
            label={t(`payments.${kind}.total`)}
            value={money(list.sums.total)}
          />
        </Box>
      )}
      <PagedList
        list={list}
        empty={
          <EmptyState
            icon="checkmark-done-circle"
            title={t(`payments.${kind}.none`)}
            hint={t(`payments.${kind}.noneHint`)}
          />
        }
        renderItem={(row) => <OwingCard order={row} onPress={() => setTapped(row)} />}
      />
      {order && (
        <MoneyDialog kind={kind} order={order} onClose={() => setTapped(undefined)}>
          <Button
            kind="plain"
            icon="receipt"
            label={t('payments.openOrder')}
            onPress={() => openOrder(order.id)}
          />
        </MoneyDialog>
      )}
    </>
  );
}

function OwingCard({ order, onPress }: { order: OrderSummary; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <Box className="flex-1 gap-1">
        <Text variant="row" numberOfLines={2}>
          {order.customer_name}
        </Text>
        <Box className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="small" tone="muted" figure>
            {order.order_no}
          </Text>
          <StatusBadge status={order.status} />
          {order.customer_balance > 0 && <DueNote due={order.due_date} />}
          <PayerOwes order={order} />
        </Box>
      </Box>
      <Box className="items-end">
        <Text variant="heading" figure>
          {money(order.balance + order.refund_due)}
        </Text>
        <Text variant="caption" tone="muted" figure>
          {t('payments.ofTotal', { total: money(order.total) })}
        </Text>
      </Box>
    </Card>
  );
}
