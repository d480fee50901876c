import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

export function currencyOfCountry(country: string): string | undefined {
  return (countryToCurrency as Partial<Record<string, string>>)[country];
}

/** A new shop's defaults. A browser names no currency, and its region may be no country (es-419). */
export function deviceRegion(): { country: string; currency: string; time_zone: string } {
  const { regionCode, currencyCode } = getLocales()[0];
  const usual = currencyOfCountry(regionCode ?? '');
  return {
    country: (usual && regionCode) ?? '',
    currency: currencyCode ?? usual ?? '',
    time_zone: getCalendars()[0].timeZone ?? '',
  };
}
