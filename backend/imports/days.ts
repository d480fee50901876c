import { addDays } from '@optical-shop/domain/days';
import { foldText } from '@optical-shop/domain/folding';
import type { ImportQuery } from '@optical-shop/domain/imports';
import type { Problem } from '@optical-shop/domain/messages';

export type DateOrder = NonNullable<ImportQuery['date_order']>;

const MONTHS = [
  'jan ene',
  'feb',
  'mar',
  'apr abr',
  'may',
  'jun',
  'jul',
  'aug ago',
  'sep set',
  'oct',
  'nov',
  'dec dic',
];
const TIME_OF_DAY = /(?:t|,? )\d{1,2}:\d{2}.*$/;
const FILLERS =
  /\b(?:de|del|of|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?)\b|(?<=\d)(?:st|nd|rd|th)\b/g;
const YEAR_LAST = /^(\d{1,2})([/.-] ?)(\d{1,2})\2(\d{2}|\d{4})\.?$/;
const OLDEST_AGE = 110;

const bare = (text: string): string => foldText(text.slice(0, 60)).replace(TIME_OF_DAY, '');

/** The order that a date such as 25/12/1980 proves its file to have. */
export function orderShownBy(text: string): DateOrder | undefined {
  const [, first, , second] = YEAR_LAST.exec(bare(text)) ?? [];
  if (Number(first) > 12 === Number(second) > 12) return undefined;
  return Number(first) > 12 ? 'day_first' : 'month_first';
}

interface DayHabits {
  order: DateOrder | undefined;
  today: string;
  /** Only a birth can lie in the last century. */
  isBirth: boolean;
}

/** A date in any usual spelling as YYYY-MM-DD. The field's schema checks that it exists. */
export function readDay(text: string, habits: DayHabits): string | Problem {
  const spelled = bare(text);
  // A date cell that lost its format shows Excel's count of days.
  if (/^\d{5}$/.test(spelled)) return addDays('1899-12-30', Number(spelled));
  const parts =
    /^(\d{4})(\d\d)(\d\d)$/.exec(spelled)?.slice(1) ??
    partsOf(spelled, habits.order ?? orderShownBy(text));
  if (parts === 'ambiguous') return { key: 'ambiguous_date', values: { text } };
  const [year = '', month = '', day = ''] = parts;
  if (![year, month, day].every((part) => /^\d{1,4}$/.test(part)))
    return { key: 'unreadable_value', values: { text } };

  const dayIn = (fullYear: string): string =>
    `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (year.length !== 2) return dayIn(year);
  if (!habits.isBirth) return dayIn(`20${year}`);
  if (dayIn(`20${year}`) > habits.today) return dayIn(`19${year}`);
  const couldLive = Number(habits.today.slice(0, 4)) - Number(`19${year}`) <= OLDEST_AGE;
  return couldLive ? { key: 'ambiguous_century', values: { text } } : dayIn(`20${year}`);
}

/** Year, month and day. */
function partsOf(
  spelled: string,
  order: DateOrder | undefined,
): (string | undefined)[] | 'ambiguous' {
  const [, first, mark, second, year] = YEAR_LAST.exec(spelled) ?? [];
  if (mark) {
    // Nobody writes the month first with points.
    const isSettled =
      order !== undefined || mark.startsWith('.') || Number(first) === Number(second);
    if (!isSettled) return 'ambiguous';
    return order === 'month_first' ? [year, first, second] : [year, second, first];
  }
  const tokens = spelled.replace(FILLERS, ' ').match(/\d+|[a-z]{3,}/g) ?? [];
  if (tokens.length !== 3) return [];
  const name = tokens.find((token) => /[a-z]/.test(token));
  if (!name) return tokens[0]?.length === 4 ? tokens : [];
  const month = MONTHS.findIndex((names) => names.split(' ').includes(name.slice(0, 3))) + 1;
  const [one, two] = tokens.filter((token) => token !== name);
  if (month === 0) return [];
  return one?.length === 4 ? [one, String(month), two] : [two, String(month), one];
}
