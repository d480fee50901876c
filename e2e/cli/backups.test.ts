import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addDays, dayIn } from '@optical-shop/domain/days';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createPostgresDatabase, ENGINES } from '../../backend/testing/postgres';
import { addCustomer } from '../../backend/testing/records';
import { signInToApi } from '../support/api';
import { credentialsIn, runCli, startServer, tempFolder } from '../support/program';

async function sampleShop(orders = 20) {
  const dataDir = tempFolder();
  const cli = (...args) => runCli([...args, '--data', dataDir]);
  const credentials = credentialsIn((await cli('demo', '--orders', String(orders))).stdout);
  async function open(env = {}) {
    const server = await startServer({ dataDir, env });
    onTestFinished(() => void server.stop('SIGKILL'));
    return { server, owner: await signInToApi(server.url, credentials) };
  }
  return { dataDir, file: join(dataDir, 'shop.sqlite'), cli, open };
}

async function fourReports(owner) {
  const to = addDays(dayIn('UTC'), 2);
  const range = `from=${addDays(to, -1900)}&to=${to}`;
  const paths = ['sales', 'inventory', 'doctors', 'customers'].flatMap((name) => [
    `/reports/${name}?${range}`,
    `/reports/${name}?${range}&format=csv`,
  ]);
  return Promise.all(paths.map((path) => owner.ok.get(path)));
}

function inFile(file, statement) {
  const database = new Sqlite(file);
  database.exec(statement).close();
}

const refusal = (words) => ({ code: 1, stderr: expect.stringContaining(words) });
const newFile = () => join(tempFolder(), 'backup.sqlite');

test('a backup taken during writes restores to the four reports of one moment', async () => {
  const shop = await sampleShop(1500);
  const { server, owner } = await shop.open();
  const order = { customer_id: (await addCustomer(owner)).id, due_date: '2030-01-15' };
  const sell = (price) =>
    owner.ok.post('/orders', {
      ...order,
      lines: [{ description: 'Fitting', qty: 1, unit_price: price }],
      advance: { amount: price, method: 'cash' },
    });

  // Every state that the shop passes through, by the number of its newest order.
  const states = new Map([[(await sell(100)).order_no, await fourReports(owner)]]);
  const backup = newFile();
  let outcome;
  void shop.cli('backup', backup).then((result) => (outcome = result));
  while (!outcome) states.set((await sell(100)).order_no, await fourReports(owner));
  expect(outcome.code).toBe(0);
  const unsaved = await sell(500);

  expect(await shop.cli('restore', backup)).toMatchObject(refusal('Stop it first'));
  await server.stop('SIGKILL');
  const { stdout } = await shop.cli('restore', backup);
  const restored = await shop.open();
  const [newest] = (await restored.owner.ok.get('/orders?limit=1')).items;
  expect(await fourReports(restored.owner)).toEqual(states.get(newest.order_no));
  expect((await restored.owner.get(`/orders/${unsaved.id}`)).status).toBe(404);

  await restored.server.stop();
  await shop.cli('restore', /kept as (.+)/.exec(stdout)[1]);
  expect((await (await shop.open()).owner.get(`/orders/${unsaved.id}`)).status).toBe(200);
});

test('a restored shop finds its customers, also after some were deleted', async () => {
  const shop = await sampleShop();
  const { server, owner } = await shop.open();
  const [gone, kept] = [await addCustomer(owner), await addCustomer(owner, { name: 'Quill' })];
  await owner.ok.delete(`/customers/${gone.id}`);
  await server.stop();
  const backup = newFile();
  await shop.cli('backup', backup);
  await shop.cli('restore', backup);
  const { items } = await (await shop.open()).owner.ok.get('/customers?q=quill');
  expect(items).toMatchObject([{ id: kept.id }]);
});

test('restore refuses what is not a sound backup, and changes nothing', async () => {
  const shop = await sampleShop();
  const before = readFileSync(shop.file);
  const half = before.length / 2;
  const makers = [
    [(file) => writeFileSync(file, 'a letter'.repeat(99)), 'not a usable backup'],
    [(file) => writeFileSync(file, before.subarray(0, half)), 'not a usable backup'],
    [(file) => writeFileSync(file, Buffer.from(before).fill(7, half)), 'not a usable backup'],
    [(file) => writeFileSync(file, ''), 'holds no optical shop'],
    [(file) => inFile(file, 'create table recipes (name)'), 'holds no optical shop'],
    [() => {}, 'There is no file'],
  ];
  for (const [make, words] of makers) {
    const file = newFile();
    make(file);
    expect(await shop.cli('restore', file)).toMatchObject(refusal(words));
  }
  expect(readFileSync(shop.file).equals(before)).toBe(true);
});

test('a ruined database is named at start, and a backup takes its place', async () => {
  const shop = await sampleShop();
  const backup = newFile();
  await shop.cli('backup', backup);
  expect(await shop.cli('backup', backup)).toMatchObject(refusal('exists already'));
  writeFileSync(shop.file, 'ruined'.repeat(999));
  expect(await shop.cli('serve', '--port', '0')).toMatchObject(refusal('could not be opened'));
  expect((await shop.cli('restore', backup)).code).toBe(0);
  expect((await (await shop.open()).owner.ok.get('/orders')).items).toHaveLength(20);
});

test('an emptied database that has backups is not taken for a new shop', async () => {
  const shop = await sampleShop();
  const backup = join(shop.dataDir, 'backups', 'daily-2020-01-01T00-00-00.000Z.sqlite');
  await shop.cli('backup', backup);
  writeFileSync(shop.file, '');
  expect(await shop.cli('serve', '--port', '0')).toMatchObject(refusal(`restore "${backup}"`));
  await shop.cli('restore', backup);
  expect((await (await shop.open()).owner.ok.get('/orders')).items).toHaveLength(20);
});

test('a mistyped --data is named', async () => {
  const { file } = await sampleShop();
  expect(await runCli(['tickets', '--data', tempFolder()])).toMatchObject(refusal('no database'));
  expect(await runCli(['serve', '--data', file])).toMatchObject(refusal('is a file'));
});

test('a database or a backup from a newer release is refused', async () => {
  const shop = await sampleShop();
  inFile(shop.file, "insert into kysely_migration values ('9999', '2999-01-01')");
  expect(await shop.cli('serve', '--port', '0')).toMatchObject(refusal('newer release'));
  const elsewhere = ['restore', shop.file, '--data', tempFolder()];
  expect(await runCli(elsewhere)).toMatchObject(refusal('newer release'));
});

test('an overdue daily backup is made at start, and the last 14 are kept', async () => {
  const shop = await sampleShop();
  const BACKUP_DIR = tempFolder();
  const dated = (daysAgo) => `daily-${addDays(dayIn('UTC'), -daysAgo)}T00-00-00.000Z.sqlite`;
  const others = ['before-migration-0001-2020-01-01T00-00-00.000Z.sqlite', 'notes.txt'];
  const old = Array.from({ length: 15 }, (_, index) => dated(3 + index));
  for (const name of [...old, ...others]) writeFileSync(join(BACKUP_DIR, name), '');

  const { server } = await shop.open({ BACKUP_DIR });
  expect(server.output()).toContain(`${BACKUP_DIR}; the newest is 3 days old`);
  await expect.poll(server.output).toContain('Backup saved');
  await server.stop();
  const made = /Backup saved as .*(daily-.+)/.exec(server.output())[1];
  const kept = [made, ...old.slice(0, 13), ...others].sort();
  expect(readdirSync(BACKUP_DIR).sort()).toEqual(kept);
  expect((await shop.cli('restore', join(BACKUP_DIR, made))).code).toBe(0);

  const again = (await shop.open({ BACKUP_DIR })).server;
  await again.stop();
  expect(again.output()).toContain('under an hour old');
  expect(readdirSync(BACKUP_DIR).sort()).toEqual(kept);
});

test('a backup folder that cannot be written is reported, and the shop carries on', async () => {
  const shop = await sampleShop();
  const { server, owner } = await shop.open({ BACKUP_DIR: shop.file });
  await expect.poll(server.output).toContain('The daily backup was not made');
  expect((await owner.get('/orders')).status).toBe(200);
});

test('a copy is kept from before a migration', async () => {
  const dataDir = tempFolder();
  inFile(join(dataDir, 'shop.sqlite'), 'create table from_before (name)');
  const server = await startServer({ dataDir });
  await server.stop();
  const copy = new Sqlite(/kept as (.+before-migration.+)/.exec(server.output())[1]);
  expect(copy.prepare('select name from sqlite_schema').pluck().all()).toEqual(['from_before']);
  copy.close();
});

describe.runIf(ENGINES.includes('postgres'))('move-to-postgres', () => {
  test('gives the same four reports, and a shop that goes on selling', async () => {
    const { url, drop } = await createPostgresDatabase();
    onTestFinished(drop);
    const shop = await sampleShop(1500);
    const { server, owner } = await shop.open();
    const reports = await fourReports(owner);
    expect(await shop.cli('move-to-postgres', url)).toMatchObject(refusal('Stop it first'));
    await server.stop();

    expect((await shop.cli('move-to-postgres', url)).stdout).toContain('1500 orders');
    expect(await shop.cli('move-to-postgres', url)).toMatchObject(refusal('not empty'));
    expect(existsSync(shop.file)).toBe(true);

    const moved = (await shop.open({ DATABASE_URL: url })).owner;
    expect(await fourReports(moved)).toEqual(reports);
    const order = await moved.ok.post('/orders', {
      customer_id: (await addCustomer(moved)).id,
      due_date: '2030-01-15',
      lines: [{ description: 'Fitting', qty: 1, unit_price: 100 }],
    });
    expect(order.order_no).toBe('INV-001501');
  });
});
