import { UNDATED } from '@optical-shop/domain/days';
import { say, type Language } from '@optical-shop/domain/messages';
import { showAmount } from '@optical-shop/domain/money';
import { useShop } from '../context/account';
import { calendarLocale, deviceLocale } from '../services/language';
import { useLanguage } from './useLanguage';
import { useTimeZone } from './useTimeZone';
import { useToday } from './useToday';

export interface ShopFormat {
  money: (amount: number) => string;
  day: (day: string) => string;
  /** For a sentence about a prescription's day, which has another wording when there is none. */
  dated: (day: string) => { day: string; context?: 'undated' };
  instant: (instant: string) => string;
  today: () => string;
  currency: string;
  /** How this device writes figures. */
  locale: string;
}

function buildFormat(
  currency: string,
  timeZone: string | undefined,
  language: Language,
  today: string,
): ShopFormat {
  const locale = deviceLocale();
  const date = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const time = { hour: 'numeric', minute: '2-digit' } as const;
  // A plain day is parsed as midnight UTC, so it is shown in UTC and never shifts.
  const days = new Intl.DateTimeFormat(calendarLocale(language), { ...date, timeZone: 'UTC' });
  const instants = new Intl.DateTimeFormat(calendarLocale(language), {
    ...date,
    ...time,
    timeZone,
  });
  const day = (shown: string): string =>
    shown === UNDATED ? say(language, 'no_date') : days.format(new Date(shown));
  return {
    money: (amount) => showAmount(amount, currency, locale),
    day,
    dated: (shown) => ({ day: day(shown), context: shown === UNDATED ? 'undated' : undefined }),
    instant: (instant) => instants.format(new Date(instant)),
    today: () => today,
    currency,
    locale,
  };
}

// Every row of a list asks for these, and Intl's formats are slow to build.
const formats = new Map<string, ShopFormat>();

function formatFor(...settings: Parameters<typeof buildFormat>): ShopFormat {
  const format = formats.get(settings.join()) ?? buildFormat(...settings);
  formats.set(settings.join(), format);
  return format;
}

export function useShopFormat(): ShopFormat {
  const { currency } = useShop();
  const zone = useTimeZone();
  return formatFor(currency, zone, useLanguage(), useToday(zone));
}
