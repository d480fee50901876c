import { ITEM_CATEGORIES } from '@optical-shop/domain/items';
import { categoryRateSchema, findRate } from '@optical-shop/domain/tax-rates';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { useSetCategoryRate, useTaxRates } from '../../hooks/tax-rates';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useReader } from '../../hooks/useReader';
import { showToast } from '../../services/toasts';
import { FormSelect } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Text } from '../ui/Text';
import { rateName, rateOptions } from './rate-options';

export function CategoryRateDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [reader, rates] = [useReader(), useTaxRates()];
  const form = useCheckedForm(categoryRateSchema, { category: null, tax_rate_id: '' });
  const [category, rateId] = useWatch({ control: form.control, name: ['category', 'tax_rate_id'] });
  const rate = findRate(rates, rateId || null);
  const save = useSetCategoryRate({
    form,
    onDone({ updated }) {
      showToast(t('tax.category.done', { count: updated }));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t('tax.category.title')}
      saveLabel={t('common.apply')}
      form={form}
      onSubmit={save.run}
      pending={save.pending}
      onClose={onClose}
    >
      <FormSelect
        form={form}
        name="category"
        label={t('inventory.fields.category')}
        options={ITEM_CATEGORIES.map((value) => ({
          value,
          label: t(`common.categories.${value}`),
        }))}
      />
      <FormSelect
        form={form}
        name="tax_rate_id"
        label={t('tax.rate')}
        options={rateOptions(reader, rates)}
      />
      {category && rate && (
        <Text>
          {t('tax.category.effect', {
            category: t(`common.categories.${category}`),
            rate: rateName(reader, rate),
          })}
        </Text>
      )}
    </FormDialog>
  );
}
