import { addDays } from '@optical-shop/domain/days';
import { addCustomer } from '../backend/testing/records';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { button } from './support/screens';

test('lenses that have run out are not said to last', async ({ page, owner }) => {
  const today = new Date().toISOString().slice(0, 10);
  const recall = async (name, days) => ({
    kind: 'contact_lenses',
    customer_id: (await addCustomer(owner, { name })).id,
    name,
    phone: '+1 303 555 0100',
    due_on: addDays(today, days - 14),
    runs_out_on: addDays(today, days),
  });
  const items = [await recall('Ann Ash', -40), await recall('Mo Moss', 10)];
  await page.route(/\/recalls\?/, (route) => route.fulfill({ json: { items, next_cursor: null } }));
  await signIn(page, owner, '/customers?view=recalls&kind=contact_lenses');
  await expect(button(page, /Mo Moss.*Lenses last until/)).toBeVisible();
  await button(page, /Ann Ash.*Lenses ran out on/).click();
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByLabel(/^Message/)).toHaveValue(/Hello Ann Ash.*lenses ran out/);
  await button(dialog, 'Skip').click();
  await expect(dialog.getByLabel(/^Message/)).toHaveValue(/Hello Mo Moss.*lenses last until/);
});
