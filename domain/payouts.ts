import { z } from 'zod';
import { authorSchema } from './authors';
import { amount, day, optional, pageOf, text } from './fields';

export const newPayoutSchema = z.object({
  amount: amount.positive(),
  paid_at: optional(day),
  note: optional(text(500)),
});
export type NewPayout = z.output<typeof newPayoutSchema>;

/** Commission that the shop has paid to a doctor. */
export const payoutSchema = z.object({
  id: z.string(),
  doctor_id: z.string(),
  amount: z.number(),
  paid_at: z.string(),
  note: z.string().nullable(),
  voided_at: z.string().nullable(),
  void_reason: z.string().nullable(),
  ...authorSchema.shape,
});
export type Payout = z.output<typeof payoutSchema>;
export const payoutPageSchema = pageOf(payoutSchema);

export const earlierOrdersQuery = z.object({ from: day });

/** What applying a doctor's present rate from a day on would do. */
export const earlierOrdersSchema = z.object({ orders: z.number(), difference: z.number() });
export type EarlierOrders = z.output<typeof earlierOrdersSchema>;
