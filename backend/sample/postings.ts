import { postingOf, countedLines } from '../books/posting';
import type { Cause } from '../books/post';
import type { Books } from './books';
import type { Moment } from './calendar';
import type { Sale } from './take-order';

/** Enters in the books whatever has changed about a sale since it was last entered. */
export function post(books: Books, sale: Sale, moment: Moment, cause: Cause): void {
  const { order, lines, counted } = sale;
  const { kind, id = books.idAt(moment) } = cause;
  sale.counted = countedLines(
    order,
    lines.map(({ row }) => row),
  );
  const { entries, note } = postingOf(order, { id, kind, day: moment.day }, counted, sale.counted);
  for (const entry of entries) books.add('book_entries', entry);
  const author = { created_by: books.ownerId, created_at: moment.instant };
  if (note) books.notes.push({ id, shop_id: books.shop_id, ...author, ...note });
}

/** Each order is played to its end before the next, so notes get their numbers last. */
export function numberNotes({ notes, add }: Books): void {
  notes.sort((a, b) => (a.id < b.id ? -1 : 1));
  notes.forEach((note, index) => add('credit_notes', { ...note, number: index + 1 }));
}
