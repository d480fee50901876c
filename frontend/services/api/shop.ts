import type { NewShop, Regions, Shop, ShopChange } from '@optical-shop/domain/shops';
import { api, sendRequest } from './client';

export const createShop = (shop: NewShop, key: string): Promise<Shop> =>
  api.post('/shops', shop, key);

export const saveShop = (change: ShopChange): Promise<Shop> => api.patch('/shops/current', change);

export const fetchRegions = (): Promise<Regions> => api.get('/regions');

/** As a data URL, which a printed document can hold and an image tag can show without a token. */
export async function fetchLogo(url: string): Promise<string> {
  const { data, headers } = await sendRequest<ArrayBuffer>({ url, responseType: 'arraybuffer' });
  const bytes = Array.from(new Uint8Array(data), (byte) => String.fromCharCode(byte)).join('');
  return `data:${String(headers['content-type'])};base64,${btoa(bytes)}`;
}
