import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createPostgresDatabase } from '../testing/postgres';
import { openPool } from './postgres-pool';
import { preparedQuery } from './prepared-query';

const doubled = preparedQuery((db, parameter) =>
  db.selectNoFrom(sql`2 * cast(${parameter('number')} as integer)`.as('twice')),
);
const valueOf = async (db, query) => Object.values((await sql.raw(query).execute(db)).rows[0])[0];
const keptOn = (db) => valueOf(db, 'select count(*) from pg_prepared_statements');

async function open({ through = (url) => url, silence = 20_000 } = {}) {
  const { url, drop } = await createPostgresDatabase();
  const timeouts = { idleTransaction: 20_000, statement: 20_000, silence };
  const { db, close } = openPool(await through(url), { size: 1, queue: 20_000, timeouts });
  onTestFinished(() => close().then(drop));
  return db;
}

/** Passes everything on, but greets with a process id of its own, as a pooler does. */
async function pooler(url) {
  const relay = createServer((client) => {
    const { port, hostname } = new URL(url);
    const server = connect(Number(port || 5432), hostname).on('error', () => undefined);
    client.on('error', () => undefined).pipe(server);
    server.on('data', (bytes) => {
      const greeting = bytes.indexOf('K\0\0\0\x0c');
      if (greeting >= 0) bytes.writeInt32BE(-7, greeting + 5);
    });
    server.pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  return Object.assign(new URL(url), { host: `127.0.0.1:${relay.address().port}` }).href;
}

describe.runIf(process.env.TEST_ENGINE === 'postgres')('a connection', () => {
  test.each([
    ['keeps a prepared query', undefined, 1],
    ['through a pooler keeps no query', pooler, 0],
  ])('%s', async (_, through, kept) => {
    const db = await open({ through });
    for (const number of [1, 4])
      expect((await doubled(db, { number })).rows).toEqual([{ twice: 2 * number }]);
    expect(await keptOn(db)).toBe(kept);
  });

  test('may be silent while it is idle, but not while it is asked', async () => {
    const db = await open({ silence: 1500 });
    const first = await valueOf(db, 'select pg_backend_pid()');
    await pause(1700);
    expect(await valueOf(db, 'select pg_backend_pid()')).toBe(first);
    await expect(valueOf(db, 'select pg_sleep(10)')).rejects.toThrow('terminated');
  });

  test('tells of a failure in rows that it read ahead, and is good afterwards', async () => {
    const db = await open();
    const rows = db.selectNoFrom(sql`6 / (3 - generate_series(1, 4))`.as('share'));
    const [read, early] = [[], []];
    async function readAll() {
      for await (const { share } of rows.stream(2)) read.push(await pause(30, share));
    }
    await expect(readAll()).rejects.toThrow('division by zero');
    for await (const { share } of rows.stream(2)) if (early.push(share)) break;
    expect([read, early, await valueOf(db, 'select 1')]).toEqual([[3, 6], [3], 1]);
  });
});
