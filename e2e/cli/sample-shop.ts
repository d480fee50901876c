import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished } from 'vitest';
import { signInToApi } from '../support/api';
import { credentialsIn, runCli, startServer, tempFolder } from '../support/program';

/** A sample shop in a data folder of its own, and the commands on that folder. */
export async function sampleShop(orders = 20) {
  const dataDir = tempFolder();
  const cli = (...args) => runCli([...args, '--data', dataDir]);
  const credentials = credentialsIn((await cli('demo', '--orders', String(orders))).stdout);
  async function start(env = {}) {
    const server = await startServer({ dataDir, env });
    onTestFinished(() => void server.stop('SIGKILL'));
    return server;
  }
  async function open(env = {}) {
    const server = await start(env);
    return { server, owner: await signInToApi(server.url, credentials) };
  }
  return { dataDir, file: join(dataDir, 'shop.sqlite'), credentials, cli, start, open };
}

export function inFile(file, statement) {
  new Sqlite(file).exec(statement).close();
}

export function valueIn(file, query) {
  const database = new Sqlite(file);
  const value = database.prepare(query).pluck().get();
  database.close();
  return value;
}

export const refusal = (words) => ({ code: 1, stderr: expect.stringContaining(words) });
export const newFile = () => join(tempFolder(), 'backup.sqlite');
