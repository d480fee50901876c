import { taxesOf } from '@optical-shop/domain/pricing';
import { offerSchema, type NewQuote, type Offer } from '@optical-shop/domain/quotes';
import type { Scope } from '../http/scope';
import { pairsOf } from '../orders/pairs';
import { orderingCustomer, referral } from '../orders/parties';
import { prescriptionCopy } from '../orders/prescription-copies';
import { presentLine } from '../orders/present';
import { checkTotals, newTerms, priceContents } from '../orders/price-contents';

/** Checks and prices the contents just as an order of them would be today. */
export async function priceOffer(scope: Scope, request: NewQuote): Promise<Offer> {
  const { customer_id, prescription_id = null, contact_prescription_id = null } = request;
  const { doctor_id = null, due_date = null, notes = null, shop_note = null } = request;
  await orderingCustomer(scope, customer_id);
  const { doctor_name } = await referral(scope, doctor_id);
  await prescriptionCopy(scope, 'glasses', prescription_id, customer_id);
  await prescriptionCopy(scope, 'contact_lenses', contact_prescription_id, customer_id);
  const { columns, lines, labels } = await priceContents(scope, newTerms(scope, prescription_id), {
    ...request,
    due_date: due_date ?? scope.today,
  });
  checkTotals(scope, columns, request.expected_total);
  return offerSchema.parse({
    ...{ prescription_id, contact_prescription_id, doctor_id, doctor_name },
    ...{ due_date, notes, shop_note },
    ...columns,
    prices_include_tax: scope.shop.prices_include_tax,
    pairs: pairsOf(columns),
    lines: lines.map((line) => presentLine(line, labels[line.position])),
    taxes: taxesOf(lines),
  });
}
