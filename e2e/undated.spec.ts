import { UNDATED } from '@optical-shop/domain/days';
import { addCustomer, addPrescription } from '../backend/testing/records';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { printedBy } from './support/printing';
import { button, field } from './support/screens';

test('an undated prescription is spoken of as such, and stays so when corrected', async ({
  page,
  owner,
}) => {
  const customer = await addCustomer(owner, { name: 'Una Old' });
  await addPrescription(owner, customer, { date: UNDATED });
  await signIn(page, owner, '/customers?view=recalls');
  await expect(button(page, /Una Old.*Their prescription has no date/)).toBeVisible();

  await page.goto(`/app/customers/${customer.id}`);
  const { text } = await printedBy(button(page, 'Print: undated prescription'));
  expect(text).toContain('No date');
  expect(text).not.toMatch(/Prescribed No date|1900/);

  await button(page, 'Correct: undated prescription').click();
  await field(page.getByRole('dialog'), 'Right SPH').fill('-150');
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const { items } = await owner.ok.get(`/customers/${customer.id}/prescriptions`);
  expect(items).toMatchObject([{ date: UNDATED, r_sph: -1.5 }]);

  await button(page, 'Delete: undated prescription').click();
  await expect(
    page.getByRole('dialog', { name: 'Delete the undated prescription?' }),
  ).toBeVisible();
});
