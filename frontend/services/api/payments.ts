import type { Order, OwingPage } from '@optical-shop/domain/orders';
import type { MoneyEntry } from '@optical-shop/domain/payments';
import type { Takings } from '@optical-shop/domain/till';
import { api } from './client';

export type OwingList = 'outstanding' | 'refunds-due';
export type MoneyKind = 'payment' | 'refund';

export const fetchOwing = (list: OwingList, cursor?: string): Promise<OwingPage> =>
  api.get(`/payments/${list}`, { cursor });

export const fetchTakings = (day?: string): Promise<Takings> =>
  api.get('/payments/takings', { day });

export const enterMoney = (
  orderId: string,
  kind: MoneyKind,
  entry: MoneyEntry,
  key: string,
): Promise<Order> => api.post(`/orders/${orderId}/${kind}s`, entry, key);

export const voidPayment = (id: string, reason: string, key: string): Promise<Order> =>
  api.post(`/payments/${id}/void`, { reason }, key);
