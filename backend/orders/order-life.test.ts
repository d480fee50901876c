import { expect, test } from 'vitest';
import {
  addCustomer,
  addItem,
  addOrder,
  addPrescription,
  editOrder,
  lineOf,
  moveOrder,
  stockOf,
} from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const refusalOf = ({ status, body }) => [status, body.code];

test('stock follows every edit and comes back once', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner, { name: 'Aviator' });
  let order = await addOrder(owner, { lines: [lineOf(item, 2)] });
  const stock = [await stockOf(owner, item)];
  expect((await editOrder(owner, order, { lines: [lineOf(item, 6)] })).body.message).toBe(
    'Only 5 left of Aviator',
  );
  for (const qty of [5, 1]) {
    order = await editOrder(owner.ok, order, { lines: [lineOf(item, qty)] });
    stock.push(await stockOf(owner, item));
  }
  for (const status of [200, 409]) {
    expect((await moveOrder(owner, order, 'cancelled')).status).toBe(status);
    stock.push(await stockOf(owner, item));
  }
  expect(stock).toEqual([3, 0, 4, 5, 5]);
  const { items } = await owner.ok.get(`/stock-movements?item_id=${item.id}`);
  expect(items.map(({ reason, delta }) => `${reason} ${delta}`)).toEqual([
    'cancel 1',
    'return 4',
    'sale -3',
    'sale -2',
    'purchase 5',
  ]);
});

test('an order goes pending, ready, delivered, and no other way', async () => {
  const owner = await backend.openShop();
  const order = await addOrder(owner);
  expect(refusalOf(await moveOrder(owner, order, 'delivered'))).toEqual([409, 'invalid_status']);
  await moveOrder(owner.ok, order, 'ready');
  const delivered = await moveOrder(owner.ok, order, 'delivered');
  expect(delivered.status_events).toMatchObject([
    { to: 'ready', by_email: owner.email },
    { from: 'ready', to: 'delivered' },
  ]);
  expect((await moveOrder(owner, order, 'cancelled')).body).toMatchObject({
    code: 'invalid_status',
    message: 'This cannot be done: the order is delivered',
  });
  expect(refusalOf(await editOrder(owner, delivered))).toEqual([409, 'order_closed']);
});

test('of rival edits and rival cancellations, one wins', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner);
  const order = await addOrder(owner, { lines: [lineOf(item)] });
  const edits = await Promise.all(
    [2, 3, 4].map((qty) => editOrder(owner, order, { lines: [lineOf(item, qty)] })),
  );
  expect(edits.map(({ body }) => body.code).sort()).toEqual([
    'stale_version',
    'stale_version',
    undefined,
  ]);
  const cancellations = await Promise.all(
    [1, 2, 3].map(() => moveOrder(owner, order, 'cancelled')),
  );
  expect(cancellations.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(await stockOf(owner, item)).toBe(5);
});

test('later changes to the shop and the item do not rewrite an order, even through an edit', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner, { name: 'Aviator' });
  const order = await addOrder(owner, { lines: [lineOf(item, 2)], discount: 2000 });
  await owner.ok.patch('/shops/current', { tax_rate: 20 });
  await owner.ok.patch(`/inventory-items/${item.id}`, {
    price: 12000,
    name: 'Pilot',
    active: false,
  });
  const unchanged = {
    order_no: 'INV-000001',
    total: 19800,
    tax_rate: 10,
    lines: [{ description: 'Aviator', unit_price: 10000 }],
  };
  expect(await owner.ok.get(`/orders/${order.id}`)).toMatchObject(unchanged);
  expect(await editOrder(owner.ok, order, { lines: [lineOf(item, 2)] })).toMatchObject(unchanged);
});

test('the customer of an order does not change', async () => {
  const owner = await backend.openShop();
  const { body } = await editOrder(owner, await addOrder(owner), {
    customer_id: (await addCustomer(owner)).id,
  });
  expect(body.fields).toEqual({ customer_id: 'The customer of an order cannot change' });
});

test.each([
  [true, -2.25],
  [false, -1.25],
])('a corrected prescription waits for the answer (update: %s)', async (update, r_sph) => {
  const owner = await backend.openShop();
  const customer = await addCustomer(owner);
  const prescription = await addPrescription(owner, customer);
  const order = await addOrder(owner, {
    customer_id: customer.id,
    prescription_id: prescription.id,
  });
  await owner.ok.patch(`/prescriptions/${prescription.id}`, { r_sph: -2.25 });
  expect(await owner.ok.get(`/orders/${order.id}`)).toMatchObject({
    prescription_changed: true,
    prescription: { r_sph: -1.25 },
  });
  expect(await owner.ok.post(`/orders/${order.id}/prescription`, { update })).toMatchObject({
    prescription_changed: false,
    prescription: { r_sph },
  });
});

test('returns credit their share, never more than was sold, and exactly the total in the end', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner, { price: 1000 });
  const pending = await addOrder(owner);
  const order = await addOrder(owner, {
    lines: [lineOf(item, 3)],
    discount: 1,
    deliver_now: true,
    advance: { amount: 3299, method: 'cash' },
  });
  const giveBack = (client, { id, lines }, quantities, restock = true) =>
    client.post(`/orders/${id}/returns`, {
      lines: quantities.map((qty) => ({ line_id: lines[0].id, qty })),
      restock,
      reason: 'Scratched',
    });

  expect(refusalOf(await giveBack(owner, pending, [1]))).toEqual([409, 'invalid_status']);
  expect((await giveBack(await backend.addMember(owner.shop), order, [1])).status).toBe(403);
  expect(await giveBack(owner.ok, order, [1])).toMatchObject({
    total: 3299,
    returned: 1100,
    refund_due: 1100,
  });
  expect(refusalOf(await giveBack(owner, order, [2, 1]))).toEqual([409, 'exceeds_sold']);
  expect(await giveBack(owner.ok, order, [1, 1], false)).toMatchObject({
    returned: 3299,
    lines: [{ qty: 3, returned_qty: 3 }],
    returns: [
      { amount: 1100, restock: true },
      { amount: 2199, lines: [{ qty: 2 }] },
    ],
  });
  expect(await stockOf(owner, item)).toBe(3);
});
