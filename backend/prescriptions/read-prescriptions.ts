import type { Page } from '@optical-shop/domain/fields';
import type { Prescription, PrescriptionQuery } from '@optical-shop/domain/prescriptions';
import { sql, type SqlBool } from 'kysely';
import { fetchPage, mapPage, type Ordering } from '../http/paging';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import type { PrescriptionRow } from './tables';

const NEWEST_FIRST: Ordering = { by: { date: 'text', id: 'text' }, direction: 'desc' };

const RELATED = [
  sql<string | null>`(select name from doctors where id = prescriptions.doctor_id)`.as(
    'doctor_name',
  ),
  sql<SqlBool>`(exists (select 1 from orders where prescription_id = prescriptions.id)
    or exists (select 1 from orders where contact_prescription_id = prescriptions.id))`.as(
    'has_orders',
  ),
] as const;

function present(
  row: PrescriptionRow & { doctor_name: string | null; has_orders: SqlBool },
): Prescription {
  return { ...row, has_orders: Boolean(row.has_orders) };
}

export async function listPrescriptions(
  { db, shop }: Scope,
  customerId: string,
  { kind, ...page }: PrescriptionQuery,
): Promise<Page<Prescription>> {
  const customer = await db
    .selectFrom('customers')
    .select('id')
    .where('id', '=', customerId)
    .where('shop_id', '=', shop.id)
    .executeTakeFirst();
  const theirs = db
    .selectFrom('prescriptions')
    .selectAll()
    .select(RELATED)
    .where('customer_id', '=', found(customer).id)
    .where('kind', '=', kind);
  return mapPage(await fetchPage(theirs, NEWEST_FIRST, page), present);
}

export async function readPrescription({ db, shop }: Scope, id: string): Promise<Prescription> {
  const row = await db
    .selectFrom('prescriptions')
    .selectAll()
    .select(RELATED)
    .where('id', '=', id)
    .where('shop_id', '=', shop.id)
    .executeTakeFirst();
  return present(found(row));
}
