import { expect, test } from 'vitest';
import { addCustomer, addItem, addOrder, upload } from '../testing/records';
import { beforeStep } from '../testing/steps';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite({ log: false });
const beforeWrite = (nth, meanwhile) => beforeStep(backend.database, nth, meanwhile);

const phoneOf = (index) => String(2_025_550_000 + index);
const rowsOf = (count, row) => Array.from({ length: count }, (_, index) => row(index)).join('\n');
const FILE = `Name,Phone,Date,R Sph\n${rowsOf(600, (at) => `P${at},${phoneOf(at)},2024-01-01,-1`)}`;
const countOf = async (owner, name) =>
  (await owner.ok.get(`/exports/${name}`)).trim().split('\n').length - 1;

test('a sale goes through between two steps, and the progress is told', async () => {
  const [owner, other] = [await backend.openShop(), await backend.openShop()];
  const seen = [];
  beforeWrite(2, async () => {
    await addOrder(owner);
    seen.push(await owner.ok.get('/imports/progress'), await other.ok.get('/imports/progress'));
  });
  expect((await upload(owner.ok, 'customers', FILE)).created).toBe(600);
  expect(seen).toEqual([
    { done: 250, rows: 600 },
    { done: 0, rows: 0 },
  ]);
});

test('an import that fails half-way is finished by running it again', async () => {
  const owner = await backend.openShop();
  beforeWrite(2, () => Promise.reject(new Error('The power went')));
  expect((await upload(owner, 'customers', FILE)).status).toBe(500);
  expect(await upload(owner.ok, 'customers', FILE)).toMatchObject({ created: 350, skipped: 250 });
  expect([await countOf(owner, 'customers'), await countOf(owner, 'prescriptions')]).toEqual([
    600, 600,
  ]);
});

test('a customer whom the counter adds meanwhile is met, and the counts stay right', async () => {
  const owner = await backend.openShop();
  beforeWrite(2, () => addCustomer(owner, { name: 'P300', phone: phoneOf(300) }));
  const result = await upload(owner.ok, 'customers', FILE);
  expect(result).toMatchObject({ created: 599, updated: 1, skipped: 0, remarks: [{ row: 302 }] });
  expect([await countOf(owner, 'customers'), await countOf(owner, 'prescriptions')]).toEqual([
    600, 600,
  ]);
});

test('an item that is renamed meanwhile keeps its new name, and is found by it', async () => {
  const owner = await backend.openShop();
  const { id } = await addItem(owner, { sku: 'A1' });
  beforeWrite(1, () => owner.ok.patch(`/inventory-items/${id}`, { name: 'Zebra' }));
  const result = await upload(owner.ok, 'items', 'SKU,Brand\nA1,Acme\n', { update: true });
  expect(result).toMatchObject({ updated: 1, changes: [{ name: 'Zebra' }] });
  expect((await owner.ok.get('/inventory-items?q=zebra+acme')).items).toHaveLength(1);
});

test('a shop’s imports take turns, and only a few may wait', async () => {
  const owner = await backend.openShop();
  let others;
  beforeWrite(1, () => {
    others = [1, 2, 3].map(() => upload(owner, 'customers', FILE));
    return Promise.race(others);
  });
  expect((await upload(owner.ok, 'customers', FILE)).created).toBe(600);
  const outcomes = (await Promise.all(others)).map(({ body }) => body.code ?? body.skipped);
  expect(outcomes.sort()).toEqual([600, 600, 'import_under_way']);
});

test('a repeated key gets the first answer, and changes nothing', async () => {
  const owner = await backend.openShop();
  const { id } = await addItem(owner, { sku: 'A1' });
  const headers = { 'content-type': 'text/csv', 'idempotency-key': 'once' };
  const send = (price) =>
    owner.post('/imports/items?update=true', `SKU,Price\nA1,${price}`, headers);
  const first = await send(5);
  await owner.ok.patch(`/inventory-items/${id}`, { price: 700 });
  expect((await send(5)).body).toEqual(first.body);
  expect((await send(6)).body.code).toBe('idempotency_mismatch');
  expect((await owner.ok.get(`/inventory-items/${id}`)).price).toBe(700);
});

test('the first errors and remarks are listed, and the rest counted', async () => {
  const file = `Name,Phone,Gender\n${rowsOf(1000, (at) => `P${at},${at % 2 ? phoneOf(at) : 'x'},1`)}\nKin,${phoneOf(1)},`;
  const result = await upload((await backend.openShop()).ok, 'customers', file, { dry_run: true });
  expect([result.failed, result.errors.length, result.remark_count]).toEqual([500, 200, 501]);
  expect([result.remarks.length, result.remarks.at(-1).row]).toEqual([51, 1002]);
});

test('a million empty rows at the end are no rows', async () => {
  const file = `Name,Phone,\nAna,2025550143,\n${',,\r\n'.repeat(1_000_000)}`;
  expect((await upload((await backend.openShop()).ok, 'customers', file)).created).toBe(1);
});
