import { latinDigits } from '@optical-shop/domain/decimals';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/min/es6';

function digitsOf(phone: string): string {
  return latinDigits(phone.normalize('NFKC')).replace(/\D/g, '');
}

function parsePhone(phone: string, country: string): PhoneNumber | undefined {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  return parsePhoneNumberFromString(latinDigits(phone), defaultCountry);
}

export interface PhoneKeys {
  /** Equal for every spelling of one number. One that does not parse is its digits. */
  key: string;
  /** The digits with the country code, with the trunk prefix and as typed, for searching. */
  spellings: string;
}

/** The library tries some twenty countries on a number under +1, and they all give it one key. */
function northAmerican(phone: string, typed: string, country: string): PhoneKeys | undefined {
  if (!/^1?[2-9]\d{9}$/.test(typed) || !/^\+?[\d ().-]+$/.test(phone)) return undefined;
  const isUnderOne = phone.startsWith('+')
    ? typed.length === 11
    : country === 'US' || country === 'CA';
  const digits = typed.padStart(11, '1');
  return isUnderOne ? { key: `+${digits}`, spellings: digits } : undefined;
}

export function phoneKeys(phone: string, country: string): PhoneKeys {
  const typed = digitsOf(phone);
  return northAmerican(phone, typed, country) ?? parsedKeys(phone, typed, country);
}

function parsedKeys(phone: string, typed: string, country: string): PhoneKeys {
  const number = parsePhone(phone, country);
  if (!number?.isPossible()) return { key: typed, spellings: typed };

  // A number outside the known ranges is formatted without its trunk zero.
  const hasTrunkZero = number.countryCallingCode !== '1';
  const isTypedWithIt = typed === `0${number.nationalNumber}`;
  const national = hasTrunkZero && !isTypedWithIt ? digitsOf(number.formatNational()) : '';
  const dialled = /^[1-9]/.test(national) && !number.isValid() ? `0${national}` : '';
  const all = [...new Set([digitsOf(number.number), national, dialled, typed])];
  const longest = all.filter((one) => !all.some((other) => other !== one && other.includes(one)));
  return { key: number.number, spellings: longest.join(' ') };
}

/** The runs of digits that a search for this phone, or for a part of it, may mean. */
export function digitsSought(query: string, country: string): string[] {
  const fromAbroad = /^\(?(?:\+|00|011)/.test(query) ? parsePhone(query, country) : undefined;
  return [...new Set([query, fromAbroad?.number ?? query].map(digitsOf))];
}

/** The number with its country code, when the key is that of a phone that parsed. */
export function e164Of(key: string | null): string | null {
  return key?.startsWith('+') ? key : null;
}
