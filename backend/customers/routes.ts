import {
  customerChangeSchema,
  customerListQuery,
  customerPageSchema,
  customerProfileSchema,
  newCustomerSchema,
} from '@optical-shop/domain/customers';
import { mergePreviewSchema, mergeSchema, namesakeQuery } from '@optical-shop/domain/duplicates';
import { idParams, pageQuery } from '@optical-shop/domain/fields';
import { purchasePageSchema } from '@optical-shop/domain/purchases';
import { shopRoute, type Route } from '../http/route';
import { mergeCustomers, previewMerge } from './merge';
import { listPurchases } from './purchases';
import { listCustomers, listNamesakes, readProfile } from './read-customers';
import { changeCustomer, createCustomer, deleteCustomer } from './write-customers';

const oneCustomer = { url: '/customers/:id', access: 'member', params: idParams } as const;
const merging = { url: '/customers/:id/merge', access: 'owner', params: idParams } as const;

export const customerRoutes: Route[] = [
  shopRoute({
    method: 'GET',
    url: '/customers',
    summary: 'List customers from A to Z, or search them by name or phone',
    access: 'member',
    query: customerListQuery,
    answer: customerPageSchema,
    run: (scope, { query }) => listCustomers(scope, query),
  }),
  shopRoute({
    method: 'POST',
    url: '/customers',
    summary: 'Add a customer, with a phone or as the family member of one who has it',
    access: 'member',
    body: newCustomerSchema,
    answer: customerProfileSchema,
    run: (scope, { body }) => createCustomer(scope, body),
  }),
  shopRoute({
    ...oneCustomer,
    method: 'GET',
    summary: 'Read a customer, with their family and balance',
    answer: customerProfileSchema,
    run: (scope, { params }) => readProfile(scope, params.id),
  }),
  shopRoute({
    ...oneCustomer,
    method: 'PATCH',
    summary: 'Change or deactivate a customer',
    body: customerChangeSchema,
    answer: customerProfileSchema,
    run: (scope, { params, body }) => changeCustomer(scope, params.id, body),
  }),
  shopRoute({
    ...oneCustomer,
    method: 'DELETE',
    summary: 'Delete a customer who has no orders, with their prescriptions',
    run: (scope, { params }) => deleteCustomer(scope, params.id),
  }),
  shopRoute({
    method: 'GET',
    url: '/customers/namesakes',
    summary: 'Up to five customers who have this name, and this birth date or none',
    access: 'member',
    query: namesakeQuery,
    answer: customerPageSchema,
    run: (scope, { query }) => listNamesakes(scope, query),
  }),
  shopRoute({
    ...oneCustomer,
    method: 'GET',
    url: '/customers/:id/purchases',
    summary: 'List the glasses and contact lenses that a customer has bought, the newest first',
    query: pageQuery,
    answer: purchasePageSchema,
    run: (scope, { params, query }) => listPurchases(scope, params.id, query),
  }),
  shopRoute({
    ...merging,
    method: 'GET',
    summary: 'Tell what merging another customer into this one would do',
    query: mergeSchema,
    answer: mergePreviewSchema,
    run: (scope, { params, query }) => previewMerge(scope, params.id, query.from_id),
  }),
  shopRoute({
    ...merging,
    method: 'POST',
    summary: 'Move all that another customer has to this one, and remove the other',
    body: mergeSchema,
    status: 200,
    answer: customerProfileSchema,
    run: (scope, { params, body }) => mergeCustomers(scope, params.id, body.from_id),
  }),
];
