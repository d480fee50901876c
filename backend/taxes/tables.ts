import type { ShopRow } from '../db/columns';

/** A rate besides the standard one, which is the shop's own `tax_rate`. */
export interface TaxRateRow extends ShopRow {
  name: string;
  rate: number;
}
