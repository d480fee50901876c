import type { Page } from '@optical-shop/domain/fields';
import { searchWords } from '@optical-shop/domain/folding';
import type { Service } from '@optical-shop/domain/orders';
import { foldedKey, holdsWords } from '../db/searching';
import type { Scope } from '../http/scope';
import type { LineRow } from './tables';

const SUGGESTIONS = 8;

/** The rate for prescription glasses belongs to the pair, and not to a service in it. */
const ownRateId = (line: LineRow): string | null =>
  line.tax_rate_chosen ? line.tax_rate_id : null;

/** Notes the price and the rate of each free-text line that is new or repriced. */
export async function rememberServices(
  { db, shop, now }: Scope,
  lines: readonly LineRow[],
  earlier: readonly LineRow[],
): Promise<void> {
  const isUnchanged = (line: LineRow): boolean =>
    earlier.some(
      (old) =>
        old.description === line.description &&
        old.unit_price === line.unit_price &&
        ownRateId(old) === ownRateId(line),
    );
  const byKey = new Map(
    lines
      .filter((line) => !line.item_id && !isUnchanged(line))
      .map((line) => [foldedKey(line.description), { ...line, tax_rate_id: ownRateId(line) }]),
  );
  if (byKey.size === 0) return;
  const services = [...byKey]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([search_key, { description, unit_price, tax_rate_id }]) => ({
      shop_id: shop.id,
      search_key,
      description,
      unit_price,
      // Null unless the shop still has it: an order can go on using a rate that was deleted.
      tax_rate_id:
        tax_rate_id && db.selectFrom('tax_rates').select('id').where('id', '=', tax_rate_id),
      last_sold_at: now,
    }));
  await db
    .insertInto('services')
    .values(services)
    .onConflict((conflict) =>
      conflict.columns(['shop_id', 'search_key']).doUpdateSet((row) => ({
        description: row.ref('excluded.description'),
        unit_price: row.ref('excluded.unit_price'),
        tax_rate_id: row.ref('excluded.tax_rate_id'),
        last_sold_at: now,
      })),
    )
    .execute();
}

export async function suggestServices({ db, shop }: Scope, query: string): Promise<Page<Service>> {
  const items = await db
    .selectFrom('services')
    .select(['description', 'unit_price', 'tax_rate_id'])
    .where('shop_id', '=', shop.id)
    .where(holdsWords('search_key', searchWords(query)))
    .orderBy('last_sold_at', 'desc')
    .orderBy('search_key')
    .limit(SUGGESTIONS)
    .execute();
  return { items, next_cursor: null };
}
