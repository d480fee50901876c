import type { Order, OrderLine } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { LabelValue } from '../ui/LabelValue';
import { Text } from '../ui/Text';

export function OrderLines({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { money, locale } = useShopFormat();
  return (
    <Card title={t('orders.lines')}>
      {order.lines.map((line) => (
        <Line key={line.id} line={line} />
      ))}
      <LabelValue label={t('orders.subtotal')} value={money(order.subtotal)} />
      {order.discount > 0 && (
        <LabelValue label={t('orders.discount')} value={money(-order.discount)} />
      )}
      <LabelValue
        label={t('orders.tax', { rate: order.tax_rate.toLocaleString(locale) })}
        value={money(order.tax)}
      />
      <LabelValue
        strong
        testID="order-total"
        label={t('orders.total')}
        value={money(order.total)}
        tone="emerald"
      />
    </Card>
  );
}

function Line({ line }: { line: OrderLine }): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  return (
    <Box className="flex-row gap-3 border-b border-gray-200 pb-2">
      <Box className="flex-1">
        <Text>{line.description}</Text>
        <Box className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="small" tone="muted" figure className="shrink">
            {[`${line.qty} × ${money(line.unit_price)}`, line.sku].filter(Boolean).join(' · ')}
          </Text>
          {line.eye && <Badge tone="blue" label={t(`orders.eyes.${line.eye}`)} />}
          {line.returned_qty > 0 && (
            <Badge tone="amber" label={t('orders.returnedUnits', { count: line.returned_qty })} />
          )}
        </Box>
      </Box>
      <Text figure>{money(line.line_total)}</Text>
    </Box>
  );
}
