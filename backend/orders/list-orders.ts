import type { Page } from '@optical-shop/domain/fields';
import type { OrderListQuery } from '@optical-shop/domain/order-requests';
import type { ListedOrder } from '@optical-shop/domain/orders';
import { orderNoOf } from '@optical-shop/domain/shops';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { isIndexedSearch } from '../customers/search';
import { fetchPage, type Ordering } from '../http/paging';
import { unindexedShopCheck } from '../db/scoping';
import type { Tables } from '../db/tables';
import type { Scope } from '../http/scope';
import { isOnLabList } from './counts';
import { eachBuyer, matchCustomers } from './customer-search';
import { matchFrames } from './frame-search';
import { withGoods } from './goods';
import { ordersNumbered } from './numbers';
import { readSummaries } from './read-order';

type Orders = ExpressionBuilder<Tables, 'orders'>;
type Condition = (orders: Orders) => Expression<SqlBool>;

export const NEWEST_FIRST: Ordering = { by: { day: 'text', number: 'number' }, direction: 'desc' };

/** Pages through an index alone, then reads the rows of that one page. */
export async function listOrders(scope: Scope, query: OrderListQuery): Promise<Page<ListedOrder>> {
  const matching = scope.db
    .selectFrom('orders')
    .select(['day', 'number'])
    .where(await searchOrShop(scope, query))
    .where((orders) => orders.and(filters(orders, scope.today, query)));
  const { items, next_cursor } = await fetchPage(matching, NEWEST_FIRST, query);
  return { items: await withGoods(scope, await readSummaries(scope, items)), next_cursor };
}

function filters(orders: Orders, today: string, query: OrderListQuery): Expression<SqlBool>[] {
  const { from, to, due, ready, lab, customer_id, doctor_id, prescription_id } = query;
  return [
    query.segment && orders('segment', '=', sql.lit(query.segment)),
    (due ?? lab ?? ready) && orders('segment', '=', sql.lit('pending' as const)),
    due && orders('due_date', due === 'today' ? '=' : '<', today),
    ready && orders('status', '=', 'ready'),
    lab && isOnLabList(lab, today),
    from && orders('day', '>=', from),
    to && orders('day', '<=', to),
    customer_id && orders('customer_id', '=', customer_id),
    doctor_id && orders('doctor_id', '=', doctor_id),
    prescription_id &&
      orders('prescription_id', '=', prescription_id).or(
        'contact_prescription_id',
        '=',
        prescription_id,
      ),
  ].filter((filter) => typeof filter === 'object' && filter !== null);
}

/** Keeps the list to this shop's orders, and to those that the search finds. */
async function searchOrShop(scope: Scope, query: OrderListQuery): Promise<Condition> {
  const { db, shop } = scope;
  const { q, order_no } = query;
  const hasOwnIndex = Boolean(query.customer_id ?? query.doctor_id ?? query.prescription_id);
  const inShop: Condition = (orders) =>
    hasOwnIndex ? unindexedShopCheck(shop.id) : orders('shop_id', '=', shop.id);
  const typed = order_no ?? q;
  if (!typed) return inShop;

  const numbers = (await ordersNumbered(scope, typed))
    .filter((order) => !order_no || isOnTicket(order, order_no))
    .map(({ number }) => number);
  const byNumber: Condition = (orders) =>
    numbers.length > 0
      ? orders('shop_id', '=', shop.id).and('number', 'in', numbers)
      : orders.or([]);
  // A few digits are in so many phones that they would bury the order they name.
  if (order_no || (numbers.length > 0 && /^\d{1,3}$|\p{L}/u.test(typed))) return byNumber;

  // The open orders are so few that walking them beats reading every customer.
  const walks =
    hasOwnIndex || (query.segment === 'pending' && !isIndexedSearch(typed, shop.country));
  const matches = await Promise.all([
    walks ? eachBuyer(scope, typed) : matchCustomers(scope, typed),
    matchFrames(scope, typed),
  ]);
  const parts: Condition[] = [
    ...matches.flatMap((match) => (match ? () => match.condition : [])),
    ...(numbers.length > 0 ? [byNumber] : []),
  ];
  const anyPart: Condition = (orders) => orders.or(parts.map((part) => part(orders)));
  if (matches.some((match) => match?.isFew === false))
    return (orders) => orders.and([inShop(orders), anyPart(orders)]);

  // Each part names its own orders, so the shop's index would only mislead the planner.
  if (parts.length <= 1) return anyPart;
  // Given `or` between them, PostgreSQL would walk the whole list.
  const named = parts
    .map((part) => db.selectFrom('orders').select('id').where(part))
    .reduce((all, next) => all.unionAll(next));
  return (orders) => orders('id', 'in', named);
}

/** A ticket's barcode holds the order number, or its digits where a barcode cannot spell the prefix. */
function isOnTicket(order: { number: number; order_no: string }, code: string): boolean {
  return [order.order_no.toUpperCase(), orderNoOf('', order.number)].includes(code.toUpperCase());
}
