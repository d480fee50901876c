import fc from 'fast-check';
import { getCountries, parsePhoneNumberFromString } from 'libphonenumber-js/min/es6';
import { expect, test } from 'vitest';
import { phoneKeys } from './phones';

test('a number that looks North American gets the key that the library gives it', () => {
  const phones = fc.stringMatching(/^(\+|\+1 |1-|\(|00 1)?\d{3}[ ).-]{0,2}\d{3}[ .-]?\d{3,5}$/);
  const countries = fc.oneof(fc.constantFrom('US', 'CA'), fc.constantFrom(...getCountries()));
  const agrees = (phone, country) => {
    const number = parsePhoneNumberFromString(phone, country);
    const key = number?.isPossible() ? number.number : phone.replace(/\D/g, '');
    expect(phoneKeys(phone, country).key).toBe(key);
  };
  fc.assert(fc.property(phones, countries, agrees), { seed: 1, numRuns: 3000 });
});

test.each([
  ['(202) 555-0143', 'US', '12025550143'],
  ['07911 123456', 'GB', '447911123456 07911123456'],
  ['+44 7911 123456', 'US', '447911123456 07911123456'],
  ['612 345 678', 'ES', '34612345678'],
])('%s in %s is searched as %s', (phone, country, spellings) => {
  expect(phoneKeys(phone, country).spellings).toBe(spellings);
});
