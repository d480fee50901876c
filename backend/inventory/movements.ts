import type { Page } from '@optical-shop/domain/fields';
import type { Adjustment, Movement, MovementListQuery } from '@optical-shop/domain/items';
import { AUTHOR, authorOf } from '../db/authors';
import { fetchPage, mapPage, type Ordering } from '../http/paging';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import { lockItem } from './lock-items';
import { moveStock } from './move-stock';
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
  const item = found(await lockItem(scope, adjustment.item_id), 'item_id');
  const quantity = item.quantity + adjustment.delta;
  if (adjustment.delta > 0) refuseOverstock('delta', { ...item, quantity });
  const movement = found((await moveStock(scope, [{ ...adjustment, unit_cost: item.cost }]))[0]);
  return { ...movement, order_no: null, ...authorOf(scope), quantity_after: quantity };
}
