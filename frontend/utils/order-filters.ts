import { ORDER_SEGMENTS, type OrderSegment } from '@optical-shop/domain/order-status';
import type { OrderListQuery } from '@optical-shop/domain/order-requests';
import type { Place } from './addresses';

export interface InOrdersPlace {
  place: Place<'orders'>;
  setPlace: (change: Place<'orders'>) => void;
}

export type Shelf = OrderSegment | 'all';

/** A report's row names days, a doctor or a customer, and means their orders of every status. */
export function shelfOf(place: Place<'orders'>): Shelf {
  const isFromReport = place.from ?? place.doctor ?? place.customer;
  const named = [...ORDER_SEGMENTS, 'all' as const].find((shelf) => shelf === place.segment);
  return named ?? (isFromReport ? 'all' : 'pending');
}

export function filtersOf(place: Place<'orders'>): Partial<OrderListQuery> {
  const shelf = shelfOf(place);
  return {
    segment: shelf === 'all' ? undefined : shelf,
    ready: place.ready ? true : undefined,
    due: (['today', 'overdue'] as const).find((due) => due === place.due),
    from: place.from,
    to: place.to,
    q: place.q?.trim() || undefined,
    doctor_id: place.doctor,
    customer_id: place.customer,
  };
}
