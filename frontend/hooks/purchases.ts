import type { Purchase } from '@optical-shop/domain/purchases';
import { fetchPurchases } from '../services/api/purchases';
import { usePagedList, type Paged } from './usePagedList';

export function usePurchases(customerId: string): Paged<Purchase> {
  return usePagedList(['orders', 'purchases', customerId], (cursor) =>
    fetchPurchases(customerId, cursor),
  );
}
