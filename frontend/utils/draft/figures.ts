import { amountAsDecimal, percentOf, readAmount, share } from '@optical-shop/domain/money';
import { priceOrder, subtotalOf, type TaxAtRate } from '@optical-shop/domain/pricing';
import {
  findRate,
  prescriptionRateFor,
  prescriptionRateOf,
  rateIdOf,
  STANDARD_RATE,
  type RateFigure,
} from '@optical-shop/domain/tax-rates';
import {
  balanceShares,
  lineTotal,
  settlement,
  type PricedLine,
  type Totals,
} from '@optical-shop/domain/totals';
import type { Draft, DraftContents, DraftLine, EditedOrder, TypedDiscount } from './schema';

export interface TaxTerms {
  prices_include_tax: boolean;
  prescription_tax_rate_id: string | null;
  /** Where an id comes twice, the first counts. */
  rates: readonly RateFigure[];
}

export interface DraftFigures extends Totals {
  prices_include_tax: boolean;
  /** In the order of the draft's lines. */
  lines: { tax_rate: number }[];
  taxes: TaxAtRate[];
  /** The advance of a new order, or what the shop holds for one that is being edited. */
  paid: number;
  payer: Draft['payer'];
  /** The customer's part, when a payer owes some. */
  balance: number;
  refund_due: number;
}

/** A field that is blank or unreadable counts as nothing until it is put right. */
function orZero(typed: number | null): number {
  return typed || 0;
}

function amountOff({ as, value }: TypedDiscount, whole: number): number {
  if (as === 'amount') return orZero(value);
  return percentOf(whole, Math.min(Math.max(orZero(value), 0), 100));
}

function undiscounted({ qty, unit_price }: DraftLine): PricedLine {
  return { qty: orZero(qty), unit_price: orZero(unit_price) };
}

export function lineDiscount(line: DraftLine): number {
  return amountOff(line.discount, lineTotal(undiscounted(line)));
}

export function isOverDiscounted(line: DraftLine): boolean {
  return lineDiscount(line) > lineTotal(undiscounted(line));
}

// A discount that is too large is refused at its field; meanwhile what it comes off rests at zero.
export function priced(line: DraftLine): PricedLine {
  const whole = undiscounted(line);
  return { ...whole, discount: Math.min(lineDiscount(line), lineTotal(whole)) };
}

export function orderDiscount({ discount, lines }: DraftContents): number {
  return amountOff(discount, subtotalOf(lines.map(priced)));
}

/** The figure that was typed stays as it reads, since 10 is often typed before % is pressed. */
export function discountAs(
  as: TypedDiscount['as'],
  discount: TypedDiscount,
  currency: string,
): TypedDiscount {
  if (as === discount.as) return discount;
  if (!discount.value) return { as, value: null };
  if (as === 'percent') return { as, value: Number(amountAsDecimal(discount.value, currency)) };
  return { as, value: readAmount(String(discount.value), currency, 'en').units ?? null };
}

/** Half and All are of the customer's share. */
function paidOn({ editing, advance }: Draft, total: number): number {
  if (editing) return editing.paid - editing.refunded;
  if (advance === 'half') return share(total, 1, 2);
  return advance === 'all' ? total : orZero(advance);
}

/** What the payer of an edited order has paid is part of `paid`, so only the rest is theirs to pay. */
function payerOf({ editing, payer }: Draft): Draft['payer'] {
  if (!editing?.payer) return payer;
  return { ...editing.payer, amount: Math.max(editing.payer.amount - editing.payer_paid, 0) };
}

/** An order that is being edited keeps its switch, and each rate's figure as it first used it. */
export function termsFor(editing: EditedOrder | null, shop: TaxTerms): TaxTerms {
  if (!editing) return shop;
  const copies = editing.tax_rates ?? [{ id: STANDARD_RATE, rate: editing.tax_rate }];
  return {
    prices_include_tax: editing.prices_include_tax,
    prescription_tax_rate_id: prescriptionRateOf(shop, editing),
    rates: [...copies, ...shop.rates],
  };
}

/** The rate that a line has when none is chosen for it. An item already on the order keeps its own. */
export function usualRateId(line: DraftLine, draft: Draft, terms: TaxTerms): string | null {
  const { editing, pairs, prescription_id } = draft;
  const kept = line.item_id
    ? editing?.lines.find((old) => old.item_id === line.item_id)
    : undefined;
  const use = pairs.find(({ key }) => key === line.pair)?.use;
  const hasPrescription = prescription_id !== null;
  return rateIdOf({
    prescription: prescriptionRateFor({ hasPrescription, use }, terms.prescription_tax_rate_id),
    item: (kept ?? line).item_tax_rate_id,
  });
}

export function figuresOf(draft: Draft, shop: TaxTerms): DraftFigures {
  const terms = termsFor(draft.editing, shop);
  const { prices_include_tax, rates } = terms;
  const standard = findRate(rates, STANDARD_RATE)?.rate ?? 0;
  const lines = draft.lines.map((line) => {
    const rateId = rateIdOf({ chosen: line.tax_rate_id, item: usualRateId(line, draft, terms) });
    // Save names a rate that is gone.
    return { ...priced(line), tax_rate: findRate(rates, rateId)?.rate ?? standard };
  });
  const discount = orderDiscount(draft);
  const order = priceOrder({
    lines,
    discount: Math.min(discount, subtotalOf(lines)),
    prices_include_tax,
  });
  const { total } = order;
  const payer = payerOf(draft);
  const taxes = lines.length > 0 ? order.taxes : [{ rate: standard, net: 0, tax: 0 }];
  const paid = paidOn(draft, Math.max(total - (payer?.amount ?? 0), 0));
  const owing = settlement({
    status: 'pending',
    total,
    paid: draft.editing ? paid : Math.min(paid, total),
    returned: 0,
    refunded: 0,
  });
  const balance = balanceShares(owing.balance, payer?.amount ?? 0).customer_balance;
  return { ...order, prices_include_tax, discount, taxes, paid, payer, ...owing, balance };
}
