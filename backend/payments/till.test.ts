import { expect, test } from 'vitest';
import { addOrder, addWalkIn, moveOrder } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();
const cash = (amount) => ({ amount, method: 'cash' });
const close = (client, body) => client.ok.post('/till-closings', { float: 10000, ...body });

test('a short till is accepted, keeps its figures, and shows what changed since', async () => {
  setClock('2027-03-01T12:00:00Z');
  const owner = await backend.openShop();
  const staff = await backend.addMember(owner.shop);
  const lines = [{ description: 'Glasses', qty: 1, unit_price: 60000 }];
  const order = await addOrder(staff, {
    lines,
    advances: [cash(40000), { amount: 9000, method: 'card' }],
  });
  const cancelled = await addOrder(staff, { advance: cash(6000) });
  await moveOrder(staff, cancelled, 'cancelled');
  await staff.ok.post(`/orders/${cancelled.id}/refunds`, cash(6000));
  expect((await staff.ok.get('/payments/takings')).closing).toBeNull();
  expect(await close(staff, { counted: 49500 })).toMatchObject({
    expected: 50000,
    difference: -500,
  });

  await staff.ok.post('/cash-movements', { amount: -500, reason: 'Stamps' });
  await staff.ok.post(`/payments/${order.payments[1].id}/void`, { reason: 'Declined' });
  expect((await staff.ok.get('/payments/takings')).closing).toMatchObject({
    expected: 50000,
    collected: 55000,
    changed_since: -500,
    changes: [{ method: 'card', amount: -9000 }],
  });
  await close(staff, { counted: 49500 });
  expect(await staff.ok.get('/payments/takings')).toMatchObject({
    closing: { expected: 49500, difference: 0, changed_since: 0 },
    earlier_closings: [{ difference: -500 }],
  });

  setClock('2027-03-02T12:00:00Z');
  expect(await staff.ok.get('/payments/takings')).toMatchObject({
    closing: null,
    last_float: 10000,
  });
  await close(staff, { counted: 10200 });
  expect(await owner.ok.get('/till-closings?from=2027-03-01&to=2027-03-31')).toMatchObject({
    difference: 200,
    items: [
      { day: '2027-03-02', counts: 1 },
      { day: '2027-03-01', counts: 2, difference: 0 },
    ],
  });
});

test('cash put in counts until it is voided, and notes must add up to the count', async () => {
  const owner = await backend.openShop();
  const { id } = await owner.ok.post('/cash-movements', { amount: 2000, reason: 'Change' });
  const pieces = [{ value: 2000, count: 6 }];
  expect(await close(owner, { counted: 12000, pieces })).toMatchObject({ difference: 0, pieces });
  await owner.ok.post(`/cash-movements/${id}/void`, { reason: 'Entered twice' });
  expect((await owner.ok.get('/payments/takings')).closing.changed_since).toBe(-2000);
  for (const [path, body] of [
    ['/cash-movements', { amount: 0, reason: 'Nothing' }],
    ['/till-closings', { float: 0, counted: 1, pieces }],
    ['/till-closings', { float: 0, counted: 0, day: '2199-01-01' }],
  ])
    expect((await owner.post(path, body)).status).toBe(422);
});

test('the takings page their entries, and their sums cover the day', async () => {
  const owner = await backend.openShop();
  const sales = [await addWalkIn(owner), await addWalkIn(owner), await addWalkIn(owner)];
  const first = await owner.ok.get('/payments/takings?limit=2');
  const rest = await owner.ok.get(`/payments/takings?limit=2&cursor=${first.next_cursor}`);
  expect([first.net, rest.next_cursor]).toEqual([6600, null]);
  expect([...first.entries, ...rest.entries].map((entry) => entry.order_id)).toEqual(
    sales.map(({ id }) => id).reverse(),
  );
});

test('the shop’s own name for a method is on the invoice and in the export', async () => {
  const owner = await backend.openShop();
  await owner.ok.patch('/shops/current', { transfer_name: 'Bizum' });
  const order = await addOrder(owner, { advance: { amount: 100, method: 'transfer' } });
  expect(await owner.ok.get(`/orders/${order.id}/invoice.csv`)).toContain('Payment,Bizum');
  expect(await owner.ok.get('/exports/payments')).toContain('Bizum');
});
