import type { Page, PageQuery } from '@optical-shop/domain/fields';
import type { NewPayout, Payout } from '@optical-shop/domain/payouts';
import type { SelectQueryBuilder } from 'kysely';
import { AUTHOR, authorOf } from '../db/authors';
import type { Tables } from '../db/tables';
import { fetchPage, type Ordering } from '../http/paging';
import { refuseFutureDay, type Scope } from '../http/scope';
import { markVoid, ownEntry, standingEntry } from '../payments/voiding';
import { readDoctor } from './doctors';

const LATEST_FIRST: Ordering = {
  by: { paid_at: 'text', 'doctor_payouts.id': 'text' },
  direction: 'desc',
};

function payouts({
  db,
  shop,
}: Scope): SelectQueryBuilder<Tables, 'doctor_payouts' | 'users', Payout> {
  return db
    .selectFrom('doctor_payouts')
    .innerJoin('users', 'users.id', 'doctor_payouts.created_by')
    .selectAll('doctor_payouts')
    .select(AUTHOR)
    .where('shop_id', '=', shop.id);
}

export async function listPayouts(
  scope: Scope,
  doctorId: string,
  page: PageQuery,
): Promise<Page<Payout>> {
  await readDoctor(scope, doctorId);
  return fetchPage(payouts(scope).where('doctor_id', '=', doctorId), LATEST_FIRST, page);
}

/** It may be more than is owed: a doctor can be paid ahead, and a return can undo what was earned. */
export async function recordPayout(
  scope: Scope,
  doctor_id: string,
  { amount, paid_at, note = null }: NewPayout,
): Promise<Payout> {
  await readDoctor(scope, doctor_id);
  refuseFutureDay(scope, 'paid_at', paid_at);
  const row = { ...standingEntry(scope, amount), doctor_id, paid_at: paid_at ?? scope.today, note };
  await scope.db.insertInto('doctor_payouts').values(row).execute();
  return { ...row, ...authorOf(scope) };
}

export async function voidPayout(scope: Scope, id: string, reason: string): Promise<Payout> {
  await ownEntry(scope, 'doctor_payouts', id);
  await markVoid(scope, 'doctor_payouts', id, reason);
  return payouts(scope).where('doctor_payouts.id', '=', id).executeTakeFirstOrThrow();
}
