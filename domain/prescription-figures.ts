import { latinDigits } from './decimals';
import type { FigureKind } from './prescription-entry';

/** Always a sign and two decimals: −1.25, +0.50. Zero has no sign to show. */
export function showPower(power: number): string {
  const sign = power < 0 ? '−' : power > 0 ? '+' : '';
  return sign + Math.abs(power).toFixed(2);
}

export function showAxis(axis: number): string {
  return String(axis).padStart(3, '0');
}

export function showFigure(kind: FigureKind, value: number): string {
  if (kind === 'axis') return showAxis(value);
  if (kind === 'prism') return value.toFixed(2);
  if (kind === 'bc' || kind === 'dia') return value.toFixed(2).replace(/0$/, '');
  return kind === 'pd' || kind === 'eye_pd' ? String(value) : showPower(value);
}

/** One kind of digit, dash and space, in lower case. */
export function plainNotation(text: string): string {
  return latinDigits(text.replace(/º/g, '°').normalize('NFKC'))
    .replace(/[‐-―−﹣]/g, '-')
    .toLowerCase();
}

const ZERO_WORDS = /^[+-]?(?:pl|plan[oa]?|neutro|ds|sph|esf|∞)\.?$/;
const FIGURE = /^([+-]?) ?(\d+[.,]?\d*|[.,]\d+) ?(?:d[sc]?|°|δ|∆|mm)?$/;

/**
 * Reads a figure as opticians type it, or gives NaN. `pl` and `DS` are zero, a comma is a decimal
 * point, and a power without one is in hundredths when it must be: -125, 050, 75.
 */
export function readFigure(kind: FigureKind, typed: string): number {
  const text = plainNotation(typed).trim();
  if ((kind === 'sph' || kind === 'cyl') && ZERO_WORDS.test(text)) return 0;
  const [, sign, digits] =
    FIGURE.exec(kind === 'axis' ? text.replace(/^[x×@]\s*/, '') : text) ?? [];
  if (digits === undefined) return NaN;

  const size = Number(digits.replace(',', '.')) / impliedDivisor(kind, digits);
  return sign === '-' && size !== 0 ? -size : size;
}

function impliedDivisor(kind: FigureKind, digits: string): number {
  if (kind === 'axis') return 1;
  if (kind === 'bc') return /^[5-9]\d\d?$/.test(digits) ? 10 ** (digits.length - 1) : 1;
  if (kind === 'pd' || kind === 'eye_pd' || kind === 'dia') return /^\d{3}$/.test(digits) ? 10 : 1;
  // 25 could be a sphere of 25 D, but a quarter is a thousand times likelier.
  return /^(?:\d{3,}|25|50|75)$/.test(digits) ? 100 : 1;
}
