import type { UsualBoxes } from '@optical-shop/domain/usual-boxes';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';

/** The contact lenses that the customer kept from their newest order of any. */
export async function usualBoxes({ db, shop }: Scope, customerId: string): Promise<UsualBoxes> {
  found(
    await db
      .selectFrom('customers')
      .select('id')
      .where('id', '=', customerId)
      .where('shop_id', '=', shop.id)
      .executeTakeFirst(),
  );
  const kept = db
    .selectFrom('orders')
    .innerJoin('order_lines as lines', 'lines.order_id', 'orders.id')
    .innerJoin('inventory_items as items', 'items.id', 'lines.item_id')
    .where('orders.customer_id', '=', customerId)
    .where('orders.status', '<>', 'cancelled')
    .where('orders.remake_of', 'is', null)
    .where('items.category', '=', 'contact_lens')
    .whereRef('lines.qty', '>', 'lines.returned_qty');
  const newest = kept
    .select('orders.id')
    .orderBy('orders.day', 'desc')
    .orderBy('orders.number', 'desc')
    .limit(1);
  const lines = await kept
    .select(['lines.order_id', 'lines.description', 'lines.eye', 'lines.qty', 'lines.returned_qty'])
    .where('orders.id', '=', newest)
    .orderBy('lines.position')
    .execute();
  return {
    order_id: lines[0]?.order_id ?? null,
    boxes: lines.map((line) => ({ ...line, qty: line.qty - line.returned_qty })),
  };
}
