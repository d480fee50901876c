import { addCustomer, addItem, stockOf } from '../backend/testing/records';
import { orderEditor, savedOrderId } from './support/editor';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { openShop } from './support/people';

/** The editor, open for a new customer of this shop. */
async function openForCustomer(page, owner) {
  const customer = await addCustomer(owner, { name: 'Ana Ruiz' });
  await signIn(page, owner, `/order-editor?customer=${customer.id}`);
  return orderEditor(page);
}

test('a whole order is entered by keyboard', async ({ page, owner }) => {
  await addCustomer(owner, { name: 'Ana Ruiz' });
  await addItem(owner, { name: 'Aviator' });
  await addItem(owner, { name: 'Solution', price: 900, barcode: '036000291452' });
  await signIn(page, owner, '/order-editor');
  const editor = orderEditor(page);
  const enter = async (field, text) => {
    await expect(field).toBeFocused();
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  };
  const tabTo = async (target) => {
    for (let tabs = 0; tabs < 40; tabs++) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  };

  await enter(editor.customerSearch, 'ruiz');
  await enter(editor.goodsSearch, 'avi');
  await expect(editor.lines).toHaveCount(1);
  await enter(editor.goodsSearch, '(01)00036000291452(17)300630(10)A1');
  await expect(editor.lines).toHaveCount(2);
  await enter(editor.goodsSearch, 'Progressive lens');
  await enter(editor.price('Progressive lens'), '91');
  await tabTo(editor.field('Fitting height, right'));
  await page.keyboard.type('18.5');
  await tabTo(editor.button('Right eye: Progressive lens'));
  await page.keyboard.press('Space');
  await tabTo(editor.discount);
  await page.keyboard.type('10');
  await tabTo(editor.button('In %'));
  await page.keyboard.press('Enter');
  await tabTo(editor.button('Today'));
  await page.keyboard.press('Enter');
  await tabTo(editor.field('Notes'));
  await page.keyboard.type('Thin edges');
  await tabTo(editor.advance);
  await enter(editor.advance, '50');

  const order = await owner.ok.get(`/orders/${await savedOrderId(page)}`);
  expect(order).toMatchObject({
    ...{ discount: 2000, total: 19800, paid: 5000, due_date: order.day },
    ...{ r_fitting_height: 18.5, notes: 'Thin edges' },
    lines: [{ eye: null }, { description: 'Solution' }, { unit_price: 9100, eye: 'right' }],
  });
});

test('a digit typed at the instant that a field takes the focus is kept', async ({
  page,
  owner,
}) => {
  const editor = await openForCustomer(page, owner);
  await editor.addService('Lenses', '80');
  await editor.discount.fill('5');
  await editor.advance.focus();
  await editor.discount.evaluate((box) => {
    box.focus();
    document.execCommand('insertText', false, '1');
    return new Promise((timersRan) => setTimeout(timersRan));
  });
  await page.keyboard.type('2');
  await expect(editor.discount).toHaveValue('12');

  await editor.price('Lenses').click();
  await page.keyboard.type('9');
  await expect(editor.price('Lenses')).toHaveValue('9');
});

test('tax is rounded once and half up, as the server does', async ({ page, owner }) => {
  const editor = await openForCustomer(page, owner);
  for (const name of ['Tint', 'Polish', 'Screws']) await editor.addService(name, '10.05');
  await expect(editor.figure('tax')).toContainText('€3.02');

  for (const name of ['Polish', 'Screws']) await editor.remove(name);
  await editor.price('Tint').fill('100.75');
  await editor.discount.fill('20');
  await expect(editor.figure('tax')).toContainText('€8.08');
  await expect(editor.figure('total')).toContainText('€88.83');
  expect(await owner.ok.get(`/orders/${await editor.save()}`)).toMatchObject({
    tax: 808,
    total: 8883,
  });
});

test('a quantity that is no whole number is pointed out, and never run together', async ({
  page,
  owner,
}) => {
  const editor = await openForCustomer(page, owner);
  await editor.addService('Repair', '10');
  const quantity = editor.quantity('Repair');
  await quantity.clear();
  await quantity.pressSequentially('1.5');
  await expect(page.getByText('Enter a whole number')).toBeVisible();
  await page.keyboard.press('Tab');
  await editor.button('Save order').click();
  await expect(quantity).toHaveValue('1.5');
  await quantity.fill('1000');
  await expect(page.getByText('Must be at most 999')).toBeVisible();
  await editor.button('Save order').click();
  await quantity.clear();
  await quantity.pressSequentially('05');
  await expect(editor.figure('subtotal')).toContainText('€50.00');
  expect((await owner.ok.get('/orders')).items).toEqual([]);
  await quantity.fill('٣');
  await expect(editor.figure('subtotal')).toContainText('€30.00');
});

test('a yen shop has no decimals', async ({ page, server }) => {
  const owner = await openShop(server, { currency: 'JPY' });
  const editor = await openForCustomer(page, owner);
  await editor.addService('Lenses', '123.5');
  await expect(editor.lines).toContainText('without decimals');
  await editor.price('Lenses').fill('12345');
  await expect(editor.figure('tax')).toHaveText(/¥1,235$/);
  await expect(editor.figure('total')).toHaveText(/¥13,580$/);
  expect((await owner.ok.get(`/orders/${await editor.save()}`)).total).toBe(13580);
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('the prefill, a comma and a point all read as 58.90', async ({ page, owner }) => {
    await addItem(owner, { name: 'Aviator', price: 5890 });
    const editor = await openForCustomer(page, owner);
    await editor.addItem('Aviator');
    await expect(editor.price('Aviator')).toHaveValue('58,90');
    await editor.addService('Tint', '58,90');
    await editor.addService('Polish', '58.90');
    const { lines } = await owner.ok.get(`/orders/${await editor.save()}`);
    expect(lines.map((line) => line.unit_price)).toEqual([5890, 5890, 5890]);
  });
});

test('a shortage shows at its line, before Save and when the server finds it', async ({
  page,
  owner,
}) => {
  const item = await addItem(owner, { name: 'Aviator', quantity: 1 });
  const editor = await openForCustomer(page, owner);
  await editor.addItem('Aviator');
  await editor.quantity('Aviator').fill('2');
  await expect(editor.lines).toContainText('Only 1 left of Aviator');
  await editor.quantity('Aviator').fill('1');
  await expect(editor.lines).not.toContainText('Only');

  await owner.ok.post('/stock-movements', { item_id: item.id, delta: -1, reason: 'adjustment' });
  await editor.saveButton.click();
  await expect(editor.lines).toContainText('Only 0 left of Aviator');
  expect((await owner.ok.get('/orders')).items).toEqual([]);

  await owner.ok.post('/stock-movements', { item_id: item.id, delta: 3, reason: 'purchase' });
  await editor.save();
  expect(await stockOf(owner, item)).toBe(2);
});

test('Save points at what is missing or wrong', async ({ page, owner }) => {
  await addCustomer(owner, { name: 'Ana Ruiz' });
  await signIn(page, owner, '/order-editor');
  const editor = orderEditor(page);
  await editor.saveButton.click();
  await expect(page.getByText('Choose a customer')).toBeVisible();
  await expect(page.getByText('Add at least one line')).toBeVisible();

  await editor.pickCustomer('Ana Ruiz');
  for (const name of ['A', 'B', 'C', 'D', 'E', 'F']) await editor.addService(`Part ${name}`, '10');
  await editor.price('Part A').fill('');
  await editor.field('Notes').fill('Scrolled to the end');
  await editor.saveButton.click();
  await expect(editor.lines.first().getByText('Required')).toBeInViewport();

  await editor.price('Part A').fill('10');
  await editor.discount.fill('61');
  await expect(page.getByText('The discount cannot be more than the subtotal')).toBeVisible();
  await editor.discount.fill('');
  await editor.advance.fill('66.01');
  await expect(page.getByText('The advance cannot be more than the total')).toBeVisible();
});

test('Sell now delivers and takes the money, and its service is suggested next time', async ({
  page,
  owner,
}) => {
  const editor = await openForCustomer(page, owner);
  await editor.addService('Hinge repair', '15');
  await page.getByRole('switch', { name: 'Sell now' }).click();
  const order = await owner.ok.get(`/orders/${await editor.save()}`);
  expect(order).toMatchObject({ status: 'delivered', paid: 1650, balance: 0 });

  await page.goto('/app/order-editor');
  await editor.addItem('hinge');
  await expect(editor.price('Hinge repair')).toHaveValue('15.00');
});
