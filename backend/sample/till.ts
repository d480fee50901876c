import { expectedCash } from '@optical-shop/domain/till';
import type { Db } from '../db/database';
import { figuresIn } from '../payments/day-figures';
import type { Books } from './books';

const DAYS_CLOSED = 45;
const FLOAT = 15000;
const ERRANDS = ['Stamps', 'Window cleaner', 'Coffee and milk'];

/** Petty cash, and a count on each of the last evenings. Today's till is still open. */
export async function closeTills(books: Books, db: Db): Promise<void> {
  const { calendar, chance } = books;
  const evenings = Array.from({ length: DAYS_CLOSED }, (_, at) => DAYS_CLOSED - at).flatMap(
    (daysAgo) => calendar.momentOn(daysAgo, 1) ?? [],
  );
  for (const evening of evenings.filter(() => chance.happens(0.2))) {
    books.enter('cash_movements', evening, {
      entered_on: evening.day,
      amount: -50 * chance.between(6, 40),
      reason: chance.pick(ERRANDS),
      voided_at: null,
      voided_by: null,
      void_reason: null,
    });
  }
  await books.flush();

  const range = { from: evenings[0]?.day ?? '', to: evenings.at(-1)?.day ?? '' };
  const figuresOf = await figuresIn({ db, shop: { id: books.shop_id } }, range);
  for (const evening of evenings) {
    const figures = figuresOf(evening.day);
    // A day with a large cash refund began with more in the drawer.
    const opening_float = FLOAT + Math.max(-expectedCash(0, figures), 0);
    const difference = chance.happens(0.15) ? chance.pick([-500, -20, 10, 100]) : 0;
    books.enter('till_closings', evening, {
      day: evening.day,
      opening_float,
      counted: expectedCash(opening_float, figures) + difference,
      figures: JSON.stringify(figures),
      pieces: '[]',
      note: null,
    });
  }
  await books.flush();
}
