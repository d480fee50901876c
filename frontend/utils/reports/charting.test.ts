import { addDays } from '@optical-shop/domain/days';
import fc from 'fast-check';
import { rangesUpTo } from '../day-ranges';
import { fitColumns } from './columns';
import { groupDays, periodFor } from './periods';
import { scaleFor } from './scale';

const daysFrom = (first, length) =>
  Array.from({ length }, (_, index) => ({ day: addDays(first, index) }));

test.each([
  [[19800], 100, [0, 5000, 10000, 15000, 20000]],
  [[1], 1, [0, 1]],
  [[9], 1, [0, 3, 6, 9]],
  [[40], 100, [0, 100]],
  [[-9900, 19800], 100, [-10000, 0, 10000, 20000]],
  [[-500], 100, [-600, -400, -200, 0]],
])('the axis for %j in units of %i is %j', (values, unit, ticks) => {
  expect(scaleFor(values, 4, unit).ticks).toEqual(ticks);
});

test('every bar fits an axis of a few whole ticks', () => {
  const amounts = fc.array(fc.integer({ min: -1e13, max: 1e13 }), { minLength: 1 });
  fc.assert(
    fc.property(amounts, fc.constantFrom(1, 100, 1000), (values, unit) => {
      const { ticks, percent } = scaleFor(values, 4, unit);
      expect(ticks.length).toBeLessThanOrEqual(6);
      expect(ticks.filter((tick) => tick % unit !== 0)).toEqual([]);
      expect(
        [0, ...values].filter((value) => !(percent(value) >= 0 && percent(value) <= 100)),
      ).toEqual([]);
    }),
    { seed: 5 },
  );
});

test('weeks start on Monday, and the first and last keep to the range', () => {
  const weeks = groupDays(daysFrom('2026-12-31', 13), 'week');
  expect(weeks.map(({ from, to }) => [from, to])).toEqual([
    ['2026-12-31', '2027-01-03'],
    ['2027-01-04', '2027-01-10'],
    ['2027-01-11', '2027-01-12'],
  ]);
});

test.each([1, 45, 46, 190, 191, 366, 1860, 1861, 3700])(
  '%i days make few bars and lose no day',
  (length) => {
    const days = daysFrom('2020-01-31', length);
    const groups = groupDays(days, periodFor(length));
    expect(groups.length).toBeLessThanOrEqual(63);
    expect(groups.flatMap(({ rows }) => rows)).toEqual(days);
  },
);

test('last month reaches over New Year and knows a leap day', () => {
  expect(rangesUpTo('2027-01-06').lastMonth).toEqual({ from: '2026-12-01', to: '2026-12-31' });
  expect(rangesUpTo('2028-03-31').lastMonth).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('a table stacks its figures only when they would not fit side by side', () => {
  const columns = [
    { heading: 'Orders', of: 'orders', show: String },
    { heading: 'Spend', of: 'spend', show: String },
  ];
  const onPhone = (spend, fontScale) =>
    fitColumns(columns, [{ orders: 3, spend }], 308, fontScale).stacked;
  expect(onPhone(198_000_000, 1)).toBe(false);
  expect(onPhone(198_000_000, 1.8)).toBe(true);
  expect(onPhone(1e20, 1)).toBe(true);
});
