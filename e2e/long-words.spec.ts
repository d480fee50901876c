import { addCustomer, addDoctor, addOrder } from '../backend/testing/records';
import { orderEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { button, heading } from './support/screens';

const NAME =
  'Aarón María de los Ángeles Fernández-Villaverde y Álvarez de Toledo Wolfeschlegelsteinhausenbergerdorff';
const EMAIL = 'mariadelcarmen.fernandezvillaverde@gmail.com';

test.use({ viewport: { width: 390, height: 844 } });

/** Wherever the text shows, it and what stands beside it stay inside their row and the screen. */
async function expectToFit(scope, text) {
  const places = scope.getByText(text).filter({ visible: true });
  await expect(places.first()).toBeVisible();
  const spill = await places.evaluateAll((all) =>
    all.flatMap(({ parentElement: row }) => [
      row.scrollWidth - row.clientWidth,
      row.getBoundingClientRect().right - innerWidth,
    ]),
  );
  expect(Math.max(...spill)).toBeLessThanOrEqual(1);
}

test('a long name or e-mail fits a profile and the prescription form', async ({ page, owner }) => {
  const customer = await addCustomer(owner, { name: NAME, email: EMAIL });
  const doctor = await addDoctor(owner, { name: NAME });
  await signIn(page, owner, `/customers?id=${customer.id}`);
  await expectToFit(page, EMAIL);
  expect((await heading(page, NAME).boundingBox()).width).toBeGreaterThan(200);
  await button(page, 'Add prescription').click();
  await expectToFit(page.getByRole('dialog'), NAME);

  await page.goto(`/app/customers?view=doctors&id=${doctor.id}`);
  await expect(button(page, 'Edit')).toBeVisible();
  await expectToFit(page, NAME);
});

test('a long name fits the review sheet, order cards and the takings', async ({ page, owner }) => {
  const { id } = await addCustomer(owner, { name: NAME });
  const order = await addOrder(owner, { customer_id: id });
  await owner.ok.post(`/orders/${order.id}/payments`, { amount: 1000, method: 'cash' });
  await signIn(page, owner, '/orders');
  await expectToFit(page, NAME);
  await page.goto('/app/payments?view=takings');
  await expectToFit(page, NAME);

  await page.goto(`/app/order-editor?customer=${id}`);
  await orderEditor(page).addService('Repair', '10');
  await expectToFit(page.getByRole('dialog'), NAME);
});
