import type { Customer } from '@optical-shop/domain/customers';
import type { Doctor } from '@optical-shop/domain/doctors';
import type { Page } from '@optical-shop/domain/fields';
import type { Prescription } from '@optical-shop/domain/prescriptions';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { useDebounced } from '../useDebounced';
import { useLiveQuery } from '../useLiveQuery';

export const fetchCustomer = (id: string): Promise<Customer> =>
  api.get(`/customers/${encodeURIComponent(id)}`);
export const fetchDoctor = (id: string): Promise<Doctor> => api.get(`/doctors/${id}`);
export const fetchPrescriptions = async (id: string): Promise<Prescription[]> =>
  (await api.get<Page<Prescription>>(`/customers/${id}/prescriptions`, { limit: 200 })).items;

export function useCustomer(id: string): UseQueryResult<Customer> {
  return useLiveQuery(['customers', 'one', id], () => fetchCustomer(id));
}

export function usePrescriptions(id: string): UseQueryResult<Prescription[]> {
  return useLiveQuery(['prescriptions', 'search', id], () => fetchPrescriptions(id));
}

export function useCustomerSearch(text: string): { customers: Customer[]; stale: boolean } {
  const q = useDebounced(text.trim());
  const found = useLiveQuery(
    ['customers', 'search', 'editor', q],
    () => api.get<Page<Customer>>('/customers', { q, limit: 6 }),
    { placeholderData: keepPreviousData },
  );
  return {
    customers: found.data?.items ?? [],
    stale: q !== text.trim() || found.isPlaceholderData || found.isPending,
  };
}
