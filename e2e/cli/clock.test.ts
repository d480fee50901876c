import { describe, expect, onTestFinished, test } from 'vitest';
import { createPostgresDatabase, ENGINES } from '../../backend/testing/postgres';
import { addOrder, orderBody } from '../../backend/testing/records';
import { signInToApi } from '../support/api';
import { ownClock } from '../support/clock';
import { addMember, openShop } from '../support/people';
import { startServer } from '../support/program';
import { sampleShop } from './sample-shop';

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
