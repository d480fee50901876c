import { addDays } from '@optical-shop/domain/days';
import type { DayRange } from '@optical-shop/domain/reports';

export const RANGE_SHORTCUTS = ['today', 'week', 'month', 'lastMonth', 'year'] as const;

export function rangesUpTo(today: string): Record<(typeof RANGE_SHORTCUTS)[number], DayRange> {
  const firstOfMonth = (within: string): string => `${within.slice(0, 7)}-01`;
  const endOfLastMonth = addDays(firstOfMonth(today), -1);
  return {
    today: { from: today, to: today },
    week: { from: addDays(today, -6), to: today },
    month: { from: firstOfMonth(today), to: today },
    lastMonth: { from: firstOfMonth(endOfLastMonth), to: endOfLastMonth },
    year: { from: `${today.slice(0, 4)}-01-01`, to: today },
  };
}
