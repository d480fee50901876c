import { readFile } from 'node:fs/promises';
import {
  addCustomer,
  addDoctor,
  addItem,
  addOrder,
  lineOf,
  moveOrder,
} from '../backend/testing/records';
import { addDays, dayIn } from '../domain/days';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { printedBy } from './support/printing';
import { button, chooseFromMenu, field, heading, shown } from './support/screens';

const today = dayIn('UTC');
const reportAt = (name, from = addDays(today, -1)) =>
  `/reports?name=${name}&from=${from}&to=${addDays(today, 1)}`;
const card = (page, name) =>
  page.getByRole('main').getByRole('tab', { name: new RegExp(`^${name} [€\\d]`) });
const row = (page, text) => page.getByRole('row').filter({ hasText: text });
const cellsOf = (page, text) => row(page, text).getByRole('cell');
const itemsListed = (page) =>
  page.getByRole('table', { name: 'Item by item', exact: true }).getByRole('rowheader');

/** Two frames less 20.00, which make 198.00, with 50.00 paid; and an order that was cancelled. */
async function trade(owner) {
  const customer = await addCustomer(owner, { name: 'Étui Marchand' });
  const doctor = await addDoctor(owner, { name: 'Dr Okafor', commission_pct: 10 });
  const item = await addItem(owner, { name: 'Aviator', reorder_level: 3 });
  await addItem(owner, { name: 'Cat-eye' });
  const sale = { customer_id: customer.id, doctor_id: doctor.id };
  const order = await addOrder(owner, {
    ...sale,
    lines: [lineOf(item, 2)],
    discount: 2000,
    advance: { amount: 5000, method: 'card' },
  });
  await moveOrder(owner, await addOrder(owner, sale), 'cancelled');
  return { customer, doctor, item, order };
}

async function exported(page, scope = page) {
  const download = page.waitForEvent('download');
  await button(scope, 'Export CSV').click();
  return readFile(await (await download).path(), 'utf8');
}

test('the sales report adds up, and a day opens its orders', async ({ page, owner }) => {
  const { order } = await trade(owner);
  await signIn(page, owner);
  await chooseFromMenu(page, 'Reports');
  await button(page, 'Last 7 days').click();
  await expect(card(page, 'Sales')).toContainText('€198.00');
  await expect(card(page, 'Inventory')).toContainText('€320.00');
  await expect(card(page, 'Doctors')).toContainText('€19.80');
  await expect(cellsOf(page, 'Total')).toHaveText([
    '1',
    '€198.00',
    '€0.00',
    '€50.00',
    '€0.00',
    '€148.00',
  ]);
  await expect(page.getByTestId('part').filter({ hasText: 'Card' })).toContainText('100%€50.00');
  await expectAccessible(page);

  const chart = page.getByRole('img', { name: /^Revenue by day\..*€198\.00/ });
  const reading = page.getByTestId('chart-reading').filter({ visible: true });
  await expect(reading).toContainText('€198.00 · 1 order');
  await chart.getByTestId('bar').first().hover();
  await expect(reading).toContainText('€0.00 · 0 orders');

  await page.getByRole('row').nth(1).press('Enter');
  await expect(page.getByRole('dialog').getByRole('rowheader')).toHaveText([/INV-000001/, 'Total']);
  await expectAccessible(page);
  await row(page, order.order_no).click();
  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}`));
  await page.goBack();
  await button(page.getByRole('dialog'), 'Close').click();
  await expect(button(page, 'Last 7 days')).toHaveAttribute('aria-pressed', 'true');
});

test('the inventory report shows margin, low stock and what did not sell', async ({
  page,
  owner,
}) => {
  const { item } = await trade(owner);
  await signIn(page, owner, reportAt('inventory'));
  await expect(cellsOf(page, 'Aviator')).toHaveText(['2', '€180.00', '€100.00', '3', '€120.00']);
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Did not sell' }).click();
  await expect(itemsListed(page)).toHaveText([/Cat-eye/, 'Total']);
  await page.getByRole('tab', { name: 'Low stock' }).click();
  await expect(itemsListed(page)).toHaveText([/Aviator/]);
  await row(page, 'Aviator').click();
  await expect(page).toHaveURL(new RegExp(`/inventory/${item.id}`));
});

test('on a phone, Back returns from a row to its report, whose axis is whole', async ({
  page,
  owner,
}) => {
  await trade(owner);
  await page.setViewportSize({ width: 390, height: 844 });
  await signIn(page, owner, reportAt('customers'));
  await row(page, 'Marchand').click();
  await expect(page).toHaveURL(/\/customers/);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/reports/);

  await page.goto(`/app${reportAt('sales')}`);
  const tick = page.getByText('€200', { exact: true });
  expect(await tick.evaluate((label) => label.scrollWidth - label.clientWidth)).toBe(0);
  await page.getByRole('row').first().click();
  await button(page, 'This day’s payments and refunds').click();
  await expect(page.getByTestId('takings-net')).toHaveText('Takings€50.00');
});

test('a long list is read to its end, a page of rows at a time', async ({ page, owner }) => {
  for (let number = 101; number <= 305; number++) await addItem(owner, { name: `Case ${number}` });
  await signIn(page, owner, reportAt('inventory'));
  await page.getByRole('tab', { name: 'Did not sell' }).click();
  for (let first = 101; first <= 281; first += 20) {
    await expect(itemsListed(page).first()).toContainText(`Case ${first}`);
    await button(page, 'Next rows').click();
  }
  await expect(shown(page, '201–205 of 205')).toBeVisible();
  await expect(itemsListed(page)).toHaveCount(6);
  await expect(button(page, 'Next rows')).toBeDisabled();
});

test('a doctor’s statement names orders and returns, and no patient', async ({ page, owner }) => {
  const { order, doctor } = await trade(owner);
  await moveOrder(owner, order, 'ready');
  await moveOrder(owner, order, 'delivered');
  await owner.ok.post(`/orders/${order.id}/returns`, {
    lines: [{ line_id: order.lines[0].id, qty: 1 }],
    restock: true,
    reason: 'Too wide',
  });
  await signIn(page, owner, reportAt('doctors'));
  await expect(cellsOf(page, 'Dr Okafor')).toHaveText([
    '1',
    '€99.00',
    '€9.90',
    '€0.00',
    '€9.90',
    /Statement/,
  ]);
  await expectAccessible(page);

  await button(page, 'Statement for Dr Okafor').click();
  await expect(cellsOf(page, '(return)')).toHaveText(['-€99.00', '10%']);
  await expectAccessible(page);
  expect(await exported(page, page.getByRole('dialog'))).toContain('INV-000001,return,-99.00,10');
  const { text } = await printedBy(button(page, 'Print'));
  expect(text).toMatch(/Dr Okafor.*€9\.90.*INV-000001 \(return\)/s);
  expect(text).not.toContain('Marchand');

  await button(page, 'Close').click();
  await row(page, 'Dr Okafor').getByRole('rowheader').click();
  await expect(page).toHaveURL(new RegExp(`/customers/${doctor.id}`));
});

test('the customer report downloads as a file that Excel reads safely', async ({ page, owner }) => {
  const { customer } = await trade(owner);
  await addOrder(owner, { customer_id: (await addCustomer(owner, { name: '=1+1' })).id });
  await signIn(page, owner, reportAt('customers'));
  await expect(cellsOf(page, 'Total')).toHaveText(['2', '€396.00']);
  await expect(page.getByTestId('part').filter({ hasText: 'Not yet due' })).toContainText(
    '€346.00',
  );
  await expectAccessible(page);
  const file = await exported(page);
  expect(file).toMatch(/^\uFEFFcustomer_id,name/);
  expect(file).toContain('Étui Marchand,1,198.00');
  expect(file).toContain("'=1+1");
  await row(page, 'Marchand').click();
  await expect(page).toHaveURL(new RegExp(`/customers/${customer.id}`));
});

test('a backwards or over-long range says what is wrong', async ({ page, owner }) => {
  await signIn(page, owner, reportAt('sales', '2001-01-01'));
  await expect(page.getByRole('alert')).toContainText('Choose a range of at most 3700 days');
  await button(page, 'Other dates').click();
  await field(page, 'From').fill('2024-03-02');
  await field(page, 'To').fill('2024-03-01');
  await expect(shown(page, 'The end date is before the start date')).toBeVisible();
  await field(page, 'To').fill('2044-03-01');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('at most 3700 days');
  await field(page, 'To').fill('2025-03-02');
  await button(page, 'Apply').click();
  await expect(heading(page, 'Revenue by month')).toBeVisible();
  await expect(shown(page, 'Nothing in these dates')).toHaveCount(2);
});

test('a report that fails says so, and is not asked for over and over', async ({
  page,
  owner,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 500/);
  await trade(owner);
  const failure = { status: 500, json: { code: 'internal', message: 'The disk is full' } };
  let asked = 0;
  await page.route('**/reports/sales?*', (route) => {
    asked += 1;
    return route.fulfill(failure);
  });
  await signIn(page, owner, reportAt('sales'));
  await expect(card(page, 'Doctors')).toContainText('€19.80');
  await expect(page.getByRole('alert')).toContainText('The disk is full');
  await expectAccessible(page);
  expect(asked).toBeLessThan(10);

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(card(page, 'Sales')).toContainText('€198.00');
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('each figure of a row carries its heading', async ({ page, owner }) => {
    await trade(owner);
    await signIn(page, owner, reportAt('sales'));
    await card(page, 'Doctors').click();
    await expect(cellsOf(page, 'Okafor')).toHaveText([
      'Orders1',
      'Revenue€198.00',
      'Commission€19.80',
      'Paid€0.00',
      'Owed€19.80',
      /Statement/,
    ]);
    await expectAccessible(page);
  });
});

test('the rail leads an owner to the reports, and no one else', async ({ page, owner, staff }) => {
  const rail = page.getByRole('navigation');
  await signIn(page, owner, '/');
  await rail.getByRole('tab', { name: 'Reports' }).click();
  await expect(heading(page, 'Reports')).toBeVisible();

  await owner.ok.patch(`/members/${staff.user_id}`, { role: 'owner' });
  await staff.ok.patch(`/members/${owner.user_id}`, { role: 'staff' });
  await page.goto('/app/');
  await expect(rail.getByRole('tab')).toHaveCount(5);
});
