// Sales without a name go to one built-in customer, who has the shop's own id. A query that reads
// a shop's customers leaves that one out with `isPerson`.
import { say } from '@optical-shop/domain/messages';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Scope } from '../http/scope';
import type { CustomerRow } from './tables';

export function isWalkIn(order: { customer_id: string; shop_id: string }): boolean {
  return order.customer_id === order.shop_id;
}

/** `column` holds a customer's id. */
export function isPerson(shop: { id: string }, column = 'customers.id'): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} <> ${shop.id}`;
}

/** Inactive and without keys, so that no order can name it and no search finds it. */
export function walkInRow(shop_id: string, name: string, created_at: string): CustomerRow {
  return {
    id: shop_id,
    shop_id,
    name,
    sort_key: '',
    search_key: '',
    phone: '',
    phone_key: null,
    contact_id: null,
    email: null,
    address: null,
    tax_id: null,
    birth_date: null,
    gender: null,
    notes: null,
    eye_test_due: null,
    do_not_contact: 0,
    active: 0,
    new_on: null,
    created_at,
    updated_at: created_at,
  };
}

/** The first walk-in sale adds the customer. The caller holds the shop's lock. */
export async function walkInName({ db, shop, language, now }: Scope): Promise<string> {
  const known = await db
    .selectFrom('customers')
    .select('name')
    .where('id', '=', shop.id)
    .executeTakeFirst();
  if (known) return known.name;
  const row = walkInRow(shop.id, say(language, 'walk_in_customer'), now);
  await db.insertInto('customers').values(row).execute();
  return row.name;
}
