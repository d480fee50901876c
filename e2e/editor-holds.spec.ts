import { readFileSync } from 'node:fs';
import { addCustomer, addDoctor, addItem, addPrescription } from '../backend/testing/records';
import { orderEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { button, chooseFromMenu } from './support/screens';

async function openDraft(page, person, prepare = async (_customer) => {}) {
  const customer = await addCustomer(person, { name: 'Ana Ruiz' });
  await prepare(customer);
  await signIn(page, person, `/order-editor?customer=${customer.id}`);
  const editor = orderEditor(page);
  await editor.addService('Lenses', '100');
  return { editor, customer };
}

async function holdDraft(page, person) {
  const { editor } = await openDraft(page, person);
  await editor.button('Hold').click();
  await expect(editor.button('Ana Ruiz · €110.00')).toBeVisible();
  return editor;
}

const choice = (page) => page.getByRole('combobox', { name: 'Prescription' });

test('a doctor picked by hand stays when the prescription is switched', async ({ page, owner }) => {
  const prescriber = await addDoctor(owner, { name: 'Dr Kim' });
  await addDoctor(owner, { name: 'Dr Lee' });
  let old;
  const { editor } = await openDraft(page, owner, async (ana) => {
    old = await addPrescription(owner, ana, { date: '2020-03-01', doctor_id: prescriber.id });
    await addPrescription(owner, ana);
  });
  await page.getByRole('searchbox', { name: 'Referring doctor' }).fill('Lee');
  await editor.button('Dr Lee').click();
  const asked = page.waitForResponse(`**/doctors/${prescriber.id}`);
  await choice(page).selectOption(old.id);
  await asked;
  const order = await owner.ok.get(`/orders/${await editor.save()}`);
  expect(order).toMatchObject({ prescription_id: old.id, doctor_name: 'Dr Lee' });
});

test('a first prescription recorded meanwhile is filled in, and None stays once chosen', async ({
  page,
  owner,
}) => {
  const { editor, customer } = await openDraft(page, owner);
  await editor.button('Make these a pair').click();
  await editor.button('Hold').click();
  const { id } = await addPrescription(owner, customer);
  await editor.button('Ana Ruiz · €110.00').click();
  await expect(choice(page)).toHaveValue(id);

  await choice(page).selectOption('');
  await page.reload();
  await expect(page.getByText('This order has no prescription')).toBeVisible();
  await expect(choice(page)).toHaveValue('');
});

for (const outcome of ['saved', 'refused']) {
  test(`a slow save that is ${outcome} leaves the next customer’s order alone`, async ({
    page,
    owner,
  }) => {
    await addCustomer(owner, { name: 'Bo Lund' });
    const { editor, customer } = await openDraft(page, owner);
    let answer;
    const slow = new Promise((resolve) => (answer = resolve));
    await page.route('**/orders', (route) => slow.then(() => route.fallback()));
    await editor.saveButton.click();
    await editor.button('Back').click();
    await editor.button('New order').first().click();
    await editor.pickCustomer('Bo Lund');
    await editor.addService('Repair', '10');
    const held = editor.button('Ana Ruiz · €110.00');
    await expect(held).toBeDisabled();

    if (outcome === 'refused') await owner.ok.patch(`/customers/${customer.id}`, { active: false });
    answer();
    if (outcome === 'saved') {
      await expect(page.getByText('INV-000001 for Ana Ruiz is saved')).toBeVisible();
      await expect(held).toHaveCount(0);
    } else {
      await expect(page.getByText('The order for Ana Ruiz is still on hold')).toBeVisible();
      await expect(held).toBeEnabled();
    }
    await page.reload();
    await expect(editor.lines).toHaveText([/Repair/]);
  });
}

test('signing out names the held orders and asks', async ({ page, owner }) => {
  const { editor } = await openDraft(page, owner);
  await editor.button('Hold').click();
  await chooseFromMenu(page, 'Sign out');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Ana Ruiz');
  await button(page, 'Discard and sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Ana');
});

test('signing out asks, and leaves no draft, while the second script has not come', async ({
  page,
  owner,
}) => {
  await holdDraft(page, owner);
  await page.route('**/later-screens-*', () => undefined);
  await page.goto('/app/', { waitUntil: 'commit' });
  await chooseFromMenu(page, 'Sign out');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('unfinished orders');
  await button(page, 'Discard and sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Ana');
});

test('a sign-in that ends by itself keeps the drafts, for that person only', async ({
  page,
  context,
  owner,
  staff,
}) => {
  const editor = await holdDraft(page, staff);
  await context.clearCookies();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();

  await signIn(page, owner, '/order-editor');
  await expect(editor.customerSearch).toBeVisible();
  await expect(page.getByText('On hold')).toHaveCount(0);
  await chooseFromMenu(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await signIn(page, staff, '/order-editor');
  await expect(editor.button('Ana Ruiz · €110.00')).toBeVisible();
});

test('with the storage full, Hold leaves the order open and says so', async ({ page, owner }) => {
  const { editor } = await openDraft(page, owner);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await editor.addService('Tint', '10');
  await expect(page.getByText('storage is full')).toBeVisible();
  await editor.button('Hold').click();
  await expect(page.getByText('could not be put on hold')).toBeVisible();
  await expect(editor.lines).toHaveCount(2);
  expect((await owner.ok.get(`/orders/${await editor.save()}`)).subtotal).toBe(11000);
});

test('what was deleted meanwhile is named and marked', async ({ page, owner }) => {
  const item = await addItem(owner, { name: 'Aviator' });
  await addCustomer(owner, { name: 'Bo Lund' });
  let prescription;
  const { editor, customer } = await openDraft(page, owner, async (ana) => {
    prescription = await addPrescription(owner, ana);
  });
  await editor.addItem('Aviator');
  await editor.field('Notes').fill('Ana wants thin edges');

  await owner.ok.delete(`/prescriptions/${prescription.id}`);
  await editor.saveButton.click();
  await expect(page.getByText('This prescription has been deleted')).toBeVisible();
  await owner.ok.delete(`/customers/${customer.id}`);
  await editor.saveButton.click();
  await expect(page.getByText('Ana Ruiz has been deleted')).toBeVisible();
  await editor.button('Change customer').click();
  await editor.pickCustomer('Bo Lund');

  await owner.ok.delete(`/inventory-items/${item.id}`);
  await editor.saveButton.click();
  await expect(editor.lines.last()).toContainText('Aviator has been deleted');
  await editor.remove('Aviator');
  const order = await owner.ok.get(`/orders/${await editor.save()}`);
  expect(order).toMatchObject({ customer_name: 'Bo Lund', notes: null });
});

test('orders held by version 1.0.0 open, and one that cannot is named', async ({ page, owner }) => {
  const held = JSON.parse(readFileSync('frontend/utils/draft/released/1.0.0.json', 'utf8'));
  const stored = JSON.stringify([...held, { customer: { name: 'Bo Lund' } }]);
  await signIn(page, owner);
  await page.evaluate((text) => localStorage.setItem('user.draft.orders', text), stored);
  await page.goto('/app/order-editor');
  const editor = orderEditor(page);
  await expect(page.getByRole('button', { name: 'Sample Ana' })).toHaveCount(3);
  await editor.button('Sample Ana · €118.80').click();
  await expect(editor.field('Notes')).toHaveValue('Call first');
  await expect(editor.advance).toHaveValue('59.40');

  await page.reload();
  const notice = page.getByRole('alert').filter({ hasText: 'could not be opened' });
  await expect(notice).toContainText('Bo Lund');
  await button(notice, 'Discard').click();
  await expect(notice).toHaveCount(0);
});
