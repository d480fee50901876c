// The reports read these sums, which are kept up in the transaction that writes the entries.
import { RETURNED_KINDS, REVENUE_KINDS, type EntryKind } from '@optical-shop/domain/books';
import { sql, type Compilable, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../db/database';
import { preparedQuery, type Parameter } from '../db/prepared-query';
import { sum } from '../db/sums';

function isKind(kinds: readonly EntryKind[]): RawBuilder<SqlBool> {
  return sql`kind in (${sql.join(kinds.map((kind) => sql.lit(kind)))})`;
}

export const IS_REVENUE = isKind(REVENUE_KINDS);

const AMOUNT = sql`entries.net + entries.tax`;
const DAY_SUMS = {
  orders: sum('orders'),
  revenue: sum(AMOUNT, IS_REVENUE),
  changes: sum(AMOUNT, sql`${IS_REVENUE} and day > order_day`),
  returned: sum(sql`-(${AMOUNT})`, isKind(RETURNED_KINDS)),
  net: sum('net'),
  tax: sum('tax'),
  discounts: sum('discount'),
  item_net: sum('net', sql`item_id is not null`),
  cost: sum('cost'),
};
const DAY_KEYS = ['shop_id', 'day', 'tax_rate', 'taken_by'] as const;
const DAY_COLUMNS = Object.keys(DAY_SUMS) as (keyof typeof DAY_SUMS)[];

function addByDay(db: Db, which: Expression<SqlBool>): Compilable {
  const added = DAY_COLUMNS.map((name) => [
    name,
    sql.raw(`sums_by_day.${name} + excluded.${name}`),
  ]);
  const takers = db.selectFrom('orders').select(['id', 'created_by as taken_by']);
  return db
    .insertInto('sums_by_day')
    .columns([...DAY_KEYS, ...DAY_COLUMNS])
    .expression(
      db
        .selectFrom('book_entries as entries')
        .innerJoin(takers.as('takers'), 'takers.id', 'entries.order_id')
        .select([...DAY_KEYS, ...DAY_COLUMNS.map((name) => DAY_SUMS[name].as(name))])
        .where(which)
        .groupBy(DAY_KEYS),
    )
    .onConflict((conflict) =>
      conflict.columns(DAY_KEYS).doUpdateSet(Object.fromEntries(added) as object),
    );
}

const ORDER_KEYS = [
  'posting_id',
  'shop_id',
  'order_id',
  'day',
  'doctor_id',
  'commission_pct',
] as const;

function ifReferred(column: string): RawBuilder<unknown> {
  return sql`case when entries.doctor_id is not null then ${sql.ref(column)} end`;
}

function addByOrder(db: Db, which: Expression<SqlBool>): Compilable {
  const keys = ORDER_KEYS.map((name) => `entries.${name}` as const);
  const kind = sql`case when ${IS_REVENUE} and entries.day = order_day then 'order' else kind end`;
  return db
    .insertInto('sums_by_order')
    .columns([
      ...ORDER_KEYS,
      'customer_id',
      'kind',
      'position',
      'orders',
      'amount',
      'referred_number',
      'referred_no',
    ])
    .expression(
      db
        .selectFrom('book_entries as entries')
        .innerJoin('orders as taken', 'taken.id', 'entries.order_id')
        .select(({ fn }) => [
          ...keys,
          'customer_id',
          kind.as('kind'),
          fn.min('position').as('position'),
          sum('orders').as('orders'),
          sum(AMOUNT).as('amount'),
          ifReferred('number').as('referred_number'),
          ifReferred('order_no').as('referred_no'),
        ])
        .where(which)
        .groupBy([...keys, 'customer_id', 'entries.kind', 'order_day', 'number', 'order_no']),
    );
}

const ADDITIONS = [addByDay, addByOrder];

const additionsOfPosting = ADDITIONS.map((addition) =>
  preparedQuery((db, parameter: Parameter<{ id: string }>) =>
    addition(db, sql`posting_id = ${parameter('id')}`),
  ),
);

export async function addPostingToSums(db: Db, id: string): Promise<void> {
  for (const add of additionsOfPosting) await add(db, { id });
}

/** For a shop whose entries were loaded in bulk, and that has no sums yet. */
export async function addShopToSums(db: Db, shopId: string): Promise<void> {
  for (const add of ADDITIONS) await db.executeQuery(add(db, sql`entries.shop_id = ${shopId}`));
}
