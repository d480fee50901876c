import { expect, test } from 'vitest';
import { TABLES } from '../db/tables';
import {
  addCustomer,
  addDoctor,
  addItem,
  addOrder,
  addPrescription,
  lineOf,
  orderBody,
} from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();
const merge = (client, stays, leaves) =>
  client.post(`/customers/${stays.id}/merge`, { from_id: leaves.id });
const addKin = (owner, { id }, name = 'Kin') =>
  owner.ok.post('/customers', { name, contact_id: id });

/** Gives a customer a row in every table that can name one. A new such table needs a line here. */
async function giveEverything(owner, customer) {
  const box = await addItem(owner, { category: 'contact_lens', days_of_wear: 30 });
  await addOrder(owner, { customer_id: customer.id, lines: [lineOf(box, 2)], deliver_now: true });
  await addPrescription(owner, customer);
  await addKin(owner, customer);
  await owner.ok.post('/quotes', await orderBody(owner, { customer_id: customer.id }));
  await owner.ok.post(`/customers/${customer.id}/contacts`, { about: 'eye_test' });
}

/** "table.column" for each cell of the database that holds this id, even inside JSON. */
async function cellsNaming({ id }) {
  const cells = [];
  for (const table of TABLES.filter((name) => name !== 'idempotency_keys')) {
    for (const row of await backend.database.db.selectFrom(table).selectAll().execute()) {
      const columns = Object.keys(row).filter((column) => String(row[column]).includes(id));
      cells.push(...columns.map((column) => `${table}.${column}`));
    }
  }
  return cells.sort();
}

test('a merge leaves no row behind, in any table that names a customer', async () => {
  const owner = await backend.openShop();
  const [stays, leaves] = [await addCustomer(owner), await addCustomer(owner)];
  await giveEverything(owner, leaves);
  const before = await cellsNaming(leaves);

  const tables = await backend.database.db.introspection.getTables();
  const declared = tables.flatMap(({ name, columns }) =>
    columns
      .filter((column) => /(customer|contact)_id$/.test(column.name))
      .map((column) => `${name}.${column.name}`),
  );
  expect(declared).toContain('orders.customer_id');
  expect(before).toEqual(expect.arrayContaining(declared));

  await merge(owner.ok, stays, leaves);
  expect(await cellsNaming(leaves)).toEqual([]);
  expect(await cellsNaming(stays)).toEqual(before);
});

test('orders, spend, debt and prescriptions add up, and invoices stay as they were', async () => {
  const owner = await backend.openShop();
  const [a, b] = [await addCustomer(owner), await addCustomer(owner, { name: 'Bea' })];
  await addOrder(owner, { customer_id: a.id, advance: { amount: 19800, method: 'cash' } });
  const lines = [{ description: 'Repair', qty: 1, unit_price: 4545 }];
  const unpaid = await addOrder(owner, { customer_id: b.id, lines });
  await addPrescription(owner, a, { date: '2020-01-15' });
  await addPrescription(owner, b, { date: '2023-01-15' });

  expect(await owner.ok.get(`/customers/${a.id}/merge?from_id=${b.id}`)).toMatchObject({
    moved: { orders: 1, prescriptions: 1, family: 0 },
    total_spent: 24800,
    balance_due: 5000,
  });
  expect(await merge(owner.ok, a, b)).toMatchObject({
    id: a.id,
    order_count: 2,
    total_spent: 24800,
    balance_due: 5000,
    eye_test_due: '2025-01-16',
  });
  expect((await owner.ok.get(`/customers/${a.id}/prescriptions`)).items).toHaveLength(2);
  expect(await owner.ok.get(`/orders/${unpaid.id}`)).toMatchObject({
    order_no: unpaid.order_no,
    customer_id: a.id,
    buyer: { name: 'Bea' },
  });
  expect((await owner.get(`/customers/${b.id}`)).status).toBe(404);
  expect((await merge(owner, a, b)).status).toBe(404);
});

test('blanks are filled, and what differs is kept in the notes, as the preview said', async () => {
  const owner = await backend.openShop();
  setClock('2026-03-02T12:00Z');
  const a = await addCustomer(owner, { name: 'José Paz', email: 'a@example.com', notes: 'One' });
  const b = await addCustomer(owner, {
    name: 'JOSE PAZ',
    phone: '202 555 0143',
    email: 'b@example.com',
    birth_date: '1980-02-01',
    notes: 'Two',
    do_not_contact: true,
  });
  await owner.ok.patch(`/customers/${a.id}`, { active: false });
  expect(await owner.ok.get(`/customers/${a.id}/merge?from_id=${b.id}`)).toMatchObject({
    filled: [{ field: 'birth_date', value: '1980-02-01' }],
    noted: [{ field: 'phone' }, { field: 'email', value: 'b@example.com' }],
  });
  expect(await merge(owner.ok, a, b)).toMatchObject({
    name: 'José Paz',
    phone: a.phone,
    email: 'a@example.com',
    birth_date: '1980-02-01',
    active: true,
    do_not_contact: true,
    notes: 'One\nTwo\nFrom a record merged on 2026-03-02: phone 202 555 0143; e-mail b@example.com',
  });
});

test('a family stays reachable, whichever of them is merged', async () => {
  const owner = await backend.openShop();
  const holder = await addCustomer(owner, { name: 'Mia', phone: '202 555 0143' });
  const [twin, child] = [await addKin(owner, holder, 'Mia'), await addKin(owner, holder, 'Sam')];
  expect(await merge(owner.ok, twin, holder)).toMatchObject({
    phone: '202 555 0143',
    contact_id: null,
    notes: null,
    family: [{ id: child.id, contact_id: twin.id }],
  });

  const moved = await addCustomer(owner, { name: 'Mia', phone: '202 555 0199' });
  await merge(owner.ok, moved, twin);
  const found = await owner.ok.get('/customers?q=5550199');
  expect(found.items.map(({ name }) => name)).toEqual(['Mia', 'Sam']);

  const grown = await addCustomer(owner, { name: 'Sam', phone: '202 555 0177' });
  expect(await merge(owner.ok, child, grown)).toMatchObject({
    phone: '202 555 0177',
    family: [],
    notes: expect.stringContaining('202 555 0199'),
  });
});

test('a merge with oneself or the walk-in customer, or one that would cut notes, is refused', async () => {
  const owner = await backend.openShop();
  const a = await addCustomer(owner, { notes: 'a'.repeat(2500) });
  const b = await addCustomer(owner, { notes: 'b'.repeat(2500) });
  expect((await merge(owner, a, a)).status).toBe(422);
  expect((await merge(owner, a, owner.shop)).status).toBe(409);
  expect((await merge(owner, owner.shop, a)).status).toBe(409);
  expect((await merge(owner, a, b)).body.code).toBe('merged_notes_too_long');
  expect((await owner.ok.get('/customers')).items).toHaveLength(2);
});

test('of two merges in opposite directions, one happens', async () => {
  const owner = await backend.openShop();
  const [a, b] = [await addCustomer(owner), await addCustomer(owner)];
  const answers = await Promise.all([merge(owner, a, b), merge(owner, b, a)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 404]);
});

test('namesakes are those with the name, and the same birth date or none', async () => {
  const owner = await backend.openShop();
  const born = await addCustomer(owner, { name: 'Zoë Park', birth_date: '1980-02-01' });
  const undated = await addCustomer(owner, { name: 'zoe  park' });
  await addCustomer(owner, { name: 'Zoe Parker' });
  const doctor = await addDoctor(owner, { name: 'Dr. Zoë Park' });
  const ids = async (path) => (await owner.ok.get(path)).items.map(({ id }) => id);
  const path = '/customers/namesakes?name=Zoe+Park';
  expect(await ids(path)).toEqual([born.id, undated.id]);
  expect(await ids(`${path}&birth_date=1980-02-01`)).toEqual([born.id, undated.id]);
  expect(await ids(`${path}&birth_date=1999-09-09`)).toEqual([undated.id]);
  expect(await ids('/doctors/namesakes?name=zoe+park')).toEqual([doctor.id]);
});
