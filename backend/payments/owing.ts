import type { PageQuery } from '@optical-shop/domain/fields';
import type { OwingPage } from '@optical-shop/domain/orders';
import { sql, type SelectQueryBuilder } from 'kysely';
import { fetchPage, type Ordering } from '../http/paging';
import { count, sum } from '../db/sums';
import type { Tables } from '../db/tables';
import type { Scope } from '../http/scope';
import { readSummaries } from '../orders/read-order';

/** What is owed to the shop, the payers' part of that, or what the shop owes. */
type Debt = 'balance' | 'payer_balance' | 'refund_due';

const OLDEST_DUE_FIRST: Ordering = { by: { due_date: 'text', number: 'number' }, direction: 'asc' };

export function ordersOwing(
  { db, shop }: Scope,
  debt: Debt,
): SelectQueryBuilder<Tables, 'orders', object> {
  // The zero is a literal so that the partial index applies.
  return db.selectFrom('orders').where('shop_id', '=', shop.id).where(debt, '>', sql.lit(0));
}

export function sumOwing(scope: Scope, debt: Debt): Promise<Pick<OwingPage, 'count' | 'total'>> {
  return ordersOwing(scope, debt)
    .select([count().as('count'), sum(debt).as('total')])
    .executeTakeFirstOrThrow();
}

export async function listOwing(scope: Scope, debt: Debt, page: PageQuery): Promise<OwingPage> {
  const keys = ordersOwing(scope, debt).select(['due_date', 'number']);
  const { items, next_cursor } = await fetchPage(keys, OLDEST_DUE_FIRST, page);
  return {
    ...(await sumOwing(scope, debt)),
    items: await readSummaries(scope, items),
    next_cursor,
  };
}
