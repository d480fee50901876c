import { taxParts, withTaxNamesOf } from '@optical-shop/domain/documents/taxes';
import type { Order } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useReader } from '../../hooks/useReader';
import { useShopFormat } from '../../hooks/useShopFormat';
import { LabelValue } from '../ui/LabelValue';

type Priced = Pick<Order, 'prices_include_tax' | 'taxes' | 'subtotal' | 'discount' | 'total'>;

/** Tax that goes on top stands above the total, and tax that is included under it. */
export function OrderTotals({ order }: { order: Priced }): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const reader = withTaxNamesOf(order, useReader());
  const included = order.prices_include_tax;
  const taxes = order.taxes.flatMap((atRate) =>
    taxParts(reader, atRate).map(({ label, amount }) => {
      const withNet = t(included ? 'tax.includedOn' : 'tax.on', { label, net: money(atRate.net) });
      const shown = included || order.taxes.length > 1 ? withNet : label;
      return <LabelValue key={label} label={shown} value={money(amount)} />;
    }),
  );
  return (
    <>
      <LabelValue label={t('orders.subtotal')} value={money(order.subtotal)} />
      {order.discount > 0 && (
        <LabelValue label={t('orders.discount')} value={money(-order.discount)} />
      )}
      {!included && taxes}
      <LabelValue
        strong
        testID="order-total"
        label={t('orders.total')}
        value={money(order.total)}
        tone="emerald"
      />
      {included && taxes}
    </>
  );
}
