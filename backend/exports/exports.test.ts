import { parse } from 'csv-parse/sync';
import { expect, onTestFinished, test, vi } from 'vitest';
import { CSV_BATCH } from '../http/csv';
import { addItem, addOrder, addWalkIn, lineOf, upload } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite({ log: false });
const tableOf = async (owner, name) =>
  parse(await owner.ok.get(`/exports/${name}`), { bom: true, columns: true });

test('orders, their lines and payments take a range, and keep walk-in sales', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner, { sku: 'F1' });
  const { day } = await addOrder(owner, {
    lines: [lineOf(item, 2, { discount: 1000 })],
    advance: { amount: 5000, method: 'card' },
  });
  await addWalkIn(owner);
  expect(await tableOf(owner, 'order-lines')).toMatchObject([
    {
      sku: 'F1',
      qty: '2',
      unit_price: '100.00',
      discount: '10.00',
      net: '190.00',
      tax: '19.00',
      unit_cost: '40.00',
    },
    { order_no: 'INV-000002', sku: '', description: 'Cleaning spray', line_total: '20.00' },
  ]);
  for (const name of ['orders', 'order-lines', 'payments']) {
    const ranges = ['', `from=${day}&to=2150-01-01`, 'to=2001-01-01', 'from=2150-01-01'];
    const tables = await Promise.all(ranges.map((range) => tableOf(owner, `${name}?${range}`)));
    expect(tables.map(({ length }) => length)).toEqual([2, 2, 0, 0]);
    expect((await owner.get(`/exports/${name}?from=2020-01-02&to=2020-01-01`)).status).toBe(422);
  }
  expect(await tableOf(owner, 'customers')).toHaveLength(1);
});

async function manyItems() {
  const owner = await backend.openShop();
  const rows = Array.from({ length: 2000 }, (_, index) => `Frame ${index},1`);
  await upload(owner.ok, 'items', ['Name,Price', ...rows].join('\n'));
  return owner;
}

/** Lets the next export read 600 rows, and then runs `midway`. Answers how it went. */
function interrupt(midway) {
  const { longSnapshot } = backend.database;
  const watched = { rows: 0, ended: undefined };
  const transformResult = async ({ result }) => {
    if (watched.rows < 600 && watched.rows + result.rows.length >= 600) await midway();
    watched.rows += result.rows.length;
    return result;
  };
  const plugin = { transformQuery: ({ node }) => node, transformResult };
  const spy = vi.spyOn(backend.database, 'longSnapshot').mockImplementationOnce((work) => {
    return (watched.ended = longSnapshot((db) => work(db.withPlugin(plugin))));
  });
  onTestFinished(() => spy.mockRestore());
  return watched;
}

async function download(owner, signal) {
  const { server } = backend;
  if (!server.server.listening) await server.listen({ host: '127.0.0.1', port: 0 });
  const headers = { authorization: `Bearer ${owner.token()}` };
  return fetch(`${server.listeningOrigin}/exports/items`, { headers, signal });
}

test('an export is sent while it is read, and stops when its reader leaves', async () => {
  const owner = await manyItems();
  const left = new Promise((resolve) =>
    backend.server.server.once('request', (_, response) => response.once('close', resolve)),
  );
  const watched = interrupt(() => left);
  const reader = new AbortController();
  expect((await download(owner, reader.signal)).status).toBe(200);
  reader.abort();
  await expect(watched.ended).rejects.toThrow();
  expect(watched.rows).toBeLessThan(600 + CSV_BATCH);
  expect(await tableOf(owner, 'items')).toHaveLength(2000);
});

test('an export that fails midway is broken off, and never passes for whole', async () => {
  const owner = await manyItems();
  let fail;
  const failure = new Promise((resolve) => (fail = resolve));
  interrupt(() => failure.then(() => Promise.reject(new Error('The cable was cut'))));
  const answer = await download(owner);
  fail();
  await expect(answer.text()).rejects.toThrow();
});
