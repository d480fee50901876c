import { execFileSync } from 'node:child_process';
import { addItem, addOrder, lineOf, stockOf } from '../backend/testing/records';
import { addSupplier, deliver, orderGoods, startCount } from '../backend/testing/supplies';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { barcodesOn, printedBy } from './support/printing';
import { scanWithKeys } from './support/scanner';
import { button, textbox } from './support/screens';

const shown = (page, text) => page.getByText(text).filter({ visible: true });

test('from a low-stock alert through order, part delivery and labels to a count', async ({
  page,
  owner,
}) => {
  const { id: supplier_id } = await addSupplier(owner, { name: 'Northgate' });
  const fields = { name: 'Aviator', sku: 'FR-1', quantity: 3, reorder_level: 2, supplier_id };
  const item = await addItem(owner, { ...fields, cost: 100_000 });
  const idle = await addItem(owner, { name: 'Case', cost: 300 });
  await addOrder(owner, { lines: [lineOf(item, 2)] });
  await signIn(page, owner, '/');
  await button(page, /Aviator.*1 left/).click();
  await button(page, 'Reorder').click();
  await expect(shown(page, /1 in stock · level 2 · 2 sold in 30 days/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Order 3 units · €3,000.00').click();
  const { text } = await printedBy(button(page, 'Print or PDF'));
  expect(text).toMatch(/PO-000001.*Northgate.*Aviator FR-1 3 €1,000.00 €3,000.00/);

  await button(page, 'Receive').click();
  const dialog = page.getByRole('dialog');
  await scanWithKeys(page, 'FR-1');
  await expect(textbox(dialog, 'Received: Aviator')).toHaveValue('1');
  await textbox(dialog, 'Cost of one: Aviator').fill('500');
  await expect(dialog).toContainText('Cost €1,000.00 → €750.00');
  page.once('dialog', (question) => question.accept());
  await page.reload();
  await button(page, 'Receive').click();
  await expect(dialog).toContainText('Cost €1,000.00 → €750.00');
  await expectAccessible(page);
  await button(dialog, 'Receive 1 unit').click();
  await button(page, 'Print labels').click();
  const labels = await printedBy(button(dialog, 'Print 1 label'));
  expect(labels.text).toMatch(/Aviator FR-1 €100.00/);
  expect(await owner.ok.get(`/inventory-items/${item.id}`)).toMatchObject({
    quantity: 2,
    cost: 75_000,
    on_order: 2,
  });
  await button(dialog, 'Close').click();

  await page.goto('/app/inventory');
  await button(page, 'Counts').click();
  await button(page, 'Start a count').click();
  await expect(shown(page, 'Nothing counted yet')).toBeVisible();
  for (const code of ['FR-1', 'fr-1', 'FR-1']) await scanWithKeys(page, code);
  await expect(shown(page, 'Aviator: 3 counted')).toBeVisible();
  await expect(
    button(page, /Counted 3, expected 2.*2 are on pending or ready orders/),
  ).toBeVisible();
  await expectAccessible(page);
  await addOrder(owner, { lines: [lineOf(item, 1)] });
  await button(page, 'Finish').click();
  await dialog.getByRole('switch', { name: /1 uncounted item is gone/ }).click();
  await expect(dialog).toContainText(/Difference at cost€735.00/);
  await button(dialog, 'Book the differences').click();
  await expect(shown(page, 'Booked, at cost')).toBeVisible();
  expect([await stockOf(owner, item), await stockOf(owner, idle)]).toEqual([2, 0]);
});

test('a box that a colleague booked meanwhile is pointed out before it counts again', async ({
  page,
  owner,
}) => {
  const item = await addItem(owner, { name: 'Aviator', sku: 'FR-1', quantity: 0 });
  const order = await orderGoods(owner, [[item, 10]]);
  await signIn(page, owner, `/supplier-order?id=${order.id}`);
  await button(page, 'Receive').click();
  const dialog = page.getByRole('dialog');
  await textbox(dialog, 'Received: Aviator').fill('4');
  await deliver(owner.ok, [[item, 4]], order);
  await button(dialog, 'Receive 4 units').click();
  await expect(shown(page, /were received while you were counting/)).toBeVisible();
  await button(page, 'Do not receive yet').click();
  await expect(dialog).toContainText('6 due');
  expect(await stockOf(owner, item)).toBe(4);
  await button(dialog, 'Receive 4 units').click();
  await button(page, 'Receive as another delivery').click();
  await expect(dialog).toHaveCount(0);
  expect(await stockOf(owner, item)).toBe(8);
});

for (const [paper, start, pages] of [
  ['a4_21', 20, 2],
  ['a4_24', 1, 1],
  ['a4_65', 63, 2],
  ['letter_30', 27, 1],
  ['letter_60', 57, 1],
  ['roll_50', 1, 4],
] as const) {
  test(`each barcode on ${paper} is read from the picture of its page`, async ({ page, owner }) => {
    const codes = ['4006381333931', 'FR-00012', '036000291452', 'CL-125-050'];
    const name = 'Lunetière Browline <Rose Gold> 52-18 with sprung titanium temples';
    for (const [index, code] of codes.entries())
      await addItem(owner, { name, ...(index % 2 ? { sku: code } : { barcode: code }) });
    await signIn(page, owner, '/inventory');
    await button(page, 'Labels').click();
    await page.getByLabel('Label paper').selectOption(paper);
    if (start > 1) await textbox(page, 'Start at label').fill(String(start));
    for (const code of codes) await scanWithKeys(page, code);
    const printed = await printedBy(button(page, 'Print 4 labels'));
    expect(printed.pages).toHaveLength(pages);
    // What a label printer and the coarsest office printer can draw.
    const dotsPerInch = paper.startsWith('roll') ? 203 : 300;
    expect((await barcodesOn(printed.file, pages, dotsPerInch)).sort()).toEqual(codes.sort());
    if (start === 1) return;
    const words = execFileSync('pdftotext', ['-bbox', '-l', '1', printed.file, '-'], {
      encoding: 'utf8',
    });
    expect(
      Math.min(...[...words.matchAll(/yMin="([\d.]+)/g)].map(([, y]) => Number(y))),
    ).toBeGreaterThan(600);
  });
}

test('a scan whose answer is lost stays listed, and is counted once', async ({
  page,
  owner,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 503/);
  await addItem(owner, { name: 'Aviator', sku: 'FR-1' });
  const count = await startCount(owner);
  await signIn(page, owner, '/inventory');
  await button(page, 'Count under way: Whole shop').click();
  await expect(shown(page, 'Nothing counted yet')).toBeVisible();
  await page.route('**/scans', async (route) => {
    await route.fetch();
    await route.fulfill({ status: 503, json: { code: 'busy', message: 'Busy' } });
  });
  await scanWithKeys(page, 'FR-1');
  await expect(shown(page, '1 scan was not counted: Aviator')).toBeVisible();
  await page.unroute('**/scans');
  await button(page, 'Retry').click();
  await expect(shown(page, 'Aviator: 1 counted')).toBeVisible();
  expect((await owner.ok.get(`${count.path}/items`)).items[0].counted).toBe(1);
});

test('a range is added and searched by power, and a lens is made to order', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/inventory');
  await button(page, 'Add a range').click();
  await textbox(page, 'Name').fill('Clear');
  await textbox(page, 'Start of each SKU').fill('CL');
  await textbox(page, 'Price').fill('25');
  await expect(shown(page, /^297 items, ending with/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, '297 items added.')).toBeVisible();
  await page.getByRole('searchbox').fill('-1.25 -0.50');
  await expect(button(page, /in stock/).first()).toContainText('Clear SPH -1.25 CYL -0.50');

  await button(page, 'Add item').click();
  await expect(page.getByLabel('Supplier')).toHaveCount(0);
  await textbox(page, 'Name').fill('Progressive');
  await textbox(page, 'SKU').fill('PR');
  await textbox(page, 'Price').fill('300');
  await textbox(page, 'Quantity').fill('3');
  await page.getByLabel('Category').selectOption('lens');
  await page.getByRole('switch', { name: 'Made to order' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Progressive' })).toBeVisible();
  await expect(button(page, 'Adjust stock')).toHaveCount(0);
  const { item } = await owner.ok.get('/inventory-items/lookup?code=PR');
  expect(item).toMatchObject({ made_to_order: true, quantity: 0 });
});

test('a delivery that another device has booked asks before it counts twice', async ({
  page,
  owner,
}) => {
  const item = await addItem(owner, { name: 'Aviator', sku: 'FR-1', quantity: 0 });
  await signIn(page, owner, '/inventory');
  await button(page, 'Receive a delivery').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByRole('searchbox')).toBeVisible();
  await scanWithKeys(page, 'FR-1');
  await deliver(owner.ok, [[item, 1]]);
  await button(dialog, 'Receive 1 unit').click();
  const question = page.getByRole('dialog', { name: 'Received already?' });
  await expect(question).toContainText('1 × Aviator came into stock');
  expect(await stockOf(owner, item)).toBe(1);
  await button(question, 'Receive as another delivery').click();
  await expect.poll(() => stockOf(owner, item)).toBe(2);
});
