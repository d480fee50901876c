import type { Order, OrderLine, OrderSummary } from '@optical-shop/domain/orders';
import { creditNotesOf } from '../books/credit-notes';
import { AUTHOR, type WithAuthor } from '../db/authors';
import type { ShopRow } from '../db/columns';
import type { Db } from '../db/database';
import { preparedQuery, type Parameter } from '../db/prepared-query';
import { unindexedShopCheck } from '../db/scoping';
import { isNumberAmong, packNumbers, type PackedIds } from '../db/searching';
import type { Tables } from '../db/tables';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import { CUSTOMER_ON_ORDER } from './customer-on-order';
import { presentHappening } from './history';
import {
  presentEvent,
  presentLine,
  presentOrder,
  presentSummary,
  SUMMARY_COLUMNS,
  type OrderParts,
} from './present';
import { readReturns } from './read-returns';

const SUMMARY = SUMMARY_COLUMNS.map((column) => `orders.${column}` as const);

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the joins
function ordersWithCustomer(db: Db) {
  return db
    .selectFrom('orders')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .leftJoin('customers as contacts', 'contacts.id', 'customers.contact_id')
    .select(CUSTOMER_ON_ORDER);
}

const summariesNumbered = preparedQuery(
  (db, parameter: Parameter<{ shop_id: string; numbers: PackedIds }>) =>
    ordersWithCustomer(db)
      .select(SUMMARY)
      .where('orders.shop_id', '=', parameter('shop_id'))
      .where(isNumberAmong('orders.number', parameter('numbers'))),
);

/** The orders with these numbers, in the order given. */
export async function readSummaries(
  scope: Scope,
  keys: readonly { number: number }[],
): Promise<OrderSummary[]> {
  if (keys.length === 0) return [];
  const numbers = keys.map(({ number }) => number);
  const { rows } = await summariesNumbered(scope.db, {
    shop_id: scope.shop.id,
    numbers: packNumbers(numbers),
  });
  return rows
    .sort((a, b) => numbers.indexOf(a.number) - numbers.indexOf(b.number))
    .map(presentSummary);
}

const headOfOrder = preparedQuery((db, parameter: Parameter<ShopRow>) =>
  ordersWithCustomer(db)
    .innerJoin('users', 'users.id', 'orders.created_by')
    .leftJoin('doctors', 'doctors.id', 'orders.doctor_id')
    .leftJoin('orders as first', 'first.id', 'orders.remake_of')
    .selectAll('orders')
    .select([...AUTHOR, 'doctors.name as doctor_name', 'first.order_no as remake_of_no'])
    .where('orders.id', '=', parameter('id'))
    .where(unindexedShopCheck(parameter('shop_id'), 'orders.shop_id')),
);

export async function readOrder({ db, shop }: Scope, id: string): Promise<Order> {
  const [head] = (await headOfOrder(db, { id, shop_id: shop.id })).rows;
  return presentOrder(found(head), await readParts(db, id));
}

const linesWithItems = preparedQuery((db, parameter: Parameter<{ id: string }>) =>
  db
    .selectFrom('order_lines')
    .leftJoin('inventory_items as items', 'items.id', 'order_lines.item_id')
    .selectAll('order_lines')
    .select(['items.sku', 'items.category'])
    .where('order_id', '=', parameter('id'))
    .orderBy('position'),
);

export async function readLines(db: Db, id: string): Promise<OrderLine[]> {
  return (await linesWithItems(db, { id })).rows.map((line) => presentLine(line, line));
}

const remakesOfOrder = preparedQuery((db, parameter: Parameter<{ id: string }>) =>
  db
    .selectFrom('orders')
    .select(['id', 'order_no'])
    .where('remake_of', '=', parameter('id'))
    .orderBy('number'),
);

const paymentsOf = entriesIn('payments');
const refundsOf = entriesIn('refunds');
const happeningsOf = entriesIn('order_events');
const movesOf = entriesIn('status_events');

async function readParts(db: Db, id: string): Promise<OrderParts> {
  return {
    lines: await readLines(db, id),
    payments: (await paymentsOf(db, id)).map((row) => ({
      ...row,
      from_payer: row.from_payer === 1,
    })),
    refunds: (await refundsOf(db, id)).map((row) => ({
      ...row,
      to_payer: row.to_payer === 1,
    })),
    ...(await readReturns(db, id)),
    credit_notes: await creditNotesOf(db, id),
    history: (await happeningsOf(db, id)).map(presentHappening),
    status_events: (await movesOf(db, id)).map(presentEvent),
    remade_as: (await remakesOfOrder(db, { id })).rows,
  };
}

/** Reads an order's rows in one of its books, oldest first, each with its author. */
function entriesIn<Book extends 'payments' | 'refunds' | 'order_events' | 'status_events'>(
  book: Book,
): (db: Db, id: string) => Promise<WithAuthor<Tables[Book]>[]> {
  const ofOrder = preparedQuery((db, parameter: Parameter<{ id: string }>) =>
    db
      .selectFrom(db.dynamic.table(book as 'refunds').as('entries'))
      .innerJoin('users', 'users.id', 'entries.created_by')
      .selectAll('entries')
      .select(AUTHOR)
      .where('entries.order_id', '=', parameter('id'))
      .orderBy('entries.id'),
  );
  return async (db, id) =>
    (await ofOrder(db, { id })).rows as unknown as WithAuthor<Tables[Book]>[];
}
