import { creditTotal } from '@optical-shop/domain/credits';
import { taxName } from '@optical-shop/domain/documents/taxes';
import { sumOf } from '@optical-shop/domain/money';
import type { Order } from '@optical-shop/domain/orders';
import type { NetAndTax } from '@optical-shop/domain/pricing';
import { settlement } from '@optical-shop/domain/totals';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useReader } from '../../hooks/useReader';
import { useShopFormat } from '../../hooks/useShopFormat';
import { LabelValue } from '../ui/LabelValue';

interface Props {
  order: Order;
  credits: readonly NetAndTax[];
}

/** What a return or a credit will come to, before it is saved. */
export function CreditEffect({ order, credits }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const name = taxName(useReader());
  const amount = creditTotal(credits);
  return (
    <>
      <LabelValue strong label={t('credits.credit')} value={money(amount)} />
      {order.tax > 0 && (
        <LabelValue
          label={t('credits.taxInIt', { name })}
          value={money(sumOf(credits.map(({ tax }) => tax)))}
        />
      )}
      <OwedAfter order={order} credited={amount} />
    </>
  );
}

export function OwedAfter({ order, credited }: { order: Order; credited: number }): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const { balance, refund_due } = settlement({ ...order, returned: order.returned + credited });
  return (
    <LabelValue
      label={t(refund_due > 0 ? 'orders.refundDue' : 'orders.balance')}
      value={money(balance + refund_due)}
    />
  );
}
