import { addDays } from '@optical-shop/domain/days';
import { TOP_ROWS, type CustomersReport, type DayRange } from '@optical-shop/domain/reports';
import { sql, type RawBuilder } from 'kysely';
import { isPerson } from '../customers/walk-in';
import { count, sum } from '../db/sums';
import { CSV_BATCH } from '../http/csv';
import type { Scope } from '../http/scope';
import { ordersOwing } from '../payments/owing';
import { booked, within } from './counted';

type Spender = CustomersReport['rows'][number];
type Buyers = CustomersReport['buyers']['new'];

const SPEND = sql`sum(orders) as orders, sum(amount) as spend`;
/** Someone who only returned goods counts too, since their spend is in the sum. */
const IS_SPENDER = sql`sum(orders) <> 0 or sum(amount) <> 0`;
const HIGHEST_SPEND_FIRST = sql`spend desc, customer_id`;

/** Each customer's orders in the range, and their spend net of the returns made in it. */
function spends(scope: Scope, range: DayRange): RawBuilder<unknown> {
  return sql`select customer_id, ${SPEND} from sums_by_order
    where shop_id = ${scope.shop.id} and ${within('day', range)}
      and ${isPerson(scope.shop, 'customer_id')}
    group by customer_id having ${IS_SPENDER}`;
}

export function everySpender(scope: Scope, range: DayRange): AsyncIterable<Spender> {
  const named = sql<Spender>`(select spends.*, name from (${spends(scope, range)}) as spends
    join customers on customers.id = customer_id)`;
  const ranked = scope.db.selectFrom(named.as('named')).selectAll().orderBy(HIGHEST_SPEND_FIRST);
  return ranked.stream(CSV_BATCH);
}

/** Each row also counts all who spent, so that the sums are grouped once. */
async function topSpenders(
  scope: Scope,
  range: DayRange,
): Promise<(Spender & { spenders: number })[]> {
  const { rows } = await sql<Spender & { spenders: number }>`
    with spends as materialized (${spends(scope, range)})
    select top.*, name, (select count(*) from spends) as spenders
    from (select * from spends order by ${HIGHEST_SPEND_FIRST} limit ${sql.lit(TOP_ROWS)}) as top
    join customers on customers.id = customer_id
    order by ${HIGHEST_SPEND_FIRST}`.execute(scope.db);
  return rows;
}

/** Those who became customers in the range, and how many of them bought in it. */
function newcomers({ db, shop }: Scope, range: DayRange): Promise<Buyers & { everyone: number }> {
  const each = sql`(select ${SPEND}, case when ${IS_SPENDER} then 1 else 0 end as customers
    from customers left join sums_by_order on customer_id = id and ${within('day', range)}
    where customers.shop_id = ${shop.id} and ${within('new_on', range)}
    group by new_on, id)`;
  return db
    .selectFrom(each.as('newcomers'))
    .select([
      count().as('everyone'),
      ...(['customers', 'orders', 'spend'] as const).map((name) => sum(name).as(name)),
    ])
    .executeTakeFirstOrThrow();
}

export async function customersReport(scope: Scope, range: DayRange): Promise<CustomersReport> {
  const rows = await topSpenders(scope, range);
  const { everyone, ...fresh } = await newcomers(scope, range);
  const all = await booked(scope, 'sums_by_day', range)
    .select([sum('orders').as('orders'), sum(sql`revenue - returned`).as('spend')])
    .executeTakeFirstOrThrow();
  const walk_ins = await scope.db
    .selectFrom('sums_by_order')
    .select([sum('orders').as('orders'), sum('amount').as('spend')])
    .where('customer_id', '=', scope.shop.id)
    .where(within('day', range))
    .executeTakeFirstOrThrow();
  const returning = {
    customers: (rows[0]?.spenders ?? 0) - fresh.customers,
    orders: all.orders - fresh.orders - walk_ins.orders,
    spend: all.spend - fresh.spend - walk_ins.spend,
  };
  return {
    rows,
    totals: { new_customers: everyone },
    buyers: { new: fresh, returning },
    walk_ins,
    owed: await owedByAge(scope),
  };
}

function owedByAge(scope: Scope): Promise<CustomersReport['owed']> {
  const ago = (days: number): string => addDays(scope.today, -days);
  return ordersOwing(scope, 'balance')
    .select((order) => [
      sum('customer_balance', order('due_date', '>=', scope.today)).as('not_yet_due'),
      sum('customer_balance', order.between('due_date', ago(30), ago(1))).as('days_1_30'),
      sum('customer_balance', order.between('due_date', ago(60), ago(31))).as('days_31_60'),
      sum('customer_balance', order('due_date', '<', ago(60))).as('over_60'),
    ])
    .executeTakeFirstOrThrow();
}
