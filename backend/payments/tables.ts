import type { PaymentMethod } from '@optical-shop/domain/payments';
import type { Authored, ShopRow } from '../db/columns';

export interface RefundRow extends ShopRow, Authored {
  order_id: string;
  amount: number;
  method: PaymentMethod;
  paid_at: string;
  note: string | null;
}

export interface PaymentRow extends RefundRow {
  entered_on: string;
  voided_at: string | null;
  voided_by: string | null;
  void_reason: string | null;
}
