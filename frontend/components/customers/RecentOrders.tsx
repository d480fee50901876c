import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useOrderList } from '../../hooks/orders';
import { useNavigate } from '../../hooks/navigation';
import { addresses } from '../../utils/addresses';
import { OrderCard } from '../orders/OrderCard';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { Button } from '../ui/Button';
import { NotLoaded } from '../ui/Loaded';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  of: { customer: string; doctor?: undefined } | { doctor: string; customer?: undefined };
}

/** The newest few orders of a customer or a doctor, with a way to the rest. */
export function RecentOrders({ title, of }: Props): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { items, query } = useOrderList({
    customer_id: of.customer,
    doctor_id: of.doctor,
    limit: 5,
  });
  return (
    <AfterFirstPaint>
      <Text variant="row" heading className="mt-2">
        {title}
      </Text>
      {!query.data && <NotLoaded query={query} />}
      {query.data && items.length === 0 && <Text tone="muted">{t('customers.noOrders')}</Text>}
      {items.map((order) => (
        <OrderCard
          key={order.id}
          order={order}
          onPress={() => navigate(addresses.orders({ ...of, segment: 'all', id: order.id }))}
        />
      ))}
      {query.hasNextPage && (
        <Button
          kind="outline"
          label={t('customers.allOrders')}
          onPress={() => navigate(addresses.orders({ ...of, segment: 'all' }))}
        />
      )}
    </AfterFirstPaint>
  );
}
