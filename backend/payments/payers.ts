import type { Page, PageQuery } from '@optical-shop/domain/fields';
import { searchWords } from '@optical-shop/domain/folding';
import type { OwingPage } from '@optical-shop/domain/orders';
import type { PayerDebt, PayerOrdersQuery } from '@optical-shop/domain/payers';
import { sql } from 'kysely';
import { foldedKey, holdsWords } from '../db/searching';
import { count, sum } from '../db/sums';
import { fetchPage, type Ordering } from '../http/paging';
import type { Scope } from '../http/scope';
import { readSummaries } from '../orders/read-order';
import { ordersOwing } from './owing';

const A_TO_Z: Ordering = { by: { payer_key: 'text' }, direction: 'asc' };
const OLDEST_FIRST: Ordering = { by: { day: 'text', number: 'number' }, direction: 'asc' };
const SUGGESTIONS = 8;

/** Spellings that differ only in case or accents are one payer. */
const NAME = sql<string>`min(payer_name)`.as('name');

export function listPayers(scope: Scope, page: PageQuery): Promise<Page<PayerDebt>> {
  const debts = ordersOwing(scope, 'payer_balance')
    .select(['payer_key', NAME, count().as('orders'), sum('payer_balance').as('balance')])
    .select(sql<string>`min(day)`.as('since'))
    .groupBy('payer_key');
  return fetchPage(debts, A_TO_Z, page);
}

export async function listPayerOrders(scope: Scope, query: PayerOrdersQuery): Promise<OwingPage> {
  const owed = ordersOwing(scope, 'payer_balance').where('payer_key', '=', foldedKey(query.name));
  const { items, next_cursor } = await fetchPage(
    owed.select(['day', 'number']),
    OLDEST_FIRST,
    query,
  );
  const sums = await owed
    .select([count().as('count'), sum('payer_balance').as('total')])
    .executeTakeFirstOrThrow();
  return { ...sums, items: await readSummaries(scope, items), next_cursor };
}

/** Names that orders have had, the most used first. */
export async function suggestPayers(
  { db, shop }: Scope,
  typed: string,
): Promise<Page<{ name: string }>> {
  const items = await db
    .selectFrom('orders')
    .select(NAME)
    .where('shop_id', '=', shop.id)
    .where('payer_key', 'is not', null)
    .groupBy('payer_key')
    .having(holdsWords('payer_key', searchWords(typed)))
    .orderBy(count(), 'desc')
    .orderBy('payer_key')
    .limit(SUGGESTIONS)
    .execute();
  return { items, next_cursor: null };
}
