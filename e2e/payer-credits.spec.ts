import { addOrder } from '../backend/testing/records';
import { counter } from './support/counter';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { button, field } from './support/screens';

test('a credit on an insured order shows whose debt it lowers', async ({ page, owner }) => {
  const payer = { name: 'Mutual', amount: 15000 };
  const order = await addOrder(owner, { payer, deliver_now: true });
  const { dialog, confirm, owed } = counter(page);
  await signIn(page, owner, `/orders/${order.id}`);
  await button(page, 'Credit an amount').click();
  await field(dialog, 'Amount').fill('30');
  await expect(dialog).toContainText('Mutual owes€150.00Customer owes€18.00');
  await dialog.getByRole('switch', { name: 'Take it off the share of Mutual' }).click();
  await expect(dialog).toContainText('Mutual owes€120.00Customer owes€48.00');
  await field(dialog, 'Reason').fill('Claim cut');
  await confirm('Save credit');
  await expect(owed).toHaveText(/Customer owes€48\.00Mutual owes €120\.00/);

  await page.getByRole('button', { name: /^Undo.*30\.00/ }).click();
  await expect(dialog).toContainText('Mutual owes€150.00Customer owes€48.00');
});
