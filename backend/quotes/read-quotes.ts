import type { Page } from '@optical-shop/domain/fields';
import {
  offerSchema,
  QUOTE_PREFIX,
  type Quote,
  type QuoteListQuery,
} from '@optical-shop/domain/quotes';
import { orderNoOf } from '@optical-shop/domain/shops';
import { customerMatches } from '../customers/search';
import { AUTHOR } from '../db/authors';
import { fetchPage, mapPage, type Ordering } from '../http/paging';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import { CUSTOMER_ON_ORDER } from '../orders/customer-on-order';

const NEWEST_FIRST: Ordering = { by: { 'quotes.number': 'number' }, direction: 'desc' };

/** `Q-000012`, `q 12` or `12`. */
const TYPED_NUMBER = /^(q\W*)?(\d{1,9})$/i;

export async function listQuotes(
  { db, shop }: Scope,
  { id, q, customer_id, open, ...page }: QuoteListQuery & { id?: string },
): Promise<Page<Quote>> {
  let query = db
    .selectFrom('quotes')
    .innerJoin('customers', 'customers.id', 'quotes.customer_id')
    .leftJoin('customers as contacts', 'contacts.id', 'customers.contact_id')
    .innerJoin('users', 'users.id', 'quotes.created_by')
    .leftJoin('orders', 'orders.id', 'quotes.order_id')
    .selectAll('quotes')
    .select([...CUSTOMER_ON_ORDER, ...AUTHOR, 'orders.order_no'])
    .where('quotes.shop_id', '=', shop.id);
  if (id) query = query.where('quotes.id', '=', id);
  if (customer_id) query = query.where('quotes.customer_id', '=', customer_id);
  if (open) query = query.where('quotes.order_id', 'is', null);
  if (q) {
    const [, prefix, digits = ''] = TYPED_NUMBER.exec(q) ?? [];
    const named = db
      .selectFrom('customers')
      .select('customers.id')
      .where('customers.shop_id', '=', shop.id)
      .where(customerMatches(q, shop.country));
    query = query.where((quotes) =>
      quotes.or([
        quotes('quotes.number', '=', Number(digits)),
        // A few digits are in so many phones that they would bury the quote they name.
        ...(prefix || (digits && digits.length < 4)
          ? []
          : [quotes('quotes.customer_id', 'in', named)]),
      ]),
    );
  }
  return mapPage(await fetchPage(query, NEWEST_FIRST, page), (row) => ({
    ...row,
    ...offerSchema.parse(JSON.parse(row.offer)),
    quote_no: orderNoOf(QUOTE_PREFIX, row.number),
    customer_phone: row.customer_phone ?? '',
  }));
}

export async function readQuote(scope: Scope, id: string, field?: string): Promise<Quote> {
  return found((await listQuotes(scope, { id, limit: 1 })).items[0], field);
}
