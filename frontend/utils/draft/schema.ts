import { ITEM_CATEGORIES } from '@optical-shop/domain/items';
import { PAIR_USES } from '@optical-shop/domain/made-to';
import { EYES } from '@optical-shop/domain/orders';
import { payerSchema } from '@optical-shop/domain/payers';
import { PAYMENT_METHODS } from '@optical-shop/domain/payments';
import { PRESCRIPTION_KINDS } from '@optical-shop/domain/prescriptions';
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
  /** Null for a service, and for an item that has yet to be looked up. */
  category: z.enum(ITEM_CATEGORIES).nullable().default(null),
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
  /** The key of its pair. */
  pair: idOrNone,
  /** It is drawn in one row with the same lens for the other eye. */
  both_eyes: off,
});
export type DraftLine = z.output<typeof draftLineSchema>;

/** The key of a pair that has no use. */
export const IMPLIED_PAIR = 'implied';

const savedPair = z.object({
  /** Null until the order has it. */
  id: idOrNone,
  use: z.enum(PAIR_USES).nullable().default(null),
  own_frame: z.string().nullable().default(null),
  intermediate_add: typed,
  r_fitting_height: typed,
  l_fitting_height: typed,
});

export const draftPairSchema = savedPair.extend({
  key: z.string(),
  own_frame: z.string().default(''),
  /** Nobody has chosen its use. */
  use_guessed: off,
});
export type DraftPair = z.output<typeof draftPairSchema>;

/** What an edit can change. Whatever is here is compared, and merged with another device's edit. */
export const contentsSchema = z.object({
  lines: z.array(draftLineSchema).default([]),
  discount,
  doctor: named.nullable().default(null),
  notes: z.string().default(''),
  shop_note: z.string().default(''),
  prescription_id: idOrNone,
  contact_prescription_id: idOrNone,
  due_date: z.string().nullable(),
  pairs: z.array(draftPairSchema).default([]),
});
export type DraftContents = z.output<typeof contentsSchema>;

const savedLine = z.object({
  ...goods,
  qty: z.number(),
  unit_price: z.number(),
  discount: z.number().default(0),
  tax_rate_id: idOrNone,
  tax_rate_chosen: off,
  pair: typed,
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
  payer: payerSchema.nullable().default(null),
  payer_paid: z.number().default(0),
  lines: z.array(savedLine),
  discount: z.number(),
  doctor_id: idOrNone,
  doctor_name: z.string().nullable().default(null),
  notes: z.string().nullable(),
  prescription_id: idOrNone,
  contact_prescription_id: idOrNone,
  prescription_tax_rate_id: idOrNone,
  shop_note: z.string().nullable().default(null),
  due_date: z.string(),
  pairs: z.array(savedPair).default([]),
});
export type EditedOrder = z.output<typeof editedOrderSchema>;

const earlierOrder = z.object({ order_id: z.string(), order_no: z.string() });

const sourceQuote = z.object({
  id: z.string(),
  quote_no: z.string(),
  version: z.number(),
  total: z.number(),
  valid_until: z.string(),
  /** It had lapsed, so the draft has today's prices. */
  repriced: off,
  changes: z.array(z.object({ description: z.string(), was: z.number(), now: z.number() })),
});

export const draftSchema = contentsSchema.extend({
  /** The idempotency key: however often a draft is sent, it makes one order. */
  key: z.string(),
  customer: named.nullable().default(null),
  /** No prescription has been chosen, not even None, so the newest is filled in when one is needed. */
  awaits_prescription: off,
  awaits_contact_prescription: off,
  /** The kinds that were filled in, which go again with the goods that needed them. */
  filled_in: z.array(z.enum(PRESCRIPTION_KINDS)).default([]),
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
  again: earlierOrder.extend({ boxes_only: off }).nullable().default(null),
  remake: earlierOrder.extend({ reason: z.string(), pair: typed }).nullable().default(null),
  quote: sourceQuote.nullable().default(null),
  /** It was sent and no answer came, so its order may exist. */
  unanswered: off,
});
export type Draft = z.output<typeof draftSchema>;
