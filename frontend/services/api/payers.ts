import type { Page } from '@optical-shop/domain/fields';
import type { Order, OwingPage } from '@optical-shop/domain/orders';
import {
  MAX_REMITTED_ORDERS,
  type NewPayer,
  type PayerDebt,
  type Remittance,
  type Remitted,
} from '@optical-shop/domain/payers';
import { api, sendRequest } from './client';

export const fetchPayers = (cursor?: string): Promise<Page<PayerDebt>> =>
  api.get('/payments/payers', { cursor, limit: 200 });

export const fetchPayerOrders = (name: string, cursor?: string): Promise<OwingPage> =>
  api.get('/payments/payer-orders', { name, cursor, limit: MAX_REMITTED_ORDERS });

export const fetchPayerNames = ({ q }: { q: string }): Promise<Page<{ name: string }>> =>
  api.get('/payments/payer-names', { q: q.slice(0, 100) });

export async function setPayer(orderId: string, payer: NewPayer | null): Promise<Order> {
  const url = `/orders/${orderId}/payer`;
  return payer ? api.put(url, payer) : (await sendRequest<Order>({ method: 'delete', url })).data;
}

export const settleRemittance = (remittance: Remittance, key: string): Promise<Remitted> =>
  api.post('/payments/remittances', remittance, key);
