import type { DayChange } from '@optical-shop/domain/books';
import { sum } from '../db/sums';
import type { Scope } from '../http/scope';
import { booked } from '../reports/counted';

const KEYS = ['posting_id', 'kind', 'order_id', 'order_no', 'buyer_name'] as const;

/** Oldest first. They add up to the day's `changes` less its `returned`. */
export function changesOfDay(scope: Scope, day: string): Promise<DayChange[]> {
  return booked(scope, 'sums_by_order', { from: day, to: day })
    .innerJoin('orders as taken', 'taken.id', 'order_id')
    .select([...KEYS, sum('amount').as('amount')])
    .where('kind', 'not in', ['order', 'commission'])
    .groupBy(KEYS)
    .having(sum('amount'), '<>', 0)
    .orderBy('posting_id')
    .execute();
}
