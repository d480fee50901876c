import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumOf } from './money';
import { netLineTotals, orderTotals, returnedCredit, settlement } from './totals';

const at = (...prices) => prices.map((unit_price) => ({ qty: 1, unit_price }));

test.each([
  ['a half cent rounds up', at(10075), 2000, { tax: 808, total: 8883 }],
  ['tax is rounded once, not by line', at(1005, 1005, 1005), 0, { tax: 302, total: 3317 }],
  ['yen have no decimals', at(12345), 0, { tax: 1235, total: 13580 }],
])('%s', (_, lines, discount, expected) => {
  expect(orderTotals(lines, discount, 10)).toMatchObject(expected);
});

const orders = fc
  .record({
    lines: fc.array(
      fc.record({ qty: fc.integer({ min: 1, max: 999 }), unit_price: fc.nat(500_000_000) }),
      { minLength: 1, maxLength: 10 },
    ),
    discountSeed: fc.maxSafeNat(),
    thousandths: fc.nat(100_000),
  })
  .map(({ lines, discountSeed, thousandths }) => {
    const subtotal = lines.reduce(
      (sum, line) => sum + BigInt(line.qty) * BigInt(line.unit_price),
      0n,
    );
    const discount = BigInt(discountSeed) % (subtotal + 1n);
    return {
      lines,
      subtotal,
      discount,
      thousandths,
      totals: orderTotals(lines, Number(discount), thousandths / 1000),
    };
  });

test('totals agree with exact arithmetic', () => {
  fc.assert(
    fc.property(orders, ({ subtotal, discount, thousandths, totals }) => {
      const exact = (subtotal - discount) * BigInt(thousandths);
      const tax = exact / 100_000n + (exact % 100_000n >= 50_000n ? 1n : 0n);
      expect([totals.subtotal, totals.tax, totals.total].map(BigInt)).toEqual([
        subtotal,
        tax,
        subtotal - discount + tax,
      ]);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('the discount is shared out whole, and returning everything credits the total', () => {
  fc.assert(
    fc.property(orders, ({ lines, totals }) => {
      const nets = netLineTotals(lines, totals);
      expect(sumOf(nets)).toBe(totals.subtotal - totals.discount);
      expect(Math.min(...nets)).toBeGreaterThanOrEqual(0);
      expect(
        returnedCredit(
          totals,
          lines.map((line) => ({ ...line, returned_qty: line.qty })),
        ),
      ).toBe(totals.total);
    }),
    { seed: 4, numRuns: 500 },
  );
});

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
