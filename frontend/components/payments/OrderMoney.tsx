import type { Order } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useMethodName } from '../../hooks/useMethodName';
import { useShopFormat } from '../../hooks/useShopFormat';
import { CreditRows } from '../credits/CreditRows';
import { OrderPayer } from '../payers/OrderPayer';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { LabelValue } from '../ui/LabelValue';
import { Text } from '../ui/Text';
import { MoneyRow } from './MoneyRow';
import { PaymentRow } from './PaymentRow';
import { VoidAction } from './VoidAction';

/** An order's payments, returns, credits and refunds, and where they leave it. */
export function OrderMoney({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useShopFormat();
  const nameOf = useMethodName();
  return (
    <Card title={t('common.tabs.payments')}>
      {order.payments.length === 0 && (
        <Text variant="small" tone="muted">
          {t('payments.noneYet')}
        </Text>
      )}
      {order.payments.map((payment) => (
        <PaymentRow key={payment.id} order={order} payment={payment} />
      ))}
      <CreditRows order={order} />
      {order.refunds.map((refund) => (
        <MoneyRow
          key={refund.id}
          title={t('payments.refundBy', { method: nameOf(refund.method) })}
          particulars={[
            refund.to_payer ? (order.payer?.name ?? t('payers.thePayer')) : null,
            day(refund.paid_at),
            refund.created_by_name,
            refund.note,
            refund.void_reason,
          ]}
          amount={-refund.amount}
          isVoid={refund.voided_at !== null}
          action={<VoidAction kind="refund" entry={refund} />}
        />
      ))}
      <Box className="gap-2 border-t border-gray-200 pt-2">
        <LabelValue label={t('orders.paid')} value={money(order.paid)} />
        {order.returned > 0 && (
          <LabelValue label={t('payments.returned')} value={money(order.returned)} />
        )}
        {order.refunded > 0 && (
          <LabelValue label={t('payments.refunded')} value={money(order.refunded)} />
        )}
        <LabelValue
          strong
          label={t(order.refund_due > 0 ? 'orders.refundDue' : 'orders.balance')}
          value={money(order.balance + order.refund_due)}
        />
        <OrderPayer order={order} />
      </Box>
    </Card>
  );
}
