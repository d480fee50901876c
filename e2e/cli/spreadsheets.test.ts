import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../support/program';
import { openTills } from './tills';

test('the built server judges a file on its own thread, and streams it back', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const tills = await openTills(server);
  const api = tills.at(server);
  const rows = Array.from(
    { length: 3000 },
    (_, index) => `Imported ${index},${3_035_550_000 + index}`,
  );
  const file = Buffer.from(['Name,Phone', ...rows, 'Nobody,none'].join('\n'));

  const [imported, sold] = await Promise.all([
    api.post('/imports/customers', file),
    tills.sell(server),
  ]);
  expect([imported.body, sold.status]).toMatchObject([{ created: 3000, failed: 1 }, 201]);
  expect((await api.post('/imports/customers', file)).body.skipped).toBe(3000);
  expect(await api.post('/imports/items', file)).toMatchObject({
    status: 422,
    body: { code: 'unreadable_file', fields: { price: expect.any(String) } },
  });
  const exported = async () => (await api.get('/exports/customers')).body.match(/^Imported/gm);
  expect(await exported()).toHaveLength(3000);
  // By now the thread that read it has ended.
  await pause(1500);
  expect(await exported()).toHaveLength(3000);
  expect(await server.stop()).toBe(0);
});
