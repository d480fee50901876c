import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createPostgresDatabase, ENGINES } from '../../backend/testing/postgres';
import { addItem, lineOf, stockOf, upload } from '../../backend/testing/records';
import { signInToApi } from '../support/api';
import { addMember, openShop } from '../support/people';
import { startServer } from '../support/program';
import { openTills } from './tills';

describe.runIf(ENGINES.includes('postgres'))('two servers on one PostgreSQL database', () => {
  let database, servers;
  const onBoth = (times, work) =>
    Promise.all(Array.from({ length: times * 2 }, (_, turn) => work(servers[turn % 2])));
  const accepted = (answers) => answers.filter(({ status }) => status === 201);

  beforeAll(async () => {
    database = await createPostgresDatabase();
    // Started together, so that both find the database empty.
    const start = () => startServer({ env: { DATABASE_URL: database.url } });
    servers = await Promise.all([start(), start()]);
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await database.drop();
  });

  test('share one run of numbers, and save a key sent to both once', async () => {
    const tills = await openTills(servers[0]);
    expect(accepted(await onBoth(20, (server) => tills.sell(server)))).toHaveLength(40);
    const key = randomUUID();
    const answers = await onBoth(4, (server) => tills.sell(server, key));
    expect(answers.map(({ body }) => body.order_no)).toEqual(Array(8).fill('INV-000041'));
    await tills.expectRecovery(servers[1]);
  });

  test('sell the last unit once, and take a balance once', async () => {
    const { at, order } = await openTills(servers[0]);
    const item = await addItem(at(servers[1]), { quantity: 1 });
    const sell = (server) => at(server).post('/orders', { ...order, lines: [lineOf(item)] });
    const sales = accepted(await onBoth(4, sell));
    expect(sales).toHaveLength(1);
    expect(await stockOf(at(servers[0]), item)).toBe(0);

    const { id, balance: amount } = sales[0].body;
    const pay = (server) => at(server).post(`/orders/${id}/payments`, { amount, method: 'card' });
    expect(accepted(await onBoth(4, pay))).toHaveLength(1);
  });

  test('take turns to import for one shop', async () => {
    const { at } = await openTills(servers[0]);
    // Nothing but the turn keeps a doctor from being added twice.
    const names = Array.from({ length: 3000 }, (_, index) => `Doctor n${index}`);
    const file = ['Name', ...names].join('\n');
    const results = await onBoth(1, (server) => upload(at(server).ok, 'doctors', file));
    expect(results.map(({ created }) => created).sort()).toEqual([0, 3000]);
  });

  test('shut out a member at once, whichever of them was told', async () => {
    const owner = await openShop(servers[0]);
    const staff = await addMember(servers[0], owner);
    const elsewhere = await signInToApi(servers[1].url, staff);
    expect((await elsewhere.get('/home')).status).toBe(200);
    await owner.ok.patch(`/members/${staff.user_id}`, { active: false });
    expect((await elsewhere.get('/home')).status).toBe(401);
  });
});
