import type { Doctor } from '@optical-shop/domain/doctors';
import { percentOf, sumOf } from '@optical-shop/domain/money';
import type { EarlierOrders } from '@optical-shop/domain/payouts';
import type { DayRange, DoctorsReport, Statement } from '@optical-shop/domain/reports';
import { sql } from 'kysely';
import { count, sum } from '../db/sums';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import { totalsOf, within } from './counted';
import { ALL_TIME, everyReferral, referralsOf, type AtOneRate } from './referrals';
import { statementRows } from './statement-rows';

type Account = Pick<Statement, 'rates' | 'owed_before' | 'totals'>;

const SUMS = ['orders', 'revenue', 'commission'] as const;
const ACCOUNT = [...SUMS, 'paid', 'owed'] as const;

/** What was paid to each doctor within the range, and by its last day. */
function payments(
  { db, shop }: Scope,
  range: DayRange,
): Promise<{ doctor_id: string; paid: number; ever: number }[]> {
  return db
    .selectFrom('doctor_payouts')
    .select(['doctor_id', sum('amount', within('paid_at', range)).as('paid')])
    .select(sum('amount').as('ever'))
    .where('shop_id', '=', shop.id)
    .where('voided_at', 'is', null)
    .where('paid_at', '<=', range.to)
    .groupBy('doctor_id')
    .execute();
}

/** Adds the payouts to what one doctor or all referred, and answers with a way to each one's figures. */
async function accounts(
  scope: Scope,
  range: DayRange,
  referred: readonly AtOneRate[],
): Promise<(id: string) => Account> {
  const paidOut = await payments(scope, range);
  return (id) => {
    const isTheirs = (row: { doctor_id: string }): boolean => row.doctor_id === id;
    const { paid = 0, ever = 0 } = paidOut.find(isTheirs) ?? {};
    const theirs = referred.filter(isTheirs);
    const earnedOn = (revenueOf: (row: AtOneRate) => number): number =>
      sumOf(theirs.map((row) => percentOf(revenueOf(row), row.commission_pct)));
    return {
      rates: theirs.filter(({ orders, revenue }) => orders !== 0 || revenue !== 0),
      owed_before: earnedOn((row) => row.ever - row.revenue) - (ever - paid),
      totals: { ...totalsOf(theirs, SUMS), paid, owed: earnedOn((row) => row.ever) - ever },
    };
  };
}

/** One doctor's figures since the shop began. */
export async function doctorFigures(scope: Scope, doctorId: string): Promise<Statement['totals']> {
  const referred = await referralsOf(scope, doctorId, ALL_TIME);
  return (await accounts(scope, ALL_TIME, referred))(doctorId).totals;
}

/** What giving the doctor's present rate to their orders from a day on would change. */
export async function earlierOrders(
  scope: Scope,
  { id, commission_pct: rate }: Doctor,
  from: string,
): Promise<EarlierOrders> {
  const moving = await scope.db
    .selectFrom('orders')
    .select(['commission_pct', count().as('orders'), sum(sql`total - returned`).as('revenue')])
    .where('doctor_id', '=', id)
    .where('day', '>=', from)
    .where('commission_pct', '<>', rate)
    .where('status', '<>', 'cancelled')
    .groupBy('commission_pct')
    .execute();
  const before = await referralsOf(scope, id, ALL_TIME);
  const after = new Map(before.map((row) => [row.commission_pct, row.revenue]));
  for (const { commission_pct, revenue } of moving) {
    after.set(commission_pct, (after.get(commission_pct) ?? 0) - revenue);
    after.set(rate, (after.get(rate) ?? 0) + revenue);
  }
  const earned = sumOf([...after].map(([percent, revenue]) => percentOf(revenue, percent)));
  return {
    orders: totalsOf(moving, ['orders']).orders,
    difference: earned - totalsOf(before, SUMS).commission,
  };
}

export async function doctorsReport(scope: Scope, range: DayRange): Promise<DoctorsReport> {
  const accountOf = await accounts(scope, range, await everyReferral(scope, range));
  const doctors = await scope.db
    .selectFrom('doctors')
    .select(['id', 'name'])
    .where('shop_id', '=', scope.shop.id)
    .orderBy('sort_key')
    .orderBy('id')
    .execute();
  const rows = doctors
    .map(({ id, name }) => ({ doctor_id: id, name, ...accountOf(id).totals }))
    .filter((row) => ACCOUNT.some((figure) => row[figure] !== 0))
    .sort((a, b) => b.revenue - a.revenue);
  return { rows, totals: totalsOf(rows, ACCOUNT) };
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
  const referred = await referralsOf(scope, id, range);
  const paidOut = scope.db
    .selectFrom('doctor_payouts')
    .select(['id', 'paid_at', 'amount'])
    .where('shop_id', '=', scope.shop.id)
    .where('doctor_id', '=', id)
    .where('voided_at', 'is', null)
    .where(within('paid_at', range))
    .orderBy('paid_at')
    .orderBy('id');
  const [rows, accountOf, payouts] = await Promise.all([
    statementRows(scope, id, referred, range),
    accounts(scope, range, referred),
    paidOut.execute(),
  ]);
  const { rates, owed_before, totals } = accountOf(id);
  const rounding = totals.owed - (owed_before + totals.commission - totals.paid);
  return { doctor, rows, rates, payouts, owed_before, rounding, totals };
}
