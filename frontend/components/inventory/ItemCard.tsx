import { isLowStock, type Item } from '@optical-shop/domain/items';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { StockBadge } from './StockBadge';

interface Props {
  item: Item;
  selected: boolean;
  onPress: () => void;
}

export function ItemCard({ item, selected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const low = item.active && isLowStock(item);
  return (
    <Card
      dense
      className="gap-0.5"
      selected={selected}
      onPress={onPress}
      edge={low ? 'amber' : undefined}
    >
      <Box className="flex-row items-start gap-3">
        <Text variant="row" numberOfLines={2} className="flex-1">
          {item.name}
        </Text>
        <Text variant="row" tone="emerald" figure>
          {money(item.price)}
        </Text>
      </Box>
      <Box className="flex-row flex-wrap items-center justify-end gap-x-2">
        <Text variant="small" tone="gray" numberOfLines={1} className="grow basis-28">
          {[item.sku, t(`common.categories.${item.category}`), item.brand]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <StockBadge item={item} />
        {!item.made_to_order && (
          <Text variant="small" weight="semibold" tone={low ? 'amber' : 'gray'} className="shrink">
            {t('inventory.inStock', { quantity: item.quantity })}
            {item.on_order > 0 && ` · ${t('supplies.onOrderCount', { count: item.on_order })}`}
          </Text>
        )}
      </Box>
    </Card>
  );
}
