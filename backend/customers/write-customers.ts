import type { CustomerChange, CustomerProfile, NewCustomer } from '@optical-shop/domain/customers';
import { bit, newId } from '../db/columns';
import { invalidField, Refusal } from '../http/refusal';
import { refuseFutureDay, type Scope } from '../http/scope';
import { lockCustomer, passPhoneOn, phoneThrough, refuseIfContact } from './family';
import { phoneKeys } from './phones';
import { readProfile } from './read-customers';
import { customerRow, keyedColumns, type PhoneSource } from './rows';
import type { CustomerRow } from './tables';

export async function createCustomer(scope: Scope, fields: NewCustomer): Promise<CustomerProfile> {
  const { db, shop, now, today } = scope;
  refuseFutureDay(scope, 'birth_date', fields.birth_date);
  const phoneSource = fields.contact_id
    ? await phoneThrough(scope, fields.contact_id)
    : { phone: fields.phone ?? '' };
  const entry = { id: newId(), shop_id: shop.id, created_at: now, new_on: today };
  const row = customerRow(entry, { ...fields, ...phoneSource }, shop.country);
  await db
    .insertInto('customers')
    .values(row)
    .onConflict((conflict) => conflict.columns(['shop_id', 'phone_key']).doNothing())
    .execute();
  // Looked for afterwards, so that a rival who saved the phone at this moment is named too.
  await refuseTakenPhone(scope, row);
  return readProfile(scope, row.id);
}

export async function changeCustomer(
  scope: Scope,
  id: string,
  { active, do_not_contact, ...change }: CustomerChange,
): Promise<CustomerProfile> {
  refuseFutureDay(scope, 'birth_date', change.birth_date);
  const before = await lockCustomer(scope, id);
  const phoneSource = await phoneAfter(scope, before, change);
  const keyed = keyedColumns(change.name ?? before.name, phoneSource, scope.shop.country);
  await refuseTakenPhone(scope, { id, phone_key: keyed.phone_key });
  await scope.db
    .updateTable('customers')
    .set({
      ...change,
      ...keyed,
      active: bit(active ?? before.active === 1),
      do_not_contact: bit(do_not_contact ?? before.do_not_contact === 1),
      updated_at: scope.now,
    })
    .where('id', '=', id)
    .execute();
  if (keyed.phone !== before.phone) await passPhoneOn(scope, id, phoneSource.phone);
  return readProfile(scope, id);
}

async function phoneAfter(
  scope: Scope,
  before: CustomerRow,
  change: CustomerChange,
): Promise<PhoneSource> {
  const { phone = before.phone } = change;
  const { contact_id = phone ? null : before.contact_id } = change;
  if (contact_id === null) {
    if (phone === null) throw invalidField('phone', { key: 'required' });
    return { phone, contact_id };
  }
  const phoneSource = await phoneThrough(scope, contact_id, before.id);
  // A family member's record may come back as it was read, showing the contact's phone.
  const keyOf = (number: string): string => phoneKeys(number, scope.shop.country).key;
  if (change.phone && keyOf(change.phone) !== keyOf(phoneSource.phone)) {
    throw invalidField('phone', { key: 'phone_or_contact' });
  }
  await refuseIfContact(scope, before);
  return phoneSource;
}

async function refuseTakenPhone(
  { db, shop }: Scope,
  { id, phone_key }: Pick<CustomerRow, 'id' | 'phone_key'>,
): Promise<void> {
  if (phone_key === null) return;
  const holder = await db
    .selectFrom('customers')
    .select(['id', 'name'])
    .where('shop_id', '=', shop.id)
    .where('phone_key', '=', phone_key)
    .executeTakeFirst();
  if (!holder || holder.id === id) return;
  throw new Refusal(409, 'duplicate_phone', {
    values: { name: holder.name },
    fields: ['phone'],
    details: { existing_id: holder.id, existing_name: holder.name },
  });
}

/** Their prescriptions and contacts go with them. */
export async function deleteCustomer(scope: Scope, id: string): Promise<void> {
  const { db } = scope;
  const customer = await lockCustomer(scope, id);
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where('customer_id', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (order) throw new Refusal(409, 'has_orders', { values: { name: customer.name } });
  await refuseIfContact(scope, customer);
  await db.deleteFrom('customer_contacts').where('customer_id', '=', id).execute();
  await db.deleteFrom('prescriptions').where('customer_id', '=', id).execute();
  await db.deleteFrom('customers').where('id', '=', id).execute();
}
