import { sumOf } from '@optical-shop/domain/money';
import { PAYMENT_METHODS, type PaymentMethod } from '@optical-shop/domain/payments';
import type { DayRange } from '@optical-shop/domain/reports';
import type { DayFigures } from '@optical-shop/domain/till';
import { sql } from 'kysely';
import { sum } from '../db/sums';
import type { Scope } from '../http/scope';

type Till = Pick<Scope, 'db'> & { shop: { id: string } };

/** Adds up a range's money once, and then answers for any day in it. */
export async function figuresIn(
  scope: Till,
  range: DayRange,
): Promise<(day: string) => DayFigures> {
  const payments = await byMethod(scope, 'payments', range);
  const refunds = await byMethod(scope, 'refunds', range);
  const movements = await scope.db
    .selectFrom('cash_movements')
    .select(['entered_on', sum('amount', sql`amount > 0`).as('cash_in')])
    .select(sum(sql`-amount`, sql`amount < 0`).as('cash_out'))
    .where('shop_id', '=', scope.shop.id)
    .where((row) => row.between('entered_on', range.from, range.to))
    .where('voided_at', 'is', null)
    .groupBy('entered_on')
    .execute();
  const movedOn = new Map(movements.map((row) => [row.entered_on, row]));

  return (day) => {
    const methods = PAYMENT_METHODS.map((method) => {
      const [collected, refunded] = [payments(day, method), refunds(day, method)];
      return { method, collected, refunded, net: collected - refunded };
    });
    const collected = sumOf(methods.map((row) => row.collected));
    const refunded = sumOf(methods.map((row) => row.refunded));
    const { cash_in = 0, cash_out = 0 } = movedOn.get(day) ?? {};
    return { collected, refunded, net: collected - refunded, methods, cash_in, cash_out };
  };
}

export async function figuresOn(scope: Scope, day: string): Promise<DayFigures> {
  return (await figuresIn(scope, { from: day, to: day }))(day);
}

async function byMethod(
  { db, shop }: Till,
  table: 'payments' | 'refunds',
  { from, to }: DayRange,
): Promise<(day: string, method: PaymentMethod) => number> {
  const rows = await db
    .selectFrom(table)
    .select(['paid_at', 'method', sum('amount').as('amount')])
    .where('shop_id', '=', shop.id)
    .where((row) => row.between('paid_at', from, to))
    .where('voided_at', 'is', null)
    .groupBy(['paid_at', 'method'])
    .execute();
  const amounts = new Map(rows.map((row) => [row.paid_at + row.method, row.amount]));
  return (day, method) => amounts.get(day + method) ?? 0;
}
