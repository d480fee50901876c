import type { Order, OrderSummary, OwingPage } from '@optical-shop/domain/orders';
import type { MoneyEntry } from '@optical-shop/domain/payments';
import type { Takings } from '@optical-shop/domain/till';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  enterMoney,
  fetchOwing,
  fetchTakings,
  voidPayment,
  type MoneyKind,
  type OwingList,
} from '../services/api/payments';
import { useOrderWrite } from './orders';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';
import type { Write, WriteHandlers } from './useWrite';

export type Owing = Paged<OrderSummary> & { sums: Pick<OwingPage, 'count' | 'total'> | undefined };

export function useOwing(name: OwingList): Owing {
  const list = usePagedList(['payments', name], (cursor) => fetchOwing(name, cursor));
  return { ...list, sums: list.query.data?.pages[0] as OwingPage | undefined };
}

/** Without a day, the server's today. */
export function useTakings(day?: string): UseQueryResult<Takings> {
  return useLiveQuery(['payments', 'takings', day], () => fetchTakings(day));
}

export function useEnterMoney(
  orderId: string,
  kind: MoneyKind,
  handlers: WriteHandlers<Order, MoneyEntry>,
): Write<MoneyEntry> {
  return useOrderWrite<MoneyEntry>({
    ...handlers,
    send: (entry, key) => enterMoney(orderId, kind, entry, key),
  });
}

export function useVoidPayment(id: string, handlers: WriteHandlers<Order>): Write<string> {
  return useOrderWrite<string>({
    ...handlers,
    send: (reason, key) => voidPayment(id, reason, key),
  });
}
