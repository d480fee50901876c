import { idParams, pageQuery } from '@optical-shop/domain/fields';
import {
  contactPageSchema,
  contactSchema,
  newContactSchema,
  recallPageSchema,
  recallQuery,
} from '@optical-shop/domain/recalls';
import { shopRoute, type Route } from '../http/route';
import { deleteContact, listContacts, recordContact } from './contacts';
import { listRecalls } from './recalls';

const contacts = { url: '/customers/:id/contacts', access: 'member', params: idParams } as const;

export const recallRoutes: Route[] = [
  shopRoute({
    method: 'GET',
    url: '/recalls',
    summary: 'List who is due an eye test, more contact lenses or a reminder to collect',
    access: 'member',
    query: recallQuery,
    answer: recallPageSchema,
    run: (scope, { query }) => listRecalls(scope, query),
  }),
  shopRoute({
    ...contacts,
    method: 'POST',
    summary:
      'Record that a customer was contacted, which takes the recall off its list for 30 days',
    body: newContactSchema,
    answer: contactSchema,
    run: (scope, { params, body }) => recordContact(scope, params.id, body),
  }),
  shopRoute({
    ...contacts,
    method: 'GET',
    summary: 'List when a customer was contacted, the latest first',
    query: pageQuery,
    answer: contactPageSchema,
    run: (scope, { params, query }) => listContacts(scope, params.id, query),
  }),
  shopRoute({
    method: 'DELETE',
    url: '/contacts/:id',
    summary: 'Remove a contact about an eye test or lenses that was recorded by mistake',
    access: 'member',
    params: idParams,
    run: (scope, { params }) => deleteContact(scope, params.id),
  }),
];
