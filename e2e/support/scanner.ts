import type { Page } from '@playwright/test';

/** Types a code and Enter as a USB scanner does. Each key carries its time, so a slow machine changes nothing. */
export async function scanWithKeys(page: Page, code: string) {
  const devtools = await page.context().newCDPSession(page);
  const timestamp = Date.now() / 1000;
  const enter = { key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 };
  for (const key of [...[...code].map((text) => ({ key: text, text })), enter]) {
    for (const type of ['keyDown', 'keyUp'] as const)
      await devtools.send('Input.dispatchKeyEvent', { type, timestamp, ...key });
  }
  await devtools.detach();
}
