import type { OrderSummary } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Text } from '../ui/Text';

/** The part of a balance that is not the customer's. */
export function PayerOwes({ order }: { order: OrderSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  if (!order.payer_balance) return null;
  return (
    <Text variant="small" tone="indigo" className="shrink">
      {t('payers.owes', { name: order.payer?.name })} {money(order.payer_balance)}
    </Text>
  );
}
