import type { OrderStatus } from '@optical-shop/domain/order-status';
import { returnedCredit, settlement } from '@optical-shop/domain/totals';
import { bit } from '../db/columns';
import { derivedColumns } from '../orders/change-order';
import type { OrderRow } from '../orders/tables';
import type { Books } from './books';
import type { Moment } from './calendar';
import { recordMovement } from './stock';
import type { Sale } from './take-order';

const METHODS = ['card', 'cash', 'transfer', 'card', 'other'] as const;
const RETURN_REASONS = ['Did not suit', 'Could not adapt to it', 'Faulty'];

/** Some days on, or null if that day has not come yet. */
function later(
  { calendar, chance }: Books,
  from: Moment,
  least: number,
  most: number,
): Moment | null {
  return calendar.momentOn(from.daysAgo - chance.between(least, most), chance.fraction());
}

/** Plays out what became of an order, as far as today. */
export function liveOrder(books: Books, sale: Sale): void {
  const { chance } = books;
  const { order, moment, daysToMake } = sale;
  if (daysToMake === 0) {
    move(books, order, moment, 'ready');
    handOver(books, sale, moment);
  } else {
    const half = Math.floor(order.total / 2000) * 1000;
    pay(books, order, moment, chance.pick([half, half, half, order.total, 0]));
    if (chance.happens(0.03)) cancel(books, sale, later(books, moment, 1, 3));
    else make(books, sale);
  }
  Object.assign(order, derivedColumns(order));
}

function make(books: Books, sale: Sale): void {
  const { chance } = books;
  const delay = chance.happens(0.12) ? 6 : 0;
  const ready = later(books, sale.moment, sale.daysToMake - 1, sale.daysToMake + delay);
  if (!ready) return;
  move(books, sale.order, ready, 'ready');
  const collected = later(books, ready, 1, chance.happens(0.04) ? 45 : 5);
  if (collected) handOver(books, sale, collected);
}

function handOver(books: Books, sale: Sale, moment: Moment): void {
  const { chance } = books;
  const { order } = sale;
  move(books, order, moment, 'delivered');
  order.completed_at = moment.instant;
  if (chance.happens(0.001)) return;
  const settled = chance.happens(0.05) ? later(books, moment, 5, 110) : moment;
  if (!settled) return;
  pay(books, order, settled, settlement(order).balance);
  if (chance.happens(0.015)) takeBack(books, sale, later(books, settled, 1, 14));
}

function move(books: Books, order: OrderRow, moment: Moment, to_status: OrderStatus): void {
  books.enter('status_events', moment, {
    order_id: order.id,
    from_status: order.status,
    to_status,
  });
  order.status = to_status;
  order.version++;
}

function pay(books: Books, order: OrderRow, moment: Moment, amount: number): void {
  if (amount === 0) return;
  const { chance } = books;
  const enterPayment = (isMistake: boolean): unknown =>
    books.enter('payments', moment, {
      order_id: order.id,
      amount,
      method: isMistake ? 'other' : chance.favour(METHODS),
      paid_at: moment.day,
      note: null,
      entered_on: moment.day,
      voided_at: isMistake ? moment.instant : null,
      voided_by: isMistake ? books.ownerId : null,
      void_reason: isMistake ? 'Wrong method' : null,
    });
  if (chance.happens(0.012)) enterPayment(true);
  enterPayment(false);
  order.paid += amount;
}

function refund(books: Books, order: OrderRow, moment: Moment | null): void {
  const amount = settlement(order).refund_due;
  if (!moment || amount === 0) return;
  const method = books.chance.favour(METHODS);
  books.enter('refunds', moment, {
    order_id: order.id,
    amount,
    method,
    paid_at: moment.day,
    note: null,
  });
  order.refunded += amount;
}

function cancel(books: Books, { order, lines }: Sale, moment: Moment | null): void {
  if (!moment) return;
  move(books, order, moment, 'cancelled');
  for (const { row, item } of lines) {
    row.sold_on = null;
    const back = { delta: row.qty, reason: 'cancel', order_id: order.id } as const;
    if (item) recordMovement(books, item, moment, back);
  }
  refund(books, order, later(books, moment, 1, 30));
}

function takeBack(books: Books, { order, lines }: Sale, moment: Moment | null): void {
  const { row, item } = books.chance.pick(lines);
  if (!moment || !item) return;
  const reason = books.chance.pick(RETURN_REASONS);
  const restock = reason !== 'Faulty';
  row.returned_qty = 1;
  order.returned = returnedCredit(order, [row]);
  const { id, shop_id } = books.enter(
    'order_returns',
    moment,
    { order_id: order.id, day: moment.day, amount: order.returned, restock: bit(restock), reason },
    books.ownerId,
  );
  books.add('returned_lines', { shop_id, return_id: id, line_id: row.id, qty: 1 });
  if (restock)
    recordMovement(books, item, moment, { delta: 1, reason: 'return', order_id: order.id });
  refund(books, order, moment);
}
