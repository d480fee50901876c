import { isDeepStrictEqual } from 'node:util';
import type { Order } from '@optical-shop/domain/orders';
import type { NewPayer, Payer } from '@optical-shop/domain/payers';
import { isWalkIn } from '../customers/walk-in';
import { foldedKey } from '../db/searching';
import { invalidField, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { changeOrder } from './change-order';
import { recordHappening } from './history';
import { payerOf } from './present';
import { barredBy } from './status';
import type { OrderRow, PayerColumns } from './tables';

export function payerColumns(payer: NewPayer | null | undefined): PayerColumns {
  return {
    payer_name: payer?.name ?? null,
    payer_key: payer ? foldedKey(payer.name) : null,
    payer_reference: payer?.reference ?? null,
    payer_amount: payer?.amount ?? 0,
  };
}

/** The columns for an order's new payer, with the change entered in its history. */
export async function replacePayer(
  scope: Scope,
  order: OrderRow,
  payer: NewPayer | Payer | null,
): Promise<PayerColumns> {
  const columns = payerColumns(payer);
  const [before, after] = [payerOf(order), payerOf(columns)];
  if (!isDeepStrictEqual(before, after))
    await recordHappening(scope, order.id, { kind: 'payer_changed', before, after });
  return columns;
}

/** What a payer has paid stays paid, whoever is named afterwards. */
export function setPayer(scope: Scope, id: string, payer: NewPayer | null): Promise<Order> {
  return changeOrder(scope, id, (order) => {
    if (payer) {
      if (order.status === 'cancelled') throw barredBy(scope, order.status);
      if (isWalkIn(order)) throw new Refusal(409, 'walk_in_needs_customer');
      if (payer.amount > order.total) throw invalidField('amount', { key: 'payer_above_total' });
    }
    return replacePayer(scope, order, payer);
  });
}
