import { expect, test } from 'vitest';
import { addItem, addOrder, giveBack, lineOf, moveOrder } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();

async function team() {
  const owner = await backend.openShop();
  const staff = await backend.addMember(owner.shop);
  await owner.ok.patch('/me', { name: ' Olga ' });
  await owner.ok.patch(`/members/${staff.user_id}`, { name: '=Ana' });
  return { owner, staff };
}

test('sales are broken down by who took the order, whoever changes it later', async () => {
  setClock('2026-03-02T12:00:00Z');
  const { owner, staff } = await team();
  const item = await addItem(owner, { price: 10_000, quantity: 20 });
  const sell = (seller, qty, rest = {}) =>
    addOrder(seller, { lines: [lineOf(item, qty)], ...rest });
  await sell(owner, 1);
  const returned = await sell(staff, 1, { deliver_now: true });
  const cancelled = await sell(staff, 3);
  await sell(staff, 2, { discount: 1000 });
  setClock('2026-03-03T12:00:00Z');
  await giveBack(owner.ok, returned);
  await moveOrder(owner, cancelled, 'cancelled');

  const report = (from, rest = '') =>
    owner.ok.get(`/reports/sales?from=${from}&to=2026-03-03${rest}`);
  expect((await report('2026-03-02')).members).toEqual([
    {
      user_id: staff.user_id,
      name: '=Ana',
      orders: 2,
      revenue: 31_900,
      returned: 11_000,
      discounts: 1000,
    },
    { user_id: owner.user_id, name: 'Olga', orders: 1, revenue: 11_000, returned: 0, discounts: 0 },
  ]);
  expect((await report('2026-03-03')).members).toMatchObject([
    { name: '=Ana', orders: -1, revenue: -33_000 },
  ]);
  const csv = await report('2026-03-02', '&format=csv&by=member');
  expect(csv).toContain('user_id,name,orders,revenue,returned,discounts');
  expect(csv).toMatch(/'=Ana"?,2,319.00,110.00,10.00/);
});
