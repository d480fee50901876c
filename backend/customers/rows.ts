import type { NewCustomer } from '@optical-shop/domain/customers';
import { bit } from '../db/columns';
import { foldedKey } from '../db/searching';
import { phoneKeys } from './phones';
import type { CustomerRow } from './tables';

/** How a customer is reached: on a phone of their own, or on that of a contact. */
export interface PhoneSource {
  phone: string;
  contact_id: string | null;
}

type Keyed = 'name' | 'sort_key' | 'search_key' | 'phone' | 'phone_key' | 'contact_id';

export function nameKey(name: string): string {
  return foldedKey(name, 200);
}

/** The columns that follow from a name and a phone. Nothing else sets them. */
export function keyedColumns(
  name: string,
  { phone, contact_id }: PhoneSource,
  country: string,
): Pick<CustomerRow, Keyed> {
  const { key, spellings } = phoneKeys(phone, country);
  const sort_key = nameKey(name);
  const own = contact_id === null ? { phone, phone_key: key } : { phone: null, phone_key: null };
  return { name, sort_key, search_key: `${sort_key} ${spellings}`, contact_id, ...own };
}

/** For a family member, `phone` is their contact's. */
export function customerRow(
  entry: Pick<CustomerRow, 'id' | 'shop_id' | 'created_at' | 'new_on'>,
  fields: NewCustomer & { phone: string },
  country: string,
): CustomerRow {
  const { name, phone, contact_id = null, address = null, tax_id = null } = fields;
  const { email = null, birth_date = null, gender = null, notes = null } = fields;
  // Not led by a spread: Node 20 would give each row a shape of its own, which slows an import.
  return {
    email,
    address,
    tax_id,
    birth_date,
    gender,
    notes,
    eye_test_due: null,
    do_not_contact: bit(fields.do_not_contact ?? false),
    active: 1,
    updated_at: entry.created_at,
    ...entry,
    ...keyedColumns(name, { phone, contact_id }, country),
  };
}
