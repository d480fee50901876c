import { cpSync, mkdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { writeServiceWorker } from '../scripts/build-web';
import { expect, test } from './support/fixtures';
import { startServer, tempFolder } from './support/program';

test.use({ serviceWorkers: 'allow' });

/** A copy of the built product whose page carries a release's name. */
async function installRelease(folder, name) {
  rmSync(folder, { recursive: true });
  mkdirSync(folder);
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  cpSync('package.json', join(folder, 'package.json'));
  const isBuiltAfterExport = (file) => /\.(br|gz)$|sw\.js$/.test(file);
  cpSync('dist', join(folder, 'dist'), {
    recursive: true,
    filter: (file) => !isBuiltAfterExport(file),
  });
  const page = join(folder, 'dist/web/index.html');
  const marked = readFileSync(page, 'utf8').replace(
    '<head>',
    `<head><meta name="release" content="${name}">`,
  );
  writeFileSync(page, marked);
  await writeServiceWorker(join(folder, 'dist/web'));
  return join(folder, 'dist/server/cli.js');
}

test('the app opens with its server down, and a new release replaces the cached one', async ({
  page,
}) => {
  const folder = tempFolder();
  const release = page.locator('meta[name=release]');
  const first = await startServer({ cli: await installRelease(folder, 'first') });
  await page.goto(first.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await first.stop();
  await page.reload();
  await expect(page.locator('input[type=password]')).toBeVisible();
  await expect(release).toHaveAttribute('content', 'first');
  const fonts = () => page.evaluate(() => [...document.fonts].map(({ status }) => status));
  await expect.poll(fonts).toContain('loaded');
  expect(await fonts()).not.toContain('error');

  const flags = ['--port', new URL(first.url).port];
  const second = await startServer({ cli: await installRelease(folder, 'second'), flags });
  // One visit fetches the new release in the background, and the next one runs it.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('ServiceWorker.enable');
  let visits = 0;
  await expect(async () => {
    // An update can wait for the old worker to stop, which it does not by itself under a debugger.
    if (++visits > 2) await devtools.send('ServiceWorker.stopAllWorkers');
    await page.reload();
    await expect(release).toHaveAttribute('content', 'second', { timeout: 5000 });
  }).toPass();
  await expect(page.locator('input[type=password]')).toBeVisible();
  await second.stop();
});
