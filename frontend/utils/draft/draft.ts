import { addDays } from '@optical-shop/domain/days';
import type { Order } from '@optical-shop/domain/orders';
import type { Prescription } from '@optical-shop/domain/prescriptions';
import {
  draftLineSchema,
  draftSchema,
  editedOrderSchema,
  type Draft,
  type DraftContents,
  type DraftLine,
  type EditedOrder,
  type Named,
  type TypedDiscount,
} from './schema';

export type ChangeDraft = (change: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;

export const USUAL_DAYS_TO_MAKE = 7;

export function blankDraft(key: string, today: string): Draft {
  return draftSchema.parse({ key, due_date: addDays(today, USUAL_DAYS_TO_MAKE) });
}

export function isBlank(draft: Draft): boolean {
  return !draft.customer && draft.lines.length === 0 && draft.notes === '';
}

export function amountDiscount(amount: number): TypedDiscount {
  return { as: 'amount', value: amount || null };
}

export function contentsOf(order: EditedOrder): DraftContents {
  const { prescription_id, doctor_id, due_date, r_fitting_height, l_fitting_height } = order;
  return {
    prescription_id,
    doctor: doctor_id ? { id: doctor_id, name: order.doctor_name ?? '' } : null,
    lines: order.lines.map((line, key) =>
      draftLineSchema.parse({
        ...line,
        key,
        discount: amountDiscount(line.discount),
        tax_rate_id: line.tax_rate_chosen ? line.tax_rate_id : null,
      }),
    ),
    discount: amountDiscount(order.discount),
    due_date,
    notes: order.notes ?? '',
    r_fitting_height,
    l_fitting_height,
  };
}

export function editOf(order: Order, blank: Draft): Draft {
  const customer = { id: order.customer_id, name: order.customer_name };
  return { ...blank, ...contentsOf(order), customer, editing: editedOrderSchema.parse(order) };
}

/** The same job once more. The old discounts and due date belonged to the old sale. */
function repeatOf(order: Order, blank: Draft, priceOf: (line: DraftLine) => number | null): Draft {
  const copy = editOf(order, blank);
  const lines = copy.lines.map((line) => ({
    ...line,
    unit_price: priceOf(line),
    discount: blank.discount,
  }));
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

export function withCustomer({ id, name }: Named): Partial<Draft> {
  return { customer: { id, name }, walk_in: false, awaits_prescription: true };
}

/** Nothing measured, prescribed or noted for one person may stay on another's order. */
export const WITHOUT_CUSTOMER: Partial<Draft> = {
  customer: null,
  walk_in: false,
  payer: null,
  prescription_id: null,
  doctor: null,
  doctor_by_hand: false,
  doctor_search: '',
  r_fitting_height: null,
  l_fitting_height: null,
  notes: '',
  again: null,
};

export const AS_WALK_IN: Partial<Draft> = { walk_in: true, deliver_now: true, advance: 'all' };

type Prescribed = Pick<Prescription, 'id' | 'doctor_id'> | undefined;

/** The doctor who came with the last prescription goes with it. Any other stays. */
export function withPrescription(draft: Draft, last: Prescribed, next: Prescribed): Partial<Draft> {
  const { doctor } = draft;
  const cameWithIt = !draft.doctor_by_hand && doctor?.id === last?.doctor_id;
  return {
    prescription_id: next?.id ?? null,
    awaits_prescription: false,
    doctor: cameWithIt && doctor?.id !== next?.doctor_id ? null : doctor,
    doctor_by_hand: doctor !== null && !cameWithIt,
  };
}

/** A prescription's doctor only ever fills an empty field. */
export function withPrescriber(
  draft: Draft,
  prescriptionId: string,
  doctor: Named | null,
): Partial<Draft> {
  const isFree = !draft.doctor && draft.doctor_search === '';
  return doctor && isFree && draft.prescription_id === prescriptionId ? { doctor } : {};
}

/** Goods that leave at once are paid in full, unless an amount was already chosen. */
export function withSellNow({ advance }: Draft, deliver_now: boolean): Partial<Draft> {
  if (deliver_now) return { deliver_now, advance: advance ?? 'all' };
  return { deliver_now, advance: advance === 'all' ? null : advance, second: null, received: null };
}
