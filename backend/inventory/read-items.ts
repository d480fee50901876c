import { barcodeKey, gtinOf, skuKey } from '@optical-shop/domain/barcodes';
import type { Page } from '@optical-shop/domain/fields';
import { searchWords } from '@optical-shop/domain/folding';
import type { Item, ItemDetail, ItemListQuery } from '@optical-shop/domain/items';
import { bothForms, type Powers } from '@optical-shop/domain/lens-matching';
import { powersInSearch, typedPower } from '@optical-shop/domain/lens-ranges';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { fetchPage, mapPage, type Ordering } from '../http/paging';
import { unindexedShopCheck } from '../db/scoping';
import { holdsWords } from '../db/searching';
import type { Tables } from '../db/tables';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import { IS_LOW_STOCK } from './low-stock';
import type { ItemRow } from './tables';

const A_TO_Z: Ordering = { by: { sort_key: 'text', id: 'text' }, direction: 'asc' };
const NEAREST_FIRST: Ordering = { ...A_TO_Z, by: { nearness: 'number', ...A_TO_Z.by } };

/** The one way out for an item, so that staff never receive its cost. */
export function presentItem({ user }: Scope, row: ItemRow): Item {
  const { id, sku, barcode, name, category, brand, price, quantity, reorder_level } = row;
  const cost = user.role === 'owner' ? row.cost : undefined;
  const active = row.active === 1;
  const labels = { id, sku, barcode, name, category, brand };
  const { tax_rate_id, tax_code, sph, cyl, days_of_wear } = row;
  const lens = { made_to_order: row.made_to_order === 1, sph, cyl, days_of_wear };
  return {
    cost,
    price,
    tax_rate_id,
    tax_code,
    quantity,
    reorder_level,
    supplier_id: row.supplier_id,
    on_order: row.on_order,
    active,
    ...labels,
    ...lens,
  };
}

function itemsOf({ db, shop }: Scope): SelectQueryBuilder<Tables, 'inventory_items', ItemRow> {
  return db.selectFrom('inventory_items').selectAll().where('shop_id', '=', shop.id);
}

export async function listItems(scope: Scope, query: ItemListQuery): Promise<Page<Item>> {
  const { q, category, barcode, sph = null, cyl = null } = query;
  let items = itemsOf(scope);
  if (!query.inactive) items = items.where('active', '=', sql.lit(1 as const));
  if (category) items = items.where('category', '=', category);
  if (query.low_stock) items = items.where(IS_LOW_STOCK);
  if (barcode) items = items.where('barcode_key', 'in', [barcode, barcodeKey(barcode)]);
  if (sph !== null || cyl !== null)
    items = items.where(hasPowers({ sph: sph ?? 0, cyl: cyl ?? 0 }));
  const powers = q && powersInSearch(q);
  if (powers)
    return mapPage(await nearestFirst(scope, items, powers, query), (row) =>
      presentItem(scope, row),
    );
  if (q) items = items.where(holdsWords('search_key', wordsOf(q)));
  return mapPage(await fetchPage(items, A_TO_Z, query), (row) => presentItem(scope, row));
}

/** The exact powers, then names that give them in that order, the other cylinder form, and the rest. */
function nearestFirst(
  { db }: Scope,
  items: ReturnType<typeof itemsOf>,
  { rest, ...powers }: Powers & { rest: string },
  query: ItemListQuery,
): Promise<Page<ItemRow>> {
  const inOrder = `%${typedPower(powers.sph)}%${powers.cyl ? typedPower(powers.cyl) : ''}%`;
  const nearness = sql<number>`case
    when ${hasPowers(powers)} then case when coalesce(cyl, 0) = ${powers.cyl} then 0 else 2 end
    when search_key like ${inOrder} then 1 else 3 end`;
  const matches = items
    .select(nearness.as('nearness'))
    .where(({ and, or }) =>
      or([
        and([hasPowers(powers), holdsWords('search_key', searchWords(rest))]),
        holdsWords('search_key', searchWords(query.q ?? '')),
      ]),
    );
  return fetchPage(db.selectFrom(matches.as('matches')).selectAll(), NEAREST_FIRST, query);
}

/** As `fitOf` reads an item: it must give a power, and the one that it leaves out is 0. */
function hasPowers(powers: Powers): RawBuilder<SqlBool> {
  const forms = bothForms(powers).map(
    ({ sph, cyl }) => sql`coalesce(sph, 0) = ${sph} and coalesce(cyl, 0) = ${cyl}`,
  );
  return sql`coalesce(sph, cyl) is not null and (${sql.join(forms, sql` or `)})`;
}

/** A GS1 code is searched for by the product that it names. */
function wordsOf(search: string): string[] {
  const gtin = /^\d{8,14}$/.test(search) ? null : gtinOf(search);
  return gtin ? [gtin] : searchWords(search);
}

export async function lowStockItems(scope: Scope, limit: number): Promise<Item[]> {
  return (await listItems(scope, { low_stock: true, limit })).items;
}

export function itemWithKey(
  scope: Scope,
  column: 'sku_key' | 'barcode_key',
  key: string,
): Promise<ItemRow | undefined> {
  return itemsOf(scope).where(column, '=', key).executeTakeFirst();
}

/** By barcode, or else by SKU, since many shops print their own labels from it. */
export async function itemWithCode(scope: Scope, code: string): Promise<Item | null> {
  const row =
    // Stored by the first release, a UPC-E and its UPC-A may be two items.
    (/^0\d{7}$/.test(code) ? await itemWithKey(scope, 'barcode_key', code) : undefined) ??
    (await itemWithKey(scope, 'barcode_key', barcodeKey(code))) ??
    (await itemWithKey(scope, 'sku_key', skuKey(code)));
  return row ? presentItem(scope, row) : null;
}

export async function itemsWithIds(
  { db, shop }: Scope,
  ids: readonly string[],
): Promise<ItemRow[]> {
  if (ids.length === 0) return [];
  return db
    .selectFrom('inventory_items')
    .selectAll()
    .where('id', 'in', ids)
    .where(unindexedShopCheck(shop.id))
    .execute();
}

export async function readItem(scope: Scope, id: string): Promise<ItemDetail> {
  const row = found(await itemsOf(scope).where('id', '=', id).executeTakeFirst());
  // Not lines: an item that was swapped off an order is still in that order's history. One that is
  // made to order has no movements, and an order cancelled before the books began has no entries.
  const inOrders = (table: 'stock_movements' | 'book_entries'): Promise<unknown> =>
    scope.db
      .selectFrom(table)
      .select('item_id')
      .where('item_id', '=', id)
      .where('order_id', 'is not', null)
      .limit(sql.lit(1))
      .executeTakeFirst();
  const onAnOrder = (await inOrders('stock_movements')) ?? (await inOrders('book_entries'));
  const supplied = await scope.db
    .selectFrom('supplier_order_lines')
    .select('item_id')
    .where('item_id', '=', id)
    .limit(sql.lit(1))
    .executeTakeFirst();
  return { ...presentItem(scope, row), has_orders: (onAnOrder ?? supplied) !== undefined };
}
