import type { DayRange, Statement } from '@optical-shop/domain/reports';
import { sql, type SqlBool } from 'kysely';
import { sum } from '../db/sums';
import type { Scope } from '../http/scope';
import { booked } from './counted';
import type { AtOneRate } from './referrals';

type Row = Statement['rows'][number];

const KEYS = [
  'commission_pct',
  'day',
  'referred_number',
  'referred_no',
  'order_id',
  'kind',
] as const;
/** Leaves out what was entered and taken back again. */
const IS_SOMETHING = sql<SqlBool>`(sum(orders) <> 0 or sum(amount) <> 0)`;
/** One text is handed over twice as quickly as six values. Only the last can hold a space. */
const LINE = sql<string>`concat_ws(' ', kind, order_id, day, commission_pct, sum(amount), referred_no)`;

/** The doctor's orders and their changes. Naming each of their rates lets the index find the range. */
export async function statementRows(
  scope: Scope,
  doctorId: string,
  referred: readonly AtOneRate[],
  range: DayRange,
): Promise<Row[]> {
  if (referred.length === 0) return [];
  const rates = referred.map(({ commission_pct }) => commission_pct);
  const lines = await booked(scope, 'sums_by_order', range)
    .select(LINE.as('line'))
    .where('doctor_id', '=', doctorId)
    .where('commission_pct', 'in', rates)
    .groupBy(KEYS)
    .having(IS_SOMETHING)
    .orderBy('day')
    .orderBy('referred_number')
    .orderBy(sql`min(posting_id)`)
    .orderBy(sum('amount'))
    .execute();
  return lines.map(({ line }) => {
    const [kind, order_id = '', day = '', rate, amount, ...orderNo] = line.split(' ');
    return {
      kind: kind as Row['kind'],
      order_id,
      order_no: orderNo.join(' '),
      day,
      commission_pct: Number(rate),
      amount: Number(amount),
    };
  });
}
