import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { addDays } from '@optical-shop/domain/days';
import { expect, test } from 'vitest';
import { signInToApi } from '../support/api';
import { ownClock } from '../support/clock';
import { addMember, openShop } from '../support/people';
import { tempFolder } from '../support/program';
import { inFile, newFile, refusal, sampleShop, valueIn } from './sample-shop';
import { smallDisk } from './small-disk';

/** Starts the server so many days from now, and answers what came of that day's backup. */
async function dayAt(shop, days, { fails = false, ...env } = {}) {
  const clock = ownClock();
  clock.shiftDays(days);
  const { server, owner } = await shop.open({ ...clock.env, ...env });
  const hasFailed = () => server.output().includes('was not made');
  const saved = () => /Backup saved as (.+)/.exec(server.output())?.[1];
  await expect.poll(fails ? hasFailed : saved).toBeTruthy();
  const status = await owner.ok.get('/backups');
  await server.stop();
  return { status, saved: saved(), output: server.output() };
}

/** Changes the first page of a table or an index that has rows in it. */
function spoilPage(file, name, spoil) {
  const size = valueIn(file, 'pragma page_size');
  const page = valueIn(
    file,
    `select pageno from dbstat where name = '${name}' and pagetype = 'leaf'`,
  );
  const bytes = readFileSync(file);
  spoil(bytes.subarray((page - 1) * size, page * size));
  writeFileSync(file, bytes);
}

test('14 days, 8 weeks and 12 months are kept, and nothing that is not ours is touched', async () => {
  const shop = await sampleShop();
  const BACKUP_DIR = tempFolder();
  const clock = ownClock();
  async function startAt(instant) {
    clock.set(instant);
    const server = await shop.start({ BACKUP_DIR, ...clock.env });
    await expect.poll(server.output).toMatch(/Backup saved|under an hour old/);
    await server.stop();
    return server.output();
  }
  const tag = /Z-(\w+)\.sqlite/.exec(await startAt('2030-06-27T12:00Z'))[1];
  const dated = (day, ending) => `daily-${day}T00-00-00.000Z${ending}.sqlite`;
  const others = [dated('2020-01-01', ''), dated('2020-01-01', '-0badcafe'), 'notes.txt'];
  const ours = Array.from({ length: 500 }, (_, age) =>
    dated(addDays('2030-06-26', -age), `-${tag}`),
  );
  for (const name of [...ours, ...others]) writeFileSync(join(BACKUP_DIR, name), '');

  const output = await startAt('2030-06-30T13:00Z');
  expect(output).toContain(`${BACKUP_DIR}; the newest is 3 days old`);
  const kept = readdirSync(BACKUP_DIR).sort();
  expect(kept).toEqual(expect.arrayContaining(others));
  expect(kept.filter((name) => name.includes(tag)).map((name) => name.slice(6, 16))).toEqual([
    ...['07-31', '08-31', '09-30', '10-31', '11-30', '12-31'].map((day) => `2029-${day}`),
    ...['01-31', '02-28', '03-31', '04-30', '05-15', '05-22', '05-29', '05-31', '06-05', '06-12']
      .concat(
        Array.from({ length: 13 }, (_, day) => `06-${15 + day}`),
        '06-30',
      )
      .map((day) => `2030-${day}`),
  ]);
  expect((await shop.cli('restore', /Backup saved as (.+)/.exec(output)[1])).code).toBe(0);

  expect(await startAt('2030-06-30T13:30Z')).toContain('under an hour old');
  expect(readdirSync(BACKUP_DIR).sort()).toEqual(kept);
});

test('a flipped bit in an index is mended, told, and kept out of the backup', async () => {
  const shop = await sampleShop();
  spoilPage(shop.file, 'orders_of_customer', (page) => (page[page.length - 30] ^= 1));
  expect(valueIn(shop.file, 'pragma integrity_check')).toContain('orders_of_customer');

  const { saved, output, status } = await dayAt(shop, 0);
  expect(output).toContain('was damaged, and has been rebuilt');
  expect(status.repaired_at).toEqual(expect.any(String));
  expect(valueIn(shop.file, 'pragma integrity_check')).toBe('ok');
  expect((await shop.cli('restore', saved)).code).toBe(0);
});

test('so is the index that finds customers', async () => {
  const shop = await sampleShop();
  inFile(shop.file, "insert into customer_search (customer_search) values ('optimize')");
  const block = valueIn(shop.file, 'select block from customer_search_data order by id desc');
  const bytes = readFileSync(shop.file);
  bytes[bytes.indexOf(block.subarray(0, 60)) + 2] ^= 0x40;
  writeFileSync(shop.file, bytes);

  const backup = newFile();
  expect((await shop.cli('backup', backup)).stdout).toContain('has been rebuilt');
  expect((await shop.cli('restore', backup)).code).toBe(0);
});

test('deeper damage saves nothing, removes nothing, and is shown to the owner', async () => {
  const shop = await sampleShop();
  const first = await dayAt(shop, 0);
  spoilPage(shop.file, 'order_lines', (page) => page.fill(7));

  const { status, output } = await dayAt(shop, 15, { fails: true });
  expect(output).toContain('rebuilding its indexes does not mend it');
  expect(status).toMatchObject({ warning: 'damaged', newest_at: first.status.newest_at });
  expect(readdirSync(join(shop.dataDir, 'backups'))).toEqual([basename(first.saved)]);
  const backup = newFile();
  expect(await shop.cli('backup', backup)).toMatchObject(refusal('is damaged'));
  expect(existsSync(backup)).toBe(false);
  expect((await shop.cli('restore', first.saved)).code).toBe(0);
});

test('a full stick and an unplugged one are told, and the day is saved at home', async ({
  skip,
}) => {
  const [shop, stick] = [await sampleShop(), smallDisk(skip)];
  const BACKUP_DIR = stick.folder;
  const first = await dayAt(shop, 0, { BACKUP_DIR });
  expect(first.status).toMatchObject({ warning: null, left_disk_at: first.status.newest_at });

  stick.fill();
  const full = await dayAt(shop, 2, { BACKUP_DIR, fails: true });
  expect(full.status).toMatchObject({ warning: 'disk_full', left_disk_at: first.status.newest_at });
  expect(full.saved).toContain(shop.dataDir);
  expect(readdirSync(BACKUP_DIR).sort()).toEqual(['ballast', basename(first.saved)]);

  stick.unplug();
  expect((await dayAt(shop, 4, { BACKUP_DIR, fails: true })).status.warning).toBe('disk_missing');
  expect(readdirSync(BACKUP_DIR)).toEqual([]);

  stick.plugIn();
  expect((await dayAt(shop, 6, { BACKUP_DIR })).status.warning).toBeNull();
});

test('a folder that has gone is not made again, nor one whose disk was never there', async () => {
  const shop = await sampleShop();
  const folder = join(tempFolder(), 'backups');
  expect((await dayAt(shop, 0, { BACKUP_DIR: folder })).status.warning).toBe('one_disk');
  rmSync(folder, { recursive: true });
  for (const BACKUP_DIR of [folder, join(folder, 'stick', 'backups')]) {
    expect((await dayAt(shop, 2, { BACKUP_DIR, fails: true })).status.warning).toBe('disk_missing');
    expect(existsSync(folder)).toBe(false);
  }
  expect((await dayAt(shop, 2, { BACKUP_DIR: shop.file, fails: true })).status.warning).toBe(
    'other',
  );
});

test('two shops on one folder each get their backup', async () => {
  const BACKUP_DIR = tempFolder();
  const shops = [await sampleShop(20), await sampleShop(30)];
  const orders = [];
  for (const shop of shops) {
    orders.push(
      valueIn((await dayAt(shop, 0, { BACKUP_DIR })).saved, 'select count(*) from orders'),
    );
  }
  expect(orders).toEqual([20, 30]);
  expect(readdirSync(BACKUP_DIR)).toHaveLength(2);
});

test('a backup over two days old is a warning', async () => {
  const [shop, clock] = [await sampleShop(), ownClock()];
  const server = await shop.start(clock.env);
  await expect.poll(server.output).toContain('Backup saved');
  for (const [days, warning] of [
    [1.9, 'one_disk'],
    [2.1, 'overdue'],
  ]) {
    clock.shiftDays(days);
    const owner = await signInToApi(server.url, shop.credentials);
    expect((await owner.ok.get('/backups')).warning).toBe(warning);
  }
});

test('the owner of the only shop downloads a backup with their password', async () => {
  const shop = await sampleShop();
  const { server, owner } = await shop.open();
  const { password } = shop.credentials;
  const download = (who, body) => who.post('/backups/download', body);
  expect((await download(owner, { password: 'a guess' })).body.fields).toHaveProperty('password');
  const staff = await addMember(server, owner);
  expect((await download(staff, staff)).status).toBe(403);
  expect(await owner.ok.get('/backups')).toMatchObject({ warning: 'one_disk', can_download: true });

  const answer = await fetch(`${server.url}/backups/download`, {
    method: 'POST',
    headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ password }),
  });
  const [backup, bytes] = [newFile(), Buffer.from(await answer.arrayBuffer())];
  writeFileSync(backup, bytes);
  await expect.poll(async () => (await owner.ok.get('/backups')).warning).toBeNull();
  expect(bytes.includes(valueIn(shop.file, 'select value from server_secrets'))).toBe(false);
  expect(readdirSync(shop.dataDir).join()).not.toContain('download');

  await openShop(server);
  expect((await owner.ok.get('/backups')).can_download).toBe(false);
  expect((await download(owner, { password })).body.code).toBe('download_unavailable');

  await server.stop();
  expect((await shop.cli('restore', backup)).code).toBe(0);
  expect((await (await shop.open()).owner.ok.get('/orders')).items).toHaveLength(20);
});
