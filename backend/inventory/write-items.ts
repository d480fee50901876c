import type { ItemDetail, ItemEdit, ItemFields } from '@optical-shop/domain/items';
import { bit, newId } from '../db/columns';
import { found, invalidField, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { noteChangedLenses } from '../recalls/changed-lenses';
import { holdCurrency, lockShop } from '../shops/lock-shop';
import { holdSupplier } from '../suppliers/suppliers';
import { storedRateId } from '../taxes/tax-rates';
import { itemKeys } from './item-keys';
import { lockItem } from './lock-items';
import { moveStock } from './move-stock';
import { itemWithKey, presentItem, readItem } from './read-items';
import { refuseOverstock } from './stock-limits';
import { PLAIN_GOODS, type ItemRow } from './tables';

export async function createItem(scope: Scope, fields: ItemFields): Promise<ItemDetail> {
  await holdCurrency(scope);
  await holdSupplier(scope, fields.supplier_id);
  const labelled = { ...fields, barcode: fields.barcode ?? null, brand: fields.brand ?? null };
  const row: ItemRow = {
    ...PLAIN_GOODS,
    ...labelled,
    made_to_order: bit(fields.made_to_order ?? false),
    ...itemKeys(labelled),
    tax_rate_id: await storedRateId(scope, fields.tax_rate_id),
    tax_code: fields.tax_code ?? null,
    id: newId(),
    shop_id: scope.shop.id,
    active: 1,
    created_at: scope.now,
  };
  if (row.made_to_order && row.quantity > 0) throw invalidField('quantity', { key: 'has_stock' });
  refuseOverstock('cost', row);
  const { numInsertedOrUpdatedRows } = await scope.db
    .insertInto('inventory_items')
    .values({ ...row, quantity: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) {
    await refuseTwin(scope, row);
    throw new Refusal(409, 'changed_meanwhile');
  }
  await moveStock(scope, [{ item_id: row.id, delta: row.quantity, reason: 'purchase' }]);
  return { ...presentItem(scope, row), has_orders: false };
}

/** Once it is committed, `followChangedLenses` moves the recalls of the item's buyers. */
export async function changeItem(
  scope: Scope,
  id: string,
  { active, made_to_order, delta = 0, ...changes }: Partial<ItemEdit>,
): Promise<ItemDetail> {
  await holdCurrency(scope);
  if (changes.category !== undefined || changes.days_of_wear !== undefined) await lockShop(scope);
  await holdSupplier(scope, changes.supplier_id);
  if (changes.tax_rate_id) changes.tax_rate_id = await storedRateId(scope, changes.tax_rate_id);
  const stored = found(await lockItem(scope, id));
  const merged = { ...stored, ...changes };
  const keys = itemKeys(merged);
  // An item that was stored beside its UPC-A twin has a key of its own.
  if (merged.barcode === stored.barcode) keys.barcode_key = stored.barcode_key;
  await refuseTwin(scope, { ...merged, ...keys });
  const stocked = { ...merged, quantity: merged.quantity + delta };
  if (changes.cost || delta > 0) refuseOverstock(changes.cost ? 'cost' : 'quantity', stocked);
  if (made_to_order && stocked.quantity > 0)
    throw new Refusal(409, 'has_stock', { fields: ['made_to_order'] });
  if (made_to_order && stocked.on_order > 0)
    throw new Refusal(409, 'has_stock', { key: 'is_on_order', fields: ['made_to_order'] });
  const thisItem = scope.db.updateTable('inventory_items').where('id', '=', id);
  // Stock moves only while the item is stocked: after it becomes so, and before it stops.
  if (made_to_order === false) await thisItem.set({ made_to_order: 0 }).execute();
  await moveStock(scope, [{ item_id: id, delta, reason: 'adjustment', unit_cost: merged.cost }]);
  await thisItem
    .set({
      ...changes,
      ...keys,
      ...(made_to_order && { made_to_order: 1 }),
      active: active === undefined ? undefined : bit(active),
    })
    .execute();
  if (wearOf(merged) !== wearOf(stored)) await noteChangedLenses(scope, [id]);
  return readItem(scope, id);
}

/** All that a recall takes from an item. */
function wearOf({ category, days_of_wear }: ItemRow): number | null | undefined {
  return category === 'contact_lens' ? days_of_wear : undefined;
}

export async function deleteItem(scope: Scope, id: string): Promise<void> {
  await lockItem(scope, id);
  const { name, has_orders } = await readItem(scope, id);
  if (has_orders) throw new Refusal(409, 'has_orders', { values: { name } });
  await scope.db.deleteFrom('stock_movements').where('item_id', '=', id).execute();
  await scope.db.deleteFrom('inventory_items').where('id', '=', id).execute();
}

async function refuseTwin(scope: Scope, row: ItemRow): Promise<void> {
  for (const field of ['sku', 'barcode'] as const) {
    const key = row[`${field}_key`];
    const twin = key === null ? undefined : await itemWithKey(scope, `${field}_key`, key);
    if (twin && twin.id !== row.id) {
      throw new Refusal(409, `duplicate_${field}`, {
        values: { item: twin.name },
        fields: [field],
        details: { existing_id: twin.id },
      });
    }
  }
}
