import type { Quote } from '@optical-shop/domain/quotes';
import { contentsOf } from './draft';
import type { Draft } from './schema';

/** `prices` holds today's price for each line of a quote that has lapsed, where there is one. */
export function fromQuote(quote: Quote, blank: Draft, prices: (number | undefined)[] = []): Draft {
  const { id, quote_no, version, total, valid_until } = quote;
  const pairs = quote.pairs.map((pair) => ({ ...pair, id: null }));
  const contents = contentsOf({ ...quote, pairs, due_date: blank.due_date });
  const changes = quote.lines.flatMap(({ description, unit_price: was }, at) => {
    const now = prices[at] ?? was;
    return now === was ? [] : { description, was, now };
  });
  return {
    ...blank,
    ...contents,
    lines: contents.lines.map((line, at) => ({
      ...line,
      unit_price: prices[at] ?? line.unit_price,
    })),
    customer: { id: quote.customer_id, name: quote.customer_name },
    // A quote is often asked for before the eye test.
    awaits_prescription: quote.prescription_id === null,
    awaits_contact_prescription: quote.contact_prescription_id === null,
    quote: { id, quote_no, version, total, valid_until, changes, repriced: prices.length > 0 },
  };
}
