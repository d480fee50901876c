import { addDays } from '@optical-shop/domain/days';
import type { Eye, Order } from '@optical-shop/domain/orders';
import type { PaymentMethod } from '@optical-shop/domain/payments';

/** null is a blank field, and NaN a text that cannot be read. */
type Typed = number | null;

export interface DraftLine {
  /** Tells the lines of one draft apart, and is never sent. */
  key: number;
  item_id: string | null;
  description: string;
  qty: number;
  unit_price: Typed;
  eye: Eye | null;
}

export interface Named {
  id: string;
  name: string;
}

/** What an edit can change. */
export interface DraftContents {
  prescription_id: string | null;
  doctor: Named | null;
  lines: DraftLine[];
  discount: { as: 'amount' | 'percent'; value: Typed };
  due_date: string | null;
  notes: string;
  r_fitting_height: Typed;
  l_fitting_height: Typed;
}

export interface Draft extends DraftContents {
  /** The idempotency key: however often a draft is sent, it makes one order. */
  key: string;
  customer: Named | null;
  /** What stands in the doctor's field while none is picked. */
  doctor_search: string;
  /** A shortcut keeps following the total. */
  advance: Typed | 'half' | 'all';
  method: PaymentMethod;
  deliver_now: boolean;
  /** The order that is being edited, as it was when the edit began. */
  editing: Order | null;
  again: { order_id: string; order_no: string } | null;
  remake: { order_id: string; order_no: string; reason: string } | null;
  /** It was sent and no answer came, so its order may exist. */
  unanswered: boolean;
}

export type ChangeDraft = (change: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;

export const USUAL_DAYS_TO_MAKE = 7;

export function blankDraft(key: string, today: string): Draft {
  return {
    key,
    customer: null,
    prescription_id: null,
    doctor: null,
    doctor_search: '',
    lines: [],
    discount: { as: 'amount', value: null },
    due_date: addDays(today, USUAL_DAYS_TO_MAKE),
    notes: '',
    r_fitting_height: null,
    l_fitting_height: null,
    advance: null,
    method: 'cash',
    deliver_now: false,
    editing: null,
    again: null,
    remake: null,
    unanswered: false,
  };
}

export function isBlank(draft: Draft): boolean {
  return !draft.customer && draft.lines.length === 0 && draft.notes === '';
}

export function contentsOf(order: Order): DraftContents {
  const { prescription_id, doctor_id, due_date, r_fitting_height, l_fitting_height } = order;
  return {
    prescription_id,
    doctor: doctor_id ? { id: doctor_id, name: order.doctor_name ?? '' } : null,
    lines: order.lines.map(({ item_id, description, qty, unit_price, eye }, key) => {
      return { key, item_id, description, qty, unit_price, eye };
    }),
    discount: { as: 'amount', value: order.discount || null },
    due_date,
    notes: order.notes ?? '',
    r_fitting_height,
    l_fitting_height,
  };
}

export function editOf(order: Order, blank: Draft): Draft {
  const customer = { id: order.customer_id, name: order.customer_name };
  return { ...blank, ...contentsOf(order), customer, editing: order };
}

/** The same job once more. The old discount and due date belonged to the old sale. */
function repeatOf(order: Order, blank: Draft, priceOf: (line: DraftLine) => Typed): Draft {
  const copy = editOf(order, blank);
  const lines = copy.lines.map((line) => ({ ...line, unit_price: priceOf(line) }));
  return { ...copy, lines, discount: blank.discount, due_date: blank.due_date, editing: null };
}

/** `prices` holds today's price for each line of the order, where there is one. */
export function againOf(order: Order, blank: Draft, prices: (number | undefined)[]): Draft {
  const draft = repeatOf(order, blank, (line) => prices[line.key] ?? line.unit_price);
  return { ...draft, again: { order_id: order.id, order_no: order.order_no } };
}

export function remakeOf(order: Order, blank: Draft): Draft {
  const remake = { order_id: order.id, order_no: order.order_no, reason: '' };
  return { ...repeatOf(order, blank, () => 0), remake };
}

/** Nothing measured or prescribed for one person may stay on another's order. */
export function withCustomer(customer: Named | null): Partial<Draft> {
  return {
    customer: customer && { id: customer.id, name: customer.name },
    prescription_id: null,
    doctor: null,
    doctor_search: '',
    r_fitting_height: null,
    l_fitting_height: null,
    again: null,
  };
}

/** Goods that leave at once are paid in full, unless an amount was already chosen. */
export function withSellNow({ advance }: Draft, deliver_now: boolean): Partial<Draft> {
  if (deliver_now) return { deliver_now, advance: advance ?? 'all' };
  return { deliver_now, advance: advance === 'all' ? null : advance };
}
