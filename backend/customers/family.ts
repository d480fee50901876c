import { found, invalidField, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { keyedColumns, type PhoneSource } from './rows';
import type { CustomerRow } from './tables';

/** Rivals wait until this transaction ends. `field` names an id that came in the body. */
export async function lockCustomer(
  { db, shop }: Scope,
  id: string,
  field?: string,
): Promise<CustomerRow> {
  if (id === shop.id) throw new Refusal(409, 'walk_in_fixed');
  const row = await db
    .updateTable('customers')
    .set((customer) => ({ active: customer.ref('active') }))
    .where('id', '=', id)
    .where('shop_id', '=', shop.id)
    .returningAll()
    .executeTakeFirst();
  return found(row, field);
}

/** Naming a family member as the contact means the one who holds their phone. */
export async function phoneThrough(
  scope: Scope,
  contactId: string,
  selfId?: string,
): Promise<PhoneSource> {
  const named = await lockCustomer(scope, contactId, 'contact_id');
  if (named.id === selfId) throw invalidField('contact_id', { key: 'own_contact' });
  if (named.contact_id !== null) return phoneThrough(scope, named.contact_id, selfId);
  return { phone: named.phone ?? '', contact_id: named.id };
}

function familyOf({ db }: Scope, holderId: string): Promise<Pick<CustomerRow, 'id' | 'name'>[]> {
  return db
    .selectFrom('customers')
    .select(['id', 'name'])
    .where('contact_id', '=', holderId)
    .execute();
}

export async function refuseIfContact(scope: Scope, { id, name }: CustomerRow): Promise<void> {
  const family = await familyOf(scope, id);
  if (family.length > 0) throw new Refusal(409, 'has_family', { values: { name } });
}

/** Family members are found by their contact's phone, so their keys follow it. */
export async function passPhoneOn(scope: Scope, holderId: string, phone: string): Promise<void> {
  for (const { id, name } of await familyOf(scope, holderId)) {
    const { search_key } = keyedColumns(name, { phone, contact_id: holderId }, scope.shop.country);
    await scope.db.updateTable('customers').set({ search_key }).where('id', '=', id).execute();
  }
}
