import type { MessageKey } from '@optical-shop/domain/messages';
import { showAmount } from '@optical-shop/domain/money';
import type { Order } from '@optical-shop/domain/orders';
import {
  unusualDay,
  type MoneyEntry,
  type NewPayment,
  type NewRefund,
  type Payment,
} from '@optical-shop/domain/payments';
import { mostRefundable } from '@optical-shop/domain/totals';
import { authorOf } from '../db/authors';
import { bit } from '../db/columns';
import { insertRow } from '../db/prepared-query';
import { Refusal } from '../http/refusal';
import { refuseFutureDay, type Scope } from '../http/scope';
import { changeOrder } from '../orders/change-order';
import type { OrderRow } from '../orders/tables';
import type { MoneyRow } from './tables';
import { standingEntry } from './voiding';

export function takePayment(scope: Scope, orderId: string, entry: NewPayment): Promise<Order> {
  return changeOrder(scope, orderId, (order) => receive(scope, order, entry));
}

/** Checks and writes a payment on a locked order, and answers the order's new sums. */
export async function receive(
  scope: Scope,
  order: OrderRow,
  entry: NewPayment,
): Promise<Pick<OrderRow, 'paid' | 'payer_paid'>> {
  if (order.status === 'cancelled')
    throw new Refusal(409, 'order_closed', { key: 'order_cancelled' });
  if (entry.from_payer) requirePayer(order, 'from_payer');
  refuseAbove(scope, entry.amount, order.balance, 'exceeds_balance');
  await checkDay(scope, order, entry.paid_at);
  await enterPayment(scope, order.id, entry);
  return {
    paid: order.paid + entry.amount,
    payer_paid: order.payer_paid + (entry.from_payer ? entry.amount : 0),
  };
}

/** Writes the payment's row. The caller counts it into the order's `paid`. */
export async function enterPayment(
  scope: Scope,
  orderId: string,
  entry: NewPayment,
  replaces: string | null = null,
): Promise<Payment> {
  const from_payer = entry.from_payer ?? false;
  const payment = { replaces, ...entryRow(scope, orderId, entry) };
  await insertRow(scope.db, 'payments', { from_payer: bit(from_payer), ...payment });
  return { from_payer, ...authorOf(scope), ...payment };
}

export function giveRefund(scope: Scope, orderId: string, entry: NewRefund): Promise<Order> {
  const to_payer = entry.to_payer ?? false;
  return changeOrder(scope, orderId, async (order) => {
    refuseAbove(scope, entry.amount, mostRefundable(order, to_payer), 'exceeds_refund_due');
    await checkDay(scope, order, entry.paid_at);
    const refund = { to_payer: bit(to_payer), ...entryRow(scope, orderId, entry) };
    await insertRow(scope.db, 'refunds', refund);
    return {
      refunded: order.refunded + entry.amount,
      payer_paid: order.payer_paid - (to_payer ? entry.amount : 0),
    };
  });
}

function entryRow(scope: Scope, order_id: string, entry: MoneyEntry): MoneyRow {
  const { amount, method, paid_at, note = null } = entry;
  return {
    order_id,
    method,
    note,
    paid_at: paid_at ?? scope.today,
    ...standingEntry(scope, amount),
  };
}

/** Staff cannot keep money out of a count by the date that they give it. */
export async function checkDay(
  scope: Scope,
  order: OrderRow,
  paidAt: string | null | undefined,
): Promise<void> {
  const { db, shop, user, today } = scope;
  refuseFutureDay(scope, 'paid_at', paidAt);
  if (!paidAt || user.role === 'owner') return;
  const closing = await db
    .selectFrom('till_closings')
    .select('id')
    .where('shop_id', '=', shop.id)
    .where('day', '=', paidAt)
    .executeTakeFirst();
  const reason = unusualDay(paidAt, { today, ofOrder: order.day, isClosed: Boolean(closing) });
  if (reason) throw new Refusal(403, reason, { fields: ['paid_at'] });
}

export function requirePayer(order: OrderRow, field: string): void {
  if (order.payer_name === null) throw new Refusal(409, 'no_payer', { fields: [field] });
}

export function refuseAbove(
  { shop, language }: Scope,
  amount: number,
  most: number,
  code: MessageKey,
  key = code,
): void {
  if (amount <= most) return;
  const values = { amount: showAmount(most, shop.currency, language) };
  throw new Refusal(409, code, { key, values, fields: ['amount'], details: { most } });
}
