import { addDays, todayIn } from '@optical-shop/domain/days';
import { newQuoteSchema } from '@optical-shop/domain/quotes';
import type { Db } from '../db/database';
import { presentShop } from '../db/stored-shop';
import type { Scope } from '../http/scope';
import { readOrder } from '../orders/read-order';
import { createQuote } from '../quotes/write-quotes';
import type { Books } from './books';

/** The first has lapsed. */
const DAYS_AGO = [40, 12, 2];

/** Some customers have asked what their last glasses would cost again. */
export async function addQuotes({ shop_id, ownerId }: Books, db: Db): Promise<void> {
  const row = await db
    .selectFrom('shops')
    .selectAll()
    .where('id', '=', shop_id)
    .executeTakeFirstOrThrow();
  const earlier = await db
    .selectFrom('orders')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .select(['orders.id'])
    .where('orders.shop_id', '=', shop_id)
    .where('orders.status', '=', 'delivered')
    .where('orders.prescription_id', 'is not', null)
    .where('customers.active', '=', 1)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('order_lines')
            .innerJoin('inventory_items as items', 'items.id', 'order_lines.item_id')
            .select('items.id')
            .whereRef('order_lines.order_id', '=', 'orders.id')
            .where('items.active', '=', 0),
        ),
      ),
    )
    .orderBy('orders.number', 'desc')
    .limit(DAYS_AGO.length)
    .execute();

  const now = new Date();
  for (const [at, { id }] of earlier.entries()) {
    const scope: Scope = {
      db,
      shop: presentShop(row),
      user: { id: ownerId, email: '', name: null, role: 'owner' },
      now: now.toISOString(),
      today: addDays(todayIn(row.time_zone, now), -(DAYS_AGO[at] ?? 0)),
      language: 'en',
    };
    const order = await readOrder(scope, id);
    await createQuote(scope, newQuoteSchema.parse({ ...order, doctor_id: null, due_date: null }));
  }
}
