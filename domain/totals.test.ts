import { expect, test } from 'vitest';
import { settlement } from './totals';

test.each([
  ['pending', { paid: 50 }, 148, 0],
  ['cancelled', { paid: 50 }, 0, 50],
  ['cancelled', { paid: 50, refunded: 50 }, 0, 0],
  ['delivered', { paid: 198, returned: 99 }, 0, 99],
  ['delivered', { paid: 50, returned: 99 }, 49, 0],
])('a %s order of 198 with %o', (status, money, balance, refund_due) => {
  expect(settlement({ status, total: 198, returned: 0, refunded: 0, ...money })).toEqual({
    balance,
    refund_due,
  });
});
