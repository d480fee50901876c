import type { Supplier, SupplierOrder } from '@optical-shop/domain/suppliers';
import type { Authored, ShopRow } from '../db/columns';

export interface SupplierOrderRow extends ShopRow, Authored {
  number: number;
  supplier_id: string;
  day: string;
  status: SupplierOrder['status'];
  note: string | null;
}

export interface SupplierLineRow {
  shop_id: string;
  supplier_order_id: string;
  item_id: string;
  position: number;
  qty: number;
  unit_cost: number;
  received: number;
}

export interface SupplierTables {
  suppliers: ShopRow & Supplier & { name_key: string };
  supplier_orders: SupplierOrderRow;
  supplier_order_lines: SupplierLineRow;
}
