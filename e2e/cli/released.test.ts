import { isOpen } from '@optical-shop/domain/order-status';
import { joinsImpliedPair } from '@optical-shop/domain/pairs';
import { spawn } from 'node:child_process';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { newItemSchema } from '@optical-shop/domain/items';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../backend/db/open';
import { ENGINES } from '../../backend/testing/postgres';
import { addOrder, editOrder } from '../../backend/testing/records';
import { signInToApi } from '../support/api';
import { startServer } from '../support/program';
import { keptShop, RELEASES } from './kept-shops';

async function expectWhole({ credentials, answers, next_order_no, dataDir, env }) {
  const server = await startServer({ dataDir, env });
  try {
    const owner = await signInToApi(server.url, credentials);
    for (const [path, answer] of Object.entries(answers)) {
      expect(await owner.ok.get(path), path).toMatchObject(answer);
    }
    expect((await addOrder(owner)).order_no).toBe(next_order_no);
  } finally {
    await server.stop();
  }
}

/** Runs this release's migrations and one more, which rebuilds a table and then never ends. */
const MIGRATE_HALFWAY = `
  import { migrate } from './backend/db/migrate';
  import { MIGRATIONS } from './backend/db/migrations';
  import { openDatabase } from './backend/db/open';
  const halfway = async ({ run, replaceChecks }) => {
    await replaceChecks('orders', { add: { orders_numbered: 'number > 0' } });
    await run('update orders set notes = null; alter table doctors rename to prescribers');
    console.log('halfway');
    await new Promise((resolve) => setTimeout(resolve, 100_000));
  };
  const database = await openDatabase(JSON.parse(process.argv[1]));
  await migrate(database, { migrations: { ...MIGRATIONS, 9999: halfway } });`;

describe.each(ENGINES)('on %s', (engine) => {
  test.each(RELEASES)('a shop stored by release %s opens whole, and trades on', async (release) => {
    await expectWhole(await keptShop(release, engine));
  });

  test('a write repeated across the upgrade is told what it saved, and has no effect', async () => {
    const shop = await keptShop('1.0.0', engine);
    const item = { sku: 'AGAIN', name: 'Case', price: 100 };
    const database = await openDatabase(shop.location);
    const { id } = await database.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', shop.credentials.email)
      .executeTakeFirstOrThrow();
    await database.db
      .insertInto('idempotency_keys')
      .values({
        user_id: id,
        path: '/inventory-items',
        key: 'again',
        request_hash: hash('sha256', JSON.stringify([newItemSchema.parse(item), {}]), 'base64url'),
        answer: JSON.stringify({ id: 'saved', ...item }),
        created_at: new Date().toISOString(),
      })
      .execute();
    await database.close();

    const server = await startServer(shop);
    onTestFinished(() => server.stop());
    const owner = await signInToApi(server.url, shop.credentials);
    expect(
      await owner.post('/inventory-items', item, { 'idempotency-key': 'again' }),
    ).toMatchObject({
      status: 422,
      body: { code: 'idempotency_mismatch', details: { existing_id: 'saved' } },
    });
    expect((await owner.ok.get('/inventory-items?q=AGAIN')).items).toEqual([]);
  });

  test('an order of 1.0.0 has its implied pair, and keeps it through an edit', async () => {
    const { credentials, dataDir, env } = await keptShop('1.0.0', engine);
    const server = await startServer({ dataDir, env });
    onTestFinished(() => server.stop());
    const owner = await signInToApi(server.url, credentials);
    const { items } = await owner.ok.get('/orders?limit=200');
    let pairs = 0;
    for (const { id } of items.slice(0, 60)) {
      const order = await owner.ok.get(`/orders/${id}`);
      const isJob = order.prescription_id || order.lines.some(({ eye }) => eye);
      const inPair = order.lines.map(({ category }) =>
        isJob && joinsImpliedPair(category) ? 0 : null,
      );
      expect(order.lines.map(({ pair }) => pair)).toEqual(inPair);
      expect(order.pairs).toMatchObject(
        inPair.includes(0) ? [{ use: null, r_fitting_height: order.r_fitting_height }] : [],
      );
      if (order.pairs.length === 0 || !isOpen(order.status)) continue;
      pairs++;
      const edited = await editOrder(owner.ok, order, { pairs: undefined });
      expect(edited).toMatchObject({ pairs: order.pairs, total: order.total, history: [] });
    }
    expect(pairs).toBeGreaterThan(0);
  });

  test('a migration that is killed halfway leaves the old database whole', async () => {
    const shop = await keptShop('1.0.0', engine);
    const args = ['--import=tsx', '--input-type=module', '-e', MIGRATE_HALFWAY];
    const child = spawn(process.execPath, [...args, JSON.stringify(shop.location)], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    expect(String(await once(child.stdout, 'data'))).toContain('halfway');
    child.kill('SIGKILL');
    await once(child, 'close');
    await expectWhole(shop);
  });
});
