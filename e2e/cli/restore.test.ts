import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { NUMBER_SERIES } from '../../backend/backups/carry-over';
import { addOrder } from '../../backend/testing/records';
import { connectApi, signInToApi } from '../support/api';
import { addMember, mailedLink } from '../support/people';
import { runCli, tempFolder } from '../support/program';
import { inFile, newFile, sampleShop, valueIn } from './sample-shop';

const password = 'a password chosen later';
const signIn = async (server, { email, password }) =>
  (await connectApi(server.url).post('/auth/sign-in', { email, password })).status;

async function backUp(shop) {
  const backup = newFile();
  expect((await shop.cli('backup', backup)).code).toBe(0);
  return backup;
}

function columnsIn(file) {
  const all = `select json_group_array(t.name || '.' || c.name)
    from sqlite_schema t, pragma_table_info(t.name) c where t.type = 'table'`;
  return JSON.parse(valueIn(file, all)).sort();
}

test('restore brings back no sign-in, password, right or number', async () => {
  const shop = await sampleShop();
  const { server, owner } = await shop.open();
  const { email } = shop.credentials;
  const [dismissed, demoted] = [
    await addMember(server, owner),
    await addMember(server, owner, 'owner'),
  ];
  const visitor = connectApi(server.url);
  const { refresh_token } = await visitor.ok.post('/auth/sign-in', shop.credentials);
  await visitor.ok.post('/auth/magic-link', { email });
  const token = (await mailedLink(server, email)).split('token=')[1];
  const backup = await backUp(shop);

  await owner.ok.patch(`/members/${dismissed.user_id}`, { active: false });
  await owner.ok.patch(`/members/${demoted.user_id}`, { role: 'staff' });
  await owner.ok.put('/me/password', { current_password: shop.credentials.password, password });
  const newcomer = await addMember(server, owner);
  for (let sold = 0; sold < 3; sold++) await addOrder(owner);
  await server.stop('SIGKILL');

  const { stdout } = await shop.cli('restore', backup);
  expect(stdout).toContain('3 orders are being set aside: INV-000021 to INV-000023');
  const again = await shop.start();
  for (const { token } of [owner, dismissed, demoted]) {
    const holder = connectApi(again.url, { authorization: `Bearer ${token}` });
    expect((await holder.get('/me')).status).toBe(401);
  }
  expect((await connectApi(again.url).post('/auth/refresh', { refresh_token })).status).toBe(401);
  expect((await connectApi(again.url).post('/auth/redeem', { token })).status).toBe(401);
  expect(await signIn(again, dismissed)).toBe(401);
  expect(await signIn(again, shop.credentials)).toBe(401);
  expect(await signIn(again, newcomer)).toBe(200);
  expect((await (await signInToApi(again.url, demoted)).ok.get('/me')).role).toBe('staff');
  const order = await addOrder(await signInToApi(again.url, { email, password }));
  expect(order.order_no).toBe('INV-000024');
});

test('restore brings back no withdrawn device, and no changed or blocked PIN', async () => {
  const shop = await sampleShop();
  const { server, owner } = await shop.open();
  const [changed, blocked] = [await addMember(server, owner), await addMember(server, owner)];
  const mark = async ({ url }) =>
    (await signInToApi(url, shop.credentials)).ok.post('/shared-devices', { name: 'Counter' });
  const tryPin = async ({ url }, { device_token }, { user_id }, pin = '4826') =>
    (await connectApi(url, { 'x-device-token': device_token }).post('/auth/pin', { user_id, pin }))
      .body.code ?? 'in';
  const device = await mark(server);
  for (const member of [changed, blocked]) await member.ok.put('/me/pin', { pin: '4826' });
  expect(await tryPin(server, device, changed)).toBe('in');
  const backup = await backUp(shop);

  await changed.ok.put('/me/pin', { pin: '9173', current_password: changed.password });
  for (let tries = 0; tries < 5; tries++) await tryPin(server, device, blocked, '0000');
  await owner.ok.delete(`/shared-devices/${device.id}`);
  await server.stop('SIGKILL');

  expect((await shop.cli('restore', backup)).stdout).toContain('must be marked again');
  const again = await shop.start();
  expect(await tryPin(again, device, changed)).toBe('device_not_shared');
  const marked = await mark(again);
  expect(await tryPin(again, marked, changed)).toBe('pin_unusable');
  expect(await tryPin(again, marked, blocked)).toBe('pin_unusable');
});

test('a staler database gives the backup none of its passwords or rights', async () => {
  const shop = await sampleShop();
  const { server, owner } = await shop.open();
  const dismissed = await addMember(server, owner);
  const stale = await backUp(shop);
  await owner.ok.patch(`/members/${dismissed.user_id}`, { active: false });
  await owner.ok.put('/me/password', { current_password: shop.credentials.password, password });
  const backup = await backUp(shop);
  await server.stop();
  copyFileSync(stale, shop.file);

  expect((await shop.cli('restore', backup)).stdout).toContain('No order is being set aside');
  const again = await shop.start();
  expect(await signIn(again, dismissed)).toBe(401);
  expect(await signIn(again, { ...shop.credentials, password })).toBe(200);
});

test('a shop that changed hands keeps its new owner', async () => {
  const shop = await sampleShop();
  const { server, owner } = await shop.open();
  const heir = await addMember(server, owner);
  const backup = await backUp(shop);
  await owner.ok.patch(`/members/${heir.user_id}`, { role: 'owner' });
  await heir.ok.patch(`/members/${(await owner.ok.get('/me')).user_id}`, { active: false });
  await server.stop();

  await shop.cli('restore', backup);
  const again = await shop.start();
  expect((await (await signInToApi(again.url, heir)).ok.get('/me')).role).toBe('owner');
  expect(await signIn(again, shop.credentials)).toBe(401);
});

test('over an unreadable database, it says what could not be carried over', async () => {
  const shop = await sampleShop();
  const { server, owner } = await shop.open();
  const backup = await backUp(shop);
  await server.stop();
  writeFileSync(shop.file, 'ruined'.repeat(999));

  const { stdout } = await shop.cli('restore', backup);
  expect(stdout).toMatch(/not known[^]*Raise the next invoice number[^]*Go through Staff/);
  const holder = connectApi((await shop.start()).url, { authorization: `Bearer ${owner.token}` });
  expect((await holder.get('/me')).status).toBe(401);
});

test('every number series goes on, also from a backup that is older than the series', async () => {
  const dataDir = tempFolder();
  const [file, backup] = [join(dataDir, 'shop.sqlite'), newFile()];
  const cli = (...args) => runCli([...args, '--data', dataDir]);
  writeFileSync(
    backup,
    gunzipSync(readFileSync(new URL('released/1.0.0.sqlite.gz', import.meta.url))),
  );
  await cli('restore', backup);
  await cli('tickets');
  // With nothing issued that it cannot hold, the first release can still open what is restored.
  await cli('restore', backup);
  expect(valueIn(file, 'select max(name) from kysely_migration')).toBe('0001');

  await cli('tickets');
  const counters = columnsIn(file).filter((column) => /\.(next|last)_.*(no|number)$/.test(column));
  const series = counters.map((column) => column.replace('shops.', ''));
  expect(series).toContain('next_invoice_no');
  expect(series.filter((column) => !NUMBER_SERIES.test(column))).toEqual([]);
  for (const column of series) inFile(file, `update shops set ${column} = 7000`);
  await cli('restore', backup);
  for (const column of series) expect(valueIn(file, `select ${column} from shops`)).toBe(7000);
});

test('restore deals with every stored secret: a new one belongs in carry-over.ts', async () => {
  const { file } = await sampleShop();
  expect(columnsIn(file).filter((column) => /\..*(hash|token|secret)/.test(column))).toEqual([
    'idempotency_keys.request_hash',
    'mailed_links.password_hash',
    'mailed_links.token_hash',
    'pins.pin_hash',
    'refresh_tokens.token_hash',
    'shared_devices.token_hash',
    'users.password_hash',
  ]);
});
