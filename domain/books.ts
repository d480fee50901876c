import { z } from 'zod';
import { authorSchema } from './authors';
import { amount, day, text } from './fields';
import { taxesSchema } from './tax-rates';

/** What counts in `revenue`, and what in `returned`. */
export const REVENUE_KINDS = ['order', 'edit', 'cancel'] as const;
export const RETURNED_KINDS = ['return', 'credit', 'undo'] as const;
/** `commission` moves an order from one commission rate to another, and changes no other sum. */
export const ENTRY_KINDS = [...REVENUE_KINDS, ...RETURNED_KINDS, 'commission'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const CREDIT_NOTE_PREFIX = 'CN-';

/** A credit note, or a debit note, whose figures are negative. */
export const creditNoteSchema = z.object({
  /** For a return or a credit, the same as that one's own id. */
  id: z.string(),
  number: z.string(),
  day: z.string(),
  cause: z.enum(ENTRY_KINDS).exclude(['order', 'commission']),
  total: z.number(),
  taxes: taxesSchema,
  /** `qty` is 0 where only the amount changed. */
  lines: z.array(
    z.object({
      description: z.string(),
      eye: z.enum(['right', 'left']).nullable(),
      tax_code: z.string().nullable(),
      qty: z.number(),
      tax_rate: z.number(),
      net: z.number(),
      tax: z.number(),
    }),
  ),
  created_at: z.string(),
});
export type CreditNote = z.output<typeof creditNoteSchema>;

/** An amount credited with the goods kept. A return has the same fields, and its goods. */
export const creditSchema = z.object({
  id: z.string(),
  day: z.string(),
  amount: z.number(),
  reason: z.string(),
  undone_at: z.string().nullable(),
  undone_by_email: z.string().nullable(),
  undone_by_name: z.string().nullable(),
  undo_reason: z.string().nullable(),
  created_by: z.string(),
  ...authorSchema.shape,
  created_at: z.string(),
});

export const dayChangesQuery = z.object({ day });
export const dayChangesSchema = z.object({
  /** What comes off the sales is negative. */
  rows: z.array(
    z.object({
      kind: z.enum(ENTRY_KINDS),
      order_id: z.string(),
      order_no: z.string(),
      buyer_name: z.string(),
      amount: z.number(),
    }),
  ),
});
export type DayChange = z.output<typeof dayChangesSchema>['rows'][number];

export const undoingSchema = z.object({ reason: text(500) });
export const newCreditSchema = undoingSchema.extend({
  amount: amount.positive(),
  /** It also lowers the payer's share. */
  for_payer: z.boolean().nullish(),
});
export type NewCredit = z.output<typeof newCreditSchema>;
