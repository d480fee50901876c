import { z } from 'zod';
import { authorSchema } from './authors';
import { creditNoteSchema, creditSchema } from './books';
import { pageOf } from './fields';
import { ITEM_CATEGORIES } from './items';
import { labStandingSchema } from './lab';
import { orderEventSchema, partySchema, taxNamesSchema } from './order-history';
import { ORDER_STATUSES } from './order-status';
import { pairSchema } from './pairs';
import { payerSchema } from './payers';
import { paymentSchema, refundSchema } from './payments';
import { PRESCRIPTION_KINDS, prescriptionValuesSchema } from './prescriptions';
import { rateFigureSchema, taxesSchema } from './tax-rates';

export const EYES = ['right', 'left'] as const;
export type Eye = (typeof EYES)[number];

const status = z.enum(ORDER_STATUSES);

/** An order as lists hold it. */
export const orderSummarySchema = z.object({
  id: z.string(),
  shop_id: z.string(),
  order_no: z.string(),
  status,
  customer_id: z.string(),
  customer_name: z.string(),
  customer_phone: z.string(),
  /** Sold to the shop's built-in customer, without a name. */
  walk_in: z.boolean(),
  prescription_id: z.string().nullable(),
  contact_prescription_id: z.string().nullable(),
  /** The prescription was corrected, and nobody has yet said whether this order follows. */
  prescription_changed: z.boolean(),
  doctor_id: z.string().nullable(),
  subtotal: z.number(),
  discount: z.number(),
  tax_rate: z.number(),
  tax: z.number(),
  total: z.number(),
  paid: z.number(),
  returned: z.number(),
  refunded: z.number(),
  balance: z.number(),
  refund_due: z.number(),
  payer: payerSchema.nullable(),
  /** The part of `paid` that came from a payer, less refunds to them. */
  payer_paid: z.number(),
  /** These two add up to `balance`. */
  payer_balance: z.number(),
  customer_balance: z.number(),
  /** The shop's day on which the order was made. */
  day: z.string(),
  due_date: z.string(),
  version: z.number(),
  created_by: z.string(),
  created_at: z.string(),
  completed_at: z.string().nullable(),
  ...labStandingSchema.shape,
  /** While it is ready: since when, and when the customer was last told so. */
  ready_at: z.string().nullable(),
  told_at: z.string().nullable(),
});
export type OrderSummary = z.output<typeof orderSummarySchema>;

const orderLineSchema = z.object({
  id: z.string(),
  order_id: z.string(),
  item_id: z.string().nullable(),
  sku: z.string().nullable(),
  category: z.enum(ITEM_CATEGORIES).nullable(),
  description: z.string(),
  qty: z.number(),
  unit_price: z.number(),
  discount: z.number(),
  line_total: z.number(),
  /** The rate that applies: the one chosen, that for prescription glasses or the item's, or null for the standard one. */
  tax_rate_id: z.string().nullable(),
  tax_rate_chosen: z.boolean(),
  /** The item's rate when it came onto the order, which applies unless another is chosen. */
  item_tax_rate_id: z.string().nullable(),
  tax_rate: z.number(),
  tax_code: z.string().nullable(),
  /** After the line's part of the order's discount. */
  net: z.number(),
  tax: z.number(),
  eye: z.enum(EYES).nullable(),
  pair: z.number().nullable(),
  made_to_order: z.boolean(),
  returned_qty: z.number(),
  /** What standing returns and credits have taken off `net` and `tax`. */
  returned_net: z.number(),
  returned_tax: z.number(),
});
export type OrderLine = z.output<typeof orderLineSchema>;

const orderReturnSchema = creditSchema.extend({
  restock: z.boolean(),
  lines: z.array(z.object({ line_id: z.string(), qty: z.number() })),
});

const statusEventSchema = z.object({
  id: z.string(),
  order_id: z.string(),
  from: status,
  to: status,
  /** Given for a step back. */
  reason: z.string().nullable(),
  at: z.string(),
  by: z.string(),
  by_email: z.string(),
  by_name: z.string(),
});
export type StatusEvent = z.output<typeof statusEventSchema>;

/** The invoice as it stood when its day ended. */
export const issuedSchema = orderSummarySchema
  .pick({ subtotal: true, discount: true, tax: true, total: true })
  .extend({
    taxes: taxesSchema,
    lines: z.array(
      orderLineSchema.pick({
        sku: true,
        category: true,
        description: true,
        eye: true,
        qty: true,
        unit_price: true,
        discount: true,
        line_total: true,
        tax_rate: true,
        tax_code: true,
        net: true,
        tax: true,
      }),
    ),
  });

export const orderSchema = orderSummarySchema.extend({
  prices_include_tax: z.boolean(),
  /** The figure of each rate as the order first used it, which an edit goes on using. */
  tax_rates: z.array(rateFigureSchema),
  prescription_tax_rate_id: z.string().nullable(),
  taxes: taxesSchema,
  seller: partySchema,
  buyer: partySchema,
  tax_names: taxNamesSchema,
  /** The phone with its country code, as WhatsApp needs it; null when it does not parse. */
  customer_phone_e164: z.string().nullable(),
  doctor_name: z.string().nullable(),
  ...authorSchema.shape,
  notes: z.string().nullable(),
  shop_note: z.string().nullable(),
  pairs: z.array(pairSchema),
  r_fitting_height: z.number().nullable(),
  l_fitting_height: z.number().nullable(),
  prescription: prescriptionValuesSchema.nullable(),
  contact_prescription: prescriptionValuesSchema.nullable(),
  /** Which of the two `prescription_changed` is about. */
  changed_prescriptions: z.array(z.enum(PRESCRIPTION_KINDS)),
  /** Set on a remake: the order that it makes again. */
  remake: z
    .object({
      order_id: z.string(),
      order_no: z.string(),
      reason: z.string(),
      pair: z.number().nullable(),
    })
    .nullable(),
  remade_as: z.array(z.object({ id: z.string(), order_no: z.string() })),
  lines: z.array(orderLineSchema),
  payments: z.array(paymentSchema),
  refunds: z.array(refundSchema),
  returns: z.array(orderReturnSchema),
  credits: z.array(creditSchema.extend({ for_payer: z.boolean() })),
  credit_notes: z.array(creditNoteSchema),
  /** Null unless the order was edited after its day. */
  issued: issuedSchema.nullable(),
  history: z.array(orderEventSchema),
  status_events: z.array(statusEventSchema),
});
export type Order = z.output<typeof orderSchema>;

const listedOrderSchema = orderSummarySchema.extend({
  /** The descriptions of its first four different lines. */
  goods: z.array(z.string()),
});
export type ListedOrder = z.output<typeof listedOrderSchema>;
export const orderPageSchema = pageOf(listedOrderSchema);

/** Orders with money owing one way or the other; `count` and `total` cover every page. */
export const owingPageSchema = pageOf(orderSummarySchema).extend({
  count: z.number(),
  total: z.number(),
});
export type OwingPage = z.output<typeof owingPageSchema>;

export const orderCountsSchema = z.object({
  pending: z.number(),
  completed: z.number(),
  cancelled: z.number(),
  ready: z.number(),
  due_today: z.number(),
  overdue: z.number(),
  to_send: z.number(),
  at_lab: z.number(),
  late: z.number(),
  /** Ready orders whose customer has not been told. */
  untold: z.number(),
});
export type OrderCounts = z.output<typeof orderCountsSchema>;

/** A free-text line that the shop has sold before, with its last price and rate. */
const serviceSchema = z.object({
  description: z.string(),
  unit_price: z.number(),
  tax_rate_id: z.string().nullable(),
});
export type Service = z.output<typeof serviceSchema>;
export const servicePageSchema = pageOf(serviceSchema);
