import { sql, type SqlBool } from 'kysely';

/** `isLowStock` for a query on `inventory_items`, spelled as the index `items_low_stock` is. */
export const IS_LOW_STOCK = sql<SqlBool>`(quantity <= reorder_level and made_to_order = 0)`;
