import { segmentOf } from '@optical-shop/domain/order-status';
import type { Order } from '@optical-shop/domain/orders';
import { settlement } from '@optical-shop/domain/totals';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import { readOrder } from './read-order';
import type { OrderRow } from './tables';

type Derived = Pick<OrderRow, 'segment' | 'balance' | 'refund_due'>;

/** The columns that follow from an order's status and money. Nothing else sets them. */
export function derivedColumns(order: Omit<OrderRow, keyof Derived>): Derived {
  return { segment: segmentOf(order.status), ...settlement(order) };
}

/**
 * Every change to an order goes through here: lock its row, let `decide` check it and write its
 * parts, then store the new columns. Rivals wait for the lock, so no check can go stale.
 */
export async function changeOrder(
  scope: Scope,
  id: string,
  decide: (order: OrderRow) => Promise<Partial<OrderRow>>,
): Promise<Order> {
  const thisOrder = scope.db
    .updateTable('orders')
    .where('id', '=', id)
    .where('shop_id', '=', scope.shop.id);
  // An update that changes nothing is the lock that both engines understand.
  const order = found(
    await thisOrder
      .set((row) => ({ version: row.ref('version') }))
      .returningAll()
      .executeTakeFirst(),
  );
  const changes = await decide(order);
  await thisOrder.set({ ...changes, ...derivedColumns({ ...order, ...changes }) }).execute();
  return readOrder(scope, id);
}
