import { execFileSync, spawnSync } from 'node:child_process';
import { closeSync, openSync, rmSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { canStartPostgres, handToPostgres, startOwnPostgres } from './own-postgres';
import { startServer, tempFolder } from '../support/program';
import { openTills } from './tills';

/** A 16 MB disk in memory. The test is skipped where mounting one is not allowed. */
function smallDisk(skip) {
  const folder = tempFolder();
  const { status } = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=16m', 'tmpfs', folder]);
  if (status !== 0) skip('this user may not mount a tmpfs');
  onTestFinished(() => void execFileSync('umount', ['--lazy', folder]));
  const ballast = join(folder, 'ballast');
  return {
    folder,
    fill() {
      const file = openSync(ballast, 'w');
      const write = () => writeSync(file, Buffer.alloc(2 ** 20));
      expect(() => Array.from({ length: 17 }, write)).toThrow('ENOSPC');
      closeSync(file);
    },
    free: () => rmSync(ballast),
  };
}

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
