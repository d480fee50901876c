import type { AccountTables } from '../accounts/tables';
import type { BookTables } from '../books/tables';
import type { CountTables } from '../counts/tables';
import type { CustomerRow } from '../customers/tables';
import type { DoctorRow, PayoutRow } from '../doctors/tables';
import type { ItemRow, MovementRow } from '../inventory/tables';
import type { OrderTables } from '../orders/tables';
import type { PaymentTables } from '../payments/tables';
import type { PrescriptionRow } from '../prescriptions/tables';
import type { RecallTables } from '../recalls/tables';
import type { SupplierTables } from '../suppliers/tables';
import type { QuoteRow } from '../quotes/tables';
import type { TaxRateRow } from '../taxes/tables';

export interface Tables
  extends
    AccountTables,
    BookTables,
    CountTables,
    SupplierTables,
    OrderTables,
    PaymentTables,
    RecallTables {
  server_secrets: { name: string; value: string };
  idempotency_keys: {
    user_id: string;
    path: string;
    key: string;
    request_hash: string;
    answer: string | null;
    created_at: string;
  };
  customers: CustomerRow;
  /** Follows `customers` by itself, and is only read. */
  customer_search: Pick<CustomerRow, 'id' | 'shop_id' | 'search_key'>;
  doctors: DoctorRow;
  doctor_payouts: PayoutRow;
  prescriptions: PrescriptionRow;
  quotes: QuoteRow;
  tax_rates: TaxRateRow;
  inventory_items: ItemRow;
  stock_movements: MovementRow;
}

/** Every table, each after those it points at. Customers and orders also point at their own. */
export const TABLES = [
  'shops',
  'shop_logos',
  'users',
  'members',
  'pins',
  'shared_devices',
  'sign_ins',
  'refresh_tokens',
  'mailed_links',
  'support_tickets',
  'server_secrets',
  'idempotency_keys',
  'customers',
  'doctors',
  'doctor_payouts',
  'customer_contacts',
  'prescriptions',
  'tax_rates',
  'suppliers',
  'inventory_items',
  'supplier_orders',
  'supplier_order_lines',
  'stock_counts',
  'counted_items',
  'orders',
  'order_lines',
  'quotes',
  'lens_supplies',
  'changed_lenses',
  'services',
  'status_events',
  'stock_movements',
  'payments',
  'refunds',
  'cash_movements',
  'till_closings',
  'order_returns',
  'returned_lines',
  'order_events',
  'book_entries',
  'credit_notes',
  'sums_by_day',
  'sums_by_order',
  'packed_days',
] as const satisfies readonly (keyof Tables)[];
