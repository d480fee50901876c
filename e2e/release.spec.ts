import { cpSync, mkdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { writeServiceWorker } from '../scripts/build-web';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { openShop } from './support/people';
import { startServer, tempFolder } from './support/program';
import { button } from './support/screens';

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
  browser,
}) => {
  const [folder, dataDir] = [tempFolder(), tempFolder()];
  const first = await startServer({ cli: await installRelease(folder, 'first'), dataDir });
  const page = await browser.newPage({ baseURL: first.url, serviceWorkers: 'allow' });
  const release = page.locator('meta[name=release]');
  await signIn(page, await openShop(first), '/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await first.stop();
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Offline');
  await expect(button(page, 'Reload')).toHaveCount(0);
  await expect(release).toHaveAttribute('content', 'first');
  const fonts = () => page.evaluate(() => [...document.fonts].map(({ status }) => status));
  await expect.poll(fonts).toContain('loaded');
  expect(await fonts()).not.toContain('error');

  const flags = ['--port', new URL(first.url).port];
  const second = await startServer({ cli: await installRelease(folder, 'second'), dataDir, flags });
  // The tab stays open, as at a counter.
  await button(page, 'Reload').click();
  await expect(release).toHaveAttribute('content', 'second');
  await expect(button(page, 'Menu')).toBeVisible();
  await expect(button(page, 'Reload')).toHaveCount(0);
  await page.close();
  await second.stop();
});
