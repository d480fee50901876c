import type { Doctor } from '@optical-shop/domain/doctors';
import type { Bit, ShopRow } from '../db/columns';

export interface DoctorRow
  extends
    ShopRow,
    Pick<Doctor, 'name' | 'clinic' | 'phone' | 'registration_no' | 'commission_pct'> {
  sort_key: string;
  search_key: string;
  active: Bit;
  created_at: string;
}
