import type { CreditNote, EntryKind } from '@optical-shop/domain/books';
import type { Authored, ShopRow } from '../db/columns';

/** What the books add up. Each figure is negative in an entry that takes something back. */
export interface Figures {
  /** 1 on one line of each order, so that counting orders is a sum too. */
  orders: number;
  units: number;
  net: number;
  tax: number;
  cost: number;
  /** The line's own discount and its share of the order's. */
  discount: number;
}

/** What figures are added up by. */
export interface Headings {
  item_id: string | null;
  tax_rate: number;
  doctor_id: string | null;
  commission_pct: number;
}

/** The entries that one action writes are a posting. */
interface OfPosting {
  posting_id: string;
  position: number;
  shop_id: string;
  order_id: string;
  day: string;
  kind: EntryKind;
}

export interface EntryRow extends OfPosting, Headings, Figures {
  /** The day on which the order was taken. */
  order_day: string;
}

export interface CreditNoteRow
  extends ShopRow, Authored, Pick<CreditNote, 'day' | 'cause' | 'total'> {
  order_id: string;
  number: number;
  /** As JSON. */
  lines: string;
}

export interface BookTables {
  /** Only ever added to. */
  book_entries: EntryRow;
  /** A note has the id of its posting. */
  credit_notes: CreditNoteRow;
  /** The entries added up by day, tax rate and who took the order. `item_net` leaves out services. */
  sums_by_day: { shop_id: string; day: string; tax_rate: number; taken_by: string } & Record<
    | 'orders'
    | 'revenue'
    | 'changes'
    | 'returned'
    | 'net'
    | 'tax'
    | 'discounts'
    | 'item_net'
    | 'cost',
    number
  >;
  /**
   * Each posting added up by doctor and commission rate. A change on the order's own day has the
   * kind `order`. A foreign key makes `customer_id` follow the order's.
   */
  sums_by_order: OfPosting &
    Pick<Headings, 'doctor_id' | 'commission_pct'> & {
      customer_id: string;
      orders: number;
      amount: number;
      /** The order's `number` and `order_no` where there is a doctor, for the statement. */
      referred_number: number | null;
      referred_no: string | null;
    };
  /** The packs of a day that is over, as JSON. They name rows by rowid, and can be made anew. */
  packed_days: Record<'shop_id' | 'day' | 'payments' | 'doctors' | 'customers' | 'items', string>;
}
