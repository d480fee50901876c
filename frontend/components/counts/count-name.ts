import type { StockCount } from '@optical-shop/domain/stock-counts';
import type { TFunction } from 'i18next';

export function countName(t: TFunction, { category }: Pick<StockCount, 'category'>): string {
  return category ? t(`common.categories.${category}`) : t('counts.wholeShop');
}
