import { segmentOf } from '@optical-shop/domain/order-status';
import type { Order } from '@optical-shop/domain/orders';
import { balanceShares, settlement } from '@optical-shop/domain/totals';
import { postToBooks, type Cause } from '../books/post';
import { countedLines } from '../books/posting';
import { isWalkIn } from '../customers/walk-in';
import type { ShopRow } from '../db/columns';
import { preparedQuery, type Parameter } from '../db/prepared-query';
import { unindexedShopCheck } from '../db/scoping';
import { found, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { noteLensesOnOrder } from '../recalls/lens-supplies';
import { lockShop } from '../shops/lock-shop';
import { linesOf } from './lines';
import { readOrder } from './read-order';
import type { LineRow, OrderRow } from './tables';

type Derived = Pick<
  OrderRow,
  'segment' | 'balance' | 'refund_due' | 'payer_balance' | 'customer_balance'
>;
type Decide = (order: OrderRow, lines: readonly LineRow[]) => Promise<Partial<OrderRow>>;

/** An update that changes nothing is the lock that both engines understand. */
const lockOrder = preparedQuery((db, parameter: Parameter<ShopRow>) =>
  db
    .updateTable('orders')
    .set((row) => ({ version: row.ref('version') }))
    .where('id', '=', parameter('id'))
    .where(unindexedShopCheck(parameter('shop_id')))
    .returningAll(),
);

/** The columns that follow from an order's status and money. Nothing else sets them. */
export function derivedColumns(order: Omit<OrderRow, keyof Derived>): Derived {
  const owing = settlement(order);
  const shares = balanceShares(owing.balance, order.payer_amount - order.payer_paid);
  return { segment: segmentOf(order.status), ...owing, ...shares };
}

/** There is nobody to hand a walk-in sale to later, or to ask for money. */
export function isUnsettledWalkIn(order: OrderRow): boolean {
  return isWalkIn(order) && (order.status !== 'delivered' || order.balance > 0);
}

/**
 * Every change to an order goes through here: lock its row, let `decide` check it and write its
 * parts, then store the new columns and post the difference to the books. Rivals wait for the
 * lock, so no check can go stale. Without a `cause`, a difference is an edit or a cancellation.
 */
export async function changeOrder(
  scope: Scope,
  id: string,
  decide: Decide,
  cause?: Cause,
): Promise<Order> {
  await applyToOrder(scope, id, decide, cause);
  return readOrder(scope, id);
}

/** The same, for a caller that has no use for the whole order afterwards. */
export async function applyToOrder(
  scope: Scope,
  id: string,
  decide: Decide,
  cause?: Cause,
): Promise<void> {
  // A credit note's number needs the shop, which a sale locks before its items.
  await lockShop(scope);
  const order = found((await lockOrder(scope.db, { id, shop_id: scope.shop.id })).rows[0]);
  const lines = await linesOf(scope, id);
  const changes = await decide(order, lines);
  const changed = { ...order, ...changes };
  const derived = derivedColumns(changed);
  if (isUnsettledWalkIn({ ...changed, ...derived }))
    throw new Refusal(409, 'walk_in_needs_customer');
  await scope.db
    .updateTable('orders')
    .set({ ...changes, ...derived })
    .where('id', '=', id)
    .execute();
  const linesNow = await linesOf(scope, id);
  await postToBooks(
    scope,
    changed,
    cause ?? { kind: changed.status === 'cancelled' ? 'cancel' : 'edit' },
    countedLines(order, lines),
    countedLines(changed, linesNow),
  );
  await noteLensesOnOrder(scope, [order.customer_id, changed.customer_id], [...lines, ...linesNow]);
}
