import { mayVoid } from '@optical-shop/domain/order-status';
import type { Order } from '@optical-shop/domain/orders';
import type { Payment } from '@optical-shop/domain/payments';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { CreditRows } from '../credits/CreditRows';
import { Card } from '../ui/Card';
import { LabelValue } from '../ui/LabelValue';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';
import { MoneyRow } from './MoneyRow';
import { VoidDialog } from './VoidDialog';

/** An order's payments, returns, credits and refunds, and where they leave it. */
export function OrderMoney({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { money, day, today } = useShopFormat();
  const { me } = useAccount();
  const [voiding, setVoiding] = useState<Payment>();
  const offersVoid = (payment: Payment): boolean =>
    Boolean(
      me?.role &&
      !payment.voided_at &&
      mayVoid(payment, { id: me.user_id, role: me.role }, today()),
    );

  return (
    <Card title={t('common.tabs.payments')}>
      {order.payments.length === 0 && (
        <Text variant="small" tone="muted">
          {t('payments.noneYet')}
        </Text>
      )}
      {order.payments.map((payment) => (
        <MoneyRow
          key={payment.id}
          title={t(`common.methods.${payment.method}`)}
          particulars={[
            day(payment.paid_at),
            payment.created_by_name,
            payment.note,
            payment.void_reason,
          ]}
          amount={payment.amount}
          isVoid={payment.voided_at !== null}
          action={
            offersVoid(payment) && (
              <SaveButton
                quiet
                kind="plain"
                tone="gray"
                icon="close-circle-outline"
                className="-mb-2 -mr-3"
                label={t('payments.void.action')}
                accessibilityLabel={t('payments.void.title', { amount: money(payment.amount) })}
                onPress={() => setVoiding(payment)}
              />
            )
          }
        />
      ))}
      <CreditRows order={order} />
      {order.refunds.map((refund) => (
        <MoneyRow
          key={refund.id}
          title={t('payments.refundBy', { method: t(`common.methods.${refund.method}`) })}
          particulars={[day(refund.paid_at), refund.created_by_name, refund.note]}
          amount={-refund.amount}
        />
      ))}
      <View className="gap-2 border-t border-gray-200 pt-2">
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
      </View>
      {voiding && <VoidDialog payment={voiding} onClose={() => setVoiding(undefined)} />}
    </Card>
  );
}
