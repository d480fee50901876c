import { beforeAll, expect, test } from 'vitest';
import { addItem } from '../testing/records';
import { backendForSuite } from '../testing/suite';
import { startCount } from '../testing/supplies';

const backend = backendForSuite();
const RANGE = { name: 'Clear 1.50', sku: 'CL', price: 2500, sph_from: 4, sph_to: -4, cyl_to: -2 };
let owner;
const search = (q, more = '') => owner.ok.get(`/inventory-items?q=${encodeURIComponent(q)}${more}`);

beforeAll(async () => {
  owner = await backend.openShop();
  const answer = await owner.ok.post('/inventory-items/range', { ...RANGE, quantity: 2 });
  expect(answer).toEqual({ added: 297, skipped: 0 });
});

test.each(['-1.25 -0.50', '−1,25 / −0,5', 'clear 1.50 sph -125 cyl -050'])(
  'a search for %s has the exact power first',
  async (q) => {
    expect((await search(q)).items[0]).toMatchObject({
      name: 'Clear 1.50 SPH -1.25 CYL -0.50',
      sku: 'CL-125-050',
      sph: -1.25,
      cyl: -0.5,
      quantity: 2,
    });
  },
);

test('a search finds the other cylinder form, plano, and powers that are only in a name', async () => {
  expect((await search('-1.75 +0.50')).items[0]).toMatchObject({ sph: -1.25, cyl: -0.5 });
  expect((await search('plano -0.75')).items[0]).toMatchObject({ sph: 0, cyl: -0.75 });
  for (const name of ['Old -0.50 -9.25', 'Old -9.25 -0.50']) await addItem(owner, { name });
  expect((await search('-9.25 -0.50')).items[0].name).toBe('Old -9.25 -0.50');
});

test('a search by power pages in its own order', async () => {
  const whole = (await search('-1.25')).items;
  const first = await search('-1.25', '&limit=3');
  const rest = await search('-1.25', `&cursor=${first.next_cursor}`);
  expect([...first.items, ...rest.items]).toEqual(whole);
  expect(whole[0]).toMatchObject({ sph: -1.25, cyl: 0 });
});

test('a range is widened by adding it again, and a huge one is refused', async () => {
  const add = (fields) => owner.post('/inventory-items/range', { ...RANGE, ...fields });
  expect((await add({ sph_from: 4.5 })).body).toEqual({ added: 18, skipped: 297 });
  expect((await add({ sph_from: 30 })).body.fields.sph_to).toContain('600');
});

test('a made-to-order item is never reordered, received or counted', async () => {
  const shop = await backend.openShop();
  const item = await addItem(shop, { made_to_order: true, quantity: 0 });
  expect((await shop.ok.get('/reorder-list')).groups).toEqual([]);
  const lines = [{ item_id: item.id, qty: 1 }];
  const { id: supplier_id } = await shop.ok.post('/suppliers', { name: 'Lab' });
  const { path } = await startCount(shop);
  for (const answer of [
    await shop.post('/supplier-orders', { supplier_id, lines }),
    await shop.post('/stock-deliveries', { lines }),
    await shop.post(`${path}/scans`, lines[0]),
  ])
    expect(answer.body.code).toBe('made_to_order');

  const awaited = await addItem(shop, { quantity: 0 });
  await shop.ok.post('/supplier-orders', { supplier_id, lines: [{ item_id: awaited.id, qty: 1 }] });
  const change = await shop.patch(`/inventory-items/${awaited.id}`, { made_to_order: true });
  expect(change.status).toBe(409);
});
