import { latinDigits } from '@optical-shop/domain/decimals';

/** A phone as a `tel:` or `sms:` link takes it. */
export function numberToDial(phone: string, international?: string | null): string {
  return international ?? latinDigits(phone).replace(/[^\d+]/g, '');
}
