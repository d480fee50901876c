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
  time_zone: text(64).refine(isTimeZone, because('unknown_time_zone')),
  country: text(10)
    .toUpperCase()
    .refine((code) => /^[A-Z]{2}$/.test(code), because('unknown_country')),
});
export type NewShop = z.output<typeof newShopSchema>;

export const shopChangeSchema = newShopSchema
  .extend({ next_invoice_no: z.int().min(1).max(999_999_999) })
  .partial();
export type ShopChange = z.output<typeof shopChangeSchema>;

export const LOGO_LIMITS = { kilobytes: 512, pixels: 2000 };
export const logoUploadSchema = z.object({ base64: z.base64().min(1) });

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
