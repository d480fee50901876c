import { z } from 'zod';
import { isTimeZone } from './days';
import { anyText, id, optional, percentage, text } from './fields';
import { because } from './messages';
import { isCurrency } from './money';

export const PAPERS = ['a4', 'letter', '80mm', '58mm'] as const;
export type Paper = (typeof PAPERS)[number];

const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function usualPaperIn(country: string): Paper {
  return LETTER_COUNTRIES.includes(country) ? 'letter' : 'a4';
}

const shopFields = z.object({
  name: text(120),
  address: text(500),
  phone: text(40),
  tax_id: optional(text(60)),
  currency: text(10).toUpperCase().refine(isCurrency, because('unknown_currency')),
  tax_rate: percentage(3),
  prices_include_tax: z.boolean().optional(),
  /** The rate of every line in a pair of prescription glasses. Null leaves each its own. */
  prescription_tax_rate_id: optional(id),
  /** What documents call the tax, such as VAT. */
  tax_name: optional(text(20)),
  /** With both named, as CGST and SGST are, documents print each tax as two halves. */
  tax_first_half: optional(text(20)),
  tax_second_half: optional(text(20)),
  paper: z.enum(PAPERS).optional(),
  invoice_footer: optional(text(1000)),
  /** The shop's own names for two methods of payment, such as UPI or Bizum. */
  transfer_name: optional(text(20)),
  other_method_name: optional(text(20)),
  invoice_prefix: anyText(12).trim(),
  next_invoice_no: z.int().min(1).optional(),
  time_zone: text(64),
  country: text(10)
    .toUpperCase()
    .refine((code) => /^[A-Z]{2}$/.test(code), because('unknown_country')),
  /** A data URL. Null removes the logo. */
  logo: optional(
    z.string().refine((url) => /^data:[\w/+.-]*;base64,/.test(url), because('not_a_picture')),
  ),
});

/** Not asked by the profile's form, since an old tablet may not know the zone that the shop has. */
const knownZone = text(64).refine(isTimeZone, because('unknown_time_zone'));

type Half = 'tax_first_half' | 'tax_second_half';

/** The half of the tax that has no name while the other has one. */
export function unnamedHalf(shop: Partial<Record<Half, string | null>>): Half | null {
  if (Boolean(shop.tax_first_half) === Boolean(shop.tax_second_half)) return null;
  return shop.tax_first_half ? 'tax_second_half' : 'tax_first_half';
}

export const shopProfileSchema = shopFields.superRefine((shop, context) => {
  const half = unnamedHalf(shop);
  if (half) context.addIssue({ code: 'custom', path: [half], ...because('both_halves') });
});

/** Orders may carry the next number past this, and the profile is then still valid. */
export const HIGHEST_INVOICE_NO_SET = 999_999_999;

export const newShopSchema = shopProfileSchema.safeExtend({
  time_zone: knownZone,
  next_invoice_no: z.int().min(1).max(HIGHEST_INVOICE_NO_SET).optional(),
});
export type NewShop = z.output<typeof newShopSchema>;

export const shopChangeSchema = shopFields.extend({ time_zone: knownZone }).partial();
export type ShopChange = z.output<typeof shopChangeSchema>;

const choices = z.array(z.object({ value: z.string(), label: z.string() }));

/** What the shop's form offers. It comes from the server, since Hermes knows none of these names. */
export const regionsSchema = z.object({ country: choices, currency: choices, time_zone: choices });
export type Regions = z.output<typeof regionsSchema>;

export const shopSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  tax_id: z.string().nullable(),
  currency: z.string(),
  tax_rate: z.number(),
  prescription_tax_rate_id: z.string().nullable(),
  prices_include_tax: z.boolean(),
  tax_name: z.string().nullable(),
  tax_first_half: z.string().nullable(),
  tax_second_half: z.string().nullable(),
  paper: z.enum(PAPERS),
  invoice_footer: z.string().nullable(),
  transfer_name: z.string().nullable(),
  other_method_name: z.string().nullable(),
  invoice_prefix: z.string(),
  next_invoice_no: z.number(),
  logo_url: z.string().nullable(),
  time_zone: z.string(),
  country: z.string(),
  created_at: z.string(),
});
export type Shop = z.output<typeof shopSchema>;

export function orderNoOf(prefix: string, number: number): string {
  return prefix + String(number).padStart(6, '0');
}
