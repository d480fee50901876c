import { addCustomer, addDoctor, addPrescription } from '../backend/testing/records';
import { orderEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';

test('the newest prescription and its doctor are offered, and go with their customer', async ({
  page,
  owner,
}) => {
  const ana = await addCustomer(owner, { name: 'Ana Ruiz' });
  await addCustomer(owner, { name: 'Bo Lund' });
  const doctor = await addDoctor(owner, { name: 'Dr Imani Okoye' });
  const old = await addPrescription(owner, ana, { date: '2020-03-01', expires_on: '2022-03-01' });
  const newest = await addPrescription(owner, ana, { r_sph: -3.75, doctor_id: doctor.id });
  await signIn(page, owner, '/order-editor');
  const editor = orderEditor(page);
  const choice = page.getByRole('combobox', { name: 'Prescription' });

  await editor.pickCustomer('Ana Ruiz');
  await editor.addService('Lenses', '80');
  await editor.button('Right eye: Lenses').click();
  await expect(choice).toHaveValue(newest.id);
  await expect(page.getByText(/3\.75/)).toBeVisible();
  await expect(page.getByText('Dr Imani Okoye')).toBeVisible();
  await choice.selectOption(old.id);
  await expect(page.getByText('This prescription expired on')).toBeVisible();
  await expect(page.getByText('Dr Imani Okoye')).toBeHidden();
  await editor.button('Use the newest').click();
  await expect(page.getByText('Dr Imani Okoye')).toBeVisible();

  await editor.button('Change customer').click();
  await editor.pickCustomer('Bo Lund');
  await editor.addService('Repair', '5');
  const order = await owner.ok.get(`/orders/${await editor.save()}`);
  expect(order).toMatchObject({ customer_name: 'Bo Lund', prescription_id: null, doctor_id: null });
});

test('a doctor who has been deactivated is not offered', async ({ page, owner }) => {
  const customer = await addCustomer(owner);
  const doctor = await addDoctor(owner);
  const prescription = await addPrescription(owner, customer, { doctor_id: doctor.id });
  await owner.ok.patch(`/doctors/${doctor.id}`, { active: false });
  await signIn(page, owner, `/order-editor?customer=${customer.id}`);
  const editor = orderEditor(page);
  await editor.addService('Lenses', '80');
  await editor.button('Make these a pair').click();
  const order = await owner.ok.get(`/orders/${await editor.save()}`);
  expect(order).toMatchObject({ prescription_id: prescription.id, doctor_id: null });
});

test('a customer, a prescription and a doctor are added without losing the draft', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/order-editor');
  const editor = orderEditor(page);
  const dialog = page.getByRole('dialog');
  const fill = (name, text) => dialog.getByRole('textbox', { name, exact: true }).fill(text);
  const saveDialog = async () => {
    await dialog.getByRole('button', { name: /^Save/ }).click();
    await expect(dialog).toHaveCount(0);
  };
  await editor.addService('Lenses', '80');

  await editor.customerSearch.fill('Ana Ruiz');
  await editor.customerSearch.press('Enter');
  await expect(dialog.getByRole('textbox', { name: 'Phone' })).toBeFocused();
  await fill('Phone', '202 555 0143');
  await saveDialog();
  await expect(editor.goodsSearch).toBeFocused();

  await editor.button('Add prescription').click();
  await fill('Right SPH', '-2.25');
  await fill('Left SPH', '-2');
  await saveDialog();

  await page.getByRole('searchbox', { name: 'Referring doctor' }).fill('Dr Okoye');
  await page.keyboard.press('Enter');
  await saveDialog();

  expect(await owner.ok.get(`/orders/${await editor.save()}`)).toMatchObject({
    ...{ customer_name: 'Ana Ruiz', doctor_name: 'Dr Okoye', subtotal: 8000 },
    prescription: { r_sph: -2.25, l_sph: -2 },
  });
});

test('a name that begins with the search comes first, and a typed doctor must be picked', async ({
  page,
  owner,
}) => {
  for (const name of ['Amara Khan', 'María Ruiz']) await addCustomer(owner, { name });
  await addDoctor(owner, { name: 'Dr Lee' });
  await signIn(page, owner, '/order-editor');
  const editor = orderEditor(page);
  await editor.customerSearch.fill('mar');
  await editor.customerSearch.press('Enter');
  await page.getByRole('searchbox', { name: 'Referring doctor' }).fill('Dr Lee');
  await editor.addService('Lenses', '80');
  await editor.saveButton.click();
  await expect(page.getByRole('alert')).toContainText('Pick the doctor from the list');
  await editor.button('Dr Lee').click();
  expect(await owner.ok.get(`/orders/${await editor.save()}`)).toMatchObject({
    customer_name: 'María Ruiz',
    doctor_name: 'Dr Lee',
  });
});
