import { z } from 'zod';

const sellers = z.array(
  z.object({
    /** Null for the items that have none. */
    name: z.string().nullable(),
    units_sold: z.number(),
    sales: z.number(),
    margin: z.number(),
  }),
);

/** Values are at what the goods cost when their quantity was corrected. */
const differences = z.object({
  lost_units: z.number(),
  lost_value: z.number(),
  found_units: z.number(),
  found_value: z.number(),
});

export const stockBreakdownSchema = z.object({
  brands: sellers,
  suppliers: sellers,
  counts: differences,
  adjustments: differences,
});
export type StockBreakdown = z.output<typeof stockBreakdownSchema>;
