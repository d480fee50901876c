import { lensSupply } from '@optical-shop/domain/recalls';
import { expect, test, vi } from 'vitest';
import {
  addCustomer,
  addItem,
  addOrder,
  addPrescription,
  giveBack,
  lineOf,
  moveOrder,
  upload,
} from '../testing/records';
import { beforeStep } from '../testing/steps';
import { backendForSuite, setClock } from '../testing/suite';
import { followAllChangedLenses } from './changed-lenses';

const backend = backendForSuite({ log: false });
const on = (day) => setClock(`${day}T15:00Z`);
const due = async (owner, kind) =>
  (await owner.ok.get(`/recalls?kind=${kind}`)).items.map((row) => `${row.name} ${row.due_on}`);
const contact = (owner, { id }, about) =>
  owner.ok.post(`/customers/${id}/contacts`, { about, note: 'Rang' });

test.each([
  ['untagged boxes are split', [[null, 2, 90]], '2026-04-01', '2026-03-18'],
  [
    'the first eye counts',
    [
      ['right', 2, 90],
      ['left', 1, 90],
    ],
    '2026-04-01',
    '2026-03-18',
  ],
  ['one eye alone', [['left', 1, 90]], '2026-04-01', '2026-03-18'],
  [
    'tagged and untagged add up',
    [
      ['right', 1, 30],
      [null, 2, 60],
    ],
    '2026-03-02',
    '2026-02-16',
  ],
  ['never before half is used', [[null, 1, 30]], '2026-01-16', '2026-01-09'],
])('a lens supply: %s', (_, lines, runs_out_on, due_on) => {
  const boxes = lines.map(([eye, boxes, days_of_wear]) => ({ eye, boxes, days_of_wear }));
  expect(lensSupply('2026-01-01', boxes)).toEqual({ runs_out_on, due_on });
});

test('eye tests come longest due first, and a contact holds one back for 30 days', async () => {
  const owner = await backend.openShop();
  on('2026-03-01');
  const people = {};
  for (const [name, date] of [
    ['Ann', '2023-05-01'],
    ['Zed', '2021-05-01'],
    ['New', '2025-05-01'],
  ]) {
    people[name] = await addCustomer(owner, { name });
    await addPrescription(owner, people[name], { date });
  }
  const both = ['Zed 2023-05-02', 'Ann 2025-05-02'];
  expect(await due(owner, 'eye_test')).toEqual(both);
  const first = await owner.ok.get('/recalls?kind=eye_test&limit=1');
  const second = await owner.ok.get(`/recalls?kind=eye_test&cursor=${first.next_cursor}`);
  expect(second.items).toMatchObject([{ customer_id: people.Ann.id, phone: people.Ann.phone }]);

  await contact(owner, people.Ann, 'contact_lenses');
  const slip = await contact(owner, people.Ann, 'eye_test');
  await owner.ok.delete(`/contacts/${slip.id}`);
  await contact(owner, people.Zed, 'eye_test');
  on('2026-03-30');
  expect(await due(owner, 'eye_test')).toEqual([both[1]]);
  on('2026-03-31');
  expect((await owner.ok.get('/recalls?kind=eye_test')).items).toMatchObject([
    { name: 'Zed', last_contact_on: '2026-03-01' },
    { name: 'Ann', last_contact_on: null },
  ]);
  expect((await owner.ok.get(`/customers/${people.Zed.id}/contacts`)).items).toMatchObject([
    { about: 'eye_test', note: 'Rang', day: '2026-03-01' },
  ]);

  await owner.ok.patch(`/customers/${people.Zed.id}`, { do_not_contact: true });
  await owner.ok.patch(`/customers/${people.Zed.id}`, { notes: 'Moved away' });
  await owner.ok.patch(`/customers/${people.Ann.id}`, { active: false });
  expect(await due(owner, 'eye_test')).toEqual([]);
  await owner.ok.delete(`/customers/${people.Zed.id}`);
});

test('lenses follow the newest delivered order, its returns, open orders and the box', async () => {
  const owner = await backend.openShop();
  on('2026-01-01');
  const customer = await addCustomer(owner, { name: 'Lea' });
  const box = await addItem(owner, { category: 'contact_lens', quantity: 50 });
  const buy = (qty, rest = {}) =>
    addOrder(owner, { customer_id: customer.id, lines: [lineOf(box, qty)], ...rest });
  const first = await buy(4, { deliver_now: true });
  on('2026-02-15');
  expect(await due(owner, 'contact_lenses')).toEqual([]);
  await owner.ok.patch(`/inventory-items/${box.id}`, { days_of_wear: 30 });
  expect(await due(owner, 'contact_lenses')).toEqual([]);
  await giveBack(owner.ok, first, { qty: 2 });
  expect(await due(owner, 'contact_lenses')).toEqual(['Lea 2026-01-17']);

  const open = await buy(2);
  expect(await due(owner, 'contact_lenses')).toEqual([]);
  await moveOrder(owner.ok, open, 'cancelled');
  expect(await due(owner, 'contact_lenses')).toEqual(['Lea 2026-01-17']);

  const next = await buy(2);
  on('2026-02-20');
  await moveOrder(owner.ok, next, 'ready');
  await moveOrder(owner.ok, next, 'delivered');
  on('2026-03-07');
  expect(await due(owner, 'contact_lenses')).toEqual([]);
  on('2026-03-08');
  expect((await owner.ok.get('/recalls?kind=contact_lenses')).items).toMatchObject([
    { due_on: '2026-03-08', runs_out_on: '2026-03-22', order_no: next.order_no },
  ]);
  await giveBack(owner.ok, next, { qty: 2 });
  expect(await due(owner, 'contact_lenses')).toEqual(['Lea 2026-01-17']);

  await owner.ok.patch(`/customers/${customer.id}`, { do_not_contact: true });
  expect(await due(owner, 'contact_lenses')).toEqual([]);
  await owner.ok.patch(`/customers/${customer.id}`, { do_not_contact: false });
  on('2027-01-17');
  expect(await due(owner, 'contact_lenses')).toHaveLength(1);
  on('2027-01-18');
  expect(await due(owner, 'contact_lenses')).toEqual([]);
});

test('glasses wait a week, and a reminder from the order or from the list is the same', async () => {
  const owner = await backend.openShop();
  on('2026-03-01');
  const customer = await addCustomer(owner, { name: 'Tom', do_not_contact: true });
  const order = await addOrder(owner, { customer_id: customer.id });
  await moveOrder(owner.ok, order, 'ready');
  await owner.ok.post(`/orders/${order.id}/told`, {});
  on('2026-03-07');
  expect(await due(owner, 'uncollected')).toEqual([]);
  on('2026-03-08');
  expect(await due(owner, 'uncollected')).toEqual(['Tom 2026-03-08']);

  const { id } = await contact(owner, customer, 'uncollected');
  expect(await due(owner, 'uncollected')).toEqual([]);
  expect((await owner.ok.get(`/orders/${order.id}`)).history.at(-1)).toMatchObject({
    kind: 'told',
    note: 'Rang',
  });
  expect((await owner.delete(`/contacts/${id}`)).status).toBe(409);
  on('2026-04-07');
  expect(await due(owner, 'uncollected')).toEqual(['Tom 2026-03-08']);
  await owner.ok.post(`/orders/${order.id}/told`, {});
  expect(await due(owner, 'uncollected')).toEqual([]);
  on('2026-06-01');
  await moveOrder(owner.ok, order, 'delivered');
  expect(await due(owner, 'uncollected')).toEqual([]);
});

test('a price list that changes days of wear or the category moves the recall', async () => {
  const owner = await backend.openShop();
  on('2026-01-01');
  const customer = await addCustomer(owner, { name: 'Lea' });
  const box = await addItem(owner, { sku: 'CL1', category: 'contact_lens', quantity: 50 });
  await addOrder(owner, { customer_id: customer.id, lines: [lineOf(box, 2)], deliver_now: true });
  on('2026-02-15');
  await upload(owner.ok, 'items', 'sku,days_of_wear\nCL1,30\n', { update: true });
  expect(await due(owner, 'contact_lenses')).toEqual(['Lea 2026-01-17']);

  // Cut off between the item and its buyers, and run again.
  const send = () => upload(owner, 'items', 'sku,category\nCL1,frame\n', { update: true });
  beforeStep(backend.database, 2, () => Promise.reject(new Error('The power went')));
  expect((await send()).status).toBe(500);
  expect((await send()).body.skipped).toBe(1);
  expect(await due(owner, 'contact_lenses')).toEqual([]);
});

test('an edit of a lens that is cut off among its wearers is finished by a save, or by the chores', async () => {
  const owner = await backend.openShop();
  on('2026-01-01');
  const box = await addItem(owner, { category: 'contact_lens', quantity: 50 });
  for (let wearer = 0; wearer < 30; wearer++)
    await addOrder(owner, { lines: [lineOf(box)], deliver_now: true });
  on('2026-02-15');
  const save = (days_of_wear) => owner.patch(`/inventory-items/${box.id}`, { days_of_wear });
  const recalled = async () => (await due(owner, 'contact_lenses')).length;
  const cut = () => beforeStep(backend.database, 2, () => Promise.reject(new Error('Cut')));

  cut();
  expect([(await save(30)).status, await recalled()]).toEqual([500, 10]);
  expect([(await save(30)).status, await recalled()]).toEqual([200, 30]);
  vi.restoreAllMocks();
  cut();
  expect([(await save(null)).status, await recalled()]).toEqual([500, 20]);
  await followAllChangedLenses(backend.database);
  expect(await recalled()).toBe(0);
});
