import fc from 'fast-check';
import { expect, test } from 'vitest';
import { creditForAmount, creditForReturn, creditTotal } from './credits';
import { priceOrder, taxesOf } from './pricing';
import { baskets } from './testing/baskets';

function sold(basket) {
  const order = priceOrder(basket);
  const unreturned = { returned_qty: 0, returned_net: 0, returned_tax: 0 };
  const lines = order.lines.map((line, index) => ({ id: String(index), ...unreturned, ...line }));
  function take(credits) {
    for (const { line_id, qty, net, tax } of credits) {
      lines[line_id].returned_qty += qty;
      lines[line_id].returned_net += net;
      lines[line_id].returned_tax += tax;
    }
    return creditTotal(credits);
  }
  return {
    ...order,
    lines,
    giveBack: (index, qty = 1) =>
      take(creditForReturn(lines, (id) => (id === String(index) ? qty : 0))),
    credit: (amount) => take(creditForAmount(lines, amount)),
  };
}
const untaxed = (discount, ...lines) =>
  sold({ lines: lines.map((line) => ({ qty: 1, tax_rate: 0, ...line })), discount });

test('a discount on one line does not lower the credit for another', () => {
  const order = untaxed(0, { unit_price: 20000, discount: 10000 }, { unit_price: 10000 });
  expect(order.giveBack(1)).toBe(10000);
});

test('each line comes back less its share of the order’s discount', () => {
  const order = untaxed(7000, { unit_price: 30000 }, { unit_price: 15000 }, { unit_price: 10000 });
  expect([0, 1, 2].map((index) => order.giveBack(index))).toEqual([26182, 13091, 8727]);
});

test('a return after a credit gives back only what remains, rounded once', () => {
  const order = sold({ lines: [{ qty: 3, unit_price: 1000, tax_rate: 20 }], discount: 0 });
  order.credit(500);
  expect(order.lines[0]).toMatchObject({ returned_net: 417, returned_tax: 83 });
  expect(order.giveBack(0)).toBe(1033);
  expect(order.lines[0].returned_tax).toBe(83 + 172);
});

test.each([1, -1])('the last return settles %i cent that an older return left', (cent) => {
  const order = untaxed(0, { unit_price: 500 }, { unit_price: 300 });
  Object.assign(order.lines[0], { returned_qty: 1, returned_net: 500, returned_tax: -cent });
  expect(order.giveBack(1)).toBe(300 + cent);
});

test('returning everything in any order, with credits between, gives back the total and the tax', () => {
  fc.assert(
    fc.property(baskets, fc.infiniteStream(fc.maxSafeNat()), (basket, dice) => {
      const below = (limit) => dice.next().value % limit;
      const order = sold(basket);
      let remaining = order.total;
      for (let held = order.lines; held.length > 0;) {
        if (remaining > 0 && below(3) === 0) {
          const amount = 1 + below(remaining);
          expect(order.credit(amount)).toBe(amount);
          remaining -= amount;
        }
        const line = held[below(held.length)];
        const left = line.qty - line.returned_qty;
        remaining -= order.giveBack(line.id, left - below(Math.min(left, 3)));
        const rests = order.lines.flatMap((at) => [
          at.net - at.returned_net,
          at.tax - at.returned_tax,
        ]);
        expect(Math.min(remaining, ...rests)).toBeGreaterThanOrEqual(0);
        held = held.filter(({ qty, returned_qty }) => returned_qty < qty);
      }
      expect(remaining).toBe(0);
      const back = order.lines.map((at) => ({ ...at, net: at.returned_net, tax: at.returned_tax }));
      expect(taxesOf(back)).toEqual(order.taxes);
    }),
    { seed: 4, numRuns: 500 },
  );
});
