import { addCustomer, addItem } from '../backend/testing/records';
import { orderEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { scanWithKeys } from './support/scanner';

const EAN_8 = '96385074';

/** Ana's draft with a repair on it, in a shop with a saline, a cloth and a case. */
async function openDraft(page, owner) {
  const customer = await addCustomer(owner, { name: 'Ana Ruiz' });
  await addItem(owner, { name: 'Saline', category: 'solution', barcode: EAN_8, quantity: 20 });
  await addItem(owner, { name: 'Cloth', category: 'accessory', sku: '2040', quantity: 20 });
  await addItem(owner, { name: 'Case', sku: '104570' });
  await signIn(page, owner, `/order-editor?customer=${customer.id}`);
  const editor = orderEditor(page);
  await editor.addService('Repair', '30');
  return editor;
}

test('a scan adds its item, and the field with the cursor keeps its text', async ({
  page,
  owner,
}) => {
  const editor = await openDraft(page, owner);
  await editor.discount.fill('2');
  const fields = [
    editor.price('Repair'),
    editor.quantity('Repair'),
    editor.discount,
    editor.advance,
    editor.dueDate,
    editor.field('Notes'),
  ];
  for (const [round, field] of fields.entries()) {
    const before = await field.inputValue();
    await field.focus();
    for (const code of [EAN_8, '2040']) await scanWithKeys(page, code);
    for (const name of ['Saline', 'Cloth'])
      await expect(editor.quantity(name)).toHaveValue(String(round + 1));
    await expect(field).toHaveValue(before);
  }
  expect((await owner.ok.get('/orders')).items).toEqual([]);
});

test('scans count under the order’s sheet and under Unknown code', async ({ page, owner }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const editor = await openDraft(page, owner);
  const unknown = page.getByRole('dialog', { name: 'Unknown code' });
  await scanWithKeys(page, EAN_8);
  await expect(editor.quantity('Saline')).toHaveValue('1');
  await scanWithKeys(page, '777');
  await expect(unknown).toContainText('777');
  for (const code of [EAN_8, '888']) await scanWithKeys(page, code);
  await expect(unknown).toContainText(/777.*888.*Saline × 1/);
  await unknown.getByRole('button', { name: 'Close' }).click();
  await expect(editor.quantity('Saline')).toHaveValue('2');
});

test('a scan under another dialog is refused, and presses nothing', async ({ page, owner }) => {
  const editor = await openDraft(page, owner);
  await editor.button('Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).focus();
  await scanWithKeys(page, EAN_8);
  await expect(page.getByRole('dialog').getByText(`${EAN_8} was not read`)).toBeVisible();
  await expect(editor.lines).toHaveCount(1);
});

test('three scans during a slow lookup each count', async ({ page, owner }) => {
  const editor = await openDraft(page, owner);
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  await page.route('**/inventory-items**', (route) => slow.then(() => route.fallback()));
  await editor.goodsSearch.focus();
  for (const code of ['2040', EAN_8]) await scanWithKeys(page, code);
  // As a scanner reaches the installed app: text in the search, and Enter.
  await editor.goodsSearch.fill('2040');
  await editor.goodsSearch.press('Enter');
  await editor.goodsSearch.fill('20');
  answer();
  await expect(editor.quantity('Cloth')).toHaveValue('2');
  await expect(editor.quantity('Saline')).toHaveValue('1');
  await expect(editor.goodsSearch).toHaveValue('20');
});

test('a part of a code adds nothing, and a whole one shows its item', async ({ page, owner }) => {
  const editor = await openDraft(page, owner);
  await editor.goodsSearch.fill(EAN_8);
  await expect(editor.option('')).toHaveText([/Saline/]);
  await expect(page.getByText('as a service')).toHaveCount(0);

  await editor.goodsSearch.fill('1045');
  await expect(editor.option('')).toHaveText([/Case/]);
  await editor.goodsSearch.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Unknown code' })).toContainText('1045');
  await expect(editor.lines).toHaveCount(1);
});
