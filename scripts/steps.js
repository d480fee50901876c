// Plain JavaScript with no dependencies: these steps run before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

const notSource =
  /^(\..*|node_modules|dist|android|ios|testing|__tests__|.*\.(test\.tsx?|tsbuildinfo))$/;

/** @typedef {{ folder?: string, env?: Record<string, string> }} Surroundings */

/**
 * Runs a command line in view of the user. A failure ends this process.
 * @param {string} command
 * @param {Surroundings} [surroundings]
 * @returns {void}
 */
export function run(command, { folder = '.', env } = {}) {
  const { status } = spawnSync(command, {
    cwd: join(root, folder),
    env: { ...process.env, ...env },
    shell: true,
    stdio: 'inherit',
  });
  if (status === 0) return;
  console.error(`\nFailed: ${command}`);
  process.exit(1);
}

/**
 * @param {string} path relative to the root
 * @returns {string[]}
 */
function sourceFiles(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .filter((name) => !notSource.test(name))
    .sort()
    .flatMap((name) => sourceFiles(`${path}/${name}`));
}

/**
 * @param {string[]} paths files and folders, relative to the root
 * @param {unknown} [settings] whatever else shapes the result
 * @returns {string}
 */
export function fingerprint(paths, settings = null) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of paths.flatMap(sourceFiles)) {
    hash.update(file).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

/**
 * Does the work unless the stamp shows that it was last finished from the same inputs.
 * @param {string} stampFile relative to the root
 * @param {string} inputs their fingerprint
 * @param {() => unknown} work
 * @returns {Promise<void>}
 */
export async function whenOutdated(stampFile, inputs, work) {
  const stamp = join(root, stampFile);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === inputs) return;
  rmSync(stamp, { force: true });
  await work();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, inputs);
}
