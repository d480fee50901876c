import type { Page } from '@playwright/test';

export const button = (scope: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const field = (scope: Pick<Page, 'getByLabel'>, label: string | RegExp) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

export const textbox = (scope: Pick<Page, 'getByRole'>, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

/** Inactive tabs stay in the page, so only what is in view counts. */
export const shown = (scope: Pick<Page, 'getByText'>, text: string | RegExp) =>
  scope.getByText(text).filter({ visible: true });

export async function chooseFromMenu(page: Page, entry: string) {
  await button(page, 'Menu').click();
  await button(page.getByRole('dialog'), entry).click();
}
