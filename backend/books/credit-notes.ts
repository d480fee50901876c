import { CREDIT_NOTE_PREFIX, type CreditNote } from '@optical-shop/domain/books';
import { taxesOf } from '@optical-shop/domain/pricing';
import { orderNoOf } from '@optical-shop/domain/shops';
import type { Db } from '../db/database';
import { preparedQuery, type Parameter } from '../db/prepared-query';

export function noteNoOf(number: number): string {
  return orderNoOf(CREDIT_NOTE_PREFIX, number);
}

const notesOfOrder = preparedQuery((db, parameter: Parameter<{ id: string }>) =>
  db
    .selectFrom('credit_notes')
    .selectAll()
    .where('order_id', '=', parameter('id'))
    .orderBy('number'),
);

/** Oldest first. */
export async function creditNotesOf(db: Db, orderId: string): Promise<CreditNote[]> {
  const { rows } = await notesOfOrder(db, { id: orderId });
  return rows.map((row) => {
    const lines = JSON.parse(row.lines) as CreditNote['lines'];
    const taxes = taxesOf(lines).filter(({ net, tax }) => net !== 0 || tax !== 0);
    return { ...row, number: noteNoOf(row.number), lines, taxes };
  });
}
