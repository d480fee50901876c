import type { CreditNote } from '../books';
import { sumOf } from '../money';
import type { Order } from '../orders';
import { grossOf, type NetAndTax } from '../pricing';
import { present, sums, table, wordsFor, type Reader, type ShopDocument } from './model';
import { partiesOf } from './parties';
import { shownRate, taxName, taxParts, taxTable, withTaxNamesOf } from './taxes';

/** One that raises the amount is a debit note. */
export function noteTitle(reader: Reader, { total }: CreditNote): string {
  return wordsFor(reader)(total < 0 ? 'doc_debit_note' : 'doc_credit_note');
}

/** It gives the kind of change, and never the reason that staff typed. Its total is positive. */
export function creditNote(today: Reader, order: Order, note: CreditNote): ShopDocument {
  const reader = withTaxNamesOf(order, today);
  const word = wordsFor(reader);
  const isDebit = note.total < 0;
  const signed = (figure: number): number => (isDebit ? 0 - figure : figure);
  const turned = <Part extends NetAndTax>(part: Part): Part => ({
    ...part,
    net: signed(part.net),
    tax: signed(part.tax),
  });
  const taxes = note.taxes.map(turned);
  const { facts, ...parties } = partiesOf(reader, order);
  const lines = table({
    columns: [
      { heading: word('doc_description') },
      { heading: word('doc_details'), kind: 'aside' },
      { heading: word('doc_tax_code'), optional: true },
      { heading: word('doc_qty'), kind: 'figure', optional: true },
      { heading: word('doc_net'), kind: 'figure' },
      { heading: taxName(reader), kind: 'figure' },
      { heading: word('doc_amount'), kind: 'figure' },
    ],
    rows: note.lines
      .map(turned)
      .map((line) => [
        line.description,
        line.eye && word(`doc_${line.eye}`),
        line.tax_code,
        signed(line.qty) || null,
        { amount: line.net },
        { figure: shownRate(reader, line.tax_rate) },
        { amount: grossOf(line) },
      ]),
  });
  return {
    title: noteTitle(reader, note),
    reference: note.number,
    ...parties,
    facts: [
      ...facts,
      [word('doc_date'), reader.day(note.day)],
      [word('doc_corrects'), `${order.order_no} · ${reader.day(order.day)}`],
      [word('doc_cause'), word(`doc_cause_${note.cause}`)],
    ],
    blocks: present([
      lines,
      sums([
        { label: word('doc_net'), amount: sumOf(taxes.map(({ net }) => net)) },
        ...taxes.flatMap((atRate) => taxParts(reader, atRate)),
        {
          label: word(isDebit ? 'doc_total_charged' : 'doc_total_credited'),
          amount: signed(note.total),
          strong: true,
        },
      ]),
      taxes.length > 1 && taxTable(reader, taxes),
    ]),
  };
}
