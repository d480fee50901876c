import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint, root, whenOutdated } from './steps.js';

/** Loading these from their hundreds of files would more than double the server's start. */
const INLINED = /^(@?fastify|kysely|zod|libphonenumber-js|uuid|lru-cache)/;

/** @returns {Promise<void>} */
export function buildServer() {
  const inputs = fingerprint(['backend', 'domain', 'scripts', 'package.json', 'package-lock.json']);
  return whenOutdated('dist/server/.stamp', inputs, async () => {
    console.log('Building the server…');
    const esbuild = await import('esbuild');
    const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
    rmSync(join(root, 'dist/server'), { recursive: true, force: true });
    await esbuild.build({
      absWorkingDir: root,
      entryPoints: {
        cli: 'backend/cli/main.ts',
        'server-thread': 'backend/cli/server-thread.ts',
        'sqlite-reader': 'backend/db/sqlite-reader.ts',
        'import-job': 'backend/imports/job-thread.ts',
        'backup-job': 'backend/backups/job-process.ts',
      },
      outdir: 'dist/server',
      bundle: true,
      // Each command is a chunk of its own, and loads only the libraries it uses.
      splitting: true,
      external: Object.keys(dependencies).filter((name) => !INLINED.test(name)),
      // The CommonJS libraries among them call require.
      banner: {
        js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
      },
      // Node keeps a script's text in memory. Names stay, for stack traces.
      minifyWhitespace: true,
      lineLimit: 500,
      legalComments: 'external',
      platform: 'node',
      format: 'esm',
      target: 'node20',
      logLevel: 'warning',
    });
  });
}
