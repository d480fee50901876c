import type { Problem } from './messages';

export type DecimalMark = '.' | ',';

/** A typed figure as a whole count of its smallest unit, or why it could not be read. */
export type Reading =
  { units: number; problem?: undefined } | { units?: undefined; problem: Problem };

const LONGEST_FIGURE = 40;
const GROUPED = /^(?:\d*|[1-9]\d{0,2}(?:([., '’])\d{2,3})(?:\1\d{2,3})*)$/;
const LONE_MARK = /^[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * Reads `58.90`, `58,90`, `1,234.50` or `1.234,50` into units of 10^-decimals.
 * Only a lone mark before three digits needs `mark` to tell decimals from thousands.
 */
export function readDecimal(text: string, decimals: number, mark?: DecimalMark): Reading {
  const figure = latinDigits(text.normalize('NFKC')).trim();
  if (figure === '') return { problem: { key: 'required' } };
  if (/^[-−–(]/.test(figure)) return { problem: { key: 'negative_amount' } };
  if (figure.length > LONGEST_FIGURE || !/\d/.test(figure)) return unreadable;

  const loneMark = LONE_MARK.exec(figure)?.[1];
  if (loneMark && !mark) return { problem: { key: 'ambiguous_number', values: { text: figure } } };
  const [whole, fraction] = loneMark && loneMark !== mark ? [figure, ''] : splitAtMark(figure);
  if (!isWellGrouped(whole) || !/^\d*$/.test(fraction)) return unreadable;

  // Spare zeros lose nothing, except in `1.000`, which may have been meant as a thousand.
  const places = loneMark ? fraction : fraction.replace(/0+$/, '');
  if (places.length > decimals) {
    return {
      problem: { key: decimals ? 'too_many_decimals' : 'no_decimals', values: { decimals } },
    };
  }
  const units = Number(whole.replace(/\D/g, '') + places.padEnd(decimals, '0'));
  return Number.isSafeInteger(units) ? { units } : { problem: { key: 'amount_too_large' } };
}

const unreadable: Reading = { problem: { key: 'not_an_amount' } };

/** The last point or comma is the decimal mark, unless it repeats and so groups thousands. */
function splitAtMark(figure: string): [whole: string, fraction: string] {
  const at = Math.max(figure.lastIndexOf('.'), figure.lastIndexOf(','));
  if (at < 0 || figure.indexOf(figure.charAt(at)) < at) return [figure, ''];
  return [figure.slice(0, at), figure.slice(at + 1)];
}

/** Groups of two are the Indian style (1,23,456); the last group always has three digits. */
function isWellGrouped(whole: string): boolean {
  return GROUPED.test(whole) && !/\D\d{2}$/.test(whole);
}

/** Arabic, Persian, Devanagari and Bengali keypads type digits of their own. */
export function latinDigits(text: string): string {
  if (!/[٠-৯]/.test(text)) return text;
  return text
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[०-९০-৯]/g, (digit) => String((digit.charCodeAt(0) % 16) - 6))
    .replace(/٫/g, '.');
}
