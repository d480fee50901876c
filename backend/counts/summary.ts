import type { CountSummary, Tally } from '@optical-shop/domain/stock-counts';
import { sql } from 'kysely';
import { count, sum } from '../db/sums';
import type { Scope } from '../http/scope';
import { readCount } from './counts';
import {
  countedItems,
  DIFFERENCE,
  hasNotMoved,
  IS_STOPPED,
  IS_UNBOOKED,
  missingItems,
  VALUE,
} from './lines';

export async function summarizeCount(scope: Scope, id: string): Promise<CountSummary> {
  const stockCount = await readCount(scope, id);
  const [isLost, isFound] = [sql`${DIFFERENCE} < 0`, sql`${DIFFERENCE} > 0`];
  const lines = await countedItems(scope, id)
    .select([
      count(sql`counted is not null`).as('counted'),
      count(IS_UNBOOKED).as('unbooked'),
      count(IS_STOPPED).as('stopped'),
      count(isLost).as('lostItems'),
      sum(sql`-${DIFFERENCE}`, isLost).as('lostUnits'),
      sum(sql`-${VALUE}`, isLost).as('lostValue'),
      count(isFound).as('foundItems'),
      sum(DIFFERENCE, isFound).as('foundUnits'),
      sum(VALUE, isFound).as('foundValue'),
    ])
    .executeTakeFirstOrThrow();
  const missing = await missingItems(scope, stockCount)
    .select([hasNotMoved(stockCount).as('is_gone'), count().as('items')])
    .select([sum('quantity').as('units'), sum(sql`quantity * cost`).as('value')])
    .groupBy('is_gone')
    .execute();
  const gone = missing.find(({ is_gone }) => is_gone) ?? { items: 0, units: 0, value: 0 };

  const tally = (items: number, units: number, value: number): Tally =>
    scope.user.role === 'owner' ? { items, units, value } : { items, units };
  return {
    ...stockCount,
    counted: lines.counted,
    lost: tally(lines.lostItems, lines.lostUnits, lines.lostValue),
    found: tally(lines.foundItems, lines.foundUnits, lines.foundValue),
    missing: missing.reduce((all, { items }) => all + items, 0),
    gone: tally(gone.items, gone.units, gone.value),
    stopped_items: lines.stopped,
    unbooked: lines.unbooked + (stockCount.uncounted_are_gone ? gone.items : 0),
  };
}
