import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useTaxRates } from '../../hooks/tax-rates';
import { useReader } from '../../hooks/useReader';
import type { ShopForm } from '../shop/shop-form';
import { FormSelect } from '../ui/form-fields';
import { rateName } from './rate-options';

/** A shop with one rate has nothing to choose. */
export function PrescriptionRate({ form }: { form: ShopForm }): ReactElement | null {
  const { t } = useTranslation();
  const reader = useReader();
  const rates = useTaxRates();
  if (rates.length < 2) return null;
  return (
    <FormSelect
      form={form}
      name="prescription_tax_rate_id"
      label={t('course.rate.label')}
      hint={t('course.rate.hint')}
      options={[
        { value: '', label: t('course.rate.none') },
        ...rates.map((rate) => ({ value: rate.id, label: rateName(reader, rate) })),
      ]}
    />
  );
}
