import { z } from 'zod';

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
  quantity: z.number(),
  reorder_level: z.number(),
  active: z.boolean(),
});
export type Item = z.output<typeof itemSchema>;
