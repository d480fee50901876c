import { creditTotal } from '@optical-shop/domain/credits';
import { taxName } from '@optical-shop/domain/documents/taxes';
import { sumOf } from '@optical-shop/domain/money';
import type { Order } from '@optical-shop/domain/orders';
import type { NetAndTax } from '@optical-shop/domain/pricing';
import { balanceShares, settlement } from '@optical-shop/domain/totals';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useReader } from '../../hooks/useReader';
import { useShopFormat } from '../../hooks/useShopFormat';
import { LabelValue } from '../ui/LabelValue';

interface Props {
  order: Order;
  credits: readonly NetAndTax[];
  forPayer?: boolean;
}

/** What a return or a credit will come to, before it is saved. */
export function CreditEffect({ order, credits, forPayer }: Props): ReactElement {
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
      <OwedAfter order={order} credited={amount} forPayer={forPayer} />
    </>
  );
}

export function OwedAfter({
  order,
  credited,
  forPayer,
}: Omit<Props, 'credits'> & { credited: number }): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const { payer, payer_paid } = order;
  const { balance, refund_due } = settlement({ ...order, returned: order.returned + credited });
  if (payer && balance > 0) {
    const shares = balanceShares(balance, payer.amount - payer_paid - (forPayer ? credited : 0));
    return (
      <>
        <LabelValue
          label={t('payers.owes', { name: payer.name })}
          value={money(shares.payer_balance)}
        />
        <LabelValue label={t('payers.customerOwes')} value={money(shares.customer_balance)} />
      </>
    );
  }
  return (
    <LabelValue
      label={t(refund_due > 0 ? 'orders.refundDue' : 'orders.balance')}
      value={money(balance + refund_due)}
    />
  );
}
