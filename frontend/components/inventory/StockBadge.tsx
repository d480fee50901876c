import { isLowStock, type Item } from '@optical-shop/domain/items';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Badge } from '../ui/Badge';

/** Says what needs attention, and nothing about an item that is well stocked. */
export function StockBadge({ item }: { item: Item }): ReactElement | null {
  const { t } = useTranslation();
  if (!item.active) return <Badge label={t('inventory.inactive')} />;
  if (item.made_to_order) return <Badge tone="violet" label={t('supplies.lens.madeToOrder')} />;
  if (item.quantity === 0) return <Badge tone="red" label={t('inventory.outOfStock')} />;
  return isLowStock(item) ? <Badge tone="amber" label={t('inventory.lowStock')} /> : null;
}
