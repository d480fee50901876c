import type { NewOrder, OrderContents } from '@optical-shop/domain/order-requests';
import type { Order } from '@optical-shop/domain/orders';
import { insertRow } from '../db/prepared-query';
import { newEntry, type Scope } from '../http/scope';
import { enterPayment } from '../payments/payments';
import { derivedColumns } from './change-order';
import { checkedTotals, writeLines } from './lines';
import { takeNumber } from './numbers';
import { orderingCustomer, prescriptionCopy, referral, remakeLink } from './parties';
import { presentOrder } from './present';
import { recordMoves } from './status';
import type { OrderRow } from './tables';

/** Number, lines, stock and advance, all in the caller's one transaction. */
export async function createOrder(scope: Scope, request: NewOrder): Promise<Order> {
  const { customer_id, advance, deliver_now } = request;
  const customer = await orderingCustomer(scope, customer_id);
  const { doctor_name, ...doctor } = await referral(scope, request.doctor_id ?? null);
  const { remake_of_no, ...remake } = await remakeLink(scope, request.remake ?? null, customer_id);
  const prescription = await prescriptionCopy(scope, request.prescription_id ?? null, customer_id);
  const numbering = await takeNumber(scope);

  const columns = {
    customer_id,
    ...newEntry(scope),
    ...numbering,
    ...doctor,
    ...prescription,
    ...remake,
    ...labColumns(request),
    ...checkedTotals(request, numbering.tax_rate, advance?.amount),
    day: scope.today,
    status: deliver_now ? 'delivered' : 'pending',
    completed_at: deliver_now ? scope.now : null,
    paid: advance?.amount ?? 0,
    returned: 0,
    refunded: 0,
    version: 1,
  } as const;
  const order: OrderRow = Object.assign(columns, derivedColumns(columns));
  await insertRow(scope.db, 'orders', order);

  // The answer is put together from what was just written: this is the save that must be quick.
  return presentOrder(
    { doctor_name, remake_of_no, created_by_email: scope.user.email, ...order, ...customer },
    {
      lines: await writeLines(scope, order, request.lines),
      payments: advance ? [await enterPayment(scope, order.id, advance)] : [],
      status_events: deliver_now
        ? await recordMoves(scope, order.id, 'pending', ['ready', 'delivered'])
        : [],
      refunds: [],
      returns: [],
      remade_as: [],
    },
  );
}

/** What the lab is told, besides the lines and the prescription. */
export function labColumns(
  contents: OrderContents,
): Pick<OrderRow, 'due_date' | 'notes' | 'r_fitting_height' | 'l_fitting_height'> {
  const { due_date, notes = null, r_fitting_height = null, l_fitting_height = null } = contents;
  return { due_date, notes, r_fitting_height, l_fitting_height };
}
