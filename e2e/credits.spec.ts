import { readFileSync } from 'node:fs';
import { addItem, addOrder, giveBack, lineOf } from '../backend/testing/records';
import { counter } from './support/counter';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { printedBy } from './support/printing';
import { button, field, shown } from './support/screens';

test('the owner writes off a balance, and undoes it with a debit note', async ({ page, owner }) => {
  const { dialog, confirm, owed } = counter(page);
  const order = await addOrder(owner, { advance: { amount: 17600, method: 'cash' } });
  for (const to of ['ready', 'delivered'])
    await owner.ok.post(`/orders/${order.id}/status`, { to });
  await signIn(page, owner, `/orders?id=${order.id}`);

  await button(page, 'Credit an amount').click();
  await field(dialog, 'Amount').fill('198.01');
  await field(dialog, 'Reason').fill('Moved away');
  await button(dialog, 'Save credit').click();
  await expect(dialog).toContainText('Only €198.00 of this order can still be credited');
  await button(dialog, 'Write off the balance of €22.00').click();
  await expect(dialog).toContainText(/Credit€22\.00Of which Tax€2\.00Balance( due)?€0\.00/);
  await expectAccessible(page);
  await confirm('Save credit');
  await expect(owed).toContainText('€0.00');

  await button(page, 'Undo the credit of €22.00').click();
  await expect(dialog).toContainText('A debit note, dated today, puts €22.00 back on the order.');
  await field(dialog, 'Reason').fill('Wrong order');
  await confirm('Undo');
  await expect(owed).toContainText('€22.00');
  await expect(button(page, /^Undo the/)).toHaveCount(0);
  const debit = await printedBy(button(page, 'Debit note CN-000002 PDF'));
  expect(debit.text).toContain('Net €20.00 Tax 10% €2.00 Total charged €22.00');
  const { text } = await printedBy(button(page, 'Invoice PDF'));
  expect(text).toMatch(/CN-000001.*-€22\.00.*CN-000002.* €22\.00 Present total €198\.00/);
  expect(text + debit.text).not.toMatch(/Moved away|Wrong order/);
});

test('a return shows in the report’s tax and the sales book, and staff cannot undo it', async ({
  page,
  browser,
  owner,
  staff,
}) => {
  const frame = await addItem(owner, { name: 'Aviator' });
  const order = await addOrder(owner, { lines: [lineOf(frame, 3)], deliver_now: true });
  await giveBack(owner.ok, order);
  await signIn(page, owner, `/orders?id=${order.id}`);
  await button(page, 'Undo the return of €110.00').click();
  await expect(shown(page, 'These leave the shelf again: 1 × Aviator')).toBeVisible();

  await page.goto('/app/reports');
  await expect(shown(page, 'Tax 10% on €200.00€20.00')).toBeVisible();
  await expect(shown(page, 'Sales before tax€200.00')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'For the accountant').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(/CN-000001.*-110\.00/);

  const theirs = await browser.newPage();
  await signIn(theirs, staff, `/orders?id=${order.id}`);
  await expect(button(theirs, 'Credit note CN-000001 PDF')).toBeVisible();
  await expect(button(theirs, /^(Undo the|Credit an amount)/)).toHaveCount(0);
  await theirs.close();
});

test('an invoice takes today’s details only when asked', async ({ page, owner }) => {
  const { dialog, confirm } = counter(page);
  const order = await addOrder(owner);
  await owner.ok.patch(`/customers/${order.customer_id}`, { tax_id: 'B-77' });
  await signIn(page, owner, `/orders?id=${order.id}`);
  expect((await printedBy(button(page, 'Invoice PDF'))).text).not.toContain('B-77');

  await button(page, 'Use today’s details').click();
  await expect(dialog).toContainText('Customer’s tax ID: none → B-77');
  await confirm('Use them');
  await expect(button(page, 'Use today’s details')).toHaveCount(0);
  await expect(shown(page, 'Invoice details updated')).toBeVisible();
  expect((await printedBy(button(page, 'Invoice PDF'))).text).toContain('B-77');
});

test('a category takes a rate at once, and the switch says what it will do', async ({
  page,
  owner,
}) => {
  const { dialog, confirm } = counter(page);
  const rate = await owner.ok.post('/tax-rates', { name: 'Reduced', rate: 4 });
  const lens = await addItem(owner, { name: 'Thin lens', category: 'lens' });
  await addItem(owner, { category: 'frame' });
  await signIn(page, owner, '/shop-profile');
  await button(page, 'Set a category’s rate').click();
  await field(dialog, 'Category').selectOption('lens');
  await field(dialog, 'Tax rate').selectOption({ label: 'Reduced 4%' });
  await confirm('Apply');
  await expect(shown(page, '1 item has the rate now')).toBeVisible();
  expect((await owner.ok.get(`/inventory-items/${lens.id}`)).tax_rate_id).toBe(rate.id);

  await button(page, 'Delete Reduced').click();
  await button(dialog, 'Delete').click();
  await expect(dialog.getByRole('alert')).toContainText('Thin lens');
  await confirm('Cancel');

  await expect(shown(page, 'No price’s figure changes')).toHaveCount(0);
  await page.getByRole('switch', { name: 'Prices include tax' }).click();
  await expect(shown(page, 'No price’s figure changes')).toBeVisible();
  await field(page, 'Paper size').selectOption('58mm');
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.ok.get('/shops/current'))
    .toMatchObject({ prices_include_tax: true, paper: '58mm' });
});
