import { searchWords } from '@optical-shop/domain/folding';
import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { holdsWords, isAmong, packIds } from '../db/searching';
import type { Tables } from '../db/tables';
import type { Scope } from '../http/scope';
import type { Match } from './customer-search';

/** Past this many, a walk down the list soon fills its page. */
const FEW_ORDERS = 3000;
/** So many of a brand's frames mostly show that it is on many orders, and the rest go unread. */
const FIRST_FRAMES = 300;
const SHORTEST_SEARCH = 3;

/** True for a row of `inventory_items`. */
function isFrameSought(text: string, words: string[]): RawBuilder<SqlBool> {
  const holds = sql<SqlBool>`category = 'frame' and ${holdsWords('search_key', words)}`;
  // Digits alone are usually the end of a phone, and are somewhere in most barcodes.
  if (!/^[\d\s()+./-]+$/.test(text)) return holds;
  return sql`${holds} and ' ' || search_key || ' ' like ${`% ${words.join(' ')} %`}`;
}

/** How many rows a query has. */
function countOf(rows: Expression<unknown>): RawBuilder<number> {
  return sql`(select count(*) from ${rows} as counted)`;
}

/** Finds orders by a frame's name, brand, SKU or barcode. Null when no frame sold answers. */
export async function matchFrames(scope: Scope, text: string): Promise<Match | null> {
  const words = searchWords(text);
  if (words.join('').length < SHORTEST_SEARCH) return null;
  const isSought = isFrameSought(text, words);
  const frames = scope.db
    .selectFrom('inventory_items')
    .select('id')
    .where('shop_id', '=', scope.shop.id)
    .where(isSought);
  const soldOf = (
    isTheirs: Expression<SqlBool>,
  ): SelectQueryBuilder<Tables, 'order_lines', object> =>
    scope.db.selectFrom('order_lines').select('order_id').where(isTheirs);
  const linesIn = (sold: ReturnType<typeof soldOf>): RawBuilder<number> =>
    countOf(sold.limit(sql.lit(FEW_ORDERS)));

  const first = await scope.db
    .with('first', () => frames.limit(sql.lit(FIRST_FRAMES)))
    .selectNoFrom([
      countOf(sql`first`).as('frames'),
      linesIn(soldOf(sql`item_id in (select id from first)`)).as('lines'),
    ])
    .executeTakeFirstOrThrow();
  if (first.frames === 0) return null;
  if (first.lines < FEW_ORDERS) {
    const ids = (await frames.execute()).map(({ id }) => id);
    const sold = soldOf(isAmong('item_id', packIds(ids)));
    const { lines } =
      first.frames < FIRST_FRAMES
        ? first
        : await scope.db.selectNoFrom(linesIn(sold).as('lines')).executeTakeFirstOrThrow();
    if (lines === 0) return null;
    if (lines < FEW_ORDERS) return { isFew: true, condition: sql`orders.id in ${sold}` };
  }
  // Written so that neither engine can start from the frames' many lines: each walks the list.
  const itsLines = sql`select 1 from order_lines where order_id = orders.id
    and (select ${isSought} from inventory_items where id = item_id) limit 1`;
  return { isFew: false, condition: sql`(${itsLines}) is not null` };
}
