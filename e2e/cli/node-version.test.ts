import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runCli, tempFolder } from '../support/program';
import { refusal } from './sample-shop';

/** This Node, under another's number. */
function asNode(version) {
  const preload = join(tempFolder(), 'version.cjs');
  writeFileSync(
    preload,
    `Object.defineProperty(process.versions, 'node', { value: '${version}' })`,
  );
  return { NODE_OPTIONS: `--require "${preload}"` };
}

test.each(['24.19.0', '24.20.1', '24.21.0'])('Node %s is refused at once', async (version) => {
  const data = tempFolder();
  const outcome = await runCli(['serve', '--port', '0', '--data', data], asNode(version));
  expect(outcome).toMatchObject(refusal('Install Node.js 24.24 or later'));
  expect(readdirSync(data)).toEqual([]);
});

test.each(['22.19.0', '24.2.0', '24.18.1', '24.24.0'])(
  'Node %s is let through',
  async (version) => {
    expect((await runCli(['--version'], asNode(version))).code).toBe(0);
  },
);
