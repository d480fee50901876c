import { addOrder } from '../backend/testing/records';
import { addDays } from '../domain/days';
import { counter } from './support/counter';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { todayOf } from './support/people';
import { button, field, shown } from './support/screens';

const paymentsOf = async (client, order) =>
  (await client.ok.get(`/orders/${order.id}`)).payments.map(({ amount }) => amount);

const pay = (client, order, amount) =>
  client.ok.post(`/orders/${order.id}/payments`, { amount, method: 'cash' });

async function openAddPayment(page, person, order) {
  await signIn(page, person, `/orders?id=${order.id}`);
  await button(page, 'Add payment').click();
  return counter(page);
}

test('debts are listed oldest first, with their total and how late each is', async ({
  page,
  owner,
}) => {
  await addOrder(owner, { advance: { amount: 5000, method: 'card' } });
  const late = await addOrder(owner, { due_date: addDays(todayOf(owner), -40) });
  await signIn(page, owner, '/payments');
  const { rows, row, dialog } = counter(page);
  await expect(rows).toHaveText([/INV-000002.*4\d days overdue.*€198\.00/, /INV-000001.*€148\.00/]);
  await expect(shown(page, '€346.00')).toBeVisible();

  await row(late).click();
  await expect(field(dialog, 'Amount')).toHaveValue('198.00');
  await field(dialog, 'Cash received').fill('190');
  await expect(dialog.getByRole('alert')).toHaveText(/€8\.00 short/);
  await field(dialog, 'Cash received').fill('200');
  await expectAccessible(page);
  await button(dialog, 'Save payment').click();
  await expect(shown(page, 'Payment of €198.00 saved. Change: €2.00')).toBeVisible();
  await expect(rows).toHaveText([/INV-000001/]);
});

test('cash that is short, or a stray scan, takes no payment', async ({ page, owner }) => {
  const order = await addOrder(owner);
  const { dialog } = await openAddPayment(page, owner, order);
  await expect(field(dialog, 'Amount')).toBeFocused();
  for (const received of ['5', '4006381333931']) {
    await field(dialog, 'Cash received').fill(received);
    await button(dialog, 'Save payment').click();
    await expect(field(dialog, 'Cash received')).toBeFocused();
  }
  await field(dialog, 'Cash received').fill('5');
  await field(dialog, 'Amount').fill('5');
  await page.keyboard.press('Enter');
  await expect(dialog).toHaveCount(0);
  expect(await paymentsOf(owner, order)).toEqual([500]);
});

test('Save tapped twice takes one payment', async ({ page, owner }) => {
  const order = await addOrder(owner);
  const { dialog, enter, owed } = await openAddPayment(page, owner, order);
  await enter('50', 'Cash');
  let release;
  const tapped = new Promise((resolve) => (release = resolve));
  await page.route('**/payments', (route) => tapped.then(() => route.continue()));
  await button(dialog, 'Save payment').dblclick();
  release();
  await expect(owed).toHaveText('Balance€148.00');
  expect(await paymentsOf(owner, order)).toEqual([5000]);
});

test('a payment whose reply is lost is taken once, after Retry', async ({ page, owner }) => {
  const order = await addOrder(owner);
  const { enter, owed } = await openAddPayment(page, owner, order);
  await enter('50', 'Card');
  await page.route('**/payments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Save payment').click();
  await button(page, 'Retry').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(owed).toHaveText('Balance€148.00');
  expect(await paymentsOf(owner, order)).toEqual([5000]);
});

test('when another till was paid first, the field says what is left', async ({ page, owner }) => {
  const order = await addOrder(owner);
  const { dialog, enter, confirm } = await openAddPayment(page, owner, order);
  await pay(owner, order, 15000);
  await button(dialog, 'Save payment').click();
  await expect(dialog.getByRole('alert')).toContainText('€48.00');
  await enter('48', 'Card');
  await confirm('Save payment');
  expect(await paymentsOf(owner, order)).toEqual([15000, 4800]);
});

test('staff may void their own payment and no other', async ({ page, owner, staff }) => {
  const order = await addOrder(owner);
  await pay(owner, order, 1000);
  await pay(staff, order, 2000);
  await signIn(page, staff, `/orders?id=${order.id}`);
  await expect(button(page, /^Void/)).toHaveAccessibleName('Void the payment of €20.00');
});

test('the takings of an earlier day hold the payments dated then', async ({ page, owner }) => {
  const order = await addOrder(owner);
  const { dialog, enter, confirm, section, segment } = await openAddPayment(page, owner, order);
  await enter('30', 'Transfer');
  await field(dialog, 'Date').fill(addDays(await field(dialog, 'Date').inputValue(), -1));
  await button(dialog, 'Save payment').click();
  await confirm('Use that date');
  await section('Payments');
  await segment('takings');
  await expect(shown(page, 'No money was taken on this day')).toBeVisible();
  await button(page, 'The day before').click();
  await expect(page.getByTestId('takings-net')).toHaveText('Takings€30.00');
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  for (const typed of [undefined, '58,90', '58.90']) {
    test(`${typed ?? 'the prefill'} pays a balance of 58.90`, async ({ page, owner }) => {
      const order = await addOrder(owner, { advance: { amount: 13910, method: 'card' } });
      const { dialog, confirm } = await openAddPayment(page, owner, order);
      await expect(field(dialog, 'Amount')).toHaveValue('58,90');
      if (typed) await field(dialog, 'Amount').fill(typed);
      await confirm('Save payment');
      expect(await paymentsOf(owner, order)).toEqual([13910, 5890]);
    });
  }
});
