import { sumOf } from '../money';
import type { OrderSummary } from '../orders';
import { present, table, wordsFor, type Reader, type ShopDocument } from './model';

/** What one payer owes, order by order, as it is sent to them. */
export function payerStatement(
  reader: Reader,
  name: string,
  orders: readonly OrderSummary[],
  today: string,
): ShopDocument {
  const word = wordsFor(reader);
  const total = sumOf(orders.map(({ payer_balance }) => payer_balance));
  return {
    title: word('doc_payer_statement'),
    subject: name,
    facts: [
      [word('doc_payer'), name],
      [word('doc_date'), reader.day(today)],
    ],
    blocks: present([
      table({
        columns: [
          { heading: word('doc_date') },
          { heading: word('doc_invoice') },
          { heading: word('doc_customer') },
          { heading: word('doc_payer_reference') },
          { heading: word('doc_balance'), kind: 'figure' },
        ],
        rows: orders.map((order) => [
          reader.day(order.day),
          order.order_no,
          order.customer_name,
          order.payer?.reference ?? null,
          { amount: order.payer_balance },
        ]),
        sums: [word('doc_total'), null, null, null, { amount: total }],
      }),
    ]),
  };
}
