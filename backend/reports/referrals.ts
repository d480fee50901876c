import { percentOf } from '@optical-shop/domain/money';
import type { DayRange, Statement } from '@optical-shop/domain/reports';
import { sql } from 'kysely';
import { numbersOfPack } from '../books/pack-text';
import { readPacks } from '../books/packs';
import { ROWID } from '../db/rowids';
import { sum } from '../db/sums';
import type { Scope } from '../http/scope';
import { booked } from './counted';

/** A doctor's revenue at one rate, net of returns, and its commission rounded once. */
export type AtOneRate = Statement['rates'][number] & {
  doctor_id: string;
  /** Revenue from the shop's first day to the range's last. */
  ever: number;
};
type Sums = Omit<AtOneRate, 'commission' | 'doctor_id'>;

export const ALL_TIME: DayRange = { from: '1900-01-01', to: '2199-12-31' };

function withCommission(doctor_id: string, sums: Sums): AtOneRate {
  return { ...sums, doctor_id, commission: percentOf(sums.revenue, sums.commission_pct) };
}

/** The lowest rate first. One doctor's postings are fewer than all the shop's packs. */
export async function referralsOf(scope: Scope, id: string, range: DayRange): Promise<AtOneRate[]> {
  const inRange = sql`day >= ${range.from}`;
  const rows = await booked(scope, 'sums_by_order', { ...ALL_TIME, to: range.to })
    .select([sum('orders', inRange).as('orders'), sum('amount', inRange).as('revenue')])
    .select(['commission_pct', sum('amount').as('ever')])
    .where('doctor_id', '=', id)
    .groupBy('commission_pct')
    .orderBy('commission_pct')
    .execute();
  return rows.map((sums) => withCommission(id, sums));
}

export async function everyReferral(scope: Scope, range: DayRange): Promise<AtOneRate[]> {
  const doctors = await scope.db
    .selectFrom('doctors')
    .select(['id', ROWID.as('rowid')])
    .where('shop_id', '=', scope.shop.id)
    .execute();
  const ratesOf = new Map(doctors.map(({ rowid }) => [rowid, [] as Sums[]]));
  await readPacks(scope, 'doctors', { ...ALL_TIME, to: range.to }, (text, day) => {
    const pack = numbersOfPack(text);
    const isInRange = day >= range.from;
    for (let at = 0; at < pack.length; at += 4) {
      const sums = atRate(ratesOf.get(pack[at] ?? 0) ?? [], (pack[at + 1] ?? 0) / 100);
      const amount = pack[at + 3] ?? 0;
      sums.ever += amount;
      if (!isInRange) continue;
      sums.orders += pack[at + 2] ?? 0;
      sums.revenue += amount;
    }
  });
  return doctors.flatMap(({ id, rowid }) =>
    (ratesOf.get(rowid) ?? []).map((sums) => withCommission(id, sums)),
  );
}

function atRate(rates: Sums[], commission_pct: number): Sums {
  for (const sums of rates) if (sums.commission_pct === commission_pct) return sums;
  const first = { commission_pct, orders: 0, revenue: 0, ever: 0 };
  rates.push(first);
  return first;
}
