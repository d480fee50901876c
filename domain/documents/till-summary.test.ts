import { expect, test } from 'vitest';
import { tillSummary } from './till-summary';

function blocksOf(refunded, difference) {
  const figures = { collected: 5000, refunded, net: 5000 - refunded };
  const closing = {
    ...{ ...figures, methods: [{ method: 'cash', ...figures }], difference },
    ...{ float: 0, expected: figures.net, counted: figures.net + difference },
    ...{ pieces: [], changes: [], changed_since: 0 },
  };
  return tillSummary({ language: 'en', shop: {}, day: String }, closing, '').blocks;
}

test.each([
  [0, [5000]],
  [1200, [5000, -1200, 3800]],
])('with %i refunded, a method has the figures %j', (refunded, amounts) => {
  const [{ columns, rows }] = blocksOf(refunded, 0);
  expect(rows).toEqual([['Cash', ...amounts.map((amount) => ({ amount }))]]);
  expect(columns).toHaveLength(amounts.length + 1);
});

test.each([
  [250, 'Over', 250],
  [-250, 'Short', 250],
  [0, 'Difference', 0],
])('a difference of %i reads "%s"', (difference, label, amount) => {
  expect(blocksOf(0, difference)[1].rows.at(-1)).toMatchObject({ label, amount });
});
