import type { Order } from '@optical-shop/domain/orders';
import { mayBringBack, type Payment } from '@optical-shop/domain/payments';
import { useState, type ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useMethodName } from '../../hooks/useMethodName';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Box } from '../ui/Box';
import { SaveButton } from '../ui/SaveButton';
import { CorrectDialog } from './CorrectDialog';
import { MoneyRow } from './MoneyRow';
import { useMayVoid, VoidAction } from './VoidAction';

export function PaymentRow({ order, payment }: { order: Order; payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useShopFormat();
  const nameOf = useMethodName();
  const role = useIsOwner() ? 'owner' : 'staff';
  const [dialog, setDialog] = useState<'correct' | 'bringBack'>();
  const isVoid = payment.voided_at !== null;
  const offersCorrection = useMayVoid(payment) || (isVoid && mayBringBack(order, payment.id, role));
  const amount = money(payment.amount);
  return (
    <>
      <MoneyRow
        title={nameOf(payment.method)}
        particulars={[
          payment.from_payer ? (order.payer?.name ?? t('payers.thePayer')) : null,
          day(payment.paid_at),
          payment.created_by_name,
          payment.note,
          payment.void_reason,
        ]}
        amount={payment.amount}
        isVoid={isVoid}
        action={
          <Box className="flex-row">
            {offersCorrection && (
              <SaveButton
                quiet
                kind="plain"
                tone="gray"
                className={`-mb-2 ${isVoid || order.walk_in ? '-mr-3' : 'mr-0'}`}
                label={t(isVoid ? 'till.correct.bringBack' : 'till.correct.action')}
                accessibilityLabel={t(
                  isVoid ? 'till.correct.bringBackTitle' : 'till.correct.title',
                  { amount },
                )}
                onPress={() => setDialog(isVoid ? 'bringBack' : 'correct')}
              />
            )}
            {/* A walk-in sale cannot be left owing. */}
            {(!order.walk_in || order.refund_due >= payment.amount) && (
              <VoidAction kind="payment" entry={payment} />
            )}
          </Box>
        }
      />
      {dialog && (
        <CorrectDialog
          order={order}
          payment={payment}
          bringsBack={dialog === 'bringBack'}
          onClose={() => setDialog(undefined)}
        />
      )}
    </>
  );
}
