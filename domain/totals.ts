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
export function totalsProblem(totals: Totals, advance = 0): (Problem & { field: string }) | null {
  if (Math.max(totals.subtotal, totals.total) > MAX_AMOUNT) {
    return { field: 'lines', key: 'total_too_large' };
  }
  if (totals.discount > totals.subtotal)
    return { field: 'discount', key: 'discount_above_subtotal' };
  if (advance > totals.total) return { field: 'advance.amount', key: 'advance_above_total' };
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
