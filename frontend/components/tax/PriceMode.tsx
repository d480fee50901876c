import { amountForInput, decimalsOf, isCurrency } from '@optical-shop/domain/money';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { deviceLocale } from '../../services/language';
import { priceOfOne } from '../../utils/price-of-one';
import type { ShopForm } from '../shop/shop-form';
import { Columns } from '../ui/Columns';
import { FormNumber, FormSwitch } from '../ui/form-fields';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface Props {
  form: ShopForm;
  /** How the shop charges until this form is saved. Left out for a new shop. */
  includedSoFar?: boolean;
}

/** The standard rate, and whether prices include it, with what that makes of a price of 100. */
export function PriceMode({ form, includedSoFar }: Props): ReactElement {
  const { t } = useTranslation();
  const [rate, included = false, currency] = useWatch({
    control: form.control,
    name: ['tax_rate', 'prices_include_tax', 'currency'],
  });

  function example(isIncluded: boolean): { total: string; tax: string } {
    const { total, tax } = priceOfOne(100 * 10 ** decimalsOf(currency), rate, isIncluded);
    const shown = (amount: number): string => amountForInput(amount, currency, deviceLocale());
    return { total: shown(total), tax: shown(tax) };
  }

  const hasExample = isCurrency(currency) && rate !== null && rate >= 0 && rate <= 100;
  return (
    <>
      <Columns>
        <FormNumber
          form={form}
          name="tax_rate"
          label={t('shop.fields.tax_rate')}
          hint={t('tax.standardHint')}
          percent
        />
        <FormSwitch
          form={form}
          name="prices_include_tax"
          label={t('tax.included')}
          hint={t('tax.includedHint')}
        />
      </Columns>
      {hasExample && (
        <Text weight="semibold" aria-live="polite">
          {t(included ? 'tax.exampleIncluded' : 'tax.exampleOnTop', example(included))}
        </Text>
      )}
      {includedSoFar === !included && (
        <Notice tone="amber" message={t(included ? 'tax.turningOn' : 'tax.turningOff')} />
      )}
    </>
  );
}
