import type { CustomerProfile } from '@optical-shop/domain/customers';
import type { Contact, NewContact, Recall, RecallKind } from '@optical-shop/domain/recalls';
import { patchCustomer } from '../services/api/customers';
import { fetchContacts, fetchRecalls, postContact, removeContact } from '../services/api/recalls';
import { keepCustomer } from './customers';
import { usePagedList, type Paged } from './usePagedList';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

export function useRecalls(kind: RecallKind): Paged<Recall> {
  return usePagedList(['customers', 'recalls', kind], (cursor) => fetchRecalls(kind, cursor));
}

export function useContacts(customerId: string): Paged<Contact> {
  return usePagedList(['customers', 'contacts', customerId], (cursor) =>
    fetchContacts(customerId, cursor),
  );
}

export function useRecordContact(
  customerId: string,
  handlers: WriteHandlers<Contact>,
): Write<NewContact> {
  return useWrite({
    ...handlers,
    send: (contact: NewContact, key) => postContact(customerId, contact, key),
    refresh: ['customers', 'orders', 'home'],
  });
}

export function useRemoveContact(id: string, handlers: WriteHandlers<void>): Write<void> {
  return useWrite({ ...handlers, send: () => removeContact(id), refresh: ['customers'] });
}

export function useSetDoNotContact(
  customerId: string,
  handlers?: WriteHandlers<CustomerProfile>,
): Write<boolean> {
  return useWrite({
    ...handlers,
    send: (do_not_contact: boolean) => patchCustomer(customerId, { do_not_contact }),
    refresh: ['customers'],
    keep: keepCustomer,
  });
}
