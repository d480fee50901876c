import type { Order } from '@optical-shop/domain/orders';
import { isWalkIn } from '../customers/walk-in';
import { Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { changeOrder } from './change-order';
import { recordHappening } from './history';
import { orderingCustomer } from './parties';

/** Puts a real customer on a walk-in sale, or another if that was a slip. Their spend follows. */
export function nameCustomer(scope: Scope, id: string, customer_id: string): Promise<Order> {
  return changeOrder(scope, id, async (order) => {
    const { customer_name: name, address, tax_id } = await orderingCustomer(scope, customer_id);
    const wasNamed = await scope.db
      .selectFrom('order_events')
      .select('id')
      .where('order_id', '=', id)
      .where('kind', '=', 'customer_named')
      .executeTakeFirst();
    if (!isWalkIn(order) && !wasNamed) throw new Refusal(409, 'customer_fixed');
    if (order.customer_id === customer_id) return {};
    if (order.prescription_id ?? order.contact_prescription_id)
      throw new Refusal(409, 'customer_fixed', { key: 'customer_has_prescription_on_it' });
    await recordHappening(scope, id, { kind: 'customer_named', name });
    return { customer_id, buyer_name: name, buyer_address: address, buyer_tax_id: tax_id };
  });
}
