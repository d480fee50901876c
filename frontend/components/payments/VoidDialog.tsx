import { voidingSchema, type Payment } from '@optical-shop/domain/payments';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useVoidPayment } from '../../hooks/payments';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import { FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Text } from '../ui/Text';

export function VoidDialog({
  payment,
  onClose,
}: {
  payment: Payment;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const amount = useShopFormat().money(payment.amount);
  const form = useCheckedForm(voidingSchema, { reason: '' });
  const save = useVoidPayment(payment.id, { form, onDone: onClose });
  return (
    <FormDialog
      title={t('payments.void.title', { amount })}
      tone="red"
      saveLabel={t('payments.void.save')}
      form={form}
      onSubmit={({ reason }) => save.run(reason)}
      pending={save.pending}
      onClose={onClose}
    >
      <Text>{t('payments.void.message')}</Text>
      <FormText form={form} name="reason" label={t('orders.reason')} autoFocus />
    </FormDialog>
  );
}
