import { addItem } from '../backend/testing/records';
import { ownClock } from './support/clock';
import { expect, test as shared } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { runCli, startServer, tempFolder } from './support/program';
import { openShop } from './support/people';
import { button, chooseFromMenu, field, shown } from './support/screens';

/** Each test has a server of its own, with one shop and a clock that it can set. */
const test = shared.extend({
  alone: async ({ browserName: _ }, use) => {
    const clock = ownClock();
    const server = await startServer({ env: clock.env });
    await use({ clock, server });
    await server.stop();
  },
  baseURL: ({ alone }, use) => use(alone.server.url),
  owner: async ({ alone }, use) => use(await openShop(alone.server)),
});

test('the owner is warned of a single disk, and downloads a backup', async ({ page, owner }) => {
  await addItem(owner);
  await signIn(page, owner);
  const warning = shown(page, 'No backup has left the server’s disk');
  await expect(warning).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Download a backup').click();
  await field(page, 'Your password').fill('a guess');
  await button(page, 'Download').click();
  await expect(shown(page, 'This is not your current password')).toBeVisible();
  await field(page, 'Your password').fill(owner.password);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^optical-shop-[\d-]{10}\.sqlite$/);
  expect((await runCli(['restore', await download.path(), '--data', tempFolder()])).code).toBe(0);
  await expect(warning).toHaveCount(0);

  await chooseFromMenu(page, 'Shop Profile');
  await expect(shown(page, 'Newest good backup').locator('..')).toContainText(/\d{4}/);
  await expect(shown(page, 'None yet')).toHaveCount(0);
});

test('a clock that fell back is shown, and the owner confirms it', async ({
  page,
  owner,
  alone,
}) => {
  alone.clock.shiftDays(-30);
  await signIn(page, owner);
  await expect(page.getByRole('alert')).toContainText('Nothing can be saved');
  await expectAccessible(page);

  await button(page, 'The server’s date is right').click();
  await button(page, 'Yes, use this date').click();
  await expect(page.getByRole('alert')).toContainText('and this device’s is');
  await addItem(owner);
});
