import type { Order, OwingPage } from '@optical-shop/domain/orders';
import type { Correction, NewPayment, NewRefund } from '@optical-shop/domain/payments';
import { api } from './client';

export type OwingList = 'outstanding' | 'refunds-due';
export type MoneyKind = 'payment' | 'refund';

export const fetchOwing = (list: OwingList, cursor?: string): Promise<OwingPage> =>
  api.get(`/payments/${list}`, { cursor });

export const enterMoney = (
  orderId: string,
  kind: MoneyKind,
  entry: NewPayment | NewRefund,
  key: string,
): Promise<Order> => api.post(`/orders/${orderId}/${kind}s`, entry, key);

export const voidMoney = (
  kind: MoneyKind,
  id: string,
  reason: string,
  key: string,
): Promise<Order> => api.post(`/${kind}s/${id}/void`, { reason }, key);

export const correctPayment = (id: string, correction: Correction, key: string): Promise<Order> =>
  api.post(`/payments/${id}/correct`, correction, key);

export const nameCustomer = (orderId: string, customer_id: string, key: string): Promise<Order> =>
  api.post(`/orders/${orderId}/customer`, { customer_id }, key);
