import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../support/program';
import { cableTo } from './cable';
import { canStartPostgres, startOwnPostgres } from './own-postgres';
import { openTills } from './tills';

const UNAVAILABLE = { status: 503, body: { code: 'database_unavailable' } };
const EXPORT = '/exports/doctors';
/** By now a sale holds the locks on its number and its stock. */
const MID_SALE = /insert into "payments"/;

describe.runIf(canStartPostgres)('on PostgreSQL', () => {
  let postgres;
  beforeAll(async () => void (postgres = await startOwnPostgres()));
  afterAll(() => postgres.stop('immediate'));

  async function shopOnCable() {
    const cable = await cableTo(postgres.url);
    const server = await startServer({ env: { DATABASE_URL: cable.url } });
    onTestFinished(() => server.stop('SIGKILL').then(cable.remove));
    const tills = await openTills(server);
    return { cable, server, tills, api: tills.at(server) };
  }

  /** Makes every export of doctors wait, as a long one would. Answers how many are waiting. */
  async function holdUpExports() {
    const client = new pg.Client(postgres.url).on('error', () => undefined);
    await client.connect();
    await client.query('begin; lock table doctors');
    const waiting = async () =>
      (await client.query('select 1 from pg_locks where not granted')).rowCount;
    return { waiting, release: () => client.end() };
  }

  test.each(['fast', 'immediate'])('an export cut by a %s restart says so', async (mode) => {
    const { server, api } = await shopOnCable();
    const { waiting } = await holdUpExports();
    const exports = [api.get(EXPORT), api.get(EXPORT)];
    await expect.poll(waiting).toBe(2);
    await postgres.stop(mode);
    await postgres.start();
    expect(await Promise.all(exports)).toMatchObject([UNAVAILABLE, UNAVAILABLE]);
    // Both of the pool's connections were in use, so this shows that they were given back.
    expect((await api.get(EXPORT)).status).toBe(200);
    expect(await server.stop()).toBe(0);
  });

  test('twelve exports take two connections, and leave the tills and the reports theirs', async () => {
    const { cable, server, tills, api } = await shopOnCable();
    cable.muteAfter(/repeatable read/);
    const exports = Array.from({ length: 12 }, () => api.get(EXPORT));
    await expect.poll(cable.mutedCount).toBe(2);
    expect((await tills.sell(server)).status).toBe(201);
    expect(cable.mutedCount()).toBe(2);

    cable.muteAfter();
    expect((await api.get('/reports/sales?from=2020-01-01&to=2020-01-31')).status).toBe(200);
    cable.cutMuted();
    const statuses = (await Promise.all(exports)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([...Array(10).fill(200), 503, 503]);
  });

  test('a connection gone silent inside a sale fails that sale alone', async () => {
    const { cable, server, tills } = await shopOnCable();
    cable.muteAfter(MID_SALE);
    const silenced = tills.sell(server);
    await expect.poll(cable.mutedCount).toBe(1);
    cable.muteAfter();
    expect((await tills.sell(server)).status).toBe(201);
    expect(await silenced).toMatchObject(UNAVAILABLE);
    await tills.expectRecovery(server);
  });

  test('SIGTERM stops the server while a sale and an export wait in vain', async () => {
    const { cable, server, tills, api } = await shopOnCable();
    cable.muteAfter(new RegExp(`${MID_SALE.source}|repeatable read`));
    const underWay = Promise.allSettled([tills.sell(server), api.get(EXPORT)]);
    await expect.poll(cable.mutedCount).toBe(2);
    expect(await server.stop('SIGTERM')).toBe(0);
    await underWay;
  });
});
