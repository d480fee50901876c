import { orderNoOf, type Regions } from '@optical-shop/domain/shops';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { useRegions } from '../../hooks/shop';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { FormNumber, FormSelect, FormText } from '../ui/form-fields';
import { LogoField } from './LogoField';
import type { ShopForm } from './shop-form';

interface Props {
  form: ShopForm;
  /** Shown until another is chosen. */
  savedLogo?: string | null;
}

/** The fields that Shop Setup and Shop Profile share. */
export function ShopFields({ form, savedLogo = null }: Props): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const regions = useRegions();
  const values = useWatch({ control });
  const logo = useController({ control, name: 'logo' });

  function region(name: keyof Regions, hint: string): ReactElement {
    // The present value is always on offer: the list may not have come, or may spell it otherwise.
    const [listed, value] = [regions?.[name] ?? [], values[name]];
    const unlisted = value && !listed.some((choice) => choice.value === value);
    const options = unlisted ? [{ value, label: value }, ...listed] : listed;
    return (
      <FormSelect
        form={form}
        name={name}
        label={t(`shop.fields.${name}`)}
        hint={hint}
        options={options}
      />
    );
  }

  return (
    <>
      <Card title={t('shop.sections.shop')} className="gap-4">
        <Columns>
          <FormText form={form} name="name" label={t('shop.fields.name')} autoCapitalize="words" />
          <FormText form={form} name="phone" label={t('shop.fields.phone')} inputMode="tel" />
        </Columns>
        <FormText form={form} name="address" label={t('shop.fields.address')} multiline />
        <Columns>
          {region('country', t('shop.hints.country'))}
          {region('time_zone', t('shop.hints.time_zone'))}
        </Columns>
      </Card>
      <Card title={t('shop.sections.invoices')} className="gap-4">
        <Columns>
          {region('currency', t('shop.hints.currency'))}
          <FormText
            form={form}
            name="tax_id"
            label={t('shop.fields.tax_id')}
            hint={t('shop.hints.tax_id')}
            autoCapitalize="characters"
          />
        </Columns>
        <Columns>
          <FormText
            form={form}
            name="invoice_prefix"
            label={t('shop.fields.invoice_prefix')}
            hint={t('shop.hints.invoice_prefix', {
              number: orderNoOf(values.invoice_prefix?.trim() ?? '', values.next_invoice_no || 1),
            })}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormNumber
            form={form}
            name="next_invoice_no"
            label={t('shop.fields.next_invoice_no')}
            hint={t('shop.hints.next_invoice_no')}
          />
        </Columns>
        <LogoField
          value={logo.field.value === undefined ? savedLogo : logo.field.value}
          onChange={logo.field.onChange}
          error={logo.fieldState.error?.message}
        />
      </Card>
    </>
  );
}
