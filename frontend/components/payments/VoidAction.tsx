import { mayVoid } from '@optical-shop/domain/order-status';
import { voidingSchema, type Payment } from '@optical-shop/domain/payments';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useVoid, type Voidable } from '../../hooks/payments';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import { FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';

interface Props {
  kind: Voidable;
  entry: Pick<Payment, 'id' | 'amount' | 'created_by' | 'entered_on' | 'voided_at'>;
}

const WORDS = {
  payment: 'payments.void',
  refund: 'till.voidRefund',
  cash: 'till.voidCash',
} as const;

/** Whether the entry stands, and this person may void or correct it. */
export function useMayVoid(entry: Props['entry']): boolean {
  const { me } = useAccount();
  const { today } = useShopFormat();
  if (!me?.role || entry.voided_at) return false;
  return mayVoid(entry, { id: me.user_id, role: me.role }, today());
}

/** A row's Void button, for those who may use it. */
export function VoidAction({ kind, entry }: Props): ReactElement {
  const { t } = useTranslation();
  const amount = useShopFormat().money(Math.abs(entry.amount));
  const title = t(`${WORDS[kind]}.title`, { amount });
  const [open, setOpen] = useState(false);
  return (
    <>
      {useMayVoid(entry) && (
        <SaveButton
          quiet
          kind="plain"
          tone="gray"
          icon="close-circle-outline"
          className="-mb-2 -mr-3"
          label={t('payments.void.action')}
          accessibilityLabel={title}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <VoidDialog {...{ kind, entry, title }} onClose={() => setOpen(false)} />}
    </>
  );
}

function VoidDialog({
  kind,
  entry,
  title,
  onClose,
}: Props & { title: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm(voidingSchema, { reason: '' });
  const save = useVoid(kind, entry.id, { form, onDone: onClose });
  return (
    <FormDialog
      title={title}
      tone="red"
      saveLabel={t(`${WORDS[kind]}.save`)}
      form={form}
      onSubmit={({ reason }) => save.run(reason)}
      pending={save.pending}
      onClose={onClose}
    >
      <Text>{t(`${WORDS[kind]}.message`)}</Text>
      <FormText form={form} name="reason" label={t('orders.reason')} autoFocus />
    </FormDialog>
  );
}
