import { expect, test } from 'vitest';
import { addCustomer, addItem, addOrder, giveBack, lineOf, moveOrder } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();
const lens = (eye) => ({ description: 'Progressive', qty: 1, unit_price: 9000, eye });

test('a customer’s glasses and lenses are listed with their days, and nothing else', async () => {
  const owner = await backend.openShop();
  const { id: customer_id } = await addCustomer(owner);
  const frame = await addItem(owner, { name: 'Aviator', sku: 'AV-1' });
  const cloth = await addItem(owner, { name: 'Cloth', category: 'accessory' });
  setClock('2026-03-01T15:00Z');
  const lines = [lineOf(frame), lens('right'), lens('left'), lineOf(cloth)];
  const glasses = await addOrder(owner, { customer_id, lines, deliver_now: true });
  await giveBack(owner.ok, glasses);
  await addOrder(owner, { customer_id, lines: [lineOf(cloth)] });
  await moveOrder(owner.ok, await addOrder(owner, { customer_id, lines }), 'cancelled');
  setClock('2026-03-05T15:00Z');
  await addOrder(owner, { customer_id, lines: [lineOf(frame)] });

  expect((await owner.ok.get(`/customers/${customer_id}/purchases`)).items).toMatchObject([
    { day: '2026-03-05', delivered_on: null, lines: [{ sku: 'AV-1' }] },
    {
      order_no: glasses.order_no,
      delivered_on: '2026-03-01',
      lines: [{ description: 'Aviator', returned_qty: 1 }, { eye: 'right' }, { eye: 'left' }],
    },
  ]);
  expect((await owner.ok.get(`/customers/${customer_id}`)).last_order_on).toBe('2026-03-05');
  const listed = await owner.ok.get(`/orders?q=${glasses.order_no}`);
  expect(listed.items[0].goods).toEqual(['Aviator', 'Progressive', 'Cloth']);
});

test('orders are found by a frame’s name, brand or SKU, beside those found by a customer', async () => {
  const [owner, neighbour] = [await backend.openShop(), await backend.openShop()];
  const fields = { name: 'Rosé 2140', brand: 'Lumo', sku: 'FR-77143' };
  await addOrder(neighbour, { lines: [lineOf(await addItem(neighbour, fields))] });
  const withFrame = await addOrder(owner, { lines: [lineOf(await addItem(owner, fields))] });
  const rose = await addCustomer(owner, { name: 'Rose Hill', phone: '202 555 7143' });
  const hers = await addOrder(owner, { customer_id: rose.id });
  const found = async (query) => (await owner.ok.get(`/orders?${query}`)).items.map(({ id }) => id);

  for (const q of ['lumo+rose', 'fr-77143', '2140'])
    expect(await found(`q=${q}`), q).toEqual([withFrame.id]);
  expect(await found('q=rose')).toEqual([hers.id, withFrame.id]);
  expect(await found('q=7143')).toEqual([hers.id]);
  expect(await found('q=lumo&segment=completed')).toEqual([]);
  expect(await found(`q=lumo&customer_id=${rose.id}`)).toEqual([]);
});
