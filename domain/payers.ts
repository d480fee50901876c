import { z } from 'zod';
import { amount, day, id, optional, pageOf, pageQuery, searchText, text } from './fields';
import { because } from './messages';
import { PAYMENT_METHODS } from './payments';

const payerName = text(120);

/** An insurer, an employer or a voucher that owes part of an order. */
export const newPayerSchema = z.object({
  name: payerName,
  amount: amount.positive(),
  reference: optional(text(100)),
});
export type NewPayer = z.output<typeof newPayerSchema>;

export const payerSchema = z.object({
  name: z.string(),
  amount: z.number(),
  reference: z.string().nullable(),
});
export type Payer = z.output<typeof payerSchema>;

const payerDebtSchema = z.object({
  name: z.string(),
  orders: z.number(),
  balance: z.number(),
  /** The day of the oldest order that is still owed for. */
  since: z.string(),
});
export type PayerDebt = z.output<typeof payerDebtSchema>;
export const payerDebtPageSchema = pageOf(payerDebtSchema);

export const payerNameQuery = z.object({ q: searchText });
export const payerNamePageSchema = pageOf(z.object({ name: z.string() }));
export const payerOrdersQuery = pageQuery.extend({ name: payerName });
export type PayerOrdersQuery = z.output<typeof payerOrdersQuery>;

export const MAX_REMITTED_ORDERS = 100;
/** What becomes of the rest. With neither, the payer still owes it. */
const SHORTFALLS = ['write_off', 'customer'] as const;
export type Shortfall = (typeof SHORTFALLS)[number];

/** One sum from a payer, shared over their orders. */
export const remittanceSchema = z.object({
  name: payerName,
  method: z.enum(PAYMENT_METHODS),
  paid_at: optional(day),
  note: optional(text(500)),
  orders: z
    .array(
      z.object({
        order_id: id,
        amount,
        shortfall: optional(z.enum(SHORTFALLS)),
        /** The `payer_balance` that the person saw. If it is another by now, nothing is saved. */
        seen: amount.nullish(),
      }),
    )
    .max(MAX_REMITTED_ORDERS)
    .refine((orders) => orders.length > 0, because('remittance_needs_order')),
});
export type Remittance = z.output<typeof remittanceSchema>;

export const remittedSchema = z.object({
  paid: z.number(),
  written_off: z.number(),
  passed_to_customers: z.number(),
});
export type Remitted = z.output<typeof remittedSchema>;
