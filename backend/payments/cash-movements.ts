import type { CashMovement, NewCashMovement } from '@optical-shop/domain/till';
import { AUTHOR, authorOf } from '../db/authors';
import { insertRow } from '../db/prepared-query';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import { holdTill } from './closings';
import { markVoid, ownEntry, standingEntry } from './voiding';

export async function moveCash(scope: Scope, request: NewCashMovement): Promise<CashMovement> {
  await holdTill(scope);
  const row = { reason: request.reason, ...standingEntry(scope, request.amount) };
  await insertRow(scope.db, 'cash_movements', row);
  return { ...row, ...authorOf(scope) };
}

export async function voidCashMovement(
  scope: Scope,
  id: string,
  reason: string,
): Promise<CashMovement> {
  const { entered_on } = await ownEntry(scope, 'cash_movements', id);
  await holdTill(scope);
  await markVoid(scope, 'cash_movements', id, reason);
  return found((await cashMovementsOn(scope, entered_on)).find((row) => row.id === id));
}

/** Newest first. */
export function cashMovementsOn({ db, shop }: Scope, day: string): Promise<CashMovement[]> {
  return db
    .selectFrom('cash_movements as movements')
    .innerJoin('users', 'users.id', 'movements.created_by')
    .selectAll('movements')
    .select(AUTHOR)
    .where('movements.shop_id', '=', shop.id)
    .where('entered_on', '=', day)
    .orderBy('movements.id', 'desc')
    .execute();
}
