import { barcodeKey, searchedCodes } from '@optical-shop/domain/barcodes';
import { sql } from 'kysely';
import { foldedKey } from '../searching';
import type { Migration } from './migration';

type Item = Record<'id' | 'shop_id' | 'sku' | 'name' | 'barcode' | 'barcode_key', string> & {
  brand: string | null;
};

/**
 * A UPC-E takes the key of the UPC-A that it stands for. Where another item has that key, it is
 * keyed by its own 8 digits, so that both stay as they were and each spelling finds its own.
 */
export const shortBarcodes: Migration = async ({ db, progress }) => {
  const { rows } = await sql<Item>`
    select id, shop_id, sku, name, brand, barcode, barcode_key from inventory_items
    where length(barcode) = 8 and barcode like '0%'
    order by active desc, created_at, id`.execute(db);
  for (const { id, shop_id, sku, name, brand, barcode, barcode_key } of rows) {
    const key = barcodeKey(barcode);
    if (key === barcode_key) continue;
    const twins = await sql<Pick<Item, 'sku'>>`
      select sku from inventory_items where shop_id = ${shop_id} and barcode_key = ${key}`.execute(
      db,
    );
    const [twin] = twins.rows;
    if (twin) progress(`The barcodes of ${sku} and ${twin.sku} name one product. Both are kept.`);
    const words = [sku, searchedCodes(barcode), brand, name].filter(Boolean).join(' ');
    await sql`
      update inventory_items
      set barcode_key = ${twin ? barcode : key}, search_key = ${foldedKey(words, 480)}
      where id = ${id}`.execute(db);
  }
};
