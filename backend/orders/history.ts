import {
  orderEventSchema,
  type OrderEvent,
  type OrderHappening,
} from '@optical-shop/domain/order-history';
import type { WithAuthor } from '../db/authors';
import { insertRow } from '../db/prepared-query';
import { newEntry, type Scope } from '../http/scope';
import type { OrderTables } from './tables';

export function recordHappening(
  scope: Scope,
  order_id: string,
  { kind, ...details }: OrderHappening,
): Promise<void> {
  const event = { ...newEntry(scope), order_id, kind, details: JSON.stringify(details) };
  return insertRow(scope.db, 'order_events', event);
}

export function presentHappening(row: WithAuthor<OrderTables['order_events']>): OrderEvent {
  const { id, kind, created_at: at, created_by: by, created_by_email: by_email } = row;
  return orderEventSchema.parse({
    ...(JSON.parse(row.details) as object),
    id,
    kind,
    at,
    by,
    by_email,
    by_name: row.created_by_name,
  });
}
