import { z } from 'zod';
import { amount, day, flag, id, optional, pageQuery, searchText, text } from './fields';
import { LAB_LISTS } from './lab';
import { because } from './messages';
import { ORDER_SEGMENTS, ORDER_STATUSES } from './order-status';
import { EYES } from './orders';
import { fittingHeight, MAX_PAIRS, pairIndex, pairRequestSchema } from './pairs';
import { newPayerSchema } from './payers';
import { advanceSchema } from './payments';

export const MAX_LINES = 200;
export const MAX_QTY = 999;

const qty = z.int().min(1).max(MAX_QTY);

const lineRequestSchema = z
  .object({
    item_id: optional(id),
    description: optional(text(300)),
    qty,
    unit_price: amount,
    /** An edit that leaves this or `tax_rate_id` out keeps what the line had. */
    discount: amount.nullish(),
    tax_rate_id: optional(id),
    eye: optional(z.enum(EYES)),
    /** The index of its pair in `pairs`. A line without one is plain goods. */
    pair: pairIndex.nullish(),
  })
  .refine((line) => Boolean(line.item_id ?? line.description), {
    path: ['description'],
    ...because('line_needs_description'),
  })
  .refine((line) => !line.discount || line.discount <= line.qty * line.unit_price, {
    path: ['discount'],
    ...because('discount_above_line'),
  });
export type LineRequest = z.output<typeof lineRequestSchema>;

export const orderContentsSchema = z.object({
  prescription_id: optional(id),
  /** An edit that leaves this or `shop_note` out keeps it. */
  contact_prescription_id: optional(id),
  /** Left out, one pair is implied by a prescription, a fitting height or a line for one eye. */
  pairs: z.array(pairRequestSchema).max(MAX_PAIRS).nullish(),
  doctor_id: optional(id),
  lines: z
    .array(lineRequestSchema)
    .max(MAX_LINES)
    .refine((lines) => lines.length > 0, because('order_needs_line')),
  discount: amount.default(0),
  /** The total that the person saw. If the order comes to another, nothing is saved. */
  expected_total: amount.nullish(),
  due_date: day,
  notes: optional(text(2000)),
  /** For the shop alone: unlike `notes`, it stays off the lab's ticket. */
  shop_note: optional(text(2000)),
  r_fitting_height: fittingHeight,
  l_fitting_height: fittingHeight,
});
export type OrderContents = z.output<typeof orderContentsSchema>;

export const newOrderSchema = orderContentsSchema
  .extend({
    customer_id: optional(id),
    /** In place of `customer_id`, for a sale that is delivered and paid in full at once. */
    walk_in: z.boolean().nullish(),
    payer: newPayerSchema.nullish(),
    advance: advanceSchema.nullish(),
    /** For more than one method. */
    advances: z.array(advanceSchema).max(10).nullish(),
    /** The quote that becomes this order, which it can only once. */
    quote_id: optional(id),
    deliver_now: z.boolean().optional(),
    remake: z.object({ order_id: id, reason: text(500), pair: pairIndex.nullish() }).nullish(),
  })
  .refine((order) => Boolean(order.walk_in || order.customer_id), {
    path: ['customer_id'],
    // Said together with any other fault of the form.
    when: ({ value }) => typeof value === 'object' && value !== null,
    ...because('required'),
  })
  .refine((order) => !(order.walk_in && order.customer_id), {
    path: ['customer_id'],
    ...because('walk_in_or_customer'),
  });
export type NewOrder = z.output<typeof newOrderSchema>;

export const orderEditSchema = orderContentsSchema.extend({
  customer_id: id,
  version: z.int().min(0),
});
export type OrderEdit = z.output<typeof orderEditSchema>;

/** The real customer of a walk-in sale. */
export const customerChoiceSchema = z.object({ customer_id: id });

export const statusMoveSchema = z.object({
  to: z.enum(ORDER_STATUSES),
  /** What the person was shown. The move is refused if the order says otherwise by now. */
  seen: z
    .object({
      balance: z.int(),
      customer_balance: z.int().optional(),
      refund_due: z.int(),
      prescription_changed: z.boolean(),
    })
    .optional(),
});
export type StatusMove = z.output<typeof statusMoveSchema>;

export const statusUndoSchema = z.object({
  reason: text(500),
  /** The status that the person saw, so that two people's undoing is not two steps back. */
  from: z.enum(ORDER_STATUSES).optional(),
});
export type StatusUndo = z.output<typeof statusUndoSchema>;

/** The answer to "Prescription changed": take the corrected values, or keep the order's own. */
export const prescriptionChoiceSchema = z.object({ update: z.boolean() });

export const newReturnSchema = z.object({
  lines: z
    .array(z.object({ line_id: id, qty }))
    .min(1)
    .max(MAX_LINES),
  restock: z.boolean(),
  reason: text(500),
});
export type NewReturn = z.output<typeof newReturnSchema>;

export const orderListQuery = pageQuery
  .extend({
    segment: optional(z.enum(ORDER_SEGMENTS)),
    from: optional(day),
    to: optional(day),
    q: searchText,
    /** The whole number as a lab ticket's barcode holds it, prefix included. */
    order_no: optional(text(100)),
    customer_id: optional(id),
    doctor_id: optional(id),
    prescription_id: optional(id),
    ready: flag,
    lab: optional(z.enum(LAB_LISTS)),
    due: optional(z.enum(['today', 'overdue'])),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    ...because('range_backwards'),
  });
export type OrderListQuery = z.output<typeof orderListQuery>;

export const serviceQuery = z.object({ q: searchText });
