import type { Page } from '@optical-shop/domain/fields';
import type {
  CountLine,
  CountSummary,
  CountView,
  FinishedCount,
  Finishing,
  NewCount,
  Scan,
  StockCount,
} from '@optical-shop/domain/stock-counts';
import { api, sendRequest } from './client';
import { LONG_WAIT_MS } from './long-wait';

const countPath = (id: string): string => `/stock-counts/${encodeURIComponent(id)}`;

export function fetchCounts(query: { cursor?: string; open?: true }): Promise<Page<StockCount>> {
  return api.get('/stock-counts', query);
}

export function fetchCount(id: string): Promise<CountSummary> {
  return api.get(countPath(id));
}

export function fetchCountLines(
  id: string,
  view: CountView,
  cursor?: string,
): Promise<Page<CountLine>> {
  return api.get(`${countPath(id)}/items`, { view, cursor });
}

export function postCount(count: NewCount, key: string): Promise<StockCount> {
  return api.post('/stock-counts', count, key);
}

export function removeCount(id: string): Promise<void> {
  return api.delete(countPath(id));
}

export function postScan(id: string, scan: Scan, key: string): Promise<CountLine> {
  return api.post(`${countPath(id)}/scans`, scan, key);
}

/** Null makes the item uncounted again. */
export function putCounted(id: string, itemId: string, counted: number | null): Promise<unknown> {
  const path = `${countPath(id)}/items/${encodeURIComponent(itemId)}`;
  return counted === null ? api.delete(path) : api.put(path, { counted });
}

async function book(url: string, how: Partial<Finishing>, key?: string): Promise<FinishedCount> {
  const headers = key ? { 'Idempotency-Key': key } : {};
  const request = { method: 'post', url, data: how, headers, timeout: LONG_WAIT_MS };
  return (await sendRequest<FinishedCount>(request)).data;
}

export function postFinishing(id: string, how: Finishing, key: string): Promise<FinishedCount> {
  return book(`${countPath(id)}/finish`, how, key);
}

export function postResuming(id: string): Promise<FinishedCount> {
  return book(`${countPath(id)}/resume`, {});
}
