import type { PageQuery } from '@optical-shop/domain/fields';
import type { OwingPage } from '@optical-shop/domain/orders';
import { sql } from 'kysely';
import { fetchPage, type Ordering } from '../db/paging';
import type { Scope } from '../http/scope';
import { readSummaries } from '../orders/read-order';

const OLDEST_DUE_FIRST: Ordering = { by: { due_date: 'text', number: 'number' }, direction: 'asc' };

/** The orders on which the customer owes a `balance`, or the shop a `refund_due`. */
export async function listOwing(
  scope: Scope,
  debt: 'balance' | 'refund_due',
  page: PageQuery,
): Promise<OwingPage> {
  // The zero is a literal so that the partial index applies.
  const owing = scope.db
    .selectFrom('orders')
    .where('shop_id', '=', scope.shop.id)
    .where(debt, '>', sql.lit(0));
  const { items, next_cursor } = await fetchPage(
    owing.select(['due_date', 'number']),
    OLDEST_DUE_FIRST,
    page,
  );
  const sums = await owing
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.coalesce(fn.sum<number>(debt), sql.lit(0)).as('total'),
    ])
    .executeTakeFirstOrThrow();
  return { ...sums, items: await readSummaries(scope, items), next_cursor };
}
