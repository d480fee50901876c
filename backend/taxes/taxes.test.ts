import { expect, test } from 'vitest';
import { confirmedAccount } from '../testing/accounts';
import { addCustomer, addItem, addOrder, editOrder, lineOf, orderBody } from '../testing/records';
import { stockOf, upload } from '../testing/records';
import { SHOP_DEFAULTS } from '../testing/shop-defaults';
import { beforeStep } from '../testing/steps';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite({ log: false });
const addRate = (owner, rate, name = `Rate ${rate}`) => owner.ok.post('/tax-rates', { name, rate });
const service = (unit_price, more) => ({ description: 'Lenses', qty: 1, unit_price, ...more });
const refusal = ({ status, body }) => [status, body.code, ...Object.keys(body.fields ?? {})];

test('a line has the rate chosen on it, or else its item’s, or else the standard one', async () => {
  const owner = await backend.openShop({ tax_rate: 6 });
  const [exempt, reduced] = [await addRate(owner, 0), await addRate(owner, 2.5)];
  const item = await addItem(owner, { tax_rate_id: exempt.id, tax_code: '9004', price: 43000 });
  const order = await addOrder(owner, {
    lines: [
      lineOf(item),
      service(27900),
      lineOf(item, 1, { unit_price: 1000, discount: 200, tax_rate_id: reduced.id }),
      lineOf(item, 1, { unit_price: 100, tax_rate_id: 'standard' }),
    ],
  });
  expect(order).toMatchObject({
    lines: [
      { tax_rate_id: exempt.id, tax_rate_chosen: false, tax_code: '9004', net: 43000, tax: 0 },
      { tax_rate_id: null, tax_rate: 6, tax: 1674 },
      { tax_rate_chosen: true, discount: 200, line_total: 800, net: 800, tax: 20 },
      { tax_rate_id: 'standard', tax: 6 },
    ],
    taxes: [
      { rate: 0, net: 43000, tax: 0 },
      { rate: 2.5, net: 800, tax: 20 },
      { rate: 6, net: 28000, tax: 1680 },
    ],
    total: 73500,
  });
  expect(await owner.ok.get(`/orders/${order.id}`)).toEqual(order);
  expect(await editOrder(owner.ok, order)).toMatchObject({ taxes: order.taxes });
});

test('an order keeps its switch, each rate as it first used it, and its seller and buyer', async () => {
  const owner = await backend.openShop({ tax_rate: 21 });
  await owner.ok.patch('/shops/current', { prices_include_tax: true, tax_id: 'B1' });
  const reduced = await addRate(owner, 10);
  const item = await addItem(owner, { tax_rate_id: reduced.id, price: 11000 });
  const buyer = { name: 'Ana', address: 'Calle 1', tax_id: 'X9' };
  const customer = await addCustomer(owner, buyer);
  const order = await addOrder(owner, { customer_id: customer.id, lines: [lineOf(item)] });

  await owner.ok.patch('/shops/current', { prices_include_tax: false, name: 'New', tax_id: 'B2' });
  await owner.ok.patch(`/customers/${customer.id}`, { address: 'Calle 2' });
  await owner.ok.patch('/tax-rates/standard', { rate: 25 });
  await owner.ok.patch(`/tax-rates/${reduced.id}`, { rate: 4 });
  expect((await addOrder(owner, { lines: [lineOf(item)] })).total).toBe(11440);
  await owner.ok.patch(`/inventory-items/${item.id}`, { tax_rate_id: null });
  await owner.ok.delete(`/tax-rates/${reduced.id}`);

  const lines = [lineOf(item), service(12500)];
  expect(await editOrder(owner.ok, order, { lines })).toMatchObject({
    prices_include_tax: true,
    total: 23500,
    taxes: [
      { rate: 10, net: 10000, tax: 1000 },
      { rate: 25, net: 10000, tax: 2500 },
    ],
    seller: { name: 'Test Optics', address: '1 Test Street', tax_id: 'B1' },
    buyer,
  });
});

test('nothing is saved when the total is not the one that was shown', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner);
  const shown = { lines: [lineOf(item)], expected_total: 11000 };
  const order = await addOrder(owner, shown);
  await owner.ok.patch('/shops/current', { tax_rate: 5 });
  const advance = { amount: 11000, method: 'cash' };
  const { status, body } = await owner.post(
    '/orders',
    await orderBody(owner, { ...shown, advance }),
  );
  expect([status, body.code, body.details]).toEqual([409, 'total_changed', { total: 10500 }]);
  const edit = await editOrder(owner, order, { ...shown, lines: [lineOf(item, 2)] });
  expect(edit.body.details).toEqual({ total: 22000 });
  expect(await stockOf(owner, item)).toBe(4);
  expect((await addOrder(owner)).order_no).toBe('INV-000002');
});

test('a line’s discount is at most its amount, and its rate must exist', async () => {
  const owner = await backend.openShop();
  const send = async (line) => owner.post('/orders', await orderBody(owner, { lines: [line] }));
  expect((await send(service(500, { qty: 2, discount: 1000 }))).body.total).toBe(0);
  expect(refusal(await send(service(500, { qty: 2, discount: 1001 })))).toEqual([
    422,
    'invalid',
    'lines.0.discount',
  ]);
  expect(refusal(await send(service(500, { tax_rate_id: 'gone' })))).toEqual([
    404,
    'not_found',
    'lines.0.tax_rate_id',
  ]);
});

test('a shop has the standard rate and up to 12 others, with names of their own', async () => {
  const owner = await backend.openShop();
  for (let rate = 1; rate <= 12; rate++) await addRate(owner, rate);
  const { items } = await owner.ok.get('/tax-rates');
  expect(items.slice(0, 2)).toMatchObject([
    { name: 'Standard', rate: 10, standard: true },
    { name: 'Rate 1', rate: 1, standard: false },
  ]);
  expect(refusal(await owner.post('/tax-rates', { name: 'More', rate: 1 }))).toEqual([
    409,
    'too_many_rates',
  ]);
  expect(refusal(await owner.patch(`/tax-rates/${items[2].id}`, { name: 'RATE 1' }))).toEqual([
    409,
    'duplicate_rate',
    'name',
  ]);
  expect(refusal(await owner.delete(`/tax-rates/${items[0].id}`))).toEqual([409, 'in_use']);
});

test('a category takes a rate at once, which then cannot be deleted', async () => {
  const owner = await backend.openShop();
  const { id } = await addRate(owner, 5);
  const [lens, frame] = [await addItem(owner, { category: 'lens' }), await addItem(owner)];
  const setRate = (tax_rate_id) =>
    owner.ok.post('/inventory-items/tax-rate', { category: 'lens', tax_rate_id });
  expect(await setRate(id)).toEqual({ updated: 1 });
  await owner.ok.patch(`/inventory-items/${lens.id}`, { price: 100 });
  expect((await owner.ok.get(`/inventory-items/${lens.id}`)).tax_rate_id).toBe(id);
  expect((await owner.ok.get(`/inventory-items/${frame.id}`)).tax_rate_id).toBeNull();
  expect(refusal(await owner.delete(`/tax-rates/${id}`))).toEqual([409, 'in_use']);
  await setRate('standard');
  expect((await owner.delete(`/tax-rates/${id}`)).status).toBe(204);
});

test('a category’s rate that was cut short is finished by sending it again', async () => {
  const owner = await backend.openShop();
  const { id } = await addRate(owner, 5);
  const rows = Array.from({ length: 150 }, (_, index) => `S${index},Frame ${index},9,frame`);
  await upload(owner.ok, 'items', ['sku,name,price,category', ...rows].join('\n'));
  const items = backend.database.db.selectFrom('inventory_items').select('id');
  const atRate = async () => (await items.where('tax_rate_id', '=', id).execute()).length;
  const send = () =>
    owner.post(
      '/inventory-items/tax-rate',
      { category: 'frame', tax_rate_id: id },
      { 'idempotency-key': 'once' },
    );
  beforeStep(backend.database, 2, async () => {
    await addOrder(owner);
    throw new Error('The power went');
  });
  expect([(await send()).status, await atRate()]).toEqual([500, 100]);
  expect([(await send()).body, await atRate()]).toEqual([{ updated: 150 }, 150]);
});

test('a service remembers its rate, until that rate is deleted', async () => {
  const owner = await backend.openShop();
  const { id } = await addRate(owner, 0);
  const order = await addOrder(owner, { lines: [service(4000)] });
  await editOrder(owner.ok, order, { lines: [service(4000, { tax_rate_id: id })] });
  expect((await owner.ok.get('/services')).items).toMatchObject([{ tax_rate_id: id }]);
  await owner.ok.delete(`/tax-rates/${id}`);
  const again = await owner.ok.get(`/orders/${order.id}`);
  await editOrder(owner.ok, again, { lines: [service(4500, { tax_rate_id: id })] });
  expect((await owner.ok.get('/services')).items).toMatchObject([
    { unit_price: 4500, tax_rate_id: null },
  ]);
});

test.each([
  ['US', 'letter'],
  ['ES', 'a4'],
])('a shop in %s starts with tax on top and %s paper', async (country, paper) => {
  const { tokens } = await confirmedAccount(backend);
  const owner = backend.clientFor(() => tokens.access_token);
  const shop = await owner.ok.post('/shops', { ...SHOP_DEFAULTS, country });
  expect(shop).toMatchObject({ paper, prices_include_tax: false, tax_name: null });
  expect(await owner.ok.get('/shops/current')).toEqual(shop);
});

test('the halves of the tax are named together', async () => {
  const owner = await backend.openShop();
  const change = (fields) => owner.patch('/shops/current', fields);
  expect(refusal(await change({ tax_first_half: 'CGST' }))).toEqual([
    422,
    'invalid',
    'tax_second_half',
  ]);
  expect((await change({ tax_first_half: 'CGST', tax_second_half: 'SGST' })).status).toBe(200);
  expect(refusal(await change({ tax_first_half: '' }))).toEqual([422, 'invalid', 'tax_first_half']);
});
