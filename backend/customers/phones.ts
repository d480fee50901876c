import { latinDigits } from '@optical-shop/domain/decimals';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js';

function readPhone(phone: string, country: string): PhoneNumber | undefined {
  const number = parsePhoneNumberFromString(
    phone,
    isSupportedCountry(country) ? country : undefined,
  );
  return number?.isPossible() ? number : undefined;
}

/** Equal for every spelling of one number. One that does not parse is its digits. */
export function phoneKey(phone: string, country: string): string {
  return readPhone(phone, country)?.number ?? latinDigits(phone).replace(/\D/g, '');
}

/** The number with its country code, when the key is that of a phone that parsed. */
export function e164Of(key: string | null): string | null {
  return key?.startsWith('+') ? key : null;
}
