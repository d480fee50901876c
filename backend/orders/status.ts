import { say } from '@optical-shop/domain/messages';
import type { Telling } from '@optical-shop/domain/order-history';
import type { StatusMove, StatusUndo } from '@optical-shop/domain/order-requests';
import { isOpen, mayMove, undoOf, type OrderStatus } from '@optical-shop/domain/order-status';
import type { Order, StatusEvent } from '@optical-shop/domain/orders';
import { authorOf } from '../db/authors';
import { Refusal } from '../http/refusal';
import { newEntry, type Scope } from '../http/scope';
import { changeOrder } from './change-order';
import { recordHappening } from './history';
import { putBackOnShelf } from './lines';
import { changedPrescriptions, flagsOnReopening, NOTHING_TO_DECIDE } from './prescription-copies';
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
    changedPrescriptions(order).length > 0 === seen.prescription_changed
  );
}

export function moveOrder(scope: Scope, id: string, { to, seen }: StatusMove): Promise<Order> {
  return changeOrder(scope, id, async (order, lines) => {
    if (!mayMove(order.status, to)) throw barredBy(scope, order.status);
    if (seen && !isAsSeen(order, seen)) throw new Refusal(409, 'changed_meanwhile');
    await recordMoves(scope, id, order.status, [to]);
    if (to === 'cancelled') await putBackOnShelf(scope, id, lines, 'cancel');
    // A closed order has nothing left to decide about a corrected prescription.
    return { ...statusColumns(scope, order, to), ...(!isOpen(to) && NOTHING_TO_DECIDE) };
  });
}

function statusColumns({ now }: Scope, order: OrderRow, status: OrderStatus): Partial<OrderRow> {
  return {
    status,
    version: order.version + 1,
    completed_at: status === 'delivered' ? now : null,
    // A hand-over that is undone finds these two as it left them.
    ...(status === 'ready' && { ready_at: order.ready_at ?? now }),
    ...(status === 'pending' && { ready_at: null, told_at: null }),
  };
}

export function undoStatus(scope: Scope, id: string, { reason, from }: StatusUndo): Promise<Order> {
  return changeOrder(scope, id, (order) => {
    if (from && from !== order.status) throw barredBy(scope, order.status);
    return stepBack(scope, order, reason);
  });
}

export async function stepBack(
  scope: Scope,
  order: OrderRow,
  reason: string,
): Promise<Partial<OrderRow>> {
  const undo = undoOf(order.status);
  if (!undo) throw barredBy(scope, order.status);
  if (undo.ownerOnly && scope.user.role !== 'owner') throw new Refusal(403, 'owner_only');
  const standing = await scope.db
    .selectFrom('order_returns')
    .select('id')
    .where('order_id', '=', order.id)
    .where('undone_at', 'is', null)
    .executeTakeFirst();
  if (standing) throw new Refusal(409, 'credit_stands');
  await recordMoves(scope, order.id, order.status, [undo.to], reason);
  return {
    ...statusColumns(scope, order, undo.to),
    ...(!isOpen(order.status) && (await flagsOnReopening(scope, order))),
  };
}

/** Only word of a ready order counts as told: an earlier message said something else. */
export function noteCustomerTold(scope: Scope, id: string, telling: Telling): Promise<Order> {
  return changeOrder(scope, id, async (order) => {
    await recordHappening(scope, id, { kind: 'told', ...telling });
    return order.status === 'ready' ? { told_at: scope.now } : {};
  });
}

export async function recordMoves(
  scope: Scope,
  order_id: string,
  from: OrderStatus,
  steps: readonly OrderStatus[],
  reason: string | null = null,
): Promise<StatusEvent[]> {
  const events = steps.map((to_status, step) => ({
    ...newEntry(scope),
    order_id,
    from_status: steps[step - 1] ?? from,
    to_status,
    reason,
  }));
  await scope.db.insertInto('status_events').values(events).execute();
  return events.map((event) => presentEvent({ ...event, ...authorOf(scope) }));
}
