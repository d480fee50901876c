import { addDays } from '@optical-shop/domain/days';
import { TOP_ROWS, type CustomersReport, type DayRange } from '@optical-shop/domain/reports';
import { sql, type SelectQueryBuilder } from 'kysely';
import { count, sum } from '../db/sums';
import type { Tables } from '../db/tables';
import type { Scope } from '../http/scope';
import { ordersOwing } from '../payments/owing';
import { ordersMade, returnsMade, within } from './counted';

type Spender = CustomersReport['rows'][number];
type Spend = Omit<Spender, 'name'>;

/** Each customer's orders in the range, and their spend net of the returns made in it. */
function spendByCustomer(
  scope: Scope,
  range: DayRange,
): SelectQueryBuilder<Tables & { entries: Spend }, 'entries', Spend> {
  const made = ordersMade(scope, range).select([
    'customer_id',
    sql<number>`1`.as('orders'),
    'total as spend',
  ]);
  const returned = returnsMade(scope, range).select([
    'customer_id',
    sql<number>`0`.as('orders'),
    sql<number>`-amount`.as('spend'),
  ]);
  return scope.db
    .selectFrom(made.unionAll(returned).as('entries'))
    .select(['customer_id', sum('orders').as('orders'), sum('spend').as('spend')])
    .groupBy('customer_id');
}

export function everySpender(scope: Scope, range: DayRange): Promise<Spender[]> {
  return scope.db
    .selectFrom(spendByCustomer(scope, range).as('spends'))
    .innerJoin('customers', 'customers.id', 'spends.customer_id')
    .select(['customer_id', 'name', 'orders', 'spend'])
    .orderBy('spend', 'desc')
    .orderBy('customer_id')
    .execute();
}

export async function customersReport(scope: Scope, range: DayRange): Promise<CustomersReport> {
  const { db, shop } = scope;
  const newCustomers = db
    .selectFrom('customers')
    .where('shop_id', '=', shop.id)
    .where(within('new_on', range));
  const ordered = sql`orders > 0`;
  // One query, so that the orders are grouped once: each top row carries the same sums.
  const rows = await db
    .with(
      (cte) => cte('spends').materialized(),
      () => spendByCustomer(scope, range),
    )
    .with('top', (from) =>
      from
        .selectFrom('spends')
        .selectAll()
        .orderBy('spend', 'desc')
        .orderBy('customer_id')
        .limit(TOP_ROWS),
    )
    .with('everyone', (from) =>
      from
        .selectFrom('spends')
        .select([
          count(ordered).as('all_customers'),
          sum('orders').as('all_orders'),
          sum('spend').as('all_spend'),
        ]),
    )
    .with('newcomers', (from) =>
      from
        .selectFrom('spends')
        .select([
          count(ordered).as('new_customers'),
          sum('orders').as('new_orders'),
          sum('spend').as('new_spend'),
        ])
        .where('customer_id', 'in', newCustomers.select('id')),
    )
    .selectFrom(['everyone', 'newcomers', 'top'])
    .innerJoin('customers', 'customers.id', 'top.customer_id')
    .selectAll(['top', 'everyone', 'newcomers'])
    .select('name')
    .orderBy('spend', 'desc')
    .orderBy('customer_id')
    .execute();
  const {
    all_customers = 0,
    all_orders = 0,
    all_spend = 0,
    new_customers = 0,
    new_orders = 0,
    new_spend = 0,
  } = rows[0] ?? {};
  return {
    rows,
    totals: await newCustomers.select(count().as('new_customers')).executeTakeFirstOrThrow(),
    buyers: {
      new: { customers: new_customers, orders: new_orders, spend: new_spend },
      returning: {
        customers: all_customers - new_customers,
        orders: all_orders - new_orders,
        spend: all_spend - new_spend,
      },
    },
    owed: await owedByAge(scope),
  };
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
