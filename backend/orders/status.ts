import { say } from '@optical-shop/domain/messages';
import type { StatusMove } from '@optical-shop/domain/order-requests';
import { isOpen, mayMove, type OrderStatus } from '@optical-shop/domain/order-status';
import type { Order, StatusEvent } from '@optical-shop/domain/orders';
import { authorOf } from '../db/authors';
import { Refusal } from '../http/refusal';
import { newEntry, type Scope } from '../http/scope';
import { changeOrder } from './change-order';
import { putBackOnShelf } from './lines';
import { presentEvent } from './present';
import type { OrderRow } from './tables';

export function barredBy({ language }: Scope, status: OrderStatus): Refusal {
  const values = { status: say(language, `status_${status}`) };
  return new Refusal(409, 'invalid_status', { values, details: { status } });
}

function isAsSeen(order: OrderRow, seen: NonNullable<StatusMove['seen']>): boolean {
  return (
    order.balance === seen.balance &&
    order.customer_balance === (seen.customer_balance ?? order.customer_balance) &&
    order.refund_due === seen.refund_due &&
    Boolean(order.prescription_changed) === seen.prescription_changed
  );
}

export function moveOrder(scope: Scope, id: string, { to, seen }: StatusMove): Promise<Order> {
  return changeOrder(scope, id, async (order, lines) => {
    if (!mayMove(order.status, to)) throw barredBy(scope, order.status);
    if (seen && !isAsSeen(order, seen)) throw new Refusal(409, 'changed_meanwhile');
    await recordMoves(scope, id, order.status, [to]);
    if (to === 'cancelled') await putBackOnShelf(scope, id, lines, 'cancel');
    return {
      status: to,
      version: order.version + 1,
      completed_at: to === 'delivered' ? scope.now : null,
      // A closed order has nothing left to decide about a corrected prescription.
      prescription_changed: isOpen(to) ? order.prescription_changed : 0,
    };
  });
}

export async function recordMoves(
  scope: Scope,
  order_id: string,
  from: OrderStatus,
  steps: readonly OrderStatus[],
): Promise<StatusEvent[]> {
  const events = steps.map((to_status, step) => ({
    ...newEntry(scope),
    order_id,
    from_status: steps[step - 1] ?? from,
    to_status,
  }));
  await scope.db.insertInto('status_events').values(events).execute();
  return events.map((event) => presentEvent({ ...event, ...authorOf(scope) }));
}
