import { percentOf } from '@optical-shop/domain/money';
import { priceOrder } from '@optical-shop/domain/pricing';
import { issuedCopy } from '../orders/edit-order';
import { presentLine } from '../orders/present';
import type { Books } from './books';
import type { Moment } from './calendar';
import { happen } from './lab-life';
import { post } from './postings';
import type { Sale } from './take-order';

/** On a later day the customer remembers a voucher, so the order is edited and gets a credit note. */
export function grantLateDiscount(books: Books, sale: Sale, moment: Moment): void {
  const { order } = sale;
  const { lines, discount, tax, total } = priceOrder({
    lines: sale.lines.map(({ row }) => row),
    discount: order.discount + percentOf(order.total, 5),
    prices_include_tax: true,
  });
  if (total < order.paid + order.payer_amount) return;
  const sold = sale.lines.map(({ row, item }) => presentLine(row, item?.row));
  order.issued = issuedCopy(moment.day, order, sold);
  happen(books, order, moment, {
    kind: 'edited',
    old_total: order.total,
    new_total: total,
    changes: [{ what: 'discount', before: order.discount, after: discount }],
  });
  Object.assign(order, { discount, tax, total, version: order.version + 1 });
  sale.lines.forEach(({ row }, position) => Object.assign(row, lines[position]));
  post(books, sale, moment, { kind: 'edit' });
}
