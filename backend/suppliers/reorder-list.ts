import { addDays } from '@optical-shop/domain/days';
import { MAX_RECEIVED_LINES } from '@optical-shop/domain/items';
import { RECENT_DAYS, suggestedQuantity, type ReorderList } from '@optical-shop/domain/suppliers';
import { sql, type SqlBool } from 'kysely';
import { sum } from '../db/sums';
import type { Scope } from '../http/scope';
import { IS_LOW_STOCK } from '../inventory/low-stock';
import { presentItem } from '../inventory/read-items';
import { listSuppliers } from './suppliers';

/** The active items that will still be low once what is on order has arrived. */
export async function reorderList(scope: Scope): Promise<ReorderList> {
  const low = await scope.db
    .selectFrom('inventory_items')
    .selectAll()
    .select((item) =>
      item
        .selectFrom('book_entries')
        .select(sum('units').as('units'))
        .whereRef('item_id', '=', 'inventory_items.id')
        .where('day', '>', addDays(scope.today, -RECENT_DAYS))
        .as('sold'),
    )
    .where('shop_id', '=', scope.shop.id)
    .where('active', '=', 1)
    .where(IS_LOW_STOCK)
    .where(sql<SqlBool>`quantity + on_order <= reorder_level`)
    .orderBy('sort_key')
    .orderBy('id')
    .execute();

  const groups = [...(await listSuppliers(scope)), null].map((supplier) => {
    const own = low.filter(({ supplier_id }) => supplier_id === (supplier?.id ?? null));
    const lines = own.slice(0, MAX_RECEIVED_LINES).map((row) => {
      const sold = Math.max(row.sold ?? 0, 0);
      return { item: presentItem(scope, row), sold, suggested: suggestedQuantity(row, sold) };
    });
    return { supplier, lines, more: own.length - lines.length };
  });
  return { groups: groups.filter(({ lines }) => lines.length > 0) };
}
