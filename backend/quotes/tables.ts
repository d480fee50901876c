import type { Authored, ShopRow } from '../db/columns';

export interface QuoteRow extends ShopRow, Authored {
  number: number;
  customer_id: string;
  day: string;
  valid_until: string;
  /** An `Offer`, as JSON. */
  offer: string;
  order_id: string | null;
  version: number;
}
