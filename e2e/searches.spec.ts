import { addCustomer, addDoctor, addItem, addOrder, moveOrder } from '../backend/testing/records';
import { counter } from './support/counter';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { button, chooseFromMenu, field, shown } from './support/screens';

test('an order search with a match still offers the other lists', async ({ page, owner }) => {
  const { id: customer_id } = await addCustomer(owner, { name: 'Ana Ruiz' });
  await addOrder(owner, { customer_id });
  await moveOrder(owner, await addOrder(owner, { customer_id }), 'cancelled');
  await signIn(page, owner, '/orders?q=ruiz');
  const { rows } = counter(page);
  await expect(rows).toHaveCount(1);
  await button(page, /^Search all/).click();
  await expect(rows).toHaveCount(2);
});

for (const [path, add, screen] of [
  ['customers', addCustomer, '/customers?'],
  ['doctors', addDoctor, '/customers?view=doctors&'],
  ['inventory-items', addItem, '/inventory?'],
]) {
  test(`a search that only inactive ${path} match says so`, async ({ page, owner }) => {
    const { id } = await add(owner, { name: 'Zephyr' });
    await owner.ok.patch(`/${path}/${id}`, { active: false });
    await signIn(page, owner, `${screen}q=zeph`);
    await expect(shown(page, 'Only inactive records match: Zephyr')).toBeVisible();
    await button(page, 'Show them').click();
    await expect(page.getByRole('button', { name: /Zephyr/ })).toBeVisible();
  });
}

test('a day typed into the takings is the day that is shown', async ({ page, owner }) => {
  await signIn(page, owner, '/payments?view=takings');
  await field(page, 'Date').pressSequentially('01092024', { delay: 60 });
  await expect(page).toHaveURL(/day=2024-01-09/);
  await expect(field(page, 'Date')).toHaveValue('2024-01-09');
  await expect(page.getByRole('tab', { name: 'Takings', exact: true })).toBeVisible();
});

test('after a sign-out, Back brings no search words back', async ({ page, owner }) => {
  await signIn(page, owner);
  const { section } = counter(page);
  await section('Customers');
  await page.getByRole('searchbox').fill('Ruiz');
  await expect(page).toHaveURL(/Ruiz/);
  await section('Inventory');
  await chooseFromMenu(page, 'Sign out');
  const secret = page.locator('input[type=password]');
  await secret.fill(owner.password);
  await field(page, 'E-mail').fill(owner.email);
  await secret.press('Enter');
  await expect(button(page, 'Menu')).toBeVisible();
  await page.goBack();
  await expect(page).not.toHaveURL(/Ruiz/);
  await section('Customers');
  await expect(page.getByRole('searchbox')).toHaveValue('');
});
