import { addDays } from '@optical-shop/domain/days';
import type { Home } from '@optical-shop/domain/reports';
import { isPerson } from '../customers/walk-in';
import type { Scope } from '../http/scope';
import { lowStockItems } from '../inventory/read-items';
import { countOpenOrders } from '../orders/counts';
import { sumOwing } from '../payments/owing';
import { lowInStock } from './category-figures';
import { ordersByDay } from './sales';

const ALERTS = 5;

export async function home(scope: Scope): Promise<Home> {
  const { db, shop, user, today } = scope;
  const { pending, ...open } = await countOpenOrders(scope);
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
    low_stock_count: (await lowInStock(scope)).length,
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
