import type { Order, OrderLine } from '../orders';
import type { Refund } from '../payments';
import {
  present,
  sums,
  table,
  warning,
  wordsFor,
  type Block,
  type Reader,
  type ShopDocument,
} from './model';
import { partiesOf } from './parties';
import { prescriptionTable } from './prescription';
import { shownRate, taxName, taxParts, taxTable } from './taxes';

/** The customer's copy: it has no notes, no reasons, no voided payments and no commission. */
export function invoice(reader: Reader, order: Order): ShopDocument {
  const word = wordsFor(reader);
  const { prescription } = order;
  const { facts, ...parties } = partiesOf(reader, order);
  const footer = reader.shop.invoice_footer;
  return {
    title: word('doc_invoice'),
    reference: order.order_no,
    ...parties,
    facts: [
      ...facts,
      [word('doc_phone'), order.customer_phone],
      [word('doc_date'), reader.day(order.day)],
      [word('doc_due_date'), reader.day(order.due_date)],
      [word('doc_remake_of'), order.remake?.order_no],
    ],
    blocks: present([
      order.status === 'cancelled' && warning(word('doc_was_cancelled')),
      linesTable(reader, order.lines),
      totals(reader, order),
      order.tax > 0 && taxTable(reader, order.taxes),
      history(reader, order),
      prescription && prescriptionTable(reader, prescription, { title: word('doc_prescription') }),
      footer && { kind: 'text', paragraphs: [footer], look: 'small' },
    ]),
  };
}

function linesTable(reader: Reader, lines: OrderLine[]): Block | null {
  const word = wordsFor(reader);
  const hasSeveralRates = new Set(lines.map((line) => line.tax_rate)).size > 1;
  return table({
    columns: [
      { heading: word('doc_description') },
      { heading: word('doc_details'), kind: 'aside' },
      { heading: word('doc_tax_code'), optional: true },
      { heading: word('doc_qty'), kind: 'figure', onRoll: '' },
      { heading: word('doc_unit_price'), kind: 'figure', onRoll: '×' },
      { heading: word('doc_discount'), kind: 'figure', optional: true },
      { heading: taxName(reader), kind: 'figure', optional: true },
      { heading: word('doc_amount'), kind: 'figure' },
    ],
    rows: lines.map((line) => [
      line.description,
      present([line.eye && word(`doc_${line.eye}`), line.sku]).join(' · '),
      line.tax_code,
      line.qty,
      { amount: line.unit_price },
      line.discount > 0 ? { amount: -line.discount } : null,
      hasSeveralRates ? { figure: shownRate(reader, line.tax_rate) } : null,
      { amount: line.line_total },
    ]),
  });
}

function totals(reader: Reader, order: Order): Block {
  const word = wordsFor(reader);
  const takenOff = order.status === 'cancelled' ? order.total : order.returned;
  return sums([
    { label: word('doc_subtotal'), amount: order.subtotal },
    order.discount > 0 && { label: word('doc_discount'), amount: -order.discount },
    ...(order.prices_include_tax ? [] : order.taxes.flatMap((atRate) => taxParts(reader, atRate))),
    { label: word('doc_total'), amount: order.total, strong: true },
    takenOff > 0 && {
      label: word(order.status === 'cancelled' ? 'doc_cancelled' : 'doc_returned'),
      amount: -takenOff,
    },
    takenOff > 0 && { label: word('doc_present_total'), amount: order.total - takenOff },
    order.paid > 0 && { label: word('doc_paid'), amount: order.paid },
    order.refunded > 0 && { label: word('doc_refunded'), amount: -order.refunded },
    order.refund_due > 0
      ? { label: word('doc_refund_due'), amount: order.refund_due, strong: true }
      : { label: word('doc_balance'), amount: order.balance, strong: true },
  ]);
}

function history(reader: Reader, order: Order): Block | null {
  const word = wordsFor(reader);
  const money = (kind: 'payment' | 'refund') => (entry: Refund) => ({
    at: entry.paid_at + entry.created_at,
    cells: [
      reader.day(entry.paid_at),
      word(`doc_${kind}`),
      word(`doc_${entry.method}`),
      { amount: kind === 'refund' ? -entry.amount : entry.amount },
    ],
  });
  const nameOf = (id: string): string | undefined =>
    order.lines.find((line) => line.id === id)?.description;
  const entries = [
    ...order.payments.filter(({ voided_at }) => !voided_at).map(money('payment')),
    ...order.returns.map(({ day, created_at, lines, amount }) => ({
      at: day + created_at,
      cells: [
        reader.day(day),
        word('doc_return'),
        lines.map(({ line_id, qty }) => `${qty} × ${nameOf(line_id)}`).join('\n'),
        { amount: -amount },
      ],
    })),
    ...order.refunds.map(money('refund')),
  ];
  return table({
    title: word(order.returns.length > 0 ? 'doc_payments_and_returns' : 'doc_payments'),
    columns: [
      { heading: word('doc_date') },
      { heading: word('doc_entry') },
      { heading: word('doc_details') },
      { heading: word('doc_amount'), kind: 'figure' },
    ],
    rows: entries.sort((one, other) => (one.at < other.at ? -1 : 1)).map(({ cells }) => cells),
  });
}
