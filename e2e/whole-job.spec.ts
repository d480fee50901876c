import { addCustomer, addItem, addPrescription, stockOf } from '../backend/testing/records';
import { counter } from './support/counter';
import { orderEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { printedBy } from './support/printing';
import { scanWithKeys } from './support/scanner';
import { button, field, heading, shown } from './support/screens';

test('a whole job, from the deposit to counting the till', async ({ page, owner }) => {
  test.slow();
  const customer = await addCustomer(owner, { name: 'Maeve Quinn' });
  await addPrescription(owner, customer, { r_sph: -2.25, l_sph: -1.75 });
  const round = await addItem(owner, { name: 'Round frame', price: 10000 });
  const square = await addItem(owner, { name: 'Square frame', price: 12000 });
  const hardCase = await addItem(owner, { name: 'Hard case', price: 2000, category: 'accessory' });
  const stock = () => Promise.all([round, square, hardCase].map((item) => stockOf(owner, item)));
  const editor = orderEditor(page);
  const { dialog, owed, confirm, enter, section, segment } = counter(page);
  await signIn(page, owner, '/orders');

  await test.step('sell with a deposit', async () => {
    await button(page, 'New order').click();
    await editor.pickCustomer('Maeve');
    await editor.addItem('Round frame');
    await editor.addItem('Hard case');
    await editor.addService('Thin lenses', '80');
    await editor.payAdvance('50', 'Card');
    await editor.save();
    await expect(owed).toHaveText('Balance€170.00');
    expect(await stock()).toEqual([4, 5, 4]);
  });

  await test.step('swap the frame', async () => {
    await button(page, 'Edit').click();
    await editor.remove('Round frame');
    await editor.addItem('Square frame');
    await editor.save();
    await expect(owed).toHaveText('Balance€192.00');
    expect(await stock()).toEqual([5, 4, 4]);
  });

  await test.step('print the ticket', async () => {
    const { text } = await printedBy(button(page, 'Lab ticket'));
    expect(text).toMatch(/INV-000001.*[-−]2\.25.*[-−]1\.75.*Square frame/);
    expect(text).not.toMatch(/Round frame|€/);
  });

  await test.step('scan the ticket when the job is back, and mark it ready', async () => {
    await page.goto('/app/orders');
    await expect(shown(page, 'Choose an order')).toBeVisible();
    await scanWithKeys(page, 'INV-000001');
    await button(page, 'Mark ready').click();
    await expect(button(page, 'Mark delivered')).toBeVisible();
  });

  await test.step('void a wrong payment', async () => {
    await button(page, 'Add payment').click();
    await enter('19.20', 'Transfer');
    await confirm('Save payment');
    await expect(owed).toHaveText('Balance€172.80');
    await button(page, 'Void the payment of €19.20').click();
    await field(dialog, 'Reason').fill('Wrong order');
    await confirm('Void payment');
    await expect(owed).toHaveText('Balance€192.00');
    await expect(shown(page, 'Wrong order')).toBeVisible();
  });

  await test.step('collect, paying the balance in cash', async () => {
    await button(page, 'Mark delivered').click();
    await button(dialog, 'Take €192.00 first').click();
    await field(dialog, 'Cash received').fill('200');
    await expect(dialog.getByTestId('change')).toHaveText('Change€8.00');
    await confirm('Save payment and deliver');
    await expect(owed).toHaveText('Balance€0.00');
    await expect(button(page, 'Edit')).toHaveCount(0);
  });

  await test.step('take the case back and refund it', async () => {
    await button(page, 'Record a return').click();
    await button(dialog, 'One more: Hard case').click();
    await field(dialog, 'Reason').fill('Too small');
    await expectAccessible(page);
    await confirm('Save return');
    await expect(owed).toHaveText('Refund due€22.00');
    expect(await stock()).toEqual([5, 4, 5]);

    await section('Payments');
    await expect(shown(page, 'All orders are paid')).toBeVisible();
    await segment('Refunds due');
    await page.getByRole('button', { name: 'Maeve Quinn' }).click();
    await page.getByRole('radio', { name: 'Cash' }).click();
    await confirm('Save refund');
    await expect(shown(page, 'No refunds are due')).toBeVisible();
  });

  await test.step('count the till', async () => {
    await segment('Today’s takings');
    await expect(page.getByTestId('takings-net')).toHaveText('Takings€220.00');
    await expect(page.getByRole('main')).toContainText(
      /Cash€170\.00.*Card€50\.00.*Transfer€0\.00.*Collected€242\.00/,
    );
    await expectAccessible(page);
    await page.getByRole('link', { name: 'Refund (Cash)' }).click();
    await expect(heading(page, 'INV-000001')).toBeVisible();
    await expect(owed).toHaveText('Balance€0.00');
    await expectAccessible(page);
  });
});
