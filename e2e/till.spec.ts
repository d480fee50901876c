import { addCustomer, addItem, addOrder, addWalkIn, moveOrder } from '../backend/testing/records';
import { addDays } from '../domain/days';
import { counter } from './support/counter';
import { orderEditor, savedOrderId } from './support/editor';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { todayOf } from './support/people';
import { printedBy } from './support/printing';
import { scanWithKeys } from './support/scanner';
import { button, field, shown } from './support/screens';

const euros = (cents) => `€${(cents / 100).toFixed(2)}`;
const insured = (owner, fields = {}) =>
  addOrder(owner, {
    payer: { name: 'Eyecare Mutual', amount: 15000, reference: 'CL-1' },
    advance: { amount: 4800, method: 'card' },
    deliver_now: true,
    ...fields,
  });

test('a whole day: a walk-in, an insured job, a slip, petty cash, and the closing', async ({
  page,
  owner,
}) => {
  await addItem(owner, { name: 'Lens spray', barcode: '4006381333931', price: 2000 });
  await addItem(owner, { name: 'Titan frame', price: 30000 });
  await addCustomer(owner, { name: 'Ada Lovelace' });
  await addOrder(owner, { payer: { name: 'Eyecare Mutual', amount: 5000 } });
  await signIn(page, owner);
  const editor = orderEditor(page);
  const { dialog, owed, confirm, section, segment } = counter(page);

  await test.step('a walk-in pays 22.00, part by card', async () => {
    await button(page, 'Quick sale').click();
    await expect(editor.goodsSearch).toBeFocused();
    await scanWithKeys(page, '4006381333931');
    await expect(editor.figure('total')).toContainText('€22.00');
    await button(page, 'Two methods').click();
    await editor.field('Paid by the second method').fill('10');
    await editor.field('Cash received').fill('11');
    await editor.saveButton.click();
    await expect(shown(page, 'That is less than the cash to pay')).toBeVisible();
    await editor.field('Cash received').fill('20');
    await expect(page.getByTestId('change')).toContainText('€8.00');
    await editor.save();
    await expect(shown(page, 'Change: €8.00')).toBeVisible();
    const { text } = await printedBy(button(page, 'Print receipt'));
    expect(text).toMatch(/Cash €12\.00.*Card €10\.00/);
    expect(text).not.toMatch(/Walk-in|Customer/);
  });

  await test.step('an insurer owes 150.00 of 330.00, and the customer pays half the rest', async () => {
    await section('Home');
    await button(page, 'New order').click();
    await editor.pickCustomer('Ada');
    await editor.addItem('Titan frame');
    await button(page, 'Add an insurer or voucher').click();
    await button(dialog, 'Eyecare Mutual').click();
    await field(dialog, 'Their share').fill('150');
    await confirm('Done');
    await editor.button('Half').click();
    await expect(editor.figure('balance')).toHaveText(/Customer owes€90\.00/);
    await page.getByRole('radio', { name: 'Card' }).click();
    await editor.save();
    await expect(owed).toHaveText(/Customer owes€90\.00Eyecare Mutual owes €150\.00/);
  });

  await test.step('that deposit was really cash, and the rest is paid on collection', async () => {
    await button(page, 'Correct the payment of €90.00').click();
    await dialog.getByRole('radio', { name: 'Cash' }).click();
    await field(dialog, 'Reason').fill('Wrong key');
    await confirm('Save correction');
    await button(page, 'Mark ready').click();
    await button(page, 'Mark delivered').click();
    await dialog.getByRole('button', { name: /€90\.00/ }).click();
    await dialog.getByRole('button', { name: /deliver/i }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(owed).toHaveText(/Customer owes€0\.00/);
  });

  await section('Payments');
  await segment('Today’s takings');
  await button(page, 'Cash in or out').click();
  await field(dialog, 'Amount').fill('4.50');
  await field(dialog, 'Reason').fill('Stamps');
  await confirm('Save');

  const expected = 10000 + (2200 - 1000) + 9000 + 9000 - 450;
  const counted = 5 * 5000 + 2000 + 1000 + 500;
  await button(page, 'Close the till').click();
  await field(dialog, 'Float').fill('100');
  await expect(page.getByTestId('till-expected')).toContainText(euros(expected));
  await dialog.getByRole('switch', { name: 'Count by notes and coins' }).click();
  for (const [note, count] of Object.entries({ 50: '5', 20: '1', 10: '1', 5: '1' }))
    await field(dialog, `How many of €${note}.00`).fill(count);
  await expectAccessible(page);
  await confirm('Close the till');
  await expect(page.getByTestId('till-difference')).toHaveText(`Short${euros(expected - counted)}`);
  const { text } = await printedBy(button(page, 'Print the summary'));
  expect(text).toContain(`Expected cash ${euros(expected)} Counted ${euros(counted)}`);
  expect(text).toContain(`Short ${euros(expected - counted)}`);
  expect(text).toContain('Card €10.00 Transfer €0.00 Other €0.00 Total €202.00');

  await addWalkIn(owner);
  await page.reload();
  await expect(shown(page, 'Changed since closing: Cash +€22.00')).toBeVisible();
  await button(page, 'Count again').click();
  await expect(field(dialog, 'Float')).toHaveValue('100.00');
  await button(dialog, 'Close').click();
  await button(page, 'Closings').click();
  await expect(page.getByTestId('closings-sum')).toContainText(`-${euros(expected - counted)}`);
});

test('a walk-in sale is three taps and a scan on a phone, and can get a name later', async ({
  page,
  owner,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await addItem(owner, { barcode: '4006381333931' });
  await addCustomer(owner, { name: 'Ada Lovelace' });
  await signIn(page, owner);
  const editor = orderEditor(page);
  await button(page, 'Quick sale').click();
  await expect(editor.goodsSearch).toBeVisible();
  await scanWithKeys(page, '4006381333931');
  await expect(button(page, /^Review order.*€110\.00/)).toBeVisible();
  await editor.review();
  await editor.saveButton.click();
  const address = `/orders/${await savedOrderId(page)}`;
  expect(await owner.ok.get(address)).toMatchObject({ walk_in: true, paid: 11000 });

  await button(page, 'Put a customer on it').click();
  await editor.pickCustomer('Ada');
  await counter(page).confirm('Save');
  expect((await owner.ok.get(address)).buyer.name).toBe('Ada Lovelace');
});

test('one remittance settles an insurer’s orders, with two shortfalls', async ({ page, owner }) => {
  await owner.ok.patch('/shops/current', { transfer_name: 'Bizum' });
  const orders = [await insured(owner), await insured(owner), await insured(owner)];
  await signIn(page, owner, '/payments');
  const { dialog, confirm, segment } = counter(page);
  await segment('Insurers');
  await expect(page.getByTestId('payer-card')).toHaveText(
    /Eyecare Mutual3 orders, since.*€450\.00/,
  );
  const { text } = await printedBy(button(page, 'Print the list: Eyecare Mutual'));
  expect(text).toMatch(/INV-000003 .* CL-1 €150\.00 Total €450\.00/);

  await button(page, 'Enter a remittance: Eyecare Mutual').click();
  const rows = page.getByTestId('remitted-order');
  await expect(rows).toHaveCount(3);
  await button(dialog, 'Tick all').click();
  await field(dialog, 'Paid on INV-000002').fill('151');
  await button(dialog, 'Save remittance').click();
  await expect(shown(dialog, 'Check the amount on INV-000002')).toBeVisible();
  await field(dialog, 'Paid on INV-000002').fill('130');
  await button(rows.nth(1), 'Write off').click();
  await field(dialog, 'Paid on INV-000003').fill('100');
  await button(rows.nth(2), 'Customer pays').click();
  await expect(page.getByTestId('remitted-sum')).toContainText('€380.00');
  await expect(dialog.getByRole('radio', { name: 'Bizum' })).toBeChecked();
  await expectAccessible(page);
  await confirm('Save remittance');
  await expect(shown(page, 'No insurer owes anything')).toBeVisible();
  const after = await Promise.all(orders.map(({ id }) => owner.ok.get(`/orders/${id}`)));
  expect(after.map(({ balance, returned }) => [balance, returned])).toEqual([
    [0, 0],
    [0, 2000],
    [5000, 0],
  ]);
});

test('a wrong refund is voided, and the owner is asked about an early date', async ({
  page,
  owner,
}) => {
  const order = await addOrder(owner, { advance: { amount: 5000, method: 'cash' } });
  await moveOrder(owner, order, 'cancelled');
  await owner.ok.post(`/orders/${order.id}/refunds`, { amount: 5000, method: 'card' });
  await signIn(page, owner, `/orders?id=${order.id}`);
  const { dialog, owed, confirm } = counter(page);
  for (const [entry, save] of [
    ['refund', 'Void refund'],
    ['payment', 'Void payment'],
  ]) {
    await button(page, `Void the ${entry} of €50.00`).click();
    await field(dialog, 'Reason').fill('A slip');
    await confirm(save);
  }
  await expect(owed).toContainText('€0.00');

  const early = addDays(todayOf(owner), -3);
  await button(page, 'Bring back the payment of €50.00').click();
  await field(dialog, 'Date').fill(early);
  await field(dialog, 'Reason').fill('It was paid');
  await button(dialog, 'Save correction').click();
  await expect(shown(dialog, /before the order was taken/)).toBeVisible();
  await confirm('Use that date');
  await expect(owed).toHaveText('Refund due€50.00');
  expect((await owner.ok.get(`/payments/takings?day=${early}`)).net).toBe(5000);
});
