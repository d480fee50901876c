import type { Order } from '@optical-shop/domain/orders';
import { refundShares } from '@optical-shop/domain/totals';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { LabelValue } from '../ui/LabelValue';
import { SaveButton } from '../ui/SaveButton';
import { PayerDialog } from './PayerDialog';

/** Whose an order's balance or refund is, and the way to name or change its payer. */
export function OrderPayer({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const [open, setOpen] = useState(false);
  const { payer } = order;
  const name = payer?.name ?? t('payers.thePayer');
  const refund = refundShares(order);
  const mayChange = order.status !== 'cancelled' && (payer !== null || order.balance > 0);
  return (
    <>
      {payer && order.balance > 0 && (
        <>
          <LabelValue label={t('payers.owes', { name })} value={money(order.payer_balance)} />
          <LabelValue label={t('payers.customerOwes')} value={money(order.customer_balance)} />
        </>
      )}
      {refund.payer > 0 && (
        <>
          <LabelValue label={t('payers.dueTo', { name })} value={money(refund.payer)} />
          <LabelValue label={t('payers.dueToCustomer')} value={money(refund.customer)} />
        </>
      )}
      {mayChange && (
        <SaveButton
          quiet
          kind="plain"
          tone="gray"
          icon="umbrella-outline"
          className="-mb-2 -ml-3 max-w-full self-start"
          label={
            payer
              ? [name, money(payer.amount), payer.reference].filter(Boolean).join(' · ')
              : t('payers.add')
          }
          accessibilityLabel={
            payer ? `${t('payers.change')}: ${name}, ${money(payer.amount)}` : undefined
          }
          onPress={() => setOpen(true)}
        />
      )}
      {open && <PayerDialog order={order} onClose={() => setOpen(false)} />}
    </>
  );
}
