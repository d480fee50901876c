import type { Customer, CustomerProfile } from '@optical-shop/domain/customers';
import type { UseQueryResult } from '@tanstack/react-query';
import { fetchCustomer, fetchCustomers, type CustomerFilters } from '../services/api/customers';
import { queryClient } from '../services/query-client';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';
import { usePickerSearch, type PickerSearch } from './usePickerSearch';

export function useCustomerList(filters: CustomerFilters): Paged<Customer> {
  return usePagedList(['customers', filters.q ? 'search' : 'list', filters], (cursor) =>
    fetchCustomers({ ...filters, cursor }),
  );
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
