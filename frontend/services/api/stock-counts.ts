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
import { api } from './client';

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

export function postFinishing(id: string, how: Finishing, key: string): Promise<FinishedCount> {
  return api.post(`${countPath(id)}/finish`, how, key);
}

export function postResuming(id: string): Promise<FinishedCount> {
  return api.post(`${countPath(id)}/resume`);
}
