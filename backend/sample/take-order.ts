import { addDays } from '@optical-shop/domain/days';
import { percentOf } from '@optical-shop/domain/money';
import { pairSchema, type Pair } from '@optical-shop/domain/pairs';
import { priceOrder, subtotalOf } from '@optical-shop/domain/pricing';
import { lineTotal } from '@optical-shop/domain/totals';
import { orderNoOf } from '@optical-shop/domain/shops';
import { STANDARD_RATE } from '@optical-shop/domain/tax-rates';
import type { CountedLine } from '../books/posting';
import type { CustomerRow } from '../customers/tables';
import { pairColumns } from '../orders/pairs';
import { partyColumns } from '../orders/parties';
import { payerColumns } from '../orders/payer';
import type { LineRow, OrderRow } from '../orders/tables';
import type { Basket } from './baskets';
import type { Books } from './books';
import type { Moment } from './calendar';
import { sell, type Stocked } from './stock';
import { HIGHER_RATE, TERMS } from './terms';

const LAB_NOTES = [
  'Thin edges, please.',
  'Needed before a trip abroad.',
  'Adjust the temples on collection.',
];

export interface Sale {
  order: OrderRow;
  pairs: Pair[];
  lines: { row: LineRow; item: Stocked | null }[];
  /** What the books hold of it so far. */
  counted: CountedLine[];
  moment: Moment;
  daysToMake: number;
}

/** A pending, unpaid order with its lines and their stock movements. */
export function takeOrder(
  books: Books,
  number: number,
  customer: CustomerRow,
  basket: Basket,
  moment: Moment,
): Sale {
  const { chance } = books;
  const { examination, contacts, daysToMake } = basket;
  const percentOff = chance.happens(0.2) ? chance.pick([5, 10, 15]) : 0;
  const rates = [
    { id: STANDARD_RATE, rate: TERMS.tax_rate },
    { id: books.higherRateId, rate: HIGHER_RATE.rate },
  ];
  const rated = basket.lines.map((line) => ({
    discount:
      line.item?.row.category === 'frame' && chance.happens(0.1)
        ? percentOf(lineTotal(line), 25)
        : 0,
    tax_rate: line.item?.row.tax_rate_id ? HIGHER_RATE.rate : TERMS.tax_rate,
    ...line,
  }));
  const {
    lines: priced,
    taxes,
    ...totals
  } = priceOrder({
    lines: rated,
    discount: percentOf(subtotalOf(rated), percentOff),
    prices_include_tax: true,
  });
  const pairs = (basket.pairs ?? []).map((pair) =>
    pairSchema.parse({ id: books.idAt(moment), ...pair }),
  );
  const goesToLab = pairs.length > 0;
  const glasses = goesToLab ? examination : undefined;

  const order = books.enter('orders', moment, {
    number,
    order_no: orderNoOf(TERMS.invoice_prefix, number),
    status: 'pending',
    segment: 'pending',
    customer_id: customer.id,
    ...partyColumns(TERMS, customer),
    doctor_id: examination?.doctor?.id ?? null,
    commission_pct: examination?.doctor?.commission_pct ?? 0,
    day: moment.day,
    due_date: addDays(moment.day, daysToMake),
    prices_include_tax: TERMS.prices_include_tax,
    tax_rate: TERMS.tax_rate,
    tax_rates: JSON.stringify(rates.filter(({ rate }) => taxes.some((at) => at.rate === rate))),
    paid: 0,
    returned: 0,
    refunded: 0,
    balance: totals.total,
    refund_due: 0,
    ...payerColumns(null),
    payer_paid: 0,
    payer_balance: 0,
    customer_balance: totals.total,
    issued: null,
    version: 1,
    prescription_id: glasses?.id ?? null,
    prescription_changed: 0,
    contact_prescription_id: contacts?.id ?? null,
    contact_prescription: contacts ? JSON.stringify(contacts.values) : null,
    contact_prescription_changed: 0,
    prescription_tax_rate_id: TERMS.prescription_tax_rate_id,
    ...pairColumns(pairs),
    shop_note: goesToLab && chance.happens(0.06) ? 'Call before five; works nights.' : null,
    prescription: glasses ? JSON.stringify(glasses.values) : null,
    notes: goesToLab && chance.happens(0.08) ? chance.pick(LAB_NOTES) : null,
    r_fitting_height: pairs[0]?.r_fitting_height ?? null,
    l_fitting_height: pairs[0]?.l_fitting_height ?? null,
    remake_of: null,
    remake_reason: null,
    remake_pair: null,
    ready_at: null,
    told_at: null,
    completed_at: null,
    ...totals,
  });

  const lines = priced.map(({ item, ...line }, position) => {
    const item_tax_rate_id = item?.row.tax_rate_id ?? null;
    const row: LineRow = {
      id: books.idAt(moment),
      shop_id: order.shop_id,
      order_id: order.id,
      position,
      item_id: item?.row.id ?? null,
      tax_rate_id: line.pair === null ? item_tax_rate_id : TERMS.prescription_tax_rate_id,
      tax_rate_chosen: 0,
      item_tax_rate_id,
      tax_code: null,
      made_to_order: item?.row.made_to_order ?? 0,
      unit_cost: item?.row.cost ?? 0,
      ...line,
      returned_qty: 0,
      restocked_qty: 0,
      returned_net: 0,
      returned_tax: 0,
    };
    books.add('order_lines', row);
    if (item) sell(books, item, row.qty, moment, order.id);
    return { row, item };
  });
  return { order, pairs, lines, counted: [], moment, daysToMake };
}
