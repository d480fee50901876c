import { z } from 'zod';
import { isTimeZone } from './days';
import { anyText, optional, percentage, text } from './fields';
import { because } from './messages';
import { isCurrency } from './money';

export const newShopSchema = z.object({
  name: text(120),
  address: text(500),
  phone: text(40),
  tax_id: optional(text(60)),
  currency: text(10).toUpperCase().refine(isCurrency, because('unknown_currency')),
  tax_rate: percentage(3),
  invoice_prefix: anyText(12).trim(),
  next_invoice_no: z.int().min(1).max(999_999_999).optional(),
  time_zone: text(64).refine(isTimeZone, because('unknown_time_zone')),
  country: text(10)
    .toUpperCase()
    .refine((code) => /^[A-Z]{2}$/.test(code), because('unknown_country')),
  /** A data URL. Null removes the logo. */
  logo: optional(
    z.string().refine((url) => /^data:[\w/+.-]*;base64,/.test(url), because('not_a_picture')),
  ),
});
export type NewShop = z.output<typeof newShopSchema>;

export const shopChangeSchema = newShopSchema.partial();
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
