import { sumOf } from '@optical-shop/domain/money';
import type { DayRange } from '@optical-shop/domain/reports';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Tables } from '../db/tables';
import type { Scope } from '../http/scope';

export function within(column: string, { from, to }: DayRange): Expression<SqlBool> {
  return sql`${sql.ref(column)} between ${from} and ${to}`;
}

/** The orders made in the range. Cancelled ones count nowhere. */
export function ordersMade(
  { db, shop }: Scope,
  range: DayRange,
): SelectQueryBuilder<Tables, 'orders', object> {
  return db
    .selectFrom('orders')
    .where('orders.shop_id', '=', shop.id)
    .where('orders.status', '<>', sql.lit('cancelled' as const))
    .where(within('orders.day', range));
}

/** The returns made in the range, whenever their orders were. */
export function returnsMade(
  { db, shop }: Scope,
  range: DayRange,
): SelectQueryBuilder<Tables, 'order_returns' | 'orders', object> {
  return db
    .selectFrom('order_returns')
    .innerJoin('orders', 'orders.id', 'order_returns.order_id')
    .where('order_returns.shop_id', '=', shop.id)
    .where(within('order_returns.day', range));
}

export function totalsOf<Column extends string>(
  rows: readonly Record<NoInfer<Column>, number>[],
  columns: readonly Column[],
): Record<Column, number> {
  const totals = columns.map((column) => [column, sumOf(rows.map((row) => row[column]))]);
  return Object.fromEntries(totals) as Record<Column, number>;
}
