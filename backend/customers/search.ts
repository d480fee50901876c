import { searchWords } from '@optical-shop/domain/folding';
import type { Expression, SqlBool } from 'kysely';
import { holdsWords } from '../db/searching';

/** True for a row of `customers` whose name or phone digits answer the search. */
export function customerMatches(query: string, _country: string): Expression<SqlBool> {
  const isPhone = /^[\d\s()+./-]+$/.test(query) && /\d/.test(query);
  return holdsWords(
    'customers.search_key',
    isPhone ? [query.replace(/\D/g, '')] : searchWords(query),
  );
}
