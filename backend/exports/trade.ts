// The tables of what was sold and paid. A walk-in sale is in each, under the built-in customer.
import type { ExportRange } from '@optical-shop/domain/imports';
import { sql, type Expression } from 'kysely';
import { shownName } from '../db/authors';
import { unindexedShopCheck } from '../db/scoping';
import type { Scope } from '../http/scope';
import { payerOfEntry } from '../payments/takings';
import { columnsOf, keyOf, PHONE, WITH_CONTACT, type Columns, type ExportTable } from './table';

/** A range is found by its index. A whole table is quicker to read in the order of its ids. */
function within(
  { shop }: Scope,
  { from, to }: ExportRange,
  table: string,
  day: string,
): Expression<unknown> {
  if (!from && !to) return unindexedShopCheck(shop.id, `${table}.shop_id`);
  return sql`${sql.ref(`${table}.shop_id`)} = ${shop.id}
    and ${sql.ref(`${table}.${day}`)} between ${from ?? '1900-01-01'} and ${to ?? '2199-12-31'}`;
}

const CUSTOMER: Columns = { customer: ['plain', sql`customers.name`] };
const WITH_CUSTOMER = sql`join customers on customers.id = orders.customer_id`;

export const orders: ExportTable = {
  columns: {
    ...columnsOf('orders', 'plain', ['order_no', 'day', 'status']),
    ...CUSTOMER,
    phone: PHONE,
    doctor: ['plain', sql`doctors.name`],
    due_date: ['plain', 'orders'],
    ...columnsOf('orders', 'amount', ['subtotal', 'discount']),
    tax_rate: ['plain', 'orders'],
    ...columnsOf('orders', 'amount', ['tax', 'total', 'paid', 'returned', 'refunded']),
    ...columnsOf('orders', 'amount', ['balance', 'refund_due']),
    lines: [
      'plain',
      sql`(select string_agg(qty || ' × ' || description, '; ' order by position)
        from order_lines where order_id = orders.id)`,
    ],
    ...columnsOf('orders', 'plain', ['notes', 'payer_name', 'payer_reference']),
    ...columnsOf('orders', 'amount', ['payer_amount', 'payer_balance', 'customer_balance']),
    shop_note: ['plain', 'orders'],
    customer_key: keyOf('customers'),
  },
  sources: (scope, range) => [
    {
      from: sql`from orders ${WITH_CUSTOMER} ${WITH_CONTACT}
        left join doctors on doctors.id = orders.doctor_id
        where ${within(scope, range, 'orders', 'day')} order by orders.id`,
    },
  ],
};

export const orderLines: ExportTable = {
  columns: {
    ...columnsOf('orders', 'plain', ['order_no', 'day', 'status']),
    ...CUSTOMER,
    ...columnsOf('items', 'plain', ['sku', 'category', 'brand']),
    ...columnsOf('lines', 'plain', ['description', 'eye']),
    // As people count them, from 1.
    pair: ['plain', sql`lines.pair + 1`],
    ...columnsOf('lines', 'plain', ['qty', 'returned_qty']),
    ...columnsOf('lines', 'amount', ['unit_price', 'discount', 'line_total', 'net']),
    tax_rate: ['plain', 'lines'],
    ...columnsOf('lines', 'amount', ['tax', 'unit_cost']),
    tax_code: ['plain', 'lines'],
  },
  sources: (scope, range) => [
    {
      from: sql`from orders ${WITH_CUSTOMER}
        join order_lines as lines on lines.order_id = orders.id
        left join inventory_items as items on items.id = lines.item_id
        where ${within(scope, range, 'orders', 'day')} order by orders.id, lines.position`,
    },
  ],
};

export const payments: ExportTable = {
  columns: {
    ...columnsOf('entries', 'plain', ['kind', 'paid_at']),
    order_no: ['plain', 'orders'],
    ...CUSTOMER,
    method: ['plain', 'entries'],
    amount: ['amount', 'entries'],
    note: ['plain', 'entries'],
    entered_by: ['plain', sql`users.email`],
    ...columnsOf('entries', 'plain', ['voided_at', 'void_reason']),
    entered_by_name: ['plain', shownName()],
    ...columnsOf('entries', 'plain', ['method_name', 'payer_name']),
  },
  sources: (scope, range) =>
    (['payment', 'refund'] as const).map((kind) => ({
      own: {
        kind: sql.lit(kind),
        method_name: sql`case method when 'transfer' then ${scope.shop.transfer_name}
          when 'other' then ${scope.shop.other_method_name} end`,
        payer_name: sql`${payerOfEntry(kind).expression}`,
      },
      from: sql`from ${sql.table(`${kind}s`)} as entries
        join orders on orders.id = entries.order_id ${WITH_CUSTOMER}
        join users on users.id = entries.created_by
        where ${within(scope, range, 'entries', 'paid_at')} order by entries.id`,
    })),
};
