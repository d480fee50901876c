import type { Page } from '@optical-shop/domain/fields';
import type { Contact, NewContact, Recall, RecallKind } from '@optical-shop/domain/recalls';
import { api } from './client';

export const fetchRecalls = (kind: RecallKind, cursor?: string): Promise<Page<Recall>> =>
  api.get('/recalls', { kind, cursor });

export const fetchContacts = (customerId: string, cursor?: string): Promise<Page<Contact>> =>
  api.get(`/customers/${customerId}/contacts`, { limit: 3, cursor });

export const postContact = (
  customerId: string,
  contact: NewContact,
  key: string,
): Promise<Contact> => api.post(`/customers/${customerId}/contacts`, contact, key);

export const removeContact = (id: string): Promise<void> => api.delete(`/contacts/${id}`);
