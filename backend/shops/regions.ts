import type { Language } from '@optical-shop/domain/messages';
import { CURRENCIES } from '@optical-shop/domain/money';
import type { Regions } from '@optical-shop/domain/shops';
import { getCountries, isSupportedCountry } from 'libphonenumber-js/min/es6';
import { invalidField } from '../http/refusal';

const worded = new Map<Language, Regions>();

export function regionsIn(language: Language): Regions {
  const regions = worded.get(language) ?? wordRegions(language);
  worded.set(language, regions);
  return regions;
}

function wordRegions(language: Language): Regions {
  const countries = new Intl.DisplayNames(language, { type: 'region' });
  const currencies = new Intl.DisplayNames(language, { type: 'currency' });
  const { compare } = new Intl.Collator(language);
  const choices = (
    values: readonly string[],
    name: (value: string) => string,
  ): Regions['country'] =>
    values
      .map((value) => ({ value, label: name(value) }))
      .sort((one, other) => compare(one.label, other.label));
  return {
    country: choices(getCountries(), (code) => countries.of(code) ?? code),
    currency: choices(CURRENCIES, (code) => `${code} · ${currencies.of(code)}`),
    time_zone: choices([...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])], (zone) =>
      zone.replaceAll('_', ' '),
    ),
  };
}

/** Phones are read by the shop's country, so a slip such as UK for GB would hide every duplicate. */
export function refuseUnknownCountry(code: string): void {
  if (!isSupportedCountry(code)) throw invalidField('country', { key: 'unknown_country' });
}
