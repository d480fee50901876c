import { expect, test } from 'vitest';
import { addItem, addOrder, lineOf } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();

test('a brand of hundreds of frames finds its orders, be they few or thousands of lines', async () => {
  const owner = await backend.openShop();
  const add = (name, category = 'frame') =>
    addItem(owner, { name, category, brand: 'Corvane', quantity: 5000 });
  const frames = [];
  for (let model = 100; model < 420; model++) frames.push(await add(`Model ${model}`));
  const sell = async (...items) =>
    (await addOrder(owner, { lines: items.map((item) => lineOf(item, 1)) })).id;
  const found = async () => (await owner.ok.get('/orders?q=corvane')).items.map(({ id }) => id);
  expect(await found()).toEqual([]);

  const sold = [await sell(frames[0]), await sell(frames.at(-1))];
  await sell(await add('Case', 'accessory'), await addItem(owner, { category: 'frame' }));
  expect(await found()).toEqual(sold.toReversed());

  for (let order = 0; order < 16; order++) sold.push(await sell(...frames.slice(60, 260)));
  expect(await found()).toEqual(sold.toReversed());
});
