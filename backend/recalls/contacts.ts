import type { Page, PageQuery } from '@optical-shop/domain/fields';
import type { Contact, NewContact } from '@optical-shop/domain/recalls';
import { lockCustomer } from '../customers/family';
import { readCustomer } from '../customers/read-customers';
import { AUTHOR, authorOf } from '../db/authors';
import { fetchPage } from '../http/paging';
import { found, Refusal } from '../http/refusal';
import { newEntry, type Scope } from '../http/scope';
import { noteCustomerTold } from '../orders/status';
import { lockShop } from '../shops/lock-shop';

export async function recordContact(
  scope: Scope,
  customer_id: string,
  { about, note = null }: NewContact,
): Promise<Contact> {
  // An order's lock needs the shop's, which comes before a customer's.
  if (about === 'uncollected') await lockShop(scope);
  await lockCustomer(scope, customer_id);
  if (about === 'uncollected') await tellOfReadyOrders(scope, customer_id, note);
  const row = { ...newEntry(scope), customer_id, about, note, day: scope.today };
  await scope.db.insertInto('customer_contacts').values(row).execute();
  return { ...row, ...authorOf(scope) };
}

/** The order keeps when its customer was told, whether from its own page or from the list. */
async function tellOfReadyOrders(
  scope: Scope,
  customerId: string,
  note: string | null,
): Promise<void> {
  const ready = await scope.db
    .selectFrom('orders')
    .select('id')
    .where('customer_id', '=', customerId)
    .where('status', '=', 'ready')
    .execute();
  for (const { id } of ready) await noteCustomerTold(scope, id, { note });
}

export async function listContacts(
  scope: Scope,
  customerId: string,
  page: PageQuery,
): Promise<Page<Contact>> {
  await readCustomer(scope, customerId);
  const contacts = scope.db
    .selectFrom('customer_contacts as contacts')
    .innerJoin('users', 'users.id', 'contacts.created_by')
    .selectAll('contacts')
    .select(AUTHOR)
    .where('customer_id', '=', customerId);
  return fetchPage(contacts, { by: { 'contacts.id': 'text' }, direction: 'desc' }, page);
}

/** For one that was recorded by mistake: the recall is due again. */
export async function deleteContact({ db, shop }: Scope, id: string): Promise<void> {
  const contact = await db
    .deleteFrom('customer_contacts')
    .where('id', '=', id)
    .where('shop_id', '=', shop.id)
    .returning('about')
    .executeTakeFirst();
  if (found(contact).about === 'uncollected') throw new Refusal(409, 'contact_in_history');
}
