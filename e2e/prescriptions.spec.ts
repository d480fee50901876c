import { addCustomer, addOrder, addPrescription } from '../backend/testing/records';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { printedBy } from './support/printing';
import { button, textbox } from './support/screens';

async function openForm(page, owner, customer) {
  await signIn(page, owner, `/customers?id=${customer.id}`);
  await button(page, 'Add prescription').click();
  await expect(textbox(page, 'Right SPH')).toBeFocused();
}

async function newestOnceSaved(page, owner, customer) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  return (await owner.ok.get(`/customers/${customer.id}/prescriptions`)).items[0];
}

test('both eyes are typed with digits, signs and Tab alone', async ({ page, owner }) => {
  const customer = await addCustomer(owner);
  await openForm(page, owner, customer);
  for (const figure of '-225 -75 180 150 315 -2 -050 5 150 32'.split(' ')) {
    await page.keyboard.type(figure);
    await page.keyboard.press('Tab');
  }
  await expect(textbox(page, 'Right SPH')).toHaveValue('−2.25');
  await expect(textbox(page, 'Left AXIS')).toHaveValue('005');
  await expectAccessible(page);
  await textbox(page, 'Left SPH').press('ArrowDown');
  await page.keyboard.press('Enter');
  expect(await newestOnceSaved(page, owner, customer)).toMatchObject({
    ...{ r_sph: -2.25, r_cyl: -0.75, r_axis: 180, r_add: 1.5, r_pd: 31.5, pd: 63.5 },
    ...{ l_sph: -2.25, l_cyl: -0.5, l_axis: 5, l_add: 1.5, l_pd: 32 },
  });
});

test('pasted text fills the grid, says what it left out, and a doctor is added on the way', async ({
  page,
  owner,
}) => {
  const customer = await addCustomer(owner);
  await openForm(page, owner, customer);
  await page.keyboard.insertText(
    'OD -2.25 -0.75 x 180 2Δ BI OS -2.00 DS PD 63 BVD 12\nexp 2099-03-01',
  );
  await expect(page.getByText('Not read: “BVD 12”')).toBeVisible();
  await expect(textbox(page, 'Right prism')).toHaveValue('2.00');
  await textbox(page, 'Prescription as written').fill('PD 64');

  await page.getByRole('searchbox', { name: 'Prescribing doctor' }).fill('Dr Vance');
  await button(page, 'Save').click();
  await expect(page.getByText('Pick the doctor from the list').first()).toBeVisible();
  await button(page, 'Add “Dr Vance” as a doctor').click();
  await button(page.getByRole('dialog', { name: 'Add doctor' }), 'Save').click();
  await expect(button(page, 'Clear Prescribing doctor')).toBeVisible();
  await button(page, 'Save').click();
  expect(await newestOnceSaved(page, owner, customer)).toMatchObject({
    r_axis: 180,
    r_base: 'in',
    l_sph: -2,
    pd: 64,
    expires_on: null,
    doctor_name: 'Dr Vance',
  });
});

test('a flipped sign warns beside the last prescription, and does not block', async ({
  page,
  owner,
}) => {
  const customer = await addCustomer(owner);
  await addPrescription(owner, customer, { pd: 63 });
  await openForm(page, owner, customer);
  await button(page, 'Start from the last one').click();
  await button(page, 'Switch plus and minus: Right SPH').click();
  await expect(page.getByText('Right eye: the sign is the opposite of last time.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save with 2 warnings').click();
  expect(await newestOnceSaved(page, owner, customer)).toMatchObject({
    r_sph: 1.25,
    l_sph: -1.5,
    pd: 63,
  });
  await expect(page.getByText('Right: −1.25 to +1.25 D')).toBeVisible();
});

test('an error goes once another box settles it', async ({ page, owner }) => {
  await openForm(page, owner, await addCustomer(owner));
  await textbox(page, 'Right CYL').fill('-1');
  await button(page, 'Save').click();
  await expect(textbox(page, 'Right AXIS')).toHaveAttribute('aria-invalid', 'true');
  await textbox(page, 'Right CYL').fill('DS');
  await expect(textbox(page, 'Right AXIS')).toHaveAttribute('aria-invalid', 'false');
});

for (const width of [390, 1280]) {
  test(`at ${width} wide, every error shows at once under its eye and names its box`, async ({
    page,
    owner,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await openForm(page, owner, await addCustomer(owner));
    for (const [part, figure] of Object.entries({ SPH: '-1,3', CYL: '-1', ADD: '5', PD: '10' })) {
      await textbox(page, `Right ${part}`).fill(figure);
    }
    await textbox(page, 'Right PD').press('Enter');
    const errors = page.getByRole('dialog').getByRole('alert');
    await expect(errors).toContainText([
      'Right SPH: Use steps of 0.25',
      'Right AXIS: AXIS is required',
      'Right ADD: Must be from 0 to 4',
      'Right PD: Use 20 to 40',
    ]);
    await expect(textbox(page, 'Right AXIS')).toHaveAttribute('aria-invalid', 'true');
    for (const error of await errors.all()) {
      expect((await error.boundingBox()).width).toBeGreaterThan(300);
    }
  });
}

test('it shows transposed and as near powers, and prints as written', async ({ page, owner }) => {
  const customer = await addCustomer(owner, { name: '<b>Ann</b>' });
  await addPrescription(owner, customer, { r_sph: -3, r_cyl: 2, r_axis: 30, r_add: 1.5 });
  await signIn(page, owner, `/customers?id=${customer.id}`);
  await button(page, 'Transposed').click();
  await expect(page.getByLabel('Right: SPH −1.00, CYL −2.00, AXIS 120, ADD +1.50')).toBeVisible();
  await button(page, 'Near').click();
  await expect(page.getByLabel('Right: SPH +0.50, CYL −2.00, AXIS 120, ADD —')).toBeVisible();
  const { text } = await printedBy(page.getByRole('button', { name: /^Print/ }));
  expect(text).toContain('<b>Ann</b>');
  expect(text).toContain('Right −3.00 +2.00 030 +1.50');
});

test('a correction updates the open orders that are chosen', async ({ page, owner }) => {
  const customer = await addCustomer(owner);
  const { id } = await addPrescription(owner, customer, { r_sph: 1.25 });
  const fields = { customer_id: customer.id, prescription_id: id };
  const orders = [await addOrder(owner, fields), await addOrder(owner, fields)];
  await signIn(page, owner, `/customers?id=${customer.id}`);
  await page.getByRole('button', { name: /^Correct/ }).click();
  await textbox(page, 'Right SPH').fill('-125');
  await expect(page.getByText('Right eye: a sign is the opposite of the one')).toBeVisible();
  await button(page, 'Save with 1 warning').click();
  await expect(page.getByLabel('Corrected values')).toContainText('−1.25');
  await expect(page.getByLabel('On this order now')).toContainText(['+1.25', '+1.25']);
  await page.getByRole('switch', { name: 'INV-000002' }).click();
  await button(page, 'Update orders').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(
    await Promise.all(orders.map((order) => owner.ok.get(`/orders/${order.id}`))),
  ).toMatchObject([
    { prescription: { r_sph: -1.25 }, prescription_changed: false },
    { prescription: { r_sph: 1.25 }, prescription_changed: false },
  ]);
});

test('Enter checks for slips first, and on a phone the warning is in view', async ({
  page,
  owner,
}) => {
  await page.setViewportSize({ width: 390, height: 600 });
  const customer = await addCustomer(owner);
  await addPrescription(owner, customer, { r_sph: -1.75 });
  await openForm(page, owner, customer);
  // With the clock stopped, the pause after typing never ends.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  await page.keyboard.type('175');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Right eye: the sign is the opposite')).toBeInViewport();
  await page.clock.resume();
  expect((await owner.ok.get(`/customers/${customer.id}/prescriptions`)).items).toHaveLength(1);
  await page.keyboard.press('Enter');
  expect(await newestOnceSaved(page, owner, customer)).toMatchObject({ r_sph: 1.75 });
});

async function openCorrection(page, owner, fields) {
  const customer = await addCustomer(owner);
  const { id } = await addPrescription(owner, customer, fields);
  await signIn(page, owner, `/customers?id=${customer.id}`);
  await page.getByRole('button', { name: /^Correct/ }).click();
  await expect(textbox(page, 'Right SPH')).toBeFocused();
  return { customer, elsewhere: (change) => owner.ok.patch(`/prescriptions/${id}`, change) };
}

test('corrections on two devices both stay, or the second is told', async ({ page, owner }) => {
  const { customer, elsewhere } = await openCorrection(page, owner, {});
  await elsewhere({ r_sph: -2, l_sph: -3 });
  await textbox(page, 'Notes').fill('Checked');
  await textbox(page, 'Left SPH').fill('-175');
  await button(page, 'Save').click();
  await expect(page.getByText('Someone has just corrected the same boxes')).toBeVisible();
  await expect(page.getByRole('dialog').getByLabel(/^Left: SPH −3.00/)).toBeVisible();
  await button(page, 'Save').click();
  expect(await newestOnceSaved(page, owner, customer)).toMatchObject({
    r_sph: -2,
    l_sph: -1.75,
    notes: 'Checked',
  });
});

test('pasted text changes only the boxes that it fills', async ({ page, owner }) => {
  const kept = { pd: 63, r_prism: 2, r_base: 'in' };
  const { customer } = await openCorrection(page, owner, kept);
  await page.keyboard.insertText('OD -2.00 OS -2.25');
  await expect(textbox(page, 'Left SPH')).toHaveValue('−2.25');
  await textbox(page, 'Left SPH').fill('-250');
  await textbox(page, 'Prescription as written').fill('OD -1.75 OS -2.25');
  await button(page, 'Save').click();
  expect(await newestOnceSaved(page, owner, customer)).toMatchObject({
    ...kept,
    r_sph: -1.75,
    l_sph: -2.5,
  });
});

test('contact lenses are a kind of their own, which an order for glasses leaves alone', async ({
  page,
  owner,
}) => {
  const customer = await addCustomer(owner);
  await addPrescription(owner, customer, { r_sph: 3.25, r_cyl: -0.5, r_axis: 10 });
  await openForm(page, owner, customer);
  await page.keyboard.insertText('OD -3.00 BC 8.6 DIA 14.2 PD 63');
  await expect(page.getByText('This form is for glasses')).toBeVisible();
  await page.getByRole('tab', { name: 'Contact lenses' }).click();
  await textbox(page, 'Right brand').fill('Sample Daily');
  await button(page, 'Same as right').click();
  await textbox(page, 'Left BC').fill('84');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(
    page.getByLabel('Left: Power −3.00, CYL —, AXIS —, ADD —, BC 8.4, DIA 14.2'),
  ).toBeVisible();
  await expect(page.getByText('Newest')).toHaveCount(0);
  const { text } = await printedBy(page.getByRole('button', { name: /^Print: contact lens/ }));
  expect(text).toMatch(/Contact lens prescription.*Right −3.00.*8.6 14.2 Sample Daily/is);

  await button(page, 'New order').click();
  await expect(page.getByLabel('Right: SPH +3.25, CYL −0.50, AXIS 010').last()).toBeVisible();
});

test('two prisms are pasted, shown and printed', async ({ page, owner }) => {
  await openForm(page, owner, await addCustomer(owner));
  await page.keyboard.insertText('OD -1.00 2Δ BI 1.5Δ BU');
  await expect(textbox(page, 'Second prism, right')).toHaveValue('1.50');
  await button(page, 'Save').click();
  const prisms = '2.00Δ base in, 1.50Δ base up';
  await expect(page.getByText(prisms)).toBeVisible();
  expect((await printedBy(page.getByRole('button', { name: /^Print/ }))).text).toContain(prisms);
});

test('with large text, the grid’s figures keep apart', async ({ page, owner }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const customer = await addCustomer(owner);
  await addPrescription(owner, customer, { r_sph: -10.25, r_cyl: -2.75, r_axis: 180, r_add: 2.25 });
  await signIn(page, owner, `/customers?id=${customer.id}`);
  const content =
    '.text-small{font-size:25px;line-height:36px}.text-caption{font-size:22px;line-height:29px}';
  await page.addStyleTag({ content });
  const eye = page.getByLabel(/^Right: SPH/);
  await expect(async () => {
    const [sph, cyl] = await Promise.all(
      ['−10.25', '−2.75'].map((text) => eye.getByText(text).boundingBox()),
    );
    expect(cyl.y).toBeGreaterThanOrEqual(sph.y + sph.height);
  }).toPass();
});
