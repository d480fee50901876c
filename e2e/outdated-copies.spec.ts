// What the device remembers, or never heard, must not end up in the books.
import {
  addCustomer,
  addDoctor,
  addItem,
  addOrder,
  addPrescription,
} from '../backend/testing/records';
import { counter } from './support/counter';
import { orderEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { button, field, shown } from './support/screens';

test('a search that is repeated sells at the price of now', async ({ page, owner }) => {
  const item = await addItem(owner, { name: 'Aviator', price: 10000 });
  await signIn(page, owner, `/order-editor?customer=${(await addCustomer(owner)).id}`);
  const editor = orderEditor(page);
  const search = () =>
    Promise.all([page.waitForRequest(/inventory-items\?q=avia/), editor.goodsSearch.fill('avia')]);
  await search();
  await editor.goodsSearch.press('Enter');
  await editor.remove('Aviator');
  await owner.ok.patch(`/inventory-items/${item.id}`, { price: 12500 });

  let answer;
  const pressed = new Promise((resolve) => (answer = resolve));
  await page.route(/inventory-items\?q=/, (route) => pressed.then(() => route.continue()));
  await search();
  await editor.goodsSearch.press('Enter');
  answer();
  await expect(editor.figure('subtotal')).toContainText('€125.00');
});

test('a return that is changed after a lost reply is recorded once', async ({ page, owner }) => {
  const lines = [{ description: 'Case', qty: 3, unit_price: 1000 }];
  const order = await addOrder(owner, { lines, deliver_now: true });
  await signIn(page, owner, `/orders?id=${order.id}`);
  const { dialog, confirm } = counter(page);
  await page.route(/\/returns$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Record a return').click();
  await button(dialog, 'One more: Case').click();
  await field(dialog, 'Reason').fill('Too small');
  await button(dialog, 'Save return').click();
  await expect(button(page, 'Retry').first()).toBeVisible();

  await field(dialog, 'Reason').fill('Too large');
  await confirm('Save return');
  await expect(shown(page, 'Your first attempt was saved after all')).toBeVisible();
  expect((await owner.ok.get(`/orders/${order.id}`)).returns).toMatchObject([
    { reason: 'Too small' },
  ]);
});

test('takings that the device kept from another day show under that day', async ({
  page,
  owner,
}) => {
  await page.route(/\/payments\/takings/, async (route) => {
    const json = await owner.ok.get('/payments/takings?day=2024-03-05');
    await route.fulfill({ json });
  });
  await signIn(page, owner, '/payments');
  await counter(page).segment('takings');
  await expect(field(page, 'Date')).toHaveValue('2024-03-05');
});

test('offline, a new order gets the prescription that the device has seen', async ({
  page,
  owner,
}) => {
  const [customer, doctor] = [
    await addCustomer(owner),
    await addDoctor(owner, { name: 'Dr Haddad' }),
  ];
  const { id } = await addPrescription(owner, customer, { doctor_id: doctor.id });
  await addItem(owner, { name: 'Clear lens', category: 'lens' });
  const editor = orderEditor(page);
  await signIn(page, owner, '/order-editor');
  await expect(editor.option('Clear lens')).toBeVisible();
  await counter(page).section('Customers');
  await button(page, new RegExp(customer.name)).click();
  await expect(shown(page, 'Dr Haddad')).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline').first()).toBeVisible();
  await button(page, 'New order').last().click();
  await editor.option('Clear lens').click();
  await expect(editor.prescription).toHaveValue(id);
});
