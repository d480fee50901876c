import { z } from 'zod';
import { id, optional, pageOf, percentage, text } from './fields';
import { ITEM_CATEGORIES } from './items';
import type { PairUse } from './made-to';

/** The id of every shop's standard rate, whose figure is the shop's `tax_rate`. Null means it too. */
export const STANDARD_RATE = 'standard';
/** How many rates a shop can have besides the standard one. */
export const MAX_TAX_RATES = 12;

export const newTaxRateSchema = z.object({ name: text(40), rate: percentage(3) });
export type NewTaxRate = z.output<typeof newTaxRateSchema>;
export const taxRateChangeSchema = newTaxRateSchema.partial();
export type TaxRateChange = z.output<typeof taxRateChangeSchema>;

export const rateFigureSchema = z.object({ id: z.string(), rate: z.number() });
export type RateFigure = z.output<typeof rateFigureSchema>;

export const taxRateSchema = rateFigureSchema.extend({ name: z.string(), standard: z.boolean() });
export type TaxRate = z.output<typeof taxRateSchema>;
export const taxRatePageSchema = pageOf(taxRateSchema);

export const taxesSchema = z.array(
  z.object({ rate: z.number(), net: z.number(), tax: z.number() }),
);

export const categoryRateSchema = z.object({
  category: z.enum(ITEM_CATEGORIES),
  tax_rate_id: optional(id),
});
export type CategoryRate = z.output<typeof categoryRateSchema>;
export const categoryRateResultSchema = z.object({ updated: z.number() });

/** Where a line can get its rate from, the strongest first. */
interface RateSources {
  chosen?: string | null;
  /** From `prescriptionRateFor`. */
  prescription?: string | null;
  item?: string | null;
}

export function rateIdOf({ chosen, prescription, item }: RateSources): string | null {
  return chosen ?? prescription ?? item ?? null;
}

interface HasPrescriptionRate {
  prescription_tax_rate_id: string | null;
}
interface SavedOrder extends HasPrescriptionRate {
  prescription_id: string | null;
  pairs: readonly { use: PairUse | null }[];
}

/** The rate for prescription glasses: the shop's, unless a saved order already has such glasses. */
export function prescriptionRateOf(
  shop: HasPrescriptionRate,
  saved: SavedOrder | null,
): string | null {
  const hasGlasses = saved?.prescription_id && saved.pairs.some(({ use }) => use);
  return (hasGlasses ? saved : shop).prescription_tax_rate_id;
}

/** `use` is that of the line's pair: plain goods and an implied pair have none, and keep their rate. */
export function prescriptionRateFor(
  { hasPrescription, use }: { hasPrescription: boolean; use: PairUse | null | undefined },
  rateId: string | null,
): string | null {
  return hasPrescription && use ? rateId : null;
}

/** The first match wins, so put an order's own copies before the shop's rates. */
export function findRate<Rate extends RateFigure>(
  rates: readonly Rate[],
  rateId: string | null,
): Rate | undefined {
  return rates.find((rate) => rate.id === (rateId ?? STANDARD_RATE));
}
