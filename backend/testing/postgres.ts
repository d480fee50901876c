import { randomBytes } from 'node:crypto';
import pg from 'pg';

const serverUrl = process.env.TEST_DATABASE_URL;

/** The engines that can be tested here, for `describe.each`. */
export const ENGINES = serverUrl ? ['sqlite', 'postgres'] : ['sqlite'];

async function execute(statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of its own on the PostgreSQL server at TEST_DATABASE_URL. */
export async function createPostgresDatabase() {
  if (!serverUrl) throw new Error('Set TEST_DATABASE_URL to a PostgreSQL server to use.');
  const name = `optical_shop_${randomBytes(8).toString('hex')}`;
  await execute(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
  return { url, drop: () => execute(`drop database ${name} with (force)`) };
}
