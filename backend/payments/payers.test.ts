import { expect, test } from 'vitest';
import { addOrder, editOrder, moveOrder, orderBody } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const openShop = () => backend.openShop({ tax_rate: 0 });
const cash = (amount, more) => ({ amount, method: 'cash', ...more });
const refusal = ({ status, body }) => [status, body.code];
const insured = (client, total, share, paid, name = 'Eyecare Mutual') =>
  addOrder(client, {
    lines: [{ description: 'Glasses', qty: 1, unit_price: total }],
    payer: { name, amount: share, reference: 'CL-7' },
    advance: paid ? cash(paid) : null,
    deliver_now: true,
  });
const payerPays = (client, { id }, amount) =>
  client.ok.post(`/orders/${id}/payments`, { amount, method: 'transfer', from_payer: true });
const writeOff = (client, { id }, amount) =>
  client.post(`/orders/${id}/credits`, { amount, reason: 'Shortfall', for_payer: true });

test('a customer who paid their share owes nothing, and the shortfall is written off', async () => {
  const owner = await openShop();
  const order = await insured(owner, 150000, 130000, 20000);
  expect(order).toMatchObject({ balance: 130000, payer_balance: 130000, customer_balance: 0 });
  expect((await owner.ok.get(`/customers/${order.customer_id}`)).balance_due).toBe(0);
  const { owed } = await owner.ok.get(`/reports/customers?from=${order.day}&to=${order.day}`);
  expect(owed.not_yet_due).toBe(0);
  expect((await owner.ok.get('/payments/payers')).items).toEqual([
    { name: 'Eyecare Mutual', orders: 1, balance: 130000, since: order.day },
  ]);
  const csv = await owner.ok.get(`/orders/${order.id}/invoice.csv`);
  expect(csv).toMatch(/Share of Eyecare Mutual,+1300.00\s+Customer’s share,+200.00/);

  await payerPays(owner, order, 128000);
  expect((await writeOff(owner, order, 2000)).body).toMatchObject({
    balance: 0,
    payer: { amount: 128000 },
    credits: [{ for_payer: true }],
    credit_notes: [{ total: 2000 }],
  });
  expect((await owner.ok.get('/payments/payers')).items).toEqual([]);
});

test('writing off the payer’s rest leaves the customer’s, and can be undone', async () => {
  const owner = await openShop();
  const order = await insured(owner, 40000, 15000, 20000);
  await payerPays(owner, order, 13000);
  const { body } = await writeOff(owner, order, 2000);
  expect(body).toMatchObject({ payer_balance: 0, customer_balance: 5000 });
  const undone = await owner.ok.post(`/credits/${body.credits[0].id}/undo`, { reason: 'Appealed' });
  expect(undone).toMatchObject({ payer_balance: 2000, customer_balance: 5000 });
  expect(refusal(await writeOff(owner, order, 15001))).toEqual([409, 'exceeds_payer_share']);
});

test('a refused claim falls on the customer, and shows in the history', async () => {
  const owner = await openShop();
  const order = await insured(owner, 40000, 15000, 25000);
  const path = `/orders/${order.id}/payer`;
  expect((await owner.put(path, { name: 'Other', amount: 40001 })).status).toBe(422);
  expect(await owner.ok.put(path, { name: 'Other', amount: 10000 })).toMatchObject({
    payer: { name: 'Other', amount: 10000, reference: null },
    customer_balance: 5000,
  });
  const removed = await owner.ok.delete(path);
  expect(removed).toMatchObject({ payer: null, payer_balance: 0, customer_balance: 15000 });
  expect(removed.history.map(({ after }) => after?.name)).toEqual(['Other', undefined]);
  const late = await owner.post(`/orders/${order.id}/payments`, cash(100, { from_payer: true }));
  expect(refusal(late)).toEqual([409, 'no_payer']);
  const tooMuch = await orderBody(owner, { payer: { name: 'Other', amount: 18001 } });
  expect((await owner.post('/orders', tooMuch)).body.fields).toHaveProperty(['payer.amount']);
});

test('an edit keeps the payer, and each side gets back at most what it paid', async () => {
  const owner = await openShop();
  const order = await addOrder(owner, {
    payer: { name: 'VSP', amount: 15000 },
    advance: cash(3000),
  });
  expect((await editOrder(owner, order)).body.payer_balance).toBe(15000);
  await payerPays(owner, order, 15000);
  await moveOrder(owner, order, 'cancelled');
  const refund = (entry) => owner.post(`/orders/${order.id}/refunds`, entry);
  expect((await refund(cash(3001))).body.details).toEqual({ most: 3000 });
  const { body } = await refund(cash(15000, { to_payer: true }));
  expect(body).toMatchObject({ payer_paid: 0, refund_due: 3000, refunds: [{ to_payer: true }] });
  const voided = await owner.post(`/payments/${body.payments[1].id}/void`, { reason: 'Slip' });
  expect(refusal(voided)).toEqual([409, 'already_refunded']);
});

test('one remittance settles many orders, all or none', async () => {
  const owner = await openShop();
  const staff = await backend.addMember(owner.shop);
  const orders = [];
  for (const name of ['Mutua Óptica', 'mutua optica', 'Mutua Óptica', 'Mutua Óptica', 'VSP'])
    orders.push(await insured(owner, 30000, 10000, 20000, name));
  const names = await staff.ok.get('/payments/payer-names?q=opt');
  expect(names.items).toEqual([{ name: 'Mutua Óptica' }]);
  expect(await staff.ok.get('/payments/payer-orders?name=MUTUA OPTICA')).toMatchObject({
    count: 4,
    total: 40000,
  });
  const parts = [
    { amount: 10000 },
    { amount: 8000, shortfall: 'write_off' },
    { amount: 7000, shortfall: 'customer' },
    { amount: 6000, seen: 10000 },
    { amount: 100 },
  ].map((part, index) => ({ order_id: orders[index].id, ...part }));
  const remit = (client, some) =>
    client.post('/payments/remittances', {
      name: 'Mutua Óptica',
      method: 'transfer',
      orders: some,
    });

  expect(refusal(await remit(owner, parts))).toEqual([409, 'not_owed_by_payer']);
  expect(refusal(await remit(staff, parts.slice(0, 4)))).toEqual([403, 'write_off_by_owner']);
  expect((await remit(owner, parts.slice(0, 4))).body).toEqual({
    paid: 31000,
    written_off: 2000,
    passed_to_customers: 3000,
  });
  const after = await Promise.all(orders.map(({ id }) => owner.ok.get(`/orders/${id}`)));
  expect(after.map((order) => [order.payer_balance, order.customer_balance])).toEqual([
    [0, 0],
    [0, 0],
    [0, 3000],
    [4000, 0],
    [10000, 0],
  ]);
  expect(refusal(await remit(owner, [parts[3]]))).toEqual([409, 'changed_meanwhile']);
});
