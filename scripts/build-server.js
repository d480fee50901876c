import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint, root, whenOutdated } from './steps.js';

/** @returns {Promise<void>} */
export function buildServer() {
  const inputs = fingerprint(['backend', 'domain', 'scripts', 'package.json', 'package-lock.json']);
  return whenOutdated('dist/server/.stamp', inputs, async () => {
    console.log('Building the server…');
    const esbuild = await import('esbuild');
    rmSync(join(root, 'dist/server'), { recursive: true, force: true });
    await esbuild.build({
      absWorkingDir: root,
      entryPoints: { cli: 'backend/cli/main.ts', 'sqlite-reader': 'backend/db/sqlite-reader.ts' },
      outdir: 'dist/server',
      bundle: true,
      // Each command is a chunk of its own, and loads only the libraries it uses.
      splitting: true,
      packages: 'external',
      // The domain is not published by itself, so it goes into the bundle.
      alias: { '@optical-shop/domain': './domain' },
      platform: 'node',
      format: 'esm',
      target: 'node20',
      logLevel: 'warning',
    });
  });
}
