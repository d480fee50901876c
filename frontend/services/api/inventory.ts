import type { Page } from '@optical-shop/domain/fields';
import type {
  Adjustment,
  CodeMatch,
  ReceivedGoods,
  ReceivedTotals,
  Item,
  ItemChanges,
  ItemDetail,
  ItemEdit,
  ItemFields,
  Movement,
} from '@optical-shop/domain/items';
import type { AddedRange, LensRange } from '@optical-shop/domain/lens-ranges';
import { api } from './client';

const itemPath = (id: string): string => `/inventory-items/${encodeURIComponent(id)}`;

export type ItemFilters = Partial<Record<'q' | 'category' | 'low_stock' | 'inactive', string>>;

export function fetchItemPage(
  query: ItemFilters & { cursor?: string; limit?: number },
): Promise<Page<Item>> {
  return api.get('/inventory-items', query);
}

export function fetchBestSellers(): Promise<Page<Item>> {
  return api.get('/inventory-items/best-sellers');
}

export async function fetchItemByCode(code: string): Promise<Item | null> {
  return (await api.get<CodeMatch>('/inventory-items/lookup', { code })).item;
}

export function fetchItem(id: string): Promise<ItemDetail> {
  return api.get(itemPath(id));
}

export function postItem(fields: ItemFields, key: string): Promise<ItemDetail> {
  return api.post('/inventory-items', fields, key);
}

export function postRange(range: LensRange, key: string): Promise<AddedRange> {
  return api.post('/inventory-items/range', range, key);
}

export function patchItem(id: string, changes: ItemChanges): Promise<ItemDetail> {
  return api.patch(itemPath(id), changes);
}

export function postItemEdit(id: string, edit: ItemEdit, key: string): Promise<ItemDetail> {
  return api.post(`${itemPath(id)}/edits`, edit, key);
}

export function removeItem(id: string): Promise<void> {
  return api.delete(itemPath(id));
}

export function fetchMovements(item_id: string, cursor?: string): Promise<Page<Movement>> {
  return api.get('/stock-movements', { item_id, cursor });
}

export function postAdjustment(adjustment: Adjustment, key: string): Promise<Movement> {
  return api.post('/stock-movements', adjustment, key);
}

export function postReceivedGoods(delivery: ReceivedGoods, key: string): Promise<ReceivedTotals> {
  return api.post('/stock-deliveries', delivery, key);
}
