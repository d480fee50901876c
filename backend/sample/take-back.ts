import {
  creditForAmount,
  creditForReturn,
  creditTotal,
  type LineCredit,
} from '@optical-shop/domain/credits';
import { percentOf } from '@optical-shop/domain/money';
import { bit } from '../db/columns';
import { creditedColumns } from '../orders/returns';
import type { ReturnRow } from '../orders/tables';
import type { Books } from './books';
import type { Moment } from './calendar';
import { post } from './postings';
import { recordMovement } from './stock';
import type { Sale } from './take-order';

const RETURN_REASONS = ['Did not suit', 'Could not adapt to it', 'Faulty'];
const CREDIT_REASONS = ['Delivered late', 'A small scratch'];

/** One unit of an item comes back. */
export function takeBack(books: Books, sale: Sale, moment: Moment): void {
  const { row, item } = books.chance.pick(sale.lines);
  if (!item) return;
  const reason = books.chance.pick(RETURN_REASONS);
  const restock = bit(reason !== 'Faulty');
  const credits = creditForReturn(rowsOf(sale), (id) => (id === row.id ? 1 : 0));
  enterCredit(books, sale, moment, { kind: 'return', reason, restock }, credits);
  if (restock)
    recordMovement(books, item, moment, { delta: 1, reason: 'return', order_id: sale.order.id });
}

/** A tenth off, with the goods kept. Now and then it was a slip, and is undone. */
export function giveGoodwill(books: Books, sale: Sale, moment: Moment): void {
  const credits = creditForAmount(rowsOf(sale), percentOf(sale.order.total, 10));
  if (credits.length === 0) return;
  const reason = books.chance.pick(CREDIT_REASONS);
  const entry = enterCredit(books, sale, moment, { kind: 'credit', reason, restock: 0 }, credits);
  if (!books.chance.happens(0.25)) return;
  const undoing = { undone_at: moment.instant, undone_by: books.ownerId };
  Object.assign(entry, undoing, { undo_reason: 'Wrong order' });
  applyCredits(sale, entry, credits, -1);
  post(books, sale, moment, { kind: 'undo' });
}

const rowsOf = ({ lines }: Sale): Sale['lines'][number]['row'][] => lines.map(({ row }) => row);

function enterCredit(
  books: Books,
  sale: Sale,
  moment: Moment,
  fields: Pick<ReturnRow, 'kind' | 'reason' | 'restock'>,
  credits: readonly LineCredit[],
): ReturnRow {
  const figures = { order_id: sale.order.id, day: moment.day, amount: creditTotal(credits) };
  const standing = { undone_at: null, undone_by: null, undo_reason: null, for_payer: 0 } as const;
  const entry = books.enter(
    'order_returns',
    moment,
    { ...figures, ...fields, ...standing },
    books.ownerId,
  );
  for (const credit of credits)
    books.add('returned_lines', { shop_id: entry.shop_id, return_id: entry.id, ...credit });
  applyCredits(sale, entry, credits, 1);
  post(books, sale, moment, entry);
  return entry;
}

function applyCredits(
  sale: Sale,
  entry: ReturnRow,
  credits: readonly LineCredit[],
  sign: 1 | -1,
): void {
  sale.order.returned += sign * entry.amount;
  for (const row of rowsOf(sale)) {
    const credit = credits.find(({ line_id }) => line_id === row.id);
    if (credit) Object.assign(row, creditedColumns(row, credit, entry.restock, sign));
  }
}
