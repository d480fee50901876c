import { addDays } from '@optical-shop/domain/days';
import { checkLenses, orderedFigure, type Readings } from '@optical-shop/domain/lens-check';
import { madeTo } from '@optical-shop/domain/made-to';
import type { OrderHappening } from '@optical-shop/domain/order-history';
import { pairLabSchema, type Pair, type PairLab } from '@optical-shop/domain/pairs';
import { parseCopy } from '@optical-shop/domain/prescriptions';
import type { OrderRow } from '../orders/tables';
import type { Books } from './books';
import type { Moment } from './calendar';
import type { Sale } from './take-order';

const LABS = ['Sample Lens Lab', 'Example Optics'];

/** Older orders keep their lab days, and go without the history of each step. */
export const DAYS_OF_HISTORY = 120;

export function happen(
  books: Books,
  order: OrderRow,
  moment: Moment,
  happening: OrderHappening,
): void {
  if (moment.daysAgo > DAYS_OF_HISTORY) return;
  const { kind, ...details } = happening;
  books.enter('order_events', moment, {
    order_id: order.id,
    kind,
    details: JSON.stringify(details),
  });
}

function step(
  books: Books,
  { order, pairs }: Sale,
  moment: Moment,
  change: Partial<PairLab>,
): void {
  pairs.forEach((pair, index) => {
    const before = pairLabSchema.parse(pair);
    Object.assign(pair, change);
    happen(books, order, moment, {
      kind: 'lab',
      pair: index,
      before,
      after: { ...before, ...change },
    });
  });
}

export function sendToLab(books: Books, sale: Sale, moment: Moment): void {
  step(books, sale, moment, {
    lab: books.chance.favour(LABS),
    lab_reference: `S${sale.order.number}`,
    sent_on: moment.day,
    expected_on: addDays(sale.order.due_date, -1),
  });
}

export function receiveFromLab(books: Books, sale: Sale, moment: Moment): void {
  step(books, sale, moment, { received_on: moment.day });
  if (moment.daysAgo > DAYS_OF_HISTORY || books.chance.happens(0.5)) return;
  sale.pairs.forEach((pair, index) => check(books, sale.order, pair, index, moment));
}

/** Now and then the right lens is a little out, and is accepted. */
function check(books: Books, order: OrderRow, pair: Pair, index: number, moment: Moment): void {
  const written = parseCopy(order.prescription);
  if (!written) return;
  const { powers } = madeTo(written, pair);
  const error = books.chance.happens(0.12) ? 0.25 : 0;
  const readings: Readings = {
    r_sph: (orderedFigure(powers, 'r_sph') ?? 0) + error,
    l_sph: orderedFigure(powers, 'l_sph'),
  };
  const found = {
    ...checkLenses(powers, pair.use, readings),
    readings,
    outcome: null,
    reason: null,
  };
  pair.check = found.passed
    ? found
    : { ...found, outcome: 'accepted', reason: 'Tried on, sees well' };
  for (const check of new Set([found, pair.check]))
    happen(books, order, moment, { kind: 'check', pair: index, check });
}
