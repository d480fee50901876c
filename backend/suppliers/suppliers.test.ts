import { beforeEach, expect, test } from 'vitest';
import { addItem, addOrder, lineOf } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';
import { addSupplier, deliver, orderGoods } from '../testing/supplies';

const backend = backendForSuite();
let owner;
beforeEach(async () => {
  setClock('2027-03-10T12:00:00Z');
  owner = await backend.openShop();
});
const read = ({ id }) => owner.ok.get(`/inventory-items/${id}`);
const reread = ({ id }) => owner.ok.get(`/supplier-orders/${id}`);
const toReorder = async () =>
  (await owner.ok.get('/reorder-list')).groups.map(({ supplier, lines }) => [
    supplier?.name,
    lines.map(({ item, suggested }) => [item.name, suggested]),
  ]);

test('1 in stock at 1,000.00; 3 ordered at 500.00; 1 arrives', async () => {
  const item = await addItem(owner, { quantity: 1, cost: 100_000 });
  const order = await orderGoods(owner, [[item, 3, 50_000]]);
  expect(order).toMatchObject({ order_no: 'PO-000001', total: 150_000, status: 'open' });
  await deliver(owner.ok, [[item, 1]], order);
  expect(await read(item)).toMatchObject({ quantity: 2, cost: 75_000, on_order: 2 });
  const report = await owner.ok.get('/reports/inventory?from=2027-03-10&to=2027-03-10');
  expect(report.totals.stock_value).toBe(150_000);
  expect(await reread(order)).toMatchObject({ status: 'open', outstanding: 2 });
});

test.each([
  ['rounds half up', { quantity: 1, cost: 100 }, [[1, 101]], 101],
  ['takes the new cost from an empty shelf', { quantity: 0, cost: 999 }, [[4, 10]], 10],
  ['stays without one', { quantity: 3, cost: 77 }, [[5]], 77],
  ['counts free goods', { quantity: 1, cost: 100 }, [[1, 0]], 50],
  [
    'rounds once for two lines',
    { quantity: 1, cost: 0 },
    [
      [1, 1],
      [1, 0],
    ],
    0,
  ],
])('the cost %s', async (_, fields, lines, cost) => {
  const item = await addItem(owner, fields);
  await deliver(
    owner.ok,
    lines.map((line) => [item, ...line]),
  );
  expect((await read(item)).cost).toBe(cost);
});

test('an order ends when all has arrived, with extras and a surplus', async () => {
  const [a, b, extra] = [await addItem(owner), await addItem(owner), await addItem(owner)];
  const order = await orderGoods(owner, [
    [a, 2],
    [b, 1],
  ]);
  await orderGoods(owner, [[a, 4]]);
  await deliver(
    owner.ok,
    [
      [a, 3],
      [extra, 1],
    ],
    order,
  );
  expect(await read(a)).toMatchObject({ quantity: 8, on_order: 4 });
  expect(await read(extra)).toMatchObject({ quantity: 6, on_order: 0 });
  const rivals = await Promise.all([1, 2].map(() => deliver(owner, [[b, 1]], order)));
  expect(rivals.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(await reread(order)).toMatchObject({ status: 'received', outstanding: 0 });
  expect(await read(b)).toMatchObject({ quantity: 6, on_order: 0 });
});

test('closing an order gives up what is still due, once', async () => {
  const item = await addItem(owner);
  const order = await orderGoods(owner, [[item, 5]]);
  await deliver(owner.ok, [[item, 2]], order);
  const close = () => owner.post(`/supplier-orders/${order.id}/close`);
  expect((await Promise.all([close(), close()])).map(({ status }) => status).sort()).toEqual([
    200, 409,
  ]);
  expect(await read(item)).toMatchObject({ quantity: 7, on_order: 0, has_orders: true });
  expect((await owner.delete(`/inventory-items/${item.id}`)).status).toBe(409);
  expect((await owner.delete(`/suppliers/${order.supplier_id}`)).status).toBe(409);
  expect((await owner.ok.get('/supplier-orders?open=true')).items).toEqual([]);
});

test('the reorder list follows recent sales, and leaves out what is on order', async () => {
  const supplier = await addSupplier(owner, { name: 'Northgate' });
  const level = { reorder_level: 3, supplier_id: supplier.id };
  const seller = await addItem(owner, { name: 'Seller', quantity: 12, ...level });
  await addItem(owner, { name: 'Plenty', quantity: 4, ...level });
  const loose = await addItem(owner, { name: 'Loose', quantity: 0, reorder_level: 0 });
  const retired = await addItem(owner, { quantity: 0, ...level });
  await owner.ok.patch(`/inventory-items/${retired.id}`, { active: false });
  await addOrder(owner, { lines: [lineOf(seller, 4)] });
  setClock('2027-04-09T12:00:00Z');
  await addOrder(owner, { lines: [lineOf(seller, 6)] });
  expect(await toReorder()).toEqual([
    ['Northgate', [['Seller', 7]]],
    [undefined, [['Loose', 1]]],
  ]);

  await orderGoods(
    owner,
    [
      [seller, 1],
      [loose, 1],
    ],
    supplier,
  );
  expect(await toReorder()).toEqual([['Northgate', [['Seller', 6]]]]);
  expect((await read(loose)).supplier_id).toBe(supplier.id);
});

test('two devices that order from the same list make one order', async () => {
  const [supplier, item] = [await addSupplier(owner), await addItem(owner)];
  const lines = [{ item_id: item.id, qty: 3, expected_on_order: 0 }];
  const order = () => owner.post('/supplier-orders', { supplier_id: supplier.id, lines });
  expect((await Promise.all([order(), order()])).map(({ status }) => status).sort()).toEqual([
    201, 409,
  ]);
  expect((await read(item)).on_order).toBe(3);
});

test('two devices that count one part delivery receive it once', async () => {
  const item = await addItem(owner, { quantity: 0 });
  const order = await orderGoods(owner, [[item, 10]]);
  const body = { supplier_order_id: order.id, lines: [{ item_id: item.id, qty: 4 }] };
  const receive = (expected_received) =>
    owner.post('/stock-deliveries', { ...body, expected_received });
  const answers = await Promise.all([receive(0), receive(0)]);
  expect(answers.filter(({ status }) => status !== 201)).toMatchObject([
    { status: 409, body: { code: 'received_meanwhile', details: { received: 4 } } },
  ]);
  expect((await read(item)).quantity).toBe(4);
  await receive(4);
  expect((await read(item)).quantity).toBe(8);
});

test('a delivery that repeats one of the last 24 hours is refused, if it asks to be', async () => {
  const item = await addItem(owner, { quantity: 0 });
  const receive = (qty, unless_repeated = true) =>
    owner.post('/stock-deliveries', { lines: [{ item_id: item.id, qty }], unless_repeated });
  const answers = await Promise.all([receive(4), receive(4)]);
  expect(answers.filter(({ status }) => status !== 201)).toMatchObject([
    { status: 409, body: { code: 'received_already', details: { item_id: item.id } } },
  ]);
  await receive(3);
  await receive(4, false);
  expect((await read(item)).quantity).toBe(11);
  setClock('2027-03-11T11:59:00Z');
  expect((await receive(4)).status).toBe(409);
  setClock('2027-03-11T12:01:00Z');
  expect((await receive(4)).status).toBe(201);
});

test('a supplier’s name is its own, and deleting it leaves its items', async () => {
  const supplier = await addSupplier(owner, { name: 'Óptica Sur' });
  expect((await owner.post('/suppliers', { name: 'optica sur' })).status).toBe(409);
  const item = await addItem(owner, { supplier_id: supplier.id });
  await owner.ok.delete(`/suppliers/${supplier.id}`);
  expect((await read(item)).supplier_id).toBeNull();
});

test('another currency keeps the face value of an open order', async () => {
  const order = await orderGoods(owner, [[await addItem(owner), 2, 1200]]);
  await owner.ok.patch('/shops/current', { currency: 'JPY' });
  expect((await reread(order)).total).toBe(24);
});
