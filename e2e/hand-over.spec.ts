import {
  addCustomer,
  addItem,
  addOrder,
  addPrescription,
  editOrder,
  lineOf,
  moveOrder,
} from '../backend/testing/records';
import { counter } from './support/counter';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { button, field, shown } from './support/screens';

const orderOf = (client, order) => client.ok.get(`/orders/${order.id}`);
const PAID = { advance: { amount: 19800, method: 'card' } };

async function openDeliver(page, owner, order) {
  await moveOrder(owner, order, 'ready');
  await signIn(page, owner, `/orders?id=${order.id}`);
  await button(page, 'Mark delivered').click();
  return counter(page);
}

test('paying and delivering leaves the change in view', async ({ page, owner }) => {
  const order = await addOrder(owner);
  const { dialog, confirm } = await openDeliver(page, owner, order);
  await button(dialog, 'Take €198.00 first').click();
  await field(dialog, 'Cash received').fill('200');
  await confirm('Save payment and deliver');
  await expect(shown(page, 'Change: €2.00')).toBeInViewport();
  expect((await orderOf(owner, order)).status).toBe('delivered');
});

test('a price raised while the dialog is open stops the delivery', async ({ page, owner }) => {
  const order = await addOrder(owner, PAID);
  const { dialog } = await openDeliver(page, owner, order);
  const dearer = lineOf(await addItem(owner), 1, { unit_price: 20000 });
  await page.route('**/status', async (route) => {
    await editOrder(owner, await orderOf(owner, order), { lines: [dearer], discount: 0 });
    await route.continue();
  });
  await button(dialog, 'Deliver').click();
  await expect(dialog.getByRole('alert')).toContainText('was not delivered');
  await expect(button(dialog, 'Take €22.00 first')).toBeVisible();
  expect((await orderOf(owner, order)).status).toBe('ready');
});

test('a refund due and a changed prescription are pointed out', async ({ page, owner }) => {
  const customer = await addCustomer(owner);
  const prescription = await addPrescription(owner, customer);
  const order = await addOrder(owner, {
    ...PAID,
    customer_id: customer.id,
    prescription_id: prescription.id,
  });
  const cheaper = lineOf(await addItem(owner), 1, { unit_price: 10000 });
  await editOrder(owner, order, { lines: [cheaper], discount: 0 });
  await owner.ok.patch(`/prescriptions/${prescription.id}`, { r_sph: -7 });
  const { dialog, enter, confirm } = await openDeliver(page, owner, order);
  await expect(dialog.getByRole('alert')).toContainText('The prescription changed');
  await button(dialog, 'Refund €88.00 first').click();
  await enter('88', 'Card');
  await confirm('Save refund and deliver');
  expect(await orderOf(owner, order)).toMatchObject({ status: 'delivered', refunded: 8800 });
});

test('on a phone, cancelling brings the refund due into view', async ({ page, owner }) => {
  const order = await addOrder(owner, PAID);
  await page.setViewportSize({ width: 390, height: 844 });
  await signIn(page, owner, `/orders?id=${order.id}`);
  const { confirm, owed } = counter(page);
  await button(page, 'Cancel order').click();
  await expect(owed).not.toBeInViewport();
  await confirm('Cancel order');
  await expect(owed).toHaveText('Refund due€198.00');
  await expect(owed).toBeInViewport();
});
