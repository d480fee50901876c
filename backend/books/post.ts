import type { EntryKind } from '@optical-shop/domain/books';
import { newId } from '../db/columns';
import { insertEach, insertRow } from '../db/prepared-query';
import { newEntry, type Scope } from '../http/scope';
import type { OrderRow } from '../orders/tables';
import { postingOf, type CountedLine } from './posting';
import { addPostingToSums } from './sums';

/** Why an order changes. A return or a credit lends its id to its posting. */
export interface Cause {
  kind: EntryKind;
  id?: string;
}

/** The day that a change counts on. A change of time zone must not put it before its order. */
export function postingDay({ today }: Scope, order: OrderRow): string {
  return today > order.day ? today : order.day;
}

/** Writes the difference into the books, with its credit note. The caller holds the shop's lock. */
export async function postToBooks(
  scope: Scope,
  order: OrderRow,
  { kind, id = newId() }: Cause,
  before: readonly CountedLine[],
  after: readonly CountedLine[],
): Promise<void> {
  const { db } = scope;
  const day = postingDay(scope, order);
  const { entries, note } = postingOf(order, { id, kind, day }, before, after);
  if (entries.length === 0) return;
  await insertEach(db, 'book_entries', entries);
  await addPostingToSums(db, id);
  if (!note) return;
  const number = await takeNoteNumber(scope);
  await insertRow(db, 'credit_notes', { ...newEntry(scope), ...note, id, number });
}

/** Within the transaction, so that a rollback leaves no gap. */
async function takeNoteNumber({ db, shop }: Scope): Promise<number> {
  const { next_credit_note_no } = await db
    .updateTable('shops')
    .set((row) => ({ next_credit_note_no: row('next_credit_note_no', '+', 1) }))
    .where('id', '=', shop.id)
    .returning('next_credit_note_no')
    .executeTakeFirstOrThrow();
  return next_credit_note_no - 1;
}
