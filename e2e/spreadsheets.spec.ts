import { readFile } from 'node:fs/promises';
import writeWorkbook from 'write-excel-file/node';
import { addCustomer, addItem, addOrder, lineOf } from '../backend/testing/records';
import { orderEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';

async function choose(page, name, text) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') });
}

test('a messy item file is corrected, imported and sold from', async ({ page, owner }) => {
  await addCustomer(owner, { name: 'Ana Ruiz' });
  await signIn(page, owner, '/import?kind=items');
  await choose(
    page,
    'stock.csv',
    'Stock list;;;\r\n\r\nITEM NAME;Ticket;Qty;EAN\r\nÉtui rouge;12,50;3;\r\nAviator;1.199,90;2;036000291452\r\nCord;4,00;1;3,65275E+11\r\n;;;\r\n',
  );

  await expect(page.getByText('No column is read as “price”')).toBeVisible();
  await page.getByLabel('Ticket').selectOption({ label: 'Price' });
  await expect(page.getByText('Row 6 · EAN')).toBeVisible();
  await expect(page.getByText('€1,199.90')).toBeVisible();
  await expectAccessible(page);
  expect((await owner.ok.get('/inventory-items')).items).toEqual([]);
  await page.getByRole('button', { name: 'Import 2 items' }).click();
  await expect(page.getByText('2 items were added.')).toBeVisible();

  await page.goto('/app/order-editor');
  const editor = orderEditor(page);
  await editor.pickCustomer('Ana Ruiz');
  await editor.addItem('Étui rouge');
  expect(await owner.ok.get(`/orders/${await editor.save()}`)).toMatchObject({ total: 1375 });
});

test('unclear dates are asked about, and the customers can be exported again', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/import');
  await choose(page, 'people.csv', 'Name,Mobile,DOB\nAna Ruiz,202 555 0143,03/04/1980\n');
  await expect(page.getByRole('button', { name: 'Import 0 customers' })).toBeDisabled();
  await page.getByLabel('In this file, 03/04/2020 means').selectOption('day_first');
  await page.getByRole('button', { name: 'Import 1 customer' }).click();
  await expect(page.getByText('1 customer was added.')).toBeVisible();

  await page.getByRole('tab', { name: 'Export' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download Customers as CSV' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^\ufeffname,phone.*\r\nAna Ruiz,202 555 0143,,1980-04-03/,
  );
});

test('a workbook’s sheets are imported one after another', async ({ page, owner }) => {
  const names = ['Frames', 'Lenses'];
  const sheets = names.map((sheet) => ({
    sheet,
    data: [
      ['Name', 'Price'],
      [sheet, 5],
    ],
  }));
  await signIn(page, owner, '/import?kind=items');
  await choose(page, 'stock.xlsx', await writeWorkbook(sheets).toBuffer());
  for (const name of names) {
    await page.getByLabel('Sheet to import').selectOption(name);
    await page.getByRole('button', { name: 'Import 1 item' }).click();
    await expect(page.getByText('1 item was added.')).toBeVisible();
  }
  expect((await owner.ok.get('/inventory-items')).items.map(({ name }) => name)).toEqual(names);
});

test('a price list shows old and new, and order lines are exported by date', async ({
  page,
  owner,
}) => {
  const item = await addItem(owner, { sku: 'A1', name: 'Panto' });
  await signIn(page, owner, '/import?kind=items');
  await choose(page, 'prices.csv', 'SKU,Price,Season\nA1,120.00,Spring\n');
  await page.getByRole('switch', { name: 'Update the items that are already there' }).click();
  await expect(page.getByText('Price: €100.00 → €120.00')).toBeVisible();
  await expect(page.getByText('are left out: Season')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import 1 row' }).click();
  await expect(page.getByText('1 row updated what was there.')).toBeVisible();
  const repriced = await owner.ok.get(`/inventory-items/${item.id}`);
  expect(repriced).toMatchObject({ price: 12000, quantity: 5 });

  await addOrder(owner, { lines: [lineOf(repriced)] });
  await page.getByRole('tab', { name: 'Export' }).click();
  await page.getByText('Choose dates').click();
  await page.getByText('Last 7 days').click();
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download Order lines as CSV' }).click();
  const download = await started;
  expect(download.suggestedFilename()).toMatch(/^order-lines-[\d-]{21}\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toContain('A1,frame,,Panto');
});
