import { ORDER_SEGMENTS, type OrderSegment } from '@optical-shop/domain/order-status';
import type { OrderListQuery } from '@optical-shop/domain/order-requests';
import type { Place } from './addresses';

export interface InOrdersPlace {
  place: Place<'orders'>;
  setPlace: (change: Place<'orders'>) => void;
}

export type ListSegment = OrderSegment | 'all';

/** A report's row names days, a doctor or a customer, and means their orders of every status. */
export function listSegmentOf(place: Place<'orders'>): ListSegment {
  const isFromReport = place.from ?? place.doctor ?? place.customer;
  const named = [...ORDER_SEGMENTS, 'all' as const].find((shown) => shown === place.segment);
  return named ?? (isFromReport ? 'all' : 'pending');
}

export function filtersOf(place: Place<'orders'>): Partial<OrderListQuery> {
  const shown = listSegmentOf(place);
  return {
    segment: shown === 'all' ? undefined : shown,
    ready: place.ready ? true : undefined,
    due: (['today', 'overdue'] as const).find((due) => due === place.due),
    from: place.from,
    to: place.to,
    q: place.q?.trim() || undefined,
    doctor_id: place.doctor,
    customer_id: place.customer,
  };
}
