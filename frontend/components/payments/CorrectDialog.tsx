import type { Order } from '@optical-shop/domain/orders';
import {
  advanceSchema,
  correctionSchema,
  type Correction,
  type Payment,
} from '@optical-shop/domain/payments';
import { settlement } from '@optical-shop/domain/totals';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { useCorrectPayment } from '../../hooks/payments';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Columns } from '../ui/Columns';
import { FormAmount, FormDay, FormMethod, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { LabelValue } from '../ui/LabelValue';
import { Text } from '../ui/Text';
import { SideChoice } from './SideChoice';
import { useDayQuestion } from './useDayQuestion';

interface Props {
  order: Order;
  payment: Payment;
  /** The payment is void, and is to count again. */
  bringsBack: boolean;
  onClose: () => void;
}

/** On the form a blank amount is a fault, and does not mean "as it was". */
const formSchema = correctionSchema.extend(advanceSchema.shape);
const FIELDS = ['amount', 'method', 'paid_at', 'from_payer'] as const;

export function CorrectDialog({ order, payment, bringsBack, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, today } = useShopFormat();
  const form = useCheckedForm(formSchema, { ...payment, reason: '' });
  const save = useCorrectPayment(payment.id, { form, onDone: onClose, onAlreadySaved: onClose });
  const [amount, , paidAt, fromPayer] = useWatch({ control: form.control, name: FIELDS });
  const { askThen, question } = useDayQuestion(
    paidAt === payment.paid_at ? null : paidAt,
    order.day,
  );
  const rise = (amount || 0) - (bringsBack ? 0 : payment.amount);
  const after = settlement({ ...order, paid: order.paid + rise });

  function submit(correction: Correction): void {
    const isSame = FIELDS.every(
      (field) => (correction[field] ?? payment[field]) === payment[field],
    );
    if (isSame && !bringsBack)
      form.setError('method', { message: t('till.correct.unchanged') }, { shouldFocus: true });
    else askThen(() => save.run(correction));
  }

  return (
    <FormDialog
      title={t(bringsBack ? 'till.correct.bringBackTitle' : 'till.correct.title', {
        amount: money(payment.amount),
      })}
      tone="indigo"
      saveLabel={t('till.correct.save')}
      form={form}
      onSubmit={submit}
      pending={save.pending}
      onClose={onClose}
    >
      <Text>{t(bringsBack ? 'till.correct.bringBackMessage' : 'till.correct.message')}</Text>
      {(order.payer !== null || payment.from_payer) && (
        <SideChoice
          label={t('payers.whoPays')}
          payerName={order.payer?.name}
          isPayer={Boolean(fromPayer)}
          onChange={(isPayer) => form.setValue('from_payer', isPayer, { shouldDirty: true })}
        />
      )}
      <FormMethod form={form} name="method" label={t('payments.method')} hideLabel />
      <Columns>
        <FormAmount form={form} name="amount" label={t('payments.amount')} />
        <FormDay form={form} name="paid_at" label={t('payments.date')} max={today()} />
      </Columns>
      <FormText form={form} name="reason" label={t('orders.reason')} />
      {amount > 0 && rise !== 0 && (
        <LabelValue
          strong
          label={t(after.refund_due > 0 ? 'orders.refundDue' : 'orders.balance')}
          value={money(after.balance + after.refund_due)}
        />
      )}
      {question}
    </FormDialog>
  );
}
