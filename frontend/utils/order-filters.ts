import { LAB_LISTS } from '@optical-shop/domain/lab';
import { ORDER_SEGMENTS, type OrderSegment } from '@optical-shop/domain/order-status';
import type { OrderListQuery } from '@optical-shop/domain/order-requests';
import type { ScreenParams } from './addresses';

export interface OrdersParamsProps {
  params: ScreenParams<'orders'>;
  setParams: (change: ScreenParams<'orders'>) => void;
}

export type ListSegment = OrderSegment | 'all';

/** A report's row names days, a doctor or a customer, and means their orders of every status. */
export function listSegmentOf(params: ScreenParams<'orders'>): ListSegment {
  const isFromReport = params.from ?? params.doctor ?? params.customer;
  const named = [...ORDER_SEGMENTS, 'all' as const].find((shown) => shown === params.segment);
  return named ?? (isFromReport ? 'all' : 'pending');
}

export function filtersOf(params: ScreenParams<'orders'>): Partial<OrderListQuery> {
  const shown = listSegmentOf(params);
  return {
    segment: shown === 'all' ? undefined : shown,
    ready: params.ready ? true : undefined,
    due: (['today', 'overdue'] as const).find((due) => due === params.due),
    lab: LAB_LISTS.find((list) => list === params.lab),
    from: params.from,
    to: params.to,
    q: params.q?.trim() || undefined,
    doctor_id: params.doctor,
    customer_id: params.customer,
  };
}
