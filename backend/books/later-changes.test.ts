import { expect, test } from 'vitest';
import {
  addDoctor,
  addOrder,
  editOrder,
  giveBack,
  giveCredit,
  moveOrder,
} from '../testing/records';
import { beforeStep } from '../testing/steps';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();
const reason = 'A slip';
const invoiceOf = (owner, { id }) => owner.ok.get(`/orders/${id}/invoice.csv`);

test.each([
  ['returns', (owner, order) => giveBack(owner.ok, order), '1 × Lenses'],
  ['credits', (owner, order) => giveCredit(owner.ok, order, 500), 'Amount credited'],
])('an order whose %s and delivery were undone can be edited', async (kind, give, named) => {
  const owner = await backend.openShop();
  const order = await give(owner, await addOrder(owner, { deliver_now: true }));
  await owner.ok.post(`/${kind}/${order[kind][0].id}/undo`, { reason });
  const reopened = await owner.ok.post(`/orders/${order.id}/undo`, { reason });

  const lines = [{ description: 'Thinner lenses', qty: 1, unit_price: 20000 }];
  expect(await editOrder(owner.ok, reopened, { lines })).toMatchObject({
    total: 22000,
    returned: 0,
    credit_notes: reopened.credit_notes,
  });
  expect(await invoiceOf(owner, order)).toContain(`CN-000001,${named}`);
});

test('an invoice keeps the names of its tax, until it is given today’s details', async () => {
  const owner = await backend.openShop({ tax_name: 'VAT' });
  const order = await addOrder(owner);
  const issued = await invoiceOf(owner, order);
  expect(issued).toContain('VAT 10%');
  const names = { tax_name: 'GST', tax_first_half: 'CGST', tax_second_half: 'SGST' };
  await owner.ok.patch('/shops/current', names);
  expect(await invoiceOf(owner, order)).toBe(issued);
  expect(await invoiceOf(owner, await addOrder(owner))).toContain('CGST 5%');

  const { history } = await owner.ok.post(`/orders/${order.id}/details`);
  expect(history).toMatchObject([
    { before: { tax_names: { tax_name: 'VAT' } }, after: { tax_names: names } },
  ]);
  expect(await invoiceOf(owner, order)).toContain('SGST 5%');
});

test('a day’s changes name their orders, and add up to the report’s', async () => {
  setClock('2026-12-15T12:00:00Z');
  const owner = await backend.openShop();
  const [first, second] = [await addDoctor(owner), await addDoctor(owner)];
  const cancelled = await addOrder(owner, { doctor_id: first.id });
  setClock('2027-01-05T12:00:00Z');
  await editOrder(owner.ok, cancelled, { doctor_id: second.id });
  await moveOrder(owner.ok, cancelled, 'cancelled');
  await moveOrder(owner.ok, await addOrder(owner), 'cancelled');
  const credited = await giveCredit(owner.ok, await addOrder(owner, { deliver_now: true }), 500);

  expect((await owner.ok.get('/reports/changes?day=2027-01-05')).rows).toMatchObject([
    { kind: 'cancel', order_id: cancelled.id, buyer_name: cancelled.buyer.name, amount: -19800 },
    { kind: 'credit', order_no: credited.order_no, amount: -500 },
  ]);
  expect((await owner.ok.get('/reports/sales?from=2027-01-05&to=2027-01-05')).rows).toMatchObject([
    { changes: -19800, returned: 500 },
  ]);
});

/** A doctor at 5%, with more orders of 198.00 than one transaction takes. */
async function busyDoctor() {
  const owner = await backend.openShop();
  const { id } = await addDoctor(owner, { commission_pct: 5 });
  const { day, customer_id } = await addOrder(owner, { doctor_id: id });
  for (let made = 1; made < 50; made++) await addOrder(owner, { doctor_id: id, customer_id });
  return {
    setCommission: (commission_pct) => owner.ok.patch(`/doctors/${id}`, { commission_pct }),
    backdate: () => owner.patch(`/doctors/${id}`, { commission_pct: 10, commission_from: day }),
    earned: async () => (await owner.ok.get(`/doctors/${id}/earnings`)).commission,
  };
}

test('a commission that is backdated twice at once counts once', async () => {
  const { backdate, earned } = await busyDoctor();
  const answers = await Promise.all([backdate(), backdate()]);
  expect(answers.map(({ status }) => status)).toEqual([200, 200]);
  expect(await earned()).toBe(99000);
});

test('other writes go on during a backdating, and one that is cut short is finished by the next', async () => {
  const { backdate, setCommission, earned } = await busyDoctor();
  beforeStep(backend.database, 2, () => setCommission(7));
  expect(await backdate()).toMatchObject({ status: 409, body: { code: 'commission_changed' } });
  expect(await earned()).toBe(20 * 1980 + 30 * 990);
  expect((await backdate()).status).toBe(200);
  expect(await earned()).toBe(99000);
});
