import { expect, test } from 'vitest';
import { addPrescription, editOrder } from '../testing/records';
import { addCustomer, addWalkIn, giveBack, orderBody, walkInBody } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const reason = 'A slip';

test('a walk-in sale must be delivered and paid in full', async () => {
  const owner = await backend.openShop();
  for (const fields of [
    { deliver_now: false },
    { advances: [{ amount: 2199, method: 'cash' }] },
    { payer: { name: 'VSP', amount: 100 } },
    { customer_id: (await addCustomer(owner)).id },
    { walk_in: false },
  ])
    expect((await owner.post('/orders', walkInBody(fields))).status).toBe(422);
  const advances = [
    { amount: 200, method: 'cash' },
    { amount: 2000, method: 'card' },
  ];
  expect(await addWalkIn(owner, { advances })).toMatchObject({
    order_no: 'INV-000001',
    walk_in: true,
    customer_phone: '',
    balance: 0,
    payments: advances,
  });
});

test('the built-in customer is in no list, ranking or export, and cannot be changed', async () => {
  const owner = await backend.openShop();
  const { customer_id, day } = await addWalkIn(owner);
  expect((await addWalkIn(owner)).customer_id).toBe(customer_id);
  await owner.ok.patch('/shops/current', { country: 'ES' });
  for (const query of ['', '?inactive=true', '?inactive=true&q=walk'])
    expect((await owner.ok.get(`/customers${query}`)).items).toEqual([]);
  expect(await owner.ok.get('/exports/customers')).not.toContain('Walk-in');
  expect((await owner.ok.get('/home')).has.customers).toBe(false);
  const nobody = { customers: 0, orders: 0, spend: 0 };
  expect(await owner.ok.get(`/reports/customers?from=${day}&to=${day}`)).toMatchObject({
    rows: [],
    buyers: { new: nobody, returning: nobody },
    walk_ins: { orders: 2, spend: 4400 },
  });
  const path = `/customers/${customer_id}`;
  const refused = [
    await owner.patch(path, { name: 'Ada' }),
    await owner.delete(path),
    await owner.post(`${path}/prescriptions`, { date: '2024-01-15', r_sph: -1 }),
    await owner.post('/customers', { name: 'Ada', contact_id: customer_id }),
    await owner.post('/orders', await orderBody(owner, { customer_id })),
  ];
  expect(refused.map(({ status }) => status)).toEqual([409, 409, 409, 409, 422]);
});

test('nothing leaves it owing until the owner puts a customer on it', async () => {
  const owner = await backend.openShop();
  const [sale, returned] = [await addWalkIn(owner), await addWalkIn(owner)];
  const { returns } = await giveBack(owner.ok, returned);
  await owner.ok.post(`/orders/${returned.id}/refunds`, { amount: 2200, method: 'cash' });
  const corrected = await owner.ok.post(`/payments/${sale.payments[0].id}/correct`, {
    reason,
    method: 'card',
  });
  const payment = `/payments/${corrected.payments[1].id}`;
  for (const { body } of [
    await owner.post(`${payment}/void`, { reason }),
    await owner.post(`${payment}/correct`, { reason, amount: 2000 }),
    await owner.post(`/returns/${returns[0].id}/undo`, { reason }),
    await owner.put(`/orders/${sale.id}/payer`, { name: 'VSP', amount: 100 }),
  ])
    expect(body.code).toBe('walk_in_needs_customer');

  const [wrong, right] = [await addCustomer(owner), await addCustomer(owner)];
  for (const { id, name } of [wrong, right]) {
    const named = await owner.ok.post(`/orders/${sale.id}/customer`, { customer_id: id });
    expect(named).toMatchObject({ walk_in: false, customer_id: id, buyer: { name } });
  }
  await owner.ok.post(`${payment}/void`, { reason });
  expect(await owner.ok.get(`/customers/${right.id}`)).toMatchObject({
    total_spent: 2200,
    balance_due: 2200,
  });
  expect((await owner.ok.get(`/customers/${wrong.id}`)).has_orders).toBe(false);
});

test('one person’s prescription does not go with the sale to another', async () => {
  const owner = await backend.openShop();
  const [first, second] = [await addCustomer(owner), await addCustomer(owner)];
  const path = `/orders/${(await addWalkIn(owner)).id}`;
  await owner.ok.post(`${path}/customer`, { customer_id: first.id });
  await editOrder(owner.ok, await owner.ok.post(`${path}/undo`, { reason }), {
    prescription_id: (await addPrescription(owner, first)).id,
  });
  const { status, body } = await owner.post(`${path}/customer`, { customer_id: second.id });
  expect([status, body.code]).toEqual([409, 'customer_fixed']);
});
