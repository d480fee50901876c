import { searchWords } from '@optical-shop/domain/folding';
import { sql, type Expression, type SqlBool } from 'kysely';
import { holdsWords, isAmong, packIds } from '../db/searching';
import { count } from '../db/sums';
import type { Scope } from '../http/scope';

/** Past this many, a walk down the list soon fills its page. */
const FEW_ORDERS = 3000;
const SHORTEST_SEARCH = 3;

export interface FrameMatch {
  /** True for a row of `orders` that has such a frame. */
  condition: Expression<SqlBool>;
  /** The condition names its orders, so the list need not be walked. */
  isFew: boolean;
}

/** Finds orders by a frame's name, brand, SKU or barcode. Null when no frame sold answers. */
export async function matchFrames({ db, shop }: Scope, text: string): Promise<FrameMatch | null> {
  const words = searchWords(text);
  if (words.join('').length < SHORTEST_SEARCH) return null;
  let frames = db
    .selectFrom('inventory_items')
    .select('id')
    .where('shop_id', '=', shop.id)
    .where('category', '=', sql.lit('frame' as const))
    .where(holdsWords('search_key', words));
  // Digits alone are usually the end of a phone, and are somewhere in most barcodes.
  if (/^[\d\s()+./-]+$/.test(text))
    frames = frames.where(sql`' ' || search_key || ' '`, 'like', `% ${words.join(' ')} %`);
  const ids = (await frames.execute()).map(({ id }) => id);
  if (ids.length === 0) return null;

  const packed = packIds(ids);
  const sold = db.selectFrom('order_lines').select('order_id').where(isAmong('item_id', packed));
  const { lines } = await db
    .selectFrom(sold.limit(sql.lit(FEW_ORDERS)).as('sold'))
    .select(count().as('lines'))
    .executeTakeFirstOrThrow();
  if (lines === 0) return null;
  if (lines < FEW_ORDERS) return { isFew: true, condition: sql`orders.id in ${sold}` };
  // Written so that neither engine can start from the frames' many lines: each walks the list, and
  // looks up the order's few lines in a set that it builds once.
  const itsLines = sql`select 1 from order_lines where order_id = orders.id
    and (item_id || '' in (select key from json_each(${packed}))) is true limit 1`;
  return { isFew: false, condition: sql`(${itsLines}) is not null` };
}
