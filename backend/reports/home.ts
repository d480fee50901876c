import { addDays } from '@optical-shop/domain/days';
import type { Home } from '@optical-shop/domain/reports';
import { isPerson } from '../customers/walk-in';
import { count } from '../db/sums';
import type { Scope } from '../http/scope';
import { IS_LOW_STOCK } from '../inventory/low-stock';
import { lowStockItems } from '../inventory/read-items';
import { countOpenOrders } from '../orders/counts';
import { sumOwing } from '../payments/owing';
import { ordersByDay } from './sales';

const ALERTS = 5;

export async function home(scope: Scope): Promise<Home> {
  const { db, shop, user, today } = scope;
  const { pending, ...open } = await countOpenOrders(scope);
  const low = db
    .selectFrom('inventory_items')
    .where('shop_id', '=', shop.id)
    .where(IS_LOW_STOCK)
    .where('active', '=', 1);
  const has = async (table: 'inventory_items' | 'customers' | 'orders'): Promise<boolean> =>
    Boolean(
      await db
        .selectFrom(table)
        .select('shop_id')
        .where('shop_id', '=', shop.id)
        .where(isPerson(shop, 'id'))
        .limit(1)
        .executeTakeFirst(),
    );
  return {
    ...open,
    pending_orders: pending,
    unpaid_total: (await sumOwing(scope, 'balance')).total,
    low_stock: await lowStockItems(scope, ALERTS),
    ...(await low.select(count().as('low_stock_count')).executeTakeFirstOrThrow()),
    has: {
      items: await has('inventory_items'),
      customers: await has('customers'),
      orders: await has('orders'),
    },
    week:
      user.role === 'owner'
        ? await ordersByDay(scope, { from: addDays(today, -6), to: today })
        : null,
  };
}
