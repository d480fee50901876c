import type { OrderCounts } from '@optical-shop/domain/orders';
import { sql } from 'kysely';
import { count } from '../db/sums';
import type { Scope } from '../http/scope';

export function countOpenOrders({
  db,
  shop,
  today,
}: Scope): Promise<Omit<OrderCounts, 'completed' | 'cancelled'>> {
  return db
    .selectFrom('orders')
    .select((order) => [
      count().as('pending'),
      count(order('status', '=', 'ready')).as('ready'),
      count(order('due_date', '=', today)).as('due_today'),
      count(order('due_date', '<', today)).as('overdue'),
    ])
    .where('shop_id', '=', shop.id)
    .where('segment', '=', sql.lit('pending' as const))
    .executeTakeFirstOrThrow();
}

export async function countOrders(scope: Scope): Promise<OrderCounts> {
  const counted = scope.db
    .selectFrom('orders')
    .select(count().as('orders'))
    .where('shop_id', '=', scope.shop.id);
  const completed = await counted.where('segment', '=', 'completed').executeTakeFirstOrThrow();
  const cancelled = await counted.where('segment', '=', 'cancelled').executeTakeFirstOrThrow();
  return {
    ...(await countOpenOrders(scope)),
    completed: completed.orders,
    cancelled: cancelled.orders,
  };
}
