import { addCustomer, addItem } from '../backend/testing/records';
import { orderEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { button, heading, shown } from './support/screens';

/** Waits for the blank editor that is kept out of view, and marks its notes field. */
async function drawnAhead(page) {
  const notes = page.locator('[aria-hidden=true] textarea');
  await notes.evaluate((field) => (field.dataset.ahead = 'yes'));
  return page.locator('[data-ahead]');
}

async function openOrders(page, person) {
  await signIn(page, person, '/orders');
  return { editor: orderEditor(page), marked: await drawnAhead(page) };
}

const storedDrafts = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('drafts.')));

test('New order shows the editor that was drawn ahead, with the cursor in it', async ({
  page,
  owner,
}) => {
  const { editor, marked } = await openOrders(page, owner);
  await expect(marked).toBeHidden();
  await expect(page).toHaveURL(/\/orders$/);
  expect(await storedDrafts(page)).toEqual([]);

  await button(page, 'New order').first().click();
  await expect(marked).toBeVisible();
  await expect(editor.customerSearch).toBeFocused();
});

test('it takes no focus and hears no keys until it is opened', async ({ page, owner }) => {
  await openOrders(page, owner);
  for (let presses = 0; presses < 30; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
});

test('opened from a customer, it is theirs, and the next one is a new order', async ({
  page,
  owner,
}) => {
  const ana = await addCustomer(owner, { name: 'Ana Ruiz' });
  await addItem(owner, { name: 'Hard case', price: 1000 });
  await signIn(page, owner, `/customers?id=${ana.id}`);
  const editor = orderEditor(page);
  const saved = [];
  while (saved.length < 2) {
    const marked = await drawnAhead(page);
    await button(page, 'New order').first().click();
    await expect(marked).toBeVisible();
    await expect(editor.goodsSearch).toBeFocused();
    await expect(editor.lines).toHaveCount(0);
    await editor.addItem('Hard case');
    saved.push(await owner.ok.get(`/orders/${await editor.save()}`));
    await page.getByRole('tab', { name: 'Customers' }).first().click();
    await page
      .getByRole('button', { name: /Ana Ruiz/ })
      .first()
      .click();
  }
  expect(saved.map(({ customer_id }) => customer_id)).toEqual([ana.id, ana.id]);
  expect(saved[0].id).not.toBe(saved[1].id);
});

test('it opens the order that another browser tab has begun since', async ({ page, owner }) => {
  const ana = await addCustomer(owner, { name: 'Ana Ruiz' });
  await openOrders(page, owner);
  const other = await page.context().newPage();
  await other.goto(`/app/order-editor?customer=${ana.id}`);
  await orderEditor(other).addService('Repair', '10');
  await other.close();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(':1000');

  await button(page, 'New order').first().click();
  await expect(orderEditor(page).price('Repair')).toHaveValue('10.00');
});

test('after the browser’s Back, nothing of the last visit is left in it', async ({
  page,
  owner,
}) => {
  const { editor, marked } = await openOrders(page, owner);
  await button(page, 'New order').first().click();
  await editor.customerSearch.fill('Half a na');
  await editor.discount.fill('5');
  await page.goBack();
  await expect(heading(page, 'Orders')).toBeVisible();
  await expect(marked).toHaveCount(0);

  await drawnAhead(page);
  await button(page, 'New order').first().click();
  await expect(editor.customerSearch).toHaveValue('');
  await expect(editor.discount).toHaveValue('');
});

test('left overnight, it has the new day’s due date and prices', async ({ page, owner }) => {
  const item = await addItem(owner, { name: 'Hard case', price: 1000 });
  await page.clock.install();
  await signIn(page, owner, '/orders');
  const editor = orderEditor(page);
  await button(page, 'New order').first().click();
  await expect(editor.option('Hard case')).toContainText('€10.00');
  const due = Date.parse(await editor.dueDate.inputValue());
  await editor.button('Back').click();
  await drawnAhead(page);

  await owner.ok.patch(`/inventory-items/${item.id}`, { price: 1200 });
  await page.clock.fastForward('24:00:00');
  await button(page, 'New order').first().click();
  await expect(editor.dueDate).toHaveValue(new Date(due + 86_400_000).toISOString().slice(0, 10));
  await expect(shown(editor.option('Hard case'), '€12.00')).toBeVisible();
});

test('Edit opens the order as it was just seen, and catches up with the server', async ({
  page,
  owner,
}) => {
  const ana = await addCustomer(owner, { name: 'Ana Ruiz' });
  const withPrice = (unit_price) => ({
    customer_id: ana.id,
    lines: [{ description: 'Repair', qty: 1, unit_price }],
    due_date: '2099-01-01',
  });
  const { id, version } = await owner.ok.post('/orders', withPrice(1000));
  await signIn(page, owner, `/orders?id=${id}`);
  const editor = orderEditor(page);
  const marked = await drawnAhead(page);
  await expect(editor.button('Edit')).toBeVisible();
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  await page.route(`**/orders/${id}`, (route) => slow.then(() => route.fallback()));
  await owner.ok.put(`/orders/${id}`, { ...withPrice(2000), version });

  await editor.button('Edit').click();
  await expect(marked).toBeVisible();
  await expect(editor.price('Repair')).toHaveValue('10.00');
  answer();
  await expect(editor.price('Repair')).toHaveValue('20.00');
  await editor.quantity('Repair').fill('2');
  const saved = await owner.ok.get(`/orders/${await editor.save()}`);
  expect(saved.lines).toMatchObject([{ qty: 2, unit_price: 2000 }]);
});
