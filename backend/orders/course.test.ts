import { addDays } from '@optical-shop/domain/days';
import { expect, test } from 'vitest';
import { addGlasses, checkPair, labStep } from '../testing/glasses';
import { addOrder, editOrder, giveCredit, moveOrder } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const refusalOf = ({ status, body }) => [status, body.code];
const undo = (client, { id }, more) =>
  client.post(`/orders/${id}/undo`, { reason: 'A slip', ...more });

test('an order is on the lab lists that its pairs are on, while it is pending', async () => {
  const owner = await backend.openShop();
  await addOrder(owner);
  const order = await addGlasses(owner, { pairs: [{ use: 'distance' }, { use: 'near' }] });
  async function lists() {
    const [counts, home] = [await owner.ok.get('/orders/counts'), await owner.ok.get('/home')];
    const on = [];
    for (const lab of ['to_send', 'at_lab', 'late']) {
      const { length } = (await owner.ok.get(`/orders?lab=${lab}`)).items;
      expect([counts[lab], home[lab]]).toEqual([length, length]);
      if (length) on.push(lab);
    }
    return on;
  }
  const [today, yesterday] = [order.day, addDays(order.day, -1)];
  expect(await lists()).toEqual(['to_send']);
  await labStep(owner.ok, order, { lab: 'Northlab', sent_on: yesterday, expected_on: today });
  expect(await lists()).toEqual(['to_send', 'at_lab']);
  await labStep(owner.ok, order, { sent_on: yesterday, expected_on: yesterday }, 1);
  expect(await lists()).toEqual(['at_lab', 'late']);
  await labStep(owner.ok, order, { received_on: today }, 1);
  expect(await lists()).toEqual(['at_lab']);
  await moveOrder(owner.ok, order, 'ready');
  expect(await lists()).toEqual([]);
  expect((await owner.ok.get('/labs')).items).toEqual([{ name: 'Northlab', days: 1 }]);
});

test('a lab step is refused for a pair or a day that cannot be', async () => {
  const owner = await backend.openShop();
  const order = await addGlasses(owner);
  const status = async (...step) => (await labStep(owner, order, ...step)).status;
  expect(await status({ sent_on: order.day }, 1)).toBe(404);
  expect(await status({ sent_on: order.day, pair_id: 'another' })).toBe(409);
  expect(await status({ sent_on: addDays(order.day, 2) })).toBe(422);
  expect(await status({ sent_on: order.day, received_on: addDays(order.day, -1) })).toBe(422);
  await moveOrder(owner.ok, order, 'cancelled');
  expect(await status({ sent_on: order.day })).toBe(409);
});

test('a check goes by the made-to powers, and lasts until the lenses or the prescription change', async () => {
  const owner = await backend.openShop();
  let order = await addGlasses(owner, { pairs: [{ use: 'near' }] }, { r_sph: -2.25, r_add: 2 });
  const check = async (readings) =>
    (order = await checkPair(owner.ok, order, readings)).pairs[0].check;
  const checkAfter = async (fields) =>
    (order = await editOrder(owner.ok, order, fields)).pairs[0].check;
  expect(await check({ r_sph: -2.25 })).toMatchObject({ passed: false, failures: ['r_sph'] });
  expect(await check({ r_sph: -0.37 })).toMatchObject({ passed: true, failures: [] });
  expect((await checkPair(owner, order, {})).status).toBe(422);

  const repriced = order.lines.slice(1).map((line) => ({ ...line, unit_price: 1 }));
  expect(await checkAfter({ lines: repriced, notes: 'No frame yet' })).not.toBeNull();
  expect(await checkAfter({ lines: repriced.slice(1) })).toBeNull();
  await check({ r_sph: -0.25 });
  expect(await checkAfter({ pairs: [{ ...order.pairs[0], use: 'distance' }] })).toBeNull();
  await check({ r_sph: -2.25 });
  await owner.ok.patch(`/prescriptions/${order.prescription_id}`, { r_sph: -3 });
  const followed = await owner.ok.post(`/orders/${order.id}/prescription`, { update: true });
  expect(followed.pairs[0].check).toBeNull();
  expect(followed.history.at(-1).changes).toEqual([{ what: 'prescription' }]);
});

test('a failed pair is accepted with a reason, or goes back and takes its order with it', async () => {
  const owner = await backend.openShop();
  const order = await addGlasses(owner);
  const decide = (body) => owner.post(`/orders/${order.id}/pairs/0/outcome`, body);
  expect(refusalOf(await decide({ outcome: 'sent_back' }))).toEqual([409, 'no_failed_check']);
  await labStep(owner.ok, order, { sent_on: '2024-05-01', received_on: '2024-05-04' });
  await checkPair(owner.ok, order, { l_sph: -2 });
  expect((await decide({ outcome: 'accepted' })).status).toBe(422);
  const accepted = await decide({ outcome: 'accepted', reason: 'Sees well' });
  expect(accepted.body.pairs[0].check).toMatchObject({ passed: false, reason: 'Sees well' });
  await moveOrder(owner.ok, order, 'ready');
  expect((await decide({ outcome: 'sent_back' })).body).toMatchObject({
    status: 'pending',
    pairs: [{ sent_on: order.day, received_on: null, check: { outcome: 'sent_back' } }],
  });
});

test('anyone undoes ready, and the owner delivered unless a credit stands', async () => {
  const owner = await backend.openShop();
  const staff = await backend.addMember(owner.shop);
  const order = await addGlasses(owner, { deliver_now: true });
  expect(refusalOf(await undo(staff, order))).toEqual([403, 'owner_only']);
  const { credits } = await giveCredit(owner.ok, order, 100);
  expect(refusalOf(await undo(owner, order))).toEqual([409, 'credit_stands']);
  await owner.ok.post(`/credits/${credits[0].id}/undo`, { reason: 'A slip' });
  await owner.ok.patch(`/prescriptions/${order.prescription_id}`, { r_sph: -3 });
  expect(await undo(owner.ok, order)).toMatchObject({
    status: 'ready',
    completed_at: null,
    prescription_changed: true,
  });
  expect(refusalOf(await undo(owner, order, { from: 'delivered' }))).toEqual([
    409,
    'invalid_status',
  ]);
  expect(refusalOf(await moveOrder(owner, order, 'pending'))).toEqual([409, 'invalid_status']);
  const { status_events } = await undo(staff.ok, order);
  expect(status_events.at(-1)).toMatchObject({ from: 'ready', to: 'pending', reason: 'A slip' });
  expect(refusalOf(await undo(owner, order))).toEqual([409, 'invalid_status']);
  await moveOrder(owner.ok, order, 'cancelled');
  expect(refusalOf(await undo(owner, order))).toEqual([409, 'invalid_status']);
});

test('a customer counts as told only of the time that the order is ready', async () => {
  const owner = await backend.openShop();
  const order = await addOrder(owner);
  const tell = () => owner.ok.post(`/orders/${order.id}/told`, { via: 'sms' });
  const untold = async () => (await owner.ok.get('/orders/counts')).untold;
  await tell();
  await moveOrder(owner.ok, order, 'ready');
  expect(await untold()).toBe(1);
  expect((await tell()).history).toMatchObject([{ kind: 'told' }, { kind: 'told', via: 'sms' }]);
  expect(await untold()).toBe(0);
  await undo(owner.ok, order);
  await moveOrder(owner.ok, order, 'ready');
  expect(await untold()).toBe(1);
});

test('the history holds each edit, with both totals and what changed', async () => {
  const owner = await backend.openShop({ tax_rate: 0 });
  const line = (description, unit_price) => ({ description, qty: 1, unit_price });
  const taken = await addOrder(owner, { lines: [line('Lenses', 14900), line('Case', 0)] });
  const same = await editOrder(owner.ok, taken);
  expect(same.history).toEqual([]);
  const lines = [line('Tint', 0), line('Lenses', 2000)];
  expect(
    (await editOrder(owner.ok, same, { lines, due_date: '2130-02-01' })).history,
  ).toMatchObject([
    {
      ...{ kind: 'edited', by: taken.created_by, old_total: 14900, new_total: 2000 },
      changes: [
        { description: 'Case', after: null },
        { description: 'Tint', before: null },
        { description: 'Lenses', before: { unit_price: 14900 }, after: { unit_price: 2000 } },
        { what: 'due_date', before: '2130-01-15', after: '2130-02-01' },
      ],
    },
  ]);
});
