import { addQuote } from '../backend/testing/quote-examples';
import { addCustomer, addItem, addPrescription, lineOf, stockOf } from '../backend/testing/records';
import { orderEditor, savedOrderId } from './support/editor';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { printedBy } from './support/printing';
import { button, heading, shown } from './support/screens';

async function quoteForAna(owner, item = {}) {
  const customer = await addCustomer(owner, { name: 'Ana Ruiz' });
  const frame = await addItem(owner, { name: 'Aviator', ...item });
  const lenses = { description: 'Lenses', qty: 1, unit_price: 8000, pair: 0 };
  const quote = await addQuote(owner, {
    ...{ customer_id: customer.id, shop_note: 'Haggles', pairs: [{ use: 'distance' }] },
    lines: [lineOf(frame, 1, { pair: 0 }), lenses],
  });
  return { customer, frame, quote, address: `/orders/${quote.id}?quotes=true` };
}

test('a quote is found from the customer, printed, and ordered at its own prices in one tap', async ({
  page,
  owner,
}) => {
  const { customer, frame } = await quoteForAna(owner);
  await owner.ok.patch(`/inventory-items/${frame.id}`, { price: 15000 });
  await page.setViewportSize({ width: 390, height: 844 });
  await signIn(page, owner, `/customers/${customer.id}`);
  await page.getByTestId('quote-card').click();
  const { text } = await printedBy(button(page, 'Print quote'));
  expect(text).toMatch(/Q-000001.*Valid until.*Aviator.*198\.00.*not an invoice/);
  expect(text).not.toContain('Haggles');
  await expectAccessible(page);

  await button(page, 'Make the order').dblclick();
  await expect(heading(page, 'INV-000001')).toBeVisible();
  expect((await owner.ok.get('/orders')).items).toMatchObject([{ total: 19800 }]);
  expect(await stockOf(owner, frame)).toBe(4);
});

test('a lapsed quote is ordered at today’s prices, with the changes shown', async ({
  page,
  owner,
}) => {
  const { frame, address } = await quoteForAna(owner);
  await owner.ok.patch(`/inventory-items/${frame.id}`, { price: 15000 });
  await page.route(/\/quotes\/[\w-]+$/, async (route) => {
    const json = { ...(await (await route.fetch()).json()), valid_until: '2020-01-31' };
    await route.fulfill({ json });
  });
  await signIn(page, owner, address);
  await button(page, 'Order at today’s prices').click();
  await expect(page.getByRole('alert')).toContainText('Aviator: was €100.00, now €150.00.');
  await expect(page.getByRole('alert')).toContainText('was €198.00. It is now €253.00.');
  const id = await orderEditor(page).save();
  expect((await owner.ok.get('/quotes')).items).toMatchObject([{ order_id: id }]);
  expect((await owner.ok.get(`/orders/${id}`)).total).toBe(25300);
});

test('a prescription written since the quote is seen in the editor first', async ({
  page,
  owner,
}) => {
  const { customer, address } = await quoteForAna(owner);
  const written = await addPrescription(owner, customer);
  await signIn(page, owner, address);
  await button(page, 'Make the order').click();
  const editor = orderEditor(page);
  await expect(editor.prescription).toHaveValue(written.id);
  expect((await owner.ok.get(`/orders/${await editor.save()}`)).prescription_id).toBe(written.id);
});

test('goods that have run out open the editor, where the quote can be changed', async ({
  page,
  owner,
}) => {
  await quoteForAna(owner, { quantity: 0 });
  await signIn(page, owner, '/orders');
  await button(page, 'Quotes').click();
  await page.getByTestId('quote-card').click();
  await button(page, 'Make the order').click();
  await orderEditor(page).remove('Aviator');
  await button(page, 'Save quote').click();
  const id = await savedOrderId(page);
  expect(await owner.ok.get(`/quotes/${id}`)).toMatchObject({ quote_no: 'Q-000001', total: 8800 });

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(shown(page, 'No open quotes')).toBeVisible();
});
