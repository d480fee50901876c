import { isLowStock, type Item } from '@optical-shop/domain/items';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Badge } from '../ui/Badge';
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
    <Card selected={selected} onPress={onPress} edge={low ? 'amber' : undefined}>
      <Box className="flex-row items-start gap-3">
        <Box className="flex-1">
          <Text variant="row" numberOfLines={2}>
            {item.name}
          </Text>
          <Text variant="small" tone="gray" numberOfLines={1}>
            {[item.sku, item.brand].filter(Boolean).join(' · ')}
          </Text>
        </Box>
        <Text variant="row" tone="emerald" figure>
          {money(item.price)}
        </Text>
      </Box>
      <Box className="flex-row flex-wrap items-center gap-2">
        <Badge tone="blue" label={t(`common.categories.${item.category}`)} />
        <StockBadge item={item} />
        {!item.made_to_order && (
          <Text variant="small" weight="semibold" tone={low ? 'amber' : 'gray'} className="ml-auto">
            {t('inventory.inStock', { quantity: item.quantity })}
            {item.on_order > 0 && ` · ${t('supplies.onOrderCount', { count: item.on_order })}`}
          </Text>
        )}
      </Box>
    </Card>
  );
}
