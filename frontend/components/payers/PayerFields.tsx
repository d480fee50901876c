import type { newPayerSchema, NewPayer } from '@optical-shop/domain/payers';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useTranslation } from '../../context/wording';
import { usePayerNames } from '../../hooks/payers';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';
import { FormAmount, FormText } from '../ui/form-fields';
import { LabelValue } from '../ui/LabelValue';

interface Props {
  form: UseFormReturn<z.input<typeof newPayerSchema>, unknown, NewPayer>;
  /** What the payer and the customer share. */
  total: number;
}

export function PayerFields({ form, total }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const [typed, amount] = useWatch({ control: form.control, name: ['name', 'amount'] });
  const earlier = usePayerNames(typed);

  function pick(name: string): void {
    form.setValue('name', name, { shouldDirty: true, shouldValidate: true });
    form.setFocus('amount');
  }

  return (
    <>
      <FormText form={form} name="name" label={t('payers.name')} autoComplete="off" />
      {earlier.length > 0 && (
        <Box className="flex-row flex-wrap gap-2">
          {earlier.map((name) => (
            <Chip key={name} label={name} selected={name === typed} onPress={() => pick(name)} />
          ))}
        </Box>
      )}
      <FormAmount form={form} name="amount" label={t('payers.share')} />
      <FormText form={form} name="reference" label={t('payers.reference')} />
      {amount > 0 && amount <= total && (
        <LabelValue strong label={t('payers.leaves')} value={money(total - amount)} />
      )}
    </>
  );
}
