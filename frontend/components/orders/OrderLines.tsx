import { taxLabel, withTaxNamesOf } from '@optical-shop/domain/documents/taxes';
import type { Order, OrderLine } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useReader } from '../../hooks/useReader';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { ScreenfulFirst } from '../ui/ScreenfulFirst';
import { Text } from '../ui/Text';
import { OrderTotals } from './OrderTotals';

const LINE_HEIGHT = 60;
const LAID_OUT_AT_ONCE = 30;
/** A browser then lays a line out only as it comes near the view. */
const WHEN_NEAR = 'skipped-out-of-view web:[contain-intrinsic-size:auto_44px]';

export function OrderLines({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const reader = withTaxNamesOf(order, useReader());
  return (
    <Card title={t('orders.lines')}>
      <ScreenfulFirst rowHeight={LINE_HEIGHT}>
        {order.lines.map((line, index) => (
          <Line
            key={line.id}
            line={line}
            money={money}
            rate={order.taxes.length > 1 && taxLabel(reader, line.tax_rate)}
            showPair={order.pairs.length > 1}
            isFarDown={index >= LAID_OUT_AT_ONCE}
          />
        ))}
      </ScreenfulFirst>
      <OrderTotals order={order} />
    </Card>
  );
}

interface LineProps {
  line: OrderLine;
  /** Handed down, so that 200 lines do not each follow the shop and the clock. */
  money: (amount: number) => string;
  rate: string | false;
  showPair: boolean;
  isFarDown: boolean;
}

function Line({ line, money, rate, showPair, isFarDown }: LineProps): ReactElement {
  const { t } = useTranslation();
  const particulars = [
    showPair && line.pair !== null && t('course.pair', { number: line.pair + 1 }),
    `${line.qty} × ${money(line.unit_price)}`,
    line.discount > 0 && t('tax.lineDiscount', { amount: money(line.discount) }),
    rate,
    line.sku,
  ];
  return (
    <Box className={`flex-row gap-3 border-b border-gray-200 pb-2 ${isFarDown ? WHEN_NEAR : ''}`}>
      <Box className="flex-1">
        <Text>{line.description}</Text>
        <Box className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="small" tone="muted" figure className="shrink">
            {particulars.filter(Boolean).join(' · ')}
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
