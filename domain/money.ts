import { data as currencies } from 'currency-codes';
import { readDecimal, type DecimalMark, type Reading } from './decimals';

/** The most that any amount may be, in minor units. */
export const MAX_AMOUNT = 10 ** 13;

// ISO 4217 rather than Intl, which gives no decimals to PKR, IDR and others that have two.
const DECIMALS = new Map(currencies.map(({ code, digits }) => [code, digits]));
// The Caribbean guilder is newer than the package's copy of the list.
DECIMALS.set('XCG', 2);

export const CURRENCIES: readonly string[] = [...DECIMALS.keys()];

export function isCurrency(code: string): boolean {
  return DECIMALS.has(code);
}

export function decimalsOf(currency: string): number {
  const decimals = DECIMALS.get(currency);
  if (decimals === undefined) throw new RangeError(`Unknown currency ${currency}`);
  return decimals;
}

/** amount × part / whole, rounded half up (away from zero), with no floating point on the way. */
export function share(amount: number, part: number, whole: number): number {
  if (whole === 0) return 0;
  const product = BigInt(amount) * BigInt(part);
  const half = (product < 0n ? -1n : 1n) * BigInt(whole);
  return Number((2n * product + half) / (2n * BigInt(whole)));
}

/** A percentage of up to three decimals, taken of an amount and rounded once. */
export function percentOf(amount: number, percent: number): number {
  return share(amount, Math.round(percent * 1000), 100_000);
}

export function sumOf(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/** Parts in proportion to `weights`. Rounding the running sum makes them add up to the amount. */
export function shareOut(amount: number, weights: readonly number[]): number[] {
  if (amount === 0) return weights.map(() => 0);
  const whole = sumOf(weights);
  let [running, given] = [0, 0];
  return weights.map((weight) => {
    const before = given;
    running += weight;
    given = share(amount, running, whole);
    return given - before;
  });
}

const SIGN = String.raw`(?:[A-Z]{0,3}\p{Sc}|kr\.?|zł|kč|ft|lei|rs\.?|rp|rm|r|s?fr\.?|s/\.?|円|元)`;

/** Reads an amount as people type it. Without a locale, a lone `1,234` is refused as ambiguous. */
export function readAmount(text: string, currency: string, locale?: string): Reading {
  const sign = `(?:${currency}|${SIGN})`;
  // 50¢ is not fifty of anything that a shop counts in.
  const figure = text.trim().replace(new RegExp(`^${sign}|(?![A-Z]*[¢￠]$)${sign}$`, 'giu'), '');
  const mark = locale === undefined ? undefined : decimalMarkOf(locale);
  const reading = readDecimal(figure, decimalsOf(currency), mark);
  const tooLarge = reading.problem === undefined && reading.units > MAX_AMOUNT;
  return tooLarge ? { problem: { key: 'amount_too_large' } } : reading;
}

const decimalMarks: Partial<Record<string, DecimalMark>> = {};

export function decimalMarkOf(locale: string): DecimalMark {
  return (decimalMarks[locale] ??= (1.5).toLocaleString(locale).includes(',') ? ',' : '.');
}

/** A decimal point and no grouping, as CSV files hold amounts. */
export function amountAsDecimal(amount: number, currency: string): string {
  const decimals = decimalsOf(currency);
  const digits = String(Math.abs(amount)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  const fraction = decimals > 0 ? `.${digits.slice(point)}` : '';
  return `${amount < 0 ? '-' : ''}${digits.slice(0, point)}${fraction}`;
}

/** What a field is filled with: `readAmount` in the same locale gives the amount back. */
export function amountForInput(amount: number, currency: string, locale: string): string {
  return amountAsDecimal(amount, currency).replace('.', decimalMarkOf(locale));
}

const formats = new Map<string, Intl.NumberFormat>();

export function showAmount(amount: number, currency: string, locale: string): string {
  const key = `${currency} ${locale}`;
  let format = formats.get(key);
  if (!format) {
    const decimals = decimalsOf(currency);
    format = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    formats.set(key, format);
  }
  // Hermes formats numbers only; a decimal of up to 15 digits survives the conversion exactly.
  return format.format(Number(amountAsDecimal(amount, currency)));
}
