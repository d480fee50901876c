import { sql, type Expression, type SqlBool } from 'kysely';

/**
 * A shop check that no index can serve, for a query that has a better one. Until it has statistics,
 * SQLite believes that a shop is ten rows, and would read all of one to find a few ids.
 * PostgreSQL still sees in this form how many rows will pass.
 */
export function unindexedShopCheck(
  shopId: string | Expression<string>,
  column = 'shop_id',
): Expression<SqlBool> {
  return sql<SqlBool>`(${sql.ref(column)} = ${shopId}) is true`;
}
