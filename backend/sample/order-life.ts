import { addDays } from '@optical-shop/domain/days';
import type { OrderStatus } from '@optical-shop/domain/order-status';
import { isWalkIn } from '../customers/walk-in';
import { derivedColumns } from '../orders/change-order';
import { pairColumns } from '../orders/pairs';
import type { OrderRow } from '../orders/tables';
import type { Books } from './books';
import type { Moment } from './calendar';
import { DAYS_OF_HISTORY, happen, receiveFromLab, sendToLab } from './lab-life';
import { insure, pay, refund } from './money';
import { post } from './postings';
import { grantLateDiscount } from './second-thoughts';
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
  Object.assign(order, derivedColumns(order), pairColumns(sale.pairs));
}

function make(books: Books, sale: Sale): void {
  const { chance } = books;
  const delay = chance.happens(0.12) ? 6 : 0;
  const sent = later(books, sale.moment, 1, 2);
  if (!sent) return;
  if (chance.happens(0.03)) grantLateDiscount(books, sale, sent);
  sendToLab(books, sale, sent);
  if (delay > 0 && chance.happens(0.3)) putOff(books, sale.order, sent, delay);
  const ready = later(books, sale.moment, sale.daysToMake - 1, sale.daysToMake + delay);
  if (!ready) return;
  receiveFromLab(books, sale, ready);
  move(books, sale.order, ready, 'ready');
  if (ready.daysAgo < DAYS_OF_HISTORY && chance.happens(0.05)) {
    move(books, sale.order, ready, 'pending', 'Marked the wrong tray');
    move(books, sale.order, ready, 'ready');
  }
  if (chance.happens(0.7)) {
    sale.order.told_at = ready.instant;
    happen(books, sale.order, ready, {
      kind: 'told',
      via: chance.favour(['whatsapp', 'sms', 'call'] as const),
    });
  }
  const collected = later(books, ready, 1, chance.happens(0.04) ? 45 : 5);
  if (collected) handOver(books, sale, collected);
}

function putOff(books: Books, order: OrderRow, moment: Moment, days: number): void {
  const change = {
    what: 'due_date',
    before: order.due_date,
    after: addDays(order.due_date, days),
  } as const;
  happen(books, order, moment, {
    kind: 'edited',
    old_total: order.total,
    new_total: order.total,
    changes: [change],
  });
  order.due_date = change.after;
  order.version++;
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

function move(
  books: Books,
  order: OrderRow,
  moment: Moment,
  to_status: OrderStatus,
  reason: string | null = null,
): void {
  books.enter('status_events', moment, {
    order_id: order.id,
    from_status: order.status,
    to_status,
    reason,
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
