import type { Page } from '@optical-shop/domain/fields';
import type { Item } from '@optical-shop/domain/items';
import { sql } from 'kysely';
import type { Scope } from '../http/scope';
import { itemsWithIds, listItems, presentItem } from './read-items';

const LATEST_ORDERS = 300;
const SHOWN = 12;

/** What sold most in the latest orders, topped up with other items so that a new shop sees its stock. */
export async function bestSellers(scope: Scope): Promise<Page<Item>> {
  const ranking = await rankItems(scope);
  const sellers = (await itemsWithIds(scope, ranking))
    .filter(({ active }) => active === 1)
    .sort((a, b) => ranking.indexOf(a.id) - ranking.indexOf(b.id))
    .map((row) => presentItem(scope, row));
  const others = sellers.length < SHOWN ? (await listItems(scope, { limit: SHOWN })).items : [];
  const items = [...sellers, ...others.filter(({ id }) => !ranking.includes(id))];
  return { items: items.slice(0, SHOWN), next_cursor: null };
}

async function rankItems({ db, shop }: Scope): Promise<string[]> {
  const latestOrders = db
    .selectFrom('orders')
    .select('id')
    .where('shop_id', '=', shop.id)
    .where('status', '<>', 'cancelled')
    .orderBy('number', 'desc')
    .limit(sql.lit(LATEST_ORDERS));
  const sold = await db
    .selectFrom('order_lines')
    .select(['item_id', 'qty', 'returned_qty'])
    .where('order_id', 'in', latestOrders)
    .execute();
  const units = new Map<string, number>();
  for (const { item_id, qty, returned_qty } of sold) {
    if (item_id) units.set(item_id, (units.get(item_id) ?? 0) + qty - returned_qty);
  }
  // More than are shown, since some may be inactive by now.
  return [...units]
    .sort(([idA, unitsA], [idB, unitsB]) => unitsB - unitsA || (idA < idB ? -1 : 1))
    .slice(0, SHOWN * 3)
    .map(([id]) => id);
}
