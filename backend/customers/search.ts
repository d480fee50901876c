import { foldText, searchWords } from '@optical-shop/domain/folding';
import { sql, type Expression, type SqlBool } from 'kysely';
import { holdsWords } from '../db/searching';
import type { Scope } from '../http/scope';
import { digitsSought } from './phones';

/** Digits in groups can only be a phone, and each further meaning costs a scan. */
const SPACED_PHONE = /\d[\s)]+\d/;
/** The index knows runs of three characters, and cannot serve one that must be escaped. */
const INDEXED = /^[^!%_\\]{3,}$/u;
/** Past this many matches, a walk down a list soon fills its page. */
const FEW = 1000;

function looksLikePhone(text: string): boolean {
  return /^[\d\s()+./‐-―-]+$/.test(text) && /\d/.test(text);
}

/** Each word of a search, as the texts that it may stand for. */
function meaningsOf(query: string, country: string): string[][] {
  const folded = foldText(query);
  return (looksLikePhone(folded) ? [folded] : searchWords(query)).map((word) => {
    // As typed too, since a name or a registration number may hold "24/7" or "12-345".
    const digits = looksLikePhone(word) ? digitsSought(word, country) : [];
    return [...new Set(SPACED_PHONE.test(word) ? digits : [...digits, word])];
  });
}

/** True where a search key, made of folded words and phone digits, answers the search. */
export function personMatches(column: string, query: string, country: string): Expression<SqlBool> {
  const tests = meaningsOf(query, country).map((meanings) => {
    const each = meanings.map((meaning) => holdsWords(column, [meaning]));
    return sql`(${sql.join(each, sql` or `)})`;
  });
  return sql<SqlBool>`(${sql.join([sql`1 = 1`, ...tests], sql` and `)})`;
}

/** True for a row of `customers` whose name or phone digits answer the search. */
export function customerMatches(query: string, country: string): Expression<SqlBool> {
  return personMatches('customers.search_key', query, country);
}

/** Whether `fewMatches` can answer without reading every customer. */
export function isIndexedSearch(query: string, country: string): boolean {
  return meaningsOf(query, country).some((meanings) => meanings.every((one) => INDEXED.test(one)));
}

/** The ids of the customers who answer the search, or null when they are many. */
export async function fewMatches(
  { db, shop }: Scope,
  query: string,
  many = FEW,
): Promise<string[] | null> {
  const rows = await db
    .selectFrom(isIndexedSearch(query, shop.country) ? 'customer_search' : 'customers')
    .select('id')
    .where('shop_id', '=', shop.id)
    .where(personMatches('search_key', query, shop.country))
    .limit(sql.lit(many))
    .execute();
  return rows.length < many ? rows.map(({ id }) => id) : null;
}
