import type { Customer, CustomerProfile, NewCustomer } from '@optical-shop/domain/customers';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  fetchCustomer,
  fetchCustomers,
  patchCustomer,
  postCustomer,
  type CustomerFilters,
} from '../services/api/customers';
import { queryClient } from '../services/query-client';
import { changedFields } from '../utils/changed-fields';
import { customersRead } from './counter-queries';
import { afterWrite } from './topics';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';
import { usePickerSearch, type PickerSearch } from './usePickerSearch';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

export function useCustomerList(filters: CustomerFilters): Paged<Customer> {
  return usePagedList(...customersRead(filters));
}

export function useCustomer(id: string): UseQueryResult<CustomerProfile> {
  return useLiveQuery(['customers', 'one', id], () => fetchCustomer(id));
}

/** Active customers for a picker: none until something is typed. */
export function useCustomerSearch(
  text: string,
): Omit<PickerSearch<Customer>, 'matches'> & { customers: Customer[] } {
  const { matches, ...search } = usePickerSearch(
    'customers',
    text,
    fetchCustomers,
    text.trim() !== '',
  );
  return { customers: matches, ...search };
}

export function keepCustomer(customer: CustomerProfile): void {
  queryClient.setQueryData(['customers', 'one', customer.id], customer);
}

/** Adds a customer, or sends what was changed since the form `opened` on one. */
export function useSaveCustomer(
  opened: { id: string } | undefined,
  handlers: WriteHandlers<CustomerProfile>,
): Write<NewCustomer> {
  return useWrite({
    ...handlers,
    send: (fields: NewCustomer, key) =>
      opened ? patchCustomer(opened.id, changedFields(opened, fields)) : postCustomer(fields, key),
    refresh: afterWrite.customer,
    keep: keepCustomer,
  });
}

export async function loadCustomer(id: string): Promise<CustomerProfile> {
  const customer = await fetchCustomer(id);
  keepCustomer(customer);
  return customer;
}
