import type { SupplierOrderSummary } from '@optical-shop/domain/suppliers';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';

const TONES = { open: 'amber', received: 'emerald', closed: 'gray' } as const;

export function SupplierOrderHeading({ order }: { order: SupplierOrderSummary }): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useShopFormat();
  const arrived = { received: order.units - order.outstanding, qty: order.units };
  return (
    <Box className="flex-row items-start gap-3">
      <Box className="flex-1">
        <Text variant="row">{order.supplier_name}</Text>
        <Text variant="small" tone="muted">
          {[order.order_no, day(order.day), t('supplies.order.arrived', arrived)].join(' · ')}
        </Text>
      </Box>
      <Box className="items-end gap-1">
        <Text variant="row" figure>
          {money(order.total)}
        </Text>
        <Badge tone={TONES[order.status]} label={t(`supplies.order.statuses.${order.status}`)} />
      </Box>
    </Box>
  );
}
