import { addDays } from '@optical-shop/domain/days';
import { TOP_ROWS, type CustomersReport, type DayRange } from '@optical-shop/domain/reports';
import { sql, type RawBuilder } from 'kysely';
import { sum } from '../db/sums';
import { CSV_BATCH } from '../http/csv';
import type { Scope } from '../http/scope';
import { ordersOwing } from '../payments/owing';
import { booked, totalsOf, within } from './counted';

type Spender = CustomersReport['rows'][number];

/**
 * Defines `spends`: each customer's orders in the range, and their spend net of the returns made
 * in it. New customers join the same sort, which is quicker than looking each buyer up.
 */
function withSpends(scope: Scope, range: DayRange): RawBuilder<unknown> {
  const entered = booked(scope, 'sums_by_order', range).select(['customer_id', 'orders', 'amount']);
  return sql`with spends as materialized (
    select customer_id, sum(orders) as orders, sum(spend) as spend, max(is_new) as is_new
    from (
      select customer_id, orders, amount as spend, 0 as is_new from ${entered} as entered
      union all select id, 0, 0, 1 from customers
        where shop_id = ${scope.shop.id} and ${within('new_on', range)}
    ) as entries
    group by customer_id
  )`;
}

/** Someone who only returned goods counts too, since their spend is in the sum. */
const IS_SPENDER = sql`orders <> 0 or spend <> 0`;
const SPENDERS = sql`select * from spends where ${IS_SPENDER}`;
const HIGHEST_SPEND_FIRST = sql`spend desc, customer_id`;

export function everySpender(scope: Scope, range: DayRange): AsyncIterable<Spender> {
  const named = sql<Spender>`(${withSpends(scope, range)}
    select spenders.*, name from (${SPENDERS}) as spenders
    join customers on customers.id = customer_id)`;
  const ranked = scope.db.selectFrom(named.as('named')).selectAll().orderBy(HIGHEST_SPEND_FIRST);
  return ranked.stream(CSV_BATCH);
}

/** A top customer or, where `customer_id` is blank, the sums of the new or of the returning. */
type TopOrSums = Spender & { is_new: number; customers: number; everyone: number };

export async function customersReport(scope: Scope, range: DayRange): Promise<CustomersReport> {
  // One query, so that the orders are grouped once.
  const { rows } = await sql<TopOrSums>`${withSpends(scope, range)}
    select customer_id, name, orders, spend, is_new, 0 as customers, 0 as everyone
    from (${SPENDERS} order by ${HIGHEST_SPEND_FIRST} limit ${sql.lit(TOP_ROWS)}) as top
    join customers on customers.id = customer_id
    union all ${sumsWhere(1)} union all ${sumsWhere(0)}
    order by ${HIGHEST_SPEND_FIRST}`.execute(scope.db);
  const sumsOf = (isNew: number): Record<'customers' | 'orders' | 'spend' | 'everyone', number> =>
    totalsOf(
      rows.filter((row) => row.customer_id === '' && row.is_new === isNew),
      ['customers', 'orders', 'spend', 'everyone'],
    );
  return {
    rows: rows.filter((row) => row.customer_id !== ''),
    totals: { new_customers: sumsOf(1).everyone },
    buyers: { new: sumsOf(1), returning: sumsOf(0) },
    owed: await owedByAge(scope),
  };
}

function sumsWhere(isNew: number): RawBuilder<unknown> {
  return sql`select '', '', ${sum('orders')}, ${sum('spend')}, ${sql.lit(isNew)},
    count(*) filter (where ${IS_SPENDER}), count(*) from spends where is_new = ${sql.lit(isNew)}`;
}

function owedByAge(scope: Scope): Promise<CustomersReport['owed']> {
  const ago = (days: number): string => addDays(scope.today, -days);
  return ordersOwing(scope, 'balance')
    .select((order) => [
      sum('balance', order('due_date', '>=', scope.today)).as('not_yet_due'),
      sum('balance', order.between('due_date', ago(30), ago(1))).as('days_1_30'),
      sum('balance', order.between('due_date', ago(60), ago(31))).as('days_31_60'),
      sum('balance', order('due_date', '<', ago(60))).as('over_60'),
    ])
    .executeTakeFirstOrThrow();
}
