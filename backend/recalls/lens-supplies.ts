import { dayIn } from '@optical-shop/domain/days';
import { lensSupply, type LensBoxes } from '@optical-shop/domain/recalls';
import { sql } from 'kysely';
import { isPerson } from '../customers/walk-in';
import { insertRow } from '../db/prepared-query';
import { isAmong, packIds } from '../db/searching';
import type { Scope } from '../http/scope';
import type { RecallTables } from './tables';

type Supply = RecallTables['lens_supplies'];
type InShop = Pick<Scope, 'db'> & { shop: Pick<Scope['shop'], 'id' | 'time_zone'> };

interface LensLine extends LensBoxes {
  customer_id: string;
  order_id: string;
  completed_at: string | null;
}

/** Works out again when these customers' contact lenses run out. Nothing else writes the table. */
export async function noteLensSupplies(scope: InShop, customerIds: string[]): Promise<void> {
  const { db, shop } = scope;
  const theirs = isAmong('customer_id', packIds([...new Set(customerIds)]));
  const lines = await db
    .selectFrom('orders')
    .innerJoin('order_lines as lines', 'lines.order_id', 'orders.id')
    .innerJoin('inventory_items as items', 'items.id', 'lines.item_id')
    .select(['customer_id', 'order_id', 'completed_at', 'eye', 'days_of_wear', 'status'])
    .select(sql<number>`qty - returned_qty`.as('boxes'))
    .where(theirs)
    .where(isPerson(shop, 'customer_id'))
    .where('status', '<>', 'cancelled')
    .where('category', '=', 'contact_lens')
    .whereRef('qty', '>', 'returned_qty')
    // An open order comes last, as the newest.
    .orderBy(sql`status <> 'delivered'`)
    .orderBy('completed_at')
    .orderBy('number')
    .execute();

  const newest = new Map<string, LensLine[]>();
  for (const { status, ...line } of lines) {
    const known = newest.get(line.customer_id) ?? [];
    const sameOrder = known.filter(({ order_id }) => order_id === line.order_id);
    newest.set(line.customer_id, status === 'delivered' ? [...sameOrder, line] : []);
  }
  await db.deleteFrom('lens_supplies').where(theirs).execute();
  const supplies = [...newest.values()].flatMap((order) => supplyFrom(shop, order));
  for (const supply of supplies) await insertRow(db, 'lens_supplies', supply);
}

function supplyFrom(shop: InShop['shop'], lines: LensLine[]): Supply[] {
  const [first] = lines;
  if (!first?.completed_at) return [];
  const { customer_id, order_id } = first;
  const days = lensSupply(dayIn(shop.time_zone, new Date(first.completed_at)), lines);
  return days ? [{ customer_id, shop_id: shop.id, order_id, ...days }] : [];
}

/** After a change to an order that has, or had, these lines. */
export async function noteLensesOnOrder(
  scope: Scope,
  customerIds: string[],
  lines: readonly { item_id: string | null }[],
): Promise<void> {
  const itemIds = lines.flatMap(({ item_id }) => item_id ?? []);
  if (itemIds.length === 0) return;
  const items = await scope.db
    .selectFrom('inventory_items')
    .select('category')
    .where('id', 'in', itemIds)
    .execute();
  if (items.some(({ category }) => category === 'contact_lens'))
    await noteLensSupplies(scope, customerIds);
}

export async function buyersOf(db: Scope['db'], itemIds: string[]): Promise<string[]> {
  const buyers = await db
    .selectFrom('order_lines')
    .innerJoin('orders', 'orders.id', 'order_lines.order_id')
    .select('customer_id')
    .distinct()
    .where(isAmong('item_id', packIds(itemIds)))
    .execute();
  return buyers.map(({ customer_id }) => customer_id);
}
