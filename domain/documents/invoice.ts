import { sumOf } from '../money';
import type { Order } from '../orders';
import { methodName, type Payment, type Refund } from '../payments';
import { refundShares } from '../totals';
import { noteTitle } from './credit-note';
import {
  present,
  sums,
  table,
  warning,
  wordsFor,
  type Block,
  type Reader,
  type ShopDocument,
  type Sum,
} from './model';
import { partiesOf } from './parties';
import { prescriptionTable } from './prescription';
import { shownRate, taxName, taxParts, taxTable, withTaxNamesOf } from './taxes';

type Sale = NonNullable<Order['issued']>;

/**
 * The sale as it was issued, then what changed it since, then where the order stands. It is the
 * customer's copy, so it has none of the staff's notes or reasons, and no voided payments.
 */
export function invoice(today: Reader, order: Order): ShopDocument {
  const reader = withTaxNamesOf(order, today);
  const word = wordsFor(reader);
  const { prescription, contact_prescription: contacts } = order;
  const { facts, ...parties } = partiesOf(reader, order);
  const footer = reader.shop.invoice_footer;
  const sale = order.issued ?? order;
  const [sold, standing] = [saleSums(reader, order, sale), standingSums(reader, order, sale)];
  const byRate = taxesByRate(reader, sale);
  const changes = changesTable(reader, order);
  return {
    title: word('doc_invoice'),
    reference: order.order_no,
    ...parties,
    facts: [
      ...facts,
      [word('doc_phone'), order.customer_phone],
      [word('doc_date'), reader.day(order.day)],
      [word('doc_due_date'), order.walk_in ? null : reader.day(order.due_date)],
      [word('doc_payer'), order.payer?.name],
      [word('doc_payer_reference'), order.payer?.reference],
      [word('doc_remake_of'), order.remake?.order_no],
    ],
    blocks: present([
      order.status === 'cancelled' && warning(word('doc_was_cancelled')),
      linesTable(reader, sale.lines),
      ...(changes
        ? [sums(sold), byRate, changes, sums(standing)]
        : [sums([...sold, ...standing]), byRate]),
      paymentsTable(reader, order),
      prescription && prescriptionTable(reader, prescription, { title: word('doc_prescription') }),
      contacts && prescriptionTable(reader, contacts, { title: word('doc_contact_prescription') }),
      footer && { kind: 'text', paragraphs: [footer], look: 'small' },
    ]),
  };
}

export function taxesByRate(reader: Reader, sale: Sale): Block | null {
  // With one rate on top of the subtotal, the sums already say it all.
  const isPlain = sale.taxes.length === 1 && sale.taxes[0]?.net === sale.subtotal;
  return sale.tax > 0 && !isPlain ? taxTable(reader, sale.taxes) : null;
}

/** `part` names what a line belongs to, such as its pair. */
export function linesTable(
  reader: Reader,
  lines: (Sale['lines'][number] & { part?: string })[],
): Block | null {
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
      present([line.part, line.eye && word(`doc_${line.eye}`), line.sku]).join(' · '),
      line.tax_code,
      line.qty,
      { amount: line.unit_price },
      line.discount > 0 ? { amount: -line.discount } : null,
      hasSeveralRates ? { figure: shownRate(reader, line.tax_rate) } : null,
      { amount: line.line_total },
    ]),
  });
}

export function saleSums(
  reader: Reader,
  order: Pick<Order, 'prices_include_tax'>,
  sale: Sale,
): Sum[] {
  const word = wordsFor(reader);
  return present([
    { label: word('doc_subtotal'), amount: sale.subtotal },
    sale.discount > 0 && { label: word('doc_discount'), amount: -sale.discount },
    ...(order.prices_include_tax ? [] : sale.taxes.flatMap((atRate) => taxParts(reader, atRate))),
    { label: word('doc_total'), amount: sale.total, strong: true },
  ]);
}

/** A return from the first release, or of goods that cost nothing, has no credit note. */
function returnsWithoutNote({ returns, credit_notes }: Order): Order['returns'] {
  return returns.filter(
    ({ id, amount, undone_at }) =>
      !credit_notes.some((note) => note.id === id) && (amount > 0 || !undone_at),
  );
}

function changesTable(reader: Reader, order: Order): Block | null {
  const word = wordsFor(reader);
  const goodsOf = ({ lines }: Order['returns'][number]): string =>
    lines
      .map(({ line_id, qty }) => {
        const line = order.lines.find((sold) => sold.id === line_id);
        return `${qty} × ${line?.description}`;
      })
      .join('\n');
  return datedTable(reader, word('doc_changes'), [
    ...returnsWithoutNote(order).map((entry) => ({
      ...entry,
      name: word('doc_return'),
      details: goodsOf(entry),
      amount: 0 - entry.amount,
    })),
    ...order.credit_notes.map((note) => ({
      ...note,
      name: `${noteTitle(reader, note)} ${note.number}`,
      details:
        note.cause === 'return'
          ? note.lines.map(({ qty, description }) => `${qty} × ${description}`).join('\n')
          : word(`doc_cause_${note.cause}`),
      amount: 0 - note.total,
    })),
  ]);
}

function standingSums(reader: Reader, order: Order, sale: Sale): Sum[] {
  const word = wordsFor(reader);
  const isCancelled = order.status === 'cancelled';
  const isChanged = isCancelled || order.returned > 0 || order.credit_notes.length > 0;
  // An order that is cancelled on its own day gets no credit note.
  const unnoted = isCancelled
    ? sale.total - sumOf(order.credit_notes.map(({ total }) => total))
    : 0;
  return present([
    unnoted > 0 && { label: word('doc_cancelled'), amount: -unnoted },
    isChanged && {
      label: word('doc_present_total'),
      amount: isCancelled ? 0 : order.total - order.returned,
    },
    ...(isCancelled ? [] : shareSums(reader, order)),
    order.paid > 0 && { label: word('doc_paid'), amount: order.paid },
    order.refunded > 0 && { label: word('doc_refunded'), amount: -order.refunded },
    order.refund_due > 0
      ? { label: word('doc_refund_due'), amount: order.refund_due, strong: true }
      : { label: word('doc_balance'), amount: order.balance, strong: true },
    ...owedSums(reader, order),
  ]);
}

function shareSums(reader: Reader, { payer, total, returned }: Order): Sum[] {
  if (!payer) return [];
  const word = wordsFor(reader);
  const share = Math.min(payer.amount, total - returned);
  return [
    { label: word('doc_payer_share', { name: payer.name }), amount: share },
    { label: word('doc_customer_share'), amount: total - returned - share },
  ];
}

/** With a payer, whose the balance or the refund is. */
function owedSums(reader: Reader, order: Order): Sum[] {
  if (!order.payer || order.balance + order.refund_due === 0) return [];
  const word = wordsFor(reader);
  const { name } = order.payer;
  if (order.balance > 0) {
    return [
      { label: word('doc_payer_owes', { name }), amount: order.payer_balance },
      { label: word('doc_customer_owes'), amount: order.customer_balance, strong: true },
    ];
  }
  const { payer, customer } = refundShares(order);
  return [
    { label: word('doc_to_payer', { name }), amount: payer },
    { label: word('doc_to_customer'), amount: customer, strong: true },
  ];
}

function paymentsTable(reader: Reader, order: Order): Block | null {
  const word = wordsFor(reader);
  const dated = (kind: 'payment' | 'refund') => (entry: Payment | Refund) => ({
    ...entry,
    day: entry.paid_at,
    name: word(`doc_${kind}`),
    details: present([
      methodName(reader.shop, reader.language, entry.method),
      ('from_payer' in entry ? entry.from_payer : entry.to_payer) && order.payer?.name,
    ]).join(' · '),
    amount: kind === 'refund' ? -entry.amount : entry.amount,
  });
  return datedTable(reader, word('doc_payments'), [
    ...order.payments.filter(({ voided_at }) => !voided_at).map(dated('payment')),
    ...order.refunds.filter(({ voided_at }) => !voided_at).map(dated('refund')),
  ]);
}

type DatedEntry = Record<'day' | 'created_at' | 'name' | 'details', string> & { amount: number };

/** Oldest first. */
function datedTable(reader: Reader, title: string, entries: DatedEntry[]): Block | null {
  const word = wordsFor(reader);
  return table({
    title,
    columns: [
      { heading: word('doc_date') },
      { heading: word('doc_entry') },
      { heading: word('doc_details') },
      { heading: word('doc_amount'), kind: 'figure' },
    ],
    rows: entries
      .sort((one, other) => (one.day + one.created_at < other.day + other.created_at ? -1 : 1))
      .map(({ day, name, details, amount }) => [reader.day(day), name, details, { amount }]),
  });
}
