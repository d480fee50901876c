import { expect, test } from 'vitest';
import { addOrder, editOrder, moveOrder } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();
const cash = (amount, more) => ({ amount, method: 'cash', ...more });
const refusal = ({ status, body }) => [status, body.code];
const reason = 'A slip';
const correct = (client, { id }, change) =>
  client.post(`/payments/${id}/correct`, { reason, ...change });

test('a deposit on a cancelled order gets its right method, and the refund stays due', async () => {
  const staff = await backend.addMember((await backend.openShop()).shop);
  const order = await addOrder(staff, { advance: cash(5000) });
  await moveOrder(staff, order, 'cancelled');
  const [deposit] = order.payments;
  expect((await correct(staff, deposit, { method: 'card' })).body).toMatchObject({
    refund_due: 5000,
    payments: [
      { method: 'cash', void_reason: reason },
      { method: 'card', amount: 5000, paid_at: deposit.paid_at, replaces: deposit.id },
    ],
  });
  const { methods } = await staff.ok.get('/payments/takings');
  expect(methods.map(({ net }) => net)).toEqual([0, 5000, 0, 0]);
  expect(refusal(await correct(staff, deposit, {}))).toEqual([409, 'already_voided']);
});

test('a payment on an overpaid order is corrected, but cannot rise', async () => {
  const owner = await backend.openShop({ tax_rate: 0 });
  const order = await addOrder(owner, { advance: cash(15000) });
  await editOrder(owner, order, { lines: [{ description: 'Frame', qty: 1, unit_price: 6495 }] });
  const { body } = await correct(owner, order.payments[0], { method: 'card' });
  expect(body.refund_due).toBe(8505);
  const payment = body.payments[1];
  expect((await correct(owner, payment, { amount: 15001 })).body.details).toEqual({ most: 15000 });
  await owner.ok.post(`/orders/${order.id}/refunds`, cash(8505));
  expect(refusal(await correct(owner, payment, { amount: 8504 }))).toEqual([
    409,
    'already_refunded',
  ]);
  expect((await correct(owner, payment, { method: 'other' })).body.refund_due).toBe(0);
});

test('on a cancelled order only the owner raises a deposit, or brings one back, once', async () => {
  const owner = await backend.openShop();
  const staff = await backend.addMember(owner.shop);
  const order = await addOrder(staff, { advance: cash(5000) });
  const [deposit] = order.payments;
  await moveOrder(staff, order, 'cancelled');
  expect((await correct(staff, deposit, { amount: 5001 })).status).toBe(409);
  await staff.ok.post(`/payments/${deposit.id}/void`, { reason });
  expect((await correct(staff, deposit, {})).status).toBe(409);
  const { body } = await correct(owner, deposit, {});
  expect(body.refund_due).toBe(5000);
  expect(refusal(await correct(owner, deposit, {}))).toEqual([409, 'already_voided']);
  expect((await correct(staff, body.payments[1], {})).status).toBe(403);
  expect((await correct(owner, body.payments[1], { amount: 19801 })).status).toBe(409);
  expect((await correct(owner, body.payments[1], { amount: 19800 })).body.refund_due).toBe(19800);
});

test('a voided refund is due again, and counts in no sum', async () => {
  const owner = await backend.openShop();
  const staff = await backend.addMember(owner.shop);
  const order = await addOrder(owner, { advance: cash(5000) });
  await moveOrder(owner, order, 'cancelled');
  const { refunds } = await owner.ok.post(`/orders/${order.id}/refunds`, cash(5000));
  const voidIt = (client) => client.post(`/refunds/${refunds[0].id}/void`, { reason });
  expect((await voidIt(staff)).status).toBe(403);
  expect((await voidIt(owner)).body).toMatchObject({ refunded: 0, refund_due: 5000 });
  expect(refusal(await voidIt(owner))).toEqual([409, 'already_voided']);
  expect((await owner.ok.get('/payments/takings')).refunded).toBe(0);
  const { totals } = await owner.ok.get(`/reports/sales?from=${order.day}&to=${order.day}`);
  expect(totals.refunded).toBe(0);
  expect(await owner.ok.get(`/orders/${order.id}/invoice.csv`)).not.toContain('Refund,');
});

test('staff cannot date money before its order, or on a closed earlier day', async () => {
  const owner = await backend.openShop();
  const staff = await backend.addMember(owner.shop);
  setClock('2027-03-01T12:00:00Z');
  const order = await addOrder(staff);
  setClock('2027-03-03T12:00:00Z');
  for (const day of ['2027-03-02', '2027-03-03'])
    await staff.ok.post('/till-closings', { day, float: 0, counted: 0 });
  const statuses = async (client) => {
    const answers = [];
    for (const paid_at of ['1900-01-01', '2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04'])
      answers.push(await client.post(`/orders/${order.id}/payments`, cash(100, { paid_at })));
    return answers.map(({ status }) => status);
  };
  expect(await statuses(staff)).toEqual([403, 201, 403, 201, 422]);
  expect(await statuses(owner)).toEqual([201, 201, 201, 201, 422]);
  const { payments } = (await moveOrder(staff, order, 'cancelled')).body;
  const early = { paid_at: '2027-03-02' };
  expect(refusal(await correct(staff, payments[0], early))).toEqual([403, 'day_closed']);
  expect((await staff.post(`/orders/${order.id}/refunds`, cash(100, early))).status).toBe(403);
});
