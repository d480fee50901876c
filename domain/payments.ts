import { z } from 'zod';
import type { Role } from './accounts';
import { authorSchema } from './authors';
import { amount, day, optional, text } from './fields';
import { say, type Language } from './messages';
import type { Shop } from './shops';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
const method = z.enum(PAYMENT_METHODS);

/** A method as this shop calls it. */
export function methodName(
  shop: Pick<Shop, 'transfer_name' | 'other_method_name'>,
  language: Language,
  of: PaymentMethod,
): string {
  const own = {
    cash: null,
    card: null,
    transfer: shop.transfer_name,
    other: shop.other_method_name,
  };
  return own[of] ?? say(language, `doc_${of}`);
}

export const advanceSchema = z.object({ amount: amount.positive(), method });

/** A payment or a refund, as it is entered. */
export const moneyEntrySchema = advanceSchema.extend({
  paid_at: optional(day),
  note: optional(text(500)),
});
export type MoneyEntry = z.output<typeof moneyEntrySchema>;

export const newPaymentSchema = moneyEntrySchema.extend({ from_payer: z.boolean().nullish() });
export type NewPayment = z.output<typeof newPaymentSchema>;

export const newRefundSchema = moneyEntrySchema.extend({ to_payer: z.boolean().nullish() });
export type NewRefund = z.output<typeof newRefundSchema>;

export const voidingSchema = z.object({ reason: text(500) });

/** What is left out stays as it was. */
export const correctionSchema = voidingSchema.extend({
  amount: amount.positive().nullish(),
  method: method.nullish(),
  paid_at: optional(day),
  from_payer: z.boolean().nullish(),
});
export type Correction = z.output<typeof correctionSchema>;

/** What a payment, a refund and a movement of cash have in common. */
export const voidableSchema = z.object({
  id: z.string(),
  amount: z.number(),
  /** The shop's day when it was typed in. */
  entered_on: z.string(),
  voided_at: z.string().nullable(),
  void_reason: z.string().nullable(),
  created_by: z.string(),
  ...authorSchema.shape,
  created_at: z.string(),
});

export const moneyRowSchema = voidableSchema.extend({
  order_id: z.string(),
  method,
  paid_at: z.string(),
  note: z.string().nullable(),
});

export const refundSchema = moneyRowSchema.extend({ to_payer: z.boolean() });
export type Refund = z.output<typeof refundSchema>;

export const paymentSchema = moneyRowSchema.extend({
  from_payer: z.boolean(),
  /** The voided payment that this one corrects. */
  replaces: z.string().nullable(),
});
export type Payment = z.output<typeof paymentSchema>;

interface Sums {
  status: string;
  total: number;
  paid: number;
  balance: number;
}

/** How far a correction may raise what was paid. */
export function roomToRaise(order: Sums, role: Role): number {
  const isOwnersCall = order.status === 'cancelled' && role === 'owner';
  return isOwnersCall ? Math.max(order.total - order.paid, 0) : order.balance;
}

/** A cancelled order takes no payment, so a deposit that was voided by mistake is brought back. */
export function mayBringBack(
  order: { status: string; payments: readonly Pick<Payment, 'replaces'>[] },
  paymentId: string,
  role: Role,
): boolean {
  const isReplaced = order.payments.some(({ replaces }) => replaces === paymentId);
  return order.status === 'cancelled' && role === 'owner' && !isReplaced;
}

/** Why only the owner may date money on this day, if that is so. */
export function unusualDay(
  paidAt: string,
  days: { today: string; ofOrder: string; isClosed: boolean },
): 'day_before_order' | 'day_closed' | null {
  if (paidAt >= days.today) return null;
  if (paidAt < days.ofOrder) return 'day_before_order';
  return days.isClosed ? 'day_closed' : null;
}
