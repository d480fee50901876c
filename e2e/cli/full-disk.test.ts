import { execFileSync, spawnSync } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { canStartPostgres, handToPostgres, startOwnPostgres } from './own-postgres';
import { startServer } from '../support/program';
import { smallDisk } from './small-disk';
import { openTills } from './tills';

async function expectRefusalThenRecovery(options, disk) {
  const server = await startServer(options);
  onTestFinished(() => server.stop());
  const tills = await openTills(server);
  expect((await tills.sell(server)).status).toBe(201);

  disk.fill(server);
  for (const { body } of await tills.sellUntilRefused(server)) expect(body.message).toMatch(/disk/);
  expect((await tills.at(server).ok.get('/home')).pending_orders).toBeGreaterThan(0);

  disk.free(server);
  await tills.expectRecovery(server);
}

test('on SQLite, a full disk refuses saves until space is freed', async ({ skip }) => {
  const disk = smallDisk(skip);
  await expectRefusalThenRecovery({ dataDir: disk.folder }, disk);
});

// The limit to go back to is the one that this process has, which a sandbox may have lowered.
const usualLimit = spawnSync(
  'prlimit',
  [`--pid=${process.pid}`, '--fsize', '--output=SOFT', '--noheadings', '--raw'],
  { encoding: 'utf8' },
);

test.runIf(usualLimit.status === 0)('on SQLite, so does a limit on the size of files', async () => {
  const limit = ({ pid }, bytes) => execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);
  await expectRefusalThenRecovery(
    {},
    {
      fill: (server) => limit(server, 2 ** 20),
      free: (server) => limit(server, usualLimit.stdout.trim()),
    },
  );
});

test.runIf(canStartPostgres)(
  'on PostgreSQL, so does a full disk under its tables',
  async ({ skip }) => {
    const disk = smallDisk(skip);
    handToPostgres(disk.folder);
    const postgres = await startOwnPostgres();
    onTestFinished(() => postgres.stop('immediate'));
    await postgres.execute(`create tablespace small location '${disk.folder}'`);
    await postgres.execute('alter database postgres set default_tablespace = small');
    await expectRefusalThenRecovery({ env: { DATABASE_URL: postgres.url } }, disk);
  },
);
