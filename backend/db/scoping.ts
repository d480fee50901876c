import { sql, type Expression, type SqlBool } from 'kysely';

/**
 * The shop check for a query that has a better index than the shop's own. Until it has statistics,
 * SQLite believes that a shop is ten rows, and would read all of one to find a few ids.
 */
export function ofShop(shopId: string, column = 'shop_id'): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} || '' = ${shopId}`;
}
