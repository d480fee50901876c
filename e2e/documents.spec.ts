import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import {
  addCustomer,
  addDoctor,
  addItem,
  addOrder,
  addPrescription,
  lineOf,
} from '../backend/testing/records';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { barcodesOn, printedBy } from './support/printing';
import { button } from './support/screens';

const service = (description, unit_price = 1000, eye = null) => ({
  description,
  qty: 1,
  unit_price,
  eye,
});

/** 420.00 of goods, less 20.00, plus 10%: 440.00, of which 100.00 is paid. */
async function glasses(owner) {
  const customer = await addCustomer(owner, { name: 'Siobhán O’Brien' });
  const prescription = await addPrescription(owner, customer, {
    ...{ r_sph: -2.25, r_cyl: -0.75, r_axis: 5, r_add: 1.5, r_pd: 31.5, r_prism: 1, r_base: 'in' },
    ...{ l_sph: 0, l_add: 1.5, l_pd: 32 },
  });
  return addOrder(owner, {
    customer_id: customer.id,
    prescription_id: prescription.id,
    doctor_id: (await addDoctor(owner, { name: 'Dr Haddad', commission_pct: 12.5 })).id,
    lines: [
      lineOf(await addItem(owner, { name: 'Panto Tortoise', sku: 'FR-1', price: 12000 })),
      service('Progressive 1.60', 14000, 'left'),
      service('Progressive 1.67', 16000, 'right'),
    ],
    discount: 2000,
    r_fitting_height: 21.5,
    l_fitting_height: 22,
    notes: 'Thin edges, please.',
    advance: { amount: 10000, method: 'card' },
  });
}

test('the invoice is printed alone, whole, and as it was sold', async ({ page, owner }) => {
  await owner.ok.patch('/shops/current', { tax_id: 'IE1234567T', paper: 'a4' });
  const order = await glasses(owner);
  const move = (path, body) => owner.ok.post(`/orders/${order.id}/${path}`, body);
  const mistake = (await move('payments', { amount: 3333, method: 'cash' })).payments.at(-1);
  await owner.ok.post(`/payments/${mistake.id}/void`, { reason: 'Mistyped' });
  await move('payments', { amount: 34000, method: 'cash' });
  await move('status', { to: 'ready' });
  await move('status', { to: 'delivered' });
  await move('returns', {
    lines: [{ line_id: order.lines[0].id, qty: 1 }],
    restock: true,
    reason: 'Did not suit',
  });
  await move('refunds', { amount: 10000, method: 'card' });
  const logo = `data:image/png;base64,${readFileSync('frontend/assets/icon.png', 'base64')}`;
  await owner.ok.patch('/shops/current', { tax_id: 'IE7654321X', tax_rate: 20, logo });

  // The logo is fetched apart, and here arrives only after the tap.
  await page.route(/\/logo/, async (route) => {
    await page.waitForFunction(() => document.activeElement?.textContent?.endsWith('Invoice PDF'));
    await route.continue();
  });
  await signIn(page, owner, `/orders?id=${order.id}`);
  const { file, text, pages } = await printedBy(button(page, 'Invoice PDF'));
  expect(pages).toHaveLength(1);
  for (const part of [
    ...['Test Optics', '1 Test Street', 'Tax ID IE1234567T', 'INV-000001', 'Siobhán O’Brien'],
    'Panto Tortoise FR-1 1 €120.00 €120.00',
    'Subtotal €420.00 Discount -€20.00 Tax 10% €40.00 Total €440.00',
    'Tax 10% €400.00 €40.00 €440.00',
    'Present total €314.28 Paid €440.00 Refunded -€100.00 Refund due €25.72',
    ...[
      'Payment Cash €340.00',
      'Credit note CN-000001 1 × Panto Tortoise -€125.72',
      'Refund Card -€100.00',
    ],
    'Right −2.25 −0.75 005 +1.50 31.5',
  ]) {
    expect(text).toContain(part);
  }
  expect(text).not.toMatch(/Did not suit|33\.33|12\.5|Thin edges|Inventory|Invoice PDF/);
  expect(execFileSync('pdfimages', ['-list', file], { encoding: 'utf8' })).toMatch(/ 1 +0 image/);
});

test('60 lines in several scripts run over pages, and stay as typed', async ({ page, owner }) => {
  const names = ['镜框', 'Оправа', 'إطار', '<b>x</b>', '$t(common.save) & {{id}}'];
  const rest = Array.from({ length: 54 }, (_, index) => `Part ${index + 1} of the order`);
  const lines = [...names, 'W'.repeat(150), ...rest].map((name) => service(name));
  const customer = await addCustomer(owner, { name: `O'Brien "</style>\\ & Co` });
  const order = await addOrder(owner, { lines, customer_id: customer.id });
  await signIn(page, owner, `/orders?id=${order.id}`);

  const { text, pages } = await printedBy(button(page, 'Invoice PDF'));
  for (const name of [...names, ...rest]) expect(text).toContain(name);
  expect(text.match(/W/g)).toHaveLength(150);
  expect(pages.length).toBeGreaterThan(1);
  expect(pages[0]).not.toContain('·');
  expect(pages[1]).toContain(`Invoice INV-000001 · ${customer.name}`);
  expect(pages[1]).toContain('Description Qty Unit price Amount');
  expect(pages[1]).toMatch(new RegExp(`2 ?/ ?${pages.length} ?$`));
  expect(pages.at(-1)).toContain(
    'Subtotal €600.00 Tax 10% €60.00 Total €660.00 Balance due €660.00',
  );
});

for (const [paper, points] of [
  ['80mm', 227],
  ['58mm', 164],
]) {
  test(`every amount is whole on a roll of ${paper}`, async ({ page, owner }) => {
    await owner.ok.patch('/shops/current', { paper });
    const order = await glasses(owner);
    const sale = await addOrder(owner, {
      lines: [service('Frame', 12900), { ...service('Progressive lens', 54950), qty: 2 }],
      advance: { amount: 1000, method: 'cash' },
    });
    await signIn(page, owner, `/orders?id=${sale.id}`);
    const { text, pointsWide } = await printedBy(button(page, 'Invoice PDF'));
    expect(Math.abs(pointsWide - points)).toBeLessThan(2);
    expect(text).toContain('2 × €549.50 €1,099.00');
    expect(text).toContain(
      'Subtotal €1,228.00 Tax 10% €122.80 Total €1,350.80 Paid €10.00 Balance due €1,340.80',
    );
    expect((await printedBy(button(page, 'Invoice on Letter'))).pointsWide).toBe(612);

    await page.goto(`/app/orders?id=${order.id}`);
    const ticket = await printedBy(button(page, 'Lab ticket'));
    expect(ticket.text).toContain('Right SPH −2.25 CYL −0.75 AXIS 005 ADD +1.50 PD 31.5');
    expect(await barcodesOn(ticket.file)).toEqual(['INV-000001']);
  });
}

test('the lab ticket has what the lab needs, no prices, and a barcode', async ({ page, owner }) => {
  const order = await glasses(owner);
  await signIn(page, owner, `/orders?id=${order.id}`);
  const { file, text } = await printedBy(button(page, 'Lab ticket'));
  for (const part of [
    ...['Jan 15, 2130', 'Dr Haddad', 'Thin edges, please.', 'Panto Tortoise FR-1 1'],
    'Right −2.25 −0.75 005 +1.50 31.5 1.00Δ base in',
    'Left 0.00',
    'PD 63.5 mm',
    'Right 21.5 mm · Left 22 mm',
    'Right Progressive 1.67 1 Left Progressive 1.60 1',
  ]) {
    expect(text).toContain(part);
  }
  expect(text).not.toMatch(/€|Prescription changed/);
  expect(await barcodesOn(file)).toEqual(['INV-000001']);

  await owner.ok.patch(`/prescriptions/${order.prescription_id}`, { r_sph: -3.25 });
  await page.reload();
  await expect(page.getByText('Prescription changed').first()).toBeVisible();
  const again = await printedBy(button(page, 'Lab ticket'));
  expect(again.text).toMatch(/Prescription changed.*Right −2\.25/);
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-ES' });

  test('a ticket with the prefix Nº is found by its barcode', async ({ page, owner }) => {
    await owner.ok.patch('/shops/current', { invoice_prefix: 'Nº' });
    const order = await addOrder(owner, { advance: { amount: 5000, method: 'cash' } });
    await signIn(page, owner, `/orders?id=${order.id}`);
    const [code] = await barcodesOn((await printedBy(button(page, 'Orden de taller'))).file);
    expect((await owner.ok.get(`/orders?order_no=${code}`)).items).toMatchObject([
      { id: order.id },
    ]);
  });

  test('a cancelled order’s invoice says so, and what is to be refunded', async ({
    page,
    owner,
  }) => {
    const order = await addOrder(owner, { advance: { amount: 5000, method: 'cash' } });
    await owner.ok.post(`/orders/${order.id}/status`, { to: 'cancelled' });
    await signIn(page, owner, `/orders?id=${order.id}`);
    const { text } = await printedBy(button(page, 'Factura en PDF'));
    expect(text).toMatch(/Este pedido se canceló.*Reembolso pendiente 50,00 €/);
  });
});

test('the invoice downloads as CSV', async ({ page, owner }) => {
  const order = await addOrder(owner);
  await signIn(page, owner, `/orders?id=${order.id}`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Invoice CSV').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Invoice-INV-000001.csv');
  expect(readFileSync(await download.path(), 'utf8')).toMatch(
    /^\ufeffInvoice,INV-000001.*Total,,,,198\.00/s,
  );
});
