import { voidingSchema } from '@optical-shop/domain/payments';
import type { Payout } from '@optical-shop/domain/payouts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { usePayouts, useVoidPayout } from '../../hooks/payouts';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import { ShortList } from '../customers/ShortList';
import { MoneyRow } from '../payments/MoneyRow';
import { Button } from '../ui/Button';
import { FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Text } from '../ui/Text';

export function Payouts({ doctorId }: { doctorId: string }): ReactElement {
  const { t } = useTranslation();
  const { day, money } = useShopFormat();
  const [voiding, setVoiding] = useState<Payout>();
  return (
    <>
      <ShortList title={t('doctors.payouts.title')} list={usePayouts(doctorId)}>
        {(payout) => (
          <MoneyRow
            key={payout.id}
            title={day(payout.paid_at)}
            particulars={[payout.note, payout.created_by_name, payout.void_reason]}
            amount={payout.amount}
            isVoid={payout.voided_at !== null}
            action={
              payout.voided_at === null && (
                <Button
                  kind="plain"
                  tone="gray"
                  icon="close-circle-outline"
                  label={t('doctors.payouts.void')}
                  accessibilityLabel={t('doctors.payouts.voidOf', { amount: money(payout.amount) })}
                  className="-mb-2 -mr-3"
                  onPress={() => setVoiding(payout)}
                />
              )
            }
          />
        )}
      </ShortList>
      {voiding && <VoidPayoutDialog payout={voiding} onClose={() => setVoiding(undefined)} />}
    </>
  );
}

function VoidPayoutDialog({
  payout,
  onClose,
}: {
  payout: Payout;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const amount = useShopFormat().money(payout.amount);
  const form = useCheckedForm(voidingSchema, { reason: '' });
  const save = useVoidPayout(payout.id, { form, onDone: onClose, onAlreadySaved: onClose });
  return (
    <FormDialog
      title={t('doctors.payouts.voidOf', { amount })}
      tone="red"
      saveLabel={t('doctors.payouts.void')}
      form={form}
      onSubmit={({ reason }) => save.run(reason)}
      pending={save.pending}
      onClose={onClose}
    >
      <Text>{t('doctors.payouts.voidMessage', { amount })}</Text>
      <FormText form={form} name="reason" label={t('orders.reason')} autoFocus />
    </FormDialog>
  );
}
