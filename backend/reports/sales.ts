import { addDays, daysBetween } from '@optical-shop/domain/days';
import { share } from '@optical-shop/domain/money';
import { PAYMENT_METHODS } from '@optical-shop/domain/payments';
import type { DayRange, SalesReport } from '@optical-shop/domain/reports';
import type { SelectQueryBuilder } from 'kysely';
import { count, sum } from '../db/sums';
import type { Tables } from '../db/tables';
import type { Scope } from '../http/scope';
import { ordersMade, returnsMade, totalsOf, within } from './counted';

interface DayOfOrders {
  day: string;
  orders: number;
  revenue: number;
  outstanding: number;
  discounts: number;
  tax: number;
}
type DayOfSales = SalesReport['rows'][number] & DayOfOrders;

/** One row for every day of the range, with orders or without. */
export async function ordersByDay(scope: Scope, range: DayRange): Promise<DayOfOrders[]> {
  const rows = await ordersMade(scope, range)
    .select([
      'day',
      count().as('orders'),
      sum('total').as('revenue'),
      sum('balance').as('outstanding'),
      sum('discount').as('discounts'),
      sum('tax').as('tax'),
    ])
    .groupBy('day')
    .execute();
  const byDay = new Map(rows.map((row) => [row.day, row]));
  return Array.from({ length: daysBetween(range.from, range.to) + 1 }, (_, index) => {
    const day = addDays(range.from, index);
    return byDay.get(day) ?? { day, orders: 0, revenue: 0, outstanding: 0, discounts: 0, tax: 0 };
  });
}

/** Money taken counts on its own date, even if its order was cancelled later. */
function paymentsTaken(
  { db, shop }: Scope,
  range: DayRange,
): SelectQueryBuilder<Tables, 'payments', { amount: number }> {
  return db
    .selectFrom('payments')
    .select(sum('amount').as('amount'))
    .where('shop_id', '=', shop.id)
    .where(within('paid_at', range))
    .where('voided_at', 'is', null);
}

function amountsBy<Row extends { amount: number }>(
  rows: readonly Row[],
  key: keyof Row,
): (value: string) => number {
  const amounts = new Map<unknown, number>();
  for (const row of rows) amounts.set(row[key], (amounts.get(row[key]) ?? 0) + row.amount);
  return (value) => amounts.get(value) ?? 0;
}

/** Its rows also hold each day's discounts and tax, for the CSV. */
export async function salesReport(
  scope: Scope,
  range: DayRange,
): Promise<Omit<SalesReport, 'rows'> & { rows: DayOfSales[] }> {
  const payments = await paymentsTaken(scope, range)
    .select(['paid_at', 'method'])
    .groupBy(['paid_at', 'method'])
    .execute();
  const returns = await returnsMade(scope, range)
    .select(['order_returns.day', sum('amount').as('amount')])
    .groupBy('order_returns.day')
    .execute();
  const refunds = await scope.db
    .selectFrom('refunds')
    .select(['paid_at', sum('amount').as('amount')])
    .where('shop_id', '=', scope.shop.id)
    .where(within('paid_at', range))
    .groupBy('paid_at')
    .execute();
  const [collectedOn, collectedBy] = [
    amountsBy(payments, 'paid_at'),
    amountsBy(payments, 'method'),
  ];
  const [returnedOn, refundedOn] = [amountsBy(returns, 'day'), amountsBy(refunds, 'paid_at')];

  const rows = (await ordersByDay(scope, range)).map((row) => ({
    ...row,
    collected: collectedOn(row.day),
    returned: returnedOn(row.day),
    refunded: refundedOn(row.day),
  }));
  const totals = totalsOf(rows, [
    'orders',
    'revenue',
    'returned',
    'collected',
    'refunded',
    'outstanding',
  ]);
  return {
    rows,
    totals,
    ...totalsOf(rows, ['discounts', 'tax']),
    average_order: share(totals.revenue, 1, totals.orders),
    methods: PAYMENT_METHODS.map((method) => ({ method, collected: collectedBy(method) })),
    previous: await periodBefore(scope, range),
  };
}

async function periodBefore(
  scope: Scope,
  { from, to }: DayRange,
): Promise<SalesReport['previous']> {
  const range = { from: addDays(from, -daysBetween(from, to) - 1), to: addDays(from, -1) };
  const { orders, revenue } = await ordersMade(scope, range)
    .select([count().as('orders'), sum('total').as('revenue')])
    .executeTakeFirstOrThrow();
  const { amount: collected } = await paymentsTaken(scope, range).executeTakeFirstOrThrow();
  return { ...range, orders, revenue, collected, average_order: share(revenue, 1, orders) };
}
