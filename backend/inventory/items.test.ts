import { expect, test } from 'vitest';
import { addItem, addOrder, editOrder, lineOf, moveOrder } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const names = async (client, query = '') =>
  (await client.ok.get(`/inventory-items${query}`)).items.map((item) => item.name);
const lookUp = async (client, code) =>
  (await client.ok.get(`/inventory-items/lookup?code=${encodeURIComponent(code)}`)).item;

test('an item reads back as it was saved', async () => {
  const owner = await backend.openShop();
  const fields = { sku: 'Fr-1', barcode: '036000291452', name: 'Aviator', brand: 'Ellwick' };
  const item = await addItem(owner, fields);
  expect(item).toMatchObject({ ...fields, cost: 4000, quantity: 5, active: true });
  expect(await owner.ok.get(`/inventory-items/${item.id}`)).toEqual(item);
});

test('bad values are named by their field', async () => {
  const owner = await backend.openShop();
  const bad = { sku: ' ', name: 'A', category: 'hat', price: 1.5, quantity: -1 };
  const { status, body } = await owner.post('/inventory-items', bad);
  expect(status).toBe(422);
  expect(Object.keys(body.fields).sort()).toEqual(['category', 'price', 'quantity', 'sku']);
});

test('a change touches only what it names, and never the quantity', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner, { barcode: 'X1', brand: 'Ellwick' });
  const changes = { name: 'Round', barcode: '', quantity: 99 };
  const changed = await owner.ok.patch(`/inventory-items/${item.id}`, changes);
  expect(changed).toEqual({ ...item, name: 'Round', barcode: null });
  expect(await names(owner, '?q=round+ellwick')).toEqual(['Round']);
  expect(await lookUp(owner, 'X1')).toBeNull();
  expect(await owner.ok.patch(`/inventory-items/${item.id}`, {})).toEqual(changed);
});

test('a SKU or barcode is taken in every spelling, within one shop', async () => {
  const owner = await backend.openShop();
  const taken = await addItem(owner, { sku: 'fr-1', barcode: '036000291452', name: 'Aviator' });
  const other = await addItem(owner);
  for (const [field, value] of [
    ['sku', 'FR-1'],
    ['barcode', '0036000291452'],
  ]) {
    const fields = { sku: 'new', name: 'New', price: 1, [field]: value };
    for (const { status, body } of [
      await owner.post('/inventory-items', fields),
      await owner.patch(`/inventory-items/${other.id}`, fields),
    ]) {
      expect([status, body.code]).toEqual([409, `duplicate_${field}`]);
      expect(body.fields[field]).toContain('Aviator');
      expect(body.details.existing_id).toBe(taken.id);
    }
  }
  await addItem(await backend.openShop(), { sku: 'fr-1', barcode: '036000291452' });
});

test('of eight rivals for one SKU, one is saved', async () => {
  const owner = await backend.openShop();
  const save = () => owner.post('/inventory-items', { sku: 'A', name: 'A', price: 1 });
  const answers = await Promise.all(Array.from({ length: 8 }, save));
  expect(answers.filter(({ status }) => status === 201)).toHaveLength(1);
  expect(answers.filter(({ body }) => body.code === 'duplicate_sku')).toHaveLength(7);
});

test.each(['036000291452', '0036000291452', '(01)00036000291452(17)300630(10)A1'])(
  'a scanner that gives %s finds the item',
  async (code) => {
    const owner = await backend.openShop();
    const item = await addItem(owner, { barcode: '036000291452' });
    await addItem(owner, { barcode: '96385074' });
    expect((await lookUp(owner, code)).id).toBe(item.id);
    expect(await names(owner, `?barcode=${code}`)).toEqual([item.name]);
    expect(await names(owner, `?q=${code}`)).toEqual([item.name]);
  },
);

test('a code is a barcode first, and else a SKU', async () => {
  const owner = await backend.openShop();
  const bySku = await addItem(owner, { sku: 'AB-1' });
  const byBarcode = await addItem(owner, { barcode: 'AB-1' });
  expect((await lookUp(owner, 'AB-1')).id).toBe(byBarcode.id);
  expect((await lookUp(owner, 'ab-1')).id).toBe(bySku.id);
  expect(await lookUp(await backend.openShop(), 'AB-1')).toBeNull();
});

test('the list is A to Z, and can be searched, filtered and paged', async () => {
  const owner = await backend.openShop();
  await addItem(owner, { name: 'Zoom 100%', category: 'lens', quantity: 1, reorder_level: 1 });
  await addItem(owner, { name: 'Étui', category: 'accessory', brand: 'Sør', sku: 'AC_7' });
  await addItem(owner, { name: 'aviator' });
  const retired = await addItem(owner, { name: 'Old', quantity: 0 });
  await owner.ok.patch(`/inventory-items/${retired.id}`, { active: false });

  expect(await names(owner)).toEqual(['aviator', 'Étui', 'Zoom 100%']);
  expect(await names(owner, '?inactive=true')).toContain('Old');
  expect(await names(owner, '?category=lens')).toEqual(['Zoom 100%']);
  expect(await names(owner, '?low_stock=true')).toEqual(['Zoom 100%']);
  expect(await names(owner, '?q=%25')).toEqual(['Zoom 100%']);
  for (const q of ['ETUI+sor', 'ac_7', '_'])
    expect(await names(owner, `?q=${q}`)).toEqual(['Étui']);
  const { next_cursor } = await owner.ok.get('/inventory-items?limit=2');
  expect(await names(owner, `?cursor=${next_cursor}`)).toEqual(['Zoom 100%']);
});

test('the longest labels fit the indexes', async () => {
  const owner = await backend.openShop();
  const noise = (length, from) =>
    Array.from({ length }, (_, at) => String.fromCharCode(from + ((at * 7919) % 11_000))).join('');
  const labels = { sku: noise(64, 0x4e00), barcode: noise(100, 0x5e00), brand: noise(100, 0x6e00) };
  const item = await addItem(owner, { ...labels, name: noise(200, 0xac00) });
  expect(await lookUp(owner, labels.barcode)).toMatchObject({ id: item.id });
});

test('best sellers lead, without cancelled sales or inactive items', async () => {
  const owner = await backend.openShop();
  const [, b, c, d, e] = await Promise.all([...'ABCDE'].map((name) => addItem(owner, { name })));
  expect(await names(owner, '/best-sellers')).toEqual([...'ABCDE']);
  await addOrder(owner, { lines: [lineOf(c, 1), lineOf(d, 3), lineOf(e, 4)] });
  await moveOrder(owner, await addOrder(owner, { lines: [lineOf(b, 5)] }), 'cancelled');
  await owner.ok.patch(`/inventory-items/${e.id}`, { active: false });
  expect(await names(owner, '/best-sellers')).toEqual([...'DCAB']);
});

test('an item can be deleted until it has been on an order', async () => {
  const owner = await backend.openShop();
  const [unsold, swapped, sold] = [
    await addItem(owner),
    await addItem(owner),
    await addItem(owner),
  ];
  const order = await addOrder(owner, { lines: [lineOf(swapped)] });
  await editOrder(owner, order, { lines: [lineOf(sold)] });

  expect((await owner.delete(`/inventory-items/${unsold.id}`)).status).toBe(204);
  expect((await owner.get(`/inventory-items/${unsold.id}`)).status).toBe(404);
  for (const { id } of [swapped, sold]) {
    const { status, body } = await owner.delete(`/inventory-items/${id}`);
    expect([status, body.code]).toEqual([409, 'has_orders']);
    expect((await owner.ok.get(`/inventory-items/${id}`)).has_orders).toBe(true);
  }
});

test('staff see items without their cost', async () => {
  const owner = await backend.openShop();
  const staff = await backend.addMember(owner.shop);
  const item = await addItem(owner, { sku: 'A' });
  for (const path of ['', `/${item.id}`, '/best-sellers', '/lookup?code=a']) {
    const answer = JSON.stringify(await staff.ok.get(`/inventory-items${path}`));
    expect(answer).toContain(item.id);
    expect(answer).not.toContain('cost');
  }
});
