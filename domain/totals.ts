import type { Problem } from './messages';
import { MAX_AMOUNT } from './money';
import type { OrderStatus } from './order-status';

export interface PricedLine {
  qty: number;
  unit_price: number;
  /** The line's own discount, as an amount. */
  discount?: number;
}

export interface Totals {
  subtotal: number;
  discount: number;
  tax: number;
  total: number;
}

export function lineTotal(line: PricedLine): number {
  return line.qty * line.unit_price - (line.discount ?? 0);
}

/** Why an order with these figures cannot be saved, and the field that is to blame. */
export function totalsProblem(
  totals: Totals,
  advance = 0,
  payerAmount = 0,
): (Problem & { field: string }) | null {
  if (Math.max(totals.subtotal, totals.total) > MAX_AMOUNT) {
    return { field: 'lines', key: 'total_too_large' };
  }
  if (totals.discount > totals.subtotal)
    return { field: 'discount', key: 'discount_above_subtotal' };
  if (advance > totals.total) return { field: 'advance.amount', key: 'advance_above_total' };
  if (payerAmount > totals.total) return { field: 'payer.amount', key: 'payer_above_total' };
  return null;
}

export interface OrderMoney {
  status: OrderStatus;
  total: number;
  returned: number;
  paid: number;
  refunded: number;
}

/** Who owes whom: at most one of the two figures is above zero. */
export function settlement(order: OrderMoney): { balance: number; refund_due: number } {
  const owed = order.status === 'cancelled' ? 0 : order.total - order.returned;
  const held = order.paid - order.refunded;
  return { balance: Math.max(owed - held, 0), refund_due: Math.max(held - owed, 0) };
}

/** How a balance divides between the payer, who has `payerOwes` yet to pay, and the customer. */
export function balanceShares(
  balance: number,
  payerOwes: number,
): { payer_balance: number; customer_balance: number } {
  const payer_balance = Math.min(balance, Math.max(payerOwes, 0));
  return { payer_balance, customer_balance: balance - payer_balance };
}

type Held = Record<'paid' | 'refunded' | 'payer_paid' | 'refund_due', number>;

/** Nobody gets back more than they paid. */
export function mostRefundable(order: Held, toPayer: boolean): number {
  const byCustomer = order.paid - order.refunded - order.payer_paid;
  return Math.min(order.refund_due, toPayer ? order.payer_paid : byCustomer);
}

/** Whose a refund due is. The customer comes first, unless the payer paid more than their share. */
export function refundShares(order: Held & { payer: { amount: number } | null }): {
  customer: number;
  payer: number;
} {
  const overpaid = Math.max(order.payer_paid - (order.payer?.amount ?? 0), 0);
  const customer = Math.min(Math.max(order.refund_due - overpaid, 0), mostRefundable(order, false));
  return { customer, payer: order.refund_due - customer };
}
