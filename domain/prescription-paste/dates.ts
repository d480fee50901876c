import { day } from '../fields';
import { fill, type Sheet } from './sheet';

const MONTHS = (
  'jan|ene feb|fev mar apr|abr|avr may|mai jun|juin jul|juil aug|ago|aou sep|set oct|okt|out nov ' +
  'dec|dic|dez'
).split(' ');
const MONTH = `(?:${MONTHS.join('|')})[a-z]*\\.?`;
const ISSUED =
  '(?:(?:exam|test|rx|issue) )?date(?: of (?:exam|examination|test|issue))?|dated|prescribed|issued' +
  '|fecha|recetada|prescrita|emitida|fait|datum|vom|ausgestellt|data';
const EXPIRES =
  '(?:expiry|expiration|exp\\.?) date|(?:date (?:of |d.))?expir[a-z]*|exp' +
  '|(?:valid|good) (?:until|till?|to|through|thru)|(?:fecha de )?(?:caducidad|vencimiento)|caduca' +
  '|vence|valid[ao] (?:hasta|ate)|valable jusqu.au|gultig bis|(?:data de )?validade';
const OTHER =
  'dob|d\\.o\\.b|born|date of birth|birth ?date|(?:fecha de )?nacimiento' +
  '|(?:next|last|recall|due|order|print)[a-z ]{0,12}date';

const DATE = new RegExp(
  `(\\b(?:(${OTHER})|(${EXPIRES})|(${ISSUED}))(?: (?:on|el|le|am|em))?[\\s:.]*|^|[^\\w+.,/-])` +
    `(\\d{4}-\\d\\d-\\d\\d|\\d\\d?([/.-])\\d\\d?\\6(?:\\d{4}|\\d\\d)` +
    `|\\d\\d?(?:st|nd|rd|th|er|\\.)?(?: de |[ -])${MONTH}(?: de |,? |-)\\d{4}|${MONTH} \\d\\d?(?:st|nd|rd|th)?,? \\d{4})(?!\\d)`,
  'g',
);

/** A date with no label that is older than this is somebody's birthday. */
const OLDEST_UNLABELLED = '2015';

/** Reads the dates, and gives the text back with spaces in their place. */
export function takeDates(sheet: Sheet, plain: string, dayFirst: boolean): string {
  let rest = plain;
  for (const match of plain.matchAll(DATE)) {
    const [whole, lead = '', other, expires, issued, written = ''] = match;
    const isLabelled = Boolean(other ?? expires ?? issued);
    // Without a label, 2/1/90 may as well be a sphere, a cylinder and an axis.
    if (!isLabelled && !/\d{4}/.test(written)) continue;
    const start = match.index + (isLabelled ? 0 : lead.length);
    const end = match.index + whole.length;
    const opensText =
      !isLabelled &&
      plain.slice(0, start).trim() === '' &&
      (/\d{4}/.exec(written)?.[0] ?? '') >= OLDEST_UNLABELLED;
    const read = (expires ?? issued ?? opensText) && readDay(sheet, written, dayFirst);
    if (!read || !fill(sheet, [expires ? 'expires_on' : 'date'], read))
      sheet.unreadDates.push({ start, end });
    else if (opensText) sheet.assumed.add('unlabelledDate');
    rest = rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end);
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
