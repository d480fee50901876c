import { expect, test } from 'vitest';
import { addItem, addOrder, addTaxRate, editOrder, lineOf } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const termsOf = ({ lines }) => lines.map(({ discount, tax_rate }) => [discount, tax_rate]);

test('an edit keeps the line discounts and chosen rates that it does not mention', async () => {
  const owner = await backend.openShop();
  const [item, rate] = [await addItem(owner), await addTaxRate(owner)];
  const [one, two] = [lineOf(item), lineOf(item, 2)];
  const fitting = { description: 'Fitting', qty: 1, unit_price: 2000 };
  const taken = await addOrder(owner, {
    lines: [{ ...one, discount: 3000 }, two, { ...fitting, tax_rate_id: rate.id }],
  });

  const same = await editOrder(owner.ok, taken, { lines: [one, two, fitting], notes: 'Rush' });
  expect(same.total).toBe(31800);

  const moved = await editOrder(owner.ok, same, { lines: [fitting, lineOf(item, 3), one] });
  expect(termsOf(moved)).toEqual([
    [0, 5],
    [0, 10],
    [3000, 10],
  ]);

  const cleared = await editOrder(owner.ok, moved, {
    lines: [
      { ...one, discount: 0 },
      { ...fitting, tax_rate_id: null },
    ],
  });
  expect(cleared.total).toBe(13200);
});

test('a price below the discount that its line keeps is refused', async () => {
  const owner = await backend.openShop();
  const line = { description: 'Fitting', qty: 1, unit_price: 5000 };
  const taken = await addOrder(owner, { lines: [{ ...line, discount: 3000 }] });
  const { status, body } = await editOrder(owner, taken, {
    lines: [{ ...line, unit_price: 2000 }],
  });
  expect([status, Object.keys(body.fields)]).toEqual([422, ['lines.0.discount']]);
});
