import { addCustomer, addItem, addOrder, lineOf } from '../backend/testing/records';
import { orderEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { openShop } from './support/people';

const openTerms = (page, name) =>
  page.getByRole('button', { name: `Discount and tax of ${name}` }).click();
const rateOf = (page, name) => page.getByRole('combobox', { name: `Tax rate: ${name}` });

async function openEditor(page, owner) {
  const customer = await addCustomer(owner, { name: 'Ana Ruiz' });
  await signIn(page, owner, `/order-editor?customer=${customer.id}`);
  return orderEditor(page);
}

test('prices with tax in them, at an item’s rate and at one that a service remembers', async ({
  page,
  server,
}) => {
  const owner = await openShop(server, { tax_rate: 20, prices_include_tax: true, tax_name: 'TVA' });
  const low = await owner.ok.post('/tax-rates', { name: 'Reduced', rate: 5.5 });
  await addItem(owner, { name: 'Saline', price: 1000, tax_rate_id: low.id });
  const editor = await openEditor(page, owner);
  await editor.addItem('Saline');
  await editor.addService('Repair', '20');
  await editor.discount.fill('3');
  await expect(editor.figure('tax')).toHaveText([
    'TVA 5.5%, included€0.47',
    'TVA 20%, included€3.00',
  ]);
  await expect(editor.figure('total')).toContainText('€27.00');

  await openTerms(page, 'Repair');
  await rateOf(page, 'Repair').selectOption({ label: 'Reduced 5.5%' });
  await expectAccessible(page);
  const order = await owner.ok.get(`/orders/${await editor.save()}`);
  expect(order).toMatchObject({ total: 2700, taxes: [{ rate: 5.5, tax: 141 }] });

  await page.goto('/app/order-editor');
  await editor.addItem('Repair');
  await expect(editor.figure('tax')).toHaveText(/^TVA 5\.5%/);
});

test('a line has a discount of its own, and no rate to choose in a shop with one', async ({
  page,
  owner,
}) => {
  const editor = await openEditor(page, owner);
  await editor.addService('Frame', '200');
  await editor.addService('Lenses', '100');
  await openTerms(page, 'Frame');
  await expect(rateOf(page, 'Frame')).toHaveCount(0);
  const off = editor.field('Off this line: Frame');
  await off.fill('201');
  await expect(off).toHaveAttribute('aria-invalid', 'true');
  await off.fill('50');
  await editor.button('In %: Frame').click();
  await expect(editor.lines.first()).toContainText('€100.00 · €100.00 off');
  const order = await owner.ok.get(`/orders/${await editor.save()}`);
  expect(order).toMatchObject({ total: 22000, lines: [{ discount: 10000 }, { discount: 0 }] });
});

const CHANGES = {
  'the standard rate': [(owner) => owner.ok.patch('/shops/current', { tax_rate: 20 }), 12000],
  'the switch': [(owner) => owner.ok.patch('/shops/current', { prices_include_tax: true }), 10000],
  'the item’s rate': [
    async (owner, item) => {
      const { id } = await owner.ok.post('/tax-rates', { name: 'Reduced', rate: 4 });
      await owner.ok.patch(`/inventory-items/${item.id}`, { tax_rate_id: id });
    },
    10400,
  ],
};

for (const [what, [changeIt, total]] of Object.entries(CHANGES)) {
  test(`after ${what} has changed, the new total is shown before it is saved`, async ({
    page,
    owner,
  }) => {
    const item = await addItem(owner, { name: 'Aviator' });
    const editor = await openEditor(page, owner);
    await editor.addItem('Aviator');
    await editor.button('All').click();
    await page.route('**/orders', (route) => changeIt(owner, item).then(() => route.fallback()), {
      times: 1,
    });
    await editor.saveButton.click();
    await expect(page.getByRole('alert')).toContainText(`the total is now €${total / 100}.00`);
    await expect(editor.figure('total')).toContainText(`€${total / 100}.00`);
    expect((await owner.ok.get('/orders')).items).toEqual([]);
    expect(await owner.ok.get(`/orders/${await editor.save()}`)).toMatchObject({
      total,
      paid: total,
    });
  });
}

test('an edit goes on with the order’s own switch and rates', async ({ page, owner }) => {
  const low = await owner.ok.post('/tax-rates', { name: 'Reduced', rate: 4 });
  const item = await addItem(owner, { name: 'Aviator', tax_rate_id: low.id });
  const order = await addOrder(owner, { lines: [lineOf(item, 1, { discount: 5000 })] });
  await owner.ok.patch(`/tax-rates/${low.id}`, { rate: 8 });
  await owner.ok.patch(`/inventory-items/${item.id}`, { tax_rate_id: null });
  await owner.ok.patch('/shops/current', { prices_include_tax: true });
  await signIn(page, owner, `/order-editor?edit=${order.id}`);
  const editor = orderEditor(page);
  await editor.quantity('Aviator').fill('2');
  await expect(editor.figure('total')).toContainText('€156.00');
  expect((await owner.ok.get(`/orders/${await editor.save()}`)).total).toBe(15600);
});

test('an ordinary job fits the wide layout, and only its lenses have an eye', async ({
  page,
  owner,
}) => {
  const goods = { Aviator: 'frame', 'Single vision 1.60': 'lens', 'Hard case': 'accessory' };
  for (const [name, category] of Object.entries(goods)) await addItem(owner, { name, category });
  const editor = await openEditor(page, owner);
  for (const name of Object.keys(goods)) await editor.addItem(name);
  await editor.addService('Coating', '30');
  await editor.button('Half').click();

  await expect(editor.lines).toHaveCount(4);
  await expect(page.getByRole('button', { name: /^Right eye/ })).toHaveCount(2);
  const height = editor.field('Fitting height, left');
  for (const part of [
    editor.price('Aviator'),
    editor.dueDate,
    height,
    editor.figure('total'),
    editor.saveButton,
  ])
    await expect(part).toBeInViewport({ ratio: 1 });
});
