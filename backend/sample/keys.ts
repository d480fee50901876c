import { addDays } from '@optical-shop/domain/days';
import { foldedKey } from '../db/searching';

export function nameKeys(name: string, phone: string): { sort_key: string; search_key: string } {
  return {
    sort_key: foldedKey(name),
    search_key: `${foldedKey(name)} ${phone.replace(/\D/g, '')}`,
  };
}

export function eyeTestDue(prescription: { date: string; expires_on: string | null }): string {
  return addDays(prescription.expires_on ?? addDays(prescription.date, 730), 1);
}
