import { LAB_LISTS, type LabList } from '@optical-shop/domain/lab';
import type { OrderCounts } from '@optical-shop/domain/orders';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { count } from '../db/sums';
import type { Scope } from '../http/scope';

export function isOnLabList(list: LabList, today: string): RawBuilder<SqlBool> {
  const hasSuchPair = {
    to_send: sql`pairs_to_send > 0`,
    at_lab: sql`pairs_at_lab > 0`,
    late: sql`lab_due < ${today}`,
  };
  return sql`status = 'pending' and ${hasSuchPair[list]}`;
}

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
      count(order('status', '=', 'ready').and('told_at', 'is', null)).as('untold'),
      ...LAB_LISTS.map((list) => count(isOnLabList(list, today)).as(list)),
    ])
    .where('shop_id', '=', shop.id)
    .where('segment', '=', sql.lit('pending' as const))
    .executeTakeFirstOrThrow();
}

/** Completed orders are nearly all of them, so they are what is left over, not counted one by one. */
export async function countOrders(scope: Scope): Promise<OrderCounts> {
  const { db, shop } = scope;
  const open = await countOpenOrders(scope);
  const { orders_taken } = await db
    .selectFrom('shops')
    .select('orders_taken')
    .where('id', '=', shop.id)
    .executeTakeFirstOrThrow();
  const { cancelled } = await db
    .selectFrom('orders')
    .select(count().as('cancelled'))
    .where('shop_id', '=', shop.id)
    .where('segment', '=', 'cancelled')
    .executeTakeFirstOrThrow();
  return { ...open, cancelled, completed: orders_taken - open.pending - cancelled };
}
