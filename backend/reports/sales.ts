import { addDays, daysBetween } from '@optical-shop/domain/days';
import { share, sumOf } from '@optical-shop/domain/money';
import { PAYMENT_METHODS } from '@optical-shop/domain/payments';
import type { DayRange, SalesReport } from '@optical-shop/domain/reports';
import { readPacks } from '../books/packs';
import { sum } from '../db/sums';
import type { Scope } from '../http/scope';
import { ordersOwing } from '../payments/owing';
import { booked, totalsOf, within } from './counted';
import { salesByMember } from './sales-by-member';

const BOOKED = ['orders', 'revenue', 'changes', 'returned', 'discounts', 'tax'] as const;
const NOTHING = { orders: 0, revenue: 0, changes: 0, returned: 0, discounts: 0, tax: 0 };

type DayOfOrders = typeof NOTHING & { day: string };
type DayOfSales = SalesReport['rows'][number] & DayOfOrders;
type Taken = Record<'paid_at' | 'method', string> & { amount: number };

/** One row for every day of the range, with entries or without. */
export async function ordersByDay(scope: Scope, range: DayRange): Promise<DayOfOrders[]> {
  const rows = await booked(scope, 'sums_by_day', range)
    .select(['day', ...BOOKED.map((name) => sum(name).as(name))])
    .groupBy('day')
    .execute();
  const byDay = new Map(rows.map((row) => [row.day, row]));
  return Array.from({ length: daysBetween(range.from, range.to) + 1 }, (_, index) => {
    const day = addDays(range.from, index);
    return byDay.get(day) ?? { day, ...NOTHING };
  });
}

async function taxesByRate(scope: Scope, range: DayRange): Promise<SalesReport['taxes']> {
  const rates = await booked(scope, 'sums_by_day', range)
    .select(['tax_rate as rate', sum('net').as('net'), sum('tax').as('tax')])
    .groupBy('tax_rate')
    .orderBy('tax_rate')
    .execute();
  return rates.filter(({ net, tax }) => net !== 0 || tax !== 0);
}

/** Money taken counts on its own date, even if its order was cancelled later. */
async function paymentsTaken(scope: Scope, range: DayRange): Promise<Taken[]> {
  const taken: Taken[] = [];
  await readPacks(scope, 'payments', range, (pack, paid_at) => {
    for (const { method, amount } of JSON.parse(pack) as Omit<Taken, 'paid_at'>[])
      taken.push({ paid_at, method, amount });
  });
  return taken;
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
  // Asked for together, so that the database works while its last answer is read.
  const [payments, debts, refunds, days, taxes, members, previous] = await Promise.all([
    paymentsTaken(scope, range),
    ordersOwing(scope, 'balance')
      .select(['day', sum('balance').as('amount')])
      .where(within('day', range))
      .groupBy('day')
      .execute(),
    scope.db
      .selectFrom('refunds')
      .select(['paid_at', sum('amount').as('amount')])
      .where('shop_id', '=', scope.shop.id)
      .where(within('paid_at', range))
      .where('voided_at', 'is', null)
      .groupBy('paid_at')
      .execute(),
    ordersByDay(scope, range),
    taxesByRate(scope, range),
    salesByMember(scope, range),
    periodBefore(scope, range),
  ]);
  const [collectedOn, collectedBy] = [
    amountsBy(payments, 'paid_at'),
    amountsBy(payments, 'method'),
  ];
  const [owedFor, refundedOn] = [amountsBy(debts, 'day'), amountsBy(refunds, 'paid_at')];

  const rows = days.map((row) =>
    Object.assign(row, {
      collected: collectedOn(row.day),
      outstanding: owedFor(row.day),
      refunded: refundedOn(row.day),
    }),
  );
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
    ...totalsOf(rows, ['changes', 'discounts', 'tax']),
    taxes,
    average_order: averageOf(totals),
    methods: PAYMENT_METHODS.map((method) => ({ method, collected: collectedBy(method) })),
    members,
    previous,
  };
}

/** A range can take back more orders than it took, and then has no average. */
function averageOf({ orders, revenue }: Pick<DayOfOrders, 'orders' | 'revenue'>): number {
  return orders > 0 ? share(revenue, 1, orders) : 0;
}

async function periodBefore(
  scope: Scope,
  { from, to }: DayRange,
): Promise<SalesReport['previous']> {
  const range = { from: addDays(from, -daysBetween(from, to) - 1), to: addDays(from, -1) };
  const { orders, revenue } = await booked(scope, 'sums_by_day', range)
    .select([sum('orders').as('orders'), sum('revenue').as('revenue')])
    .executeTakeFirstOrThrow();
  const collected = sumOf((await paymentsTaken(scope, range)).map(({ amount }) => amount));
  return { ...range, orders, revenue, collected, average_order: averageOf({ orders, revenue }) };
}
