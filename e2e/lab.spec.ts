import { addGlasses, addLens, bothEyes, labStep } from '../backend/testing/glasses';
import {
  addCustomer,
  addItem,
  addOrder,
  addPrescription,
  addTaxRate,
} from '../backend/testing/records';
import { editOrder, lineOf, moveOrder } from '../backend/testing/records';
import { counter } from './support/counter';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { printedBy } from './support/printing';
import { scanWithKeys } from './support/scanner';
import { button, field, shown } from './support/screens';

/** Progressives, a near pair, plain sunglasses and a box of contact lenses. */
async function twoPairs(owner) {
  const customer = await addCustomer(owner, { name: 'Ada Quill' });
  const sight = { r_sph: -2.25, r_cyl: -0.5, r_axis: 10, r_add: 2, l_add: 2, pd: 63, near_pd: 60 };
  const worn = { kind: 'contact_lenses', r_sph: -3, r_bc: 8.6, r_dia: 14.2 };
  const item = async (name, pair, category = 'frame') =>
    lineOf(await addItem(owner, { name, category }), 1, { pair });
  return addOrder(owner, {
    customer_id: customer.id,
    prescription_id: (await addPrescription(owner, customer, sight)).id,
    contact_prescription_id: (await addPrescription(owner, customer, worn)).id,
    pairs: [
      { use: 'progressive', r_fitting_height: 21, l_fitting_height: 22 },
      { use: 'near', r_fitting_height: 17 },
    ],
    lines: [
      await item('Panto', 0),
      ...bothEyes(await addLens(owner, { name: 'Freeform', made_to_order: true, quantity: 0 })),
      await item('Halfmoon', 1),
      ...bothEyes(await addLens(owner, { name: 'Tinted' }), 1),
      await item('Sunglasses'),
      await item('Monthly box', null, 'contact_lens'),
    ],
    notes: 'Thin edges',
    shop_note: 'Pays late',
  });
}

test('each pair has a ticket of its own, and so have contact lenses', async ({ page, owner }) => {
  await signIn(page, owner, `/orders?id=${(await twoPairs(owner)).id}`);
  const { pages, text } = await printedBy(button(page, 'Lab ticket'));
  expect(pages).toHaveLength(3);
  expect(pages[0]).toMatch(
    /Right −2\.25.*Right 21 mm · Left 22 mm.*Panto.*Right Freeform.*Left Freeform/,
  );
  expect(pages[0]).not.toMatch(/Halfmoon|Tinted|Monthly/);
  expect(pages[1]).toMatch(
    /these powers.*Right −0\.25.*PD 60 mm.*as written.*Right −2\.25.*Right 17 mm.*Halfmoon/,
  );
  expect(pages[1]).not.toMatch(/Panto|Freeform|Monthly/);
  expect(pages[2]).toMatch(/Right −3\.00 — — — 8\.6 14\.2.*Monthly box/);
  expect(text).not.toMatch(/Sunglasses|Pays late|€/);
  expect((await printedBy(button(page, 'Ticket: Pair 2 · Near'))).pages).toHaveLength(1);
  expect((await printedBy(button(page, 'Invoice PDF'))).text).toContain('−3.00 — — — 8.6 14.2');
});

test('two pairs go to the lab, and one fails its check, goes back and passes', async ({
  page,
  owner,
}) => {
  const { dialog, confirm } = counter(page);
  const order = await twoPairs(owner);
  await signIn(page, owner, '/');
  await button(page, 'To send to the lab: 1').click();
  await button(page, 'Scan tickets as sent').click();
  await scanWithKeys(page, 'INV-000001');
  await expect(dialog).toContainText('has several pairs');
  await scanWithKeys(page, 'INV-000001.2');
  await expect(dialog).toContainText('Sent: INV-000001 · Pair 2 · Ada Quill');
  await confirm('Done');

  await page.getByTestId('order-card').click();
  const [first, second] = [0, 1].map((at) => page.getByTestId('pair-card').nth(at));
  await button(first, 'Sent to lab').click();
  await button(first, 'In 5 days').click();
  await expect(first).toContainText('Expected:');
  for (const pair of [first, second]) {
    await button(pair, 'Received').click();
    await expect(pair).toContainText('Back from lab');
  }

  await button(page, 'Check lenses').click();
  await field(dialog, 'Right SPH').fill('-2.37');
  await button(dialog, 'Save check').click();
  await expect(dialog).toContainText('Check: Pair 2 · Near');
  await field(dialog, 'Right SPH').fill('-2.25');
  await expect(dialog).toContainText('Out of tolerance: Right SPH');
  await button(dialog, 'Accept and mark ready').click();
  await expect(dialog).toContainText('Say why the pair is accepted');
  await expectAccessible(page);
  await confirm('Send back');
  await expect(second).toContainText(/At lab.*Sent back to the lab/);
  await expectAccessible(page);

  await button(second, 'Received').click();
  await button(page, 'Check lenses').click();
  await field(dialog, 'Right SPH').fill('-0.25');
  await confirm('Save and mark ready');
  await expect(button(page, 'Mark delivered')).toBeVisible();
  const { pairs } = await owner.ok.get(`/orders/${order.id}`);
  expect(pairs.map(({ check }) => check.readings.r_sph)).toEqual([-2.37, -0.25]);
});

test('a lab step is put right, and the next job goes to the same lab in one tap', async ({
  page,
  owner,
}) => {
  const { dialog, confirm } = counter(page);
  const [earlier, order] = [await addGlasses(owner), await addGlasses(owner)];
  await labStep(owner.ok, earlier, {
    lab: 'Northlab',
    sent_on: '2024-05-01',
    expected_on: '2024-05-04',
  });
  await signIn(page, owner, `/orders?id=${order.id}`);
  await expect(button(page, 'Late (1)')).toBeVisible();
  await button(page, 'Sent to Northlab').dblclick({ delay: 100 });
  await expect(button(page, 'At lab (2)')).toBeVisible();
  await button(page, 'Lab details').click();
  await field(dialog, 'Sent').fill('');
  await confirm('Save');
  await expect(button(page, 'To send (1)')).toBeVisible();
});

test('a ready order that changes is offered back, and a delivery is undone', async ({
  page,
  owner,
}) => {
  const { dialog, confirm } = counter(page);
  const order = await moveOrder(owner.ok, await addGlasses(owner), 'ready');
  await editOrder(owner.ok, order, { lines: order.lines.slice(0, 2) });
  await signIn(page, owner, `/orders?id=${order.id}`);
  await expect(page.getByTestId('order-card')).toContainText('Not told yet');
  await expect(shown(page, 'Total: €220.00 → €165.00')).toBeVisible();
  await button(page, 'Take it back to pending').click();
  await button(page, 'Mark ready').click();
  await expect(button(page, 'Mark delivered')).toBeVisible();
  await expect(button(page, 'Take it back to pending')).toBeHidden();

  await page.evaluate(() => (window.open = () => null));
  await button(page, 'Tell the customer').click();
  await button(dialog, 'SMS').click();
  await expect(page.getByTestId('order-card')).toContainText('Told ');

  await moveOrder(owner.ok, order, 'delivered');
  await page.reload();
  await button(page, 'Back to ready').click();
  await field(dialog, 'Reason').fill('Wrong customer');
  await confirm('Back to ready');
  await expect(shown(page, 'Wrong customer')).toBeVisible();
  await expect(button(page, 'Back to pending')).toBeVisible();
});

test('Shop Profile sets the rate for prescription glasses', async ({ page, owner }) => {
  const { id } = await addTaxRate(owner, { rate: 0 });
  await signIn(page, owner, '/shop-profile');
  await field(page, 'Rate for prescription glasses').selectOption(id);
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved')).toBeVisible();
  expect((await addGlasses(owner)).tax).toBe(0);
});
