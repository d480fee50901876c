import { addDays, dayIn } from '@optical-shop/domain/days';
import type { Chance } from './chance';

export interface Moment {
  daysAgo: number;
  day: string;
  ms: number;
  instant: string;
}

export interface Calendar {
  timeZone: string;
  /** The start of the shop's first day. */
  opening: Moment;
  /** `hour` runs from 0 at opening time to 1 at closing. A day still to come has no moment. */
  momentOn(daysAgo: number, hour: number): Moment | null;
}

const HISTORY_DAYS = 5 * 365;
const RECENT_DAYS = 12;

/** Five years up to now, in this machine's time zone, so that the shop's today is the reader's. */
export function sampleCalendar(now: Date): Calendar {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const today = dayIn(timeZone, now);
  const days = Array.from({ length: HISTORY_DAYS + 1 }, (_, daysAgo) => {
    const day = addDays(today, -daysAgo);
    const at = (time: string): number => new Date(`${day}T${time}`).getTime();
    const closes = Math.min(at('18:30'), now.getTime());
    return { day, opens: Math.min(at('09:00'), (at('00:00') + closes) / 2), closes };
  });
  function momentOn(daysAgo: number, hour: number): Moment | null {
    const open = days[daysAgo];
    if (!open) return null;
    const ms = Math.floor(open.opens + hour * (open.closes - open.opens));
    return { daysAgo, day: open.day, ms, instant: new Date(ms).toISOString() };
  }
  return { timeZone, momentOn, opening: momentOn(HISTORY_DAYS, 0) as Moment };
}

/** When each order is taken, oldest first. Trade grows, and even a small shop has work in hand. */
export function* orderMoments(
  calendar: Calendar,
  chance: Chance,
  count: number,
): Generator<Moment> {
  const recent = Math.min(30, Math.ceil(count / 4));
  const ages = Float64Array.from({ length: count }, (_, index) =>
    index < recent
      ? (index * RECENT_DAYS) / recent + chance.fraction() * 0.3
      : HISTORY_DAYS * (1 - chance.fraction() ** 0.85),
  );
  for (const age of ages.sort().reverse()) {
    yield calendar.momentOn(Math.floor(age), 1 - (age % 1)) as Moment;
  }
}
