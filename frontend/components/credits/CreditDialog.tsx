import { newCreditSchema } from '@optical-shop/domain/books';
import { creditForAmount } from '@optical-shop/domain/credits';
import type { Order } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { useCreditAmount } from '../../hooks/credits';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Button } from '../ui/Button';
import { FormAmount, FormSwitch, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Text } from '../ui/Text';
import { CreditEffect } from './CreditEffect';

export function CreditDialog({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const form = useCheckedForm(newCreditSchema, {
    amount: null,
    reason: '',
    for_payer: order.payer_balance > 0 && order.customer_balance === 0,
  });
  const save = useCreditAmount(order.id, { form, onDone: onClose, onAlreadySaved: onClose });
  const [amount, forPayer] = useWatch({ control: form.control, name: ['amount', 'for_payer'] });
  const owed = forPayer ? order.payer_balance : order.customer_balance;
  const most = order.total - order.returned;
  return (
    <FormDialog
      title={t('credits.title')}
      saveLabel={t('credits.save')}
      form={form}
      onSubmit={save.run}
      pending={save.pending}
      onClose={onClose}
    >
      <Text>{t('credits.explanation')}</Text>
      {order.payer && (
        <FormSwitch
          form={form}
          name="for_payer"
          label={t('payers.forPayer', { name: order.payer.name })}
        />
      )}
      <FormAmount
        form={form}
        name="amount"
        label={t('credits.amount')}
        hint={t('credits.atMost', { amount: money(most) })}
        autoFocus
      />
      {owed > 0 && (
        <Button
          kind="outline"
          className="self-start"
          label={t('credits.writeOff', { amount: money(owed) })}
          onPress={() => form.setValue('amount', owed, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      <FormText form={form} name="reason" label={t('orders.reason')} hint={t('credits.private')} />
      {amount > 0 && amount <= most && (
        <CreditEffect
          order={order}
          credits={creditForAmount(order.lines, amount)}
          forPayer={Boolean(forPayer)}
        />
      )}
    </FormDialog>
  );
}
