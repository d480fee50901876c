import type { DayRange, SalesReport } from '@optical-shop/domain/reports';
import { shownName } from '../db/authors';
import { sum } from '../db/sums';
import type { Scope } from '../http/scope';
import { booked } from './counted';

const FIGURES = ['orders', 'revenue', 'returned', 'discounts'] as const;

/** Whatever happens to an order later counts for the person who took it. */
export async function salesByMember(
  scope: Scope,
  range: DayRange,
): Promise<SalesReport['members']> {
  const sums = booked(scope, 'sums_by_day', range)
    .select(['taken_by as user_id', ...FIGURES.map((name) => sum(name).as(name))])
    .groupBy('taken_by');
  const rows = await scope.db
    .selectFrom(sums.as('taken'))
    .innerJoin('users', 'users.id', 'taken.user_id')
    .selectAll('taken')
    .select(shownName().as('name'))
    .orderBy('revenue', 'desc')
    .orderBy('user_id')
    .execute();
  return rows.filter((row) => FIGURES.some((figure) => row[figure] !== 0));
}
