import { expect, test } from 'vitest';
import { addDays, dayIn, daysBetween } from './days';

test('the day is that of the time zone, also when the clocks change', () => {
  const lateEvening = new Date('2026-11-02T04:30:00Z');
  expect(dayIn('America/New_York', lateEvening)).toBe('2026-11-01');
  expect(dayIn('Pacific/Auckland', lateEvening)).toBe('2026-11-02');
});

test('days are counted by the calendar', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2026-03-30', '2026-03-28')).toBe(-2);
});
