import { gtinOf, skuKey } from '@optical-shop/domain/barcodes';
import { foldText } from '@optical-shop/domain/folding';
import { newItemSchema, type ItemCategory } from '@optical-shop/domain/items';
import type { Problem } from '@optical-shop/domain/messages';
import { MAX_AMOUNT } from '@optical-shop/domain/money';
import type { z } from 'zod';
import { bit, newId, type Bit } from '../db/columns';
import { newEntry, type Scope } from '../http/scope';
import { itemKeys } from '../inventory/item-keys';
import { PLAIN_GOODS, type ItemRow, type MovementRow } from '../inventory/tables';
import { holdCurrency } from '../shops/lock-shop';
import { taxRatesOf } from '../taxes/tax-rates';
import { skipAsKnown, type Importer, type Intake, type Known } from './importer';
import { matchingRate, writtenRate, type WrittenRate } from './item-rates';
import type { RowReader } from './row-reader';

const rowSchema = newItemSchema.partial({ sku: true });
type Entry = z.output<typeof rowSchema> & { active: Bit; rate: WrittenRate };

/** The first that matches wins, so that "lens cleaner" is no lens and "frame case" no frame. */
const CATEGORY_WORDS: [ItemCategory, RegExp][] = [
  ['solution', /solution|solucion|liquido|drops/],
  ['accessory', /accessor|accesor|\bcases?\b|cloth|clean|estuche/],
  ['contact_lens', /contact|lentilla/],
  ['lens', /\blens|lente|cristal/],
  ['frame', /frame|montura|armazon|glasses|gafas/],
];

/** What Square and Shopify call the one variant of an item that has none. */
const NO_VARIANT = /^(?:regular|default title)$/i;

function categoryOf(texts: readonly string[]): ItemCategory {
  // Of a path such as "Eyewear > Lenses", the last step says the most.
  const steps = texts.flatMap((text) => foldText(text).split('>').reverse());
  return (
    steps.flatMap((step) => CATEGORY_WORDS.find(([, words]) => words.test(step))?.[0] ?? [])[0] ??
    'other'
  );
}

function barcodeOf(row: RowReader): string | undefined {
  const [code] = row.codes('barcode');
  // A number cell drops a UPC's leading zero. The check digit shows that it had one.
  return row.isNumberCell('barcode') && code?.length === 11 && gtinOf(`0${code}`)
    ? `0${code}`
    : code;
}

function reader(): (row: RowReader) => Entry | { skipped: Problem } | undefined {
  // Shopify names a product on its first row only; its further rows repeat the handle.
  const products = new Map<string | undefined, RowReader>();
  return (row) => {
    const handle = row.text('handle');
    const product = (row.text('name') === undefined && products.get(handle)) || row;
    if (handle && product === row) products.set(handle, row);
    const variants = row.texts('variant').filter((variant) => !NO_VARIANT.test(variant));
    const [sku] = row.codes('sku');
    if (product !== row && !sku && variants.length === 0 && !row.text('price'))
      return { skipped: { key: 'picture_row' } };

    const fields = row.check(rowSchema, {
      sku,
      barcode: barcodeOf(row),
      name:
        product.text('name') &&
        [product.text('name'), ...variants].join(' – ').replace(/\s+/g, ' '),
      category: categoryOf(product.texts('category')),
      brand: product.text('brand'),
      cost: row.amount('cost'),
      price: row.amount('price'),
      tax_code: row.codes('tax_code')[0] ?? product.codes('tax_code')[0],
      quantity: row.count('quantity'),
      reorder_level: row.count('reorder_level'),
    });
    if (fields && fields.quantity * fields.cost > MAX_AMOUNT)
      row.complain('cost', { key: 'stock_value_too_large', values: { item: fields.name } });
    return fields && { ...fields, active: bit(row.isActive()), rate: writtenRate(row) };
  };
}

type KnownItem = Known & Pick<ItemRow, 'sku_key' | 'barcode_key' | 'brand'>;

const labelOf = ({ name, brand }: Pick<ItemRow, 'name' | 'brand'>): string =>
  `${foldText(name)}\n${foldText(brand ?? '')}`;

async function intake(scope: Scope, entries: readonly Entry[]): Promise<Intake<Entry>> {
  const { db, shop, now } = scope;
  await holdCurrency(scope);
  const rates = await taxRatesOf(scope);
  const known = {
    sku: new Map<string, KnownItem>(),
    barcode: new Map<string | null, KnownItem>(),
    label: new Map<string, KnownItem>(),
  };
  function remember(item: KnownItem): void {
    known.sku.set(item.sku_key, item);
    if (item.barcode_key) known.barcode.set(item.barcode_key, item);
    if (!known.label.has(labelOf(item))) known.label.set(labelOf(item), item);
  }
  (
    await db
      .selectFrom('inventory_items')
      .select(['name', 'brand', 'sku_key', 'barcode_key'])
      .where('shop_id', '=', shop.id)
      .execute()
  ).forEach(remember);

  const skusInFile = new Set(entries.map(({ sku }) => skuKey(sku ?? '')));
  let serial = 1;
  function freeSku(): string {
    for (; ; serial++) {
      const sku = `ITEM-${String(serial).padStart(5, '0')}`;
      if (!known.sku.has(skuKey(sku)) && !skusInFile.has(skuKey(sku))) return sku;
    }
  }

  const [inventory_items, stock_movements]: [ItemRow[], MovementRow[]] = [[], []];
  return {
    rows: { inventory_items, stock_movements },
    admit({ rate: written, ...entry }, row) {
      const rate = matchingRate(rates, written);
      const fields = {
        ...entry,
        sku: entry.sku ?? freeSku(),
        barcode: entry.barcode ?? null,
        brand: entry.brand ?? null,
        tax_code: entry.tax_code ?? null,
      };
      const item: ItemRow = {
        ...fields,
        ...PLAIN_GOODS,
        ...itemKeys(fields),
        tax_rate_id: rate && !rate.standard ? rate.id : null,
        id: newId(),
        shop_id: shop.id,
        created_at: now,
      };
      const sameCode = known.barcode.get(item.barcode_key);
      const sameLabel = known.label.get(labelOf(item));
      // Two barcodes under one name are two items, such as two colours of a frame.
      const namesake = item.barcode_key && sameLabel?.barcode_key ? undefined : sameLabel;
      const twin = entry.sku ? known.sku.get(item.sku_key) : (sameCode ?? namesake);
      if (twin) return skipAsKnown(twin, entry.sku ? 'sku' : sameCode ? 'barcode' : 'label');
      if (sameCode)
        return {
          field: 'barcode',
          refused: { key: 'barcode_of_another', values: { name: sameCode.name } },
        };

      remember({ ...item, row });
      inventory_items.push(item);
      if (item.quantity > 0) {
        stock_movements.push({
          ...newEntry(scope),
          item_id: item.id,
          delta: item.quantity,
          reason: 'purchase',
          order_id: null,
          note: null,
        });
      }
      const { active: _, ...added } = fields;
      const text = written.texts.join(' ').slice(0, 60);
      return {
        added: () => ({ ...added, tax_rate: rate ? `${rate.rate}%` : null }),
        remark: text && !rate ? { key: 'unknown_rate', values: { text } } : undefined,
      };
    },
  };
}

export const itemImporter: Importer<Entry> = { reader, intake };
