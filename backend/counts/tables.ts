import type { StockCount } from '@optical-shop/domain/stock-counts';
import type { Authored, Bit, ShopRow } from '../db/columns';

export interface CountRow extends ShopRow, Authored, StockCount {
  uncounted_are_gone: Bit;
}

export interface CountTables {
  stock_counts: CountRow;
  counted_items: {
    shop_id: string;
    count_id: string;
    item_id: string;
    /** Null for an item that was written off uncounted. */
    counted: number | null;
    expected: number;
    /** New with each scan, so that the latest sorts first. */
    entry_id: string;
    /** Both are set when a difference is booked. */
    booked: number | null;
    unit_cost: number | null;
  };
}
