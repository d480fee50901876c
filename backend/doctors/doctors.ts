import type {
  Doctor,
  DoctorChange,
  DoctorListQuery,
  NewDoctor,
} from '@optical-shop/domain/doctors';
import type { Page } from '@optical-shop/domain/fields';
import { sql, type SqlBool } from 'kysely';
import { A_TO_Z, NAMESAKES_SHOWN } from '../customers/read-customers';
import { personMatches } from '../customers/search';
import { bit, newId } from '../db/columns';
import { fetchPage, mapPage } from '../http/paging';
import { found, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { doctorKeys, doctorNameKey } from './rows';
import type { DoctorRow } from './tables';

// A doctor who was taken off an order is still in the books, and so is one who was paid.
const HAS_ORDERS = sql<SqlBool>`(exists (select 1 from orders where doctor_id = doctors.id)
  or exists (select 1 from sums_by_order where shop_id = doctors.shop_id and doctor_id = doctors.id)
  or exists (select 1 from doctor_payouts where shop_id = doctors.shop_id and doctor_id = doctors.id))`.as(
  'has_orders',
);

function present(row: DoctorRow & { has_orders: SqlBool }): Doctor {
  return { ...row, active: row.active === 1, has_orders: Boolean(row.has_orders) };
}

export async function listDoctors(
  { db, shop }: Scope,
  query: DoctorListQuery,
): Promise<Page<Doctor>> {
  let matching = db
    .selectFrom('doctors')
    .selectAll()
    .select(HAS_ORDERS)
    .where('shop_id', '=', shop.id);
  if (query.q) matching = matching.where(personMatches('search_key', query.q, shop.country));
  if (!query.inactive) matching = matching.where('active', '=', 1);
  return mapPage(await fetchPage(matching, A_TO_Z, query), present);
}

/** Who has this name already, with whatever title. */
export async function listNamesakes({ db, shop }: Scope, name: string): Promise<Page<Doctor>> {
  const rows = await db
    .selectFrom('doctors')
    .selectAll()
    .select(HAS_ORDERS)
    .where('shop_id', '=', shop.id)
    .where('sort_key', '=', doctorNameKey(name))
    .orderBy('id')
    .limit(NAMESAKES_SHOWN)
    .execute();
  return { items: rows.map(present), next_cursor: null };
}

/** `field` names an id that came in the body. */
export async function readDoctor({ db, shop }: Scope, id: string, field?: string): Promise<Doctor> {
  const row = await db
    .selectFrom('doctors')
    .selectAll()
    .select(HAS_ORDERS)
    .where('id', '=', id)
    .where('shop_id', '=', shop.id)
    .executeTakeFirst();
  return present(found(row, field));
}

export async function createDoctor({ db, shop, now }: Scope, fields: NewDoctor): Promise<Doctor> {
  const details = { clinic: null, phone: null, registration_no: null, ...fields };
  const row: DoctorRow = {
    id: newId(),
    shop_id: shop.id,
    ...details,
    ...doctorKeys(details, shop.country),
    commission_pct: fields.commission_pct ?? 0,
    active: 1,
    created_at: now,
  };
  await db.insertInto('doctors').values(row).execute();
  return present({ ...row, has_orders: false });
}

export async function changeDoctor(
  scope: Scope,
  id: string,
  { commission_from, active, ...change }: DoctorChange,
): Promise<Doctor> {
  const { db, shop, user } = scope;
  if (commission_from && user.role !== 'owner') throw new Refusal(403, 'owner_only');
  const thisDoctor = db.updateTable('doctors').where('id', '=', id).where('shop_id', '=', shop.id);
  // Setting `active` first also locks the row.
  const before = await thisDoctor
    .set((row) => ({ active: active === undefined ? row.ref('active') : bit(active) }))
    .returningAll()
    .executeTakeFirst();
  const after = { ...found(before), ...change };
  const commission_pct = after.commission_pct ?? 0;
  await thisDoctor.set({ ...change, ...doctorKeys(after, shop.country), commission_pct }).execute();
  return readDoctor(scope, id);
}

/** Their prescriptions stay, without a prescriber. */
export async function deleteDoctor(scope: Scope, id: string): Promise<void> {
  const { db } = scope;
  const { name, has_orders } = await readDoctor(scope, id);
  if (has_orders) throw new Refusal(409, 'has_orders', { values: { name } });
  await db
    .updateTable('prescriptions')
    .set({ doctor_id: null })
    .where('doctor_id', '=', id)
    .execute();
  await db.deleteFrom('doctors').where('id', '=', id).execute();
}
