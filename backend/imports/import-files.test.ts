import { strFromU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { faults, importingItems } from '../testing/imports';
import { upload } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const imported = importingItems(backend);

describe('one table, saved in many ways', () => {
  const plain = 'SKU;Name;Price;Quantity\nF1;Étui € “chic”;12,50;3\n';
  test.each([
    ['semicolons and decimal commas', plain],
    ['a byte-order mark', `\ufeff${plain}`],
    ['UTF-16 with tabs', Buffer.from(`\ufeff${plain.replaceAll(';', '\t')}`, 'utf16le')],
    ['Excel’s code page', Buffer.from(plain.replace('€ “chic”', '\x80 \x93chic\x94'), 'latin1')],
    ['a title and empty rows', `Stock list, January\n\n;;;\n${plain}\n;;;\nTotal;;12,50;3\n`],
    ['a separator line and old line ends', `sep=;\r\n${plain.replaceAll('\n', '\r')}`],
    [
      'other headers, in another order',
      ' QTY , Retail Price (EUR),item_name,Item Code,Shelf\n3.0, "€ 12.50",Étui € “chic”,F1,B\n',
    ],
  ])('%s', async (_, file) => {
    const { items, errors } = await imported(file);
    expect(errors).toEqual([]);
    expect(items).toMatchObject([
      { sku: 'F1', name: 'Étui € “chic”', price: 1250, quantity: 3, category: 'other' },
    ]);
  });

  test('a workbook, on a later sheet, with number cells', async () => {
    const data = [
      ['Price list'],
      [],
      ['Name', 'Price', 'UPC'],
      ['Case', 0.1 + 0.2, 36000291452],
      ['Cord', 1.234, null],
    ];
    const file = await writeWorkbook([
      { sheet: 'Notes', data: [['Read', 'me']] },
      { sheet: 'Stock', data },
    ]).toBuffer();
    const result = await imported(file);
    expect(result.items).toMatchObject([{ price: 30, barcode: '036000291452' }]);
    expect(faults(result)).toEqual(['5 price']);
  });
});

describe('a workbook with a table on several sheets', () => {
  const workbook = () =>
    writeWorkbook([
      {
        sheet: 'Old',
        data: [
          ['Name', 'Price', 'Cost'],
          ['Monocle', 1, 1],
        ],
      },
      {
        sheet: 'Frames',
        data: [
          ['Name', 'Price'],
          ['Panto', 2],
        ],
      },
    ]).toBuffer();

  test('waits for the choice of one', async () => {
    const file = await workbook();
    const { owner, sheets, created } = await imported(file, { dry_run: true });
    expect([sheets, created]).toEqual([['Old', 'Frames'], 0]);
    expect((await upload(owner, 'items', file)).body.message).toContain('Old, Frames');
    expect((await upload(owner, 'items', file, { sheet: 'New' })).body.message).toContain('“New”');
    expect((await imported(file, { sheet: 'Frames' })).items).toMatchObject([{ name: 'Panto' }]);
  });

  test('passes over a hidden one', async () => {
    const parts = unzipSync(await workbook());
    const list = strFromU8(parts['xl/workbook.xml']).replace('name="Old"', '$& state="hidden"');
    const file = zipSync({ ...parts, 'xl/workbook.xml': Buffer.from(list) });
    expect((await imported(file)).items).toMatchObject([{ name: 'Panto' }]);
  });
});

test.each([
  ['ditto marks', 'Name,Brand,Price\nAviator,Acme,1\nPanto,",2\nRound,",3\n'],
  ['ditto marks in a column left out', 'Name,Shelf,Price\nAviator,B,1\nPanto,",2\nRound,",3\n'],
  ['two stray marks', 'Name,Brand,Price\nAviator,Acme,1\n"Panto,Acme,2\nCord 24",Acme,3\n'],
])('rows that %s run together are reported', async (_, file) => {
  const result = await imported(file);
  expect([result.created, faults(result)]).toEqual([1, ['3 row']]);
});

test('a file may be sent under its own media type', async () => {
  const { ok } = await backend.openShop();
  const sent = await ok.post('/imports/items', 'Name,Price\nA,1\n', { 'content-type': 'text/csv' });
  expect(sent.created).toBe(1);
});

const sheetOf = (xml) => Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': Buffer.from(xml) }));
test.each([
  ['an empty file', () => '', 422, 'empty'],
  ['a picture', () => Buffer.from('\x89PNG\r\n\x1a\n\0\0,\x01\x02', 'latin1'), 422, 'not a CSV'],
  ['a broken workbook', () => 'PK\x03\x04 and no more', 422, 'not a CSV'],
  ['an open quotation mark', () => 'Name,Price\nA,1\n"B,2\nC,3\n', 422, 'after row 2'],
  ['100,001 rows', () => `Name,Price\n${'A,1\n'.repeat(100_001)}`, 413, '100,000 rows'],
  ['over 20 MB', () => Buffer.alloc(20 * 2 ** 20 + 1), 413, '20 MB'],
  [
    'a workbook that unpacks to over 20 MB',
    () => sheetOf(' '.repeat(21 * 2 ** 20)),
    413,
    'Unpacked',
  ],
  [
    'a workbook with one far cell',
    () => sheetOf('<row r="99999"><c r="XFD99999"><v>1</v></c></row>'),
    413,
    'Unpacked',
  ],
])('%s is refused with its cause', async (_, file, status, cause) => {
  const answer = await upload(await backend.openShop(), 'items', file());
  expect([answer.status, answer.body.message]).toEqual([status, expect.stringContaining(cause)]);
});
