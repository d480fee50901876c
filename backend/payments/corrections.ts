import type { Order } from '@optical-shop/domain/orders';
import { mayBringBack, roomToRaise, type Correction } from '@optical-shop/domain/payments';
import { Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { changeOrder } from '../orders/change-order';
import type { OrderRow } from '../orders/tables';
import { checkDay, enterPayment, refuseAbove, requirePayer } from './payments';
import { markVoid, ownEntry } from './voiding';

type Paid = Pick<OrderRow, 'paid' | 'payer_paid'>;

function counting(sums: Paid, amount: number, fromPayer: boolean | number): Paid {
  return { paid: sums.paid + amount, payer_paid: sums.payer_paid + (fromPayer ? amount : 0) };
}

/** Neither the customer nor the payer may be left with less paid than they got back. */
function covering({ refunded }: OrderRow, sums: Paid): Paid {
  if (sums.payer_paid >= 0 && sums.paid - sums.payer_paid >= refunded) return sums;
  throw new Refusal(409, 'already_refunded');
}

export async function voidPayment(scope: Scope, id: string, reason: string): Promise<Order> {
  const payment = await ownEntry(scope, 'payments', id);
  return changeOrder(scope, payment.order_id, async (order) => {
    await markVoid(scope, 'payments', id, reason);
    return covering(order, counting(order, -payment.amount, payment.from_payer));
  });
}

export async function voidRefund(scope: Scope, id: string, reason: string): Promise<Order> {
  const { order_id, amount, to_payer } = await ownEntry(scope, 'refunds', id);
  return changeOrder(scope, order_id, async (order) => {
    await markVoid(scope, 'refunds', id, reason);
    return { refunded: order.refunded - amount, payer_paid: order.payer_paid + amount * to_payer };
  });
}

/** Voids a payment and enters its replacement, so that only the outcome has to be allowed. */
export async function correctPayment(scope: Scope, id: string, change: Correction): Promise<Order> {
  const { db, user } = scope;
  const old = await ownEntry(scope, 'payments', id);
  const entry = {
    amount: change.amount ?? old.amount,
    method: change.method ?? old.method,
    paid_at: change.paid_at ?? old.paid_at,
    from_payer: change.from_payer ?? old.from_payer === 1,
    note: old.note,
  };
  return changeOrder(scope, old.order_id, async (order) => {
    const payments = await db
      .selectFrom('payments')
      .select('replaces')
      .where('order_id', '=', order.id)
      .execute();
    const comesBack = old.voided_at !== null && mayBringBack({ ...order, payments }, id, user.role);
    if (!comesBack) await markVoid(scope, 'payments', id, change.reason);
    const standing = comesBack ? 0 : old.amount;
    const most = standing + roomToRaise(order, user.role);
    refuseAbove(scope, entry.amount, most, 'exceeds_balance', 'exceeds_raise');
    if (entry.from_payer && !old.from_payer) requirePayer(order, 'from_payer');
    if (entry.paid_at !== old.paid_at) await checkDay(scope, order, entry.paid_at);
    await enterPayment(scope, order.id, entry, id);
    const without = counting(order, -standing, old.from_payer);
    return covering(order, counting(without, entry.amount, entry.from_payer));
  });
}
