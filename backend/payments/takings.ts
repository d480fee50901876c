import type { PageQuery } from '@optical-shop/domain/fields';
import type { Takings, TakingsQuery } from '@optical-shop/domain/till';
import { sql, type AliasedRawBuilder } from 'kysely';
import { AUTHOR } from '../db/authors';
import { isAmong, packIds } from '../db/searching';
import { narrowToPage, pageFrom, type Ordering } from '../http/paging';
import type { Scope } from '../http/scope';
import { cashMovementsOn } from './cash-movements';
import { closingRows, lastFloat, presentClosing } from './closings';
import { figuresOn } from './day-figures';

type Entry = Takings['entries'][number];

const NEWEST_FIRST: Ordering = { by: { id: 'text' }, direction: 'desc' };
const SHOWN = [
  'id',
  'order_id',
  'amount',
  'method',
  'paid_at',
  'note',
  'entered_on',
  'voided_at',
  'void_reason',
  'created_by',
  'created_at',
] as const;

/** For a query that has `entries` and their `orders`: the payer who paid, or was refunded. */
export function payerOfEntry(kind: Entry['kind']): AliasedRawBuilder<string | null, 'payer_name'> {
  const isPayers = sql.ref(kind === 'payment' ? 'entries.from_payer' : 'entries.to_payer');
  return sql<string | null>`case when ${isPayers} = 1 then payer_name end`.as('payer_name');
}

/** A day's money by method, less refunds, with its counts and a page of the entries behind it. */
export async function takingsOn(scope: Scope, query: TakingsQuery): Promise<Takings> {
  const day = query.day ?? scope.today;
  const [figures, payments, refunds] = await Promise.all([
    figuresOn(scope, day),
    entriesOn(scope, 'payment', day, query),
    entriesOn(scope, 'refund', day, query),
  ]);
  const entries = [...payments, ...refunds].sort((a, b) => (a.id < b.id ? 1 : -1));
  const { items, next_cursor } = pageFrom(entries, NEWEST_FIRST, query);
  const counts = await closingRows(scope, { from: day, to: day });
  const [closing = null, ...earlier_closings] = counts.map((row) => presentClosing(row, figures));
  return {
    day,
    ...figures,
    entries: items,
    next_cursor,
    cash_movements: await cashMovementsOn(scope, day),
    closing,
    earlier_closings,
    last_float: await lastFloat(scope, day),
  };
}

/** Finds the page's ids first, so that only its rows are joined. */
async function entriesOn(
  { db, shop }: Scope,
  kind: Entry['kind'],
  day: string,
  page: PageQuery,
): Promise<Entry[]> {
  const table = `${kind}s` as const;
  const ofDay = db
    .selectFrom(table)
    .select('id')
    .where('shop_id', '=', shop.id)
    .where('paid_at', '=', day);
  const ids = (await narrowToPage(ofDay, NEWEST_FIRST, page).execute()).map(({ id }) => id);
  if (ids.length === 0) return [];
  return db
    .selectFrom(db.dynamic.table(table).as('entries'))
    .innerJoin('orders', 'orders.id', 'entries.order_id')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .innerJoin('users', 'users.id', 'entries.created_by')
    .select([sql.lit(kind).as('kind'), ...SHOWN.map((column) => `entries.${column}` as const)])
    .select(['orders.order_no', 'customers.name as customer_name', payerOfEntry(kind), ...AUTHOR])
    .where(isAmong('entries.id', packIds(ids)))
    .execute();
}
