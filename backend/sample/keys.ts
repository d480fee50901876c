import { addDays } from '@optical-shop/domain/days';
import { foldedKey } from '../db/searching';
import type { ItemRow } from '../inventory/tables';

export function itemKeys(
  item: Pick<ItemRow, 'sku' | 'name' | 'brand'> & { barcode: string },
): Pick<ItemRow, 'sku_key' | 'barcode_key' | 'sort_key' | 'search_key'> {
  return {
    sku_key: item.sku.toLowerCase(),
    barcode_key: item.barcode.padStart(14, '0'),
    sort_key: foldedKey(item.name),
    search_key: foldedKey(`${item.name} ${item.sku} ${item.brand} ${item.barcode}`),
  };
}

export function nameKeys(name: string, phone: string): { sort_key: string; search_key: string } {
  return {
    sort_key: foldedKey(name),
    search_key: `${foldedKey(name)} ${phone.replace(/\D/g, '')}`,
  };
}

export function eyeTestDue(prescription: { date: string; expires_on: string | null }): string {
  return addDays(prescription.expires_on ?? addDays(prescription.date, 730), 1);
}
