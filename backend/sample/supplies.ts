import type { ItemCategory } from '@optical-shop/domain/items';
import { suggestedQuantity } from '@optical-shop/domain/suppliers';
import { foldedKey } from '../db/searching';
import type { Books } from './books';
import type { Moment } from './calendar';
import { samplePhone } from './people';
import type { Shelves, Stocked } from './stock';

/** Invented. The first has an order open. */
const SUPPLIERS: [name: string, ItemCategory[]][] = [
  ['Harbour Lens Supply', ['lens', 'contact_lens', 'solution']],
  ['Northgate Eyewear', ['frame', 'accessory']],
];
const MOST_LINES = 12;

/** Comes after the trade, since it orders what is low by now and counts what is left. */
export function addSupplies(books: Books, shelves: Shelves): void {
  const now = books.calendar.momentOn(0, 1) as Moment;
  SUPPLIERS.forEach(([name, categories], index) => {
    const id = books.idAt(now);
    const contact = {
      phone: samplePhone(999_990 + index),
      email: `orders@supplier${index}.example`,
    };
    books.add('suppliers', {
      id,
      shop_id: books.shop_id,
      name,
      name_key: foldedKey(name),
      ...contact,
    });
    const items = categories.flatMap((category) => shelves.get(category) ?? []);
    for (const { row } of items) row.supplier_id = id;
    if (index === 0) orderGoods(books, id, items, now);
  });
  countAccessories(books, (shelves.get('accessory') ?? []).slice(0, MOST_LINES), now);
}

function orderGoods(books: Books, supplier_id: string, items: Stocked[], now: Moment): void {
  const order = { number: 1, supplier_id, day: now.day, status: 'open', note: null } as const;
  const stocked = items.filter(({ row }) => !row.made_to_order);
  const low = stocked.filter(({ row }) => row.quantity <= row.reorder_level);
  const wanted = (low.length > 0 ? low : stocked).slice(0, MOST_LINES / 2);
  if (wanted.length === 0) return;
  const { id, shop_id } = books.enter('supplier_orders', now, order, books.ownerId);
  wanted.forEach(({ row }, position) => {
    row.on_order = Math.max(suggestedQuantity(row, 4), 2);
    const line = { item_id: row.id, qty: row.on_order, unit_cost: row.cost, received: 0 };
    books.add('supplier_order_lines', { shop_id, supplier_order_id: id, position, ...line });
  });
}

/** Every third item is one short. */
function countAccessories(books: Books, items: Stocked[], now: Moment): void {
  const over = { status: 'finished', finished_at: now.instant } as const;
  const count = { category: 'accessory', uncounted_are_gone: 0, ...over } as const;
  const { id: count_id, shop_id } = books.enter('stock_counts', now, count, books.ownerId);
  items.forEach(({ row }, index) => {
    const [item_id, expected, unit_cost] = [row.id, row.quantity, row.cost];
    const delta = index % 3 === 0 && expected > 0 ? -1 : 0;
    row.quantity += delta;
    const line = { item_id, expected, counted: row.quantity, booked: delta, unit_cost };
    books.add('counted_items', { shop_id, count_id, entry_id: books.idAt(now), ...line });
    if (delta === 0) return;
    const movement = { item_id, delta, order_id: null, note: null, unit_cost, count_id };
    books.enter('stock_movements', now, { ...movement, reason: 'adjustment' }, books.ownerId);
  });
}
