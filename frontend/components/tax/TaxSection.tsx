import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useShop } from '../../context/account';
import { useTranslation } from '../../context/wording';
import type { ShopForm } from '../shop/shop-form';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { FormText } from '../ui/form-fields';
import { SwitchField } from '../ui/SwitchField';
import { OtherRates } from './OtherRates';
import { PrescriptionRate } from './PrescriptionRate';
import { PriceMode } from './PriceMode';

const HALVES = ['tax_first_half', 'tax_second_half'] as const;

export function TaxSection({ form }: { form: ShopForm }): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const halves = useWatch({ control: form.control, name: HALVES });
  const [asked, setAsked] = useState(shop.tax_first_half !== null);
  const inHalves = asked || halves.some(Boolean);

  function split(wanted: boolean): void {
    setAsked(wanted);
    for (const name of HALVES) {
      form.setValue(name, wanted ? shop[name] : null, { shouldDirty: true });
    }
    form.clearErrors([...HALVES]);
  }

  return (
    <Card title={t('tax.title')} className="gap-4">
      <PriceMode form={form} includedSoFar={shop.prices_include_tax} />
      <Columns>
        <FormText form={form} name="tax_name" label={t('tax.name')} hint={t('tax.nameHint')} />
        <SwitchField
          label={t('tax.inHalves')}
          hint={t('tax.inHalvesHint')}
          value={inHalves}
          onChange={split}
        />
      </Columns>
      {inHalves && (
        <Columns>
          {HALVES.map((name) => (
            <FormText key={name} form={form} name={name} label={t(`tax.${name}`)} />
          ))}
        </Columns>
      )}
      <OtherRates />
      <PrescriptionRate form={form} />
    </Card>
  );
}
