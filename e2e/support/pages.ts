import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { Credentials } from './api';

/** Signs in through the form, in any language, and then opens `path` of the app. */
export async function signIn(page: Page, { email, password }: Credentials, path = '/') {
  await page.goto('/app/');
  const secret = page.locator('input[type=password]');
  await secret.fill(password);
  await page.locator('input:not([type=password])').first().fill(email);
  await secret.press('Enter');
  await expect(secret).toHaveCount(0, { timeout: 30_000 });
  if (path !== '/') await page.goto(`/app${path}`);
}

/** Fails on whatever axe rates serious or critical. It looks again, as a toast may be fading. */
export async function expectAccessible(page: Page) {
  async function faults() {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  }
  await expect.poll(faults, { timeout: 60_000 }).toEqual([]);
}
