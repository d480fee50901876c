import type { Order, OrderLine, OrderSummary } from '@optical-shop/domain/orders';
import { creditNotesOf } from '../books/credit-notes';
import { AUTHOR, type WithAuthor } from '../db/authors';
import type { Db } from '../db/database';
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
function ordersWithCustomer({ db, shop }: Scope) {
  return db
    .selectFrom('orders')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .leftJoin('customers as contacts', 'contacts.id', 'customers.contact_id')
    .select(CUSTOMER_ON_ORDER)
    .where('orders.shop_id', '=', shop.id);
}

/** The orders with these numbers, in the order given. */
export async function readSummaries(
  scope: Scope,
  keys: readonly { number: number }[],
): Promise<OrderSummary[]> {
  if (keys.length === 0) return [];
  const numbers = keys.map(({ number }) => number);
  const rows = await ordersWithCustomer(scope)
    .select(SUMMARY)
    .where('orders.number', 'in', numbers)
    .execute();
  return rows
    .sort((a, b) => numbers.indexOf(a.number) - numbers.indexOf(b.number))
    .map(presentSummary);
}

export async function readOrder(scope: Scope, id: string): Promise<Order> {
  const head = await ordersWithCustomer(scope)
    .innerJoin('users', 'users.id', 'orders.created_by')
    .leftJoin('doctors', 'doctors.id', 'orders.doctor_id')
    .leftJoin('orders as first', 'first.id', 'orders.remake_of')
    .selectAll('orders')
    .select([...AUTHOR, 'doctors.name as doctor_name', 'first.order_no as remake_of_no'])
    .where('orders.id', '=', id)
    .executeTakeFirst();
  return presentOrder(found(head), await readParts(scope.db, id));
}

export async function readLines(db: Db, id: string): Promise<OrderLine[]> {
  const lines = await db
    .selectFrom('order_lines')
    .leftJoin('inventory_items as items', 'items.id', 'order_lines.item_id')
    .selectAll('order_lines')
    .select(['items.sku', 'items.category'])
    .where('order_id', '=', id)
    .orderBy('position')
    .execute();
  return lines.map((line) => presentLine(line, line));
}

async function readParts(db: Db, id: string): Promise<OrderParts> {
  return {
    lines: await readLines(db, id),
    payments: (await entriesOf(db, 'payments', id)).map((row) => ({
      ...row,
      from_payer: row.from_payer === 1,
    })),
    refunds: (await entriesOf(db, 'refunds', id)).map((row) => ({
      ...row,
      to_payer: row.to_payer === 1,
    })),
    ...(await readReturns(db, id)),
    credit_notes: await creditNotesOf(db, id),
    history: (await entriesOf(db, 'order_events', id)).map(presentHappening),
    status_events: (await entriesOf(db, 'status_events', id)).map(presentEvent),
    remade_as: await db
      .selectFrom('orders')
      .select(['id', 'order_no'])
      .where('remake_of', '=', id)
      .orderBy('number')
      .execute(),
  };
}

/** An order's rows in one of its books, oldest first, each with its author. */
async function entriesOf<Book extends 'payments' | 'refunds' | 'order_events' | 'status_events'>(
  db: Db,
  book: Book,
  orderId: string,
): Promise<WithAuthor<Tables[Book]>[]> {
  const rows = await db
    .selectFrom(db.dynamic.table(book as 'refunds').as('entries'))
    .innerJoin('users', 'users.id', 'entries.created_by')
    .selectAll('entries')
    .select(AUTHOR)
    .where('entries.order_id', '=', orderId)
    .orderBy('entries.id')
    .execute();
  return rows as unknown as WithAuthor<Tables[Book]>[];
}
