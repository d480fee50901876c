import type { Engine } from '../db/database';
import { preparedQuery, type Parameter } from '../db/prepared-query';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import type { ItemRow } from './tables';

const touchItem = preparedQuery((db, parameter: Parameter<{ id: string; shop_id: string }>) =>
  db
    .updateTable('inventory_items')
    .set((item) => ({ price: item.ref('price') }))
    .where('id', '=', parameter('id'))
    .where('shop_id', '=', parameter('shop_id'))
    .returningAll(),
);

/** Waits for any till that is selling the item, and holds off the next. */
export async function lockItem({ db, shop }: Scope, id: string): Promise<ItemRow | undefined> {
  return (await touchItem(db, { id, shop_id: shop.id })).rows[0];
}

/** Locks in one statement, and in a sale's order. SQLite has one writer, who holds every row. */
export async function lockManyItems(
  { db }: Scope,
  engine: Engine,
  ids: readonly string[],
): Promise<void> {
  if (engine === 'sqlite') return;
  const items = db.selectFrom('inventory_items').select('id').where('id', 'in', ids);
  await items.orderBy('id').forNoKeyUpdate().execute();
}

/** The lines' items by id, locked in the order in which a sale locks them. */
export async function lockItems(
  scope: Scope,
  lines: readonly { item_id: string }[],
): Promise<Map<string, ItemRow>> {
  const items = new Map<string, ItemRow>();
  for (const id of new Set(lines.map(({ item_id }) => item_id).sort()))
    items.set(id, found(await lockItem(scope, id), 'item_id'));
  return items;
}
