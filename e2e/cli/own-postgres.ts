import { execFile, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { findOnPath } from '../../scripts/chromium.js';
import { tempFolder } from '../support/program';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const isRoot = process.getuid?.() === 0;

const initdb = existsSync(DEBIAN_VERSIONS)
  ? readdirSync(DEBIAN_VERSIONS)
      .map((version) => join(DEBIAN_VERSIONS, version, 'bin/initdb'))
      .findLast(existsSync)
  : findOnPath('initdb');

export const canStartPostgres = Boolean(initdb && process.env.TEST_DATABASE_URL);

/** PostgreSQL refuses to run as root. */
export function handToPostgres(folder: string) {
  if (isRoot) spawnSync('chown', ['postgres', folder]);
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL server that belongs to one test, which may stop it and fill its disk. */
export async function startOwnPostgres() {
  const [cwd, port] = [tempFolder(), await freePort()];
  handToPostgres(cwd);
  async function run(tool: string, ...args: string[]) {
    const command = [join(dirname(initdb), tool), ...args];
    const [program, ...rest] = isRoot ? ['runuser', '-u', 'postgres', '--', ...command] : command;
    await promisify(execFile)(program, rest, { cwd });
  }
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const settings = `-p ${port} -k ${cwd} -c listen_addresses=127.0.0.1 -c fsync=off`;
  const start = () => run('pg_ctl', 'start', '-D', 'data', '-l', 'log', '--wait', '-o', settings);
  await run(
    'initdb',
    '-D',
    'data',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  return {
    url,
    start,
    /** `immediate` is a crash; `fast` is what a service manager does. */
    stop: (mode: 'fast' | 'immediate') => run('pg_ctl', 'stop', '-D', 'data', '-m', mode),
    execute: (statement: string) => run('psql', url, '-c', statement),
  };
}
