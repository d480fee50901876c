import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { addCustomer, addItem, addOrder } from '../backend/testing/records';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { openShop } from './support/people';

const SECTIONS = ['Customers', 'Orders', 'Payments', 'Inventory', 'Home'];

const section = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('tab', { name });
const shown = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();
const storage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function orderFor(owner, name: string) {
  const customer = await addCustomer(owner, { name });
  return addOrder(owner, { customer_id: customer.id });
}

async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/sign-in/);
}

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('lists stay after a reload, and the app recovers by itself', async ({
    page,
    context,
    owner,
  }) => {
    await orderFor(owner, 'Marta Ruiz');
    await signIn(page, owner, '/orders');
    await expect.poll(() => storage(page)).toContain('Marta Ruiz');
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await context.setOffline(true);
    await expect(shown(page, 'Offline')).toBeVisible();
    await page.reload();
    await expect(shown(page, 'Offline')).toBeVisible();
    await expect(shown(page, 'Marta Ruiz')).toBeVisible();
    await expectAccessible(page);
    await section(page, 'Inventory').click();
    await expect(shown(page, 'Not on this device yet')).toBeVisible();

    await addItem(owner, { name: 'Round frame' });
    await context.setOffline(false);
    await expect(shown(page, 'Round frame')).toBeVisible();
    await expect(shown(page, 'Offline')).toBeHidden();
  });

  test('a sign-out holds when the network is back', async ({ page, context, owner }) => {
    await signIn(page, owner);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await signOut(page);
    await context.setOffline(false);
    await page.goto('/app/orders');
    await expect(page).toHaveURL(/sign-in/);
    await expect.poll(() => context.cookies()).toEqual([]);
  });
});

test('a server that stays silent counts as offline', async ({ page, owner }) => {
  await signIn(page, owner);
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    () => {},
  );
  await section(page, 'Orders').click();
  await expect(shown(page, 'Offline')).toBeVisible({ timeout: 40_000 });
});

test('two tabs whose access token has expired carry on', async ({ page, context, owner }) => {
  await signIn(page, owner);
  const tabs = [page, await context.newPage()];
  const expired = new Set<string | undefined>();
  for (const tab of tabs) {
    const asked = tab.waitForResponse('**/me');
    await tab.goto('/app/');
    expired.add((await asked).request().headers().authorization);
  }
  // The server's clock cannot be moved from here, so it is handed a token that it refuses.
  // A token issued in the same second is the same text, hence only until the tab has renewed.
  const renewed = new Set<Page>();
  for (const tab of tabs) {
    await tab.route(
      ({ pathname }) => !pathname.startsWith('/app/'),
      (route, request) => {
        if (request.url().endsWith('/auth/refresh')) renewed.add(tab);
        const headers = request.headers();
        const refused = !renewed.has(tab) && expired.has(headers.authorization);
        return route.continue(
          refused ? { headers: { ...headers, authorization: 'Bearer expired' } } : {},
        );
      },
    );
  }

  await orderFor(owner, 'Marta Ruiz');
  for (const name of ['Orders', 'Payments', 'Customers']) {
    await Promise.all(tabs.map((tab) => section(tab, name).click()));
    for (const tab of tabs) await expect(shown(tab, 'Marta Ruiz')).toBeVisible();
  }
  expect(renewed.size).toBe(2);
});

test('signing out leaves nothing of the shop in any tab or in storage', async ({
  page,
  context,
  server,
  owner,
}) => {
  await orderFor(owner, 'Marta Ruiz');
  await signIn(page, owner, '/orders');
  const other = await context.newPage();
  await other.goto('/app/customers');
  await expect(shown(other, 'Marta Ruiz')).toBeVisible();
  await expect.poll(() => storage(page)).toContain('Marta Ruiz');

  await signOut(page);
  await expect(other).toHaveURL(/sign-in/);
  await expect.poll(() => storage(page)).toBe('{}');

  const next = await openShop(server);
  await orderFor(next, 'Tom Okafor');
  await signIn(page, next, '/orders');
  await expect.poll(() => storage(page)).toContain('Tom Okafor');
  await section(other, 'Customers').click();
  await expect(shown(other, 'Tom Okafor')).toBeVisible();
  for (const held of [await storage(page), await page.content(), await other.content()]) {
    expect(held).not.toContain('Marta Ruiz');
    expect(held).not.toContain(owner.email);
  }
});

test('the app asks no other origin for anything', async ({ page, context, server, owner }) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await orderFor(owner, 'Marta Ruiz');
  await signIn(page, owner);
  for (const name of SECTIONS) await section(page, name).click();
  for (const path of ['order-editor', 'reports', 'staff', 'shop-profile', 'support', 'import']) {
    await page.goto(`/app/${path}`);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  }
  expect([...origins]).toEqual([server.url]);
});

test('the first script asks for no text that only comes with the second', async ({ page }) => {
  await page.goto('/app/');
  const source = await page.locator('script[src*=entry]').getAttribute('src');
  const script = await (await page.request.get(source ?? '')).text();
  function keysOf(part: string) {
    const index = readFileSync(`frontend/constants/translations/en/${part}.ts`, 'utf8');
    const areas = [...index.matchAll(/from '\.\/(\w+)'/g)].map(([, area]) => area);
    return script.match(new RegExp(`["'\`](${areas.join('|')})\\.[\\w$.]+`, 'g'));
  }
  expect(keysOf('first')).not.toBeNull();
  expect(keysOf('later')).toBeNull();
});

test.describe('a screen whose script did not come', () => {
  const LATER_SCRIPT = '**/later-screens-*';

  test.beforeEach(async ({ page, owner }) => {
    await page.route(LATER_SCRIPT, (route) => route.abort());
    await signIn(page, owner);
    await section(page, 'Orders').click();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  test('opens at the next try', async ({ page }) => {
    await page.unroute(LATER_SCRIPT);
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByRole('tab', { name: 'Completed' })).toBeVisible();
  });

  test('leaves a way to sign out', async ({ page }) => {
    await page.getByRole('button', { name: 'Menu' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  });

  test('opens by itself when the network is back', async ({ page, context }) => {
    await context.setOffline(true);
    await expect(shown(page, 'Not on this device yet')).toBeVisible();
    await page.unroute(LATER_SCRIPT);
    await context.setOffline(false);
    await expect(page.getByRole('tab', { name: 'Completed' })).toBeVisible();
  });
});

test.describe('on a Spanish device', () => {
  test.use({ locale: 'es-ES' });

  test('the app speaks Spanish until English is chosen', async ({ page, owner }) => {
    await signIn(page, owner);
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
    await page.getByRole('button', { name: 'Menú' }).click();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'English' }).click();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('button', { name: 'Menu' })).toBeFocused();
    await page.reload();
    await expect(section(page, 'Orders')).toBeVisible();
  });
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('the Tab key reaches nothing that the editor covers', async ({ page, owner }) => {
    await orderFor(owner, 'Marta Ruiz');
    await signIn(page, owner);
    await section(page, 'Orders').click();
    await page.getByRole('button', { name: 'New order' }).click();
    await page.getByRole('searchbox', { name: 'Customer name or phone' }).focus();

    const covered = page.locator('[aria-hidden=true] :focus');
    for (let step = 0; step < 12; step++) {
      await page.keyboard.press('Shift+Tab');
      expect(await covered.count()).toBe(0);
    }
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(shown(page, 'Marta Ruiz')).toBeVisible();
    await expect(section(page, 'Orders')).toBeVisible();
  });

  test('Back closes the record, and then leaves the list', async ({ page, owner }) => {
    const order = await orderFor(owner, 'Marta Ruiz');
    await signIn(page, owner);
    await section(page, 'Orders').click();
    for (const close of [
      () => page.goBack(),
      () => page.getByRole('button', { name: 'Back', exact: true }).click(),
    ]) {
      await shown(page, 'Marta Ruiz').click();
      await expect(page).toHaveURL(new RegExp(order.id));
      await close();
      await expect(page).toHaveURL(/\/app\/orders$/);
    }
    await page.goBack();
    await expect(section(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  });
});
