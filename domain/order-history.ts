import { z } from 'zod';
import { optional, text } from './fields';
import { pairCheckSchema, pairLabSchema } from './pairs';
import { payerSchema } from './payers';

/** Whom an invoice names: its seller or its buyer. */
export const partySchema = z.object({
  name: z.string(),
  address: z.string().nullable(),
  tax_id: z.string().nullable(),
});

/** What an invoice calls its tax, and the two halves if it prints them. */
export const taxNamesSchema = z.object({
  tax_name: z.string().nullable(),
  tax_first_half: z.string().nullable(),
  tax_second_half: z.string().nullable(),
});
export type TaxNames = z.output<typeof taxNamesSchema>;

const parties = z.object({ seller: partySchema, buyer: partySchema, tax_names: taxNamesSchema });
const entry = z.object({
  id: z.string(),
  at: z.string(),
  by: z.string(),
  by_email: z.string(),
  by_name: z.string(),
});

export const tellingSchema = z.object({
  via: z.enum(['sms', 'whatsapp', 'call']).nullish(),
  note: optional(text(500)),
});
export type Telling = z.output<typeof tellingSchema>;

const lineFigures = z
  .object({ qty: z.number(), unit_price: z.number(), discount: z.number(), tax_rate: z.number() })
  .nullable();
const written = z.string().nullable();

/** One thing that an edit changed. A line with no `before` was added, and with no `after` removed. */
const changeSchema = z.discriminatedUnion('what', [
  z.object({
    what: z.literal('line'),
    description: z.string(),
    eye: z.enum(['right', 'left']).nullable(),
    before: lineFigures,
    after: lineFigures,
  }),
  z.object({ what: z.literal('discount'), before: z.number(), after: z.number() }),
  z.object({ what: z.enum(['due_date', 'notes', 'shop_note']), before: written, after: written }),
  z.object({ what: z.enum(['doctor', 'prescription', 'contact_prescription', 'pairs']) }),
]);
export type OrderChange = z.output<typeof changeSchema>;

/** Whether what is to be handed over is no longer what was made. A new price is no such change. */
export function changesGoods(change: OrderChange): boolean {
  if (change.what === 'line') return change.before?.qty !== change.after?.qty;
  return ['prescription', 'contact_prescription', 'pairs'].includes(change.what);
}

/** What happened to an order, besides its status moves and its money: one member for each kind. */
export const orderEventSchema = z.discriminatedUnion('kind', [
  entry.extend({ kind: z.literal('details_refreshed'), before: parties, after: parties }),
  entry.extend({
    kind: z.literal('edited'),
    old_total: z.number(),
    new_total: z.number(),
    changes: z.array(changeSchema),
  }),
  entry.extend({
    kind: z.literal('lab'),
    pair: z.number(),
    before: pairLabSchema,
    after: pairLabSchema,
  }),
  entry.extend({ kind: z.literal('check'), pair: z.number(), check: pairCheckSchema }),
  entry.extend({
    kind: z.literal('told'),
    via: tellingSchema.shape.via,
    note: z.string().nullish(),
  }),
  entry.extend({ kind: z.literal('customer_named'), name: z.string() }),
  entry.extend({
    kind: z.literal('payer_changed'),
    before: payerSchema.nullable(),
    after: payerSchema.nullable(),
  }),
]);
export type OrderEvent = z.output<typeof orderEventSchema>;

type WithoutEntry<Event> = Event extends unknown ? Omit<Event, keyof typeof entry.shape> : never;
export type OrderHappening = WithoutEntry<OrderEvent>;
