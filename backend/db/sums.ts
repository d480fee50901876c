import { sql, type Expression, type RawBuilder } from 'kysely';

/** A sum that is 0, not null, over no rows. */
export function sum(
  figure: string | Expression<unknown>,
  onlyWhere?: Expression<unknown>,
): RawBuilder<number> {
  const filter = onlyWhere ? sql` filter (where ${onlyWhere})` : sql``;
  return sql`coalesce(sum(${typeof figure === 'string' ? sql.ref(figure) : figure})${filter}, 0)`;
}

export function count(onlyWhere?: Expression<unknown>): RawBuilder<number> {
  return onlyWhere ? sql`count(*) filter (where ${onlyWhere})` : sql`count(*)`;
}
