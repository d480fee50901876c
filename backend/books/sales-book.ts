import { dayRangeSchema, type DayRange } from '@optical-shop/domain/reports';
import { sql } from 'kysely';
import { CSV_BATCH } from '../http/csv';
import { exportRoute } from '../http/export-route';
import type { Scope } from '../http/scope';
import { noteNoOf } from './credit-notes';

interface Row {
  day: string;
  kind: 'invoice' | 'credit_note' | 'debit_note' | 'return';
  order_no: string;
  note_number: number | null;
  customer: string;
  tax_id: string | null;
  rate: number;
  net: number;
  tax: number;
}

/**
 * A row for each invoice or note and rate. A return from before there were notes stands under its
 * invoice's number, and an invoice that comes to nothing has a row of zeros, so no number is missing.
 */
function rowsOf({ db, shop }: Scope, { from, to }: DayRange): AsyncIterable<Row> {
  const rows = sql<Row>`(with documents as (
    select posting.day, posting.order_id, notes.number as note_number, tax_rate as rate,
      case
        when posting.kind = 'order' then 'invoice'
        when notes.id is null then 'return'
        when notes.total < 0 then 'debit_note'
        else 'credit_note'
      end as kind,
      net, tax
    from sums_by_order as posting
    join book_entries as entries on entries.posting_id = posting.posting_id
    left join credit_notes as notes on notes.id = posting.posting_id
    where posting.shop_id = ${shop.id} and posting.day between ${from} and ${to}
      and posting.position = 0
  ), by_rate as (
    select day, order_id, note_number, kind, rate, sum(net) as net, sum(tax) as tax
    from documents
    group by day, order_id, note_number, kind, rate
    having sum(net) <> 0 or sum(tax) <> 0
    union all
    select day, id, null, 'invoice', tax_rate, 0, 0 from orders
    where shop_id = ${shop.id} and day between ${from} and ${to} and 0 = (
      select coalesce(sum(amount), 0) from sums_by_order
      where order_id = orders.id and kind = 'order'
    )
  )
  select by_rate.*, number, order_no, buyer_name as customer, buyer_tax_id as tax_id
  from by_rate join orders on orders.id = order_id)`;
  return db
    .selectFrom(rows.as('book'))
    .selectAll()
    .orderBy(sql`day, coalesce(note_number, 0), number, kind, rate`)
    .stream(CSV_BATCH);
}

async function* numbered(
  rows: AsyncIterable<Row>,
): AsyncGenerator<Row & { number: string; total: number }> {
  for await (const row of rows) {
    const number = row.note_number === null ? row.order_no : noteNoOf(row.note_number);
    yield Object.assign(row, { number, total: row.net + row.tax });
  }
}

export const salesBookRoute = exportRoute({
  url: '/exports/sales-book',
  summary: 'Download a range’s invoices and credit notes as CSV, by tax rate',
  query: dayRangeSchema,
  fileName: ({ from, to }) => `sales-book-${from}-${to}`,
  records: (scope, range: DayRange) => numbered(rowsOf(scope, range)),
  columns: {
    day: 'plain',
    number: 'plain',
    kind: 'plain',
    customer: 'plain',
    tax_id: 'plain',
    rate: 'plain',
    net: 'amount',
    tax: 'amount',
    total: 'amount',
  },
});
