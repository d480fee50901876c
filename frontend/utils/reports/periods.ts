import { addDays } from '@optical-shop/domain/days';
import type { DayRange } from '@optical-shop/domain/reports';

export type Period = 'day' | 'week' | 'month' | 'year';

/** The shortest period that keeps a chart of this many days to about sixty bars. */
export function periodFor(days: number): Period {
  if (days <= 45) return 'day';
  if (days <= 190) return 'week';
  return days <= 1860 ? 'month' : 'year';
}

const PERIOD_OF: Record<Period, (day: string) => string> = {
  day: (day) => day,
  week: (day) => addDays(day, -((new Date(day).getUTCDay() + 6) % 7)),
  month: (day) => day.slice(0, 7),
  year: (day) => day.slice(0, 4),
};

/** Splits consecutive days by period. Weeks start on Monday; the first and last may be partial. */
export function groupDays<Row extends { day: string }>(
  rows: readonly Row[],
  period: Period,
): (DayRange & { rows: Row[] })[] {
  const groups = new Map<string, DayRange & { rows: Row[] }>();
  for (const row of rows) {
    const key = PERIOD_OF[period](row.day);
    const group = groups.get(key) ?? { from: row.day, to: row.day, rows: [] };
    group.to = row.day;
    group.rows.push(row);
    groups.set(key, group);
  }
  return [...groups.values()];
}
