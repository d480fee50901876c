import { say } from '@optical-shop/domain/messages';
import { showAmount } from '@optical-shop/domain/money';
import type { Remittance, Remitted } from '@optical-shop/domain/payers';
import { foldedKey } from '../db/searching';
import { Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { applyToOrder } from '../orders/change-order';
import { replacePayer } from '../orders/payer';
import { creditAmount } from '../orders/returns';
import type { OrderRow } from '../orders/tables';
import { receive } from './payments';

type Part = Remittance['orders'][number];

/** Settles many orders from one payer's sum, all of them or none. */
export async function settleRemittance(scope: Scope, remittance: Remittance): Promise<Remitted> {
  const { name, orders, ...entry } = remittance;
  if (scope.user.role !== 'owner' && orders.some(({ shortfall }) => shortfall === 'write_off'))
    throw new Refusal(403, 'write_off_by_owner');
  const sums = { paid: 0, written_off: 0, passed_to_customers: 0 };
  for (const [index, part] of orders.entries()) {
    const { order_id, amount, shortfall } = part;
    let rest = 0;
    await applyToOrder(scope, order_id, async (order) => {
      checkPart(scope, order, name, part, `orders.${index}.amount`);
      rest = order.payer_balance - amount;
      const paid =
        amount > 0 && (await receive(scope, order, { ...entry, amount, from_payer: true }));
      const fallsBack = rest > 0 && shortfall === 'customer';
      return { ...paid, ...(fallsBack && (await endPayersShare(scope, order, amount))) };
    });
    sums.paid += amount;
    if (shortfall === 'customer') sums.passed_to_customers += rest;
    if (shortfall === 'write_off' && rest > 0) {
      const reason = say(scope.language, 'shortfall_written_off', { name });
      await creditAmount(scope, order_id, { amount: rest, reason, for_payer: true });
      sums.written_off += rest;
    }
  }
  return sums;
}

function checkPart(scope: Scope, order: OrderRow, name: string, part: Part, field: string): void {
  const owed = order.payer_key === foldedKey(name) ? order.payer_balance : 0;
  const amount = showAmount(owed, scope.shop.currency, scope.language);
  const particulars = { values: { name, order: order.order_no, amount }, fields: [field] };
  if (owed === 0) throw new Refusal(409, 'not_owed_by_payer', particulars);
  if ((part.seen ?? owed) !== owed) throw new Refusal(409, 'changed_meanwhile');
  if (part.amount > owed) throw new Refusal(409, 'exceeds_payer_balance', particulars);
}

/** The share becomes what the payer paid, which leaves the rest to the customer. */
function endPayersShare(
  scope: Scope,
  order: OrderRow,
  paidNow: number,
): Promise<Partial<OrderRow>> {
  const { payer_name: name, payer_reference: reference } = order;
  const amount = order.payer_paid + paidNow;
  return replacePayer(scope, order, name && amount > 0 ? { name, reference, amount } : null);
}
