import { barcodeKey, searchedCodes, skuKey } from '@optical-shop/domain/barcodes';
import { foldedKey } from '../db/searching';
import type { ItemRow } from './tables';

export type ItemKeys = Pick<ItemRow, 'sku_key' | 'barcode_key' | 'sort_key' | 'search_key'>;
type Labels = Pick<ItemRow, 'sku' | 'name' | 'brand' | 'barcode'>;

/** The columns that an item is matched, sorted and searched by. */
export function itemKeys({ sku, name, brand, barcode }: Labels): ItemKeys {
  const code = barcode && searchedCodes(barcode);
  return {
    sku_key: skuKey(sku),
    barcode_key: barcode && barcodeKey(barcode),
    sort_key: foldedKey(name, 120),
    search_key: foldedKey([sku, code, brand, name].filter(Boolean).join(' '), 480),
  };
}
