import { addDays } from '@optical-shop/domain/days';
import type { Order } from '@optical-shop/domain/orders';
import { areTwins } from './lines';
import { needsPrescription } from './prescriptions';
import {
  draftLineSchema,
  draftPairSchema,
  draftSchema,
  editedOrderSchema,
  IMPLIED_PAIR,
  type Draft,
  type DraftContents,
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
  return !draft.customer && draft.lines.length === 0 && draft.notes + draft.shop_note === '';
}

export function amountDiscount(amount: number): TypedDiscount {
  return { as: 'amount', value: amount || null };
}

type Saved = Pick<DraftContents, 'due_date'> &
  Pick<
    EditedOrder,
    Exclude<keyof DraftContents, 'doctor' | 'due_date'> | 'doctor_id' | 'doctor_name'
  >;

/** Of an order or a quote. */
export function contentsOf(order: Saved): DraftContents {
  const { prescription_id, contact_prescription_id, doctor_id, due_date } = order;
  const pairs = order.pairs.map((pair, index) =>
    draftPairSchema.parse({
      ...pair,
      key: pair.use === null ? IMPLIED_PAIR : (pair.id ?? `new-${index}`),
      own_frame: pair.own_frame ?? '',
    }),
  );
  const lines = order.lines.map((line, key) =>
    draftLineSchema.parse({
      ...line,
      key,
      pair: pairs[line.pair ?? -1]?.key,
      discount: amountDiscount(line.discount),
      tax_rate_id: line.tax_rate_chosen ? line.tax_rate_id : null,
    }),
  );
  return {
    ...{ prescription_id, contact_prescription_id, due_date, pairs },
    doctor: doctor_id ? { id: doctor_id, name: order.doctor_name ?? '' } : null,
    lines: lines.map((line, at) => ({
      ...line,
      both_eyes: areTwins(line, lines[at + 1]) || areTwins(lines[at - 1], line),
    })),
    discount: amountDiscount(order.discount),
    notes: order.notes ?? '',
    shop_note: order.shop_note ?? '',
  };
}

/** An order that needed no prescription so far gets one as a new order does. */
export function editOf(order: Order, blank: Draft): Draft {
  const editing = editedOrderSchema.parse(order);
  const contents = contentsOf(editing);
  return {
    ...blank,
    ...contents,
    customer: { id: order.customer_id, name: order.customer_name },
    editing,
    awaits_prescription: !editing.prescription_id && !needsPrescription(contents, 'glasses'),
    awaits_contact_prescription:
      !editing.contact_prescription_id && !needsPrescription(contents, 'contact_lenses'),
  };
}

export function withCustomer({ id, name }: Named): Partial<Draft> {
  return {
    customer: { id, name },
    walk_in: false,
    awaits_prescription: true,
    awaits_contact_prescription: true,
  };
}

/** Nothing measured, prescribed or noted for one person may stay on another's order. */
export function withoutCustomer({ pairs }: Draft): Partial<Draft> {
  return {
    customer: null,
    walk_in: false,
    payer: null,
    prescription_id: null,
    contact_prescription_id: null,
    filled_in: [],
    doctor: null,
    doctor_by_hand: false,
    doctor_search: '',
    pairs: pairs.map(({ key, use, use_guessed }) =>
      draftPairSchema.parse({ key, use, use_guessed }),
    ),
    notes: '',
    shop_note: '',
    again: null,
  };
}

/** Nothing is made for someone without a name, so their goods form no pair. */
export function asWalkIn({ lines }: Draft): Partial<Draft> {
  const loose = lines.map((line) => ({ ...line, pair: null }));
  return { walk_in: true, deliver_now: true, advance: 'all', lines: loose, pairs: [] };
}

/** Goods that leave at once are paid in full, unless an amount was already chosen. */
export function withSellNow({ advance }: Draft, deliver_now: boolean): Partial<Draft> {
  if (deliver_now) return { deliver_now, advance: advance ?? 'all' };
  return { deliver_now, advance: advance === 'all' ? null : advance, second: null, received: null };
}
