import { MAX_STOCK, type Item } from '@optical-shop/domain/items';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { IconButton } from '../ui/IconButton';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

export interface Arrival {
  item: Item;
  qty: number;
}

interface Props extends Arrival {
  /** Zero takes the line off, and NaN is a count that cannot be read. */
  onRecount: (qty: number) => void;
}

export function ReceivedLine({ item, qty, onRecount }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, sku, quantity } = item;
  return (
    <View className="flex-row items-center gap-2 border-b border-gray-200 pb-3">
      <View className="flex-1">
        <Text variant="row">{name}</Text>
        <Text variant="small" tone="muted" figure>
          {t('inventory.delivery.stockChange', {
            sku,
            before: quantity,
            after: quantity + (qty || 0),
          })}
        </Text>
      </View>
      <Stepper
        hideLabel
        label={t('inventory.delivery.received', { name })}
        value={qty}
        max={MAX_STOCK}
        onChange={onRecount}
      />
      <IconButton
        icon="trash-outline"
        tone="red"
        label={t('common.remove', { label: name })}
        onPress={() => onRecount(0)}
      />
    </View>
  );
}
