import { describe, expect, test } from 'vitest';
import {
  addCustomer,
  addDoctor,
  addItem,
  addOrder,
  addPrescription,
  lineOf,
  orderBody,
  stockOf,
} from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const service = (unit_price, qty = 1) => ({ description: 'Fitting', qty, unit_price });

test('an order is numbered and totalled, takes its stock and its advance, and reads back the same', async () => {
  const owner = await backend.openShop();
  const [item, customer, doctor] = [
    await addItem(owner),
    await addCustomer(owner),
    await addDoctor(owner),
  ];
  const prescription = await addPrescription(owner, customer);
  const order = await addOrder(owner, {
    customer_id: customer.id,
    doctor_id: doctor.id,
    prescription_id: prescription.id,
    lines: [lineOf(item, 2)],
    discount: 2000,
    advance: { amount: 5000, method: 'card' },
  });

  expect(order).toMatchObject({
    order_no: 'INV-000001',
    status: 'pending',
    subtotal: 20000,
    tax: 1800,
    total: 19800,
    paid: 5000,
    balance: 14800,
    customer_name: customer.name,
    doctor_name: doctor.name,
    prescription: { r_sph: -1.25 },
    status_events: [],
    lines: [{ description: item.name, line_total: 20000 }],
    payments: [{ amount: 5000, method: 'card' }],
  });
  expect(await owner.ok.get(`/orders/${order.id}`)).toEqual(order);
  expect(JSON.stringify(order)).not.toMatch(/cost|commission/);
  expect(await stockOf(owner, item)).toBe(3);
});

test.each([
  ['EUR', [service(10075)], 2000, 808, 8883],
  ['EUR', [service(1005), service(1005), service(1005)], 0, 302, 3317],
  ['JPY', [service(12345)], 0, 1235, 13580],
])('tax in %s is rounded half up, once', async (currency, lines, discount, tax, total) => {
  expect(await addOrder(await backend.openShop({ currency }), { lines, discount })).toMatchObject({
    tax,
    total,
  });
});

test('"Sell now" writes both moves', async () => {
  const owner = await backend.openShop();
  const order = await addOrder(owner, { deliver_now: true });
  expect(order.status_events.map(({ from, to }) => [from, to])).toEqual([
    ['pending', 'ready'],
    ['ready', 'delivered'],
  ]);
  expect(order).toMatchObject({ status: 'delivered', completed_at: order.created_at });
  expect(await owner.ok.get(`/orders/${order.id}`)).toEqual(order);
});

test('lines of one item are added up, and a refused order leaves no trace', async () => {
  const owner = await backend.openShop();
  const [plenty, scarce] = [
    await addItem(owner),
    await addItem(owner, { name: 'Case', quantity: 1 }),
  ];
  const refused = await owner.post(
    '/orders',
    await orderBody(owner, { lines: [lineOf(plenty), lineOf(scarce), lineOf(scarce)] }),
  );
  expect(refused).toMatchObject({
    status: 409,
    body: { code: 'insufficient_stock', message: 'Only 1 left of Case' },
  });
  expect(await stockOf(owner, plenty)).toBe(5);
  expect((await addOrder(owner)).order_no).toBe('INV-000001');
});

test.each([
  ['lines', { lines: [] }],
  ['lines', { lines: Array(201).fill(service(1)) }],
  ['lines', { lines: [service(10 ** 13, 999)] }],
  ['lines.0.qty', { lines: [service(1, 1000)] }],
  ['lines.0.unit_price', { lines: [service(10.5)] }],
  ['lines.0.description', { lines: [{ qty: 1, unit_price: 1 }] }],
  ['discount', { discount: 18001 }],
  ['advance.amount', { advance: { amount: 19801, method: 'cash' } }],
  ['due_date', { due_date: '2027-02-30' }],
  ['notes', { notes: 'a\0b' }],
])('a bad %s is refused on its field', async (field, fields) => {
  const owner = await backend.openShop();
  const { status, body } = await owner.post('/orders', await orderBody(owner, fields));
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});

test('inactive records and another customer’s prescription stay off an order', async () => {
  const owner = await backend.openShop();
  const [item, doctor, customer] = [
    await addItem(owner),
    await addDoctor(owner),
    await addCustomer(owner),
  ];
  const prescription = await addPrescription(owner, customer);
  for (const path of [
    `/inventory-items/${item.id}`,
    `/doctors/${doctor.id}`,
    `/customers/${customer.id}`,
  ]) {
    await owner.ok.patch(path, { active: false });
  }
  for (const fields of [
    { lines: [lineOf(item)] },
    { doctor_id: doctor.id },
    { customer_id: customer.id },
    { prescription_id: prescription.id },
  ]) {
    expect((await owner.post('/orders', await orderBody(owner, fields))).status).toBe(422);
  }
});

test('a remake is linked both ways, and its free line is not the price suggested next', async () => {
  const owner = await backend.openShop();
  const first = await addOrder(owner, {
    lines: [{ description: 'Progressive 1.67', qty: 2, unit_price: 21000 }],
  });
  const remake = await addOrder(owner, {
    customer_id: first.customer_id,
    lines: [{ description: 'Progressive 1.67', qty: 2, unit_price: 0 }],
    remake: { order_id: first.id, reason: 'Wrong height' },
  });
  expect(remake.remake).toEqual({
    pair: null,
    order_id: first.id,
    order_no: 'INV-000001',
    reason: 'Wrong height',
  });
  expect((await owner.ok.get(`/orders/${first.id}`)).remade_as).toEqual([
    { id: remake.id, order_no: 'INV-000002' },
  ]);
  expect((await owner.ok.get('/services?q=PROG')).items).toEqual([
    { description: 'Progressive 1.67', unit_price: 21000, tax_rate_id: null },
  ]);
});

describe('rival tills', () => {
  test('20 orders saved at once get 20 consecutive numbers', async () => {
    const owner = await backend.openShop({ next_invoice_no: 999_991 });
    const body = await orderBody(owner);
    const orders = await Promise.all(
      Array.from({ length: 20 }, () => owner.ok.post('/orders', body)),
    );
    const expected = Array.from({ length: 20 }, (_, index) => `INV-${999_991 + index}`);
    expect(orders.map(({ order_no }) => order_no).sort()).toEqual(expected.sort());
  });

  test('the last unit is sold once', async () => {
    const owner = await backend.openShop();
    const body = await orderBody(owner, {
      lines: [lineOf(await addItem(owner, { name: 'Aviator', quantity: 1 }))],
    });
    const answers = await Promise.all([owner.post('/orders', body), owner.post('/orders', body)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(answers.find(({ status }) => status === 409).body.message).toBe(
      'Only 0 left of Aviator',
    );
  });
});

describe('a save that is sent again', () => {
  const key = { 'idempotency-key': 'draft-1' };

  test('gets the first answer, with one order, one advance and one sale', async () => {
    const owner = await backend.openShop();
    const item = await addItem(owner);
    const body = await orderBody(owner, {
      lines: [lineOf(item, 2)],
      advance: { amount: 5000, method: 'cash' },
    });
    const answers = await Promise.all([1, 2, 3].map(() => owner.post('/orders', body, key)));
    for (const answer of answers)
      expect([answer.status, answer.body]).toEqual([201, answers[0].body]);
    expect((await owner.ok.get('/orders')).items).toMatchObject([{ paid: 5000 }]);
    expect(await stockOf(owner, item)).toBe(3);
  });

  test('with other values is refused, and names the order that exists', async () => {
    const owner = await backend.openShop();
    const body = await orderBody(owner);
    const first = await owner.ok.post('/orders', body, key);
    expect(await owner.post('/orders', { ...body, discount: 1 }, key)).toMatchObject({
      status: 422,
      body: { code: 'idempotency_mismatch', details: { existing_id: first.id } },
    });
  });

  test('is new after a refusal, and for another user', async () => {
    const owner = await backend.openShop();
    const body = await orderBody(owner);
    expect((await owner.post('/orders', { ...body, discount: 99999 }, key)).status).toBe(422);
    expect((await owner.ok.post('/orders', body, key)).order_no).toBe('INV-000001');
    const staff = await backend.addMember(owner.shop);
    expect((await staff.ok.post('/orders', body, key)).order_no).toBe('INV-000002');
  });
});
