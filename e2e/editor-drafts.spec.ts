import {
  addCustomer,
  addItem,
  addOrder,
  editOrder,
  lineOf,
  moveOrder,
  stockOf,
} from '../backend/testing/records';
import { orderEditor, savedOrderId } from './support/editor';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';

/** Ana's draft for one frame, with an advance of 50. */
async function startDraft(page, owner) {
  const customer = await addCustomer(owner, { name: 'Ana Ruiz' });
  const item = await addItem(owner, { name: 'Aviator' });
  await signIn(page, owner, `/order-editor?customer=${customer.id}`);
  const editor = orderEditor(page);
  await editor.addItem('Aviator');
  await editor.payAdvance('50');
  return { editor, item };
}

/** The next such request reaches the server, and its reply never arrives. */
async function loseNextReply(page, method) {
  let lost = false;
  await page.route(/\/orders(\/[^/?]+)?$/, async (route) => {
    if (lost || route.request().method() !== method) return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

const ordersOf = async (owner) => (await owner.ok.get('/orders')).items;

test('a draft survives a reload and a trip to another tab, and goes once saved', async ({
  page,
  owner,
}) => {
  const { editor } = await startDraft(page, owner);
  await page.reload();
  await expect(editor.figure('balance')).toContainText('€60.00');
  await page.getByRole('tab', { name: 'Home' }).click();
  await editor.button('New order').first().click();
  await expect(editor.figure('balance')).toContainText('€60.00');

  await editor.save();
  await page.goto('/app/order-editor');
  await expect(editor.customerSearch).toBeVisible();
  await expect(editor.lines).toHaveCount(0);
});

test('another draft puts the first on hold', async ({ page, owner }) => {
  const { editor } = await startDraft(page, owner);
  const bo = await addCustomer(owner, { name: 'Bo Lund' });
  await page.goto(`/app/order-editor?customer=${bo.id}`);
  await editor.addService('Repair', '10');
  await editor.button('Ana Ruiz · €110.00').click();
  await expect(editor.advance).toHaveValue('50.00');

  await editor.button('Hold').click();
  await expect(editor.lines).toHaveCount(0);
  await editor.button('Bo Lund · €11.00').click();
  await editor.button('Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(editor.lines).toHaveCount(0);
  await page.reload();
  await expect(editor.button('Ana Ruiz · €110.00')).toBeVisible();
  await expect(page.getByText('Bo Lund')).toHaveCount(0);
});

test('two browser tabs keep each other’s drafts, and New order opens the latest', async ({
  page,
  owner,
}) => {
  const { editor } = await startDraft(page, owner);
  const bo = await addCustomer(owner, { name: 'Bo Lund' });
  const other = await page.context().newPage();
  await other.goto(new URL(`/app/order-editor?customer=${bo.id}`, page.url()).href);
  await orderEditor(other).addService('Repair', '10');
  await expect(orderEditor(other).figure('total')).toContainText('€11.00');

  await editor.advance.fill('60');
  await expect(editor.figure('balance')).toContainText('€50.00');
  await page.getByRole('tab', { name: 'Home' }).click();
  await editor.button('New order').first().click();
  await expect(editor.button('Bo Lund · €11.00')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();

  await orderEditor(other).price('Repair').fill('20');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/unit_price\W+2000/);
  await editor.button('New order').first().click();
  await expect(editor.figure('total')).toContainText('€22.00');
  await expect(editor.button('Ana Ruiz · €110.00')).toBeVisible();
});

test('New order on a profile opens for that customer without waiting for the server', async ({
  page,
  owner,
}) => {
  const ana = await addCustomer(owner, { name: 'Ana Ruiz' });
  await signIn(page, owner, `/customers?id=${ana.id}`);
  const editor = orderEditor(page);
  await expect(editor.button('New order')).toBeVisible();
  await page.route(`**/customers/${ana.id}`, () => undefined);
  await editor.button('New order').click();
  await editor.addService('Repair', '10');
  await page.unroute(`**/customers/${ana.id}`);
  const order = await owner.ok.get(`/orders/${await editor.save()}`);
  expect(order).toMatchObject({ customer_id: ana.id, total: 1100 });
});

test('a long order has every line in the editor', async ({ page, owner }) => {
  const customer = await addCustomer(owner);
  const lines = Array.from({ length: 45 }, (_, at) => {
    return { description: `Part ${at + 1}`, qty: 1, unit_price: 100 };
  });
  const { id } = await addOrder(owner, { customer_id: customer.id, lines });
  await signIn(page, owner, `/order-editor?edit=${id}`);
  const editor = orderEditor(page);
  await expect(editor.lines).toHaveCount(45);
  await editor.addService('Repair', '10');
  await expect(editor.price('Repair')).toBeInViewport();
  await expect(editor.figure('total')).toContainText('€60.50');
});

test('Retry after a lost reply makes one order', async ({ page, owner }) => {
  const { editor, item } = await startDraft(page, owner);
  await loseNextReply(page, 'POST');
  await editor.saveButton.click();
  await editor.button('Retry').click();
  await savedOrderId(page);
  expect(await ordersOf(owner)).toMatchObject([{ paid: 5000 }]);
  expect(await stockOf(owner, item)).toBe(4);
});

test('a draft changed after a lost reply is carried into the same order', async ({
  page,
  owner,
}) => {
  const { editor, item } = await startDraft(page, owner);
  await loseNextReply(page, 'POST');
  await editor.saveButton.click();
  await expect(editor.button('Retry')).toBeVisible();
  await editor.quantity('Aviator').fill('2');
  await page.reload();
  await expect(page.getByText('The last save got no answer')).toBeVisible();

  await editor.saveButton.click();
  await editor.button('Carry my changes into INV-000001').click();
  await expect(page.getByRole('heading', { name: 'Edit INV-000001' })).toBeVisible();
  await editor.save();
  expect(await ordersOf(owner)).toMatchObject([{ total: 22000, paid: 5000 }]);
  expect(await stockOf(owner, item)).toBe(3);
  await page.goto('/app/order-editor');
  await expect(editor.customerSearch).toBeVisible();
});

test.describe('starting from an order', () => {
  async function openOrder(page, owner, mode, prepare = async (_item) => {}) {
    const item = await addItem(owner, { name: 'Aviator' });
    const lines = [lineOf(item, 2), { description: 'Tint', qty: 1, unit_price: 2000 }];
    const order = await addOrder(owner, { lines, advance: { amount: 15000, method: 'cash' } });
    await prepare(item);
    await signIn(page, owner, `/order-editor?${mode}=${order.id}`);
    const editor = orderEditor(page);
    await expect(editor.lines).toHaveCount(2);
    return {
      editor,
      item,
      order,
      saved: async () => owner.ok.get(`/orders/${await editor.save()}`),
    };
  }

  test('an edit may use the units it holds, and shows a refund when it gets cheaper', async ({
    page,
    owner,
  }) => {
    const { editor, item, order, saved } = await openOrder(page, owner, 'edit');
    await editor.quantity('Aviator').fill('6');
    await expect(editor.lines.first()).toContainText('Only 5 left of Aviator');
    await editor.quantity('Aviator').fill('1');
    await expect(editor.figure('balance')).toHaveText('Refund due€18.00');
    expect(await saved()).toMatchObject({ order_no: order.order_no, refund_due: 1800 });
    expect(await stockOf(owner, item)).toBe(4);
  });

  test('an edit on an outdated copy says so and loses nothing', async ({ page, owner }) => {
    const { editor, order, saved } = await openOrder(page, owner, 'edit');
    await editor.quantity('Aviator').fill('3');
    await page.route(`**/orders/${order.id}`, async (route) => {
      if (route.request().method() === 'PUT') await editOrder(owner, order, { notes: 'Rush' });
      await route.fallback();
    });
    await editor.saveButton.click();
    await expect(page.getByText('changed on another device (notes)')).toBeVisible();
    await editor.button('Combine with my changes').click();
    expect(await saved()).toMatchObject({ notes: 'Rush', lines: [{ qty: 3 }, { qty: 1 }] });
  });

  test('an edit whose reply was lost is not taken for someone else’s', async ({ page, owner }) => {
    const { editor, order } = await openOrder(page, owner, 'edit');
    await editor.field('Notes').fill('Rush');
    await loseNextReply(page, 'PUT');
    await editor.saveButton.click();
    await editor.button('Retry').click();
    await savedOrderId(page);
    expect(await owner.ok.get(`/orders/${order.id}`)).toMatchObject({ notes: 'Rush', version: 2 });
  });

  test('an edit of an order that was cancelled meanwhile says so', async ({ page, owner }) => {
    const { editor, order } = await openOrder(page, owner, 'edit');
    await editor.field('Notes').fill('Rush');
    await moveOrder(owner, order, 'cancelled');
    await page.reload();
    await expect(page.getByText('has been cancelled meanwhile')).toBeVisible();
    await expect(editor.field('Notes')).toHaveValue('Rush');
    await expect(editor.saveButton).toHaveCount(0);
  });

  test('Order again takes today’s prices', async ({ page, owner }) => {
    const { order, saved } = await openOrder(page, owner, 'again', async (item) => {
      await owner.ok.patch(`/inventory-items/${item.id}`, { price: 12000 });
      await addOrder(owner, { lines: [{ description: 'Tint', qty: 1, unit_price: 2500 }] });
    });
    expect(await saved()).toMatchObject({
      customer_id: order.customer_id,
      subtotal: 26500,
      paid: 0,
    });
  });

  test('Order again names an item that is no longer sold', async ({ page, owner }) => {
    const { editor } = await openOrder(page, owner, 'again', (item) =>
      owner.ok.patch(`/inventory-items/${item.id}`, { active: false }),
    );
    await expect(editor.lines.first()).toContainText('Aviator is inactive');
  });

  test('a remake is free, needs a reason and is linked', async ({ page, owner }) => {
    const { editor, order, saved } = await openOrder(page, owner, 'remake');
    await editor.saveButton.click();
    await expect(page.getByText('Required')).toBeVisible();
    await editor.field('Reason for the remake').fill('Wrong axis');
    expect(await saved()).toMatchObject({
      total: 0,
      remake: { order_id: order.id, reason: 'Wrong axis' },
    });
  });
});
