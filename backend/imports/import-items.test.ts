import { expect, test } from 'vitest';
import { faults, importingItems } from '../testing/imports';
import { upload } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const imported = importingItems(backend);

test.each([
  [
    'Square',
    'Token,Item Name,Variation Name,SKU,Description,Categories,GTIN,Price,Default Unit Cost,New Quantity Main,Current Quantity Main,Stock Alert Enabled Main,Stock Alert Count Main\nT1,Aviator,Gold,A1,Light,Frames,,120.00,50.00,,4,Y,2',
    2,
  ],
  [
    'Shopify',
    'Handle,Title,Vendor,Type,Option1 Name,Option1 Value,Variant SKU,Variant Inventory Tracker,Variant Inventory Qty,Variant Inventory Policy,Variant Price,Variant Compare At Price,Cost per item\nav,Aviator,Acme,Frames,Colour,Black,A0,shopify,1,deny,99.00,,\nav,,,,,Gold,A1,shopify,4,deny,120.00,150.00,50.00\nav,,,,,,,,,,,,',
    0,
  ],
  [
    'Lightspeed',
    'id,handle,sku,name,description,product_category,variant_option_one_value,supply_price,retail_price,active,track_inventory,inventory_Main,reorder_point_Main,reorder_quantity_Main\n7,av,A1,Aviator,Light,Frames,Gold,50,120,1,1,4,2,9',
    2,
  ],
  [
    'Loyverse',
    'Handle,SKU,Name,Category,Cost,Track stock,Price [Main],In stock [Main],Low stock [Main]\nav,A1,Aviator – Gold,Frames,50.00,Y,120.00,4.000,2',
    2,
  ],
  [
    'opensourcepos',
    'Id,Item Number,Item Name,Category,Supplier ID,Cost Price,Unit Price,Reorder Level,Description,location_Main\n,,Aviator – Gold,Frames,3,50.00,120.00,2.000,Light,4.000',
    2,
  ],
])('an export shaped like %s’s', async (_, file, reorder_level) => {
  const { items, errors } = await imported(file);
  expect(errors).toEqual([]);
  expect(items.at(-1)).toMatchObject({
    name: 'Aviator – Gold',
    category: 'frame',
    price: 12000,
    cost: 5000,
    quantity: 4,
    reorder_level,
  });
});

test('a bad row is reported with its row, column and cause, and the good rows go in', async () => {
  const file =
    'Name,EAN,Price,Qty\n"Two\nlines",036000291452,5,1\n\nShort,3.65275E+11,5,1\nSlipped,,12,50,1\nWord,,5,many\n,,5,1\nBroken,,#N/A,1\nHalf,,5,1.5\n';
  const result = await imported(file);
  expect(result.items).toMatchObject([{ sku: 'ITEM-00001', barcode: '036000291452' }]);
  expect(faults(result)).toEqual([
    '4 barcode',
    '5 row',
    '6 quantity',
    '7 name',
    '8 price',
    '9 quantity',
  ]);
  expect(result.errors[0]).toMatchObject({
    column: 'EAN',
    message: expect.stringContaining('A spreadsheet shortened'),
  });
});

test('1,234 is read only when the file or the person says how', async () => {
  const alone = 'Name;Price\nA;1,234\n';
  expect(await imported(alone)).toMatchObject({
    created: 0,
    undecided: ['decimal_mark'],
    errors: [{ row: 2, field: 'price' }],
  });
  expect((await imported(alone, { decimal_mark: 'point' })).items[0].price).toBe(123400);
  expect((await imported(`${alone}B;9.50\n`)).items[0].price).toBe(123400);
  expect((await imported(alone, {}, { currency: 'JPY' })).items[0].price).toBe(1234);
  expect(faults(await imported(`${alone}B;9.50\nC;9,50\n`))).toEqual(['2 price']);
});

test('a second import adds and overwrites nothing, and says why for each row', async () => {
  const file =
    'SKU,Barcode,Name,Brand,Price,Quantity\nA1,,One,,1,5\n,036000291452,Two,,2,5\n,,Three,Acme,3,5\n,,Three,Other,3,5\nA1,,One,,1,5\n';
  const { owner, items, created, skipped_rows } = await imported(file);
  expect([created, skipped_rows]).toEqual([4, [{ row: 6, message: 'Row 2 is the same' }]]);
  const again = await upload(
    owner.ok,
    'items',
    file.replace('036000291452,Two', '0036000291452,Renamed').replaceAll(',5\n', ',7\n'),
  );
  expect(again).toMatchObject({ created: 0, skipped: 5, errors: [] });
  expect((await owner.ok.get('/inventory-items')).items).toEqual(items);
  expect((await owner.ok.get(`/stock-movements?item_id=${items[0].id}`)).items).toMatchObject([
    { delta: 5, reason: 'purchase' },
  ]);
});

test('a dry run shows the columns, which can be corrected, and writes nothing', async () => {
  const file = 'Name,Ticket,Current Quantity North,Current Quantity South\nCase,5,1,2\n';
  const first = await imported(file, { dry_run: true });
  expect(faults(first)).toEqual(['1 price', '1 quantity']);
  expect((await upload(first.owner, 'items', file)).status).toBe(422);
  const columns = JSON.stringify({ Ticket: 'price', 'Current Quantity North': null });
  expect(await imported(file, { dry_run: true, columns })).toMatchObject({
    created: 1,
    items: [],
    first_rows: [{ row: 2, values: { price: 500, quantity: 2 } }],
  });
});

test.each([
  ['Inventory No', 'sku'],
  ['Inventory #', 'sku'],
  ['Item #', 'sku'],
  ['UPC #', 'barcode'],
  ['Variant Barcodes', 'barcode'],
  ['Wholesale Price', 'cost'],
  ['Inventory Cost', null],
  ['Location Shelf', null],
])('the header %s is read as %s', async (header, field) => {
  expect((await imported(`Name,Price,${header}\nCase,5,7\n`)).columns[header]).toBe(field);
});

test('a maker’s code that two items share does not make them one', async () => {
  const file = 'System ID,Manufact. SKU,Item,Price\n21001,RB1,Gold,5\n21002,RB1,Black,5\n';
  expect((await imported(file)).created).toBe(2);
});

test('a namesake is refused with the way to tell it apart', async () => {
  const file = 'Name,Finish,Price\nPanto,Gold,5\nPanto,Black,5\n';
  expect((await imported(file)).errors[0].message).toContain('read it as “Variant”');
  expect((await imported(file, { columns: '{"Finish":"variant"}' })).created).toBe(2);
});

test.each([
  'Name,Price,Status\nA,1,In stock\nB,1,archived\n',
  'Name,Price,Archived\nA,1,N\nB,1,Y\n',
])('what another till had archived comes in inactive', async (file) => {
  expect((await imported(file)).items).toMatchObject([{ active: true }, { active: false }]);
});

test('among several currency signs, only the shop’s is read', async () => {
  const result = await imported('Name,Price\nA,$12\nB,¥1200\nC,50¢\n', {}, { currency: 'USD' });
  expect([result.created, faults(result)]).toEqual([1, ['3 price', '4 price']]);
});
