import type { Doctor, Earnings } from '@optical-shop/domain/doctors';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  fetchDoctor,
  fetchDoctors,
  fetchEarnings,
  type DoctorFilters,
} from '../services/api/doctors';
import { queryClient } from '../services/query-client';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';

export function useDoctorList(filters: DoctorFilters): Paged<Doctor> {
  return usePagedList(['doctors', filters.q ? 'search' : 'list', filters], (cursor) =>
    fetchDoctors({ ...filters, cursor }),
  );
}

export function useDoctor(id: string): UseQueryResult<Doctor> {
  return useLiveQuery(['doctors', 'one', id], () => fetchDoctor(id));
}

export function useEarnings(id: string): UseQueryResult<Earnings> {
  return useLiveQuery(['reports', 'earnings', id], () => fetchEarnings(id));
}

export function keepDoctor(doctor: Doctor): void {
  queryClient.setQueryData(['doctors', 'one', doctor.id], doctor);
}
