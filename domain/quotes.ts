import { z } from 'zod';
import { authorSchema } from './authors';
import { day, flag, id, optional, pageOf, pageQuery, searchText } from './fields';
import { orderContentsSchema } from './order-requests';
import { orderSchema } from './orders';
import { pairSchema } from './pairs';

export const QUOTE_PREFIX = 'Q-';
export const QUOTE_DAYS = 30;

export const newQuoteSchema = orderContentsSchema.extend({
  customer_id: id,
  due_date: optional(day),
});
export type NewQuote = z.output<typeof newQuoteSchema>;

/** With the `version` that was read, a change that would undo another device's is refused. */
export const quoteEditSchema = newQuoteSchema.extend({ version: z.int().min(0).nullish() });
export type QuoteEdit = z.output<typeof quoteEditSchema>;

export const quoteListQuery = pageQuery.extend({
  /** A number, or the customer's name or phone. */
  q: searchText,
  customer_id: optional(id),
  /** Only those that have not become an order. */
  open: flag,
});
export type QuoteListQuery = z.output<typeof quoteListQuery>;

/** What was offered. It stays as it was, also when a record that it names is changed or deleted. */
export const offerSchema = orderSchema
  .pick({
    prescription_id: true,
    contact_prescription_id: true,
    doctor_id: true,
    doctor_name: true,
    notes: true,
    shop_note: true,
    subtotal: true,
    discount: true,
    tax: true,
    total: true,
    taxes: true,
    prices_include_tax: true,
  })
  .extend({
    due_date: z.string().nullable(),
    pairs: z.array(
      pairSchema.pick({
        use: true,
        own_frame: true,
        intermediate_add: true,
        r_fitting_height: true,
        l_fitting_height: true,
      }),
    ),
    lines: z.array(
      orderSchema.shape.lines.element.omit({
        id: true,
        order_id: true,
        returned_qty: true,
        returned_net: true,
        returned_tax: true,
      }),
    ),
  });
export type Offer = z.output<typeof offerSchema>;

export const quoteSchema = offerSchema.extend({
  id: z.string(),
  shop_id: z.string(),
  quote_no: z.string(),
  customer_id: z.string(),
  customer_name: z.string(),
  customer_phone: z.string(),
  /** The shop's day on which it was last saved. */
  day: z.string(),
  valid_until: z.string(),
  /** The order that it became. */
  order_id: z.string().nullable(),
  order_no: z.string().nullable(),
  version: z.number(),
  created_by: z.string(),
  created_at: z.string(),
  ...authorSchema.shape,
});
export type Quote = z.output<typeof quoteSchema>;

export const quotePageSchema = pageOf(quoteSchema);

export function hasLapsed({ valid_until }: Pick<Quote, 'valid_until'>, today: string): boolean {
  return valid_until < today;
}
