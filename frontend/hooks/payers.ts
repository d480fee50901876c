import type { Order, OrderSummary, OwingPage } from '@optical-shop/domain/orders';
import type { NewPayer, PayerDebt, Remittance, Remitted } from '@optical-shop/domain/payers';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  fetchPayerNames,
  fetchPayerOrders,
  fetchPayers,
  setPayer,
  settleRemittance,
} from '../services/api/payers';
import { useOrderWrite } from './orders';
import { afterWrite } from './topics';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';
import { usePickerSearch } from './usePickerSearch';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

export function usePayers(): Paged<PayerDebt> {
  return usePagedList(['payments', 'payers'], fetchPayers);
}

/** As many of the oldest as one remittance can settle. */
export function usePayerOrders(name: string): UseQueryResult<OwingPage> {
  return useLiveQuery(['payments', 'payer-orders', name], () => fetchPayerOrders(name));
}

export async function allOrdersOwedBy(name: string): Promise<OrderSummary[]> {
  const orders: OrderSummary[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPayerOrders(name, cursor);
    orders.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return orders;
}

/** Payers that earlier orders named. With no text, it tells whether the shop has any. */
export function usePayerNames(text = ''): string[] {
  return usePickerSearch('payments', text, fetchPayerNames, true).matches.map(({ name }) => name);
}

export function useSetPayer(
  orderId: string,
  handlers: WriteHandlers<Order>,
): Write<NewPayer | null> {
  return useOrderWrite<NewPayer | null>({ ...handlers, send: (payer) => setPayer(orderId, payer) });
}

export function useRemittance(handlers: WriteHandlers<Remitted>): Write<Remittance> {
  return useWrite<Remittance, Remitted>({
    ...handlers,
    send: settleRemittance,
    refresh: afterWrite.order,
  });
}
