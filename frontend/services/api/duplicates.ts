import type { Customer, CustomerProfile } from '@optical-shop/domain/customers';
import type { Doctor } from '@optical-shop/domain/doctors';
import type { MergePreview, NamesakeQuery } from '@optical-shop/domain/duplicates';
import type { Page } from '@optical-shop/domain/fields';
import { api } from './client';

export const fetchCustomerNamesakes = (person: NamesakeQuery): Promise<Page<Customer>> =>
  api.get('/customers/namesakes', person);

export const fetchDoctorNamesakes = ({ name }: NamesakeQuery): Promise<Page<Doctor>> =>
  api.get('/doctors/namesakes', { name });

export const fetchMergePreview = (id: string, from_id: string): Promise<MergePreview> =>
  api.get(`/customers/${id}/merge`, { from_id });

export const postMerge = (id: string, from_id: string, key: string): Promise<CustomerProfile> =>
  api.post(`/customers/${id}/merge`, { from_id }, key);
