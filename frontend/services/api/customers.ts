import type {
  Customer,
  CustomerChange,
  CustomerListQuery,
  CustomerProfile,
  NewCustomer,
} from '@optical-shop/domain/customers';
import type { Page } from '@optical-shop/domain/fields';
import { api } from './client';

export type CustomerFilters = Partial<CustomerListQuery>;

export const fetchCustomers = (filters: CustomerFilters): Promise<Page<Customer>> =>
  api.get('/customers', filters);

export const fetchCustomer = (id: string): Promise<CustomerProfile> =>
  api.get(`/customers/${encodeURIComponent(id)}`);

export const postCustomer = (customer: NewCustomer, key: string): Promise<CustomerProfile> =>
  api.post('/customers', customer, key);

export const patchCustomer = (id: string, change: CustomerChange): Promise<CustomerProfile> =>
  api.patch(`/customers/${id}`, change);

export const removeCustomer = (id: string): Promise<void> => api.delete(`/customers/${id}`);
