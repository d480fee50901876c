import { addDays } from '@optical-shop/domain/days';
import type { NewOrder } from '@optical-shop/domain/order-requests';
import type { Order } from '@optical-shop/domain/orders';
import { QUOTE_DAYS, type NewQuote, type Quote, type QuoteEdit } from '@optical-shop/domain/quotes';
import { invalidField, Refusal } from '../http/refusal';
import { newEntry, type Scope } from '../http/scope';
import { createOrder } from '../orders/create-order';
import { priceOffer } from './price-offer';
import { readQuote } from './read-quotes';
import type { QuoteRow } from './tables';

type Offered = Pick<QuoteRow, 'customer_id' | 'day' | 'valid_until' | 'offer'>;

async function offeredToday(scope: Scope, request: NewQuote): Promise<Offered> {
  return {
    customer_id: request.customer_id,
    day: scope.today,
    valid_until: addDays(scope.today, QUOTE_DAYS),
    offer: JSON.stringify(await priceOffer(scope, request)),
  };
}

/** Takes the shop's lock, as an order does, and answers the number that the next quote gets. */
async function advanceCounter({ db, shop }: Scope, by: 0 | 1): Promise<number> {
  const { next_quote_no, currency } = await db
    .updateTable('shops')
    .set((row) => ({ next_quote_no: row('next_quote_no', '+', by) }))
    .where('id', '=', shop.id)
    .returning(['next_quote_no', 'currency'])
    .executeTakeFirstOrThrow();
  if (currency !== shop.currency) throw new Refusal(409, 'changed_meanwhile');
  return next_quote_no;
}

/** Under the shop's lock, so that of two tills that order it at once, the second is refused. */
async function lockOpenQuote(scope: Scope, id: string, field?: string): Promise<Quote> {
  await advanceCounter(scope, 0);
  const quote = await readQuote(scope, id, field);
  const { order_id, order_no } = quote;
  if (!order_id) return quote;
  const values = { number: order_no ?? '' };
  throw new Refusal(409, 'quote_ordered', { values, details: { order_id } });
}

export async function createQuote(scope: Scope, request: NewQuote): Promise<Quote> {
  const number = (await advanceCounter(scope, 1)) - 1;
  const row = { ...newEntry(scope), ...(await offeredToday(scope, request)) };
  await scope.db
    .insertInto('quotes')
    .values({ ...row, number, order_id: null, version: 1 })
    .execute();
  return readQuote(scope, row.id);
}

/** It is a new offer under the same number, so its days start again. */
export async function editQuote(scope: Scope, id: string, edit: QuoteEdit): Promise<Quote> {
  const { version } = await lockOpenQuote(scope, id);
  const offered = await offeredToday(scope, edit);
  const isStale = (edit.version ?? version) !== version;
  const saved = await scope.db
    .updateTable('quotes')
    .set({ ...offered, version: version + 1 })
    .where('id', '=', id)
    // A save whose reply was lost comes again with the old version, and asks for what is stored.
    .$if(isStale, (same) =>
      same.where('offer', '=', offered.offer).where('customer_id', '=', edit.customer_id),
    )
    .returning('id')
    .executeTakeFirst();
  if (saved) return readQuote(scope, id);
  throw new Refusal(409, 'stale_version', { key: 'quote_changed', details: { version } });
}

export async function deleteQuote(scope: Scope, id: string): Promise<void> {
  await lockOpenQuote(scope, id);
  await scope.db.deleteFrom('quotes').where('id', '=', id).execute();
}

/** Takes the order as it is sent, and notes that the quote has become it. */
export async function orderQuote(scope: Scope, id: string, request: NewOrder): Promise<Order> {
  const quote = await lockOpenQuote(scope, id, 'quote_id');
  const order = await createOrder(scope, request);
  if (order.customer_id !== quote.customer_id)
    throw invalidField('quote_id', { key: 'quote_of_another' });
  await scope.db.updateTable('quotes').set({ order_id: order.id }).where('id', '=', id).execute();
  return order;
}
