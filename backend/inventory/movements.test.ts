import { expect, test } from 'vitest';
import { addItem, addOrder, lineOf, moveOrder, stockOf } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const adjust = (client, item, delta, fields = {}) =>
  client.post('/stock-movements', { item_id: item.id, delta, reason: 'adjustment', ...fields });
const deliver = (client, lines, headers = {}) =>
  client.post(
    '/stock-deliveries',
    { lines: lines.map(([{ id }, qty]) => ({ item_id: id, qty })), note: 'Box 7' },
    headers,
  );

test('the history explains the quantity, page by page', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner);
  const order = await addOrder(owner, { lines: [lineOf(item, 2)] });
  const adjusted = await adjust(owner, item, -1, { note: 'Scratched' });
  await moveOrder(owner, order, 'cancelled');

  const path = `/stock-movements?item_id=${item.id}&limit=2`;
  const first = await owner.ok.get(path);
  const second = await owner.ok.get(`${path}&cursor=${first.next_cursor}`);
  expect([...first.items, ...second.items]).toMatchObject([
    { reason: 'cancel', delta: 2, quantity_after: 4, order_id: order.id },
    { reason: 'adjustment', delta: -1, quantity_after: 2, note: 'Scratched' },
    { reason: 'sale', delta: -2, quantity_after: 3, order_no: 'INV-000001' },
    { reason: 'purchase', delta: 5, quantity_after: 5, created_by_email: owner.email },
  ]);
  expect(adjusted.body).toEqual(first.items[1]);
  expect(await stockOf(owner, item)).toBe(4);
});

test('an adjustment is not zero, not a sale, and keeps the stock within its limits', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner, { name: 'Case' });
  expect((await adjust(owner, item, 0)).body.fields).toHaveProperty('delta');
  expect((await adjust(owner, item, 1, { reason: 'sale' })).body.fields).toHaveProperty('reason');
  expect((await adjust(owner, item, 1_000_000)).body.fields.delta).toContain('at most 1000000');
  expect(await adjust(owner, item, -6)).toMatchObject({
    status: 409,
    body: { code: 'insufficient_stock', message: 'Only 5 left of Case' },
  });
  expect(await stockOf(owner, item)).toBe(5);
});

test('sixteen rival adjustments take five units and no more', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner);
  const answers = await Promise.all(Array.from({ length: 16 }, () => adjust(owner, item, -1)));
  const saved = answers.filter(({ status }) => status === 201);
  expect(saved.map(({ body }) => body.quantity_after).sort()).toEqual([0, 1, 2, 3, 4]);
});

test('a delivery adds up its lines and counts once when sent twice', async () => {
  const owner = await backend.openShop();
  const [frame, lens] = [await addItem(owner), await addItem(owner, { quantity: 0 })];
  const lines = [frame, lens, frame].map((item, at) => [item, at + 1]);
  const key = { 'idempotency-key': 'one-delivery' };
  expect((await deliver(owner, lines, key)).body.items).toHaveLength(2);
  expect((await deliver(owner, lines, key)).status).toBe(201);
  expect([await stockOf(owner, frame), await stockOf(owner, lens)]).toEqual([9, 2]);
  const { items } = await owner.ok.get(`/stock-movements?item_id=${lens.id}`);
  expect(items).toMatchObject([{ reason: 'purchase', delta: 2, note: 'Box 7' }]);
});

test('a delivery with one bad line changes nothing', async () => {
  const owner = await backend.openShop();
  const [ours, theirs] = [await addItem(owner), await addItem(await backend.openShop())];
  const lines = [ours, theirs].map((item) => [item, 1]);
  expect((await deliver(owner, lines)).status).toBe(404);
  expect(await stockOf(owner, ours)).toBe(5);
});
