import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { refuseTooNew } from './oldest-browsers.js';
import { fingerprint, root, run, whenOutdated } from './steps.js';

/**
 * The environment for Expo's command line, which is kept from calling out.
 * @returns {Record<string, string>}
 */
export function expoSettings() {
  // Metro caches in the temporary folder, where two checkouts would read each other's output.
  const cache = join(root, '.cache/metro');
  mkdirSync(cache, { recursive: true });
  return { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TMPDIR: cache };
}

/**
 * @param {string} flags
 * @returns {void}
 */
export function expoExport(flags) {
  const env = { ...expoSettings(), NODE_ENV: 'production' };
  run(`npx --no -- expo export ${flags}`, { folder: 'frontend', env });
}

/**
 * Writes sw.js, which keeps the app's own files so that it reloads without a network.
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function writeServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico}'],
    // By default workbox leaves out paths with node_modules in them, where Expo puts the fonts.
    globIgnores: [],
    swDest: join(folder, 'sw.js'),
    navigateFallback: 'index.html',
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // A file that workbox skips, with only a warning, would break the offline reload.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/**
 * @param {string} folder
 * @returns {void}
 */
function precompress(folder) {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(html|js|css|ttf|wasm)$/.test(name)) continue;
    const file = join(folder, name);
    const bytes = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(bytes));
    // Browsers accept brotli only over HTTPS and from localhost.
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

/** @returns {Promise<void>} */
export function buildWeb() {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const inputs = fingerprint(
    ['frontend', 'domain', 'scripts/build-web.js', 'package-lock.json'],
    settings.sort(),
  );
  return whenOutdated('dist/web/.stamp', inputs, async () => {
    console.log('Building the web app…');
    // Built aside and swapped in, so that a running server never serves half a build.
    const staged = join(root, 'frontend/dist/web');
    expoExport('--platform web --output-dir dist/web');
    await writeServiceWorker(staged);
    await refuseTooNew(staged);
    precompress(staged);
    rmSync(join(root, 'dist/web'), { recursive: true, force: true });
    mkdirSync(join(root, 'dist'), { recursive: true });
    renameSync(staged, join(root, 'dist/web'));
  });
}
