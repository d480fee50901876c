import { settlement } from '@optical-shop/domain/totals';
import { payerColumns } from '../orders/payer';
import type { OrderRow } from '../orders/tables';
import type { Books } from './books';
import type { Moment } from './calendar';

const METHODS = ['card', 'cash', 'transfer', 'card', 'other'] as const;
const PAYERS = ['Sample Eyecare Mutual', 'Example Health Plan', 'Sampletown Works voucher'];
const STANDING = { note: null, voided_at: null, voided_by: null, void_reason: null };

/** An insurer or an employer takes on part of the price. */
export function insure({ chance }: Books, order: OrderRow): void {
  const amount = Math.min(chance.pick([6000, 10000, 15000]), order.total);
  const payer = { name: chance.favour(PAYERS), amount, reference: `CL-${order.number}` };
  Object.assign(order, payerColumns(payer));
}

/** Now and then the method was a slip, and is corrected. */
export function pay(
  books: Books,
  order: OrderRow,
  moment: Moment,
  amount: number,
  from_payer: 0 | 1 = 0,
): void {
  if (amount === 0) return;
  const { chance } = books;
  const days = { paid_at: moment.day, entered_on: moment.day };
  const payment = { order_id: order.id, amount, from_payer, replaces: null, ...days, ...STANDING };
  const voiding = {
    voided_at: moment.instant,
    voided_by: books.ownerId,
    void_reason: 'Wrong method',
  };
  const slip = chance.happens(0.012)
    ? books.enter('payments', moment, { ...payment, ...voiding, method: 'other' })
    : undefined;
  const method = from_payer ? 'transfer' : chance.favour(METHODS);
  books.enter('payments', moment, { ...payment, method, replaces: slip?.id ?? null });
  order.paid += amount;
  order.payer_paid += amount * from_payer;
}

export function refund(books: Books, order: OrderRow, moment: Moment | null): void {
  const amount = settlement(order).refund_due;
  if (!moment || amount === 0) return;
  books.enter('refunds', moment, {
    order_id: order.id,
    amount,
    method: books.chance.favour(METHODS),
    paid_at: moment.day,
    entered_on: moment.day,
    to_payer: 0,
    ...STANDING,
  });
  order.refunded += amount;
}
