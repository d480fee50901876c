import type { Customer, CustomerListQuery, CustomerProfile } from '@optical-shop/domain/customers';
import type { NamesakeQuery } from '@optical-shop/domain/duplicates';
import type { Page } from '@optical-shop/domain/fields';
import { sql } from 'kysely';
import { fetchPage, type Ordering } from '../http/paging';
import { unindexedShopCheck } from '../db/scoping';
import { isAmong, packIds } from '../db/searching';
import { sum } from '../db/sums';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import { e164Of } from './phones';
import { nameKey } from './rows';
import { customerMatches, fewMatches, isIndexedSearch } from './search';
import { isPerson } from './walk-in';

export const A_TO_Z: Ordering = { by: { sort_key: 'text', id: 'text' }, direction: 'asc' };
export const NAMESAKES_SHOWN = 5;

/** Pages through an index alone, then reads the rows of that one page. */
export async function listCustomers(
  scope: Scope,
  query: CustomerListQuery,
): Promise<Page<Customer>> {
  const { db, shop, today } = scope;
  const q = query.q ?? '';
  const few = isIndexedSearch(q, shop.country) ? await fewMatches(scope, q) : null;
  if (few?.length === 0) return { items: [], next_cursor: null };
  const everyone = db.selectFrom('customers').select(['sort_key', 'id']);
  let matching = few
    ? everyone.where(isAmong('id', packIds(few)))
    : everyone.where('shop_id', '=', shop.id).where(customerMatches(q, shop.country));
  matching = matching.where(query.inactive ? isPerson(shop) : sql<boolean>`active = 1`);
  if (query.eye_test_due) matching = matching.where('eye_test_due', '<=', today);
  const { items, next_cursor } = await fetchPage(matching, A_TO_Z, query);
  const ids = items.map(({ id }) => id);
  return { items: ids.length > 0 ? await readCustomers(scope, ids) : [], next_cursor };
}

/** `field` names an id that came in the body. */
export async function readCustomer(scope: Scope, id: string, field?: string): Promise<Customer> {
  return found((await readCustomers(scope, [id]))[0], field);
}

/** Who has this name already, inactive or not, unless their birth dates tell them apart. */
export async function listNamesakes(
  scope: Scope,
  { name, birth_date }: NamesakeQuery,
): Promise<Page<Customer>> {
  let namesakes = scope.db
    .selectFrom('customers')
    .select('id')
    .where('shop_id', '=', scope.shop.id)
    .where('sort_key', '=', nameKey(name))
    .where(isPerson(scope.shop));
  if (birth_date) {
    namesakes = namesakes
      .where((row) => row('birth_date', '=', birth_date).or('birth_date', 'is', null))
      .orderBy(sql`birth_date is null`);
  }
  const rows = await namesakes.orderBy('id', 'desc').limit(NAMESAKES_SHOWN).execute();
  const ids = rows.map(({ id }) => id);
  return { items: ids.length > 0 ? await readCustomers(scope, ids) : [], next_cursor: null };
}

export async function readProfile(scope: Scope, id: string): Promise<CustomerProfile> {
  const customer = await readCustomer(scope, id);
  const holder = customer.contact_id ?? id;
  const others = await scope.db
    .selectFrom('customers')
    .select(['id', 'name', 'contact_id', 'active'])
    .where((row) => row.or([row('id', '=', holder), row('contact_id', '=', holder)]))
    .where('id', '!=', id)
    .orderBy(sql`contact_id is not null`)
    .orderBy('sort_key')
    .execute();
  return { ...customer, family: others.map((row) => ({ ...row, active: row.active === 1 })) };
}

async function readCustomers({ db, shop }: Scope, ids: string[]): Promise<Customer[]> {
  const rows = await db
    .selectFrom('customers')
    .leftJoin('customers as contacts', 'contacts.id', 'customers.contact_id')
    .selectAll('customers')
    .select(['contacts.phone as contact_phone', 'contacts.phone_key as contact_key'])
    .select(
      sql<string | null>`(select day from orders where customer_id = customers.id limit 1)`.as(
        'an_order_day',
      ),
    )
    .select(
      sql<string | null>`(select max(day) from orders
      where customer_id = customers.id and segment <> 'cancelled')`.as('last_order_on'),
    )
    .where('customers.id', 'in', ids)
    .where(unindexedShopCheck(shop.id, 'customers.shop_id'))
    .orderBy('customers.sort_key')
    .orderBy('customers.id')
    .execute();
  const debts = await db
    .selectFrom('orders')
    .select(['customer_id', sum('customer_balance').as('balance_due')])
    .where('customer_id', 'in', ids)
    .where('customer_balance', '>', sql.lit(0))
    .groupBy('customer_id')
    .execute();
  const spends = await db
    .selectFrom('sums_by_order')
    .select(['customer_id', sum('orders').as('orders'), sum('amount').as('amount')])
    .where('customer_id', 'in', ids)
    .groupBy('customer_id')
    .execute();

  const debtOf = new Map(debts.map((row) => [row.customer_id, row.balance_due]));
  const spendOf = new Map(spends.map((row) => [row.customer_id, row]));
  return rows.map((row) => {
    const spend = spendOf.get(row.id);
    return {
      ...row,
      phone: row.phone ?? row.contact_phone ?? '',
      phone_e164: e164Of(row.phone_key ?? row.contact_key),
      do_not_contact: row.do_not_contact === 1,
      active: row.active === 1,
      has_orders: row.an_order_day !== null,
      order_count: spend?.orders ?? 0,
      total_spent: spend?.amount ?? 0,
      balance_due: debtOf.get(row.id) ?? 0,
    };
  });
}
