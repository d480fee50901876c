import { gtinOf } from '@optical-shop/domain/barcodes';
import { foldText } from '@optical-shop/domain/folding';
import type { ImportField } from '@optical-shop/domain/imports';
import { itemFieldsSchema, type ItemCategory } from '@optical-shop/domain/items';
import type { Problem } from '@optical-shop/domain/messages';
import { bit } from '../db/columns';
import type { ItemRow } from '../inventory/tables';
import { matchingRate, writtenRate } from './item-rates';
import { figureOf } from './prescription-row';
import type { RowReader } from './row-reader';

type Labels = 'sku' | 'barcode' | 'name' | 'category' | 'brand' | 'supplier_id';
type Terms = 'cost' | 'price' | 'tax_rate_id' | 'tax_code' | 'reorder_level' | 'active';
type Lens = 'made_to_order' | 'sph' | 'cyl' | 'days_of_wear';

/** The columns that a row gives a value for. A blank cell says nothing. */
export type Stated = Partial<Pick<ItemRow, Labels | Terms | Lens>>;

export interface ItemEntry {
  stated: Stated;
  quantity: number | undefined;
  handle: string | undefined;
  /** The name without its variant, if it has one. */
  productName: string | undefined;
  /** The fields whose value means nothing to the shop, and what a new item gets instead. */
  unknown: ImportField[];
  remarksIfNew: Problem[];
}

const updateSchema = itemFieldsSchema.partial();
const rowSchema = updateSchema.required({ name: true, price: true });

/** The first that matches wins, so that "lens cleaner" is no lens and "frame case" no frame. */
const CATEGORY_WORDS: [ItemCategory, RegExp][] = [
  ['solution', /solution|solucion|liquido|drops/],
  ['accessory', /accessor|accesor|\bcases?\b|cloth|clean|estuche/],
  ['contact_lens', /contact|lentilla/],
  ['lens', /\blens|lente|cristal/],
  ['frame', /frame|montura|armazon|glasses|gafas/],
  ['other', /^(?:other|otros?)$/],
];

/** What Square and Shopify call the one variant of an item that has none. */
const NO_VARIANT = /^(?:regular|default title)$/i;

function categoryOf(texts: readonly string[]): ItemCategory | undefined {
  // Of a path such as "Eyewear > Lenses", the last step says the most.
  const steps = texts.flatMap((text) => foldText(text).split('>').reverse());
  return steps.flatMap(
    (step) => CATEGORY_WORDS.find(([, words]) => words.test(step))?.[0] ?? [],
  )[0];
}

/** An item has one of each, so a second column's code stays out. */
function firstCode(row: RowReader, field: 'sku' | 'barcode'): string | undefined {
  const [code, ...others] = new Set(row.codes(field));
  if (others.length > 0)
    row.remark({ key: 'second_code', values: { text: others.join(', ').slice(0, 120) } });
  return code;
}

function powerOf(row: RowReader, field: 'sph' | 'cyl'): number | undefined {
  const text = row.text(field);
  return text === undefined ? undefined : figureOf(row, field, field, text);
}

function barcodeOf(row: RowReader): string | undefined {
  const code = firstCode(row, 'barcode');
  // A number cell drops a UPC's leading zero. The check digit shows that it had one.
  return row.isNumberCell('barcode') && code?.length === 11 && gtinOf(`0${code}`)
    ? `0${code}`
    : code;
}

export function itemReader(): (row: RowReader) => ItemEntry | { skipped: Problem } | undefined {
  // Shopify names a product on its first row only; its further rows repeat the handle.
  const products = new Map<string | undefined, RowReader>();
  return (row) => {
    const handle = row.text('handle');
    const product = (row.text('name') === undefined && products.get(handle)) || row;
    if (handle && product === row) products.set(handle, row);
    const variants = row.texts('variant').filter((variant) => !NO_VARIANT.test(variant));
    const sku = firstCode(row, 'sku');
    if (product !== row && !sku && variants.length === 0 && !row.text('price'))
      return { skipped: { key: 'picture_row' } };

    const title = product.text('name');
    const count = row.count('quantity');
    const fields = row.check(row.scope.updates ? updateSchema : rowSchema, {
      sku,
      barcode: barcodeOf(row),
      name: title && row.oneLine([title, ...variants].join(' – ')),
      category: categoryOf(product.texts('category')),
      brand: product.text('brand'),
      cost: row.amount('cost'),
      price: row.amount('price'),
      tax_code: row.codes('tax_code')[0] ?? product.codes('tax_code')[0],
      quantity: count && Math.max(count, 0),
      reorder_level: row.count('reorder_level'),
      sph: powerOf(row, 'sph'),
      cyl: powerOf(row, 'cyl'),
      days_of_wear: row.count('days_of_wear'),
    });
    const flags = {
      active: row.isActive() ?? product.isActive(),
      made_to_order: row.truth('made_to_order'),
    };
    if (!fields) return undefined;

    const { quantity, ...others } = fields;
    const entry: ItemEntry = {
      stated: Object.fromEntries(Object.entries(others).filter(([, value]) => value !== undefined)),
      quantity,
      handle,
      productName: variants.length > 0 ? title : undefined,
      unknown: !title && variants.length > 0 ? ['variant'] : [],
      remarksIfNew: [],
    };
    for (const field of ['active', 'made_to_order'] as const)
      if (flags[field] !== undefined) entry.stated[field] = bit(flags[field]);
    if (count !== undefined && count < 0)
      entry.remarksIfNew.push({ key: 'negative_stock', values: { count } });
    if (flags.active === false && !row.isOwnExport)
      entry.remarksIfNew.push({ key: 'comes_in_inactive' });
    if (!fields.category)
      noteUnknown(entry, 'category', 'unknown_category', product.texts('category'));

    const written = writtenRate(row);
    const rate = matchingRate(row.scope.rates, written);
    if (rate) entry.stated.tax_rate_id = rate.standard ? null : rate.id;
    else noteUnknown(entry, 'tax_rate', 'unknown_rate', written.texts);
    return entry;
  };
}

function noteUnknown(
  entry: ItemEntry,
  field: ImportField,
  key: Problem['key'],
  texts: readonly string[],
): void {
  if (texts.length === 0) return;
  entry.unknown.push(field);
  entry.remarksIfNew.push({ key, values: { text: texts.join(' ').slice(0, 60) } });
}
