import { expect, test } from 'vitest';
import { addGlasses, addLens, bothEyes, labStep } from '../testing/glasses';
import { addOrder, editOrder, giveBack, lineOf, moveOrder, stockOf } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const refusalOf = ({ status, body }) => [status, body.code];
const toOrder = (owner) => addLens(owner, { made_to_order: true, quantity: 0 });
const marginOf = async (owner, { day }) =>
  (await owner.ok.get(`/reports/inventory?from=${day}&to=${day}`)).margin;

test('a made-to-order item is never short or low, and writes no movement', async () => {
  const owner = await backend.openShop();
  const lens = await toOrder(owner);
  const order = await addGlasses(owner, { lines: bothEyes(lens) });
  expect(await marginOf(owner, order)).toBe(2 * (5000 - 2000));
  await moveOrder(
    owner.ok,
    await editOrder(owner.ok, order, { lines: [lineOf(lens, 9)] }),
    'cancelled',
  );
  expect((await owner.ok.get(`/stock-movements?item_id=${lens.id}`)).items).toEqual([]);
  expect((await owner.ok.get('/inventory-items?low_stock=true')).items).toEqual([]);
  const delivery = { lines: [{ item_id: lens.id, qty: 1 }] };
  expect(refusalOf(await owner.post('/stock-deliveries', delivery))).toEqual([
    409,
    'made_to_order',
  ]);
  expect(refusalOf(await owner.delete(`/inventory-items/${lens.id}`))).toEqual([409, 'has_orders']);
});

test('its cost stays spent when it is returned, or cancelled after its pair was sent', async () => {
  const owner = await backend.openShop();
  const lines = bothEyes(await toOrder(owner));
  const unsent = await moveOrder(owner.ok, await addGlasses(owner, { lines }), 'cancelled');
  expect(await marginOf(owner, unsent)).toBe(0);

  const sent = await addGlasses(owner, { lines });
  await labStep(owner.ok, sent, { sent_on: sent.day });
  await moveOrder(owner.ok, sent, 'cancelled');
  expect(await marginOf(owner, sent)).toBe(-4000);

  await giveBack(owner.ok, await addGlasses(owner, { lines, deliver_now: true }));
  expect(await marginOf(owner, sent)).toBe(-4000 + 5000 - 4000);
});

test('only an item with no stock can become one, and an open order then puts none back', async () => {
  const owner = await backend.openShop();
  const lens = await addLens(owner, { quantity: 1 });
  const become = (made_to_order) => owner.patch(`/inventory-items/${lens.id}`, { made_to_order });
  expect(refusalOf(await become(true))).toEqual([409, 'has_stock']);
  const [stocked] = [await addOrder(owner, { lines: [lineOf(lens)] }), await become(true)];
  const ordered = await addOrder(owner, { lines: [lineOf(lens)] });
  await moveOrder(owner.ok, stocked, 'cancelled');
  await become(false);
  await moveOrder(owner.ok, ordered, 'cancelled');
  expect(await stockOf(owner, lens)).toBe(0);
  const withStock = { sku: 'P', name: 'Progressive', price: 1, made_to_order: true, quantity: 1 };
  expect((await owner.post('/inventory-items', withStock)).status).toBe(422);
});

test('stock lenses are found by an eye’s powers, in either cylinder form', async () => {
  const owner = await backend.openShop();
  const powers = {
    A: [-1.25, -0.5],
    B: [-1.75, 0.5],
    C: [-0.5, -1.25],
    D: [-1.25],
    E: [1.25],
    F: [],
  };
  for (const [name, [sph, cyl]] of Object.entries(powers)) await addLens(owner, { name, sph, cyl });
  const found = async (query) =>
    (await owner.ok.get(`/inventory-items?${query}`)).items.map(({ name }) => name);
  expect(await found('sph=-1.25&cyl=-0.5')).toEqual(['A', 'B']);
  expect(await found('sph=-1.25')).toEqual(['D']);
  expect(await found('sph=0&cyl=0')).toEqual([]);
});
