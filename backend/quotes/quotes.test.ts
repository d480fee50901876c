import { addDays } from '@optical-shop/domain/days';
import { expect, test } from 'vitest';
import { addQuote } from '../testing/quote-examples';
import {
  addCustomer,
  addDoctor,
  addItem,
  addOrder,
  addPrescription,
  addTaxRate,
  giveBack,
  lineOf,
  moveOrder,
  stockOf,
} from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();
const asOrder = (quote, fields = {}) => ({ ...quote, quote_id: quote.id, ...fields });
const numbers = async (client, query = '') =>
  (await client.ok.get(`/quotes?${query}`)).items.map(({ quote_no }) => quote_no);

test('a quote has a number of its own, holds for 30 days, and touches no stock or report', async () => {
  const owner = await backend.openShop();
  const frame = await addItem(owner, { quantity: 1 });
  const quote = await addQuote(owner, { lines: [lineOf(frame, 2)], discount: 2000 });
  expect(quote).toMatchObject({ quote_no: 'Q-000001', tax: 1800, total: 19800, order_id: null });
  expect(quote.valid_until).toBe(addDays(quote.day, 30));
  expect(await stockOf(owner, frame)).toBe(1);
  expect((await owner.ok.get('/orders')).items).toEqual([]);
  expect((await addOrder(owner)).order_no).toBe('INV-000001');
  expect((await addQuote(owner)).quote_no).toBe('Q-000002');
});

test('it is priced as its order is, with the prescription rate on its pair alone', async () => {
  const owner = await backend.openShop();
  const reduced = await addTaxRate(owner, { rate: 4 });
  await owner.ok.patch('/shops/current', { prescription_tax_rate_id: reduced.id });
  const customer = await addCustomer(owner);
  const frame = await addItem(owner);
  const quote = await addQuote(owner, {
    customer_id: customer.id,
    prescription_id: (await addPrescription(owner, customer)).id,
    pairs: [{ use: 'near', r_fitting_height: 18 }],
    lines: [lineOf(frame, 1, { pair: 0 }), lineOf(frame)],
  });
  expect(quote).toMatchObject({ total: 21400, pairs: [{ use: 'near', r_fitting_height: 18 }] });
  const order = await owner.ok.post('/orders', asOrder(quote, { expected_total: quote.total }));
  expect(order.taxes).toEqual(quote.taxes);
});

test('it becomes an order once, also from two tills at a time, and then stays as it is', async () => {
  const owner = await backend.openShop();
  const frame = await addItem(owner);
  const quote = await addQuote(owner, { lines: [lineOf(frame)] });
  const answers = await Promise.all([1, 2].map(() => owner.post('/orders', asOrder(quote))));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(await stockOf(owner, frame)).toBe(4);
  expect(await owner.ok.get(`/quotes/${quote.id}`)).toMatchObject({ order_no: 'INV-000001' });
  expect((await owner.put(`/quotes/${quote.id}`, quote)).status).toBe(409);
  expect((await owner.delete(`/quotes/${quote.id}`)).status).toBe(409);
  expect(await numbers(owner, 'open=true')).toEqual([]);
});

test('once lapsed, it is ordered at the prices sent, be they today’s or honoured', async () => {
  setClock('2027-03-10T12:00:00Z');
  const owner = await backend.openShop();
  const frame = await addItem(owner);
  const offer = () => addQuote(owner, { lines: [lineOf(frame)] });
  const [repriced, honoured] = [await offer(), await offer()];
  setClock('2027-04-10T12:00:00Z');
  const dearer = await owner.ok.patch(`/inventory-items/${frame.id}`, { price: 12000 });
  const order = (...sent) => owner.ok.post('/orders', asOrder(...sent));
  expect((await order(repriced, { lines: [lineOf(dearer)] })).subtotal).toBe(12000);
  expect((await order(honoured)).subtotal).toBe(10000);
});

test('an order that is refused, or is for someone else, leaves the quote open', async () => {
  const owner = await backend.openShop();
  const frame = await addItem(owner, { quantity: 1 });
  const quote = await addQuote(owner, { lines: [lineOf(frame, 2)] });
  const other = { customer_id: (await addCustomer(owner)).id, lines: [lineOf(frame)] };
  expect((await owner.post('/orders', asOrder(quote))).status).toBe(409);
  expect((await owner.post('/orders', asOrder(quote, other))).status).toBe(422);
  const stranger = await backend.openShop();
  expect((await stranger.post('/orders', asOrder(quote))).status).toBe(404);
  expect(await stockOf(owner, frame)).toBe(1);
  expect(await numbers(owner, 'open=true')).toEqual(['Q-000001']);
});

test('a change keeps the number; a repeat of it passes, and an outdated one does not', async () => {
  const owner = await backend.openShop();
  const quote = await addQuote(owner, { pairs: [{ use: 'near' }] });
  const change = (discount) => owner.put(`/quotes/${quote.id}`, { ...quote, discount });
  expect((await change(8000)).body).toMatchObject({ quote_no: 'Q-000001', total: 11000 });
  expect((await change(8000)).status).toBe(200);
  expect((await change(1)).status).toBe(409);
});

test('quotes are found by number, name and customer', async () => {
  const owner = await backend.openShop();
  const ana = await addCustomer(owner, { name: 'Ana Ruiz' });
  await addQuote(owner, { customer_id: ana.id });
  await addQuote(owner);
  expect(await numbers(owner)).toEqual(['Q-000002', 'Q-000001']);
  for (const query of ['q=ruiz', 'q=q-000001', 'q=1', `customer_id=${ana.id}`])
    expect(await numbers(owner, query)).toEqual(['Q-000001']);
  const { next_cursor } = await owner.ok.get('/quotes?limit=1');
  expect(await numbers(owner, `cursor=${next_cursor}`)).toEqual(['Q-000001']);
});

test('it outlives its item, prescription and doctor, and goes with its customer', async () => {
  const owner = await backend.openShop();
  const [customer, doctor] = [await addCustomer(owner), await addDoctor(owner)];
  const [item, written] = [await addItem(owner), await addPrescription(owner, customer)];
  const quote = await addQuote(owner, {
    ...{ customer_id: customer.id, doctor_id: doctor.id, prescription_id: written.id },
    lines: [lineOf(item)],
  });
  await owner.ok.delete(`/inventory-items/${item.id}`);
  await owner.ok.delete(`/prescriptions/${written.id}`);
  await owner.ok.delete(`/doctors/${doctor.id}`);
  expect(await owner.ok.get(`/quotes/${quote.id}`)).toEqual(quote);
  expect((await owner.post('/orders', asOrder(quote))).status).toBe(404);
  await owner.ok.delete(`/customers/${customer.id}`);
  expect(await numbers(owner)).toEqual([]);
});

test('it follows its customer through a merge', async () => {
  const owner = await backend.openShop();
  const [quote, stays] = [await addQuote(owner), await addCustomer(owner)];
  await owner.ok.post(`/customers/${stays.id}/merge`, { from_id: quote.customer_id });
  expect(await numbers(owner, `customer_id=${stays.id}`)).toEqual(['Q-000001']);
});

test('the currency cannot change under a quote', async () => {
  const owner = await backend.openShop();
  const quote = await addQuote(owner);
  expect((await owner.patch('/shops/current', { currency: 'JPY' })).status).toBe(409);
  await owner.ok.delete(`/quotes/${quote.id}`);
  expect((await owner.patch('/shops/current', { currency: 'JPY' })).status).toBe(200);
});

test('the usual boxes are those kept from the newest order of any that stands', async () => {
  const owner = await backend.openShop();
  const { id: customer_id } = await addCustomer(owner);
  const box = await addItem(owner, { name: 'Daily', category: 'contact_lens', quantity: 50 });
  const usual = () => owner.ok.get(`/customers/${customer_id}/usual-boxes`);
  expect(await usual()).toEqual({ order_id: null, boxes: [] });
  await addOrder(owner, { customer_id, lines: [lineOf(box, 9)] });
  const lines = [lineOf(box, 3, { eye: 'left' }), lineOf(await addItem(owner))];
  const order = await addOrder(owner, { customer_id, lines, deliver_now: true });
  await giveBack(owner.ok, order);
  await moveOrder(owner, await addOrder(owner, { customer_id, lines: [lineOf(box)] }), 'cancelled');
  await addOrder(owner, { customer_id });
  expect(await usual()).toEqual({
    order_id: order.id,
    boxes: [{ description: 'Daily', eye: 'left', qty: 2 }],
  });
});
