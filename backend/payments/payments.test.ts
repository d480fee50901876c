import { expect, test } from 'vitest';
import { addOrder, editOrder, moveOrder } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();
const pay = (client, order, amount, fields = {}, headers = {}) =>
  client.post(`/orders/${order.id}/payments`, { amount, method: 'cash', ...fields }, headers);
const refund = (client, order, amount) =>
  client.post(`/orders/${order.id}/refunds`, { amount, method: 'cash' });
const voidLast = (client, order) =>
  client.post(`/payments/${order.payments.at(-1).id}/void`, { reason: 'Mistyped' });

test('an order leaves the outstanding list when paid, and takes no more', async () => {
  const owner = await backend.openShop();
  const later = await addOrder(owner, { due_date: '2130-02-01', deliver_now: true });
  const order = await addOrder(owner, { advance: { amount: 5000, method: 'card' } });
  await moveOrder(owner.ok, await addOrder(owner), 'cancelled');
  expect(await owner.ok.get('/payments/outstanding')).toMatchObject({
    items: [{ id: order.id }, { id: later.id }],
    count: 2,
    total: 34600,
  });

  expect(await pay(owner.ok, order, 14800)).toMatchObject({ paid: 19800, balance: 0 });
  expect((await owner.ok.get('/payments/outstanding')).items).toMatchObject([{ id: later.id }]);
  expect(await pay(owner, order, 100)).toMatchObject({
    status: 409,
    body: { code: 'exceeds_balance' },
  });
});

test('a payment tapped twice counts once', async () => {
  const owner = await backend.openShop();
  const order = await addOrder(owner);
  await Promise.all([1, 2].map(() => pay(owner.ok, order, 5000, {}, { 'idempotency-key': 'tap' })));
  expect(await owner.ok.get(`/orders/${order.id}`)).toMatchObject({
    balance: 14800,
    payments: [{ amount: 5000 }],
  });
});

test('of 16 rivals for one balance, one pays it', async () => {
  const owner = await backend.openShop();
  const order = await addOrder(owner);
  const answers = await Promise.all(Array.from({ length: 16 }, () => pay(owner, order, 19800)));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(15).fill(409)]);
});

test('"today" is the shop’s, and a payment cannot be dated after it', async () => {
  setClock('2027-03-10T12:00:00Z');
  const owner = await backend.openShop({ time_zone: 'Pacific/Auckland' });
  const order = await addOrder(owner);
  expect((await pay(owner.ok, order, 100)).payments[0].paid_at).toBe('2027-03-11');
  expect((await pay(owner, order, 100, { paid_at: '2027-03-12' })).body.fields).toHaveProperty(
    'paid_at',
  );
});

test('staff void their own payments on the day, and the owner any, once', async () => {
  setClock('2027-03-01T12:00:00Z');
  const owner = await backend.openShop();
  const staff = await backend.addMember(owner.shop);
  const order = await addOrder(owner);
  setClock('2027-03-10T12:00:00Z');
  expect((await voidLast(staff, await pay(owner.ok, order, 100))).status).toBe(403);
  const voided = await voidLast(
    staff.ok,
    await pay(staff.ok, order, 200, { paid_at: '2027-03-01' }),
  );
  expect(voided).toMatchObject({
    paid: 100,
    payments: [{ voided_at: null }, { void_reason: 'Mistyped' }],
  });

  const yesterdays = await pay(staff.ok, order, 300);
  setClock('2027-03-11T08:00:00Z');
  expect((await voidLast(staff, yesterdays)).status).toBe(403);
  expect((await voidLast(owner.ok, yesterdays)).paid).toBe(100);
  expect((await voidLast(owner, yesterdays)).status).toBe(409);
});

test('a cheaper swap and a cancellation show a refund due until it is settled', async () => {
  const owner = await backend.openShop();
  const order = await addOrder(owner, { advance: { amount: 19800, method: 'cash' } });
  const cheaper = await editOrder(owner.ok, order, {
    lines: [{ description: 'Lenses', qty: 1, unit_price: 10000 }],
  });
  expect(cheaper).toMatchObject({ total: 11000, balance: 0, refund_due: 8800 });
  expect((await refund(owner, order, 8801)).body.code).toBe('exceeds_refund_due');
  expect((await refund(owner.ok, order, 8800)).refund_due).toBe(0);
  expect((await voidLast(owner, order)).body.code).toBe('already_refunded');

  expect((await moveOrder(owner.ok, order, 'cancelled')).refund_due).toBe(11000);
  expect((await pay(owner, order, 1)).body.code).toBe('order_closed');
  expect(await owner.ok.get('/payments/refunds-due')).toMatchObject({ count: 1, total: 11000 });
  await refund(owner.ok, order, 11000);
  expect(await owner.ok.get('/payments/refunds-due')).toMatchObject({ items: [], total: 0 });
});

test('takings add up a day by method, less refunds and voids', async () => {
  const owner = await backend.openShop();
  const order = await addOrder(owner, { advance: { amount: 5000, method: 'cash' } });
  await pay(owner.ok, order, 3000, { method: 'card' });
  await pay(owner.ok, order, 700, { paid_at: '2024-05-05' });
  await voidLast(owner.ok, await pay(owner.ok, order, 999));
  await moveOrder(owner.ok, order, 'cancelled');
  await refund(owner.ok, order, 2000);

  const takings = await owner.ok.get('/payments/takings');
  expect(takings).toMatchObject({ collected: 8000, refunded: 2000, net: 6000 });
  expect(takings.methods.map(({ net }) => net)).toEqual([3000, 3000, 0, 0]);
  expect(takings.entries.map(({ amount }) => amount)).toEqual([2000, 999, 3000, 5000]);
  expect((await owner.ok.get('/payments/takings?day=2024-05-05')).net).toBe(700);
});
