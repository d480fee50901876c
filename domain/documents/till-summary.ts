import { methodName } from '../payments';
import type { Closing } from '../till';
import {
  paragraphs,
  present,
  sums,
  table,
  wordsFor,
  type Reader,
  type ShopDocument,
} from './model';

/** A count as it was made. `countedAt` is its instant as the reader writes it. */
export function tillSummary(reader: Reader, closing: Closing, countedAt: string): ShopDocument {
  const word = wordsFor(reader);
  const nameOf = methodName.bind(null, reader.shop, reader.language);
  // Without refunds, one figure says it all.
  const hasRefunds = closing.refunded !== 0;
  const headings = hasRefunds
    ? (['doc_collected', 'doc_refunded', 'doc_total'] as const)
    : (['doc_collected'] as const);
  const figures = ({
    collected,
    refunded,
    net,
  }: Pick<Closing, 'collected' | 'refunded' | 'net'>): { amount: number }[] =>
    (hasRefunds ? [collected, 0 - refunded, net] : [collected]).map((amount) => ({ amount }));
  const cash = closing.methods.find(({ method }) => method === 'cash');
  const { changed_since, changes, cash_in, cash_out, difference } = closing;
  const verdict = difference > 0 ? 'doc_over' : difference < 0 ? 'doc_short' : 'doc_difference';
  return {
    title: word('doc_till_summary'),
    reference: reader.day(closing.day),
    facts: [[word('doc_counted_by'), `${closing.created_by_name}, ${countedAt}`]],
    blocks: present([
      table({
        columns: [
          { heading: word('doc_method') },
          ...headings.map((key) => ({ heading: word(key), kind: 'figure' as const })),
        ],
        rows: closing.methods.map((row) => [nameOf(row.method), ...figures(row)]),
        sums: [word('doc_total'), ...figures(closing)],
      }),
      sums([
        { label: word('doc_float'), amount: closing.float },
        { label: nameOf('cash'), amount: cash?.net ?? 0 },
        cash_in > 0 && { label: word('doc_cash_in'), amount: cash_in },
        cash_out > 0 && { label: word('doc_cash_out'), amount: -cash_out },
        { label: word('doc_expected'), amount: closing.expected, strong: true },
        { label: word('doc_counted'), amount: closing.counted },
        { label: word(verdict), amount: Math.abs(difference), strong: true },
      ]),
      table({
        title: word('doc_pieces'),
        columns: [
          { heading: word('doc_piece'), kind: 'figure', onRoll: '' },
          { heading: word('doc_qty'), kind: 'figure', onRoll: '×' },
          { heading: word('doc_amount'), kind: 'figure' },
        ],
        rows: closing.pieces.map(({ value, count }) => [
          { amount: value },
          count,
          { amount: value * count },
        ]),
      }),
      table({
        title: word('doc_changed_since'),
        columns: [{ heading: word('doc_entry') }, { heading: word('doc_amount'), kind: 'figure' }],
        rows: present([
          ...changes.map(({ method, amount }) => [nameOf(method), { amount }]),
          changed_since !== 0 && [word('doc_expected'), { amount: changed_since }],
        ]),
      }),
      paragraphs(word('doc_notes'), [closing.note]),
    ]),
  };
}
