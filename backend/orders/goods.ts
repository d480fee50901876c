import type { ListedOrder, OrderSummary } from '@optical-shop/domain/orders';
import { preparedQuery, type Parameter } from '../db/prepared-query';
import { isAmong, packIds, type PackedIds } from '../db/searching';
import type { Scope } from '../http/scope';

const GOODS_NAMED = 4;

const linesOfOrders = preparedQuery((db, parameter: Parameter<{ ids: PackedIds }>) =>
  db
    .selectFrom('order_lines')
    .select(['order_id', 'description'])
    .where(isAmong('order_id', parameter('ids')))
    .orderBy('position'),
);

/** Adds what each order is for. A lens for each eye is named once. */
export async function withGoods({ db }: Scope, orders: OrderSummary[]): Promise<ListedOrder[]> {
  const { rows: lines } = await linesOfOrders(db, { ids: packIds(orders.map(({ id }) => id)) });
  const goods = new Map(orders.map(({ id }) => [id, new Set<string>()]));
  for (const { order_id, description } of lines) goods.get(order_id)?.add(description);
  return orders.map((order) => ({
    ...order,
    goods: [...(goods.get(order.id) ?? [])].slice(0, GOODS_NAMED),
  }));
}
