import type { CountSummary, Tally } from '@optical-shop/domain/stock-counts';
import { sql } from 'kysely';
import { count, sum } from '../db/sums';
import type { Scope } from '../http/scope';
import { readCount } from './counts';
import { countedItems, DIFFERENCE, hasNotMoved, IS_STOPPED, missingItems, VALUE } from './lines';

export async function summarizeCount(scope: Scope, id: string): Promise<CountSummary> {
  const stockCount = await readCount(scope, id);
  const [isLost, isFound] = [sql`${DIFFERENCE} < 0`, sql`${DIFFERENCE} > 0`];
  const lines = await countedItems(scope, id)
    .select([
      count(sql`counted is not null`).as('counted'),
      count(IS_STOPPED).as('stopped'),
      count(isLost).as('lostItems'),
      sum(sql`-${DIFFERENCE}`, isLost).as('lostUnits'),
      sum(sql`-${VALUE}`, isLost).as('lostValue'),
      count(isFound).as('foundItems'),
      sum(DIFFERENCE, isFound).as('foundUnits'),
      sum(VALUE, isFound).as('foundValue'),
    ])
    .executeTakeFirstOrThrow();
  const missing = missingItems(scope, stockCount).select(count().as('items'));
  const gone = await missing
    .select([sum('quantity').as('units'), sum(sql`quantity * cost`).as('value')])
    .where(hasNotMoved(stockCount))
    .executeTakeFirstOrThrow();

  const tally = (items: number, units: number, value: number): Tally =>
    scope.user.role === 'owner' ? { items, units, value } : { items, units };
  return {
    ...stockCount,
    counted: lines.counted,
    lost: tally(lines.lostItems, lines.lostUnits, lines.lostValue),
    found: tally(lines.foundItems, lines.foundUnits, lines.foundValue),
    missing: (await missing.executeTakeFirstOrThrow()).items,
    gone: tally(gone.items, gone.units, gone.value),
    stopped_items: lines.stopped,
  };
}
