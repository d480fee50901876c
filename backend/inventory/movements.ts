import type { Page } from '@optical-shop/domain/fields';
import {
  unitsByItem,
  type Adjustment,
  type ReceivedGoods,
  type ReceivedTotals,
  type Movement,
  type MovementListQuery,
} from '@optical-shop/domain/items';
import { AUTHOR, authorOf } from '../db/authors';
import { fetchPage, mapPage, type Ordering } from '../http/paging';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import { moveStock } from './move-stock';
import { itemsWithIds, presentItem } from './read-items';
import { refuseOverstock } from './stock-limits';

const NEWEST_FIRST: Ordering = { by: { 'stock_movements.id': 'text' }, direction: 'desc' };

export async function listMovements(
  scope: Scope,
  query: MovementListQuery,
): Promise<Page<Movement>> {
  const history = scope.db
    .selectFrom('stock_movements')
    .innerJoin('users', 'users.id', 'stock_movements.created_by')
    .leftJoin('orders', 'orders.id', 'stock_movements.order_id')
    .selectAll('stock_movements')
    .select(['orders.order_no', ...AUTHOR])
    .where('stock_movements.item_id', '=', query.item_id)
    .where('stock_movements.shop_id', '=', scope.shop.id);
  const page = await fetchPage(history, NEWEST_FIRST, query);
  let quantity = await quantityAfter(scope, query.item_id, page.items[0]?.id ?? '');
  return mapPage(page, (movement) => {
    const quantity_after = quantity;
    quantity -= movement.delta;
    return { ...movement, quantity_after };
  });
}

/** Counted back from the present quantity, in one statement so that no sale falls in between. */
async function quantityAfter(
  { db, shop }: Scope,
  itemId: string,
  movementId: string,
): Promise<number> {
  const later = db
    .selectFrom('stock_movements')
    .select(({ fn }) => fn.sum<number | null>('delta').as('since'))
    .where('item_id', '=', itemId)
    .where('stock_movements.id', '>', movementId);
  const { quantity, since } = found(
    await db
      .selectFrom('inventory_items')
      .select(['quantity', later.as('since')])
      .where('id', '=', itemId)
      .where('shop_id', '=', shop.id)
      .executeTakeFirst(),
    'item_id',
  );
  return quantity - (since ?? 0);
}

export async function adjustStock(scope: Scope, adjustment: Adjustment): Promise<Movement> {
  const movement = found((await moveStock(scope, [adjustment]))[0]);
  const item = found((await itemsWithIds(scope, [adjustment.item_id]))[0]);
  if (adjustment.delta > 0) refuseOverstock('delta', item);
  return { ...movement, order_no: null, ...authorOf(scope), quantity_after: item.quantity };
}

export async function receiveGoods(
  scope: Scope,
  { lines, note }: ReceivedGoods,
): Promise<ReceivedTotals> {
  const units = new Map(Object.entries(unitsByItem(lines)));
  await moveStock(
    scope,
    [...units].map(([item_id, delta]) => ({ item_id, delta, reason: 'purchase', note })),
  );
  const items = await itemsWithIds(scope, [...units.keys()]);
  for (const item of items) refuseOverstock('lines', item);
  return { items: items.map((item) => presentItem(scope, item)) };
}
