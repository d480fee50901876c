import type { Shop } from '@optical-shop/domain/shops';
import type { Bit } from './columns';

export type StoredShop = Omit<Shop, 'prices_include_tax'> & { prices_include_tax: Bit };

export function presentShop(row: StoredShop): Shop {
  return { ...row, prices_include_tax: row.prices_include_tax === 1 };
}
