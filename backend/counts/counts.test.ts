import { beforeEach, expect, test } from 'vitest';
import { addItem, addOrder, lineOf, moveOrder, stockOf, upload } from '../testing/records';
import { beforeStep } from '../testing/steps';
import { backendForSuite, setClock } from '../testing/suite';
import { addSupplier, startCount } from '../testing/supplies';

const backend = backendForSuite();
let owner;
beforeEach(async () => {
  setClock('2027-03-10T12:00:00Z');
  owner = await backend.openShop({ time_zone: 'America/New_York' });
});
const sell = (item, qty) => addOrder(owner, { lines: [lineOf(item, qty)] });
const breakdown = (day) => owner.ok.get(`/reports/inventory/breakdown?from=${day}&to=${day}`);

test('stock 10, counted 9, then 2 are sold, then the count is finished', async () => {
  const item = await addItem(owner, { quantity: 10 });
  const count = await startCount(owner);
  await count.set(item, 9);
  await sell(item, 2);
  const lost = { items: 1, units: 1, value: 4000 };
  expect(await owner.ok.get(count.path)).toMatchObject({ status: 'open', lost });
  const rivals = await Promise.all([1, 2].map(() => owner.post(`${count.path}/finish`)));
  expect(rivals.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await stockOf(owner, item)).toBe(7);
  expect(await owner.ok.get(count.path)).toMatchObject({ status: 'finished', lost });
  expect((await owner.post(`${count.path}/scans`, { item_id: item.id })).status).toBe(409);
});

test('it stops at 0, and says where', async () => {
  const item = await addItem(owner, { quantity: 5 });
  const count = await startCount(owner);
  await count.set(item, 2);
  await sell(item, 4);
  const { stopped } = await count.finish();
  expect(stopped).toMatchObject([{ item_id: item.id, counted: 2, expected: 5, difference: -1 }]);
  expect(await stockOf(owner, item)).toBe(0);
});

test('scans from several people add up, and staff see no value', async () => {
  const [item, staff] = [await addItem(owner), await backend.addMember(owner.shop)];
  const count = await startCount(owner);
  await Promise.all(
    [owner, staff, owner, staff, staff, owner, staff].map((by) => count.scan(item, 1, by)),
  );
  await sell(item, 1);
  const line = await count.scan(item, -1, staff);
  expect(line).toMatchObject({ counted: 6, expected: 5, difference: 1, set_aside: 1 });
  for (const answer of [
    line,
    await staff.ok.get(count.path),
    await staff.ok.get(`${count.path}/items`),
  ])
    expect(JSON.stringify(answer)).not.toContain('value');
  expect((await staff.post(`${count.path}/scans`, { item_id: item.id, qty: -7 })).status).toBe(422);
  expect(await count.set(item, 4)).toMatchObject({ expected: 4, difference: 0 });
});

test('goods on pending and ready orders are set aside, and others are not', async () => {
  const item = await addItem(owner, { quantity: 20 });
  await sell(item, 1);
  await moveOrder(owner.ok, await sell(item, 2), 'ready');
  await moveOrder(owner.ok, await sell(item, 3), 'cancelled');
  await addOrder(owner, { lines: [lineOf(item, 4)], deliver_now: true });
  const { path } = await startCount(owner);
  const { items } = await owner.ok.get(`${path}/items?view=missing`);
  expect(items).toMatchObject([{ quantity: 13, set_aside: 3, counted: null }]);
});

test.each([
  [false, 5],
  [true, 0],
])(
  'uncounted_are_gone: %s spares what moved, and other categories',
  async (uncounted_are_gone, left) => {
    const [idle, moved] = [await addItem(owner), await addItem(owner)];
    const other = await addItem(owner, { category: 'solution' });
    const count = await startCount(owner, { category: 'frame' });
    await count.scan(idle);
    await owner.ok.delete(`${count.path}/items/${idle.id}`);
    await sell(moved, 1);
    const added = await addItem(owner);
    expect((await owner.put(`${count.path}/items/${other.id}`, { counted: 1 })).status).toBe(422);
    expect(await owner.ok.get(count.path)).toMatchObject({
      missing: 3,
      gone: { items: 1, value: 20_000 },
    });
    expect((await count.finish({ uncounted_are_gone })).lost.units).toBe(5 - left);
    const stocks = await Promise.all(
      [idle, moved, added, other].map((item) => stockOf(owner, item)),
    );
    expect(stocks).toEqual([left, 4, 5, 5]);
  },
);

test('an item is in one count at a time, and a discarded count changes nothing', async () => {
  const item = await addItem(owner);
  const frames = await startCount(owner, { category: 'frame' });
  await frames.set(item, 0);
  await startCount(owner, { category: 'lens' });
  for (const body of [{}, { category: 'frame' }])
    expect((await owner.post('/stock-counts', body)).status).toBe(409);
  await owner.ok.delete(frames.path);
  await (await startCount(owner, { category: 'frame' })).finish();
  expect(await stockOf(owner, item)).toBe(5);
});

test('an item counted again under another category is booked once', async () => {
  const item = await addItem(owner, { quantity: 5 });
  const frames = await startCount(owner, { category: 'frame' });
  const accessories = await startCount(owner, { category: 'accessory' });
  await frames.set(item, 3);
  await owner.ok.patch(`/inventory-items/${item.id}`, { category: 'accessory' });
  await accessories.set(item, 3);
  await frames.finish({ uncounted_are_gone: true });
  await accessories.finish();
  expect(await stockOf(owner, item)).toBe(3);
});

test('a count that was cut short is resumed, and books each item once', async () => {
  const rows = Array.from({ length: 600 }, (_, index) => `S${index},Case ${index},9,1,3`);
  await upload(owner.ok, 'items', ['sku,name,price,cost,quantity', ...rows].join('\n'));
  const count = await startCount(owner);
  beforeStep(backend.database, 2, () => Promise.reject(new Error('Cut')));
  const cut = await owner.post(`${count.path}/finish`, { uncounted_are_gone: true });
  expect(cut.status).toBe(500);
  const halfway = await owner.ok.get(count.path);
  expect([halfway.status, halfway.lost.items > 0, halfway.missing > 0]).toEqual([
    'finishing',
    true,
    true,
  ]);
  expect(halfway.unbooked).toBe(600 - halfway.lost.items);

  const answers = await Promise.all([1, 2].map(() => owner.ok.post(`${count.path}/resume`)));
  for (const answer of answers)
    expect(answer.lost).toEqual({ items: 600, units: 1800, value: 180_000 });
  expect((await breakdown('2027-03-10')).counts.lost_units).toBe(1800);
});

test('a sale between two steps of the booking is kept, and spares an uncounted item', async () => {
  const rows = Array.from({ length: 150 }, (_, index) => `S${index},Case ${index},9,1,3`);
  await upload(owner.ok, 'items', ['sku,name,price,cost,quantity', ...rows].join('\n'));
  const [counted, uncounted] = [await addItem(owner), await addItem(owner)];
  const count = await startCount(owner);
  await count.set(counted, 2);
  beforeStep(backend.database, 2, () =>
    addOrder(owner, { lines: [lineOf(counted, 4), lineOf(uncounted, 1)] }),
  );
  const finished = await count.finish({ uncounted_are_gone: true });
  expect(finished).toMatchObject({
    unbooked: 0,
    lost: { items: 151, units: 451 },
    stopped_items: 1,
  });
  expect([await stockOf(owner, counted), await stockOf(owner, uncounted)]).toEqual([0, 4]);
});

test('the report has losses and finds at the cost of their day, and sales by brand and supplier', async () => {
  const { id: supplier_id } = await addSupplier(owner, { name: 'Northgate' });
  const a = await addItem(owner, { brand: 'Ellwick', supplier_id });
  const b = await addItem(owner, { brand: 'ELLWICK', cost: 1000 });
  // Still the 10th in New York.
  setClock('2027-03-11T03:00:00Z');
  await sell(a, 2);
  await sell(b, 1);
  const count = await startCount(owner);
  await count.set(a, 1);
  await count.set(b, 5);
  await count.finish();
  await owner.ok.post('/stock-movements', { item_id: b.id, delta: -3, reason: 'adjustment' });
  await owner.ok.post(`/inventory-items/${a.id}/edits`, { delta: 1 });
  await owner.ok.patch(`/inventory-items/${b.id}`, { cost: 1 });

  expect(await breakdown('2027-03-10')).toEqual({
    counts: { lost_units: 2, lost_value: 8000, found_units: 1, found_value: 1000 },
    adjustments: { lost_units: 3, lost_value: 3000, found_units: 1, found_value: 4000 },
    brands: [
      { name: expect.stringMatching(/ellwick/i), units_sold: 3, sales: 30_000, margin: 21_000 },
    ],
    suppliers: [
      { name: 'Northgate', units_sold: 2, sales: 20_000, margin: 12_000 },
      { name: null, units_sold: 1, sales: 10_000, margin: 9000 },
    ],
  });
  expect((await breakdown('2027-03-11')).counts.lost_units).toBe(0);
  const csv = await owner.ok.get('/reports/inventory?from=2027-03-10&to=2027-03-10&format=csv');
  expect(csv).toMatch(/,reorder_level\r?\n.*,1\r?\n/);
});
