import { amountAsDecimal, percentOf, readAmount, share } from '@optical-shop/domain/money';
import { orderTotals, settlement, type PricedLine, type Totals } from '@optical-shop/domain/totals';
import type { Draft, DraftLine } from './schema';

export interface DraftFigures extends Totals {
  tax_rate: number;
  /** The advance of a new order, or what the shop holds for one that is being edited. */
  paid: number;
  balance: number;
  refund_due: number;
}

/** A field that is blank or unreadable counts as nothing until it is put right. */
function orZero(typed: number | null): number {
  return typed || 0;
}

export function priced({ qty, unit_price }: DraftLine): PricedLine {
  return { qty: orZero(qty), unit_price: orZero(unit_price) };
}

function discountAmount({ discount }: Draft, lines: PricedLine[]): number {
  if (discount.as === 'amount') return orZero(discount.value);
  const percent = Math.min(Math.max(orZero(discount.value), 0), 100);
  return percentOf(orderTotals(lines, 0, 0).subtotal, percent);
}

/** The figure that was typed stays as it reads, since 10 is often typed before % is pressed. */
export function discountAs(
  as: Draft['discount']['as'],
  discount: Draft['discount'],
  currency: string,
): Draft['discount'] {
  if (as === discount.as) return discount;
  if (!discount.value) return { as, value: null };
  if (as === 'percent') return { as, value: Number(amountAsDecimal(discount.value, currency)) };
  return { as, value: readAmount(String(discount.value), currency, 'en').units ?? null };
}

function paidOn({ editing, advance }: Draft, total: number): number {
  if (editing) return editing.paid - editing.refunded;
  if (advance === 'half') return share(total, 1, 2);
  return advance === 'all' ? total : orZero(advance);
}

/** An order that is being edited keeps the tax rate it was made with. */
export function figuresOf(draft: Draft, shopTaxRate: number): DraftFigures {
  const tax_rate = draft.editing?.tax_rate ?? shopTaxRate;
  const lines = draft.lines.map(priced);
  const discount = discountAmount(draft, lines);
  const { subtotal } = orderTotals(lines, 0, 0);
  // A discount above the subtotal is refused at its field; meanwhile the total rests at zero.
  const { tax, total } = orderTotals(lines, Math.min(discount, subtotal), tax_rate);
  const paid = paidOn(draft, total);
  const owing = settlement({
    status: 'pending',
    total,
    paid: draft.editing ? paid : Math.min(paid, total),
    returned: 0,
    refunded: 0,
  });
  return { subtotal, discount, tax_rate, tax, total, paid, ...owing };
}
