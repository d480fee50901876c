import {
  customerChangeSchema,
  customerListQuery,
  customerPageSchema,
  customerProfileSchema,
  newCustomerSchema,
} from '@optical-shop/domain/customers';
import { idParams } from '@optical-shop/domain/fields';
import { shopRoute, type Route } from '../http/route';
import { listCustomers, readProfile } from './read-customers';
import { changeCustomer, createCustomer, deleteCustomer } from './write-customers';

const oneCustomer = { url: '/customers/:id', access: 'member', params: idParams } as const;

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
];
