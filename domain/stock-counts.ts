import { z } from 'zod';
import { flag, id, optional, pageQuery } from './fields';
import { ITEM_CATEGORIES, MAX_STOCK } from './items';
import { because } from './messages';

/** A request with no body arrives as null. */
const orNothing = (body: unknown): unknown => body ?? {};

export const newCountSchema = z.preprocess(
  orNothing,
  z.object({ category: optional(z.enum(ITEM_CATEGORIES)) }),
);
export type NewCount = z.output<typeof newCountSchema>;

export const countListQuery = pageQuery.extend({ open: flag });
export type CountListQuery = z.output<typeof countListQuery>;

export const countSchema = z.object({
  id: z.string(),
  /** Null for the whole shop. */
  category: z.enum(ITEM_CATEGORIES).nullable(),
  /** `finishing` while its differences are being booked. */
  status: z.enum(['open', 'finishing', 'finished']),
  created_at: z.string(),
  finished_at: z.string().nullable(),
});
export type StockCount = z.output<typeof countSchema>;

/** `value` is at cost, and is left out for staff. */
const tally = z.object({ items: z.number(), units: z.number(), value: z.number().optional() });
export type Tally = z.output<typeof tally>;

export const countSummarySchema = countSchema.extend({
  counted: z.number(),
  lost: tally,
  found: tally,
  /** Uncounted items that have stock. Once the count is finished there are none. */
  missing: z.number(),
  /** Those of them that have not moved since the count began, and so can be written off. */
  gone: tally,
  /** Items whose difference is cut short, so as not to go below 0. */
  stopped_items: z.number(),
  /** Items whose difference is yet to be booked. It falls to 0 while the count is `finishing`. */
  unbooked: z.number(),
});
export type CountSummary = z.output<typeof countSummarySchema>;

export const countLineSchema = z.object({
  item_id: z.string(),
  sku: z.string(),
  name: z.string(),
  /** Null until it is counted. */
  counted: z.number().nullable(),
  /** Its quantity when it was counted. */
  expected: z.number(),
  quantity: z.number(),
  /** What finishing adds to its quantity, or added. */
  difference: z.number(),
  value: z.number().optional(),
  /** Units on pending and ready orders: in the shop, but not to be counted. */
  set_aside: z.number(),
});
export type CountLine = z.output<typeof countLineSchema>;

const COUNT_VIEWS = ['counted', 'differing', 'missing', 'stopped'] as const;
export type CountView = (typeof COUNT_VIEWS)[number];

export const countLinesQuery = pageQuery.extend({ view: z.enum(COUNT_VIEWS).default('counted') });
export type CountLinesQuery = z.output<typeof countLinesQuery>;

export const countItemParams = z.object({ id, item_id: id });
export const countedSchema = z.object({ counted: z.int().min(0).max(MAX_STOCK) });

export const scanSchema = z.object({
  item_id: id,
  /** Negative to take back a scan. */
  qty: z
    .int()
    .min(-MAX_STOCK)
    .max(MAX_STOCK)
    .refine((qty) => qty !== 0, because('no_change'))
    .default(1),
});
export type Scan = z.output<typeof scanSchema>;

export const finishingSchema = z.preprocess(
  orNothing,
  z.object({ uncounted_are_gone: z.boolean().default(false) }),
);
export type Finishing = z.output<typeof finishingSchema>;

export const finishedCountSchema = countSummarySchema.extend({
  /** The first 200 items that stopped at 0. */
  stopped: z.array(countLineSchema),
});
export type FinishedCount = z.output<typeof finishedCountSchema>;
