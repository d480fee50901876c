import { checkDigit } from '@optical-shop/domain/barcodes';
import type { ItemCategory } from '@optical-shop/domain/items';
import { percentOf } from '@optical-shop/domain/money';
import { itemKeys } from '../inventory/item-keys';
import { PLAIN_GOODS, type ItemRow, type MovementRow } from '../inventory/tables';
import type { Books } from './books';
import type { Moment } from './calendar';
import { PRODUCT_RANGES, type ProductRange } from './catalogue';
import { lensTraits } from './lenses';
import { AT_HIGHER_RATE } from './terms';

export interface Stocked {
  row: ItemRow;
  /** Leaves out goods that come back on a later day, so that no earlier sale counts on them. */
  onShelf: number;
}

export type Shelves = Map<ItemCategory, Stocked[]>;

/** What was reordered this recently has not arrived, which leaves some items low. */
const DELIVERY_DAYS = 21;

/** An EAN-13 from the range that GS1 keeps for use inside a shop. */
function inStoreBarcode(serial: number): string {
  const digits = `20${String(serial).padStart(10, '0')}`;
  return `${digits}${checkDigit(digits)}`;
}

function newItem(books: Books, range: ProductRange, serial: number, nth: number): ItemRow {
  const { chance, calendar, shop_id } = books;
  const price = chance.between(...range.prices) * 100 + chance.pick([0, 0, 50, 90]);
  const brand = chance.pick(range.brands);
  const traits = lensTraits(range.category, nth);
  const name = traits.name ?? range.name?.(chance) ?? '';
  const labels = {
    sku: `${range.skuPrefix}-${String(serial).padStart(5, '0')}`,
    barcode: inStoreBarcode(serial),
    name: range.category === 'frame' ? `${brand} ${name}` : name,
    brand,
  };
  return {
    id: books.idAt(calendar.opening),
    shop_id,
    ...labels,
    ...itemKeys(labels),
    ...PLAIN_GOODS,
    category: range.category,
    cost: percentOf(price, chance.between(32, 55)),
    price,
    tax_rate_id: AT_HIGHER_RATE.includes(range.category) ? books.higherRateId : null,
    tax_code: null,
    quantity: 0,
    reorder_level: range.reorderLevel,
    active: 1,
    created_at: calendar.opening.instant,
    ...traits,
  };
}

/** Exactly `count` items, each with its opening stock. */
export function stockShelves(books: Books, count: number): Shelves {
  const shelves: Shelves = new Map();
  let [serial, share] = [0, 0];
  for (const range of PRODUCT_RANGES) {
    const shelf: Stocked[] = [];
    for (share += range.share; serial < Math.round(count * share);) {
      const item = { row: newItem(books, range, ++serial, shelf.length), onShelf: 0 };
      buy(books, item, books.calendar.opening);
      shelf.push(item);
    }
    shelves.set(range.category, shelf);
  }
  return shelves;
}

export function recordMovement(
  books: Books,
  item: Stocked,
  moment: Moment,
  { delta, reason, order_id }: Pick<MovementRow, 'delta' | 'reason' | 'order_id'>,
): void {
  if (item.row.made_to_order) return;
  item.row.quantity += delta;
  // Rows are inserted together, so each needs the columns that a count's movement fills.
  const blanks = { note: null, unit_cost: null, count_id: null };
  const movement = { item_id: item.row.id, delta, reason, order_id, ...blanks };
  books.enter('stock_movements', moment, movement, order_id ? undefined : books.ownerId);
}

function buy(books: Books, item: Stocked, moment: Moment): void {
  const delta = item.row.reorder_level * 2 + books.chance.between(2, 8);
  item.onShelf += delta;
  recordMovement(books, item, moment, { delta, reason: 'purchase', order_id: null });
}

export function sell(
  books: Books,
  item: Stocked,
  qty: number,
  moment: Moment,
  order_id: string,
): void {
  const runsLow = item.onShelf - qty <= item.row.reorder_level;
  if (item.onShelf < qty || (runsLow && moment.daysAgo > DELIVERY_DAYS)) buy(books, item, moment);
  item.onShelf -= qty;
  recordMovement(books, item, moment, { delta: -qty, reason: 'sale', order_id });
}
