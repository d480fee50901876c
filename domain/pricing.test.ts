import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumOf } from './money';
import { priceOrder } from './pricing';
import { baskets } from './testing/baskets';

const at = (tax_rate, ...prices) => prices.map((unit_price) => ({ qty: 1, unit_price, tax_rate }));
const onTop = (lines, discount = 0) => ({ lines, discount, prices_include_tax: false });
const included = (lines, discount = 0) => ({ lines, discount, prices_include_tax: true });

test.each([
  ['a half cent rounds up', onTop(at(10, 10075), 2000), { tax: 808, total: 8883 }],
  ['tax is rounded once, not by line', onTop(at(10, 1005, 1005, 1005)), { tax: 302, total: 3317 }],
  ['yen have no decimals', onTop(at(10, 12345)), { tax: 1235, total: 13580 }],
  ['8.01 including 20%', included(at(20, 801)), { lines: [{ net: 667, tax: 134 }] }],
  ['129.99 including 20%', included(at(20, 12999)), { lines: [{ net: 10832, tax: 2167 }] }],
  ['155.00 including 21%', included(at(21, 15500)), { total: 15500, tax: 2690 }],
  [
    'two rates, included',
    included([...at(22, 2890), ...at(10, 125)]),
    {
      total: 3015,
      taxes: [
        { rate: 10, tax: 11 },
        { rate: 22, tax: 521 },
      ],
    },
  ],
  [
    'two rates, included, less a discount',
    included([...at(5.5, 1000), ...at(20, 2000)], 300),
    {
      total: 2700,
      lines: [
        { net: 853, tax: 47 },
        { net: 1500, tax: 300 },
      ],
    },
  ],
  ['exempt glasses and sunglasses', onTop([...at(0, 43000), ...at(6, 27900)]), { tax: 1674 }],
  [
    'sixteen units less a discount',
    onTop([{ qty: 16, unit_price: 34835, tax_rate: 22 }], 22294),
    { total: 652781 },
  ],
  [
    'a line’s discount stays on its line',
    onTop([{ qty: 1, unit_price: 20000, discount: 10000, tax_rate: 0 }, ...at(0, 10000)]),
    { subtotal: 20000, lines: [{ line_total: 10000, net: 10000 }, { net: 10000 }] },
  ],
])('%s', (_, basket, expected) => {
  expect(priceOrder(basket)).toMatchObject(expected);
});

test('lines add up to rates, rates to the total, and each tax agrees with exact arithmetic', () => {
  fc.assert(
    fc.property(baskets, (basket) => {
      const { lines, taxes, subtotal, tax, total } = priceOrder(basket);
      const isIncluded = basket.prices_include_tax;
      expect(subtotal).toBe(sumOf(lines.map((line) => line.qty * line.unit_price - line.discount)));
      expect(total).toBe(subtotal - basket.discount + (isIncluded ? 0 : tax));
      expect(sumOf(taxes.map((at) => at.net + at.tax))).toBe(total);
      expect(sumOf(taxes.map((at) => at.tax))).toBe(tax);
      expect(Math.min(...lines.flatMap((line) => [line.net, line.tax]))).toBeGreaterThanOrEqual(0);

      for (const at of taxes) {
        const own = lines.filter(({ tax_rate }) => tax_rate === at.rate);
        expect(sumOf(own.map((line) => line.net))).toBe(at.net);
        expect(sumOf(own.map((line) => line.tax))).toBe(at.tax);
        const rate = BigInt(Math.round(at.rate * 1000));
        const top = BigInt(at.net + (isIncluded ? at.tax : 0)) * rate;
        const bottom = 100_000n + (isIncluded ? rate : 0n);
        expect(BigInt(at.tax)).toBe(top / bottom + (2n * (top % bottom) >= bottom ? 1n : 0n));
      }
    }),
    { seed: 3, numRuns: 1000 },
  );
});
