import { expect, test } from 'vitest';
import { addCustomer, addDoctor, addOrder, addPrescription, moveOrder } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();
const names = async (client, query = '') =>
  (await client.ok.get(`/doctors?${query}`)).items.map(({ name }) => name);

test('doctors are sorted without their title, and found by name, clinic, number or phone', async () => {
  const owner = await backend.openShop();
  const staff = await backend.addMember(owner.shop);
  expect(await addDoctor(staff, { name: 'Drew Lane' })).toMatchObject({
    commission_pct: 0,
    clinic: null,
    active: true,
  });
  await addDoctor(owner, {
    name: 'Dr. Zoë Park',
    clinic: 'Harbour Eyes',
    registration_no: '28-114',
    phone: '(202) 555-0143',
  });
  await addDoctor(owner, { name: 'Prof Adams' });
  expect(await names(staff)).toEqual(['Prof Adams', 'Drew Lane', 'Dr. Zoë Park']);
  for (const q of ['zoe', 'harbour', '28-114', '2025550143'])
    expect(await names(staff, `q=${q}`), q).toEqual(['Dr. Zoë Park']);
});

test('a new commission reaches earlier orders only from the day that the owner names', async () => {
  const owner = await backend.openShop();
  const staff = await backend.addMember(owner.shop);
  const { id } = await addDoctor(owner, { commission_pct: 10 });
  const path = `/doctors/${id}`;
  for (const day of ['2026-03-01', '2026-03-02']) {
    setClock(`${day}T12:00Z`);
    await addOrder(owner, { doctor_id: id });
  }
  await moveOrder(owner, await addOrder(owner, { doctor_id: id }), 'cancelled');

  await owner.ok.patch(path, { commission_pct: 20 });
  expect(await owner.ok.get(`${path}/earnings`)).toEqual({
    orders: 2,
    revenue: 39600,
    commission: 3960,
    paid: 0,
    owed: 3960,
  });
  expect((await staff.patch(path, { commission_from: '2026-03-02' })).status).toBe(403);
  expect((await staff.get(`${path}/earnings`)).status).toBe(403);
  await owner.ok.patch(path, { commission_from: '2026-03-02' });
  expect((await owner.ok.get(`${path}/earnings`)).commission).toBe(1980 + 3960);
  for (const commission_pct of [-1, 100.5, 7.125])
    expect((await owner.patch(path, { commission_pct })).status).toBe(422);
});

test('a doctor with orders is deactivated; one without is deleted, and their prescriptions stay', async () => {
  const owner = await backend.openShop();
  const [referrer, prescriber] = [await addDoctor(owner), await addDoctor(owner)];
  const customer = await addCustomer(owner);
  await addOrder(owner, { doctor_id: referrer.id });
  await addPrescription(owner, customer, { doctor_id: prescriber.id });

  expect((await owner.delete(`/doctors/${referrer.id}`)).body.code).toBe('has_orders');
  await owner.ok.patch(`/doctors/${referrer.id}`, { active: false });
  await owner.ok.delete(`/doctors/${prescriber.id}`);
  expect(await names(owner)).toEqual([]);
  expect(await names(owner, 'inactive=true')).toEqual([referrer.name]);
  expect((await owner.ok.get(`/customers/${customer.id}/prescriptions`)).items).toMatchObject([
    { doctor_id: null },
  ]);
});

test('another shop’s doctor is not found', async () => {
  const path = `/doctors/${(await addDoctor(await backend.openShop())).id}`;
  const stranger = await backend.openShop();
  const replies = [
    await stranger.get(path),
    await stranger.get(`${path}/earnings`),
    await stranger.patch(path, { commission_from: '2020-01-01' }),
    await stranger.delete(path),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(await names(stranger)).toEqual([]);
});
