import type { CreditNote, EntryKind } from '@optical-shop/domain/books';
import { creditTotal } from '@optical-shop/domain/credits';
import { labStageOf } from '@optical-shop/domain/lab';
import { grossOf, taxesOf } from '@optical-shop/domain/pricing';
import { pairsOf } from '../orders/pairs';
import type { LineRow, OrderRow } from '../orders/tables';
import type { CreditNoteRow, EntryRow, Figures, Headings } from './tables';

/** What a line counts for, with the words by which a credit note names it. */
export interface CountedLine extends Headings, Figures {
  wording: Pick<LineRow, 'description' | 'eye' | 'tax_code'>;
}

export interface Posting {
  entries: EntryRow[];
  /** Its credit note, if it gets one, still without a number and an author. */
  note: Pick<CreditNoteRow, 'order_id' | 'day' | 'cause' | 'total' | 'lines'> | null;
}

const FIGURES = ['orders', 'units', 'net', 'tax', 'cost', 'discount'] as const;
const NOTHING = { orders: 0, units: 0, net: 0, tax: 0, cost: 0, discount: 0 };

/** What an order counts for as it stands. Goods that are not back on the shelf keep their cost. */
export function countedLines(order: OrderRow, lines: readonly LineRow[]): CountedLine[] {
  if (order.status !== 'cancelled') return lines.map((line) => countedLine(order, line));
  // The lab is paid for what it was sent, whatever becomes of the order.
  const sent = pairsOf(order).map((pair) => labStageOf(pair) !== 'to_send');
  return lines
    .filter(({ made_to_order, pair }) => made_to_order && pair !== null && sent[pair])
    .map((line) => ({ ...countedLine(order, line), ...NOTHING, cost: line.qty * line.unit_cost }));
}

function countedLine(order: OrderRow, line: LineRow): CountedLine {
  return {
    wording: { description: line.description, eye: line.eye, tax_code: line.tax_code },
    item_id: line.item_id,
    tax_rate: line.tax_rate,
    doctor_id: order.doctor_id,
    commission_pct: order.commission_pct,
    orders: line.position === 0 ? 1 : 0,
    units: line.qty - line.returned_qty,
    net: line.net - line.returned_net,
    tax: line.tax - line.returned_tax,
    cost: (line.qty - line.restocked_qty) * line.unit_cost,
    discount: line.qty * line.unit_price - (order.prices_include_tax ? grossOf(line) : line.net),
  };
}

/** `after` less `before`, for each group of lines with the same key, unless nothing is left. */
function difference(
  before: readonly CountedLine[],
  after: readonly CountedLine[],
  keyOf: (line: CountedLine) => string,
): CountedLine[] {
  const groups = new Map<string, CountedLine>();
  function add(line: CountedLine, sign: number): void {
    const key = keyOf(line);
    const group = groups.get(key) ?? { ...line, ...NOTHING };
    for (const figure of FIGURES) group[figure] += sign * line[figure];
    groups.set(key, group);
  }
  for (const line of before) add(line, -1);
  for (const line of after) add(line, 1);
  return [...groups.values()].filter((group) => FIGURES.some((figure) => group[figure] !== 0));
}

// An edit writes an order's lines anew, so a line is known by what it sells, and not by its id.
const byGoods = ({ item_id, tax_rate, wording }: CountedLine): string =>
  `${item_id} ${tax_rate} ${wording.eye} ${wording.description}`;
const byReferralAndGoods = (line: CountedLine): string =>
  `${line.doctor_id} ${line.commission_pct} ${byGoods(line)}`;

export interface Occasion {
  id: string;
  kind: EntryKind;
  day: string;
}

/** The one way that entries and credit notes are made: from an order before and after a change. */
export function postingOf(
  order: OrderRow,
  { id, kind, day }: Occasion,
  before: readonly CountedLine[],
  after: readonly CountedLine[],
): Posting {
  const entries = difference(before, after, byReferralAndGoods).map(
    ({ wording: _, ...line }, position) => ({
      posting_id: id,
      position,
      shop_id: order.shop_id,
      order_id: order.id,
      order_day: order.day,
      day,
      kind,
      ...line,
    }),
  );
  // Until its day is over, an invoice itself changes.
  const changesInvoice = (kind === 'edit' || kind === 'cancel') && day === order.day;
  if (kind === 'order' || kind === 'commission' || changesInvoice) return { entries, note: null };

  const lines = noteLines(before, after);
  if (taxesOf(lines).every(({ net, tax }) => net === 0 && tax === 0))
    return { entries, note: null };
  const total = creditTotal(lines);
  return {
    entries,
    note: { order_id: order.id, day, cause: kind, total, lines: JSON.stringify(lines) },
  };
}

/** What comes off is positive on a credit note. */
function noteLines(
  before: readonly CountedLine[],
  after: readonly CountedLine[],
): CreditNote['lines'] {
  return difference(after, before, byGoods)
    .filter(({ units, net, tax }) => units !== 0 || net !== 0 || tax !== 0)
    .map(({ wording, units, tax_rate, net, tax }) => ({
      ...wording,
      qty: units,
      tax_rate,
      net,
      tax,
    }));
}
