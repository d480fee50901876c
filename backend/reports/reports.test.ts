import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { addCustomer, addDoctor, addItem, addOrder, lineOf, moveOrder } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();
const read = (client, name, from, to = from, more = '') =>
  client.ok.get(`/reports/${name}?from=${from}&to=${to}${more}`);
const giveBack = (client, { id, lines }, qty, restock) =>
  client.ok.post(`/orders/${id}/returns`, {
    lines: [{ line_id: lines[0].id, qty }],
    restock,
    reason: 'Loose',
  });

test('an order at 23:30 on the day the clocks change counts on that day', async () => {
  setClock('2026-11-02T04:30:00Z');
  const owner = await backend.openShop({ time_zone: 'America/New_York' });
  await addOrder(owner, { discount: 1000, advance: { amount: 5000, method: 'card' } });
  expect(await read(owner, 'sales', '2026-11-01', '2026-11-02')).toMatchObject({
    rows: [
      { day: '2026-11-01', orders: 1, revenue: 18700, collected: 5000, outstanding: 13700 },
      { day: '2026-11-02', orders: 0 },
    ],
    discounts: 1000,
    tax: 1700,
    average_order: 18700,
  });
  expect((await read(owner, 'sales', '2026-11-02', '2026-11-04')).previous).toEqual({
    from: '2026-10-30',
    to: '2026-11-01',
    orders: 1,
    revenue: 18700,
    collected: 5000,
    average_order: 18700,
  });
});

test('a doctor earns nothing on a cancelled order, and the statement names no patient', async () => {
  const owner = await backend.openShop();
  const doctor = await addDoctor(owner, { commission_pct: 10 });
  const order = await addOrder(owner, { doctor_id: doctor.id });
  await moveOrder(owner.ok, await addOrder(owner, { doctor_id: doctor.id }), 'cancelled');
  const totals = { orders: 1, revenue: 19800, commission: 1980, paid: 0, owed: 1980 };
  expect(await read(owner, 'doctors', order.day)).toEqual({
    rows: [{ doctor_id: doctor.id, name: doctor.name, ...totals }],
    totals,
  });

  const statement = await read(owner, `doctors/${doctor.id}`, order.day);
  expect(statement).toMatchObject({
    rows: [{ order_no: 'INV-000001', amount: 19800, commission_pct: 10 }],
    totals,
  });
  expect(JSON.stringify(statement)).not.toContain(order.customer_name);
});

test('margin is at the cost of the day of sale, after discount and returns', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner);
  const order = await addOrder(owner, {
    lines: [lineOf(item, 4)],
    discount: 4000,
    deliver_now: true,
  });
  await owner.ok.patch(`/inventory-items/${item.id}`, { cost: 7000 });
  await giveBack(owner, order, 1, true);
  await giveBack(owner, order, 1, false);
  expect(await read(owner, 'inventory', order.day)).toMatchObject({
    rows: [{ quantity: 2, stock_value: 14000, units_sold: 2, sales: 18000, margin: 6000 }],
    categories: [{ category: 'frame', stock_value: 14000 }],
  });
});

test('a best seller that came back gives its place in the top 100 to the next', async () => {
  const owner = await backend.openShop();
  const lines = [lineOf(await addItem(owner, { name: 'Came back' }), 2)];
  const names = Array.from({ length: 101 }, (_, index) => `Kept ${100 + index}`);
  for (const name of names) lines.push(lineOf(await addItem(owner, { name })));
  const order = await addOrder(owner, { lines, deliver_now: true });
  await giveBack(owner, order, 2, true);
  const { rows, totals } = await read(owner, 'inventory', order.day);
  expect(rows.map(({ name }) => name)).toEqual(names.slice(0, 100));
  expect(totals.units_sold).toBe(101);
});

test('the low-stock and unsold lists page through everything', async () => {
  const owner = await backend.openShop();
  for (const name of ['C', 'A', 'B']) await addItem(owner, { name, quantity: 1 });
  await addItem(owner, { name: 'Empty', quantity: 0 });
  const { day } = await addOrder(owner, {
    lines: [lineOf(await addItem(owner, { name: 'Sold' }))],
  });
  for (const [view, names] of [
    ['low_stock', ['A', 'B', 'C', 'Empty']],
    ['unsold', ['A', 'B', 'C']],
  ]) {
    const first = await read(owner, 'inventory', day, day, `&view=${view}&limit=2`);
    const second = await read(
      owner,
      'inventory',
      day,
      day,
      `&view=${view}&limit=2&cursor=${first.next_cursor}`,
    );
    expect([...first.rows, ...second.rows].map(({ name }) => name)).toEqual(names);
    expect(second).toMatchObject({
      next_cursor: null,
      totals: { low_stock: 4 },
      unsold: { items: 3, stock_value: 12000 },
    });
  }
});

test('what is owed is aged from its due date, and buyers are new or returning', async () => {
  setClock('2027-03-01T12:00:00Z');
  const owner = await backend.openShop();
  const regular = await addCustomer(owner);
  setClock('2027-04-01T12:00:00Z');
  for (const due_date of ['2027-04-01', '2027-03-31', '2027-03-02', '2027-03-01', '2027-01-31'])
    await addOrder(owner, { due_date, customer_id: regular.id });
  await addOrder(owner, { due_date: '2027-01-30' });
  expect(await read(owner, 'customers', '2027-04-01')).toMatchObject({
    rows: [{ name: regular.name, orders: 5 }, { orders: 1 }],
    owed: { not_yet_due: 19800, days_1_30: 39600, days_31_60: 39600, over_60: 19800 },
    buyers: { new: { customers: 1, spend: 19800 }, returning: { customers: 1, spend: 99000 } },
  });
});

test('CSV keeps a formula as text, an accent as it is, and a negative figure as a number', async () => {
  setClock('2027-03-01T12:00:00Z');
  const owner = await backend.openShop({ tax_rate: 0 });
  const sell = async (name) =>
    addOrder(owner, {
      customer_id: (await addCustomer(owner, { name })).id,
      lines: [{ description: 'Cord', qty: 1, unit_price: 200 }],
      deliver_now: true,
    });
  const order = await sell('=1+1');
  setClock('2027-03-02T12:00:00Z');
  await sell('Étui');
  await giveBack(owner, order, 1, false);
  const csv = await read(owner, 'customers', '2027-03-02', '2027-03-02', '&format=csv');
  expect(csv[0]).toBe('\ufeff');
  expect(parse(csv, { bom: true }).map((row) => row.slice(1))).toEqual([
    ['name', 'orders', 'spend'],
    ['Étui', '1', '2.00'],
    ["'=1+1", '0', '-2.00'],
  ]);
});

test.each([
  ['from=2027-03-02&to=2027-03-01', 'The end date is before the start date'],
  ['from=2000-01-01&to=2027-03-01', 'Choose a range of at most 3700 days'],
  ['from=2027-03-02', 'Required'],
])('the range %s is refused', async (range, message) => {
  const { status, body } = await (await backend.openShop()).get(`/reports/sales?${range}`);
  expect([status, body.fields]).toEqual([422, { to: message }]);
});

test('staff see Home without the week’s revenue or any cost', async () => {
  const owner = await backend.openShop();
  await addItem(owner, { quantity: 1 });
  const home = await (await backend.addMember(owner.shop)).ok.get('/home');
  expect(home).toMatchObject({
    pending_orders: 0,
    unpaid_total: 0,
    week: null,
    low_stock: [{ quantity: 1 }],
    has: { items: true, orders: false },
  });
  expect(home.low_stock[0]).not.toHaveProperty('cost');
});
