import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  amountAsDecimal,
  amountForInput,
  decimalsOf,
  MAX_AMOUNT,
  readAmount,
  showAmount,
} from './money';

describe('reading what people type', () => {
  test.each([
    ['58.90', 'EUR', 'de-DE', 5890],
    ['58,90', 'EUR', 'de-DE', 5890],
    ['58,90', 'EUR', 'en-US', 5890],
    ['58,9', 'EUR', 'en-US', 5890],
    ['1,234.50', 'EUR', 'de-DE', 123450],
    ['1.234,50', 'EUR', 'en-US', 123450],
    ['1 234,50', 'EUR', 'fr-FR', 123450],
    ['1\u202f234,50\u00a0€', 'EUR', 'fr-FR', 123450],
    ["CHF 1'234.50", 'CHF', 'de-CH', 123450],
    ['€ 58.90', 'EUR', 'en-US', 5890],
    ['58.90 eur', 'EUR', 'en-US', 5890],
    ['R$ 5,00', 'BRL', 'pt-BR', 500],
    ['Rs. 1,23,456', 'INR', 'en-IN', 12345600],
    ['1,234', 'EUR', 'en-US', 123400],
    ['1.234', 'EUR', 'de-DE', 123400],
    ['1,234', 'KWD', 'de-DE', 1234],
    ['1.234.567', 'EUR', 'en-US', 123456700],
    ['.5', 'EUR', 'en-US', 50],
    ['58.', 'EUR', 'en-US', 5800],
    ['12.5000', 'EUR', 'en-US', 1250],
    ['12345.00', 'JPY', 'en-US', 12345],
    ['５８．９０', 'EUR', 'en-US', 5890],
    ['٥٨٫٩٠', 'EUR', 'en-US', 5890],
    ['५८.९०', 'INR', 'hi-IN', 5890],
    ['0', 'EUR', 'en-US', 0],
  ])('%s in %s on a %s device is %i', (text, currency, locale, units) => {
    expect(readAmount(text, currency, locale)).toEqual({ units });
  });

  test.each([
    ['1.234', 'EUR', 'too_many_decimals'],
    ['1.000', 'EUR', 'too_many_decimals'],
    ['0,125', 'EUR', 'too_many_decimals'],
    ['12.5', 'JPY', 'no_decimals'],
    ['-5', 'EUR', 'negative_amount'],
    ['12k', 'EUR', 'not_an_amount'],
    ['50¢', 'USD', 'not_an_amount'],
    ['1O', 'EUR', 'not_an_amount'],
    ['1e3', 'EUR', 'not_an_amount'],
    ['58 90', 'EUR', 'not_an_amount'],
    ['1,2,3', 'EUR', 'not_an_amount'],
    ['1.234.50', 'EUR', 'not_an_amount'],
    ['.', 'EUR', 'not_an_amount'],
    ['', 'EUR', 'required'],
    ['100000000000.01', 'EUR', 'amount_too_large'],
  ])('%s in %s is refused as %s', (text, currency, key) => {
    expect(readAmount(text, currency, 'en-US').problem.key).toBe(key);
  });

  test('without a locale, a lone mark before three digits is not guessed at', () => {
    expect(readAmount('1,234', 'EUR').problem.key).toBe('ambiguous_number');
  });

  test('a prefilled or shown amount reads back as itself', () => {
    const currencies = fc.constantFrom('EUR', 'USD', 'JPY', 'KWD', 'INR');
    const locales = fc.constantFrom('en-US', 'de-DE', 'es-ES', 'en-IN');
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MAX_AMOUNT }),
        currencies,
        locales,
        (units, currency, locale) => {
          expect(readAmount(amountForInput(units, currency, locale), currency, locale)).toEqual({
            units,
          });
          expect(readAmount(showAmount(units, currency, locale), currency, locale)).toEqual({
            units,
          });
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test('any text gives a whole amount or a reason', () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(..."0123456789., '€-"), maxLength: 60 }),
    );
    fc.assert(
      fc.property(texts, (text) => {
        const { units, problem } = readAmount(text, 'EUR', 'en-US');
        expect(problem !== undefined || (Number.isSafeInteger(units) && units >= 0)).toBe(true);
      }),
      { seed: 2, numRuns: 2000 },
    );
  });
});

test('decimals follow ISO 4217, where Intl does not', () => {
  expect(['PKR', 'IDR', 'JPY', 'KWD'].map(decimalsOf)).toEqual([2, 2, 0, 3]);
  expect(showAmount(150050, 'PKR', 'en-US')).toContain('1,500.50');
});

test('amounts are shown in their currency', () => {
  expect(showAmount(0, 'EUR', 'en-US')).toBe('€0.00');
  expect(showAmount(13580, 'JPY', 'en-US')).toBe('¥13,580');
  expect([amountAsDecimal(-5, 'EUR'), amountAsDecimal(1234, 'KWD')]).toEqual(['-0.05', '1.234']);
});
