import { percentOf } from '@optical-shop/domain/money';
import type { DayRange, DoctorsReport, Statement } from '@optical-shop/domain/reports';
import { sql, type Expression, type SqlBool } from 'kysely';
import { sum } from '../db/sums';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import { booked, totalsOf } from './counted';

type AtOneRate = Statement['rates'][number] & { doctor_id: string };

const SUMS = ['orders', 'revenue', 'commission'] as const;
const ALL_TIME: DayRange = { from: '1900-01-01', to: '2199-12-31' };
const STATEMENT_KEYS = [
  'order_id',
  'number',
  'order_no',
  'sums.day',
  'kind',
  'sums.commission_pct',
] as const;
/** Leaves out what was entered and taken back again. */
const IS_SOMETHING = sql<SqlBool>`(sum(orders) <> 0 or sum(amount) <> 0)`;

function referredBy(doctorId?: string): Expression<SqlBool> {
  return doctorId === undefined
    ? sql`sums.doctor_id is not null`
    : sql`sums.doctor_id = ${doctorId}`;
}

/** Revenue net of returns, and its commission rounded once, for each doctor and rate. */
async function referrals(scope: Scope, range: DayRange, doctorId?: string): Promise<AtOneRate[]> {
  const byRate = ['doctor_id', 'commission_pct'] as const;
  const rows = await booked(scope, 'sums_by_order', range)
    .select([...byRate, sum('orders').as('orders'), sum('amount').as('revenue')])
    .where(referredBy(doctorId))
    .groupBy(byRate)
    .having(IS_SOMETHING)
    .orderBy('commission_pct')
    .$narrowType<{ doctor_id: string }>()
    .execute();
  return rows.map((row) => ({ ...row, commission: percentOf(row.revenue, row.commission_pct) }));
}

/** One doctor's figures since the shop began. */
export async function doctorFigures(scope: Scope, doctorId: string): Promise<Statement['totals']> {
  return totalsOf(await referrals(scope, ALL_TIME, doctorId), SUMS);
}

export async function doctorsReport(scope: Scope, range: DayRange): Promise<DoctorsReport> {
  const rates = new Map<string, AtOneRate[]>();
  for (const row of await referrals(scope, range))
    rates.set(row.doctor_id, [...(rates.get(row.doctor_id) ?? []), row]);
  const doctors = await scope.db
    .selectFrom('doctors')
    .select(['id', 'name'])
    .where('shop_id', '=', scope.shop.id)
    .orderBy('sort_key')
    .orderBy('id')
    .execute();
  const rows = doctors
    .filter(({ id }) => rates.has(id))
    .map(({ id, name }) => ({ doctor_id: id, name, ...totalsOf(rates.get(id) ?? [], SUMS) }))
    .sort((a, b) => b.revenue - a.revenue);
  return { rows, totals: totalsOf(rows, SUMS) };
}

export async function doctorStatement(
  scope: Scope,
  id: string,
  range: DayRange,
): Promise<Statement> {
  const doctor = found(
    await scope.db
      .selectFrom('doctors')
      .selectAll()
      .where('id', '=', id)
      .where('shop_id', '=', scope.shop.id)
      .executeTakeFirst(),
  );
  const rows = await booked(scope, 'sums_by_order', range)
    .innerJoin('orders as taken', 'taken.id', 'order_id')
    .select([...STATEMENT_KEYS, sum('amount').as('amount')])
    .where(referredBy(id))
    .groupBy(STATEMENT_KEYS)
    .having(IS_SOMETHING)
    .orderBy('sums.day')
    .orderBy('number')
    .orderBy(sql`min(posting_id)`)
    .orderBy(sum('amount'))
    .execute();
  const rates = await referrals(scope, range, id);
  return { doctor, rows, rates, totals: totalsOf(rates, SUMS) };
}
