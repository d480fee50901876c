import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { migrate } from '../../backend/db/migrate';
import { MIGRATIONS } from '../../backend/db/migrations';
import { openDatabase } from '../../backend/db/open';
import { createPostgresDatabase, ENGINES } from '../../backend/testing/postgres';
import { addOrder, orderBody } from '../../backend/testing/records';
import { signInToApi } from '../support/api';
import { ownClock } from '../support/clock';
import { addMember, openShop } from '../support/people';
import { runCli, startServer, tempFolder } from '../support/program';
import { inFile, sampleShop } from './sample-shop';

const held = { status: 409, body: { code: 'clock_behind' } };

test('a server that wakes up in 1970 saves nothing until its clock is right', async () => {
  const [shop, clock] = [await sampleShop(), ownClock()];
  clock.set('1970-01-02T12:00Z');
  const { server, owner } = await shop.open(clock.env);
  expect(await owner.post('/customers', { name: 'Ada', phone: '202 555 0143' })).toMatchObject(
    held,
  );
  expect((await owner.ok.get('/clock')).writes_held).toBe(true);
  expect((await owner.ok.get('/orders')).items).toHaveLength(20);

  clock.shiftDays(0);
  const order = await addOrder(await signInToApi(server.url, shop.credentials));
  expect(order.order_no).toBe('INV-000021');
});

test('an update made in 1970 does not bar the next one', async () => {
  const dataDir = tempFolder();
  const file = join(dataDir, 'shop.sqlite');
  const database = await openDatabase({ engine: 'sqlite', file });
  await migrate(database, {
    migrations: Object.fromEntries(Object.entries(MIGRATIONS).slice(0, 2)),
  });
  await database.close();
  inFile(
    file,
    "update kysely_migration set timestamp = '1970-01-01T00:00:00Z' where name = '0002'",
  );
  expect((await runCli(['tickets', '--data', dataDir])).code).toBe(0);
});

describe.each(ENGINES)('on %s', (engine) => {
  test('a clock that ran ahead is put back, and only the owner can vouch for it', async () => {
    const postgres = engine === 'postgres' ? await createPostgresDatabase() : undefined;
    const clock = ownClock();
    clock.set('2040-03-10T12:00Z');
    const server = await startServer({ env: { ...clock.env, DATABASE_URL: postgres?.url ?? '' } });
    onTestFinished(() => server.stop().then(postgres?.drop));
    const owner = await openShop(server, { time_zone: 'UTC' });
    const staff = await addMember(server, owner);
    const order = await orderBody(owner);
    const sell = () => staff.post('/orders', order);

    clock.set('2040-03-09T13:00Z');
    expect((await sell()).status).toBe(201);
    clock.set('2040-03-09T11:00Z');
    expect(await sell()).toMatchObject(held);
    expect(await staff.ok.get('/clock')).toEqual({
      today: '2040-03-09',
      newest_entry_on: '2040-03-10',
      writes_held: true,
    });

    expect((await staff.put('/clock', { today: '2040-03-09' })).status).toBe(403);
    expect((await owner.put('/clock', { today: '2040-03-08' })).status).toBe(409);
    expect(await sell()).toMatchObject(held);
    expect((await owner.ok.put('/clock', { today: '2040-03-09' })).writes_held).toBe(false);
    expect((await sell()).body.order_no).toBe('INV-000002');

    clock.set('2040-03-01T11:00Z');
    expect(await sell()).toMatchObject(held);
  });
});
