import { addItem, addOrder, lineOf, stockOf } from '../backend/testing/records';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { scanWithKeys } from './support/scanner';
import { button, textbox } from './support/screens';

const row = (page, name) => page.getByRole('button', { name: new RegExp(`${name}.*in stock`) });

test('the owner adds an item, and is told whose SKU is taken', async ({ page, owner }) => {
  await signIn(page, owner, '/inventory');
  await expect(page.getByText('No items yet')).toBeVisible();
  await addItem(owner, { sku: 'FR-1', name: 'Aviator' });
  await button(page, 'Add item').click();
  const form = page.getByRole('dialog', { name: 'New item' });
  await button(form, 'Save').click();
  await expect(form.getByText('Required')).toHaveCount(3);
  await expectAccessible(page);

  await textbox(form, 'Name').fill('Round 47');
  await textbox(form, 'SKU').fill('fr-1');
  await textbox(form, 'Price').fill('129,90');
  await textbox(form, 'Quantity').fill('4');
  await textbox(form, 'Barcode').focus();
  await scanWithKeys(page, '(01)00036000291452(17)300630(10)A1');
  await expect(textbox(form, 'Barcode')).toHaveValue('0036000291452');
  await button(form, 'Save').click();
  await expect(form.getByText('Aviator already has this SKU')).toBeVisible();
  await textbox(form, 'SKU').fill('FR-2');
  await page.keyboard.press('Enter');

  await expect(row(page, 'Round 47')).toContainText(/€129\.90.*4 in stock/);
  await expect(page.getByRole('heading', { name: 'Round 47' })).toBeVisible();
  await expect(page.getByText('Purchase')).toBeVisible();
  await expectAccessible(page);
});

test('the list is searched and filtered, and a reload keeps both', async ({ page, owner }) => {
  await addItem(owner, { name: 'Aviator', brand: 'Ellwick' });
  await addItem(owner, { name: 'Round', brand: 'Ellwick', quantity: 1 });
  await addItem(owner, { name: 'Saline', category: 'solution', quantity: 0 });
  await signIn(page, owner, '/inventory');
  await expect(row(page, '')).toHaveCount(3);
  await button(page, 'Filters').click();
  await button(page, 'Solution').click();
  await expect(row(page, '')).toHaveText([/Saline.*Out of stock/]);
  await button(page, 'Solution').click();
  await button(page, 'Low stock').click();
  await page.getByRole('searchbox').fill('ellw');
  await expect(row(page, '')).toHaveText([/Round/]);
  await expectAccessible(page);

  await page.reload();
  await expect(row(page, '')).toHaveText([/Round/]);
  await button(page, 'Remove Low stock').click();
  await expect(row(page, '')).toHaveCount(2);
});

test('saving a form that was left open undoes no sale', async ({ page, owner }) => {
  const item = await addItem(owner, { name: 'Aviator', quantity: 5 });
  await signIn(page, owner, `/inventory?id=${item.id}`);
  await button(page, 'Edit').click();
  await textbox(page, 'Quantity').fill('6');
  const order = await addOrder(owner, { lines: [lineOf(item, 2)] });
  await owner.ok.patch(`/inventory-items/${item.id}`, { price: 12000 });
  await button(page, 'Save').click();
  await expect(row(page, 'Aviator')).toContainText(/€120\.00.*4 in stock/);

  await page.getByRole('button', { name: /Sale INV-000001/ }).click();
  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}`));
});

test('a delivery is scanned and picked, and saved once', async ({ page, owner }) => {
  const saline = await addItem(owner, { name: 'Saline', barcode: '036000291452' });
  const frame = await addItem(owner, { name: 'Aviator', sku: 'FR-1' });
  await addItem(owner, { name: 'A lookalike', sku: 'FR-10' });
  await signIn(page, owner, '/inventory');
  await button(page, 'Receive a delivery').click();
  const delivery = page.getByRole('dialog', { name: 'Receive a delivery' });
  await delivery.getByRole('searchbox').fill('fr-1');
  await page.keyboard.press('Enter');
  await textbox(delivery, 'Received: Aviator').fill('12');
  // The focus is still in that quantity, which must not take the code for its value.
  for (const code of ['036000291452', '0036000291452']) await scanWithKeys(page, code);
  await expect(textbox(delivery, 'Received: Saline')).toHaveValue('2');
  await expect(textbox(delivery, 'Received: Aviator')).toHaveValue('12');
  await expectAccessible(page);

  await button(delivery, 'Receive 14 units').dblclick();
  await expect(row(page, 'Aviator')).toContainText('17 in stock');
  expect([await stockOf(owner, saline), await stockOf(owner, frame)]).toEqual([7, 17]);
});

test('an unsold item is deleted, and a sold one deactivated', async ({ page, owner }) => {
  await addItem(owner, { name: 'Unsold' });
  await addOrder(owner, { lines: [lineOf(await addItem(owner, { name: 'Aviator' }))] });
  await signIn(page, owner, '/inventory');
  for (const [name, action] of [
    ['Unsold', 'Delete'],
    ['Aviator', 'Deactivate'],
  ]) {
    await row(page, name).click();
    await button(page, action).click();
    await button(page.getByRole('dialog'), action).click();
    await expect(row(page, name)).toHaveCount(0);
  }
  await button(page, 'Reactivate').click();
  await expect(row(page, '')).toHaveText([/Aviator/]);
});

test('a scanner opens an item or a ticket, and staff see no cost', async ({
  page,
  owner,
  staff,
}) => {
  const item = await addItem(owner, { name: 'Aviator', barcode: '036000291452' });
  const order = await addOrder(owner, { lines: [lineOf(item)] });
  await signIn(page, staff, '/inventory');
  await row(page, 'Aviator').waitFor();
  await scanWithKeys(page, '(01)00036000291452(17)300630(10)A1');
  await expect(page.getByText('Stock history')).toBeVisible();
  await expect(page.getByText(/Cost|Margin|Stock value/)).toHaveCount(0);

  await scanWithKeys(page, 'NO-SUCH-1');
  const unknown = page.getByRole('dialog', { name: 'Unknown code' });
  await expect(unknown).toContainText('The owner can add it');
  await expect(button(unknown, 'Add as a new item')).toHaveCount(0);
  await button(unknown, 'Close').click();

  await page.getByRole('searchbox').focus();
  await scanWithKeys(page, order.order_no);
  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}`));
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('an adjustment shows its result first, and stops at zero', async ({ page, owner }) => {
    const item = await addItem(owner, { name: 'Aviator', quantity: 5 });
    await signIn(page, owner, '/inventory');
    await row(page, 'Aviator').click();
    await button(page, 'Adjust stock').click();
    const form = page.getByRole('dialog', { name: 'Adjust stock' });
    await textbox(form, 'Change in quantity').fill('-6');
    await expect(form.getByText('Only 5 left of Aviator')).toBeVisible();
    for (let taps = 0; taps < 4; taps++) await button(form, 'Add one').click();
    await expect(form).toContainText(/Now5.*After3/);
    await textbox(form, 'Note').fill('Scratched');
    await expectAccessible(page);
    await button(form, 'Save').click();

    await expect(form).toHaveCount(0);
    await expect(page.getByText('Scratched')).toBeVisible();
    expect(await stockOf(owner, item)).toBe(3);
    await button(page, 'Back').click();
    await expect(row(page, 'Aviator')).toContainText('3 in stock');
  });

  test('without a camera a code is typed, and becomes a new item', async ({ page, owner }) => {
    await signIn(page, owner, '/inventory');
    await button(page, 'Scan a barcode').click();
    await expect(page.getByText('Type the code instead')).toBeVisible();
    await expectAccessible(page);
    await textbox(page, 'Type the code').fill('96385074');
    await button(page, 'Use code').click();
    await button(page, 'Add as a new item').click();
    await expect(textbox(page, 'Barcode')).toHaveValue('96385074');
    for (const [name, value] of Object.entries({ Name: 'Cloth', SKU: 'AC-1', Price: '3' }))
      await textbox(page, name).fill(value);
    await button(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'Cloth' })).toBeVisible();
  });
});
