import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { discountAs } from '../../utils/draft/figures';
import type { TypedDiscount } from '../../utils/draft/schema';
import { AmountField } from '../ui/AmountField';
import { NumberField } from '../ui/NumberField';
import { KeyPair } from './KeyPair';
import { LabelledRow } from './LabelledRow';

interface Props {
  /** The line that it comes off. Without one it is the whole order's. */
  lineName?: string;
  /** It comes off the line of each eye. */
  perEye?: boolean;
  discount: TypedDiscount;
  fault: string | undefined;
  onChange: (discount: TypedDiscount) => void;
}

export function DiscountField({
  lineName,
  perEye,
  discount,
  fault,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { currency } = useShopFormat();
  const named = (label: string): string => (lineName ? `${label}: ${lineName}` : label);
  const label = t(
    perEye ? 'pairing.offEach' : lineName ? 'editor.line.discount' : 'editor.discount',
  );
  const field = {
    label: named(label),
    hideLabel: true,
    placeholder: '0',
    value: discount.value,
    onChange: (value: number | null) => onChange({ ...discount, value }),
    error: fault,
    className: 'flex-1',
  };

  return (
    <LabelledRow label={label}>
      {discount.as === 'amount' ? <AmountField {...field} /> : <NumberField {...field} percent />}
      <KeyPair
        options={[
          { value: 'amount', text: currency, label: named(t('editor.asAmount', { currency })) },
          { value: 'percent', text: '%', label: named(t('editor.asPercent')) },
        ]}
        value={discount.as}
        onPress={(as) => onChange(discountAs(as, discount, currency))}
      />
    </LabelledRow>
  );
}
