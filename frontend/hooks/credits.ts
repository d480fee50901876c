import type { DayChange, NewCredit } from '@optical-shop/domain/books';
import type { Order } from '@optical-shop/domain/orders';
import type { UseQueryResult } from '@tanstack/react-query';
import { fetchDayChanges, postCredit, refreshDetails, undoCredit } from '../services/api/credits';
import { useOrderWrite } from './orders';
import { useLiveQuery } from './useLiveQuery';
import type { Write, WriteHandlers } from './useWrite';

/** A return, or an amount credited with the goods kept. */
export type Credited = Order['returns'][number] | Order['credits'][number];

export function kindOfCredit(entry: Credited): 'return' | 'credit' {
  return 'lines' in entry ? 'return' : 'credit';
}

export function useDayChanges(day: string): UseQueryResult<{ rows: DayChange[] }> {
  return useLiveQuery(['reports', 'changes', day], () => fetchDayChanges(day));
}

export function useCreditAmount(orderId: string, handlers: WriteHandlers<Order>): Write<NewCredit> {
  return useOrderWrite<NewCredit>({
    ...handlers,
    send: (credit, key) => postCredit(orderId, credit, key),
  });
}

export function useUndoCredit(
  entry: Credited,
  handlers: WriteHandlers<Order>,
): Write<{ reason: string }> {
  return useOrderWrite<{ reason: string }>({
    ...handlers,
    send: ({ reason }, key) => undoCredit(kindOfCredit(entry), entry.id, reason, key),
  });
}

export function useRefreshDetails(orderId: string, handlers: WriteHandlers<Order>): Write<void> {
  return useOrderWrite<void>({ ...handlers, send: (_, key) => refreshDetails(orderId, key) });
}
