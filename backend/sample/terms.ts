import type { ItemCategory } from '@optical-shop/domain/items';
import { STANDARD_RATE } from '@optical-shop/domain/tax-rates';

/** The sample shop's own terms. Its rates are invented, and are no country's. */
export const TERMS = {
  name: 'Sample Opticians',
  address: '12 Example Street, Sampletown',
  tax_id: 'SAMPLE-0000001',
  tax_rate: 13.5,
  prices_include_tax: 1,
  tax_name: 'VAT',
  prescription_tax_rate_id: STANDARD_RATE,
  paper: 'a4',
  transfer_name: 'Bank transfer',
  invoice_prefix: 'INV-',
  invoice_footer: 'Frames and lenses are guaranteed against faults for two years.',
} as const;

export const HIGHER_RATE = { name: 'Higher', rate: 21 };

/** Goods that correct nobody's sight. */
export const AT_HIGHER_RATE: readonly ItemCategory[] = ['solution', 'accessory', 'other'];
