import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { addOrder } from '../../backend/testing/records';
import { signInToApi } from '../support/api';
import { startServer, tempFolder } from '../support/program';

// A sample shop as each release stored it, and beside it what that release answered about it.
// These files never change: every later release must open them whole.
const FOLDER = new URL('released/', import.meta.url);
const RELEASES = readdirSync(FOLDER).flatMap((file) => /^(.+)\.json$/.exec(file)?.[1] ?? []);

test.each(RELEASES)('a shop stored by release %s opens whole, and trades on', async (release) => {
  const read = (ending) => readFileSync(new URL(`${release}.${ending}`, FOLDER));
  const { credentials, answers, next_order_no } = JSON.parse(read('json'));
  const dataDir = tempFolder();
  writeFileSync(join(dataDir, 'shop.sqlite'), gunzipSync(read('sqlite.gz')));

  const server = await startServer({ dataDir });
  try {
    const owner = await signInToApi(server.url, credentials);
    for (const [path, answer] of Object.entries(answers)) {
      expect(await owner.ok.get(path), path).toMatchObject(answer);
    }
    expect((await addOrder(owner)).order_no).toBe(next_order_no);
  } finally {
    await server.stop();
  }
});
