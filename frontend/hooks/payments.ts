import type { OrderSummary, OwingPage } from '@optical-shop/domain/orders';
import type { Takings } from '@optical-shop/domain/payments';
import type { UseQueryResult } from '@tanstack/react-query';
import { fetchOwing, fetchTakings, type OwingList } from '../services/api/payments';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';

export type Owing = Paged<OrderSummary> & { sums: Pick<OwingPage, 'count' | 'total'> | undefined };

export function useOwing(name: OwingList): Owing {
  const list = usePagedList(['payments', name], (cursor) => fetchOwing(name, cursor));
  return { ...list, sums: list.query.data?.pages[0] as OwingPage | undefined };
}

/** Without a day, the server's today. */
export function useTakings(day?: string): UseQueryResult<Takings> {
  return useLiveQuery(['payments', 'takings', day], () => fetchTakings(day));
}
