import { addCustomer, addItem, addPrescription, stockOf } from '../backend/testing/records';
import { counter } from './support/counter';
import { orderEditor, savedOrderId } from './support/editor';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { printedBy } from './support/printing';
import { button, field, heading } from './support/screens';

test('two pairs and a box go from quote to hand-over, and one pair goes back to the lab', async ({
  page,
  owner,
}) => {
  test.slow();
  const customer = await addCustomer(owner, { name: 'Ada Quill' });
  await addPrescription(owner, customer, { r_sph: -2.25, r_add: 2, l_add: 2, pd: 63, near_pd: 60 });
  await addPrescription(owner, customer, {
    kind: 'contact_lenses',
    r_sph: -3,
    r_bc: 8.6,
    r_dia: 14.2,
  });
  const frame = await addItem(owner, { name: 'Panto' });
  const lens = (name, fields) => addItem(owner, { name, category: 'lens', price: 2000, ...fields });
  await lens('Progressive 1.60', { price: 15000, made_to_order: true, quantity: 0 });
  await lens('Stock minus', { sph: -0.25 });
  await lens('Stock plus', { sph: 0.5 });
  await addItem(owner, { name: 'Monthly box', category: 'contact_lens', sph: -3, price: 3000 });
  const editor = orderEditor(page);
  const { dialog, confirm, enter } = counter(page);
  const [first, second] = [0, 1].map((at) => page.getByTestId('pair-card').nth(at));
  await signIn(page, owner, `/order-editor?customer=${customer.id}`);

  await test.step('quote', async () => {
    await editor.addItem('Panto');
    await editor.addItem('Progressive');
    await editor.field('Fitting height, right').fill('21');
    await editor.field('Fitting height, left').fill('22');
    await editor.button('Add another pair').click();
    await page.getByRole('combobox', { name: 'Use (pair 2)' }).selectOption('near');
    await editor.field('Own frame (pair 2)').fill('Tortoise half-moon');
    await editor.button('R: Stock minus · €20.00').click();
    await editor.button('L: Stock plus · €20.00').click();
    await editor.addItem('Monthly box');
    await editor.button('Save as quote').click();
    await savedOrderId(page);
    const { text } = await printedBy(button(page, 'Print quote'));
    expect(text).toMatch(/Q-000001.*Panto.*Pair 1.*Stock minus.*Pair 2.*Monthly box.*517\.00/);
    expect(await stockOf(owner, frame)).toBe(5);
  });

  await test.step('order, and print the tickets', async () => {
    await button(page, 'Make the order').click();
    await expect(heading(page, 'INV-000001')).toBeVisible();
    expect(await stockOf(owner, frame)).toBe(4);
    const { pages } = await printedBy(button(page, 'Lab ticket'));
    expect(pages).toHaveLength(3);
    expect(pages[0]).toMatch(/Right −2\.25.*Right 21 mm · Left 22 mm.*Panto.*Right Progressive/);
    expect(pages[1]).toMatch(
      /Right −0\.25.*Tortoise half-moon.*Right Stock minus.*Left Stock plus/,
    );
    expect(pages[2]).toMatch(/Right −3\.00.*Monthly box/);
  });

  await test.step('the near pair fails its check, and goes back', async () => {
    for (const pair of [first, second]) {
      await button(pair, 'Sent to lab').click();
      await button(pair, 'Received').click();
      await expect(pair).toContainText('Back from lab');
    }
    await button(page, 'Check lenses').click();
    await field(dialog, 'Right SPH').fill('-2.37');
    await button(dialog, 'Save check').click();
    await expect(dialog).toContainText('Check: Pair 2 · Near');
    await field(dialog, 'Right SPH').fill('-2.25');
    await confirm('Send back');
    await expect(second).toContainText('Sent back to the lab');
  });

  await test.step('it passes, and all is paid and handed over', async () => {
    await button(second, 'Received').click();
    await button(page, 'Check lenses').click();
    await field(dialog, 'Right SPH').fill('-0.25');
    await confirm('Save and mark ready');
    await button(page, 'Add payment').click();
    await enter('517', 'Card');
    await confirm('Save payment');
    await button(page, 'Mark delivered').click();
    await confirm('Deliver');
    expect((await owner.ok.get('/orders')).items).toMatchObject([
      { status: 'delivered', total: 51700, balance: 0 },
    ]);
  });
});
