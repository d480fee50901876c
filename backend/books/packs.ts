// A day's sums by item, customer, doctor and method of payment, each packed into one value.
// A year is then 365 rows, where it would be 100,000. Days that have no packs stored are packed
// as they are read, so a report is right whatever `packed_days` holds.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { addDays, daysBetween } from '@optical-shop/domain/days';
import type { DayRange } from '@optical-shop/domain/reports';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { listOf, rowidOf } from '../db/rowids';

export interface ShopBooks {
  db: Db;
  shop: { id: string };
}

/**
 * A pack is a run of lines with nothing between them. Changing a line takes a migration.
 * - items: rowid, units, net, cost
 * - customers: rowid, orders, amount
 * - doctors: rowid, commission rate in hundredths of a percent, orders, amount
 * - payments: an object with `method` and `amount`
 */
export type Topic = 'items' | 'customers' | 'doctors' | 'payments';

interface DayPack {
  day: string;
  pack: string;
}

// The coalesces keep an engine from starting at the index of items or of doctors, which spans all time.
const LINES: Record<Topic, (shopId: string, range: DayRange) => RawBuilder<unknown>> = {
  items: (shopId, { from, to }) => sql`
    select posting.day,
      concat_ws(',', ${rowidOf('inventory_items', 'item_id')}, sum(units), sum(net), sum(cost)) as line
    from sums_by_order as posting
    join book_entries as entries on entries.posting_id = posting.posting_id
    where posting.shop_id = ${shopId} and posting.day between ${from} and ${to}
      and posting.position = 0 and coalesce(item_id, '') <> ''
    group by posting.day, item_id`,
  customers: (shopId, { from, to }) => sql`
    select day, concat_ws(',', ${rowidOf('customers', 'customer_id')}, sum(orders), sum(amount)) as line
    from sums_by_order where shop_id = ${shopId} and day between ${from} and ${to}
    group by day, customer_id`,
  doctors: (shopId, { from, to }) => sql`
    select day,
      concat_ws(',', ${rowidOf('doctors', 'doctor_id')},
        cast(round(100 * commission_pct) as integer), sum(orders), sum(amount)) as line
    from sums_by_order where shop_id = ${shopId} and day between ${from} and ${to}
      and coalesce(doctor_id, '') <> ''
    group by day, doctor_id, commission_pct`,
  payments: (shopId, { from, to }) => sql`
    select paid_at as day, '{"method":"' || method || '","amount":' || sum(amount) || '}' as line
    from payments where shop_id = ${shopId} and paid_at between ${from} and ${to}
      and voided_at is null
    group by paid_at, method`,
};

/** As JSON, from the books and the payments themselves. A day without a line is left out. */
export async function packAnew(
  { db, shop }: ShopBooks,
  topic: Topic,
  range: DayRange,
): Promise<DayPack[]> {
  const { rows } = await sql<DayPack>`
    select day, ${listOf(sql`line`)} as pack
    from (${LINES[topic](shop.id, range)}) as lines group by day`.execute(db);
  return rows;
}

/** The stretches of the range that none of the rows, which are in order, falls in. */
export function gapsIn({ from, to }: DayRange, rows: readonly { day: string }[]): DayRange[] {
  const gaps: DayRange[] = [];
  let last = addDays(from, -1);
  for (const { day } of rows) {
    if (daysBetween(last, day) > 1) gaps.push({ from: addDays(last, 1), to: addDays(day, -1) });
    last = day;
  }
  return last < to ? [...gaps, { from: addDays(last, 1), to }] : gaps;
}

/** Sales are served between so many days' adding up. */
const DAYS_AT_ONCE = 200;
/** After handing over megabytes in one piece, the allocator keeps twice that in every thread. */
const DAYS_FETCHED = 400;

/** Calls `add` for the days of the range, in no set order. */
export async function readPacks(
  books: ShopBooks,
  topic: Topic,
  range: DayRange,
  add: (pack: string, day: string) => void,
): Promise<void> {
  async function addAll(rows: readonly DayPack[]): Promise<void> {
    for (const [index, { day, pack }] of rows.entries()) {
      if (index % DAYS_AT_ONCE === 0) await nextTurn();
      add(pack, day);
    }
  }
  const stored = await books.db
    .selectFrom('packed_days')
    .select(['day', sql.ref<string>(topic).as('pack')])
    .where('shop_id', '=', books.shop.id)
    .where((row) => row.between('day', range.from, range.to))
    .orderBy('day')
    .limit(sql.lit(DAYS_FETCHED))
    .execute();
  const to = stored[DAYS_FETCHED - 1]?.day ?? range.to;
  const gaps = gapsIn({ ...range, to }, stored);
  await Promise.all([
    addAll(stored),
    ...gaps.map((gap) => packAnew(books, topic, gap).then(addAll)),
    to < range.to && readPacks(books, topic, { ...range, from: addDays(to, 1) }, add),
  ]);
}
