import { barcodeKey, skuKey } from '@optical-shop/domain/barcodes';
import { foldText } from '@optical-shop/domain/folding';
import type { ItemRow } from '../inventory/tables';
import { addTo } from './importer';
import type { ItemEntry, Stated } from './item-row';
import type { RowReader } from './row-reader';
import type { Sheet } from './sheet';
import type { TableRow } from './table';

export interface KnownItem extends Pick<
  ItemRow,
  'id' | 'quantity' | 'on_order' | 'barcode_key' | keyof Stated
> {
  /** The row of this file that stands for the item, and that row's handle. */
  row?: TableRow;
  handle?: string;
}

interface Match {
  item: KnownItem;
  by: 'sku' | 'barcode' | 'name';
}

/** More namesakes than this are no list that a name could pick from. */
const MOST_NAMESAKES = 200;

/** The shop's items, and those that the file has added. */
export class Catalogue {
  private readonly bySku = new Map<string, KnownItem>();
  private readonly byBarcode = new Map<string, KnownItem>();
  private readonly byName = new Map<string, KnownItem[]>();
  private readonly skusInFile: Set<string>;
  private serial = 1;

  constructor(private readonly sheet: Sheet) {
    this.skusInFile = new Set(sheet.textsIn('sku').map(skuKey));
  }

  learn(row: ItemRow): KnownItem {
    // The longest of its keys is of no use here.
    const item = { row: undefined, handle: undefined, ...row, search_key: '' };
    this.bySku.set(row.sku_key, item);
    this.noteBarcode(item, item.barcode_key);
    addTo(this.byName, foldText(item.name), item);
    return item;
  }

  noteBarcode(item: KnownItem, key: string | null): void {
    if (item.barcode_key) this.byBarcode.delete(item.barcode_key);
    item.barcode_key = key;
    if (key) this.byBarcode.set(key, item);
  }

  claim(item: KnownItem, { source }: RowReader, { handle }: ItemEntry): void {
    item.row = source;
    item.handle = handle;
  }

  freeSku(): string {
    for (; ; this.serial++) {
      const sku = `ITEM-${String(this.serial).padStart(5, '0')}`;
      if (!this.bySku.has(skuKey(sku)) && !this.skusInFile.has(skuKey(sku))) return sku;
    }
  }

  /** Another spelling of the same code is no difference. */
  differences(stated: Stated, item: KnownItem): (keyof Stated)[] {
    return (Object.keys(stated) as (keyof Stated)[]).filter((field) => {
      if (field === 'barcode') return barcodeKey(stated.barcode ?? '') !== item.barcode_key;
      return field !== 'sku' && stated[field] !== item[field];
    });
  }

  /** By its SKU. Without one, by its barcode, and then by its name and brand. */
  match(row: RowReader, entry: ItemEntry): Match | undefined {
    const { sku, barcode } = entry.stated;
    const coded = barcode ? this.byBarcode.get(barcodeKey(barcode)) : undefined;
    if (sku === undefined) return coded ? { item: coded, by: 'barcode' } : this.named(row, entry);
    const item = this.bySku.get(skuKey(sku));
    if (coded && coded !== item && !item?.row)
      return row.complain('barcode', { key: 'barcode_of_another', values: { name: coded.name } });
    return item && { item, by: 'sku' };
  }

  private named(row: RowReader, { stated, handle, productName }: ItemEntry): Match | undefined {
    const namesakes = this.alike(stated.name, stated);
    // Two handles are two products, whatever they are called.
    const repeated = namesakes.find((item) => item.row && item.handle === handle);
    if (repeated) return { item: repeated, by: 'name' };

    const free = namesakes.filter((item) => !item.row);
    const same = free.find(({ price }) => price === stated.price);
    if (!same && free.length > 1 && row.scope.updates)
      return row.complain('name', { key: 'several_items', values: { name: stated.name ?? '' } });
    const item = same ?? free[0];
    if (item) return { item, by: 'name' };

    // An earlier import, which left the variants out, took the product's first row.
    const plain = this.alike(productName, stated).find((other) => !other.row);
    return plain && { item: plain, by: 'name' };
  }

  /** Two barcodes or two powers under one name are two items. */
  private alike(name: string | undefined, stated: Stated): KnownItem[] {
    if (name === undefined) return [];
    const brand = foldText(stated.brand ?? '');
    const hasBrands = this.sheet.feeding.has('brand');
    return (this.byName.get(foldText(name)) ?? [])
      .slice(-MOST_NAMESAKES)
      .filter(
        (item) =>
          !(stated.barcode && item.barcode) &&
          (!hasBrands || foldText(item.brand ?? '') === brand) &&
          (['sph', 'cyl'] as const).every(
            (power) => item[power] === null || (stated[power] ?? item[power]) === item[power],
          ),
      );
  }
}
