import { expect, test } from 'vitest';
import { addGlasses, addLens, bothEyes, labStep } from '../testing/glasses';
import { addCustomer, addItem, addOrder, addPrescription, addTaxRate } from '../testing/records';
import { editOrder, lineOf, orderBody } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const refusalOf = ({ status, body }) => [status, body.code, ...Object.keys(body.fields ?? {})];
const service = (more) => ({ description: 'Coating', qty: 1, unit_price: 1000, ...more });

test('a pair keeps its id and lab steps when an edit moves it, and must be sent back', async () => {
  const owner = await backend.openShop();
  const taken = await addGlasses(owner, {
    pairs: [
      { use: 'progressive', r_fitting_height: 20 },
      { use: 'near', own_frame: 'Her tortoise one', r_fitting_height: 18 },
    ],
    lines: [service({ pair: 0 }), service({ pair: 1 }), service()],
  });
  expect(taken).toEqual(await owner.ok.get(`/orders/${taken.id}`));
  expect([taken.r_fitting_height, taken.lines.map(({ pair }) => pair)]).toEqual([20, [0, 1, null]]);
  const { pairs } = await labStep(owner.ok, taken, { lab: 'Northlab', sent_on: '2024-05-01' }, 1);

  expect(refusalOf(await editOrder(owner, taken, { pairs: undefined }))).toEqual([
    409,
    'pairs_left_out',
  ]);
  const [, near] = taken.pairs;
  const edited = await editOrder(owner.ok, taken, { pairs: [near, near] });
  expect(edited.pairs[0]).toEqual(pairs[1]);
  expect(edited.pairs[1]).toMatchObject({ use: 'near', lab: null, sent_on: null });
  expect(edited.pairs[1].id).not.toBe(near.id);
  expect(edited.r_fitting_height).toBe(18);
  expect(refusalOf(await editOrder(owner, edited, { pairs: [near] }))).toEqual([
    422,
    'invalid',
    'lines.1.pair',
  ]);
});

test('a request with no pairs implies one, which lasts over edits and changes no rate', async () => {
  const owner = await backend.openShop();
  const zero = await addTaxRate(owner, { rate: 0 });
  await owner.ok.patch('/shops/current', { prescription_tax_rate_id: zero.id });
  const [boxes, solution] = await Promise.all(
    ['contact_lens', 'solution'].map((category) => addItem(owner, { category })),
  );
  const lines = [lineOf(await addItem(owner)), service(), lineOf(boxes), lineOf(solution)];
  const order = await addGlasses(owner, { pairs: undefined, lines, r_fitting_height: 19 });
  expect(order.pairs).toMatchObject([{ use: null, r_fitting_height: 19 }]);
  expect(order.lines.map(({ pair }) => pair)).toEqual([0, 0, null, null]);
  expect(order.taxes.map(({ rate }) => rate)).toEqual([10]);

  await labStep(owner.ok, order, { sent_on: '2024-05-01' });
  const kept = { id: order.pairs[0].id, sent_on: '2024-05-01' };
  const asRead = await editOrder(owner.ok, order, { lines, r_fitting_height: 21 });
  expect(asRead).toMatchObject({ total: order.total, pairs: [{ ...kept, r_fitting_height: 21 }] });
  expect((await editOrder(owner.ok, asRead, { pairs: undefined })).pairs).toMatchObject([kept]);

  for (const [fields, count] of [
    [{}, 0],
    [{ l_fitting_height: 20 }, 1],
    [{ lines: [service({ eye: 'left' })] }, 1],
    [{ lines: [service({ eye: 'left' })], pairs: [] }, 0],
    [{ lines: [lineOf(boxes, 1, { eye: 'left' })] }, 0],
  ])
    expect((await addOrder(owner, fields)).pairs).toHaveLength(count);
});

test('a line’s rate is the chosen one, then that for prescription glasses, then its item’s', async () => {
  const owner = await backend.openShop();
  const [zero, high] = [
    await addTaxRate(owner, { rate: 0 }),
    await addTaxRate(owner, { rate: 21 }),
  ];
  await owner.ok.patch('/shops/current', { prescription_tax_rate_id: zero.id });
  const frame = await addItem(owner, { tax_rate_id: high.id });
  const lines = [
    lineOf(frame, 1, { pair: 0 }),
    service({ pair: 0 }),
    service({ pair: 0, description: 'Tint', tax_rate_id: 'standard' }),
    lineOf(frame),
  ];
  const rates = (order) => order.lines.map(({ tax_rate }) => tax_rate);
  const order = await addGlasses(owner, { lines });
  expect(rates(order)).toEqual([0, 0, 10, 21]);
  expect((await owner.ok.get('/services?q=coating')).items[0].tax_rate_id).toBeNull();
  expect(rates(await addGlasses(owner, { lines, prescription_id: null }))).toEqual([
    21, 10, 10, 21,
  ]);

  expect(refusalOf(await owner.delete(`/tax-rates/${zero.id}`))).toEqual([409, 'in_use']);
  await owner.ok.patch('/shops/current', { prescription_tax_rate_id: null });
  expect(rates(await editOrder(owner.ok, order, { lines }))).toEqual([0, 0, 10, 21]);
});

test('an order has one prescription of each kind, and neither stands in for the other', async () => {
  const owner = await backend.openShop();
  const customer = await addCustomer(owner);
  const glasses = await addPrescription(owner, customer);
  const lenses = await addPrescription(owner, customer, { kind: 'contact_lenses', r_bc: 8.6 });
  const swapped = await orderBody(owner, {
    customer_id: customer.id,
    contact_prescription_id: glasses.id,
  });
  expect(refusalOf(await owner.post('/orders', swapped))).toEqual([
    422,
    'invalid',
    'contact_prescription_id',
  ]);
  const order = await addOrder(owner, {
    ...swapped,
    prescription_id: glasses.id,
    contact_prescription_id: lenses.id,
    shop_note: 'Pays late',
  });
  expect(
    await editOrder(owner.ok, order, { contact_prescription_id: undefined, shop_note: undefined }),
  ).toMatchObject({ contact_prescription: { r_bc: 8.6 }, shop_note: 'Pays late' });
  expect(refusalOf(await owner.delete(`/prescriptions/${lenses.id}`))).toEqual([409, 'has_orders']);

  const follow = (update) => owner.ok.post(`/orders/${order.id}/prescription`, { update });
  await owner.ok.patch(`/prescriptions/${glasses.id}`, { r_sph: -5 });
  await follow(false);
  await owner.ok.patch(`/prescriptions/${lenses.id}`, { r_bc: 8.4 });
  expect((await owner.ok.get(`/orders?prescription_id=${lenses.id}`)).items).toMatchObject([
    { prescription_changed: true },
  ]);
  expect(await follow(true)).toMatchObject({
    prescription_changed: false,
    prescription: { r_sph: -1.25 },
    contact_prescription: { r_bc: 8.4 },
  });
});

test('a remake names the pair that it makes again', async () => {
  const owner = await backend.openShop();
  const { id, customer_id } = await addGlasses(owner);
  const remake = async (pair) =>
    owner.post(
      '/orders',
      await orderBody(owner, {
        customer_id,
        lines: bothEyes(await addLens(owner)),
        remake: { order_id: id, reason: 'Scratched', pair },
      }),
    );
  expect((await remake(0)).body.remake).toMatchObject({ order_id: id, pair: 0 });
  expect(refusalOf(await remake(1))).toEqual([422, 'invalid', 'remake.pair']);
});
