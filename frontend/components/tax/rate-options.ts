import type { Reader } from '@optical-shop/domain/documents/model';
import { taxLabel } from '@optical-shop/domain/documents/taxes';
import type { TaxRate } from '@optical-shop/domain/tax-rates';

export function rateName(reader: Reader, { name, rate }: TaxRate): string {
  return taxLabel(reader, rate, name);
}

/** The standard rate is the blank choice, as an item stores it. */
export function rateOptions(
  reader: Reader,
  rates: readonly TaxRate[],
): { value: string; label: string }[] {
  return rates.map((rate) => ({
    value: rate.standard ? '' : rate.id,
    label: rateName(reader, rate),
  }));
}
