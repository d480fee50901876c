import type { OrderEdit } from '@optical-shop/domain/order-requests';
import { isOpen } from '@optical-shop/domain/order-status';
import { issuedSchema, type Order } from '@optical-shop/domain/orders';
import { taxesOf } from '@optical-shop/domain/pricing';
import { invalidField, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { changeOrder } from './change-order';
import { labColumns } from './create-order';
import { writeLines } from './lines';
import { orderingCustomer, prescriptionCopy, referral } from './parties';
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
    const { commission_pct } =
      doctor_id === order.doctor_id ? order : await referral(scope, doctor_id);
    const priced = await priceContents(scope, order, edit, earlier);
    checkTotals(scope, priced.columns, edit.expected_total);
    const changes = {
      ...labColumns(edit),
      ...priced.columns,
      ...(prescription_id !== order.prescription_id &&
        (await prescriptionCopy(scope, prescription_id, order.customer_id))),
      doctor_id,
      commission_pct,
      issued: await issuedCopy(scope, order),
      version: order.version + 1,
    };
    await writeLines(scope, order, priced.lines, earlier);
    return changes;
  });
}

/** Once its day is over an invoice prints as it was issued, so the first later edit keeps a copy. */
async function issuedCopy({ db, today }: Scope, order: OrderRow): Promise<string | null> {
  if (order.issued !== null || today <= order.day) return order.issued;
  const lines = await readLines(db, order.id);
  return JSON.stringify(issuedSchema.parse({ ...order, lines, taxes: taxesOf(lines) }));
}

/** Settles "Prescription changed": the order takes the corrected values, or keeps its own. */
export function followPrescription(scope: Scope, id: string, update: boolean): Promise<Order> {
  return changeOrder(scope, id, async (order) => {
    refuseClosed(order);
    if (!update) return { prescription_changed: 0 };
    const copy = await prescriptionCopy(scope, order.prescription_id, order.customer_id);
    return { ...copy, version: order.version + 1 };
  });
}

function refuseClosed(order: OrderRow): void {
  if (!isOpen(order.status)) throw new Refusal(409, 'order_closed');
}
