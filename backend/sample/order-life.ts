import type { OrderStatus } from '@optical-shop/domain/order-status';
import { isWalkIn } from '../customers/walk-in';
import { derivedColumns } from '../orders/change-order';
import type { OrderRow } from '../orders/tables';
import type { Books } from './books';
import type { Moment } from './calendar';
import { insure, pay, refund } from './money';
import { post } from './postings';
import { recordMovement } from './stock';
import { giveGoodwill, takeBack } from './take-back';
import type { Sale } from './take-order';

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
  post(books, sale, moment, { kind: 'order', id: order.id });
  if (daysToMake === 0) {
    move(books, order, moment, 'ready');
    handOver(books, sale, moment);
  } else {
    if (chance.happens(0.12)) insure(books, order);
    const share = order.total - order.payer_amount;
    const half = Math.floor(share / 2000) * 1000;
    pay(books, order, moment, chance.pick([half, half, half, share, 0]));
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
  const mayOwe = !isWalkIn(order);
  if (mayOwe && chance.happens(0.001)) return;
  const settled = mayOwe && chance.happens(0.05) ? later(books, moment, 5, 110) : moment;
  if (!settled) return;
  pay(books, order, settled, order.total - order.payer_amount - order.paid);
  if (order.payer_amount > 0) {
    const remitted = later(books, settled, 20, 70);
    if (remitted) pay(books, order, remitted, order.payer_amount, 1);
    return;
  }
  const back = chance.happens(0.022) && later(books, settled, 1, 14);
  if (!back) return;
  (chance.happens(0.7) ? takeBack : giveGoodwill)(books, sale, back);
  refund(books, order, back);
}

function move(books: Books, order: OrderRow, moment: Moment, to_status: OrderStatus): void {
  books.enter('status_events', moment, {
    order_id: order.id,
    from_status: order.status,
    to_status,
    reason: null,
  });
  order.status = to_status;
  if (to_status === 'ready') order.ready_at = moment.instant;
  order.version++;
}

function cancel(books: Books, sale: Sale, moment: Moment | null): void {
  if (!moment) return;
  const { order, lines } = sale;
  move(books, order, moment, 'cancelled');
  post(books, sale, moment, { kind: 'cancel' });
  for (const { row, item } of lines) {
    const back = { delta: row.qty, reason: 'cancel', order_id: order.id } as const;
    if (item) recordMovement(books, item, moment, back);
  }
  refund(books, order, later(books, moment, 1, 30));
}
