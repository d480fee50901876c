import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { describe, expect, test } from 'vitest';
import { ENGINES } from '../../backend/testing/postgres';
import { addOrder } from '../../backend/testing/records';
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
