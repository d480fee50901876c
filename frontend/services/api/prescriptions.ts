import type { Page } from '@optical-shop/domain/fields';
import type {
  PrescriptionChange,
  PrescriptionEntry,
} from '@optical-shop/domain/prescription-entry';
import type { Prescription, PrescriptionKind } from '@optical-shop/domain/prescriptions';
import { api } from './client';

export const fetchPrescriptions = (
  customerId: string,
  cursor?: string,
  kind?: PrescriptionKind,
): Promise<Page<Prescription>> =>
  api.get(`/customers/${encodeURIComponent(customerId)}/prescriptions`, { cursor, kind });

export const postPrescription = (
  customerId: string,
  entry: PrescriptionEntry,
  key: string,
): Promise<Prescription> => api.post(`/customers/${customerId}/prescriptions`, entry, key);

export const patchPrescription = (id: string, change: PrescriptionChange): Promise<Prescription> =>
  api.patch(`/prescriptions/${id}`, change);

export const removePrescription = (id: string): Promise<void> => api.delete(`/prescriptions/${id}`);
