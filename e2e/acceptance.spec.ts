// The specification's twelve acceptance checks, in its order. What a check starts with is set up
// over the API; what it does and sees happens on the screens.
import { addCustomer, addDoctor, addItem, addOrder, lineOf } from '../backend/testing/records';
import { orderEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { mailedLink, newEmail, openShop } from './support/people';
import { startServer } from './support/program';
import { button, chooseFromMenu, field, heading, shown } from './support/screens';

const PASSWORD = 'correct horse battery';

const dialog = (page) => page.getByRole('dialog');
const row = (page, text) => page.getByRole('button').filter({ hasText: text, visible: true });

/** A section of the app, or a segment of a list, which may carry a count. */
const open = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

async function signUp(page, email) {
  await button(page, 'Sign up').click();
  await expect(heading(page, 'Create your account')).toBeVisible();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

async function setUpShop(page) {
  await field(page, 'Shop name').fill('Clear View');
  await field(page, 'Phone').fill('202 555 0100');
  await field(page, 'Address').fill('1 Test Street');
  await field(page, 'Currency').selectOption('EUR');
  await field(page, 'Tax rate %').fill('10');
  await button(page, 'Save').click();
}

async function enterCustomer(page, name) {
  await open(page, 'Customers');
  await button(page, 'Add customer').first().click();
  await field(dialog(page), 'Name').fill(name);
  await field(dialog(page), 'Phone').fill('202 555 0143');
  await button(dialog(page), 'Save').click();
  await expect(dialog(page)).toHaveCount(0);
}

async function startOrder(page, customerName) {
  await button(page, 'New order').click();
  const editor = orderEditor(page);
  await editor.pickCustomer(customerName);
  return editor;
}

async function expectStock(page, item, quantity) {
  await open(page, 'Inventory');
  await expect(row(page, item.sku)).toContainText(`${quantity} in stock`);
}

test('1. First sign-up', async ({ page }) => {
  const server = await startServer();
  try {
    await page.goto(server.url);
    await signUp(page, newEmail());
    await setUpShop(page);
    await expect(button(page, 'Pending orders: 0')).toBeVisible();
    await expect(button(page, 'Unpaid: €0.00')).toBeVisible();
  } finally {
    await page.close();
    await server.stop();
  }
});

test('2. Prescription validation', async ({ page, owner }) => {
  await signIn(page, owner);
  await enterCustomer(page, 'Ana Ruiz');
  await button(page, 'Add prescription').first().click();
  await field(page, 'Right CYL').fill('-1.00');
  await button(dialog(page), /^Save/).click();

  await expect(field(page, 'Right AXIS')).toHaveAttribute('aria-invalid', 'true');
  await expect(dialog(page).getByRole('alert')).toContainText(/AXIS/i);
  const [customer] = (await owner.ok.get('/customers')).items;
  expect((await owner.ok.get(`/customers/${customer.id}/prescriptions`)).items).toEqual([]);
});

test('3. Order totals', async ({ page, owner }) => {
  const item = await addItem(owner, { name: 'Aviator', price: 10000, quantity: 5 });
  await addCustomer(owner, { name: 'Ana Ruiz' });
  await signIn(page, owner);
  const editor = await startOrder(page, 'Ana Ruiz');
  await editor.addItem('Aviator');
  await editor.quantity('Aviator').fill('2');
  await editor.discount.fill('20');
  await expect(editor.figure('total')).toContainText('€198.00');
  await editor.save();

  await expect(row(page, 'INV-000001')).toContainText(/Pending.*€198\.00/);
  await expectStock(page, item, 3);
});

test('4. Stock limit', async ({ page, owner }) => {
  await addItem(owner, { name: 'Aviator', quantity: 1 });
  await addCustomer(owner, { name: 'Ana Ruiz' });
  await signIn(page, owner);
  const editor = await startOrder(page, 'Ana Ruiz');
  await editor.addItem('Aviator');
  await editor.quantity('Aviator').fill('2');
  await editor.saveButton.click();

  await expect(editor.lines).toContainText('Only 1 left of Aviator');
  await expect(page).toHaveURL(/order-editor/);
  expect((await owner.ok.get('/orders')).items).toEqual([]);
});

test('5. Status move', async ({ page, owner }) => {
  const order = await addOrder(owner);
  await signIn(page, owner, '/orders');
  await row(page, order.order_no).click();
  await button(page, 'Mark ready').click();
  await button(page, 'Mark delivered').click();
  await button(page, 'Deliver with the balance open').click();

  await expect(shown(page, 'No pending orders')).toBeVisible();
  await open(page, 'Completed');
  await row(page, order.order_no).click();
  const moves = page.getByRole('listitem').filter({ hasText: owner.email, hasNotText: 'taken' });
  await expect(moves).toHaveText([/Ready/, /Delivered/]);
  expect((await owner.ok.get(`/orders/${order.id}`)).status_events).toHaveLength(2);
});

test('6. Payments', async ({ page, owner }) => {
  const order = await addOrder(owner, { advance: { amount: 5000, method: 'cash' } });
  async function enterPayment(till, amount) {
    await till.goto('/app/payments');
    await expect(row(till, order.order_no)).toContainText('€148.00of €198.00');
    await row(till, order.order_no).click();
    await field(till, 'Amount').fill(amount);
  }
  await signIn(page, owner);
  await enterPayment(page, '148');
  // A paid order offers no payment, so the further one comes from a till that had the form open.
  const otherTill = await page.context().newPage();
  await enterPayment(otherTill, '1');

  await button(page, 'Save payment').click();
  await expect(shown(page, 'All orders are paid')).toBeVisible();
  await button(otherTill, 'Save payment').click();
  await expect(field(otherTill, 'Amount')).toHaveAttribute('aria-invalid', 'true');
  expect(await owner.ok.get(`/orders/${order.id}`)).toMatchObject({ paid: 19800, balance: 0 });
});

test('7. Cancel', async ({ page, owner }) => {
  const item = await addItem(owner, { quantity: 5 });
  const order = await addOrder(owner, { lines: [lineOf(item, 2)] });
  await signIn(page, owner);
  await expectStock(page, item, 3);
  await open(page, 'Orders');
  await row(page, order.order_no).click();
  await button(page, 'Cancel order').click();
  await button(dialog(page), 'Cancel order').click();

  await expect(shown(page, 'No pending orders')).toBeVisible();
  await open(page, 'Cancelled');
  await expect(row(page, order.order_no)).toContainText('Cancelled');
  await expectStock(page, item, 5);
});

test('8. Doctor report', async ({ page, owner }) => {
  const doctor = await addDoctor(owner, { name: 'Dr Okafor', commission_pct: 10 });
  await addOrder(owner, { doctor_id: doctor.id });
  await signIn(page, owner);
  await chooseFromMenu(page, 'Reports');
  await open(page, 'Doctors');

  const cells = page.getByRole('row').filter({ hasText: 'Dr Okafor' }).getByRole('cell');
  await expect(cells).toContainText(['1', '€198.00', '€19.80']);
});

test('9. Shop isolation', async ({ page, server, owner: userA }) => {
  const userB = await openShop(server);
  await addCustomer(userA, { name: 'Customer of A' });
  await addCustomer(userB, { name: 'Customer of B' });
  await signIn(page, userA, '/customers');
  await expect(row(page, 'Customer of')).toHaveText([/Customer of A/]);
  await chooseFromMenu(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();

  await signIn(page, userB, '/customers');
  await expect(row(page, 'Customer of')).toHaveText([/Customer of B/]);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('10. Offline, also after a reload', async ({ page, context, owner }) => {
    const order = await addOrder(owner);
    await signIn(page, owner, '/orders');
    await expect(row(page, order.order_no)).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.waitForFunction((no) => JSON.stringify(localStorage).includes(no), order.order_no);

    async function expectOffline() {
      await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
      await expect(row(page, order.order_no)).toBeVisible();
      await button(page, 'New order').click();
      await expect(orderEditor(page).saveButton).toBeDisabled();
      await expect(shown(page, 'Connect to save').first()).toBeVisible();
    }
    await context.setOffline(true);
    await expectOffline();
    await button(page, 'Back').click();
    await expect(page).toHaveURL(/\/orders/);
    await page.reload();
    await expectOffline();
  });
});

test('11. Staff permissions', async ({ page, owner, staff }) => {
  const item = await addItem(owner, { name: 'Aviator' });
  async function expectEditControls(person, count) {
    await signIn(page, person, '/inventory');
    await row(page, item.sku).click();
    await expect(heading(page, 'Aviator')).toBeVisible();
    await expect(button(page, /^(Edit|Adjust stock|Delete|Add item)$/)).toHaveCount(count);
  }
  await expectEditControls(staff, 0);
  await chooseFromMenu(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectEditControls(owner, 4);
});

// The tablet here is the same code in a touch browser of its own. No native build is run.
test('12. Web login', async ({ page, browser, server, owner: _anEarlierAccount }) => {
  const email = newEmail();
  const tablet = await browser.newPage({ viewport: { width: 1180, height: 820 }, hasTouch: true });
  await tablet.goto('/app/');
  await signUp(tablet, email);
  await tablet.goto(await mailedLink(server, email));
  await button(tablet, 'Confirm').click();
  await setUpShop(tablet);
  await enterCustomer(tablet, 'Ana Ruiz');
  await open(tablet, 'Home');
  const editor = await startOrder(tablet, 'Ana Ruiz');
  await editor.addService('Lenses', '180');
  await editor.save();
  const sameOrders = [/INV-000001.*Ana Ruiz.*€198\.00/];
  await expect(row(tablet, 'INV-')).toHaveText(sameOrders);
  await tablet.close();

  await signIn(page, { email, password: PASSWORD }, '/orders');
  await expect(row(page, 'INV-')).toHaveText(sameOrders);
});
