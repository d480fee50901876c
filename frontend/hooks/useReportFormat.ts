import { decimalsOf } from '@optical-shop/domain/money';
import type { DayRange } from '@optical-shop/domain/reports';
import { calendarLocale } from '../services/language';
import { useLanguage } from './useLanguage';
import { useShopFormat, type ShopFormat } from './useShopFormat';

const DAY_STYLES = {
  weekday: { weekday: 'short' },
  day: { day: 'numeric', month: 'short' },
  month: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  spelledOut: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface ReportFormat extends ShopFormat {
  count: (count: number) => string;
  /** The values for a phrase such as "1,204 orders". */
  tally: (count: number) => { count: number; figure: string };
  /** 0.125 is 12.5%. */
  percent: (fraction: number) => string;
  /** A commission rate, with every decimal that it has. */
  rate: (percent: number) => string;
  /** An amount without decimals, as an axis shows it. */
  roundMoney: (amount: number) => string;
  /** How many minor units make a whole one. */
  wholeUnit: number;
  dayAs: (style: keyof typeof DAY_STYLES, day: string) => string;
  range: (range: DayRange) => string;
}

function extend(shop: ShopFormat, calendar: string): ReportFormat {
  const { locale, currency, day } = shop;
  const wholeUnit = 10 ** decimalsOf(currency);
  const counts = new Intl.NumberFormat(locale);
  const percents = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 1 });
  const wholes = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const days: Partial<Record<keyof typeof DAY_STYLES, Intl.DateTimeFormat>> = {};
  return {
    ...shop,
    wholeUnit,
    count: (count) => counts.format(count),
    tally: (count) => ({ count, figure: counts.format(count) }),
    percent: (fraction) => percents.format(fraction),
    rate: (percent) => `${counts.format(percent)}%`,
    roundMoney: (amount) => wholes.format(amount / wholeUnit),
    dayAs(style, plainDay) {
      days[style] ??= new Intl.DateTimeFormat(calendar, { ...DAY_STYLES[style], timeZone: 'UTC' });
      return days[style].format(new Date(plainDay));
    },
    range: ({ from, to }) => (from === to ? day(from) : `${day(from)} – ${day(to)}`),
  };
}

const formats = new WeakMap<ShopFormat, ReportFormat>();

/** The shop's formats, and the further ones that charts and tables need. */
export function useReportFormat(): ReportFormat {
  const shop = useShopFormat();
  const language = useLanguage();
  const format = formats.get(shop) ?? extend(shop, calendarLocale(language));
  formats.set(shop, format);
  return format;
}
