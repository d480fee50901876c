import { z } from 'zod';
import { payerSchema } from './payers';

/** Whom an invoice names: its seller or its buyer. */
export const partySchema = z.object({
  name: z.string(),
  address: z.string().nullable(),
  tax_id: z.string().nullable(),
});

const parties = z.object({ seller: partySchema, buyer: partySchema });
const entry = z.object({
  id: z.string(),
  at: z.string(),
  by: z.string(),
  by_email: z.string(),
  by_name: z.string(),
});

/** What happened to an order, besides its status moves and its money: one member for each kind. */
export const orderEventSchema = z.discriminatedUnion('kind', [
  entry.extend({ kind: z.literal('details_refreshed'), before: parties, after: parties }),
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
