import { searchWords } from '@optical-shop/domain/folding';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { holdsWords, isAmong, packIds } from '../db/searching';
import { count } from '../db/sums';
import type { Scope } from '../http/scope';

/** Past this many, a walk down the list soon fills its page. */
const FEW_ORDERS = 3000;
/** So many of a brand's frames mostly show that it is on many orders, and the rest go unread. */
const FIRST_FRAMES = 300;
const SHORTEST_SEARCH = 3;

export interface FrameMatch {
  /** True for a row of `orders` that has such a frame. */
  condition: Expression<SqlBool>;
  /** The condition names its orders, so the list need not be walked. */
  isFew: boolean;
}

/** True for a row of `inventory_items`. */
function isFrameSought(text: string, words: string[]): RawBuilder<SqlBool> {
  const holds = sql<SqlBool>`category = 'frame' and ${holdsWords('search_key', words)}`;
  // Digits alone are usually the end of a phone, and are somewhere in most barcodes.
  if (!/^[\d\s()+./-]+$/.test(text)) return holds;
  return sql`${holds} and ' ' || search_key || ' ' like ${`% ${words.join(' ')} %`}`;
}

/** A query for the orders that have these frames, and its rows, counted as far as `FEW_ORDERS`. */
async function salesOf(
  { db }: Scope,
  frames: { id: string }[],
): Promise<{ sold: Expression<unknown>; lines: number }> {
  const ids = packIds(frames.map(({ id }) => id));
  const sold = db.selectFrom('order_lines').select('order_id').where(isAmong('item_id', ids));
  const { lines } = await db
    .selectFrom(sold.limit(sql.lit(FEW_ORDERS)).as('sold'))
    .select(count().as('lines'))
    .executeTakeFirstOrThrow();
  return { sold, lines };
}

/** Finds orders by a frame's name, brand, SKU or barcode. Null when no frame sold answers. */
export async function matchFrames(scope: Scope, text: string): Promise<FrameMatch | null> {
  const words = searchWords(text);
  if (words.join('').length < SHORTEST_SEARCH) return null;
  const isSought = isFrameSought(text, words);
  const frames = scope.db
    .selectFrom('inventory_items')
    .select('id')
    .where('shop_id', '=', scope.shop.id)
    .where(isSought);
  const first = await frames.limit(sql.lit(FIRST_FRAMES)).execute();
  if (first.length === 0) return null;

  let { sold, lines } = await salesOf(scope, first);
  if (first.length === FIRST_FRAMES && lines < FEW_ORDERS)
    ({ sold, lines } = await salesOf(scope, await frames.execute()));
  if (lines === 0) return null;
  if (lines < FEW_ORDERS) return { isFew: true, condition: sql`orders.id in ${sold}` };
  // Written so that neither engine can start from the frames' many lines: each walks the list.
  const itsLines = sql`select 1 from order_lines where order_id = orders.id
    and (select ${isSought} from inventory_items where id = item_id) limit 1`;
  return { isFew: false, condition: sql`(${itsLines}) is not null` };
}
