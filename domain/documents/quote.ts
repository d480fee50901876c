import type { Quote } from '../quotes';
import { linesTable, saleSums, taxesByRate } from './invoice';
import { present, sums, wordsFor, type Reader, type ShopDocument } from './model';

/** The customer's copy, without the staff's notes. Several pairs are listed apart. */
export function quoteSheet(reader: Reader, quote: Quote): ShopDocument {
  const word = wordsFor(reader);
  const validUntil = reader.day(quote.valid_until);
  const lines = quote.lines.map((line) => ({
    ...line,
    part:
      quote.pairs.length > 1 && line.pair !== null
        ? `${word('doc_pair')} ${line.pair + 1}`
        : undefined,
  }));
  return {
    title: word('doc_quote'),
    reference: quote.quote_no,
    subject: quote.customer_name,
    facts: [
      [word('doc_customer'), quote.customer_name],
      [word('doc_phone'), quote.customer_phone],
      [word('doc_date'), reader.day(quote.day)],
      [word('doc_valid_until'), validUntil],
    ],
    blocks: present([
      linesTable(reader, lines),
      sums(saleSums(reader, quote, quote)),
      taxesByRate(reader, quote),
      {
        kind: 'text',
        paragraphs: [word('doc_not_an_invoice', { day: validUntil })],
        look: 'small',
      },
    ]),
  };
}
