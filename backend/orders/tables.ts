import type { LineCredit } from '@optical-shop/domain/credits';
import type { OrderEvent, TaxNames } from '@optical-shop/domain/order-history';
import type { OrderSegment, OrderStatus } from '@optical-shop/domain/order-status';
import type { OrderLine, OrderSummary } from '@optical-shop/domain/orders';
import type { Authored, Bit, ShopRow } from '../db/columns';

export interface PayerColumns {
  payer_name: string | null;
  /** The folded name, by which a payer's orders are found. */
  payer_key: string | null;
  payer_reference: string | null;
  /** 0 without a payer. */
  payer_amount: number;
}

export interface OrderRow
  extends
    PayerColumns,
    TaxNames,
    Omit<
      OrderSummary,
      'customer_name' | 'customer_phone' | 'prescription_changed' | 'walk_in' | 'payer'
    > {
  /** `order_no` without its prefix. */
  number: number;
  /** Follows from `status`; stored so that each list has an index. */
  segment: OrderSegment;
  commission_pct: number;
  prices_include_tax: Bit;
  /** The order's own copy of each rate that it has used, as JSON. */
  tax_rates: string;
  /** The invoice as it was issued, as JSON, kept from the first edit after its day. */
  issued: string | null;
  seller_name: string;
  seller_address: string;
  seller_tax_id: string | null;
  buyer_name: string;
  buyer_address: string | null;
  buyer_tax_id: string | null;
  /** The order's own copy of the prescription's values, as JSON. */
  prescription: string | null;
  prescription_changed: Bit;
  contact_prescription: string | null;
  contact_prescription_changed: Bit;
  /** The rate for prescription glasses that the order was last priced with. */
  prescription_tax_rate_id: string | null;
  /** As JSON, with their lab steps and checks. */
  pairs: string;
  shop_note: string | null;
  notes: string | null;
  r_fitting_height: number | null;
  l_fitting_height: number | null;
  remake_of: string | null;
  remake_reason: string | null;
  remake_pair: number | null;
}

export interface LineRow
  extends ShopRow, Omit<OrderLine, 'sku' | 'category' | 'tax_rate_chosen' | 'made_to_order'> {
  position: number;
  tax_rate_chosen: Bit;
  made_to_order: Bit;
  unit_cost: number;
  /** How many of the returned units went back on the shelf. */
  restocked_qty: number;
}

/** A return, or a credit, which takes back no goods. */
export interface ReturnRow extends ShopRow, Authored {
  kind: 'return' | 'credit';
  order_id: string;
  day: string;
  amount: number;
  restock: Bit;
  for_payer: Bit;
  reason: string;
  undone_at: string | null;
  undone_by: string | null;
  undo_reason: string | null;
}

export interface OrderTables {
  orders: OrderRow;
  order_lines: LineRow;
  /** Free-text lines sold before, for the editor to suggest. */
  services: {
    shop_id: string;
    search_key: string;
    description: string;
    unit_price: number;
    tax_rate_id: string | null;
    last_sold_at: string;
  };
  status_events: ShopRow &
    Authored & {
      order_id: string;
      from_status: OrderStatus;
      to_status: OrderStatus;
      reason: string | null;
    };
  /** `details` is JSON. */
  order_events: ShopRow &
    Authored & { order_id: string; kind: OrderEvent['kind']; details: string };
  order_returns: ReturnRow;
  returned_lines: LineCredit & { shop_id: string; return_id: string };
}
