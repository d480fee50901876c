import type { Order } from '@optical-shop/domain/orders';
import { newPayerSchema } from '@optical-shop/domain/payers';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useSetPayer } from '../../hooks/payers';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import { FormDialog } from '../ui/FormDialog';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';
import { PayerFields } from './PayerFields';

export function PayerDialog({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const form = useCheckedForm(
    newPayerSchema,
    order.payer ?? { name: '', amount: null, reference: '' },
  );
  const save = useSetPayer(order.id, { form, onDone: onClose });
  return (
    <FormDialog
      title={t(order.payer ? 'payers.change' : 'payers.add')}
      tone="indigo"
      saveLabel={t('payers.save')}
      form={form}
      onSubmit={save.run}
      pending={save.pending}
      onClose={onClose}
    >
      {order.payer_paid > 0 && (
        <Notice
          tone="blue"
          message={t('payers.paidAlready', { amount: money(order.payer_paid) })}
        />
      )}
      <PayerFields form={form} total={order.total - order.returned} />
      {order.payer && (
        <SaveButton
          quiet
          kind="plain"
          tone="red"
          label={
            order.payer_balance > 0
              ? t('payers.removeOwing', { amount: money(order.balance) })
              : t('payers.remove')
          }
          onPress={() => save.run(null)}
        />
      )}
    </FormDialog>
  );
}
