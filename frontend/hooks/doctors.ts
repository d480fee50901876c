import type { Doctor, DoctorChange, Earnings, NewDoctor } from '@optical-shop/domain/doctors';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  fetchDoctor,
  fetchDoctors,
  fetchEarnings,
  patchDoctor,
  postDoctor,
  type DoctorFilters,
} from '../services/api/doctors';
import { queryClient } from '../services/query-client';
import { changedFields } from '../utils/changed-fields';
import { afterWrite } from './topics';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';
import { usePickerSearch, type PickerSearch } from './usePickerSearch';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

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

export function useDoctorSearch(text: string, enabled: boolean): PickerSearch<Doctor> {
  return usePickerSearch('doctors', text, fetchDoctors, enabled);
}

type DoctorFields = NewDoctor & Pick<DoctorChange, 'commission_from'>;

/** Adds a doctor, or sends what was changed since the form `opened` on one. */
export function useSaveDoctor(
  opened: Doctor | undefined,
  handlers: WriteHandlers<Doctor>,
): Write<DoctorFields> {
  return useWrite({
    ...handlers,
    send: ({ commission_from, ...fields }: DoctorFields, key) =>
      opened
        ? patchDoctor(opened.id, { ...changedFields(opened, fields), commission_from })
        : postDoctor(fields, key),
    refresh: afterWrite.doctor,
    keep: keepDoctor,
  });
}
