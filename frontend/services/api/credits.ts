import type { DayChange, NewCredit } from '@optical-shop/domain/books';
import type { Order } from '@optical-shop/domain/orders';
import { api } from './client';

export const postCredit = (orderId: string, credit: NewCredit, key: string): Promise<Order> =>
  api.post(`/orders/${orderId}/credits`, credit, key);

export const undoCredit = (
  kind: 'return' | 'credit',
  id: string,
  reason: string,
  key: string,
): Promise<Order> => api.post(`/${kind}s/${id}/undo`, { reason }, key);

export const fetchDayChanges = (day: string): Promise<{ rows: DayChange[] }> =>
  api.get('/reports/changes', { day });

export const refreshDetails = (orderId: string, key: string): Promise<Order> =>
  api.post(`/orders/${orderId}/details`, {}, key);
