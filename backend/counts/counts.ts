import type { Page } from '@optical-shop/domain/fields';
import type { CountListQuery, NewCount, StockCount } from '@optical-shop/domain/stock-counts';
import { fetchPage, type Ordering } from '../http/paging';
import { found, Refusal } from '../http/refusal';
import { newEntry, type Scope } from '../http/scope';
import { lockShop } from '../shops/lock-shop';
import type { CountRow } from './tables';

const NEWEST_FIRST: Ordering = { by: { id: 'text' }, direction: 'desc' };

export function listCounts({ db, shop }: Scope, query: CountListQuery): Promise<Page<StockCount>> {
  const counts = db.selectFrom('stock_counts').selectAll().where('shop_id', '=', shop.id);
  const chosen = query.open ? counts.where('status', '<>', 'finished') : counts;
  return fetchPage(chosen, NEWEST_FIRST, query);
}

export async function readCount({ db, shop }: Scope, id: string): Promise<CountRow> {
  const count = db.selectFrom('stock_counts').selectAll().where('id', '=', id);
  return found(await count.where('shop_id', '=', shop.id).executeTakeFirst());
}

/** An item is in one count at a time, or its difference would be booked twice. */
export async function startCount(scope: Scope, { category = null }: NewCount): Promise<StockCount> {
  await lockShop(scope);
  const { items: underWay } = await listCounts(scope, { open: true, limit: 200 });
  const rival = underWay.find((other) => !category || (other.category ?? category) === category);
  if (rival) throw new Refusal(409, 'count_under_way', { details: { existing_id: rival.id } });
  const count: CountRow = {
    ...newEntry(scope),
    category,
    status: 'open',
    uncounted_are_gone: 0,
    finished_at: null,
  };
  await scope.db.insertInto('stock_counts').values(count).execute();
  return count;
}

export async function lockCount({ db, shop }: Scope, id: string): Promise<CountRow> {
  return found(
    await db
      .updateTable('stock_counts')
      .set((same) => ({ status: same.ref('status') }))
      .where('id', '=', id)
      .where('shop_id', '=', shop.id)
      .returningAll()
      .executeTakeFirst(),
  );
}

export async function lockOpenCount(scope: Scope, id: string): Promise<CountRow> {
  const count = await lockCount(scope, id);
  if (count.status !== 'open') throw new Refusal(409, 'count_finished');
  return count;
}

export async function discardCount(scope: Scope, id: string): Promise<void> {
  await lockOpenCount(scope, id);
  await scope.db.deleteFrom('counted_items').where('count_id', '=', id).execute();
  await scope.db.deleteFrom('stock_counts').where('id', '=', id).execute();
}
