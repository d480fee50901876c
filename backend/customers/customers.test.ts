import { expect, test } from 'vitest';
import { addCustomer, addOrder, addPrescription, moveOrder } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();
const names = async (client, query = '') =>
  (await client.ok.get(`/customers?${query}`)).items.map(({ name }) => name);
const search = (client, text) => names(client, `q=${encodeURIComponent(text)}`);

test.each([
  [
    'US',
    '(202) 555-0143',
    ['2025550143', '+1 202 555 0143', '1-202-555-0143', '011 1 202 555 0143'],
  ],
  [
    'GB',
    '+44 20 7946 0958',
    ['020 7946 0958', '2079460958', '0044 20 7946 0958', '+44 (0)20 7946 0958'],
  ],
  ['GB', '07700 900123', ['+447700900123', '7700 900123']],
  ['GB', '+44 7700 900123', ['07700 900123']],
  ['IN', '98765 43210', ['09876543210', '+91 98765-43210', '९८७६५४३२१०']],
  ['ES', '+1 202 555 0143', ['001 202 555 0143']],
  ['US', 'ext. 12-34', ['1234']],
])('in %s, %s is found and is a duplicate in any spelling', async (country, phone, spellings) => {
  const owner = await backend.openShop({ country });
  const { id } = await addCustomer(owner, { name: 'Ann', phone });
  for (const spelling of spellings) {
    expect(await search(owner, spelling), spelling).toEqual(['Ann']);
    expect(await owner.post('/customers', { name: 'Bo', phone: spelling }), spelling).toMatchObject(
      {
        status: 409,
        body: { code: 'duplicate_phone', details: { existing_id: id } },
      },
    );
  }
});

test('search ignores case, accents, apostrophes and word order, and the list pages from A to Z', async () => {
  const owner = await backend.openShop();
  const all = ['100% Optics', 'Łukasz Weiß', 'Nora O’Brien', 'Óscar Sørensen', 'paul_b'];
  for (const [at, name] of [...all.entries()].reverse())
    await addCustomer(owner, { name, phone: `(202) 555-77${at}9` });
  const searches = {
    'sorensen OSCAR': 3,
    'weiss luk': 1,
    "o'brien": 2,
    obrien: 2,
    '%': 0,
    _: 4,
    '55-772': 2,
    'nora 555-77': 2,
  };
  for (const [text, at] of Object.entries(searches))
    expect(await search(owner, text), text).toEqual([all[at]]);
  expect(await search(owner, 'nobody')).toEqual([]);

  const { next_cursor } = await owner.ok.get('/customers?limit=2');
  expect(await names(owner, 'limit=2')).toEqual(all.slice(0, 2));
  expect(await names(owner, `cursor=${next_cursor}`)).toEqual(all.slice(2));
});

test('of several tills that save one phone at once, one wins and the others are told who', async () => {
  const owner = await backend.openShop();
  const replies = await Promise.all(
    [...'abcdef'].map((name) => owner.post('/customers', { name, phone: '202 555 0143' })),
  );
  const [winner, ...others] = replies.sort((one, other) => one.status - other.status);
  expect(others.map(({ body }) => body.details?.existing_id)).toEqual(
    Array(5).fill(winner.body.id),
  );
});

test('a family member shows their contact’s phone, follows it, and can take their own', async () => {
  const owner = await backend.openShop();
  const mother = await addCustomer(owner, { name: 'Mia', phone: '202 555 0143' });
  const son = await owner.ok.post('/customers', { name: 'Sam', contact_id: mother.id });
  const sister = await owner.ok.post('/customers', { name: 'Zoe', contact_id: son.id });
  expect(sister).toMatchObject({
    phone: '202 555 0143',
    contact_id: mother.id,
    family: [{ name: 'Mia' }, { name: 'Sam' }],
  });

  await owner.ok.patch(`/customers/${mother.id}`, { phone: '202 555 0199' });
  expect(await search(owner, '0199')).toEqual(['Mia', 'Sam', 'Zoe']);
  expect(await search(owner, '0143')).toEqual([]);
  const asRead = await owner.ok.get(`/customers/${son.id}`);
  expect(await owner.ok.patch(`/customers/${son.id}`, { ...asRead, name: 'Samuel' })).toMatchObject(
    { contact_id: mother.id },
  );

  const other = await addCustomer(owner);
  expect((await owner.delete(`/customers/${mother.id}`)).body.code).toBe('has_family');
  expect((await owner.patch(`/customers/${mother.id}`, { contact_id: other.id })).body.code).toBe(
    'has_family',
  );
  expect((await owner.patch(`/customers/${mother.id}`, { contact_id: son.id })).status).toBe(422);
  expect(
    (await owner.patch(`/customers/${son.id}`, { contact_id: null })).body.fields,
  ).toHaveProperty('phone');
  expect((await owner.patch(`/customers/${son.id}`, { phone: other.phone })).body.code).toBe(
    'duplicate_phone',
  );
  expect(await owner.ok.patch(`/customers/${son.id}`, { phone: '202 555 0111' })).toMatchObject({
    contact_id: null,
    family: [],
  });
});

test.each([
  [{ name: ' ' }, 'name'],
  [{ name: 'a\0' }, 'name'],
  [{ phone: null }, 'phone'],
  [{ phone: 'none' }, 'phone'],
  [{ contact_id: 'x' }, 'phone'],
  [{ email: 'ann@' }, 'email'],
  [{ birth_date: '2023-02-29' }, 'birth_date'],
  [{ birth_date: '2199-01-01' }, 'birth_date'],
])('%j is refused at %s', async (fields, field) => {
  const owner = await backend.openShop();
  const { status, body } = await owner.post('/customers', {
    name: 'Ann',
    phone: '202 555 0143',
    ...fields,
  });
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});

test('a customer with orders is deactivated and keeps their debt; one without is deleted', async () => {
  const owner = await backend.openShop();
  const [buyer, browser] = [await addCustomer(owner, { notes: 'Kept' }), await addCustomer(owner)];
  await addPrescription(owner, browser);
  await addOrder(owner, { customer_id: buyer.id, advance: { amount: 5000, method: 'cash' } });
  await moveOrder(owner, await addOrder(owner, { customer_id: buyer.id }), 'cancelled');

  expect((await owner.delete(`/customers/${browser.id}`)).status).toBe(204);
  expect(await owner.delete(`/customers/${buyer.id}`)).toMatchObject({
    status: 409,
    body: { code: 'has_orders' },
  });
  expect(await owner.ok.patch(`/customers/${buyer.id}`, { active: false })).toMatchObject({
    notes: 'Kept',
    order_count: 1,
    total_spent: 19800,
    balance_due: 14800,
  });
  expect(await names(owner)).toEqual([]);
  expect(await names(owner, 'inactive=true')).toEqual([buyer.name]);
  expect((await owner.ok.get('/payments/outstanding')).items).toHaveLength(1);
});

test('being due for an eye test follows the newest prescription', async () => {
  const owner = await backend.openShop();
  setClock('2026-06-15T12:00Z');
  const [old, expired, edge] = await Promise.all(
    ['Old', 'Expired', 'Edge', 'Never'].map((name) => addCustomer(owner, { name })),
  );
  await addPrescription(owner, old, { date: '2024-06-14' });
  await addPrescription(owner, expired, { date: '2026-01-01', expires_on: '2026-06-14' });
  await addPrescription(owner, edge, { date: '2024-06-15' });
  await addPrescription(owner, edge, { date: '2020-01-01' });
  expect(await names(owner, 'eye_test_due=true')).toEqual(['Expired', 'Old']);

  const fresh = await addPrescription(owner, old, { date: '2026-06-15' });
  expect(await names(owner, 'eye_test_due=true')).toEqual(['Expired']);
  await owner.ok.delete(`/prescriptions/${fresh.id}`);
  expect(await names(owner, 'eye_test_due=true')).toEqual(['Expired', 'Old']);
});

test('phones are read again when the shop’s country changes, unless two would become one', async () => {
  const owner = await backend.openShop({ country: 'US' });
  const ann = await addCustomer(owner, { name: 'Ann', phone: '020 7946 0958' });
  await owner.ok.post('/customers', { name: 'Son', contact_id: ann.id });
  const twin = await addCustomer(owner, { phone: '+44 20 7946 0958' });
  expect((await owner.patch('/shops/current', { country: 'GB' })).body.code).toBe(
    'phones_would_clash',
  );

  await owner.ok.delete(`/customers/${twin.id}`);
  await owner.ok.patch('/shops/current', { country: 'GB' });
  expect(await search(owner, '+44 20 7946')).toEqual(['Ann', 'Son']);
  expect((await owner.post('/customers', { name: 'Bo', phone: twin.phone })).status).toBe(409);
});

test('another shop’s customer is not found, and their phone is free', async () => {
  const [owner, stranger] = [await backend.openShop(), await backend.openShop()];
  const { id, phone } = await addCustomer(owner);
  const path = `/customers/${id}`;
  const replies = [
    await stranger.get(path),
    await stranger.patch(path, {}),
    await stranger.delete(path),
    await stranger.post('/customers', { name: 'Bo', contact_id: id }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(await names(stranger)).toEqual([]);
  expect((await stranger.post('/customers', { name: 'Bo', phone })).status).toBe(201);
});
