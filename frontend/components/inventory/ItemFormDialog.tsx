import { productCode } from '@optical-shop/domain/barcodes';
import { ITEM_CATEGORIES, itemFieldsSchema, type Item } from '@optical-shop/domain/items';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useTranslation } from '../../context/wording';
import { useSaveItem } from '../../hooks/inventory';
import { useSuppliers } from '../../hooks/suppliers';
import { useTaxRates } from '../../hooks/tax-rates';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useReader } from '../../hooks/useReader';
import { fieldsInView, withoutHidden } from '../../utils/item-form';
import { ScanDialog } from '../scanning/ScanDialog';
import { supplierOptions } from '../suppliers/supplier-options';
import { rateOptions } from '../tax/rate-options';
import { Columns } from '../ui/Columns';
import { FormAmount, FormNumber, FormSelect, FormSwitch, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { IconButton } from '../ui/IconButton';

const blankAsZero = (figure: z.ZodNumber): z.ZodType<number, number | null> =>
  figure.nullable().transform((value) => value ?? 0);

const { shape } = itemFieldsSchema;
const itemForm = itemFieldsSchema.extend({
  cost: blankAsZero(shape.cost),
  reorder_level: blankAsZero(shape.reorder_level),
});

const BLANK = { name: '', sku: '', brand: '', cost: null, price: null, reorder_level: null };
const PLAIN = { made_to_order: false, sph: null, cyl: null, days_of_wear: null, supplier_id: '' };
const AS_TYPED = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false } as const;

interface Props {
  /** Left out for a new item. */
  item?: Item;
  barcode?: string;
  withoutStock?: boolean;
  onSaved?: (item: Item) => void;
  onClose: () => void;
}

export function ItemFormDialog({
  item,
  barcode = '',
  withoutStock,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  // The item as it was when the form opened, whatever is sold while it stays open.
  const [opened, setOpened] = useState(item);
  const [scanning, setScanning] = useState(false);
  const form = useCheckedForm(
    itemForm,
    opened ?? {
      ...BLANK,
      ...PLAIN,
      barcode,
      tax_rate_id: '',
      tax_code: '',
      category: 'frame',
      quantity: 0,
    },
  );
  const save = useSaveItem(opened, {
    form,
    onDone(saved) {
      onClose();
      onSaved?.(saved);
    },
    onAlreadySaved: onClose,
    onRefused({ code, details }) {
      if (code !== 'insufficient_stock' || !opened) return false;
      // The person is now told the quantity, so the next attempt counts from it.
      const quantity = Number(details.left);
      setOpened({ ...opened, quantity });
      const message = t('inventory.soldMeanwhile', { quantity });
      form.setError('quantity', { message }, { shouldFocus: true });
      return true;
    },
  });

  function takeBarcode(code: string): void {
    setScanning(false);
    form.setValue('barcode', productCode(code), { shouldDirty: true, shouldValidate: true });
  }

  const [reader, rates] = [useReader(), useTaxRates()];
  const suppliers = useSuppliers().data ?? [];
  const [category, made_to_order] = useWatch({
    control: form.control,
    name: ['category', 'made_to_order'],
  });
  const inView = fieldsInView({ category, made_to_order }, opened);
  const hasRates = rates.length > 1;
  const hasCodes = hasRates || Boolean(reader.shop.tax_first_half ?? opened?.tax_code);
  const categories = ITEM_CATEGORIES.map((value) => ({
    value,
    label: t(`common.categories.${value}`),
  }));
  const scanKey = (
    <IconButton
      icon="barcode-outline"
      tone="blue"
      label={t('scanning.title')}
      onPress={() => setScanning(true)}
    />
  );

  return (
    <FormDialog
      wide
      title={t(opened ? 'inventory.editItem' : 'inventory.newItem')}
      tone="emerald"
      form={form}
      onSubmit={(fields) => save.run(withoutHidden(fields, opened))}
      pending={save.pending}
      onClose={onClose}
    >
      <FormText form={form} name="name" label={t('inventory.fields.name')} autoFocus={!opened} />
      <Columns>
        <FormText form={form} name="sku" label={t('inventory.fields.sku')} {...AS_TYPED} />
        <FormText
          form={form}
          name="barcode"
          label={t('inventory.fields.barcode')}
          trailing={scanKey}
          // A scanner ends its code with Enter, which must not save a half-filled form.
          onSubmit={() => takeBarcode(form.getValues('barcode') ?? '')}
          {...AS_TYPED}
        />
      </Columns>
      <Columns>
        <FormSelect
          form={form}
          name="category"
          label={t('inventory.fields.category')}
          options={categories}
        />
        <FormText form={form} name="brand" label={t('inventory.fields.brand')} />
      </Columns>
      {inView.madeToOrder && (
        <FormSwitch
          form={form}
          name="made_to_order"
          label={t('supplies.lens.madeToOrder')}
          hint={t('supplies.lens.madeToOrderHint')}
        />
      )}
      {inView.powers && (
        <Columns>
          <FormNumber signed decimal form={form} name="sph" label={t('supplies.lens.sph')} />
          <FormNumber signed decimal form={form} name="cyl" label={t('supplies.lens.cyl')} />
        </Columns>
      )}
      {inView.wear && (
        <FormNumber form={form} name="days_of_wear" label={t('supplies.lens.days')} />
      )}
      <Columns>
        <FormAmount form={form} name="cost" label={t('inventory.fields.cost')} />
        <FormAmount form={form} name="price" label={t('inventory.fields.price')} />
      </Columns>
      {hasCodes && (
        <Columns>
          {hasRates && (
            <FormSelect
              form={form}
              name="tax_rate_id"
              label={t('tax.rate')}
              options={rateOptions(reader, rates)}
            />
          )}
          <FormText
            form={form}
            name="tax_code"
            label={t('tax.code')}
            hint={t('tax.codeHint')}
            {...AS_TYPED}
          />
        </Columns>
      )}
      {inView.stock && (
        <Columns>
          {!withoutStock && (
            <FormNumber
              form={form}
              name="quantity"
              label={t('inventory.fields.quantity')}
              hint={t(
                opened ? 'inventory.hints.changedQuantity' : 'inventory.hints.openingQuantity',
              )}
            />
          )}
          <FormNumber
            form={form}
            name="reorder_level"
            label={t('inventory.fields.reorderLevel')}
            hint={t('inventory.hints.reorderLevel')}
          />
        </Columns>
      )}
      {suppliers.length > 0 && (
        <FormSelect
          form={form}
          name="supplier_id"
          label={t('supplies.supplier')}
          options={supplierOptions(t, suppliers)}
        />
      )}
      {scanning && <ScanDialog onCode={takeBarcode} onClose={() => setScanning(false)} />}
    </FormDialog>
  );
}
