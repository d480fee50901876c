import type { Doctor } from '@optical-shop/domain/doctors';
import type { Bit, ShopRow } from '../db/columns';
import type { VoidableRow } from '../payments/tables';

export interface DoctorRow
  extends
    ShopRow,
    Pick<Doctor, 'name' | 'clinic' | 'phone' | 'registration_no' | 'commission_pct'> {
  sort_key: string;
  search_key: string;
  active: Bit;
  created_at: string;
}

export interface PayoutRow extends VoidableRow {
  doctor_id: string;
  paid_at: string;
  note: string | null;
}
