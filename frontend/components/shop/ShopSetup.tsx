import { newShopSchema } from '@optical-shop/domain/shops';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useCreateShop } from '../../hooks/shop';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useFormSubmit } from '../../hooks/useSubmit';
import { currencyOfCountry, deviceRegion } from '../../services/device-region';
import { Screen } from '../shared/Screen';
import { PriceMode } from '../tax/PriceMode';
import { Card } from '../ui/Card';
import { Form } from '../ui/Form';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';
import { ShopFields } from './ShopFields';

const BLANK = {
  name: '',
  address: '',
  phone: '',
  tax_id: '',
  tax_rate: 0,
  prices_include_tax: false,
  invoice_prefix: 'INV-',
  next_invoice_no: 1,
};

export function ShopSetup(): ReactElement {
  const { t } = useTranslation();
  const { reloadMe } = useAccount();
  const form = useCheckedForm(newShopSchema, { ...BLANK, ...deviceRegion() });
  const save = useCreateShop({
    form,
    onDone: reloadMe,
    // An invitation was accepted in another tab meanwhile.
    onRefused: ({ code }) => void (code === 'has_shop' && reloadMe()),
    onAlreadySaved: () => void reloadMe(),
  });

  // The currency follows the country until it is chosen by hand.
  const country = useWatch({ control: form.control, name: 'country' });
  const last = useRef(form.getValues());
  useEffect(() => {
    const currency = currencyOfCountry(country);
    const byHand = form.getValues('currency') !== last.current.currency;
    if (!currency || byHand || country === last.current.country) return;
    form.setValue('currency', currency);
    last.current = form.getValues();
  }, [country, form]);

  const submit = useFormSubmit(form, save.run);
  return (
    <Screen
      title={t('shop.setup.title')}
      subtitle={t('shop.setup.subtitle')}
      tone="gray"
      scroll
      footer={
        <SaveButton busy={save.pending} onPress={submit} className="w-full max-w-sm self-center" />
      }
    >
      <Form onSubmit={submit} className="gap-3">
        <Notice tone="blue" message={t('shop.setup.invited')} />
        <ShopFields form={form} />
        <Card title={t('tax.title')} className="gap-4">
          <PriceMode form={form} />
        </Card>
      </Form>
    </Screen>
  );
}
