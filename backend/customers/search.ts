import { foldText, searchWords } from '@optical-shop/domain/folding';
import { sql, type Expression, type SqlBool } from 'kysely';
import { holdsWords } from '../db/searching';
import { digitsSought } from './phones';

/** Digits in groups can only be a phone, and each further meaning costs a scan. */
const SPACED_PHONE = /\d[\s)]+\d/;

function looksLikePhone(text: string): boolean {
  return /^[\d\s()+./‐-―-]+$/.test(text) && /\d/.test(text);
}

/** True where a search key, made of folded words and phone digits, answers the search. */
export function personMatches(column: string, query: string, country: string): Expression<SqlBool> {
  const folded = foldText(query);
  const tests = (looksLikePhone(folded) ? [folded] : searchWords(query)).map((word) => {
    // As typed too, since a name or a registration number may hold "24/7" or "12-345".
    const digits = looksLikePhone(word) ? digitsSought(word, country) : [];
    const meanings = SPACED_PHONE.test(word) ? digits : [...digits, word];
    const each = [...new Set(meanings)].map((meaning) => holdsWords(column, [meaning]));
    return sql`(${sql.join(each, sql` or `)})`;
  });
  return sql<SqlBool>`(${sql.join([sql`1 = 1`, ...tests], sql` and `)})`;
}

/** True for a row of `customers` whose name or phone digits answer the search. */
export function customerMatches(query: string, country: string): Expression<SqlBool> {
  return personMatches('customers.search_key', query, country);
}
