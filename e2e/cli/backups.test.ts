import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addDays, dayIn } from '@optical-shop/domain/days';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createPostgresDatabase, ENGINES } from '../../backend/testing/postgres';
import { addCustomer, addOrder } from '../../backend/testing/records';
import { runCli, startServer, tempFolder } from '../support/program';
import { inFile, newFile, refusal, sampleShop } from './sample-shop';

async function fourReports(owner) {
  const to = addDays(dayIn('UTC'), 2);
  const range = `from=${addDays(to, -1900)}&to=${to}`;
  const paths = ['sales', 'inventory', 'doctors', 'customers'].flatMap((name) => [
    `/reports/${name}?${range}`,
    `/reports/${name}?${range}&format=csv`,
  ]);
  return Promise.all(paths.map((path) => owner.ok.get(path)));
}

test('a file rebuilt from its columns, as by a dump, gives the same reports and searches', async () => {
  const shop = await sampleShop(200);
  async function answers() {
    const { server, owner } = await shop.open();
    const [{ name }] = (await owner.ok.get('/customers?limit=1')).items;
    const found = await owner.ok.get(`/customers?q=${encodeURIComponent(name)}`);
    const all = [await fourReports(owner), found];
    await server.stop();
    return all;
  }
  const before = await answers();
  // In another order, so that a rowid that is not among the columns changes.
  for (const table of ['customers', 'doctors', 'inventory_items']) {
    const file = new Sqlite(shop.file);
    const triggers = file
      .prepare(`select name, sql from sqlite_schema where type = 'trigger' and tbl_name = ?`)
      .all(table);
    file.exec(`
      pragma foreign_keys = off;
      ${triggers.map(({ name }) => `drop trigger ${name};`).join('')}
      create temp table dumped as select * from ${table};
      delete from ${table};
      insert into ${table} select * from dumped order by sort_key desc;
      ${triggers.map(({ sql }) => `${sql};`).join('')}`);
    file.close();
  }
  expect(before[1].items).not.toEqual([]);
  expect(await answers()).toEqual(before);
});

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
    const other = await sampleShop();
    expect(await other.cli('move-to-postgres', url)).toMatchObject(refusal('not empty'));
    expect((await other.cli('tickets')).code).toBe(0);

    const moved = (await shop.open({ DATABASE_URL: url })).owner;
    expect(await fourReports(moved)).toEqual(reports);
    const order = await moved.ok.post('/orders', {
      customer_id: (await addCustomer(moved)).id,
      due_date: '2030-01-15',
      lines: [{ description: 'Fitting', qty: 1, unit_price: 100 }],
    });
    expect(order.order_no).toBe('INV-001501');
  });

  test('leaves a file that every command refuses, until the move is undone', async () => {
    const { url, drop } = await createPostgresDatabase();
    onTestFinished(drop);
    const shop = await sampleShop();
    const backup = newFile();
    await shop.cli('backup', backup);
    expect(await shop.cli('undo-move')).toMatchObject(refusal('has not been moved'));
    await shop.cli('move-to-postgres', url);
    const { server, owner } = await shop.open({ DATABASE_URL: url });
    expect((await addOrder(owner)).order_no).toBe('INV-000021');
    expect(await owner.ok.get('/backups')).toMatchObject({ automatic: false, warning: null });
    expect((await owner.post('/backups/download', shop.credentials)).status).toBe(403);
    await server.stop();

    const wayBack = refusal('optical-shop undo-move');
    for (const command of [
      ['serve', '--port', '0'],
      ['demo', '--orders', '1'],
      ['backup', newFile()],
      ['restore', backup],
      ['move-to-postgres', url],
      ['tickets'],
    ]) {
      expect(await shop.cli(...command), command[0]).toMatchObject(wayBack);
    }
    expect(await runCli(['restore', shop.file, '--data', tempFolder()])).toMatchObject(wayBack);

    const { stdout } = await shop.cli('undo-move', url);
    expect(stdout).toContain('1 order is being set aside: INV-000021');
    expect((await addOrder((await shop.open()).owner)).order_no).toBe('INV-000022');
  });
});
