import { EYES } from '@optical-shop/domain/orders';
import { payerSchema } from '@optical-shop/domain/payers';
import { PAYMENT_METHODS } from '@optical-shop/domain/payments';
import { rateFigureSchema } from '@optical-shop/domain/tax-rates';
import { z } from 'zod';

// A draft as a device stores it. Drafts outlive a release, so every field that is added here needs
// a default: the one that makes a draft without it mean what it meant.

/** null is a blank field, and NaN a text that cannot be read, which is stored as blank. */
const typed = z.number().nullable().default(null);
const idOrNone = z.string().nullable().default(null);
const off = z.boolean().default(false);
const named = z.object({ id: z.string(), name: z.string() });
export type Named = z.output<typeof named>;

const discount = z
  .object({ as: z.enum(['amount', 'percent']), value: typed })
  .default({ as: 'amount', value: null });
export type TypedDiscount = z.output<typeof discount>;

const goods = {
  item_id: idOrNone,
  description: z.string(),
  eye: z.enum(EYES).nullable().default(null),
  item_tax_rate_id: idOrNone,
};

export const draftLineSchema = z.object({
  /** Tells the lines of one draft apart, and is never sent. */
  key: z.number(),
  ...goods,
  qty: typed.transform((qty) => qty ?? NaN),
  unit_price: typed,
  discount,
  /** Only a rate that was chosen for the line, or that its service remembers. */
  tax_rate_id: idOrNone,
});
export type DraftLine = z.output<typeof draftLineSchema>;

/** What an edit can change. Whatever is here is compared, and merged with another device's edit. */
export const contentsSchema = z.object({
  lines: z.array(draftLineSchema).default([]),
  discount,
  doctor: named.nullable().default(null),
  notes: z.string().default(''),
  prescription_id: idOrNone,
  due_date: z.string().nullable(),
  r_fitting_height: typed,
  l_fitting_height: typed,
});
export type DraftContents = z.output<typeof contentsSchema>;

const savedLine = z.object({
  ...goods,
  qty: z.number(),
  unit_price: z.number(),
  discount: z.number().default(0),
  tax_rate_id: idOrNone,
  tax_rate_chosen: off,
});

/** What an edit needs of its order. An `Order` fits it, and can grow without outdating a draft. */
export const editedOrderSchema = z.object({
  id: z.string(),
  order_no: z.string(),
  version: z.number(),
  tax_rate: z.number(),
  /** Version 1.0.0 had `tax_rate` alone. */
  tax_rates: z.array(rateFigureSchema).optional(),
  prices_include_tax: off,
  paid: z.number(),
  refunded: z.number(),
  lines: z.array(savedLine),
  discount: z.number(),
  doctor_id: idOrNone,
  doctor_name: z.string().nullable().default(null),
  notes: z.string().nullable(),
  prescription_id: idOrNone,
  due_date: z.string(),
  r_fitting_height: typed,
  l_fitting_height: typed,
});
export type EditedOrder = z.output<typeof editedOrderSchema>;

const earlierOrder = z.object({ order_id: z.string(), order_no: z.string() });

export const draftSchema = contentsSchema.extend({
  /** The idempotency key: however often a draft is sent, it makes one order. */
  key: z.string(),
  customer: named.nullable().default(null),
  /** No prescription has been chosen, not even None, so the customer's newest is filled in. */
  awaits_prescription: off,
  /** The doctor was picked, and did not come with a prescription. */
  doctor_by_hand: off,
  /** What stands in the doctor's field while none is picked. */
  doctor_search: z.string().default(''),
  /** A shortcut keeps following the total. */
  advance: z.union([z.enum(['half', 'all']), z.number(), z.null()]).default(null),
  method: z.enum(PAYMENT_METHODS).default('cash'),
  /** The part of the advance that is paid another way. `method` pays the rest. */
  second: z
    .object({ method: z.enum(PAYMENT_METHODS), amount: typed })
    .nullable()
    .default(null),
  /** The cash handed over, which gives the change and is never sent. */
  received: typed,
  deliver_now: off,
  walk_in: off,
  payer: payerSchema.nullable().default(null),
  /** The order that is being edited, as it was when the edit began. */
  editing: editedOrderSchema.nullable().default(null),
  again: earlierOrder.nullable().default(null),
  remake: earlierOrder.extend({ reason: z.string() }).nullable().default(null),
  /** It was sent and no answer came, so its order may exist. */
  unanswered: off,
});
export type Draft = z.output<typeof draftSchema>;
