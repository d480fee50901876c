import { sql, type Expression, type SqlBool } from 'kysely';
import { customerMatches, fewMatches, isIndexedSearch } from '../customers/search';
import { isAmong, packIds } from '../db/searching';
import type { Scope } from '../http/scope';

/** How a search finds orders. */
export interface Match {
  /** True for a row of `orders` that answers it. */
  condition: Expression<SqlBool>;
  /** The condition names its orders, so the list need not be walked. */
  isFew: boolean;
}

/** The orders of fewer customers are collected. For more, a walk down the list soon fills its page. */
const MOST_COLLECTED = 600;
/** Up to this many, the walk holds each order against their ids. Past it, it looks each buyer up. */
const MOST_LISTED = 2000;
/** A search that so many buyers of the latest orders answer is taken to be a common one. */
const LATELY = { orders: 600, buyers: 8 };

/** For a list that is walked in any case. */
export function eachBuyer({ db, shop }: Scope, text: string): Match {
  // Asked with `exists`, PostgreSQL would read every customer for the sake of a few orders.
  const itsCustomer = db
    .selectFrom('customers')
    .select('customers.id')
    .where('customers.id', '=', sql.ref<string>('orders.customer_id'))
    .where(customerMatches(text, shop.country));
  return { isFew: false, condition: sql`${itsCustomer} is not null` };
}

async function isCommonLately(scope: Scope, text: string): Promise<boolean> {
  const latest = scope.db
    .selectFrom('orders')
    .select('customer_id')
    .where('shop_id', '=', scope.shop.id)
    .orderBy('day', 'desc')
    .orderBy('number', 'desc')
    .limit(sql.lit(LATELY.orders));
  const buyers = await scope.db
    .selectFrom(latest.as('orders'))
    .select('customer_id')
    .distinct()
    .where(eachBuyer(scope, text).condition)
    .limit(sql.lit(LATELY.buyers))
    .execute();
  return buyers.length === LATELY.buyers;
}

/** Finds orders by their customer's name or phone. Null when no customer answers. */
export async function matchCustomers(scope: Scope, text: string): Promise<Match | null> {
  // One or two letters have no index, and most are common enough to spare reading every customer.
  const isCommon =
    !isIndexedSearch(text, scope.shop.country) && (await isCommonLately(scope, text));
  const ids = isCommon ? null : await fewMatches(scope, text, MOST_LISTED);
  if (!ids) return eachBuyer(scope, text);
  if (ids.length === 0) return null;
  const isTheirs = isAmong('customer_id', packIds(ids));
  const isFew = ids.length <= MOST_COLLECTED;
  // No index can serve `is true`.
  return { isFew, condition: isFew ? isTheirs : sql`(${isTheirs}) is true` };
}
