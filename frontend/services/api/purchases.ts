import type { Page } from '@optical-shop/domain/fields';
import type { Purchase } from '@optical-shop/domain/purchases';
import { api } from './client';

export const fetchPurchases = (customerId: string, cursor?: string): Promise<Page<Purchase>> =>
  api.get(`/customers/${customerId}/purchases`, { limit: 3, cursor });
