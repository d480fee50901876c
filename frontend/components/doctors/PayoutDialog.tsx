import { newPayoutSchema } from '@optical-shop/domain/payouts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { useRecordPayout } from '../../hooks/payouts';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Columns } from '../ui/Columns';
import { FormAmount, FormDay, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { LabelValue } from '../ui/LabelValue';
import { Notice } from '../ui/Notice';

interface Props {
  doctorId: string;
  owed: number;
  onClose: () => void;
}

export function PayoutDialog({ doctorId, owed, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, today } = useShopFormat();
  const form = useCheckedForm(newPayoutSchema, {
    amount: owed > 0 ? owed : undefined,
    paid_at: today(),
    note: '',
  });
  const amount = useWatch({ control: form.control, name: 'amount' });
  const save = useRecordPayout(doctorId, { form, onDone: onClose, onAlreadySaved: onClose });
  const ahead = amount > 0 ? amount - owed : 0;
  return (
    <FormDialog
      title={t('doctors.payouts.record')}
      tone="violet"
      form={form}
      onSubmit={save.run}
      pending={save.pending}
      onClose={onClose}
      notice={
        ahead > 0 && (
          <Notice tone="amber" message={t('doctors.payouts.tooMuch', { amount: money(ahead) })} />
        )
      }
    >
      <LabelValue strong label={t('doctors.owed')} value={money(owed)} />
      <Columns>
        <FormAmount form={form} name="amount" label={t('doctors.payouts.amount')} autoFocus />
        <FormDay form={form} name="paid_at" label={t('doctors.payouts.day')} max={today()} />
      </Columns>
      <FormText
        form={form}
        name="note"
        label={t('doctors.payouts.note')}
        hint={t('doctors.payouts.hint')}
      />
    </FormDialog>
  );
}
