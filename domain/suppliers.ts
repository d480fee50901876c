import { z } from 'zod';
import { amount, emailAddress, flag, id, optional, pageQuery, text } from './fields';
import { itemSchema, MAX_RECEIVED_LINES, MAX_STOCK, type Item } from './items';
import { because } from './messages';

export const MAX_SUPPLIERS = 200;
/** How far back sales count towards a suggested quantity. */
export const RECENT_DAYS = 30;

export const supplierFieldsSchema = z.object({
  name: text(200),
  phone: optional(text(40)),
  email: optional(emailAddress),
});
export type SupplierFields = z.output<typeof supplierFieldsSchema>;

export const supplierSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
});
export type Supplier = z.output<typeof supplierSchema>;

export const newSupplierOrderSchema = z.object({
  supplier_id: id,
  lines: z
    .array(
      z.object({
        item_id: id,
        qty: z.int().min(1).max(MAX_STOCK),
        /** The item's cost unless given. */
        unit_cost: optional(amount),
        /** What the caller saw on order. If that has changed, someone else has ordered meanwhile. */
        expected_on_order: optional(z.int().min(0)),
      }),
    )
    .min(1)
    .max(MAX_RECEIVED_LINES)
    .refine(
      (lines) => new Set(lines.map(({ item_id }) => item_id)).size === lines.length,
      because('item_listed_twice'),
    ),
  note: optional(text(500)),
});
export type NewSupplierOrder = z.output<typeof newSupplierOrderSchema>;

/** `received` when everything has arrived, and `closed` when the rest is no longer expected. */
const STATUSES = ['open', 'received', 'closed'] as const;

export const supplierOrderSummarySchema = z.object({
  id: z.string(),
  order_no: z.string(),
  supplier_id: z.string(),
  supplier_name: z.string(),
  day: z.string(),
  status: z.enum(STATUSES),
  note: z.string().nullable(),
  units: z.number(),
  /** Units that have not arrived. */
  outstanding: z.number(),
  total: z.number(),
});
export type SupplierOrderSummary = z.output<typeof supplierOrderSummarySchema>;

export const supplierOrderSchema = supplierOrderSummarySchema.extend({
  supplier: supplierSchema,
  lines: z.array(
    z.object({
      item_id: z.string(),
      item: itemSchema,
      qty: z.number(),
      unit_cost: z.number(),
      received: z.number(),
    }),
  ),
});
export type SupplierOrder = z.output<typeof supplierOrderSchema>;

export const supplierOrderListQuery = pageQuery.extend({ open: flag });
export type SupplierOrderListQuery = z.output<typeof supplierOrderListQuery>;

/** More may arrive than was ordered. */
export function stillDue({ qty, received }: { qty: number; received: number }): number {
  return Math.max(qty - received, 0);
}

export const reorderListSchema = z.object({
  groups: z.array(
    z.object({
      /** Null for the items that have no supplier. */
      supplier: supplierSchema.nullable(),
      /** As many as an order holds. */
      lines: z.array(z.object({ item: itemSchema, sold: z.number(), suggested: z.number() })),
      /** How many more items are low. */
      more: z.number(),
    }),
  ),
});
export type ReorderList = z.output<typeof reorderListSchema>;
export type ReorderGroup = ReorderList['groups'][number];

/** Enough to sell as many again as lately, and at least one, before the item is low once more. */
export function suggestedQuantity(
  { quantity, on_order, reorder_level }: Pick<Item, 'quantity' | 'on_order' | 'reorder_level'>,
  sold: number,
): number {
  return Math.min(reorder_level + Math.max(sold, 1) - quantity - on_order, MAX_STOCK);
}

export function unitsReceived({ lines }: { lines: readonly { received: number }[] }): number {
  return lines.reduce((units, { received }) => units + received, 0);
}
