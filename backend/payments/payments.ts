import { showAmount } from '@optical-shop/domain/money';
import { mayVoid } from '@optical-shop/domain/order-status';
import type { Order } from '@optical-shop/domain/orders';
import type { MoneyEntry, Payment } from '@optical-shop/domain/payments';
import { authorOf } from '../db/authors';
import { insertRow } from '../db/prepared-query';
import { found, Refusal } from '../http/refusal';
import { newEntry, refuseFutureDay, type Scope } from '../http/scope';
import { changeOrder } from '../orders/change-order';
import type { RefundRow } from './tables';

export function takePayment(scope: Scope, orderId: string, entry: MoneyEntry): Promise<Order> {
  return changeOrder(scope, orderId, async (order) => {
    if (order.status === 'cancelled')
      throw new Refusal(409, 'order_closed', { key: 'order_cancelled' });
    refuseAbove(scope, entry, order.balance, 'exceeds_balance');
    await enterPayment(scope, orderId, entry);
    return { paid: order.paid + entry.amount };
  });
}

/** Writes the payment's row. The caller counts it into the order's `paid`. */
export async function enterPayment(
  scope: Scope,
  orderId: string,
  entry: MoneyEntry,
): Promise<Payment> {
  const payment = { ...entryRow(scope, orderId, entry), entered_on: scope.today };
  await insertRow(scope.db, 'payments', payment);
  return { ...payment, ...authorOf(scope), voided_at: null, void_reason: null };
}

export function giveRefund(scope: Scope, orderId: string, entry: MoneyEntry): Promise<Order> {
  return changeOrder(scope, orderId, async (order) => {
    refuseAbove(scope, entry, order.refund_due, 'exceeds_refund_due');
    await scope.db
      .insertInto('refunds')
      .values(entryRow(scope, orderId, entry))
      .execute();
    return { refunded: order.refunded + entry.amount };
  });
}

export async function voidPayment(scope: Scope, id: string, reason: string): Promise<Order> {
  const { db, shop, user } = scope;
  const payment = found(
    await db
      .selectFrom('payments')
      .selectAll()
      .where('id', '=', id)
      .where('shop_id', '=', shop.id)
      .executeTakeFirst(),
  );
  if (!mayVoid(payment, user, scope.today)) throw new Refusal(403, 'void_not_yours');
  return changeOrder(scope, payment.order_id, async (order) => {
    const { numUpdatedRows } = await db
      .updateTable('payments')
      .set({ voided_at: scope.now, voided_by: user.id, void_reason: reason })
      .where('id', '=', id)
      .where('voided_at', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw new Refusal(409, 'already_voided');
    const paid = order.paid - payment.amount;
    if (paid < order.refunded) throw new Refusal(409, 'already_refunded');
    return { paid };
  });
}

function entryRow(scope: Scope, order_id: string, entry: MoneyEntry): RefundRow {
  const { amount, method, paid_at, note = null } = entry;
  refuseFutureDay(scope, 'paid_at', paid_at);
  return { ...newEntry(scope), order_id, amount, method, note, paid_at: paid_at ?? scope.today };
}

function refuseAbove(
  { shop, language }: Scope,
  entry: MoneyEntry,
  most: number,
  code: 'exceeds_balance' | 'exceeds_refund_due',
): void {
  if (entry.amount <= most) return;
  const values = { amount: showAmount(most, shop.currency, language) };
  throw new Refusal(409, code, { values, fields: ['amount'], details: { most } });
}
