import type { PrescriptionValues } from '@optical-shop/domain/prescriptions';
import type { ShopRow } from '../db/columns';

export interface PrescriptionRow extends ShopRow, PrescriptionValues {
  customer_id: string;
  doctor_id: string | null;
  created_at: string;
}
