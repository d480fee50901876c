import { withoutTitle } from '@optical-shop/domain/doctors';
import { phoneKeys } from '../customers/phones';
import { foldedKey } from '../db/searching';
import type { DoctorRow } from './tables';

export function doctorNameKey(name: string): string {
  return foldedKey(withoutTitle(name));
}

/** A doctor is found by name, clinic, registration number or phone. */
export function doctorKeys(
  doctor: Pick<DoctorRow, 'name' | 'clinic' | 'phone' | 'registration_no'>,
  country: string,
): Pick<DoctorRow, 'sort_key' | 'search_key'> {
  const { name, clinic, registration_no, phone } = doctor;
  const words = foldedKey([name, clinic, registration_no].join(' '), 500);
  return {
    sort_key: doctorNameKey(name),
    search_key: phone ? `${words} ${phoneKeys(phone, country).spellings}` : words,
  };
}
