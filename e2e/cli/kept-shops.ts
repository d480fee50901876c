// A sample shop as each release stored it on each engine, and what that release answered about it.
// These files never change: every later release must open them whole.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { createPostgresDatabase } from '../../backend/testing/postgres';
import { tempFolder } from '../support/program';

const FOLDER = new URL('released/', import.meta.url);

export const RELEASES = readdirSync(FOLDER).flatMap(
  (file) => /^([\d.]+)\.json$/.exec(file)?.[1] ?? [],
);

/** A fresh copy of the shop, with the `dataDir` and `env` that a server opens it by. */
export async function keptShop(release: string, engine: string) {
  const read = (ending) => readFileSync(new URL(`${release}.${ending}`, FOLDER));
  const shop = { ...JSON.parse(read('json')), dataDir: tempFolder() };
  if (engine === 'sqlite') {
    const file = join(shop.dataDir, 'shop.sqlite');
    writeFileSync(file, gunzipSync(read('sqlite.gz')));
    return { ...shop, env: {}, location: { engine, file } };
  }
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  const client = new pg.Client(url);
  await client.connect();
  await client.query(String(gunzipSync(read('postgres.sql.gz')))).finally(() => client.end());
  return { ...shop, env: { DATABASE_URL: url }, location: { engine, url } };
}
