import { MAX_STOCK } from '@optical-shop/domain/items';
import { MAX_AMOUNT } from '@optical-shop/domain/money';
import { invalidField, Refusal } from '../http/refusal';
import type { ItemRow } from './tables';

/** Keeps an item's stock value exact, and the sum of all within what a database can add up. */
export function refuseOverstock(
  field: string,
  { name: item, quantity, cost }: Pick<ItemRow, 'name' | 'quantity' | 'cost'>,
): void {
  if (quantity > MAX_STOCK)
    throw invalidField(field, { key: 'too_much_stock', values: { item, limit: MAX_STOCK } });
  if (quantity * cost > MAX_AMOUNT)
    throw invalidField(field, { key: 'stock_value_too_large', values: { item } });
}

export function refuseMadeToOrder({ id, name, made_to_order }: ItemRow): void {
  if (made_to_order)
    throw new Refusal(409, 'made_to_order', { values: { item: name }, details: { item_id: id } });
}
