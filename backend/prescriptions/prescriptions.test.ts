import { expect, test } from 'vitest';
import { addCustomer, addDoctor, addOrder, addPrescription, moveOrder } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();

async function shopWithCustomer() {
  const owner = await backend.openShop();
  const customer = await addCustomer(owner);
  return { owner, customer, path: `/customers/${customer.id}/prescriptions` };
}

test.each([
  [{ r_sph: 0, r_cyl: 0, r_axis: null, l_sph: 1.25, l_cyl: -0.5, l_axis: 0 }],
  [{ r_sph: -30, r_cyl: 10, r_axis: 180, r_add: 4, l_sph: null, pd: 40 }],
  [{ l_sph: 30, l_prism: 1.5, l_base: 'in', pd: 63.3, near_pd: 60, expires_on: '2024-01-15' }],
  [
    { r_sph: 1, r_pd: 31.5, l_pd: 32 },
    { r_pd: 31.5, l_pd: 32, pd: 63.5 },
  ],
  [
    { r_sph: 1, l_pd: 63 },
    { r_pd: null, l_pd: null, pd: 63 },
  ],
  [
    { r_sph: 1, r_pd: 31 },
    { r_pd: 31, l_pd: null, pd: null },
  ],
])('%j saves and reads back', async (fields, expected = fields) => {
  const { owner, path } = await shopWithCustomer();
  await owner.ok.post(path, { date: '2024-01-15', ...fields });
  expect((await owner.ok.get(path)).items).toMatchObject([expected]);
});

test.each([
  [{ r_cyl: -1 }, 'r_axis'],
  [{ l_cyl: 0.25 }, 'l_axis'],
  [{ r_sph: 30.25 }, 'r_sph'],
  [{ r_sph: -1.3 }, 'r_sph'],
  [{ r_sph: '1' }, 'r_sph'],
  [{ r_cyl: -10.25, r_axis: 5 }, 'r_cyl'],
  [{ r_axis: 181 }, 'r_axis'],
  [{ r_axis: 1.5 }, 'r_axis'],
  [{ l_add: -0.25 }, 'l_add'],
  [{ l_add: 1.1 }, 'l_add'],
  [{ pd: 39.5 }, 'pd'],
  [{ pd: 81 }, 'pd'],
  [{ r_pd: 19.5 }, 'r_pd'],
  [{ r_pd: 31.2 }, 'r_pd'],
  [{ r_pd: 63, l_pd: 31 }, 'l_pd'],
  [{ r_pd: 31, l_pd: 31, pd: 63 }, 'pd'],
  [{ r_prism: 2 }, 'r_base'],
  [{ r_base: 'up' }, 'r_prism'],
  [{ r_sph: null, pd: 63 }, 'r_sph'],
  [{ date: '2199-01-01' }, 'date'],
  [{ expires_on: '2024-01-14' }, 'expires_on'],
])('%j is refused at %s, when new and as a correction', async (fields, field) => {
  const { owner, path } = await shopWithCustomer();
  const valid = { date: '2024-01-15', r_sph: -1 };
  const { id } = await owner.ok.post(path, valid);
  for (const { status, body } of [
    await owner.post(path, { ...valid, ...fields }),
    await owner.patch(`/prescriptions/${id}`, fields),
  ]) {
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  }
});

test('they are listed by their date, newest first, with their doctor', async () => {
  const { owner, customer, path } = await shopWithCustomer();
  const doctor = await addDoctor(owner);
  for (const date of ['2022-05-01', '2024-05-01', '2023-05-01'])
    await addPrescription(owner, customer, { date, doctor_id: doctor.id });
  const { items } = await owner.ok.get(path);
  expect(items.map(({ date }) => date)).toEqual(['2024-05-01', '2023-05-01', '2022-05-01']);
  expect(items[0].doctor_name).toBe(doctor.name);
});

test('a PD corrected in one form replaces the other', async () => {
  const { owner, customer } = await shopWithCustomer();
  const { id } = await addPrescription(owner, customer, { r_pd: 31, l_pd: 32 });
  const correct = (fields) => owner.ok.patch(`/prescriptions/${id}`, fields);
  expect(await correct({ notes: 'Checked' })).toMatchObject({
    r_pd: 31,
    l_pd: 32,
    pd: 63,
    r_sph: -1.25,
  });
  expect(await correct({ r_pd: 30 })).toMatchObject({ r_pd: 30, l_pd: 32, pd: 62 });
  expect(await correct({ r_pd: 66, l_pd: null })).toMatchObject({ r_pd: null, l_pd: null, pd: 66 });
  await correct({ r_pd: 31, l_pd: 32 });
  expect(await correct({ pd: 64 })).toMatchObject({ r_pd: null, l_pd: null, pd: 64 });
});

test('a correction flags the open orders that differ, and rewrites none', async () => {
  const { owner, customer } = await shopWithCustomer();
  const { id } = await addPrescription(owner, customer, { r_sph: 1.25 });
  const order = () => addOrder(owner, { customer_id: customer.id, prescription_id: id });
  const orders = [await order(), await order(), await order()];
  await moveOrder(owner, orders[1], 'ready');
  await moveOrder(owner, orders[2], 'cancelled');
  async function afterCorrecting(fields) {
    await owner.ok.patch(`/prescriptions/${id}`, fields);
    const read = await Promise.all(orders.map((one) => owner.ok.get(`/orders/${one.id}`)));
    expect(read.map(({ prescription }) => prescription.r_sph)).toEqual([1.25, 1.25, 1.25]);
    return read.map((one) => one.prescription_changed);
  }

  expect(await afterCorrecting({ r_sph: -1.25 })).toEqual([true, true, false]);
  await owner.ok.post(`/orders/${orders[1].id}/prescription`, { update: false });
  expect(await afterCorrecting({ doctor_id: (await addDoctor(owner)).id })).toEqual([
    true,
    false,
    false,
  ]);
  expect(await afterCorrecting({ r_sph: 1.25 })).toEqual([false, false, false]);
  expect(await owner.delete(`/prescriptions/${id}`)).toMatchObject({
    status: 409,
    body: { code: 'has_orders' },
  });
});

test('an order taken during a correction holds the new values or is flagged', async () => {
  const { owner, customer } = await shopWithCustomer();
  const { id } = await addPrescription(owner, customer);
  const order = () => addOrder(owner, { customer_id: customer.id, prescription_id: id });
  const [first, , second] = await Promise.all([
    order(),
    owner.ok.patch(`/prescriptions/${id}`, { r_sph: -5 }),
    order(),
  ]);
  for (const taken of [first, second]) {
    const { prescription, prescription_changed } = await owner.ok.get(`/orders/${taken.id}`);
    expect(prescription_changed).toBe(prescription.r_sph !== -5);
  }
});

test('another shop’s prescription, customer and doctor are not found', async () => {
  const { owner, customer, path } = await shopWithCustomer();
  const { id } = await addPrescription(owner, customer);
  const stranger = await backend.openShop();
  const body = { date: '2024-01-15', r_sph: 1, doctor_id: (await addDoctor(stranger)).id };
  const replies = [
    await stranger.get(path),
    await stranger.post(path, body),
    await stranger.patch(`/prescriptions/${id}`, {}),
    await stranger.delete(`/prescriptions/${id}`),
    await owner.post(path, body),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});
