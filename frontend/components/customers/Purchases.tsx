import type { Purchase } from '@optical-shop/domain/purchases';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { usePurchases } from '../../hooks/purchases';
import { useNavigate } from '../../hooks/navigation';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';
import { Box, Tappable } from '../ui/Box';
import { Text } from '../ui/Text';
import { ShortList } from './ShortList';

/** Glasses and lenses with their dates, which is what a warranty claim asks for. */
export function Purchases({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ShortList title={t('customers.bought.title')} list={usePurchases(customerId)}>
      {(purchase) => (
        <PurchaseRow key={purchase.order_id} purchase={purchase} customer={customerId} />
      )}
    </ShortList>
  );
}

function PurchaseRow({
  purchase,
  customer,
}: {
  purchase: Purchase;
  customer: string;
}): ReactElement {
  const { t } = useTranslation();
  const { day } = useShopFormat();
  const navigate = useNavigate();
  const { order_id: id, order_no, delivered_on, lines } = purchase;
  return (
    <Tappable
      role="button"
      onPress={() => navigate(addresses.orders({ customer, segment: 'all', id }))}
      className="min-h-11 gap-0.5 border-t border-gray-200 pt-3 active:opacity-70"
    >
      <Box className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="small" weight="semibold">
          {delivered_on
            ? t('customers.bought.delivered', { day: day(delivered_on) })
            : t('customers.bought.ordered', { day: day(purchase.day) })}
        </Text>
        <Text variant="small" tone="blue" figure>
          {order_no}
        </Text>
      </Box>
      {lines.map(({ id: key, description, sku, eye, qty, returned_qty }) => (
        <Text key={key} variant="small" tone={returned_qty === qty ? 'muted' : undefined}>
          {[
            qty > 1 ? `${qty} × ${description}` : description,
            eye && t(`customers.bought.${eye}`),
            sku,
            returned_qty > 0 && t('customers.bought.returned', { count: returned_qty }),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      ))}
    </Tappable>
  );
}
