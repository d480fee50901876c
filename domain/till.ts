import { z } from 'zod';
import { authorSchema } from './authors';
import { amount, day, optional, pageOf, pageQuery, text } from './fields';
import { because } from './messages';
import { MAX_AMOUNT, sumOf } from './money';
import { moneyRowSchema, PAYMENT_METHODS, voidableSchema } from './payments';

export const newCashMovementSchema = z.object({
  /** Negative when cash is taken out. */
  amount: z
    .int()
    .refine((value) => value !== 0, because('cash_needs_amount'))
    .refine((value) => Math.abs(value) <= MAX_AMOUNT, because('amount_too_large')),
  reason: text(500),
});
export type NewCashMovement = z.output<typeof newCashMovementSchema>;

export const cashMovementSchema = voidableSchema.extend({ reason: z.string() });
export type CashMovement = z.output<typeof cashMovementSchema>;

export const MAX_PIECES = 99_999;
/** So many notes or coins of one value. */
const piecesSchema = z.object({ value: amount.positive(), count: z.int().min(0).max(MAX_PIECES) });
export type Pieces = z.output<typeof piecesSchema>;

export function worthOf(pieces: readonly Pieces[]): number {
  return sumOf(pieces.map(({ value, count }) => value * count));
}

export const newClosingSchema = z
  .object({
    float: amount,
    counted: amount,
    day: optional(day),
    note: optional(text(500)),
    pieces: z.array(piecesSchema).max(40).nullish(),
  })
  .refine(({ pieces, counted }) => !pieces?.length || worthOf(pieces) === counted, {
    path: ['counted'],
    ...because('pieces_disagree'),
  });
export type NewClosing = z.output<typeof newClosingSchema>;

const sums = { collected: z.number(), refunded: z.number(), net: z.number() };
const method = z.enum(PAYMENT_METHODS);

/** A day's money. What is voided counts in no sum. */
export const dayFiguresSchema = z.object({
  ...sums,
  methods: z.array(z.object({ method, ...sums })),
  cash_in: z.number(),
  cash_out: z.number(),
});
export type DayFigures = z.output<typeof dayFiguresSchema>;

export function expectedCash(float: number, day: DayFigures): number {
  const taken = day.methods.find((row) => row.method === 'cash')?.net ?? 0;
  return float + taken + day.cash_in - day.cash_out;
}

/** A count of the till, with the day's figures as they were then. */
export const closingSchema = dayFiguresSchema.extend({
  id: z.string(),
  day: z.string(),
  float: z.number(),
  expected: z.number(),
  counted: z.number(),
  difference: z.number(),
  pieces: z.array(z.object({ value: z.number(), count: z.number() })),
  note: z.string().nullable(),
  /** How far the expected cash has moved since. */
  changed_since: z.number(),
  /** The methods whose takings have moved since, and how far. */
  changes: z.array(z.object({ method, amount: z.number() })),
  created_by: z.string(),
  ...authorSchema.shape,
  created_at: z.string(),
});
export type Closing = z.output<typeof closingSchema>;

/** Each day's last count, newest day first, and what all their differences come to. */
export const closingRangeSchema = pageOf(closingSchema.extend({ counts: z.number() })).extend({
  difference: z.number(),
});
export type ClosingRange = z.output<typeof closingRangeSchema>;

export const takingsQuery = pageQuery.extend({
  day: optional(day),
  limit: pageQuery.shape.limit.unwrap().default(200),
});
export type TakingsQuery = z.output<typeof takingsQuery>;

export const takingsSchema = dayFiguresSchema.extend({
  day: z.string(),
  /** A page of the day's payments and refunds, newest first. */
  entries: z.array(
    moneyRowSchema.extend({
      kind: z.enum(['payment', 'refund']),
      order_no: z.string(),
      customer_name: z.string(),
      /** Set when a payer paid, or was refunded. */
      payer_name: z.string().nullable(),
    }),
  ),
  next_cursor: z.string().nullable(),
  cash_movements: z.array(cashMovementSchema),
  closing: closingSchema.nullable(),
  /** The counts before the last, newest first. */
  earlier_closings: z.array(closingSchema),
  /** The float of the latest closing up to this day. */
  last_float: z.number().nullable(),
});
export type Takings = z.output<typeof takingsSchema>;
