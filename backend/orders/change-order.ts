import { segmentOf } from '@optical-shop/domain/order-status';
import type { Order } from '@optical-shop/domain/orders';
import { settlement } from '@optical-shop/domain/totals';
import { postToBooks, type Cause } from '../books/post';
import { countedLines } from '../books/posting';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import { lockShop } from '../shops/lock-shop';
import { linesOf } from './lines';
import { readOrder } from './read-order';
import type { LineRow, OrderRow } from './tables';

type Derived = Pick<OrderRow, 'segment' | 'balance' | 'refund_due'>;

/** The columns that follow from an order's status and money. Nothing else sets them. */
export function derivedColumns(order: Omit<OrderRow, keyof Derived>): Derived {
  return { segment: segmentOf(order.status), ...settlement(order) };
}

/**
 * Every change to an order goes through here: lock its row, let `decide` check it and write its
 * parts, then store the new columns and post the difference to the books. Rivals wait for the
 * lock, so no check can go stale. Without a `cause`, a difference is an edit or a cancellation.
 */
export async function changeOrder(
  scope: Scope,
  id: string,
  decide: (order: OrderRow, lines: readonly LineRow[]) => Promise<Partial<OrderRow>>,
  cause?: Cause,
): Promise<Order> {
  // A credit note's number needs the shop, which a sale locks before its items.
  await lockShop(scope);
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
  const lines = await linesOf(scope, id);
  const changes = await decide(order, lines);
  const changed = { ...order, ...changes };
  await thisOrder.set({ ...changes, ...derivedColumns(changed) }).execute();
  await postToBooks(
    scope,
    changed,
    cause ?? { kind: changed.status === 'cancelled' ? 'cancel' : 'edit' },
    countedLines(order, lines),
    countedLines(changed, await linesOf(scope, id)),
  );
  return readOrder(scope, id);
}
