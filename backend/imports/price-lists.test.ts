import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { faults, importingItems, remarksOf } from '../testing/imports';
import { addItem, addTaxRate, upload } from '../testing/records';
import { orderGoods } from '../testing/supplies';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const imported = importingItems(backend);
const itemsOf = async (owner) => (await owner.ok.get('/inventory-items?inactive=true')).items;

test('two handles with one title are two items, once', async () => {
  const file =
    'Handle,Title,Variant Price,Variant Inventory Qty\nround,Round frame,90,4\nround-1,Round frame,140,7\n';
  const { owner, items } = await imported(file);
  expect(items.map(({ price, quantity }) => [price, quantity])).toEqual([
    [9000, 4],
    [14000, 7],
  ]);
  expect(await upload(owner.ok, 'items', file)).toMatchObject({ skipped: 2, remarks: [] });
});

test.each([{}, { columns: '{"Colour":null}' }])(
  'one name in two colours stays two items when Colour is then read as Variant (%j)',
  async (first) => {
    const file = 'Name,Colour,Price,Qty\nPanto,Gold,5,3\nPanto,Black,5,4\n';
    const { owner } = await imported(file, first);
    for (let again = 0; again < 2; again++)
      await upload(owner.ok, 'items', file, { columns: '{"Colour":"variant"}' });
    expect((await itemsOf(owner)).map(({ quantity }) => quantity).sort()).toEqual([3, 4]);
  },
);

test('one SKU on two rows with different barcodes is an error that says so', async () => {
  const { errors, created } = await imported('SKU,EAN,Name,Price\nA1,111,One,1\nA1,222,One,1\n');
  expect([created, errors]).toMatchObject([
    1,
    [{ row: 3, field: 'sku', message: expect.stringContaining('same SKU, and differs in EAN') }],
  ]);
});

test('stock below zero comes in as none, with a remark', async () => {
  const result = await imported('Title,Variant Price,Variant Inventory Qty\nRound frame,90,-1\n');
  expect(result.items).toMatchObject([{ quantity: 0 }]);
  expect(remarksOf(result)).toEqual(['2 The quantity is -1, so the item starts with none']);
});

test('a draft comes in inactive, with all its variants', async () => {
  const { items, remark_count } = await imported(
    'Handle,Title,Option1 Value,Variant Price,Status\nround,Round frame,Red,90,draft\nround,,Blue,90,\n',
  );
  expect([remark_count, items]).toMatchObject([2, [{ active: false }, { active: false }]]);
});

test('Loyverse’s Spanish export is read whole', async () => {
  const { items, remarks } = await imported(
    'REF,Nombre,Opción 1 valor,Precio [Centro],En inventario [Centro],Existencias bajas [Centro]\n1,Montura,Azul,90.00,4,1\n',
  );
  expect([remarks, items]).toMatchObject([
    [],
    [{ sku: '1', name: 'Montura – Azul', price: 9000, quantity: 4, reorder_level: 1 }],
  ]);
});

test.each(['Cost / Manufacturer Price', 'Precio de compra'])('%s is the cost', async (header) => {
  expect((await imported(`Name,Price,${header}\nA,9,4\n`)).items).toMatchObject([
    { price: 900, cost: 400 },
  ]);
});

const workbook = (...cells) => writeWorkbook([['SKU', 'Name', 'Price'], cells]).toBuffer();

test.each([
  ['signs', () => 'Name,Price\nA,$12.00\n'],
  ['a header', () => 'Name,Price (USD)\nA,12.00\n'],
  ['a number format', () => workbook('1', 'A', { value: 12, format: '"$"#,##0.00' })],
])('prices that %s put in dollars wait for the word of a euro shop', async (_, file) => {
  expect(await imported(await file())).toMatchObject({ created: 0, undecided: ['face_value'] });
  expect((await imported(await file(), { face_value: true })).items[0].price).toBe(1200);
  expect((await imported(await file(), {}, { currency: 'USD' })).created).toBe(1);
});

test.each([
  [73.326, '0.00', 7333],
  [1.005, '#,##0.00 [$€-C0A]', 101],
  [12.5, '0', 1250],
])(
  'a workbook’s %d under the format %s is %d, and a code keeps its zeros',
  async (value, format, price) => {
    const file = await workbook({ value: 123, format: '00000' }, 'A', { value, format });
    expect((await imported(file)).items).toMatchObject([{ sku: '00123', price }]);
  },
);

test('an unknown category and a second barcode are remarked on', async () => {
  const result = await imported('Name,Price,Category,EAN,UPC\nA,1,Gifts,111,222\n');
  expect(remarksOf(result).join()).toMatch(/222 is left out.*“Gifts” is read as “Other”/);
});

test('a price list changes items only when asked, after a preview, and never their stock', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner, { sku: 'A1', name: 'Panto', brand: 'Acme' });
  const file = 'SKU,Name,Brand,Price,Qty\na1,Panto,,120,9\nB2,Round,,80,2\n';
  const plain = await upload(owner.ok, 'items', file, { dry_run: true });
  expect(plain).toMatchObject({ created: 1, updated: 0, skipped: 1, undecided: ['update'] });
  expect(plain.skipped_rows[0].message).toContain('differs in Price');

  const preview = await upload(owner.ok, 'items', file, { dry_run: true, update: true });
  expect(preview.changes).toEqual([
    { row: 2, name: 'Panto', field: 'price', from: 10000, to: 12000 },
  ]);
  expect(remarksOf(preview)).toEqual(['2 Panto keeps its stock of 5. The file says 9']);
  expect(await itemsOf(owner)).toMatchObject([{ price: 10000 }]);
  expect(await upload(owner.ok, 'items', file, { update: true })).toEqual(preview);
  expect(await owner.ok.get(`/inventory-items/${item.id}`)).toEqual({ ...item, price: 12000 });
});

test('a SKU and one more column are enough, and a new name or barcode is found', async () => {
  const owner = await backend.openShop();
  const [, rate] = [await addItem(owner, { sku: 'A1' }), await addTaxRate(owner)];
  const file = 'SKU,Cost\nA1,12\nZ9,3\n';
  expect((await upload(owner.ok, 'items', file, { dry_run: true })).undecided).toEqual(['update']);
  const result = await upload(owner.ok, 'items', file, { update: true });
  expect([result.updated, faults(result)]).toEqual([1, ['3 name']]);
  await upload(owner.ok, 'items', 'SKU,Name,EAN,VAT\nA1,Zebra,777,5\n', { update: true });
  expect((await owner.ok.get('/inventory-items?q=zebra&barcode=777')).items).toMatchObject([
    { cost: 1200, price: 10000, quantity: 5, tax_rate_id: rate.id },
  ]);
});

test('an item on a supplier order cannot become made to order, or it could never arrive', async () => {
  const owner = await backend.openShop();
  await orderGoods(owner, [[await addItem(owner, { sku: 'A1', quantity: 0 }), 2, 100]]);
  const result = await upload(owner.ok, 'items', 'SKU,Made to order\nA1,yes\n', { update: true });
  expect(faults(result)).toEqual(['2 made_to_order']);
});

test('an item with stock cannot become made to order', async () => {
  const owner = await backend.openShop();
  await addItem(owner, { sku: 'A1' });
  const result = await upload(owner.ok, 'items', 'SKU,Made to order\nA1,yes\n', { update: true });
  expect(faults(result)).toEqual(['2 made_to_order']);
});
