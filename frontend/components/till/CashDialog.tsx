import { amount } from '@optical-shop/domain/fields';
import { newCashMovementSchema } from '@optical-shop/domain/till';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useMoveCash } from '../../hooks/till';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { FormAmount, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Segments } from '../ui/Segments';

/** The direction is chosen, so no sign is typed. */
const unsignedSchema = newCashMovementSchema.extend({ amount: amount.positive() });
const DIRECTIONS = ['out', 'in'] as const;

export function CashDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('out');
  const form = useCheckedForm(unsignedSchema, { amount: null, reason: '' });
  const save = useMoveCash({ form, onDone: onClose, onAlreadySaved: onClose });
  return (
    <FormDialog
      title={t('till.cash.action')}
      tone="indigo"
      form={form}
      onSubmit={(cash) =>
        save.run({ ...cash, amount: direction === 'out' ? -cash.amount : cash.amount })
      }
      pending={save.pending}
      onClose={onClose}
    >
      <Segments
        tone="indigo"
        value={direction}
        onChange={setDirection}
        options={DIRECTIONS.map((value) => ({ value, label: t(`till.cash.${value}`) }))}
      />
      <FormAmount form={form} name="amount" label={t('payments.amount')} autoFocus />
      <FormText form={form} name="reason" label={t('orders.reason')} />
    </FormDialog>
  );
}
