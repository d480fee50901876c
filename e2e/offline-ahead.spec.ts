import { addCustomer, addItem, addOrder } from '../backend/testing/records';
import { counter } from './support/counter';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { shown } from './support/screens';

test('tabs and open orders that were never opened can be read offline', async ({
  page,
  context,
  owner,
}) => {
  const customer = await addCustomer(owner, { name: 'Maeve Quinn' });
  await addItem(owner, { name: 'Round frame' });
  const order = await addOrder(owner, { customer_id: customer.id });
  const { section, segment, row, owed } = counter(page);
  const fetched = page.waitForResponse(`**/orders/${order.id}`);
  await signIn(page, owner);
  await (await fetched).finished();
  await context.setOffline(true);

  await section('Customers');
  await expect(shown(page, 'Maeve Quinn')).toBeVisible();
  await section('Inventory');
  await expect(shown(page, 'Round frame')).toBeVisible();
  await section('Payments');
  await expect(shown(page, order.order_no)).toBeVisible();
  await segment('Today’s takings');
  await expect(shown(page, 'No money was taken on this day')).toBeVisible();
  await section('Orders');
  await row(order).click();
  await expect(owed).toContainText('Balance');
});
