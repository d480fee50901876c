// Hands a job the shop's records that its file is judged against.
import type { Database } from '../db/database';
import { unindexedShopCheck } from '../db/scoping';
import { isAmong, packIds, type PackedIds } from '../db/searching';
import type { ShopTable } from './importer';
import type { Job, Lesson } from './job';

const ROWS_PER_PAGE = 500;

/** A page at a time, so that neither a sale nor a report waits for the whole table. */
export async function teachTable(
  job: Job,
  database: Database,
  shopId: string,
  table: ShopTable,
): Promise<void> {
  const pageAfter = (id: string): Promise<{ id: string }[]> =>
    database.snapshot((db) =>
      db
        .selectFrom(table)
        .selectAll()
        .where(unindexedShopCheck(shopId))
        .where('id', '>', id)
        .orderBy('id')
        .limit(ROWS_PER_PAGE)
        .execute(),
    );
  let page = await pageAfter('');
  for (let last = page.at(-1); last; last = page.at(-1))
    [page] = await Promise.all([pageAfter(last.id), job.learn({ [table]: page })]);
}

/** Everyone who is reached on one of these phones, with their prescriptions. */
export async function familiesOn(
  { db }: Database,
  shopId: string,
  phoneKeys: string[],
): Promise<Lesson> {
  if (phoneKeys.length === 0) return {};
  const idsOf = (rows: { id: string }[]): PackedIds => packIds(rows.map(({ id }) => id));
  const everyone = db.selectFrom('customers').selectAll();
  const holders = await everyone
    .where('shop_id', '=', shopId)
    .where(isAmong('phone_key', packIds(phoneKeys)))
    .execute();
  if (holders.length === 0) return {};
  const members = await everyone
    .where(isAmong('contact_id', idsOf(holders)))
    .orderBy('id')
    .execute();
  const customers = [...holders, ...members];
  const prescriptions = await db
    .selectFrom('prescriptions')
    .selectAll()
    .where(isAmong('customer_id', idsOf(customers)))
    .orderBy('id')
    .execute();
  return { customers, prescriptions };
}
