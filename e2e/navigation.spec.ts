import { addOrder } from '../backend/testing/records';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { scanWithKeys } from './support/scanner';
import { button, shown } from './support/screens';

for (const width of [390, 1280]) {
  test.describe(`${width} points wide`, () => {
    test.use({ viewport: { width, height: 844 } });

    test('Back returns from an order to Payments, where it was opened', async ({ page, owner }) => {
      const order = await addOrder(owner, { advance: { amount: 1000, method: 'cash' } });
      await signIn(page, owner, '/payments?view=takings');
      for (const back of [() => page.goBack(), () => button(page, 'Back').click()]) {
        await shown(page, order.order_no).click();
        await expect(page).toHaveURL(`/app/orders/${order.id}`);
        await expect(button(page, 'Mark ready')).toBeVisible();
        await expect(page.getByRole('tab', { name: 'Pending' })).toHaveCount(width > 390 ? 1 : 0);
        await back();
        await expect(page).toHaveURL('/app/payments?view=takings');
      }
    });

    test('Back leads from a linked order to the list', async ({ page, owner }) => {
      const order = await addOrder(owner);
      await signIn(page, owner, `/orders/${order.id}`);
      await expect(button(page, 'Mark ready')).toBeVisible();
      await button(page, 'Back').click();
      await expect(page).toHaveURL('/app/orders');
      await expect(shown(page, order.order_no)).toBeVisible();
    });

    test('Back returns from Payments to the report that opened it', async ({ page, owner }) => {
      await addOrder(owner);
      await signIn(page, owner, '/reports?name=customers');
      await page.getByRole('button', { name: /^Owed now/ }).click();
      await expect(page).toHaveURL(/\/payments/);
      await button(page, 'Back').click();
      await expect(page).toHaveURL('/app/reports?name=customers');
    });
  });
}

test('on a phone, a scanned ticket takes the place of the open order', async ({ page, owner }) => {
  const [open, scanned] = [await addOrder(owner), await addOrder(owner)];
  await page.setViewportSize({ width: 390, height: 844 });
  await signIn(page, owner, `/orders/${open.id}`);
  await expect(button(page, 'Cancel order')).toBeVisible();
  await scanWithKeys(page, scanned.order_no);
  await expect(page).toHaveURL(`/app/orders/${scanned.id}`);
});
