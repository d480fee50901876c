import { day } from '../fields';
import { fill, type Sheet } from './sheet';

const MONTHS = 'jan|ene feb mar apr|abr may jun jul aug|ago sep oct nov dec|dic'.split(' ');
const MONTH = `(?:${MONTHS.join('|')})[a-z]*\\.?`;
const ISSUED =
  '(?:(?:exam|test|rx|issue) )?date|dated|prescribed|issued|fecha|recetada|prescrita|emitida';
const EXPIRES =
  '(?:expiry|expiration|exp\\.?) date|expir[a-z]*|exp|valid (?:until|to|through)|(?:fecha de )?(?:caducidad|vencimiento)|caduca|vence|valida hasta';
const BORN = 'dob|d\\.o\\.b|born|date of birth|birth ?date|(?:fecha de )?nacimiento';

const DATE = new RegExp(
  `(?:\\b(?:(${BORN})|(${EXPIRES})|(${ISSUED}))(?: on| el)?[\\s:.]*|^|(?<![\\w+.,/-]))` +
    `(\\d{4}-\\d\\d-\\d\\d|\\d\\d?([/.-])\\d\\d?\\5(?:\\d{4}|\\d\\d)` +
    `|\\d\\d?(?:st|nd|rd|th)?(?: de |[ -])${MONTH}(?: de |,? |-)\\d{4}|${MONTH} \\d\\d?(?:st|nd|rd|th)?,? \\d{4})(?!\\d)`,
  'g',
);

/** Reads the dates, and gives the text back with spaces in their place. */
export function takeDates(sheet: Sheet, plain: string, dayFirst: boolean): string {
  let rest = plain;
  for (const match of plain.matchAll(DATE)) {
    const [whole, born, expires, issued, written = ''] = match;
    // Without a label, 2/1/90 may as well be a sphere, a cylinder and an axis.
    if (!born && !expires && !issued && !/\d{4}/.test(written)) continue;
    const span = { start: match.index, end: match.index + whole.length };
    const read = born ? undefined : readDay(sheet, written, dayFirst);
    if (!read || !fill(sheet, [expires ? 'expires_on' : 'date'], read)) sheet.unread.push(span);
    rest = rest.slice(0, span.start) + ' '.repeat(whole.length) + rest.slice(span.end);
  }
  return rest;
}

function readDay(sheet: Sheet, written: string, dayFirst: boolean): string | undefined {
  const [first = 0, second = 0, third = 0] = written.match(/\d+/g)?.map(Number) ?? [];
  const named = MONTHS.findIndex((names) => new RegExp(`\\b(?:${names})`).test(written)) + 1;
  if (named > 0) return realDay(second, named, first);
  if (first > 31) return realDay(first, second, third);

  const year = third < 100 ? 2000 + third : third;
  const [european, american] = [realDay(year, second, first), realDay(year, first, second)];
  if (!european || !american || european === american) return european ?? american;
  sheet.assumed.add('dayOrder');
  return dayFirst ? european : american;
}

function realDay(...parts: [year: number, month: number, day: number]): string | undefined {
  return day.safeParse(parts.map((part) => String(part).padStart(2, '0')).join('-')).data;
}
