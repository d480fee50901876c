import type { OrderSegment, OrderStatus } from '@optical-shop/domain/order-status';
import type { Eye, OrderSummary } from '@optical-shop/domain/orders';
import type { Authored, Bit, ShopRow } from '../db/columns';

export interface OrderRow extends Omit<
  OrderSummary,
  'customer_name' | 'customer_phone' | 'prescription_changed'
> {
  /** `order_no` without its prefix. */
  number: number;
  /** Follows from `status`; stored so that each list has an index. */
  segment: OrderSegment;
  commission_pct: number;
  /** The order's own copy of the prescription's values, as JSON. */
  prescription: string | null;
  prescription_changed: Bit;
  notes: string | null;
  r_fitting_height: number | null;
  l_fitting_height: number | null;
  remake_of: string | null;
  remake_reason: string | null;
}

export interface LineRow extends ShopRow {
  order_id: string;
  position: number;
  item_id: string | null;
  description: string;
  qty: number;
  unit_price: number;
  line_total: number;
  /** `line_total` less the line's part of the discount, before tax. */
  net_total: number;
  unit_cost: number;
  eye: Eye | null;
  returned_qty: number;
  /** The order's day, and null once it is cancelled, so that reports need no join. */
  sold_on: string | null;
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
    last_sold_at: string;
  };
  status_events: ShopRow &
    Authored & { order_id: string; from_status: OrderStatus; to_status: OrderStatus };
  order_returns: ShopRow &
    Authored & { order_id: string; day: string; amount: number; restock: Bit; reason: string };
  returned_lines: { shop_id: string; return_id: string; line_id: string; qty: number };
}
