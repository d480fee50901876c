import type { ItemCategory, MovementReason } from '@optical-shop/domain/items';
import type { Authored, Bit, ShopRow } from '../db/columns';

export interface ItemRow extends ShopRow {
  sku: string;
  sku_key: string;
  barcode: string | null;
  barcode_key: string | null;
  name: string;
  sort_key: string;
  search_key: string;
  category: ItemCategory;
  brand: string | null;
  cost: number;
  price: number;
  /** Null for the standard rate. */
  tax_rate_id: string | null;
  tax_code: string | null;
  /** Always the sum of the item's movements. */
  quantity: number;
  reorder_level: number;
  supplier_id: string | null;
  /** Always the sum of what is still due on open supplier orders. */
  on_order: number;
  made_to_order: Bit;
  sph: number | null;
  cyl: number | null;
  days_of_wear: number | null;
  active: Bit;
  created_at: string;
}

export interface MovementRow extends ShopRow, Authored {
  item_id: string;
  delta: number;
  reason: MovementReason;
  order_id: string | null;
  note: string | null;
  /** What one unit cost at the time of an adjustment. */
  unit_cost?: number | null;
  count_id?: string | null;
}

/** An item that is stocked, has no supplier, and says nothing of powers or wear. */
export const PLAIN_GOODS = {
  made_to_order: 0,
  sph: null,
  cyl: null,
  days_of_wear: null,
  supplier_id: null,
  on_order: 0,
} as const;
