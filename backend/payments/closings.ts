import { sumOf } from '@optical-shop/domain/money';
import type { DayRange } from '@optical-shop/domain/reports';
import {
  expectedCash,
  type Closing,
  type ClosingRange,
  type DayFigures,
  type NewClosing,
  type Pieces,
} from '@optical-shop/domain/till';
import { AUTHOR, authorOf, type WithAuthor } from '../db/authors';
import { insertRow } from '../db/prepared-query';
import { Refusal } from '../http/refusal';
import { newEntry, refuseFutureDay, type Scope } from '../http/scope';
import { lockShop } from '../shops/lock-shop';
import { figuresIn, figuresOn } from './day-figures';
import type { ClosingRow } from './tables';

/** The count is accepted whatever the difference, and keeps the day's figures as they are now. */
export async function closeTill(scope: Scope, request: NewClosing): Promise<Closing> {
  refuseFutureDay(scope, 'day', request.day);
  await holdTill(scope);
  const day = request.day ?? scope.today;
  const figures = await figuresOn(scope, day);
  const row = {
    day,
    opening_float: request.float,
    counted: request.counted,
    figures: JSON.stringify(figures),
    pieces: JSON.stringify(request.pieces?.filter(({ count }) => count > 0) ?? []),
    note: request.note ?? null,
    ...newEntry(scope),
  };
  await insertRow(scope.db, 'till_closings', row);
  return presentClosing({ ...row, ...authorOf(scope) }, figures);
}

/** Every write of money holds the shop, so none slips in while a count is added up. */
export async function holdTill(scope: Scope): Promise<void> {
  const { currency } = await lockShop(scope);
  if (currency !== scope.shop.currency) throw new Refusal(409, 'changed_meanwhile');
}

/** Every count in the range, newest first. */
export function closingRows(
  { db, shop }: Scope,
  { from, to }: DayRange,
): Promise<WithAuthor<ClosingRow>[]> {
  return db
    .selectFrom('till_closings as closings')
    .innerJoin('users', 'users.id', 'closings.created_by')
    .selectAll('closings')
    .select(AUTHOR)
    .where('closings.shop_id', '=', shop.id)
    .where((row) => row.between('day', from, to))
    .orderBy('day', 'desc')
    .orderBy('closings.id', 'desc')
    .execute();
}

export function presentClosing(row: WithAuthor<ClosingRow>, now: DayFigures): Closing {
  const then = JSON.parse(row.figures) as DayFigures;
  const float = row.opening_float;
  const expected = expectedCash(float, then);
  const changes = now.methods.map(({ method, net }, index) => ({
    method,
    amount: net - (then.methods[index]?.net ?? 0),
  }));
  return {
    float,
    expected,
    difference: row.counted - expected,
    changed_since: expectedCash(float, now) - expected,
    changes: changes.filter(({ amount }) => amount !== 0),
    ...row,
    ...then,
    pieces: JSON.parse(row.pieces) as Pieces[],
  };
}

export async function listClosings(scope: Scope, range: DayRange): Promise<ClosingRange> {
  const figuresOf = await figuresIn(scope, range);
  const items: ClosingRange['items'] = [];
  for (const row of await closingRows(scope, range)) {
    const later = items.at(-1);
    if (later?.day === row.day) later.counts++;
    else items.push({ counts: 1, ...presentClosing(row, figuresOf(row.day)) });
  }
  return { items, next_cursor: null, difference: sumOf(items.map((row) => row.difference)) };
}

export async function lastFloat({ db, shop }: Scope, day: string): Promise<number | null> {
  const latest = await db
    .selectFrom('till_closings')
    .select('opening_float')
    .where('shop_id', '=', shop.id)
    .where('day', '<=', day)
    .orderBy('day', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.opening_float ?? null;
}
