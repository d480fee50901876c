import type { OrderStatus } from '@optical-shop/domain/order-status';
import type { Order, OrderCounts, OrderSummary } from '@optical-shop/domain/orders';
import type { UseQueryResult } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import {
  fetchOrder,
  fetchOrderCounts,
  fetchOrders,
  moveOrder,
  type OrderFilters,
} from '../services/api/orders';
import { queryClient } from '../services/query-client';
import { afterWrite } from './topics';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export function useOrder(id: string): UseQueryResult<Order> {
  return useLiveQuery(['orders', 'one', id], () => fetchOrder(id));
}

export function useOrderList(filters: OrderFilters): Paged<OrderSummary> {
  return usePagedList(['orders', filters.q ? 'search' : 'list', filters], (cursor) =>
    fetchOrders({ ...filters, cursor }),
  );
}

export function useOrderCounts(): UseQueryResult<OrderCounts> {
  return useLiveQuery(['orders', 'counts'], fetchOrderCounts);
}

/** Every write answers with the order, which goes straight into the cache. */
export function keepOrder(order: Order): void {
  queryClient.setQueryData(['orders', 'one', order.id], order);
}

type OrderWrite<Input, Values extends FieldValues> = Parameters<
  typeof useWrite<Input, Order, Values>
>[0];

export function useOrderWrite<Input, Values extends FieldValues = FieldValues>(
  write: OrderWrite<Input, Values>,
): Write<Input> {
  return useWrite<Input, Order, Values>({
    ...write,
    refresh: afterWrite.order,
    onDone(order, input) {
      keepOrder(order);
      return write.onDone?.(order, input);
    },
  });
}

/** `onOver` runs once the move is made, or can no longer be because another device got there first. */
export function useMoveOrder(id: string, onOver?: () => void): Write<OrderStatus> {
  return useOrderWrite({
    send: (to: OrderStatus, key) => moveOrder(id, to, key),
    onDone: onOver,
    onRefused({ code }) {
      if (code === 'invalid_status') onOver?.();
    },
  });
}
