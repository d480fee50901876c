import { expect, test } from 'vitest';
import { addCustomer, addOrder, addPrescription } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const LENSES = {
  kind: 'contact_lenses',
  r_sph: -3,
  r_bc: 8.6,
  r_dia: 14.2,
  r_brand: 'Sample Daily',
};
const PRISMS = { r_sph: 1, r_prism: 2, r_base: 'in', r_prism2: 1.5, r_base2: 'up' };

async function shopWithCustomer() {
  const owner = await backend.openShop();
  const customer = await addCustomer(owner);
  const path = `/customers/${customer.id}/prescriptions`;
  const add = (fields) => owner.ok.post(path, { date: '2024-01-15', ...fields });
  return { owner, customer, path, add };
}

test('each kind has its own list, and an order takes only one for glasses', async () => {
  const { owner, customer, path, add } = await shopWithCustomer();
  const glasses = await add({ r_sph: -3.25, r_cyl: -0.5, r_axis: 10 });
  const lenses = await add({ ...LENSES, date: '2024-02-01' });
  expect((await owner.ok.get(path)).items).toMatchObject([{ id: glasses.id, kind: 'glasses' }]);
  expect((await owner.ok.get(`${path}?kind=contact_lenses`)).items).toMatchObject([LENSES]);

  const withLenses = addOrder(owner, { customer_id: customer.id, prescription_id: lenses.id });
  await expect(withLenses).rejects.toThrow(/422.*for contact lenses/s);
});

test.each([
  [{ ...LENSES, r_bc: 4.99 }, 'r_bc'],
  [{ ...LENSES, l_bc: 12.01 }, 'l_bc'],
  [{ ...LENSES, r_dia: 6.9 }, 'r_dia'],
  [{ ...LENSES, r_dia: 25.1 }, 'r_dia'],
  [{ ...LENSES, pd: 63 }, 'pd'],
  [{ ...LENSES, r_prism: 1, r_base: 'in' }, 'r_prism'],
  [{ r_sph: 1, r_bc: 8.6 }, 'r_bc'],
  [{ r_sph: 1, l_brand: 'Sample' }, 'l_brand'],
  [{ ...PRISMS, r_base2: 'out' }, 'r_base2'],
  [{ ...PRISMS, r_base2: null }, 'r_base2'],
  [{ ...PRISMS, r_prism2: null }, 'r_prism2'],
  [{ ...PRISMS, r_prism: null, r_base: null }, 'r_prism'],
])('%j is refused at %s', async (fields, field) => {
  const { owner, path } = await shopWithCustomer();
  const { status, body } = await owner.post(path, { date: '2024-01-15', ...fields });
  expect(status).toBe(422);
  expect(body.fields).toHaveProperty(field);
});

test('a correction keeps the kind, and cannot change it', async () => {
  const { owner, add } = await shopWithCustomer();
  const { id } = await add(LENSES);
  const limits = { r_bc: 5, l_bc: 12, r_dia: 7, l_dia: 25 };
  expect(await owner.ok.patch(`/prescriptions/${id}`, limits)).toMatchObject({
    ...LENSES,
    ...limits,
  });
  const plain = await add({ r_sph: 1 });
  const change = await owner.patch(`/prescriptions/${plain.id}`, { kind: 'contact_lenses' });
  expect(change.status).toBe(422);
});

test('a correction is refused if a box that it changes is no longer as it was seen', async () => {
  const { owner, add } = await shopWithCustomer();
  const path = `/prescriptions/${(await add({ r_sph: 1 })).id}`;
  const first = { r_sph: 2, was: { r_sph: 1 } };
  await owner.ok.patch(path, first);
  await owner.ok.patch(path, first);
  expect((await owner.patch(path, { ...first, r_sph: 3 })).body.code).toBe('prescription_edited');
  const noted = await owner.ok.patch(path, { notes: 'Seen', was: { notes: null } });
  expect(noted).toMatchObject({ r_sph: 2, notes: 'Seen' });
});

test('an order’s copy has both prisms', async () => {
  const { owner, customer } = await shopWithCustomer();
  const { id } = await addPrescription(owner, customer, PRISMS);
  const order = await addOrder(owner, { customer_id: customer.id, prescription_id: id });
  expect(order.prescription).toMatchObject(PRISMS);
});

test('the eye test is due by the newest of either kind', async () => {
  const { owner, customer, add } = await shopWithCustomer();
  const dueOn = async () => (await owner.ok.get(`/customers/${customer.id}`)).eye_test_due;
  await add({ r_sph: 1 });
  const { id } = await add({ ...LENSES, date: '2024-06-01' });
  expect(await dueOn()).toBe('2026-06-02');
  await owner.ok.delete(`/prescriptions/${id}`);
  expect(await dueOn()).toBe('2026-01-16');
});

test('the customers export has the newest glasses, and the prescriptions export both kinds', async () => {
  const { owner, add } = await shopWithCustomer();
  await add(PRISMS);
  await add({ ...LENSES, date: '2024-06-01' });
  const customers = await owner.ok.get('/exports/customers');
  expect(customers).toMatch(/2024-01-15.*1\.50,up/);
  expect(customers).not.toContain('2024-06-01');
  expect(await owner.ok.get('/exports/prescriptions')).toContain(
    'contact_lenses,8.6,14.2,Sample Daily',
  );
});
