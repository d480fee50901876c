import type { Customer } from '@optical-shop/domain/customers';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';

/** A customer in two lines: who they are and what they owe, then their phone and last order. */
export function CustomerLine({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const { money, day, today } = useShopFormat();
  const { name, phone, active, order_count: count, last_order_on, balance_due } = customer;
  const isDue = customer.eye_test_due !== null && customer.eye_test_due <= today();
  const orders =
    count > 0 && last_order_on
      ? t('customers.lastOrder', { count, day: day(last_order_on) })
      : t('customers.noOrders');
  return (
    <Box className="flex-row items-center gap-3">
      <Avatar name={name} tone={active ? 'blue' : 'gray'} />
      <Box className="flex-1">
        <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="row" numberOfLines={2} className="shrink">
            {name}
          </Text>
          {balance_due > 0 && (
            <Text variant="small" weight="semibold" tone="red" figure>
              {t('customers.owes', { amount: money(balance_due) })}
            </Text>
          )}
          {!active && <Badge label={t('customers.inactive')} />}
          {active && isDue && balance_due === 0 && (
            <Text variant="caption" weight="semibold" tone="amber">
              {t('customers.eyeTestDue')}
            </Text>
          )}
        </Box>
        <Box className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="small" tone="muted">
            {phone}
          </Text>
          <Text variant="caption" tone="muted">
            {orders}
          </Text>
        </Box>
      </Box>
    </Box>
  );
}
