import { addItem, addOrder, moveOrder } from '../backend/testing/records';
import { addDays } from '../domain/days';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { todayOf } from './support/people';
import { button, heading, shown } from './support/screens';

test('a new shop is shown its first steps, until its first order', async ({ page, owner }) => {
  await addItem(owner);
  await signIn(page, owner);
  await expect(button(page, /^Stock the shelves/)).toContainText('Done');
  await expect(button(page, /^Record who you serve/)).not.toContainText('Done');
  await expectAccessible(page);

  await addOrder(owner);
  await page.reload();
  await expect(page.getByRole('img', { name: /^Revenue by day\..*€198\.00/ })).toBeVisible();
  await expect(heading(page, 'Get your shop going')).toHaveCount(0);
});

test('each figure opens the orders that it counts', async ({ page, owner }) => {
  const today = todayOf(owner);
  const due = await addOrder(owner, { due_date: today });
  const late = await addOrder(owner, { due_date: addDays(today, -2) });
  const ready = await addOrder(owner, { advance: { amount: 19800, method: 'cash' } });
  await moveOrder(owner, ready, 'ready');
  await signIn(page, owner);
  await expectAccessible(page);

  for (const [figure, orders] of [
    ['Due today: 1', [due]],
    ['Overdue: 1', [late]],
    ['Ready for pickup: 1', [ready]],
    ['Pending orders: 3', [ready, late, due]],
    ['Unpaid: €396.00', [late, due]],
  ]) {
    await button(page, figure).click();
    await expect(shown(page, /^INV-\d+$/)).toHaveText(orders.map(({ order_no }) => order_no));
    await page.getByRole('tab', { name: 'Home' }).click();
  }
});

test('staff see low stock, and no revenue', async ({ page, owner, staff }) => {
  const item = await addItem(owner, { name: 'Aviator', quantity: 1 });
  await addItem(owner, { name: 'Cat-eye' });
  await addOrder(owner);
  await signIn(page, staff);
  await expect(button(page, 'See all (1)')).toBeVisible();
  await expect(heading(page, 'Last 7 days')).toHaveCount(0);
  await expect(button(page, /^Aviator/)).toContainText('1 left');
  await expectAccessible(page);
  await button(page, /^Aviator/).click();
  await expect(page).toHaveURL(new RegExp(`/inventory/${item.id}`));
});
