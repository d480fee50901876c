import { dayIn } from '@optical-shop/domain/days';
import type { Page, PageQuery } from '@optical-shop/domain/fields';
import type { Purchase } from '@optical-shop/domain/purchases';
import { sql, type SqlBool } from 'kysely';
import { isAmong, packIds } from '../db/searching';
import { fetchPage, mapPage } from '../http/paging';
import type { Scope } from '../http/scope';
import { NEWEST_FIRST } from '../orders/list-orders';
import { readCustomer } from './read-customers';

// Lenses from a lab are free text, and are known by their pair or their eye.
const IS_EYEWEAR = sql<SqlBool>`(category in ('frame', 'lens', 'contact_lens')
  or (item_id is null and (pair is not null or eye is not null)))`;

/** A customer's glasses and contact lenses, order by order, the newest first. */
export async function listPurchases(
  scope: Scope,
  customerId: string,
  query: PageQuery,
): Promise<Page<Purchase>> {
  const { db, shop } = scope;
  await readCustomer(scope, customerId);
  const eyewear = db
    .selectFrom('order_lines as lines')
    .leftJoin('inventory_items as items', 'items.id', 'lines.item_id')
    .select(['lines.id', 'order_id', 'description', 'sku', 'eye', 'qty', 'returned_qty'])
    .where(IS_EYEWEAR);
  const orders = db
    .selectFrom('orders')
    .select(['id', 'order_no', 'status', 'day', 'number', 'completed_at'])
    .where('customer_id', '=', customerId)
    .where('status', '<>', 'cancelled')
    .where(({ exists }) => exists(eyewear.where('order_id', '=', sql.ref<string>('orders.id'))));
  const page = await fetchPage(orders, NEWEST_FIRST, query);
  const lines = await eyewear
    .where(isAmong('order_id', packIds(page.items.map(({ id }) => id))))
    .orderBy('position')
    .execute();
  return mapPage(page, ({ id, completed_at, ...order }) => ({
    ...order,
    order_id: id,
    delivered_on: completed_at && dayIn(shop.time_zone, new Date(completed_at)),
    lines: lines.filter(({ order_id }) => order_id === id),
  }));
}
