import {
  addCustomer,
  addDoctor,
  addItem,
  addOrder,
  addPrescription,
  lineOf,
} from '../backend/testing/records';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { button } from './support/screens';

test('recalls are worked through, the longest due first', async ({ page, owner, staff }) => {
  for (const [name, date] of [
    ['Ann Ash', '2021-01-15'],
    ['Zed Zane', '2019-01-15'],
    ['Mo Moss', '2020-01-15'],
  ])
    await addPrescription(owner, await addCustomer(owner, { name }), { date });
  await signIn(page, staff, '/customers');
  await page.getByRole('tab', { name: 'Recalls' }).click();
  const rows = page.getByRole('button', { name: /Due since/ });
  await expect(rows).toHaveText([/Zed/, /Mo Moss/, /Ann/]);

  await rows.first().click();
  const dialog = page.getByRole('dialog');
  const message = dialog.getByLabel(/^Message/);
  await expect(message).toHaveValue(/Hello Zed Zane.*eye test is due/);
  await expectAccessible(page);
  await dialog.getByLabel('Note').fill('Rings back on Monday');
  await button(dialog, 'Contacted, next').click();
  await expect(message).toHaveValue(/Hello Mo Moss/);
  await expect(dialog.getByLabel('Note')).toHaveValue('');
  await button(dialog, 'Do not contact').click();
  await button(dialog.last(), 'Do not contact').click();
  await expect(message).toHaveValue(/Hello Ann Ash/);
  await button(dialog, 'Skip').click();
  await expect(dialog).toHaveCount(0);
  await expect(rows).toHaveText([/Ann/]);

  await page.getByRole('tab', { name: 'Customers', exact: true }).last().click();
  await page.getByRole('button', { name: /Zed Zane/ }).click();
  await expect(page.getByText('Rings back on Monday')).toBeVisible();
  await expect(button(page, 'Merge with a duplicate')).toHaveCount(0);
  await page.getByRole('button', { name: /Delete the contact/ }).click();
  await button(dialog, 'Delete').click();
  await page.getByRole('tab', { name: 'Recalls' }).click();
  await expect(rows.filter({ hasText: 'Zed' })).toBeVisible();
});

test('a namesake is shown but does not block, and the owner merges the two', async ({
  page,
  owner,
}) => {
  const first = await addCustomer(owner, { name: 'Mia Park', phone: '202 555 0143' });
  const frame = await addItem(owner, { name: 'Aviator gold', sku: 'AV-1' });
  await addOrder(owner, { customer_id: first.id, lines: [lineOf(frame)], deliver_now: true });
  await signIn(page, owner, '/customers');
  const dialog = page.getByRole('dialog');
  await button(page, 'Add customer').click();
  await dialog.getByLabel('Name').fill('mia park');
  await dialog.getByLabel('Phone').fill('202 555 0199');
  await expect(dialog.getByText('Mia Park · 202 555 0143')).toBeVisible();
  await button(dialog, 'Save').click();
  await expect(page.getByRole('heading', { name: 'mia park', exact: true })).toBeVisible();

  await button(page, 'Merge with a duplicate').click();
  await dialog.getByRole('button', { name: /0143/ }).click();
  await expect(dialog.getByText('Stays · 202 555 0199')).toBeVisible();
  await button(dialog, 'Keep the other').click();
  await expect(dialog.getByText('Stays · 202 555 0143')).toBeVisible();
  await expectAccessible(page);
  await button(dialog, 'Merge').click();
  await expect(page.getByText(/From a record merged on .*phone 202 555 0199/)).toBeVisible();
  await expect(page.getByText('Aviator gold · AV-1')).toBeVisible();
  expect((await owner.ok.get('/customers')).items).toMatchObject([{ id: first.id }]);
});

test('a saved rate is applied to earlier orders, paid out, and a slip is voided', async ({
  page,
  owner,
}) => {
  const { id } = await addDoctor(owner, { name: 'Dr Iris Vance' });
  await addOrder(owner, { doctor_id: id });
  await owner.ok.patch(`/doctors/${id}`, { commission_pct: 10 });
  const earnings = () => owner.ok.get(`/doctors/${id}/earnings`);
  await signIn(page, owner, '/customers?view=doctors');
  const dialog = page.getByRole('dialog');
  await button(page, 'Add doctor').click();
  await dialog.getByLabel('Name').fill('Iris Vance');
  await dialog.getByRole('button', { name: /Use this one/ }).click();

  await button(page, 'Apply rate to earlier orders').click();
  await dialog.getByLabel('Orders made from').fill('2020-01-01');
  await expect(
    dialog.getByText('1 order changes to 10%. The doctor earns €19.80 more.'),
  ).toBeVisible();
  await button(dialog, 'Apply').click();
  await expect(page.getByText('€19.80', { exact: true })).toHaveCount(2);

  await button(page, 'Record a payout').click();
  await dialog.getByLabel('Amount').fill('198');
  await expect(dialog.getByText('That is €178.20 more than is owed.')).toBeVisible();
  await button(dialog, 'Save').click();
  await expect(page.getByText('Paid ahead')).toBeVisible();
  await button(page, 'Void the payout of €198.00').click();
  await dialog.getByLabel('Reason').fill('Mistyped');
  await button(dialog, 'Void').click();
  await expect(page.getByText('Paid ahead')).toHaveCount(0);
  await button(page, 'Record a payout').click();
  await button(dialog, 'Save').click();
  await expect.poll(earnings).toMatchObject({ commission: 1980, paid: 1980, owed: 0 });
  await expectAccessible(page);

  await button(page, 'Statement').click();
  await expect(dialog.getByText(/^Paid on /)).toBeVisible();
});
