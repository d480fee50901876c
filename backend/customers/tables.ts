import type { Bit, ShopRow } from '../db/columns';

export interface CustomerRow extends ShopRow {
  name: string;
  sort_key: string;
  /** The folded name and the digits of the phone, a family member's being their contact's. */
  search_key: string;
  /** Null for a family member, who has a `contact_id` instead. */
  phone: string | null;
  phone_key: string | null;
  contact_id: string | null;
  email: string | null;
  address: string | null;
  tax_id: string | null;
  birth_date: string | null;
  gender: string | null;
  notes: string | null;
  /** The day from which the newest prescription is expired or over two years old. */
  eye_test_due: string | null;
  do_not_contact: Bit;
  active: Bit;
  /** The shop's day on which they became a customer. Null when imported: they are not new. */
  new_on: string | null;
  created_at: string;
  updated_at: string;
}
