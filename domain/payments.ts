import { z } from 'zod';
import { authorSchema } from './authors';
import { amount, day, optional, text } from './fields';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
const method = z.enum(PAYMENT_METHODS);

export const advanceSchema = z.object({ amount: amount.positive(), method });

/** A payment or a refund, as it is entered. */
export const moneyEntrySchema = advanceSchema.extend({
  paid_at: optional(day),
  note: optional(text(500)),
});
export type MoneyEntry = z.output<typeof moneyEntrySchema>;

export const voidingSchema = z.object({ reason: text(500) });

export const refundSchema = z.object({
  id: z.string(),
  order_id: z.string(),
  amount: z.number(),
  method,
  paid_at: z.string(),
  note: z.string().nullable(),
  created_by: z.string(),
  ...authorSchema.shape,
  created_at: z.string(),
});
export type Refund = z.output<typeof refundSchema>;

export const paymentSchema = refundSchema.extend({
  /** The shop's day when it was typed in, which `paid_at` may be earlier than. */
  entered_on: z.string(),
  voided_at: z.string().nullable(),
  void_reason: z.string().nullable(),
});
export type Payment = z.output<typeof paymentSchema>;

export const takingsQuery = z.object({ day: optional(day) });

const takingsSums = { collected: z.number(), refunded: z.number(), net: z.number() };

export const takingsSchema = z.object({
  day: z.string(),
  ...takingsSums,
  methods: z.array(z.object({ method, ...takingsSums })),
  /** Newest first. A voided payment is listed and counts in no sum. */
  entries: z.array(
    refundSchema.extend({
      kind: z.enum(['payment', 'refund']),
      voided_at: z.string().nullable(),
      order_no: z.string(),
      customer_name: z.string(),
    }),
  ),
});
export type Takings = z.output<typeof takingsSchema>;
