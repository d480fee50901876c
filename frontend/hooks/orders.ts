import type { NewReturn, StatusMove } from '@optical-shop/domain/order-requests';
import type { Order, OrderCounts, OrderSummary } from '@optical-shop/domain/orders';
import type { UseQueryResult } from '@tanstack/react-query';
import { meaningOf } from '../services/api/codes';
import {
  fetchOrders,
  followPrescription,
  moveOrder,
  recordReturn,
  type OrderFilters,
} from '../services/api/orders';
import { queryClient } from '../services/query-client';
import { orderCountsRead, orderRead, ordersRead } from './counter-queries';
import { afterWrite } from './topics';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';
import { useWrite, type Write, type WriteHandlers, type WriteOptions } from './useWrite';

export function useOrder(id: string): UseQueryResult<Order> {
  return useLiveQuery(...orderRead(id));
}

export function useOrderList(filters: OrderFilters): Paged<OrderSummary> {
  return usePagedList(...ordersRead(filters));
}

export function useOrderCounts(): UseQueryResult<OrderCounts> {
  return useLiveQuery(...orderCountsRead);
}

/** Every write answers with the order, which goes straight into the cache. */
export function keepOrder(order: Order): void {
  queryClient.setQueryData(['orders', 'one', order.id], order);
}

export function useOrderWrite<Input>(write: WriteOptions<Input, Order>): Write<Input> {
  return useWrite({ ...write, refresh: afterWrite.order, keep: keepOrder });
}

/** `onOver` runs once the move is made, or can no longer be because another device got there first. */
export function useMoveOrder(id: string, onOver?: () => void): Write<StatusMove> {
  return useOrderWrite({
    send: (move: StatusMove, key) => moveOrder(id, move, key),
    onDone: onOver,
    onRefused({ code }, { seen }) {
      if (code === 'invalid_status') onOver?.();
      // A caller that says what it showed also says when that has changed.
      return code === 'changed_meanwhile' && seen !== undefined;
    },
  });
}

export function useRecordReturn(id: string, handlers: WriteHandlers<Order>): Write<NewReturn> {
  return useOrderWrite<NewReturn>({
    ...handlers,
    send: (goods, key) => recordReturn(id, goods, key),
  });
}

/** For each order, whether it takes its corrected prescription or keeps the values it has. */
export function useFollowPrescription(
  onDone?: () => void,
): Write<{ id: string; update: boolean }[]> {
  return useWrite({
    async send(orders, key) {
      for (const { id, update } of orders) keepOrder(await followPrescription(id, update, key));
    },
    refresh: afterWrite.order,
    onDone,
  });
}

/** The open orders that still carry a prescription's values from before its correction. */
export async function findOutdatedOrders(prescriptionId: string): Promise<OrderSummary[]> {
  const open = await fetchOrders({ prescription_id: prescriptionId, segment: 'pending' });
  return open.items.filter((order) => order.prescription_changed);
}

export async function findOrderByTicket(code: string): Promise<string | undefined> {
  const meaning = await meaningOf(code);
  return meaning.kind === 'order' ? meaning.orderId : undefined;
}
