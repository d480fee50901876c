import {
  addCustomer,
  addDoctor,
  addItem,
  addOrder,
  addPrescription,
  lineOf,
} from '../backend/testing/records';
import { countTaps, orderEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { shown } from './support/screens';

const PHONE = { width: 390, height: 844 };
const TO_ORDER = { category: 'lens', made_to_order: true, quantity: 0, reorder_level: 0 };
const CONTACTS = { kind: 'contact_lenses', r_sph: -3, l_sph: -2.5, r_bc: 8.6, r_dia: 14.2 };

async function openFor(page, owner, values = {}) {
  const customer = await addCustomer(owner, { name: 'Ana Ruiz' });
  const prescription = await addPrescription(owner, customer, { pd: 62, ...values });
  await addItem(owner, { name: 'Aviator' });
  const open = () => signIn(page, owner, `/order-editor?customer=${customer.id}`);
  return { customer, prescription, open, editor: orderEditor(page) };
}

for (const [layout, viewport] of Object.entries({
  wide: { width: 1280, height: 800 },
  phone: PHONE,
})) {
  test(`a frame, lenses, a coating and a half deposit take at most 9 taps from Home: ${layout}`, async ({
    page,
    owner,
  }) => {
    const doctor = await addDoctor(owner);
    const { prescription, editor } = await openFor(page, owner, { doctor_id: doctor.id });
    await addItem(owner, { name: 'Single vision 1.60', price: 6000, ...TO_ORDER });
    await addOrder(owner, { lines: [{ description: 'Coating', qty: 1, unit_price: 3000 }] });
    await page.setViewportSize(viewport);
    await signIn(page, owner);
    const taps = await countTaps(page);

    await editor.button('New order').first().click();
    await expect(editor.customerSearch).toBeFocused();
    await page.keyboard.type('ana');
    await editor.option('Ana Ruiz').click();
    if (layout === 'phone') await editor.goodsSearch.click();
    for (const name of ['Aviator', 'Single vision', 'Coating']) {
      await expect(editor.goodsSearch).toBeFocused();
      await page.keyboard.type(name);
      await editor.resultsFor(name);
      await editor.option(name).click();
    }
    await expectAccessible(page);
    if (layout === 'phone') await editor.review();
    await editor.button('Half').click();
    await expectAccessible(page);
    const order = await owner.ok.get(`/orders/${await editor.save()}`);

    expect(await taps()).toBeLessThanOrEqual(9);
    expect(order).toMatchObject({
      ...{ total: 27500, paid: 13750, prescription_id: prescription.id, doctor_id: doctor.id },
      pairs: [{ use: 'distance' }],
      lines: [null, 'right', 'left', null].map((eye) => ({ eye, pair: 0 })),
    });
  });
}

test('the prescription comes and goes with the lenses, and stays when picked by hand', async ({
  page,
  owner,
}) => {
  const doctor = await addDoctor(owner, { name: 'Dr Kim' });
  const { customer, prescription, editor, open } = await openFor(page, owner, {
    doctor_id: doctor.id,
  });
  await addPrescription(owner, customer, { ...CONTACTS, date: '2024-06-01' });
  await addItem(owner, { name: 'Progressive', ...TO_ORDER });
  await open();
  await editor.addItem('Aviator');
  await expect(editor.prescription).toHaveValue('');

  await editor.addItem('Progressive');
  await expect(editor.prescription).toHaveValue(prescription.id);
  await expect(
    shown(page, 'The prescription has no ADD. Fitting heights are missing.'),
  ).toBeVisible();
  await expect(shown(page, 'Dr Kim')).toBeVisible();
  await editor.remove('Progressive');
  await expect(editor.prescription).toHaveValue('');
  await expect(shown(page, 'Dr Kim')).toBeHidden();

  await editor.prescription.selectOption(prescription.id);
  await editor.addItem('Progressive');
  await editor.remove('Progressive');
  await editor.button('Add a note for the shop').click();
  await editor.field('Note for the shop').fill('Pays on Friday');
  expect(await owner.ok.get(`/orders/${await editor.save()}`)).toMatchObject({
    ...{ prescription_id: prescription.id, contact_prescription_id: null },
    ...{ pairs: [], shop_note: 'Pays on Friday' },
  });
});

test('a line that joins a pair keeps the keyboard’s focus', async ({ page, owner }) => {
  const { editor, open } = await openFor(page, owner);
  await open();
  await editor.addService('Lenses', '80');
  await editor.button('Right eye: Lenses').press('Space');
  await expect(editor.field('Own frame')).toBeVisible();
  await expect(editor.button('Right eye: Lenses')).toBeFocused();
});

test('the stock lens for each eye is offered, and another warns', async ({ page, owner }) => {
  const { editor, open } = await openFor(page, owner, { l_sph: -2, l_cyl: 0.5, l_axis: 90 });
  const lens = (name, sph, cyl = 0) =>
    addItem(owner, { name, category: 'lens', sph, cyl, price: 2000 });
  const [right, left] = [await lens('Minus', -1.25), await lens('Toric', -1.5, -0.5)];
  await lens('Plus', 1.25);
  await open();
  await editor.addItem('Aviator');
  await editor.button('L: Toric · €20.00').click();
  await editor.addItem('Plus');
  await expect(shown(page, /Not the right eye’s power, which is .1\.25/)).toBeVisible();
  await editor.remove('Plus');
  await editor.button('R: Minus · €20.00').click();
  const { lines } = await owner.ok.get(`/orders/${await editor.save()}`);
  expect(lines.slice(1)).toMatchObject([
    { item_id: left.id, eye: 'left', pair: 0 },
    { item_id: right.id, eye: 'right', pair: 0 },
  ]);
});

test('the usual boxes take at most three taps from the customer’s page', async ({
  page,
  owner,
}) => {
  const { customer, editor } = await openFor(page, owner);
  const box = await addItem(owner, { name: 'Daily', category: 'contact_lens', price: 2500 });
  const lines = [lineOf(box, 2, { eye: 'right', unit_price: 2000 }), lineOf(await addItem(owner))];
  await addOrder(owner, { customer_id: customer.id, lines, deliver_now: true });
  const contacts = await addPrescription(owner, customer, CONTACTS);
  await page.setViewportSize(PHONE);
  await signIn(page, owner, `/customers/${customer.id}`);
  const taps = await countTaps(page);
  await editor.button('Reorder these boxes').click();
  await editor.button('All').click();
  const order = await owner.ok.get(`/orders/${await editor.save()}`);
  expect(await taps()).toBeLessThanOrEqual(3);
  expect(order).toMatchObject({
    ...{ contact_prescription_id: contacts.id, prescription_id: null, pairs: [], balance: 0 },
    lines: [{ item_id: box.id, qty: 2, eye: 'right', unit_price: 2500 }],
  });
});

test('a remake is of the pair that is chosen', async ({ page, owner }) => {
  const lenses = (description, pair) => ({ description, qty: 1, unit_price: 9000, pair });
  const first = await addOrder(owner, {
    pairs: [{ use: 'distance' }, { use: 'near', own_frame: 'Red', r_fitting_height: 17 }],
    lines: [lenses('Far', 0), lenses('Reading', 1)],
  });
  await signIn(page, owner, `/order-editor?remake=${first.id}`);
  const editor = orderEditor(page);
  await editor.field('Reason for the remake').fill('Scratched');
  await editor.button('Pair 2 · Reading').click();
  expect(await owner.ok.get(`/orders/${await editor.save()}`)).toMatchObject({
    remake: { reason: 'Scratched', pair: 1 },
    pairs: [{ use: 'near', own_frame: 'Red', r_fitting_height: 17 }],
    lines: [{ description: 'Reading', unit_price: 0, pair: 0 }],
  });
});
