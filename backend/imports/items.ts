import { MAX_AMOUNT } from '@optical-shop/domain/money';
import { newId } from '../db/columns';
import { itemKeys } from '../inventory/item-keys';
import { PLAIN_GOODS, type ItemRow } from '../inventory/tables';
import { Catalogue, type KnownItem } from './catalogue';
import type { Change, Importer, ImportScope, Shown, Verdict } from './importer';
import { itemReader, type ItemEntry, type Stated } from './item-row';
import { ItemSuppliers } from './item-suppliers';
import type { RowReader } from './row-reader';
import type { Sheet } from './sheet';
import type { Writes } from './writes';

const UNSTATED = {
  barcode: null,
  brand: null,
  category: 'other',
  cost: 0,
  reorder_level: 0,
  tax_rate_id: null,
  tax_code: null,
  active: 1,
  ...PLAIN_GOODS,
} as const;

/** The rules that hold between an item's fields. */
function checkStock(
  row: RowReader,
  item: Pick<KnownItem, keyof Stated | 'quantity' | 'on_order'>,
): void {
  if (item.quantity * item.cost > MAX_AMOUNT)
    row.complain('cost', { key: 'stock_value_too_large', values: { item: item.name } });
  if (item.made_to_order && item.quantity > 0) row.complain('made_to_order', { key: 'has_stock' });
  else if (item.made_to_order && item.on_order > 0)
    row.complain('made_to_order', { key: 'is_on_order' });
}

export function itemImporter(scope: ImportScope, sheet: Sheet, writes: Writes): Importer {
  const { shop, user, now, rates } = scope;
  const read = itemReader();
  const catalogue = new Catalogue(sheet);
  const suppliers = new ItemSuppliers(writes);

  function changeOf(field: keyof Stated, from: Change['from'], to: Change['to']): Change {
    if (field === 'supplier_id')
      return { field: 'supplier', from: suppliers.nameOf(from), to: suppliers.nameOf(to) };
    if (field !== 'tax_rate_id') return { field, from, to };
    const percent = (id: unknown): string =>
      `${rates.find((rate) => rate.id === id)?.rate ?? shop.tax_rate}%`;
    return { field: 'tax_rate', from: percent(from), to: percent(to) };
  }

  function shown({ stated, quantity }: ItemEntry, item: ItemRow): Shown {
    const { tax_rate_id, supplier_id, active, made_to_order, ...values } = stated;
    const { sku, category } = item;
    return {
      sku,
      category,
      ...values,
      quantity,
      supplier: supplier_id && suppliers.nameOf(supplier_id),
      tax_rate: tax_rate_id === undefined ? null : changeOf('tax_rate_id', null, tax_rate_id).to,
      active: active === 0 ? 0 : null,
      made_to_order: made_to_order || null,
    };
  }

  function add(row: RowReader, entry: ItemEntry): Verdict | undefined {
    const { stated, quantity = 0 } = entry;
    const { name, price } = stated;
    if (name === undefined || price === undefined)
      return row.complain(name === undefined ? 'name' : 'price', { key: 'no_item_to_update' });
    const sku = stated.sku ?? catalogue.freeSku();
    const fields = { id: newId(), ...UNSTATED, ...stated, name, price, sku, quantity };
    checkStock(row, fields);
    if (row.hasErrors) return undefined;

    const item: ItemRow = { shop_id: shop.id, created_at: now, ...fields, ...itemKeys(fields) };
    suppliers.keep(row);
    writes.insert('inventory_items', item);
    catalogue.claim(catalogue.learn(item), row, entry);
    for (const remark of entry.remarksIfNew) row.remark(remark);
    if (quantity > 0)
      writes.insert('stock_movements', {
        id: newId(),
        shop_id: shop.id,
        created_by: user.id,
        created_at: now,
        item_id: item.id,
        delta: quantity,
        reason: 'purchase',
        order_id: null,
        note: null,
      });
    return { shown: () => shown(entry, item) };
  }

  function compare(row: RowReader, entry: ItemEntry, item: KnownItem): Verdict | undefined {
    const { stated, quantity = item.quantity } = entry;
    const { name } = item;
    const differing = catalogue.differences(stated, item);
    if (scope.updates && differing.length > 0) checkStock(row, { ...item, ...stated });
    if (row.hasErrors) return undefined;
    catalogue.claim(item, row, entry);
    const changes = differing.map((field) => changeOf(field, item[field], stated[field] ?? null));

    if (quantity !== item.quantity)
      row.leaveOut('quantity', { key: 'stock_kept', values: { name, quantity: item.quantity } });
    for (const field of entry.unknown)
      row.leaveOut(field, { key: 'value_left_out', values: { name } });
    if (changes.length > 0 && !scope.updates) {
      row.undecided.push('update');
      const columns = changes.map(({ field }) => row.headerOf(field)).join(', ');
      row.leaveOut('row', { key: 'item_differs', values: { name, columns } });
    }
    if (changes.length === 0 || !scope.updates) return row.skipAsKnown(name);

    // The keys follow from all four labels, so none of them may have changed meanwhile.
    const { sku, barcode, brand } = item;
    const labels = { sku, name, barcode, brand };
    const set = Object.fromEntries(differing.map((field) => [field, stated[field]]));
    const stock = set.made_to_order ? { quantity: 0, on_order: 0 } : {};
    const keys = differing.some((field) => field in labels) && itemKeys({ ...labels, ...set });
    suppliers.keep(row);
    writes.change('inventory_items', item, { ...(keys && labels), ...stock, ...set }, keys || {});
    if (keys) catalogue.noteBarcode(item, keys.barcode_key);
    return { updated: name, changes };
  }

  function take(row: RowReader): Verdict | undefined {
    const entry = read(row);
    if (!entry || row.hasErrors) return undefined;
    if ('skipped' in entry) return entry;
    suppliers.read(row, entry);
    const match = catalogue.match(row, entry);
    if (row.hasErrors) return undefined;
    if (!match) return add(row, entry);

    const { item, by } = match;
    if (!item.row) return compare(row, entry, item);
    const columns = row.headersUnlike(item.row).join(', ');
    const values = { row: item.row.number, columns };
    if (columns === '') return { skipped: { key: 'repeated_row', values } };
    return row.complain(by, { key: `repeated_${by}`, values });
  }

  return {
    tables: ['suppliers', 'inventory_items'],
    learn: { suppliers: suppliers.learn, inventory_items: (item) => void catalogue.learn(item) },
    take,
  };
}
