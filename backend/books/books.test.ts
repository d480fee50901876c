import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { addCustomer, addDoctor, addItem, addOrder, addTaxRate } from '../testing/records';
import { editOrder, giveBack, giveCredit, lineOf, moveOrder, stockOf } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();
const [DECEMBER, JANUARY] = ['2026-12-15', '2027-01-05'];
const on = (day) => setClock(`${day}T12:00:00Z`);
const read = (owner, name, from, to = from) =>
  owner.ok.get(`/reports/${name}?from=${from}&to=${to}`);
const salesBook = async (owner, from, to = from) =>
  parse(await owner.ok.get(`/exports/sales-book?from=${from}&to=${to}`), { bom: true }).map((row) =>
    row.join(),
  );
const service = (unit_price, more) => ({
  description: `At ${unit_price}`,
  qty: 1,
  unit_price,
  ...more,
});
const undo = (owner, kind, { id }) => owner.post(`/${kind}/${id}/undo`, { reason: 'A slip' });
const refusal = ({ status, body }) => [status, body.code];

test('a return gets a credit note, and takes its tax out of the period', async () => {
  const owner = await backend.openShop({ tax_rate: 20 });
  const order = await addOrder(owner, {
    lines: [service(10000), service(5000)],
    deliver_now: true,
  });
  const { credit_notes, returns } = await giveBack(owner.ok, order, { line: 1 });
  expect(credit_notes).toMatchObject([
    {
      id: returns[0].id,
      number: 'CN-000001',
      cause: 'return',
      total: 6000,
      taxes: [{ rate: 20, net: 5000, tax: 1000 }],
      lines: [{ description: 'At 5000', qty: 1, net: 5000, tax: 1000 }],
    },
  ]);
  expect(await read(owner, 'sales', order.day)).toMatchObject({
    totals: { revenue: 18000, returned: 6000 },
    tax: 2000,
    taxes: [{ rate: 20, net: 10000, tax: 2000 }],
  });
});

test('a credit leaves the goods with the customer, and is at most what remains', async () => {
  const owner = await backend.openShop({ tax_rate: 0 });
  const item = await addItem(owner);
  const sale = { lines: [lineOf(item)], advance: { amount: 10000, method: 'cash' } };
  const order = await addOrder(owner, { ...sale, deliver_now: true });
  expect(await giveCredit(owner.ok, order, 1500)).toMatchObject({
    refund_due: 1500,
    returned: 1500,
    returns: [],
    credits: [{ amount: 1500, undone_at: null }],
    credit_notes: [{ total: 1500 }],
  });
  expect(await stockOf(owner, item)).toBe(4);
  expect((await read(owner, 'inventory', order.day)).rows).toMatchObject([
    { units_sold: 1, sales: 8500, margin: 4500 },
  ]);
  expect(refusal(await giveCredit(owner, order, 8501))).toEqual([409, 'exceeds_remaining']);
  expect((await giveBack(owner.ok, order)).returned).toBe(10000);
  expect(refusal(await giveCredit(owner, await addOrder(owner), 1))).toEqual([
    409,
    'invalid_status',
  ]);
});

test('a December order that is cancelled in January stays in December', async () => {
  on(DECEMBER);
  const owner = await backend.openShop();
  const doctor = await addDoctor(owner, { commission_pct: 10 });
  const order = await addOrder(owner, { doctor_id: doctor.id });
  on(JANUARY);
  expect((await moveOrder(owner.ok, order, 'cancelled')).credit_notes).toMatchObject([
    { day: JANUARY, cause: 'cancel', total: 19800 },
  ]);

  expect((await read(owner, 'doctors', DECEMBER)).totals).toEqual({
    orders: 1,
    revenue: 19800,
    commission: 1980,
    paid: 0,
    owed: 1980,
  });
  expect(await read(owner, `doctors/${doctor.id}`, JANUARY)).toMatchObject({
    rows: [{ kind: 'cancel', amount: -19800 }],
    totals: { orders: -1, revenue: -19800, commission: -1980 },
  });
  expect(await read(owner, 'sales', JANUARY)).toMatchObject({
    rows: [{ orders: -1, revenue: -19800, changes: -19800, returned: 0 }],
    tax: -1800,
    average_order: 0,
  });
  for (const name of ['doctors', 'customers'])
    expect((await read(owner, name, DECEMBER, JANUARY)).rows).toEqual([]);
  expect(await owner.ok.get(`/customers/${order.customer_id}`)).toMatchObject({
    has_orders: true,
    order_count: 0,
    total_spent: 0,
  });
});

test('an invoice changes on its own day, and after it stays as it was issued', async () => {
  on(DECEMBER);
  const owner = await backend.openShop();
  let order = await addOrder(owner, { lines: [service(5000)] });
  order = await editOrder(owner.ok, order, { lines: [service(10000)] });
  expect(order).toMatchObject({ issued: null, credit_notes: [] });

  on(JANUARY);
  order = await editOrder(owner.ok, order, { lines: [service(6000), service(4000)] });
  expect(order.credit_notes).toEqual([]);
  order = await editOrder(owner.ok, order, { lines: [...order.lines, service(2000)] });
  const exempt = { tax_rate_id: (await addTaxRate(owner, { rate: 0 })).id };
  order = await editOrder(owner.ok, order, {
    lines: [service(6000), service(4000), service(2200, exempt)],
  });
  expect(order).toMatchObject({
    total: 13200,
    issued: { total: 11000, lines: [{ description: 'At 10000' }], taxes: [{ tax: 1000 }] },
    credit_notes: [
      { total: -2200, lines: [{ description: 'At 2000', qty: -1 }] },
      {
        total: 0,
        taxes: [
          { rate: 0, net: -2200, tax: 0 },
          { rate: 10, net: 2000, tax: 200 },
        ],
      },
    ],
  });
  expect((await read(owner, 'sales', DECEMBER)).rows).toMatchObject([
    { revenue: 11000, changes: 0 },
  ]);
  expect((await read(owner, 'sales', JANUARY)).rows).toMatchObject([
    { orders: 0, revenue: 2200, changes: 2200 },
  ]);
});

test('the latest return or credit is undone once, while its goods are still there', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner, { quantity: 1 });
  const order = await addOrder(owner, { lines: [lineOf(item), service(1000)], deliver_now: true });
  const before = await read(owner, 'inventory', order.day);
  await giveBack(owner.ok, order);
  const { returns, credits } = await giveCredit(owner.ok, order, 333);
  expect(refusal(await undo(owner, 'returns', returns[0]))).toEqual([409, 'not_latest']);
  expect(refusal(await undo(owner, 'returns', credits[0]))).toEqual([404, 'not_found']);
  expect((await undo(owner, 'credits', credits[0])).status).toBe(200);
  expect(refusal(await undo(owner, 'credits', credits[0]))).toEqual([409, 'already_undone']);

  const rival = await addOrder(owner, { lines: [lineOf(item)] });
  expect(refusal(await undo(owner, 'returns', returns[0]))).toEqual([409, 'insufficient_stock']);
  await moveOrder(owner.ok, rival, 'cancelled');
  const { body: after } = await undo(owner, 'returns', returns[0]);
  expect(after).toMatchObject({
    returned: 0,
    lines: order.lines,
    returns: [{ undo_reason: 'A slip', undone_by_email: owner.email }],
  });
  expect(after.credit_notes.map(({ number, total }) => `${number} ${total}`)).toEqual([
    'CN-000001 11000',
    'CN-000002 333',
    'CN-000003 -333',
    'CN-000004 -11000',
  ]);
  expect(await read(owner, 'inventory', order.day)).toEqual(before);
});

test('credits made at once never pass the total, and their notes have no gap', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner, { quantity: 50 });
  const sell = () => addOrder(owner, { lines: [lineOf(item)], deliver_now: true });
  const orders = [await sell(), await sell(), await sell()];
  const replies = await Promise.all([
    ...[1, 2, 3, 4].map(() => giveCredit(owner, orders[0], 3000)),
    ...orders.slice(1).map((order) => giveBack(owner, order)),
    ...[1, 2, 3].map(() => sell().then(() => ({ status: 201 }))),
  ]);
  expect(replies.filter(({ status }) => status !== 201).map(refusal)).toEqual([
    [409, 'exceeds_remaining'],
  ]);
  const book = await salesBook(owner, orders[0].day);
  expect(book.join().match(/CN-\d+/g)).toEqual(
    [1, 2, 3, 4, 5].map((number) => `CN-00000${number}`),
  );
});

test('a commission applied to earlier orders is posted today', async () => {
  on(DECEMBER);
  const owner = await backend.openShop();
  const doctor = await addDoctor(owner, { commission_pct: 5 });
  const order = await addOrder(owner, { doctor_id: doctor.id, deliver_now: true });
  await giveCredit(owner.ok, order, 800);
  on(JANUARY);
  await owner.ok.patch(`/doctors/${doctor.id}`, { commission_pct: 10, commission_from: DECEMBER });
  expect((await read(owner, 'doctors', DECEMBER)).totals.commission).toBe(950);
  expect(await read(owner, `doctors/${doctor.id}`, JANUARY)).toMatchObject({
    rows: [
      { kind: 'commission', amount: -19000, commission_pct: 5 },
      { kind: 'commission', amount: 19000, commission_pct: 10 },
    ],
    totals: { orders: 0, revenue: 0, commission: 950 },
  });
  expect(await salesBook(owner, JANUARY)).toHaveLength(1);
  await giveBack(owner.ok, order);
  expect(await owner.ok.get(`/doctors/${doctor.id}/earnings`)).toMatchObject({
    revenue: 0,
    commission: 0,
  });
});

test('a doctor who is taken off an order later keeps its day, and cannot be deleted', async () => {
  on(DECEMBER);
  const owner = await backend.openShop();
  const [first, second] = [await addDoctor(owner), await addDoctor(owner)];
  const order = await addOrder(owner, { doctor_id: first.id });
  on(JANUARY);
  expect((await editOrder(owner.ok, order, { doctor_id: second.id })).credit_notes).toEqual([]);
  expect((await read(owner, 'doctors', JANUARY)).rows).toMatchObject([
    { doctor_id: second.id, orders: 1, revenue: 19800 },
    { doctor_id: first.id, orders: -1, revenue: -19800 },
  ]);
  expect(refusal(await owner.delete(`/doctors/${first.id}`))).toEqual([409, 'has_orders']);
});

test('spend follows an order to another customer', async () => {
  const owner = await backend.openShop();
  const [order, { id }] = [await addOrder(owner), await addCustomer(owner)];
  await backend.database.db
    .updateTable('orders')
    .set({ customer_id: id })
    .where('id', '=', order.id)
    .execute();
  expect((await read(owner, 'customers', order.day)).rows).toMatchObject([
    { customer_id: id, spend: 19800 },
  ]);
});

test('someone who only returned goods is among those whose spend is added up', async () => {
  on(DECEMBER);
  const owner = await backend.openShop();
  const order = await addOrder(owner, { lines: [service(1000)], deliver_now: true });
  on(JANUARY);
  await giveBack(owner.ok, order);
  expect((await read(owner, 'customers', JANUARY)).buyers.returning).toEqual({
    customers: 1,
    orders: 0,
    spend: -1100,
  });
});

test('the sales book has a row for each invoice or note and rate', async () => {
  on(DECEMBER);
  const owner = await backend.openShop();
  const customer_id = (await addCustomer(owner, { name: '=Ana', tax_id: 'X9' })).id;
  const exempt = { tax_rate_id: (await addTaxRate(owner, { rate: 0 })).id };
  const lines = [service(10000), service(5000, exempt)];
  const sold = await addOrder(owner, { customer_id, lines, deliver_now: true });
  await moveOrder(owner.ok, await addOrder(owner, { customer_id, lines }), 'cancelled');
  let open = await addOrder(owner, { customer_id, lines });
  open = await editOrder(owner.ok, open, { lines: [service(2000)] });
  await giveBack(owner.ok, sold);
  on(JANUARY);
  await editOrder(owner.ok, open, { lines: [service(3000)] });
  expect(await salesBook(owner, DECEMBER, JANUARY)).toEqual([
    'day,number,kind,customer,tax_id,rate,net,tax,total',
    "2026-12-15,INV-000001,invoice,'=Ana,X9,0,50.00,0.00,50.00",
    "2026-12-15,INV-000001,invoice,'=Ana,X9,10,100.00,10.00,110.00",
    "2026-12-15,INV-000002,invoice,'=Ana,X9,10,0.00,0.00,0.00",
    "2026-12-15,INV-000003,invoice,'=Ana,X9,10,20.00,2.00,22.00",
    "2026-12-15,CN-000001,credit_note,'=Ana,X9,10,-100.00,-10.00,-110.00",
    "2027-01-05,CN-000002,debit_note,'=Ana,X9,10,10.00,1.00,11.00",
  ]);
});

test('"Use today’s details" refreshes the order’s copy, and shows in its history once', async () => {
  const owner = await backend.openShop();
  const order = await addOrder(owner, { deliver_now: true });
  await owner.ok.patch(`/customers/${order.customer_id}`, { tax_id: 'X9' });
  await owner.ok.patch('/shops/current', { name: 'New Optics' });
  await owner.ok.post(`/orders/${order.id}/details`);
  const today = { seller: { name: 'New Optics' }, buyer: { tax_id: 'X9' } };
  expect(await owner.ok.post(`/orders/${order.id}/details`)).toMatchObject({
    ...today,
    history: [{ kind: 'details_refreshed', before: { buyer: order.buyer }, after: today }],
  });
});

test('an item did not sell unless an order of the range, which still stands, has it', async () => {
  on(DECEMBER);
  const owner = await backend.openShop();
  const sell = (item, more) => addOrder(owner, { lines: [lineOf(item)], ...more });
  const [resold, returned, cancelled] = await Promise.all(
    ['Resold', 'Returned', 'Cancelled', 'Never'].map((name) => addItem(owner, { name })),
  );
  const earlier = await sell(resold);
  on(JANUARY);
  await moveOrder(owner.ok, earlier, 'cancelled');
  await sell(resold);
  await giveBack(owner.ok, await sell(returned, { deliver_now: true }));
  await moveOrder(owner.ok, await sell(cancelled), 'cancelled');
  const { rows, unsold } = await read(owner, 'inventory', JANUARY, `${JANUARY}&view=unsold`);
  expect(rows.map(({ name }) => name)).toEqual(['Cancelled', 'Never']);
  expect(unsold).toEqual({ items: 2, stock_value: 40000 });
});
