import {
  isOutdatedChange,
  newPrescriptionSchema,
  type PrescriptionChange,
  type PrescriptionEntry,
} from '@optical-shop/domain/prescription-entry';
import {
  eyeTestDue,
  prescriptionValuesSchema,
  type Prescription,
  type PrescriptionValues,
} from '@optical-shop/domain/prescriptions';
import { isDeepStrictEqual } from 'node:util';
import { lockCustomer } from '../customers/family';
import { bit, newId } from '../db/columns';
import { readDoctor } from '../doctors/doctors';
import { invalidField, Refusal } from '../http/refusal';
import { refuseFutureDay, type Scope } from '../http/scope';
import { COPY_COLUMN } from '../orders/prescription-copies';
import { readPrescription } from './read-prescriptions';

export async function createPrescription(
  scope: Scope,
  customer_id: string,
  entry: PrescriptionEntry,
): Promise<Prescription> {
  await lockCustomer(scope, customer_id);
  await checkDateAndDoctor(scope, entry);
  const row = { id: newId(), shop_id: scope.shop.id, customer_id, created_at: scope.now, ...entry };
  await scope.db.insertInto('prescriptions').values(row).execute();
  await noteEyeTestDue(scope, customer_id);
  return readPrescription(scope, row.id);
}

export async function correctPrescription(
  scope: Scope,
  id: string,
  change: PrescriptionChange,
): Promise<Prescription> {
  const before = await readLocked(scope, id);
  if ((change.kind ?? before.kind) !== before.kind)
    throw invalidField('kind', { key: 'prescription_kind_fixed' });
  if (isOutdatedChange(before, change)) throw new Refusal(409, 'prescription_edited');
  const entry = newPrescriptionSchema.parse({
    ...before,
    ...outdatedPd(before, change),
    ...change,
  });
  await checkDateAndDoctor(scope, entry);
  await scope.db.updateTable('prescriptions').set(entry).where('id', '=', id).execute();
  if (!haveSameValues(before, entry)) await flagOpenOrders(scope, id, entry);
  await noteEyeTestDue(scope, before.customer_id);
  return readPrescription(scope, id);
}

export async function deletePrescription(scope: Scope, id: string): Promise<void> {
  const { customer_id, has_orders } = await readLocked(scope, id);
  if (has_orders) throw new Refusal(409, 'has_orders', { key: 'prescription_has_orders' });
  await scope.db.deleteFrom('prescriptions').where('id', '=', id).execute();
  await noteEyeTestDue(scope, customer_id);
}

/** A customer's prescriptions change one at a time, under the lock on the customer. */
async function readLocked(scope: Scope, id: string): Promise<Prescription> {
  await lockCustomer(scope, (await readPrescription(scope, id)).customer_id);
  return readPrescription(scope, id);
}

async function checkDateAndDoctor(scope: Scope, entry: PrescriptionEntry): Promise<void> {
  refuseFutureDay(scope, 'date', entry.date);
  if (entry.doctor_id !== null) await readDoctor(scope, entry.doctor_id, 'doctor_id');
}

/** A PD that is corrected in one of its two forms replaces what was stored in the other. */
function outdatedPd(before: Prescription, change: PrescriptionChange): PrescriptionChange {
  const changes = (field: 'r_pd' | 'l_pd' | 'pd'): boolean =>
    change[field] !== undefined && change[field] !== before[field];
  if (changes('r_pd') || changes('l_pd')) return { pd: null };
  return changes('pd') ? { r_pd: null, l_pd: null } : {};
}

function haveSameValues(one: unknown, other: PrescriptionValues): boolean {
  const valuesOf = (record: unknown): PrescriptionValues => prescriptionValuesSchema.parse(record);
  return isDeepStrictEqual(valuesOf(one), valuesOf(other));
}

/** Open orders keep their copy and say "Prescription changed" until someone decides. */
async function flagOpenOrders(
  { db }: Scope,
  id: string,
  values: PrescriptionValues,
): Promise<void> {
  const column = COPY_COLUMN[values.kind];
  const open = await db
    .updateTable('orders')
    .set(`${column}_changed`, bit(true))
    .where(`${column}_id`, '=', id)
    .where('segment', '=', 'pending')
    .returning(['id', column])
    .execute();
  const agreeing = open
    .filter((order) => haveSameValues(JSON.parse(order[column] ?? ''), values))
    .map((order) => order.id);
  if (agreeing.length === 0) return;
  await db
    .updateTable('orders')
    .set(`${column}_changed`, bit(false))
    .where('id', 'in', agreeing)
    .execute();
}

/** By the newest of either kind. */
export async function noteEyeTestDue({ db }: Scope, customerId: string): Promise<void> {
  const newest = await db
    .selectFrom('prescriptions')
    .select(['date', 'expires_on'])
    .where('customer_id', '=', customerId)
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  const eye_test_due = newest ? eyeTestDue(newest) : null;
  await db.updateTable('customers').set({ eye_test_due }).where('id', '=', customerId).execute();
}
