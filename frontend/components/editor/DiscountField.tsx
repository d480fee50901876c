import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import type { ChangeDraft } from '../../utils/draft/draft';
import type { Draft } from '../../utils/draft/schema';
import { discountAs } from '../../utils/draft/figures';
import { AmountField } from '../ui/AmountField';
import { NumberField } from '../ui/NumberField';
import { Text } from '../ui/Text';
import { KeyPair } from './KeyPair';

interface Props {
  discount: Draft['discount'];
  fault: string | undefined;
  change: ChangeDraft;
}

export function DiscountField(props: Props): ReactElement {
  const { discount, fault, change } = props;
  const { t } = useTranslation();
  const { currency } = useShopFormat();
  const field = {
    label: t('editor.discount'),
    hideLabel: true,
    placeholder: '0',
    value: discount.value,
    onChange: (value: number | null) => change({ discount: { ...discount, value } }),
    error: fault,
    className: 'flex-1',
  };

  return (
    <View className="flex-row items-start gap-2">
      <Text variant="small" weight="semibold" className="w-24 sm:w-36 pt-3.5">
        {field.label}
      </Text>
      {discount.as === 'amount' ? <AmountField {...field} /> : <NumberField {...field} decimal />}
      <KeyPair
        options={[
          { value: 'amount', text: currency, label: t('editor.asAmount', { currency }) },
          { value: 'percent', text: '%', label: t('editor.asPercent') },
        ]}
        value={discount.as}
        onPress={(as) => change({ discount: discountAs(as, discount, currency) })}
      />
    </View>
  );
}
