import type { ListedOrder, OrderSummary } from '@optical-shop/domain/orders';
import { isAmong, packIds } from '../db/searching';
import type { Scope } from '../http/scope';

const GOODS_NAMED = 4;

/** Adds what each order is for. A lens for each eye is named once. */
export async function withGoods({ db }: Scope, orders: OrderSummary[]): Promise<ListedOrder[]> {
  const lines = await db
    .selectFrom('order_lines')
    .select(['order_id', 'description'])
    .where(isAmong('order_id', packIds(orders.map(({ id }) => id))))
    .orderBy('position')
    .execute();
  const goods = new Map(orders.map(({ id }) => [id, new Set<string>()]));
  for (const { order_id, description } of lines) goods.get(order_id)?.add(description);
  return orders.map((order) => ({
    ...order,
    goods: [...(goods.get(order.id) ?? [])].slice(0, GOODS_NAMED),
  }));
}
