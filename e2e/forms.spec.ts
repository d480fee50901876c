import { addItem, addOrder, lineOf, moveOrder, stockOf } from '../backend/testing/records';
import { counter } from './support/counter';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { button, chooseFromMenu, field, heading, shown, textbox } from './support/screens';

const orderOf = (client, order) => client.ok.get(`/orders/${order.id}`);

test('Retry saves a payment as it was corrected', async ({ page, owner }) => {
  const order = await addOrder(owner);
  await signIn(page, owner, `/orders?id=${order.id}`);
  await button(page, 'Add payment').click();
  const { enter, owed } = counter(page);
  await enter('50', 'Cash');
  await page.route('**/payments', (route) => route.abort(), { times: 1 });
  await button(page, 'Save payment').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await enter('30', 'Card');
  await button(page, 'Retry').click();
  await expect(owed).toHaveText('Balance€168.00');
  expect((await orderOf(owner, order)).payments).toMatchObject([{ amount: 3000, method: 'card' }]);
});

test('a double tap on a row does not press the Save that appears there', async ({
  page,
  owner,
}) => {
  for (let count = 0; count < 8; count += 1) await addOrder(owner);
  await signIn(page, owner, '/payments');
  const { rows, dialog, confirm } = counter(page);
  await rows.first().click();
  const save = await button(dialog, 'Save payment').boundingBox();
  await confirm('Close');
  const spots = await Promise.all((await rows.all()).map((row) => row.boundingBox()));
  const y = [save.y + 8, save.y + save.height - 8].find((at) =>
    spots.some((row) => row.y + 4 < at && at < row.y + row.height - 4),
  );
  const payments = [];
  page.on(
    'request',
    (request) =>
      request.method() === 'POST' && /payments$/.test(request.url()) && payments.push(request),
  );

  // The clock stands still, so that a busy machine cannot part the two taps.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  await page.mouse.click(save.x + 100, y);
  await expect(button(dialog, 'Save payment')).toBeVisible();
  await page.mouse.click(save.x + 100, y);
  await page.clock.resume();
  await field(dialog, 'Amount').fill('7');
  await confirm('Save payment');
  expect(payments.map((request) => request.postDataJSON().amount)).toEqual([700]);
});

test('a delivery saves the count that was typed, or nothing', async ({ page, owner }) => {
  const item = await addItem(owner, { name: 'Aviator' });
  await signIn(page, owner, '/inventory');
  await button(page, 'Receive a delivery').click();
  const { dialog, confirm } = counter(page);
  await dialog.getByRole('searchbox').fill('Avia');
  await button(dialog, /Aviator/).click();
  const count = textbox(dialog, 'Received: Aviator');
  await count.clear();
  await count.pressSequentially('12x');
  await button(dialog, 'Save').click();
  await expect(shown(page, 'Correct the count of Aviator first')).toBeVisible();
  await expect(count).toHaveValue('12x');
  await count.clear();
  await count.pressSequentially('02');
  await confirm('Receive 2 units');
  expect(await stockOf(owner, item)).toBe(7);
});

test('a return of more than was sold is refused, not trimmed', async ({ page, owner }) => {
  const item = await addItem(owner, { name: 'Aviator' });
  const order = await addOrder(owner, { lines: [lineOf(item, 2)] });
  for (const to of ['ready', 'delivered']) await moveOrder(owner, order, to);
  await signIn(page, owner, `/orders?id=${order.id}`);
  await button(page, 'Record a return').click();
  const { dialog, confirm } = counter(page);
  const count = textbox(dialog, order.lines[0].description);
  await textbox(dialog, 'Reason').fill('Too wide');
  await count.fill('11');
  await button(dialog, 'Save return').click();
  await expect(dialog.getByRole('alert')).toHaveText([/at most 2/, /Correct the counts/]);
  await count.fill('1');
  await confirm('Save return');
  expect(await stockOf(owner, item)).toBe(4);
});

test('Edit item saves its price and quantity together or not at all', async ({ page, owner }) => {
  const item = await addItem(owner, { price: 1000 });
  const stored = () => owner.ok.get(`/inventory-items/${item.id}`);
  await signIn(page, owner, `/inventory?id=${item.id}`);
  await button(page, /^Edit/).click();
  const { dialog, confirm } = counter(page);
  await textbox(dialog, 'Price').fill('20');
  await textbox(dialog, 'Quantity').fill('2');
  await addOrder(owner, { lines: [lineOf(item, 4)] });
  await button(dialog, 'Save').click();
  await expect(dialog.getByRole('alert')).toContainText('The stock fell to 1 meanwhile');
  expect(await stored()).toMatchObject({ price: 1000, quantity: 1 });
  await confirm('Save');
  expect(await stored()).toMatchObject({ price: 2000, quantity: 2 });
});

test('Back asks before it drops what was typed in a dialog', async ({ page, owner }) => {
  await signIn(page, owner);
  const { section, dialog, confirm } = counter(page);
  await section('Inventory');
  await button(page, 'Add item').click();
  await textbox(dialog, 'Name').fill('Round 47');
  await page.goBack();
  await button(dialog, 'Keep editing').click();
  await expect(textbox(dialog, 'Name')).toHaveValue('Round 47');
  await expect(page).toHaveURL(/inventory/);
  await page.goBack();
  await confirm('Discard');
  await page.goBack();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test('Back asks before it drops changes to the Shop Profile', async ({ page, owner }) => {
  await signIn(page, owner);
  await chooseFromMenu(page, 'Shop Profile');
  await textbox(page, 'Shop name').fill('Half typed');
  await page.goBack();
  await counter(page).confirm('Keep editing');
  await expect(textbox(page, 'Shop name')).toHaveValue('Half typed');
  await page.goBack();
  await counter(page).confirm('Discard');
  await expect(heading(page, 'Shop Profile')).toHaveCount(0);
  await expect(page).toHaveURL(/\/app\/?$/);
});

test('a long jump in invoice numbers is asked about, and the profile stays savable', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/shop-profile');
  await textbox(page, 'Next invoice number').fill('999999999');
  await button(page, 'Save').click();
  await expect(shown(page, 'will be INV-999999999 instead of INV-000001')).toBeVisible();
  await counter(page).confirm('Skip and save');
  await expect(shown(page, /^Saved$/)).toBeVisible();
  expect((await addOrder(owner)).order_no).toBe('INV-999999999');

  await page.goto('/app/shop-profile');
  await expect(textbox(page, 'Next invoice number')).toHaveValue('1000000000');
  await textbox(page, 'Tax rate %').fill('21 %');
  await button(page, 'Save').click();
  await expect(shown(page, /^Saved$/)).toBeVisible();
  expect((await owner.ok.get('/shops/current')).tax_rate).toBe(21);
});

test('a refused drop-down is scrolled to', async ({ page, owner }) => {
  await addOrder(owner);
  await page.setViewportSize({ width: 390, height: 600 });
  await signIn(page, owner, '/shop-profile');
  await field(page, 'Currency').selectOption('USD');
  await textbox(page, 'Shop name').focus();
  await expect(field(page, 'Currency')).not.toBeInViewport();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(field(page, 'Currency')).toBeFocused();
});

test('a commission takes its percent sign, and half a birth date stops the save', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/customers');
  const { dialog, confirm, segment } = counter(page);
  await button(page, 'Add customer').click();
  await textbox(dialog, 'Name').fill('Ana Ruiz');
  await textbox(dialog, 'Phone').fill('612345678');
  await field(dialog, /birth/i).pressSequentially('0312');
  await button(dialog, 'Save').click();
  await expect(field(dialog, /^(date of birth|birth date)$/i)).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await button(dialog, /^Clear/).click();
  await confirm('Save');

  await segment('Doctors');
  await button(page, 'Add doctor').click();
  await textbox(dialog, 'Name').fill('Dr Vega');
  await field(dialog, /^Commission/).fill('10%');
  await confirm('Save');
  expect((await owner.ok.get('/doctors')).items).toMatchObject([{ commission_pct: 10 }]);
});
