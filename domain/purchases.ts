import { z } from 'zod';
import { pageOf } from './fields';
import { ORDER_STATUSES } from './order-status';
import { EYES } from './orders';

/** The glasses and lenses on one order. */
const purchaseSchema = z.object({
  order_id: z.string(),
  order_no: z.string(),
  status: z.enum(ORDER_STATUSES),
  day: z.string(),
  /** The day from which a warranty runs. */
  delivered_on: z.string().nullable(),
  lines: z.array(
    z.object({
      id: z.string(),
      description: z.string(),
      sku: z.string().nullable(),
      eye: z.enum(EYES).nullable(),
      qty: z.number(),
      returned_qty: z.number(),
    }),
  ),
});
export type Purchase = z.output<typeof purchaseSchema>;
export const purchasePageSchema = pageOf(purchaseSchema);
