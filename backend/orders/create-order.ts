import { sumOf } from '@optical-shop/domain/money';
import type { NewOrder } from '@optical-shop/domain/order-requests';
import type { Order } from '@optical-shop/domain/orders';
import { postToBooks } from '../books/post';
import { countedLines } from '../books/posting';
import { authorOf } from '../db/authors';
import { insertRow } from '../db/prepared-query';
import { invalidField } from '../http/refusal';
import type { Scope } from '../http/scope';
import { enterPayment } from '../payments/payments';
import { noteLensSupplies } from '../recalls/lens-supplies';
import { derivedColumns, isUnsettledWalkIn } from './change-order';
import { writeLines } from './lines';
import { takeNumber } from './numbers';
import { orderingCustomer, partyColumns, referral, remakeLink, walkInBuyer } from './parties';
import { payerColumns } from './payer';
import { prescriptionCopy } from './prescription-copies';
import { presentLine, presentOrder } from './present';
import { checkTotals, newTerms, priceContents } from './price-contents';
import { recordMoves } from './status';
import type { OrderRow } from './tables';

/** Number, lines, stock and advance, all in the caller's one transaction. */
export async function createOrder(caller: Scope, request: NewOrder): Promise<Order> {
  const { walk_in, payer, deliver_now } = request;
  const customer_id = request.customer_id ?? caller.shop.id;
  const advances = [...(request.advance ? [request.advance] : []), ...(request.advances ?? [])];
  const paid = sumOf(advances.map(({ amount }) => amount));
  // The shop's lock comes before any other, in every write that takes it.
  const { shop, ...numbering } = await takeNumber(caller);
  const scope = { ...caller, shop };
  const customer = await (walk_in ? walkInBuyer(scope) : orderingCustomer(scope, customer_id));
  const { doctor_name, ...doctor } = await referral(scope, request.doctor_id ?? null);
  const { remake_of_no, ...remake } = await remakeLink(scope, request.remake, customer_id);
  const { prescription_id = null, contact_prescription_id = null } = request;
  const glasses = await prescriptionCopy(scope, 'glasses', prescription_id, customer_id);
  const contacts = await prescriptionCopy(
    scope,
    'contact_lenses',
    contact_prescription_id,
    customer_id,
  );
  const terms = newTerms(scope, prescription_id);
  const priced = await priceContents(scope, terms, request);
  checkTotals(scope, priced.columns, request.expected_total, paid, payer?.amount);

  const columns = {
    customer_id,
    ...terms,
    ...numbering,
    ...partyColumns(shop, { name: customer.customer_name, ...customer }),
    ...doctor,
    ...glasses,
    ...contacts,
    ...remake,
    due_date: request.due_date,
    notes: request.notes ?? null,
    shop_note: request.shop_note ?? null,
    ...priced.columns,
    day: scope.today,
    status: deliver_now ? 'delivered' : 'pending',
    completed_at: deliver_now ? scope.now : null,
    ready_at: null,
    told_at: null,
    ...payerColumns(payer),
    paid,
    payer_paid: 0,
    returned: 0,
    refunded: 0,
    issued: null,
    version: 1,
  } as const;
  const order: OrderRow = Object.assign(columns, derivedColumns(columns));
  if (isUnsettledWalkIn(order) || (walk_in && payer))
    throw invalidField('walk_in', { key: 'walk_in_unsettled' });
  await insertRow(scope.db, 'orders', order);
  await writeLines(scope, order, priced.lines);
  await postToBooks(
    scope,
    order,
    { kind: 'order', id: order.id },
    [],
    countedLines(order, priced.lines),
  );
  const payments = [];
  for (const advance of advances) payments.push(await enterPayment(scope, order.id, advance));
  if (priced.labels.some((label) => label?.category === 'contact_lens'))
    await noteLensSupplies(scope, [customer_id]);

  // The answer is put together from what was just written: this is the save that must be quick.
  return presentOrder(
    { doctor_name, remake_of_no, ...authorOf(scope), ...order, ...customer },
    {
      lines: priced.lines.map((line) => presentLine(line, priced.labels[line.position])),
      payments,
      status_events: deliver_now
        ? await recordMoves(scope, order.id, 'pending', ['ready', 'delivered'])
        : [],
      refunds: [],
      returns: [],
      credits: [],
      credit_notes: [],
      history: [],
      remade_as: [],
    },
  );
}
