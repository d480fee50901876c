import { expect, test } from 'vitest';
import { addDoctor, addOrder, giveBack } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();

test('commission is earned, paid or owed, alike on the page, the report and the statement', async () => {
  const owner = await backend.openShop();
  const { id } = await addDoctor(owner, { commission_pct: 10 });
  const pay = (amount, paid_at) => owner.post(`/doctors/${id}/payouts`, { amount, paid_at });
  for (const day of ['2026-03-10', '2026-04-10']) {
    setClock(`${day}T15:00Z`);
    await addOrder(owner, { doctor_id: id });
  }
  await pay(500, '2026-03-31');
  await pay(1000);
  const { body: slip } = await pay(99999);
  expect((await owner.ok.get(`/doctors/${id}/earnings`)).owed).toBe(2460 - 99999);
  const voiding = () => owner.post(`/payouts/${slip.id}/void`, { reason: 'Mistyped' });
  expect((await voiding()).body.void_reason).toBe('Mistyped');
  expect((await voiding()).status).toBe(409);
  for (const refused of [await pay(0), await pay(100, '2026-04-11')])
    expect(refused.status).toBe(422);

  const figures = { commission: 3960, paid: 1500, owed: 2460 };
  expect(await owner.ok.get(`/doctors/${id}/earnings`)).toMatchObject(figures);
  const listed = await owner.ok.get(`/doctors/${id}/payouts`);
  expect(listed.items.map(({ amount }) => amount)).toEqual([99999, 1000, 500]);

  const rowsIn = async (month) =>
    (await owner.ok.get(`/reports/doctors?from=2026-${month}-01&to=2026-${month}-28`)).rows;
  expect(await rowsIn('02')).toEqual([]);
  expect(await rowsIn('03')).toMatchObject([{ commission: 1980, paid: 0, owed: 1980 }]);
  expect(await rowsIn('05')).toMatchObject([{ orders: 0, paid: 0, owed: 2460 }]);
  expect(await owner.ok.get(`/reports/doctors/${id}?from=2026-04-01&to=2026-04-30`)).toMatchObject({
    owed_before: 1480,
    payouts: [{ paid_at: '2026-04-10', amount: 1000 }],
    rounding: 0,
    totals: { commission: 1980, paid: 1000, owed: 2460 },
  });
});

test('a doctor who was paid is kept', async () => {
  const owner = await backend.openShop();
  const { id } = await addDoctor(owner);
  await owner.ok.post(`/doctors/${id}/payouts`, { amount: 100 });
  expect((await owner.delete(`/doctors/${id}`)).status).toBe(409);
});

test('what applying a rate to earlier orders would do is what it then does', async () => {
  const owner = await backend.openShop();
  const { id } = await addDoctor(owner, { commission_pct: 7.5 });
  const lines = [{ description: 'Lens', qty: 3, unit_price: 3333 }];
  for (const day of ['2026-03-01', '2026-03-02', '2026-03-03']) {
    setClock(`${day}T15:00Z`);
    await giveBack(owner.ok, await addOrder(owner, { doctor_id: id, lines, deliver_now: true }));
  }
  const earned = async () => (await owner.ok.get(`/doctors/${id}/earnings`)).commission;
  const preview = () => owner.ok.get(`/doctors/${id}/earlier-orders?from=2026-03-02`);
  const before = await earned();
  await owner.ok.patch(`/doctors/${id}`, { commission_pct: 12.5 });
  const foreseen = await preview();
  await owner.ok.patch(`/doctors/${id}`, { commission_from: '2026-03-02' });
  expect(foreseen).toEqual({ orders: 2, difference: (await earned()) - before });
  expect(await preview()).toEqual({ orders: 0, difference: 0 });
});
