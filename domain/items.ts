import { z } from 'zod';
import { authorSchema } from './authors';
import { amount, flag, id, optional, pageOf, pageQuery, searchText, text } from './fields';
import { because } from './messages';
import { share, sumOf } from './money';

export const ITEM_CATEGORIES = [
  'frame',
  'lens',
  'contact_lens',
  'solution',
  'accessory',
  'other',
] as const;
export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

export const MOVEMENT_REASONS = ['purchase', 'sale', 'return', 'adjustment', 'cancel'] as const;
export type MovementReason = (typeof MOVEMENT_REASONS)[number];

export const itemSchema = z.object({
  id: z.string(),
  sku: z.string(),
  barcode: z.string().nullable(),
  name: z.string(),
  category: z.enum(ITEM_CATEGORIES),
  brand: z.string().nullable(),
  /** Left out for staff. */
  cost: z.number().optional(),
  price: z.number(),
  /** Null for the standard rate. */
  tax_rate_id: z.string().nullable(),
  tax_code: z.string().nullable(),
  quantity: z.number(),
  reorder_level: z.number(),
  supplier_id: z.string().nullable(),
  /** Units that open supplier orders have yet to bring. */
  on_order: z.number(),
  /** It has a price and a cost and no stock, so it is never short, low or counted. */
  made_to_order: z.boolean(),
  /** The powers of a stock lens or of contact lenses. */
  sph: z.number().nullable(),
  cyl: z.number().nullable(),
  /** How many days one box of contact lenses lasts one eye. */
  days_of_wear: z.number().nullable(),
  active: z.boolean(),
});
export type Item = z.output<typeof itemSchema>;

export const itemPageSchema = pageOf(itemSchema);

/** An item that is or was on an order, or a supplier order, can be deactivated, and no longer deleted. */
export const itemDetailSchema = itemSchema.extend({ has_orders: z.boolean() });
export type ItemDetail = z.output<typeof itemDetailSchema>;

export function isLowStock(
  item: Pick<Item, 'quantity' | 'reorder_level' | 'made_to_order'>,
): boolean {
  return !item.made_to_order && item.quantity <= item.reorder_level;
}

export interface Units {
  item_id: string | null;
  qty: number;
}

/** Lines of the same item count together against its stock. */
export function unitsByItem(lines: readonly Units[]): Record<string, number> {
  const units: Record<string, number> = {};
  for (const { item_id, qty } of lines) if (item_id) units[item_id] = (units[item_id] ?? 0) + qty;
  return units;
}

/** The average of the stock on hand and what arrives, rounded half up. */
export function averageCost(
  { quantity, cost }: { quantity: number; cost: number },
  arrivals: readonly { qty: number; unit_cost: number }[],
): number {
  const value = quantity * cost + sumOf(arrivals.map(({ qty, unit_cost }) => qty * unit_cost));
  return share(value, 1, quantity + sumOf(arrivals.map(({ qty }) => qty)));
}

export const MAX_STOCK = 1_000_000;
export const MAX_RECEIVED_LINES = 500;
export const LONGEST_CODE = 200;

const units = z.int().min(0).max(MAX_STOCK);
const power = (most: number): z.ZodNumber => z.number().min(-most).max(most).multipleOf(0.25);

export const itemFieldsSchema = z.object({
  sku: text(64),
  barcode: optional(text(100)),
  name: text(200),
  category: z.enum(ITEM_CATEGORIES),
  brand: optional(text(100)),
  cost: amount,
  price: amount,
  tax_rate_id: optional(id),
  /** What the tax office calls this kind of goods, such as an HSN code. */
  tax_code: optional(text(20)),
  quantity: units,
  reorder_level: units,
  supplier_id: optional(id),
  made_to_order: z.boolean().optional(),
  sph: optional(power(30)),
  cyl: optional(power(10)),
  days_of_wear: optional(z.int().min(1).max(3650)),
});
export type ItemFields = z.output<typeof itemFieldsSchema>;

export const newItemSchema = itemFieldsSchema.extend({
  category: z.enum(ITEM_CATEGORIES).default('other'),
  cost: amount.default(0),
  quantity: units.default(0),
  reorder_level: units.default(0),
});

/** It has no quantity, which changes only through a movement. */
export const itemChangesSchema = itemFieldsSchema
  .omit({ quantity: true })
  .extend({ active: z.boolean() })
  .partial();
export type ItemChanges = z.output<typeof itemChangesSchema>;

/** What an item's form saves: its changed fields and the change to its quantity, together. */
export const itemEditSchema = itemChangesSchema.extend({
  delta: z.int().min(-MAX_STOCK).max(MAX_STOCK).default(0),
});
export type ItemEdit = z.output<typeof itemEditSchema>;

export const itemListQuery = pageQuery.extend({
  q: searchText,
  category: optional(z.enum(ITEM_CATEGORIES)),
  low_stock: flag,
  barcode: optional(text(LONGEST_CODE)),
  inactive: flag,
  /** The lenses of these powers, in either cylinder form. One that is left out counts as 0. */
  sph: optional(z.coerce.number<number>().min(-60).max(60)),
  cyl: optional(z.coerce.number<number>().min(-60).max(60)),
});
export type ItemListQuery = z.output<typeof itemListQuery>;

export const codeQuery = z.object({ code: text(LONGEST_CODE) });
export const codeMatchSchema = z.object({ item: itemSchema.nullable() });
export type CodeMatch = z.output<typeof codeMatchSchema>;

export const movementSchema = z.object({
  id: z.string(),
  item_id: z.string(),
  delta: z.number(),
  reason: z.enum(MOVEMENT_REASONS),
  order_id: z.string().nullable(),
  order_no: z.string().nullable(),
  note: z.string().nullable(),
  /** The count that made this adjustment. */
  count_id: z.string().nullish(),
  /** The item's quantity once this movement was made. */
  quantity_after: z.number(),
  created_by: z.string(),
  ...authorSchema.shape,
  created_at: z.string(),
});
export type Movement = z.output<typeof movementSchema>;

export const movementListQuery = pageQuery.extend({ item_id: id });
export type MovementListQuery = z.output<typeof movementListQuery>;

/** Sales and cancellations come from orders alone. */
export const ADJUSTMENT_REASONS = ['purchase', 'return', 'adjustment'] as const;

export const adjustmentSchema = z.object({
  item_id: id,
  delta: z
    .int()
    .min(-MAX_STOCK)
    .max(MAX_STOCK)
    .refine((delta) => delta !== 0, because('no_change')),
  reason: z.enum(ADJUSTMENT_REASONS),
  note: optional(text(500)),
});
export type Adjustment = z.output<typeof adjustmentSchema>;

export const receivedGoodsSchema = z.object({
  lines: z
    .array(z.object({ item_id: id, qty: units.min(1), unit_cost: optional(amount) }))
    .min(1)
    .max(MAX_RECEIVED_LINES),
  supplier_order_id: optional(id),
  /** The units of that order that had arrived when this count began. */
  expected_received: optional(z.int().min(0)),
  /** Refuses it if one of its items came in, in this quantity, within the last 24 hours. */
  unless_repeated: z.boolean().nullish(),
  note: optional(text(500)),
});
export type ReceivedGoods = z.output<typeof receivedGoodsSchema>;

export const receivedTotalsSchema = z.object({ items: z.array(itemSchema) });
export type ReceivedTotals = z.output<typeof receivedTotalsSchema>;
