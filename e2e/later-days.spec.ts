import { addDoctor, addOrder, editOrder } from '../backend/testing/records';
import { giveBack, giveCredit, moveOrder } from '../backend/testing/records';
import { signInToApi } from './support/api';
import { ownClock } from './support/clock';
import { counter } from './support/counter';
import { test as base, expect } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { openShop, todayOf } from './support/people';
import { printedBy } from './support/printing';
import { startServer } from './support/program';
import { button, shown } from './support/screens';

/** Three orders of 198.00 that a doctor referred at 10%, forty days ago. The third is delivered. */
const test = base.extend({
  earlier: async ({ browserName: _ }, use) => {
    const clock = ownClock();
    clock.shiftDays(-40);
    const server = await startServer({ env: clock.env });
    const then = await openShop(server);
    const doctor = await addDoctor(then, { name: 'Dr Sample', commission_pct: 10 });
    const orders = [];
    for (const deliver_now of [false, false, true]) {
      const advance = { amount: 5000, method: 'cash' };
      orders.push(await addOrder(then, { doctor_id: doctor.id, deliver_now, advance }));
    }
    clock.shiftDays(0);
    const owner = { ...then, ...(await signInToApi(server.url, then)) };
    await use({ url: server.url, owner, doctor, orders });
    await server.stop();
  },
  baseURL: ({ earlier }, use) => use(earlier.url),
});

test('cancelling an earlier day’s order says so first, and counts today', async ({
  page,
  earlier: { owner, orders },
}) => {
  const { dialog, confirm, owed } = counter(page);
  const [order] = orders;
  await signIn(page, owner, `/orders/${order.id}`);
  await button(page, 'Cancel order').click();
  await expect(dialog).toContainText('A credit note takes €198.00 off today’s.');
  await confirm('Cancel order');
  await expect(owed).toContainText('€50.00');
  const note = await printedBy(button(page, 'Credit note CN-000001 PDF'));
  expect(note.text).toContain('Net €180.00 Tax 10% €18.00 Total credited €198.00');

  await page.goto(`/app/reports?from=${order.day}&to=${todayOf(owner)}`);
  await expect(shown(page, 'Changes to earlier orders-€198.00')).toBeVisible();
  await expect(shown(page, 'Tax 10% on €360.00€36.00')).toBeVisible();
  await expectAccessible(page);
});

test('an invoice prints as it was issued, then its notes and the present total', async ({
  page,
  earlier: { owner, orders },
}) => {
  const [order] = orders;
  const lines = [{ description: 'Thinner lenses', qty: 1, unit_price: 20000 }];
  await editOrder(owner.ok, order, { lines });
  await owner.ok.patch('/shops/current', { tax_name: 'VAT' });
  await signIn(page, owner, `/orders/${order.id}`);

  const { text } = await printedBy(button(page, 'Invoice PDF'));
  expect(text).toMatch(
    /Lenses 1 €180\.00.*Tax 10% €18\.00 Total €198\.00.*Debit note CN-000001.* €22\.00 Present total €220\.00/,
  );
  expect(text).not.toMatch(/Thinner|VAT/);
  const note = await printedBy(button(page, 'Debit note CN-000001 PDF'));
  expect(note.text).toMatch(/Thinner lenses.*Tax 10% €2\.00 Total charged €22\.00/);

  const { dialog, confirm } = counter(page);
  await button(page, 'Use today’s details').click();
  await expect(dialog).toContainText('Name of the tax: none → VAT');
  await confirm('Use them');
  await expect(shown(page, 'VAT 10%€20.00')).toBeVisible();
});

test('the day and the doctor’s statement name each later change', async ({
  page,
  earlier: { owner, doctor, orders },
}) => {
  const [edited, cancelled, delivered] = orders;
  const today = todayOf(owner);
  await editOrder(owner.ok, edited, { discount: 1000 });
  await moveOrder(owner.ok, cancelled, 'cancelled');
  const { credits } = await giveCredit(owner.ok, delivered, 800);
  await owner.ok.post(`/credits/${credits[0].id}/undo`, { reason: 'Wrong order' });
  await giveBack(owner.ok, delivered);
  await owner.ok.patch(`/doctors/${doctor.id}`, {
    commission_pct: 20,
    commission_from: edited.day,
  });
  const changes = [
    /INV-000001 \(changed\).*-€11\.00/,
    /INV-000002 \(cancelled\).*-€198\.00/,
    /INV-000003 \(credit\).*-€8\.00/,
    /INV-000003 \(credit undone\).*€8\.00/,
    /INV-000003 \(return\).*-€198\.00/,
  ];
  const { dialog } = counter(page);
  const rowOf = (name) => dialog.getByRole('row', { name });

  await signIn(page, owner, `/reports?name=doctors&doctor=${doctor.id}&from=${today}&to=${today}`);
  for (const change of changes) await expect(rowOf(change)).toBeVisible();
  await expect(rowOf(/INV-000001.*-€187\.00 10%/)).toBeVisible();
  await expect(rowOf(/INV-000001.* €187\.00 20%/)).toBeVisible();
  await expect(dialog).toContainText('Commission earned-€22.00');

  await page.goto(`/app/reports?from=${today}&to=${today}`);
  await page.getByRole('row', { name: /\d{4} -1 -€209\.00 -€209\.00 €198\.00/ }).click();
  for (const change of changes) await expect(rowOf(change)).toBeVisible();
  await expectAccessible(page);
  await rowOf(changes[1]).click();
  await expect(button(page, 'Credit note CN-000002 PDF')).toBeVisible();
});

test('an edit of an earlier day’s order names its note before it is saved', async ({
  page,
  earlier: { owner, orders },
}) => {
  await signIn(page, owner, `/order-editor?edit=${orders[0].id}`);
  const price = page.getByRole('textbox', { name: 'Price of Lenses' });
  await expect(price).toBeVisible();
  await expect(page.getByText(/saving issues/)).toHaveCount(0);
  await price.fill('200');
  await expect(page.getByText('saving issues a debit note of €22.00')).toBeVisible();
  await price.fill('170');
  await expect(page.getByText('saving issues a credit note of €11.00')).toBeVisible();
});
