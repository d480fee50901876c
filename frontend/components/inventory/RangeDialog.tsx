import {
  gridSchema,
  LENS_CATEGORIES,
  lensRangeSchema,
  namesInRange,
  powersOfGrid,
} from '@optical-shop/domain/lens-ranges';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { useAddRange } from '../../hooks/inventory';
import { useSuppliers } from '../../hooks/suppliers';
import { useTaxRates } from '../../hooks/tax-rates';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useReader } from '../../hooks/useReader';
import { showToast } from '../../services/toasts';
import { supplierOptions } from '../suppliers/supplier-options';
import { rateOptions } from '../tax/rate-options';
import { Box } from '../ui/Box';
import { Columns } from '../ui/Columns';
import { FormAmount, FormNumber, FormSelect, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Notice } from '../ui/Notice';

const USUAL = {
  ...{ name: '', sku: '', brand: '', supplier_id: '', tax_rate_id: '' },
  ...{ sph_from: -4, sph_to: 4, sph_step: 0.25, cyl_from: 0, cyl_to: -2, cyl_step: 0.25 },
  ...{ cost: 0, price: null, quantity: 0, reorder_level: 0, days_of_wear: null },
  category: 'lens',
} as const;

export function RangeDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm(lensRangeSchema, USUAL);
  const values = useWatch({ control: form.control });
  const [reader, rates, suppliers] = [useReader(), useTaxRates(), useSuppliers().data ?? []];
  const save = useAddRange({
    form,
    onAlreadySaved: onClose,
    onDone({ added, skipped }) {
      onClose();
      const known = skipped > 0 ? ` ${t('supplies.range.skipped', { count: skipped })}` : '';
      showToast(t('supplies.range.added', { count: added }) + known, { lasting: skipped > 0 });
    },
  });
  const grid = gridSchema.safeParse(values).data;
  const powers = grid ? powersOfGrid(grid) : [];
  const last = powers.at(-1);
  const example = last && namesInRange({ name: values.name ?? '', sku: values.sku ?? '' }, last);
  const isContacts = values.category === 'contact_lens';

  return (
    <FormDialog
      wide
      tone="emerald"
      title={t('supplies.range.title')}
      form={form}
      onSubmit={(range) => save.run(isContacts ? range : { ...range, days_of_wear: null })}
      pending={save.pending}
      onClose={onClose}
      notice={
        example && (
          <Notice
            tone="blue"
            message={t('supplies.range.preview', { ...example, count: powers.length })}
          />
        )
      }
    >
      <Columns>
        <FormText form={form} name="name" label={t('inventory.fields.name')} autoFocus />
        <FormText form={form} name="sku" label={t('supplies.range.sku')} autoCapitalize="none" />
      </Columns>
      {(['sph', 'cyl'] as const).map((power) => (
        <Box key={power} className="flex-row gap-2">
          {(['from', 'to', 'step'] as const).map((end) => (
            <FormNumber
              key={end}
              decimal
              signed={end !== 'step'}
              className={end === 'step' ? 'w-20' : 'flex-1'}
              form={form}
              name={`${power}_${end}`}
              label={t(`supplies.range.${power}.${end}`)}
            />
          ))}
        </Box>
      ))}
      <Columns>
        <FormAmount form={form} name="cost" label={t('inventory.fields.cost')} />
        <FormAmount form={form} name="price" label={t('inventory.fields.price')} />
      </Columns>
      <Columns>
        <FormSelect
          form={form}
          name="category"
          label={t('inventory.fields.category')}
          options={LENS_CATEGORIES.map((value) => ({
            value,
            label: t(`common.categories.${value}`),
          }))}
        />
        <FormText form={form} name="brand" label={t('inventory.fields.brand')} />
      </Columns>
      <Columns>
        <FormNumber form={form} name="quantity" label={t('supplies.range.quantity')} />
        <FormNumber form={form} name="reorder_level" label={t('inventory.fields.reorderLevel')} />
      </Columns>
      {isContacts && <FormNumber form={form} name="days_of_wear" label={t('supplies.lens.days')} />}
      {suppliers.length > 0 && (
        <FormSelect
          form={form}
          name="supplier_id"
          label={t('supplies.supplier')}
          options={supplierOptions(t, suppliers)}
        />
      )}
      {rates.length > 1 && (
        <FormSelect
          form={form}
          name="tax_rate_id"
          label={t('tax.rate')}
          options={rateOptions(reader, rates)}
        />
      )}
    </FormDialog>
  );
}
