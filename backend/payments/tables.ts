import type { PaymentMethod } from '@optical-shop/domain/payments';
import type { Authored, Bit, ShopRow } from '../db/columns';

export interface VoidableRow extends ShopRow, Authored {
  amount: number;
  entered_on: string;
  voided_at: string | null;
  voided_by: string | null;
  void_reason: string | null;
}

export interface MoneyRow extends VoidableRow {
  order_id: string;
  method: PaymentMethod;
  paid_at: string;
  note: string | null;
}

export interface ClosingRow extends ShopRow, Authored {
  day: string;
  opening_float: number;
  counted: number;
  /** The day's figures at the count, and the notes and coins counted, each as JSON. */
  figures: string;
  pieces: string;
  note: string | null;
}

export interface PaymentTables {
  payments: MoneyRow & { from_payer: Bit; replaces: string | null };
  refunds: MoneyRow & { to_payer: Bit };
  cash_movements: VoidableRow & { reason: string };
  till_closings: ClosingRow;
}
