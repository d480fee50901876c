import { foldText } from '@optical-shop/domain/folding';
import { sql, type Expression, type SqlBool } from 'kysely';

/** True where a folded column holds every word. `%` and `_` are plain characters. */
export function holdsWords(column: string, words: readonly string[]): Expression<SqlBool> {
  if (words.length === 0) return sql<SqlBool>`1 = 1`;
  const tests = words.map((word) => {
    // SQLite scans a third faster without an escape clause, which few words need.
    const escape = /[!%_\\]/.test(word) ? sql` escape '!'` : sql``;
    return sql`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`}${escape}`;
  });
  return sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
}

/** Ids as the keys of an object, the one JSON shape that both engines unpack alike. */
export type PackedIds = `{${string}}`;

export function packIds(ids: readonly string[]): PackedIds {
  return `{${ids.map((id) => `${JSON.stringify(id)}:0`).join()}}`;
}

/** `in` with the list as one value, which leaves the statement the same for lists of any length. */
export function isAmong(
  column: string,
  ids: PackedIds | Expression<PackedIds>,
): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} in (select key from json_each(${ids}))`;
}

export function packNumbers(numbers: readonly number[]): PackedIds {
  return `{${numbers.map((number) => `"${number}":0`).join()}}`;
}

export function isNumberAmong(
  column: string,
  numbers: PackedIds | Expression<PackedIds>,
): Expression<SqlBool> {
  return sql`${sql.ref(column)} in (select cast(key as bigint) from json_each(${numbers}))`;
}

/** Folding can lengthen text many times over, and PostgreSQL limits the size of an index entry. */
export function foldedKey(text: string, longest = 300): string {
  const folded = foldText(text);
  return folded.length <= longest ? folded : [...folded].slice(0, longest).join('');
}
