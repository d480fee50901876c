import { addDays } from '@optical-shop/domain/days';
import { percentOf, sumOf } from '@optical-shop/domain/money';
import { lineTotal, netLineTotals, orderTotals } from '@optical-shop/domain/totals';
import { orderNoOf } from '@optical-shop/domain/shops';
import type { LineRow, OrderRow } from '../orders/tables';
import type { Basket } from './baskets';
import type { Books } from './books';
import type { Moment } from './calendar';
import { sell, type Stocked } from './stock';

export const TERMS = { tax_rate: 13.5, invoice_prefix: 'INV-' };

const LAB_NOTES = [
  'Thin edges, please.',
  'Needed before a trip abroad.',
  'Adjust the temples on collection.',
];

export interface Sale {
  order: OrderRow;
  lines: { row: LineRow; item: Stocked | null }[];
  moment: Moment;
  daysToMake: number;
}

/** A pending, unpaid order with its lines and their stock movements. */
export function takeOrder(
  books: Books,
  number: number,
  customer_id: string,
  basket: Basket,
  moment: Moment,
): Sale {
  const { chance } = books;
  const { examination, daysToMake } = basket;
  const percentOff = chance.happens(0.2) ? chance.pick([5, 10, 15]) : 0;
  const discount = percentOf(sumOf(basket.lines.map(lineTotal)), percentOff);
  const totals = orderTotals(basket.lines, discount, TERMS.tax_rate);
  const goesToLab = basket.lines.some(({ eye }) => eye);
  const height = goesToLab ? chance.between(18, 24) : null;

  const order = books.enter('orders', moment, {
    number,
    order_no: orderNoOf(TERMS.invoice_prefix, number),
    status: 'pending',
    segment: 'pending',
    customer_id,
    doctor_id: examination?.doctor?.id ?? null,
    commission_pct: examination?.doctor?.commission_pct ?? 0,
    day: moment.day,
    due_date: addDays(moment.day, daysToMake),
    tax_rate: TERMS.tax_rate,
    paid: 0,
    returned: 0,
    refunded: 0,
    balance: totals.total,
    refund_due: 0,
    version: 1,
    prescription_id: examination?.id ?? null,
    prescription_changed: 0,
    prescription: examination ? JSON.stringify(examination.values) : null,
    notes: goesToLab && chance.happens(0.08) ? chance.pick(LAB_NOTES) : null,
    r_fitting_height: height,
    l_fitting_height: height,
    remake_of: null,
    remake_reason: null,
    completed_at: null,
    ...totals,
  });

  const netTotals = netLineTotals(basket.lines, totals);
  const lines = basket.lines.map((line, position) => {
    const { item, description, qty, unit_price, eye } = line;
    const row: LineRow = {
      id: books.idAt(moment),
      shop_id: order.shop_id,
      order_id: order.id,
      position,
      item_id: item?.row.id ?? null,
      description,
      qty,
      unit_price,
      line_total: lineTotal(line),
      net_total: netTotals[position] ?? 0,
      unit_cost: item?.row.cost ?? 0,
      eye,
      returned_qty: 0,
      sold_on: order.day,
    };
    books.add('order_lines', row);
    if (item) sell(books, item, qty, moment, order.id);
    return { row, item };
  });
  return { order, lines, moment, daysToMake };
}
