import type {
  Doctor,
  DoctorChange,
  DoctorListQuery,
  Earnings,
  NewDoctor,
} from '@optical-shop/domain/doctors';
import type { Page } from '@optical-shop/domain/fields';
import { api } from './client';

export type DoctorFilters = Partial<DoctorListQuery>;

export const fetchDoctors = (filters: DoctorFilters): Promise<Page<Doctor>> =>
  api.get('/doctors', filters);

export const fetchDoctor = (id: string): Promise<Doctor> =>
  api.get(`/doctors/${encodeURIComponent(id)}`);

export const fetchEarnings = (id: string): Promise<Earnings> => api.get(`/doctors/${id}/earnings`);

export const postDoctor = (doctor: NewDoctor, key: string): Promise<Doctor> =>
  api.post('/doctors', doctor, key);

export const patchDoctor = (id: string, change: DoctorChange): Promise<Doctor> =>
  api.patch(`/doctors/${id}`, change);

export const removeDoctor = (id: string): Promise<void> => api.delete(`/doctors/${id}`);
