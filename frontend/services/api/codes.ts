import type { Page } from '@optical-shop/domain/fields';
import { LONGEST_CODE, type Item } from '@optical-shop/domain/items';
import type { OrderSummary } from '@optical-shop/domain/orders';
import { readTicketCode } from '@optical-shop/domain/ticket-codes';
import { api } from './client';
import { fetchItemByCode } from './inventory';

const LONGEST_ORDER_NO = 30;

export type Meaning =
  | { kind: 'item'; item: Item }
  | { kind: 'order'; orderId: string; pair: number | null }
  | { kind: 'unknown' };

/** An item's barcode or SKU, or else the order number on a ticket. */
export async function meaningOf(code: string): Promise<Meaning> {
  if (code.length > LONGEST_CODE || code.includes('\0')) return { kind: 'unknown' };
  const item = await fetchItemByCode(code);
  if (item) return { kind: 'item', item };
  const { order_no, pair } = readTicketCode(code);
  if (order_no.length > LONGEST_ORDER_NO) return { kind: 'unknown' };
  const [order] = (await api.get<Page<OrderSummary>>('/orders', { order_no })).items;
  return order ? { kind: 'order', orderId: order.id, pair } : { kind: 'unknown' };
}
