import type { Customer } from '@optical-shop/domain/customers';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { PersonLine } from './PersonLine';

interface Props {
  customer: Customer;
  selected: boolean;
  onSelect: (params: { id: string }) => void;
}

export function CustomerCard({ customer, selected, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const { id, name, phone, active, order_count: count, balance_due } = customer;
  return (
    <Card selected={selected} onPress={() => onSelect({ id })}>
      <PersonLine name={name} detail={phone} tone={active ? 'blue' : 'gray'}>
        {!active && <Badge label={t('customers.inactive')} />}
      </PersonLine>
      <Box className="flex-row flex-wrap justify-between gap-x-3 border-t border-gray-200 pt-2">
        <Text variant="small" tone="muted">
          {count > 0 ? t('customers.orderCount', { count }) : t('customers.noOrders')}
        </Text>
        {balance_due > 0 && (
          <Text variant="small" weight="semibold" tone="red" figure>
            {t('customers.owes', { amount: money(balance_due) })}
          </Text>
        )}
      </Box>
    </Card>
  );
}
