import { expect, test } from 'vitest';
import { addItem } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();

test('an edit changes the fields and the quantity together, or neither', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner, { sku: 'A', quantity: 5 });
  await addItem(owner, { sku: 'B' });
  const path = `/inventory-items/${item.id}`;
  const refusals = [
    [{ price: 1, delta: -6 }, 'insufficient_stock'],
    [{ sku: 'B', delta: 1 }, 'duplicate_sku'],
  ];
  for (const [edit, code] of refusals)
    expect((await owner.post(`${path}/edits`, edit)).body.code).toBe(code);
  const tooMany = await owner.post(`${path}/edits`, { price: 1, delta: 1_000_000 });
  expect(Object.keys(tooMany.body.fields)).toEqual(['quantity']);
  expect(await owner.ok.get(path)).toEqual(item);

  expect(await owner.ok.post(`${path}/edits`, { price: 1, delta: -2 })).toMatchObject({
    price: 1,
    quantity: 3,
  });
  const { items } = await owner.ok.get(`/stock-movements?item_id=${item.id}`);
  expect(items).toMatchObject([{ delta: -2, reason: 'adjustment' }, { delta: 5 }]);
});
