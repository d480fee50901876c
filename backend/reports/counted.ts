import { sumOf } from '@optical-shop/domain/money';
import type { DayRange } from '@optical-shop/domain/reports';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Tables } from '../db/tables';
import type { Scope } from '../http/scope';

export function within(column: string, { from, to }: DayRange): Expression<SqlBool> {
  return sql`${sql.ref(column)} between ${from} and ${to}`;
}

/** The books' sums for the range, by day and tax rate or by posting. */
export function booked<Sums extends 'sums_by_day' | 'sums_by_order'>(
  { db, shop }: Scope,
  sums: Sums,
  range: DayRange,
): SelectQueryBuilder<Tables & { sums: Tables[Sums] }, 'sums', object> {
  return db
    .selectFrom(db.dynamic.table(sums as 'sums_by_day').as('sums'))
    .where('sums.shop_id', '=', shop.id)
    .where(within('sums.day', range)) as never;
}

export function totalsOf<Column extends string>(
  rows: readonly Record<NoInfer<Column>, number>[],
  columns: readonly Column[],
): Record<Column, number> {
  const totals = columns.map((column) => [column, sumOf(rows.map((row) => row[column]))]);
  return Object.fromEntries(totals) as Record<Column, number>;
}
