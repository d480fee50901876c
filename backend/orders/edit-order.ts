import type { OrderEdit } from '@optical-shop/domain/order-requests';
import { isOpen } from '@optical-shop/domain/order-status';
import { issuedSchema, type Order, type OrderLine } from '@optical-shop/domain/orders';
import { PRESCRIPTION_KINDS } from '@optical-shop/domain/prescriptions';
import { taxesOf } from '@optical-shop/domain/pricing';
import { invalidField, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { changeOrder } from './change-order';
import { noteEdit } from './edit-changes';
import { withKeptTerms } from './kept-terms';
import { writeLines } from './lines';
import { orderingCustomer, referral } from './parties';
import {
  changedPrescriptions,
  freshCopies,
  NOTHING_TO_DECIDE,
  prescriptionCopy,
} from './prescription-copies';
import { presentLine } from './present';
import { checkTotals, priceContents } from './price-contents';
import { readLines } from './read-order';
import type { OrderRow } from './tables';

/** The order keeps its tax rates, and its copies of a doctor or prescription that stays. */
export function editOrder(scope: Scope, id: string, edit: OrderEdit): Promise<Order> {
  return changeOrder(scope, id, async (order, earlier) => {
    refuseClosed(order);
    if (edit.version !== order.version) {
      throw new Refusal(409, 'stale_version', { details: { version: order.version } });
    }
    if (edit.customer_id !== order.customer_id) {
      // First, so that another shop's customer reads as not found.
      await orderingCustomer(scope, edit.customer_id);
      throw invalidField('customer_id', { key: 'customer_fixed' });
    }
    const { doctor_id = null, prescription_id = null } = edit;
    // A program that does not know of these two must not wipe them.
    const { contact_prescription_id = order.contact_prescription_id, shop_note = order.shop_note } =
      edit;
    const { commission_pct } =
      doctor_id === order.doctor_id ? order : await referral(scope, doctor_id);
    const contents = { ...edit, lines: withKeptTerms(edit.lines, earlier) };
    const priced = await priceContents(scope, order, contents, earlier);
    checkTotals(scope, priced.columns, edit.expected_total);
    const before = { order, lines: await readLines(scope.db, id) };
    const changes = {
      due_date: edit.due_date,
      notes: edit.notes ?? null,
      shop_note,
      ...priced.columns,
      ...(prescription_id !== order.prescription_id &&
        (await prescriptionCopy(scope, 'glasses', prescription_id, order.customer_id))),
      ...(contact_prescription_id !== order.contact_prescription_id &&
        (await prescriptionCopy(
          scope,
          'contact_lenses',
          contact_prescription_id,
          order.customer_id,
        ))),
      doctor_id,
      commission_pct,
      issued: issuedCopy(scope.today, order, before.lines),
      version: order.version + 1,
    };
    await writeLines(scope, order, priced.lines, earlier);
    const lines = priced.lines.map((line) => presentLine(line, priced.labels[line.position]));
    return {
      ...changes,
      ...(await noteEdit(scope, before, { order: { ...order, ...changes }, lines })),
    };
  });
}

/** Once its day is over an invoice prints as it was issued, so the first later edit keeps a copy. */
export function issuedCopy(
  today: string,
  order: OrderRow,
  lines: readonly OrderLine[],
): string | null {
  if (order.issued !== null || today <= order.day) return order.issued;

  return JSON.stringify(issuedSchema.parse({ ...order, lines, taxes: taxesOf(lines) }));
}

/** Settles "Prescription changed": the order takes the corrected values, or keeps its own. */
export function followPrescription(scope: Scope, id: string, update: boolean): Promise<Order> {
  return changeOrder(scope, id, async (order) => {
    refuseClosed(order);
    if (!update) return NOTHING_TO_DECIDE;
    const changed = changedPrescriptions(order);
    const copies = await freshCopies(
      scope,
      order,
      changed.length > 0 ? changed : PRESCRIPTION_KINDS,
    );
    const lines = await readLines(scope.db, id);
    const pairs = await noteEdit(
      scope,
      { order, lines },
      { order: { ...order, ...copies }, lines },
    );
    return { ...copies, ...pairs, version: order.version + 1 };
  });
}

function refuseClosed(order: OrderRow): void {
  if (!isOpen(order.status)) throw new Refusal(409, 'order_closed');
}
