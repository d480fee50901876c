import { addCustomer, addDoctor, addOrder, addPrescription } from '../backend/testing/records';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { button } from './support/screens';

test('a duplicate phone offers the existing customer, or a place in their family', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/customers');
  await expect(page.getByText('No customers yet')).toBeVisible();
  const dialog = page.getByRole('dialog');
  async function add(name, phone) {
    await button(page, 'Add customer').click();
    await dialog.getByLabel('Name').fill(name);
    await dialog.getByLabel('Phone').fill(phone);
    await page.keyboard.press('Enter');
  }
  await add('Mia Park', '(202) 555-0143');
  await expect(page.getByRole('heading', { name: 'Mia Park' })).toBeVisible();

  await add('Sam Park', '2025550143');
  await expect(dialog.getByText('Mia Park already has this phone')).toBeVisible();
  await expectAccessible(page);
  await button(dialog, 'Add as family member').click();
  await expect(page.getByText('(202) 555-0143 (phone of Mia Park)')).toBeVisible();

  await add('Mia P.', '+1 202 555 0143');
  await button(dialog, 'Open existing').click();
  await expect(page.getByRole('heading', { name: 'Mia Park' })).toBeVisible();
  await expect(button(page, 'Sam Park')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('2025550143 sam');
  await expect(page.getByRole('button', { name: /No orders yet/ })).toHaveText([/Sam Park/]);
});

test('deleting asks first, and both answers work', async ({ page, owner }) => {
  const { id } = await addCustomer(owner);
  await signIn(page, owner, `/customers?id=${id}`);
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Cancel').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await owner.get(`/customers/${id}`)).status).toBe(200);

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('No customers yet')).toBeVisible();
  expect((await owner.get(`/customers/${id}`)).status).toBe(404);
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('a customer due for an eye test is found, deactivated and brought back', async ({
    page,
    owner,
  }) => {
    const due = await addCustomer(owner, { name: 'Due Dana' });
    await addPrescription(owner, due, { date: '2020-01-15' });
    await addOrder(owner, { customer_id: due.id });
    await signIn(page, owner, '/customers');
    const rows = page.getByRole('button', { name: /Dana/ });
    await expect(rows).toHaveText([/Due Dana.*€198.00 due.*1 order, /]);

    await rows.click();
    await expect(page.getByText('Eye test due')).toBeVisible();
    await button(page, 'Deactivate').click();
    await button(page.getByRole('dialog'), 'Deactivate').click();
    await expect(button(page, 'New order')).toHaveCount(0);
    await expectAccessible(page);
    await button(page, 'Reactivate').click();
    await expect(button(page, 'New order')).toBeVisible();
  });
});

test('the owner applies a doctor’s new commission to earlier orders', async ({ page, owner }) => {
  const doctor = await addDoctor(owner, { name: 'Dr Iris Vance' });
  await addOrder(owner, { doctor_id: doctor.id });
  await signIn(page, owner, '/customers');
  await page.getByRole('tab', { name: 'Doctors' }).click();
  await page.getByRole('button', { name: /Iris Vance/ }).click();
  await button(page, 'Edit').click();
  await page.getByRole('dialog').getByLabel('Commission %').fill('10');
  await page.getByRole('switch', { name: 'Apply it to earlier orders too' }).click();
  await page.getByLabel('Orders made from').fill('2020-01-01');
  await button(page, 'Save').click();
  await expect(page.getByText('€19.80').first()).toBeVisible();
  await expectAccessible(page);
});

test('staff see a doctor’s referred orders, but not what they earned', async ({
  page,
  owner,
  staff,
}) => {
  const doctor = await addDoctor(owner);
  await addOrder(owner, { doctor_id: doctor.id });
  await signIn(page, staff, `/customers?view=doctors&id=${doctor.id}`);
  await expect(page.getByText('INV-000001')).toBeVisible();
  await expect(page.getByText('Revenue')).toHaveCount(0);
});
