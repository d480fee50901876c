import { addCustomer } from '../backend/testing/records';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';

test('a dialog opened from another takes the focus, and hands it back', async ({ page, owner }) => {
  const customer = await addCustomer(owner);
  await signIn(page, owner, `/customers?id=${customer.id}`);
  await page.getByRole('button', { name: 'Add prescription' }).first().click();
  const doctorSearch = page.getByRole('dialog').getByRole('searchbox');
  await doctorSearch.fill('Dr Novak');
  await doctorSearch.press('Enter');

  await expect(page.getByRole('dialog').getByRole('textbox', { name: 'Name' })).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(doctorSearch).toBeFocused();
});

test("the browser's Back button leaves no dialog over the screen before", async ({
  page,
  owner,
}) => {
  await signIn(page, owner);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('button', { name: 'Menu' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});
