import { addCustomer, addOrder } from '../backend/testing/records';
import { MAX_LINES } from '../domain/order-requests';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { button } from './support/screens';

test('the longest order shows every line, in order', async ({ page, owner }) => {
  const names = Array.from({ length: MAX_LINES }, (_, index) => `Part ${index + 1}`);
  const lines = names.map((description) => ({ description, qty: 1, unit_price: 100 }));
  const { id } = await addOrder(owner, { lines });
  await signIn(page, owner, `/orders/${id}`);
  const parts = page.getByText(/^Part \d+$/);
  await expect(parts).toHaveText(names);
  await expect(async () => {
    await parts.last().scrollIntoViewIfNeeded();
    await expect(parts.last()).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('a list mounts few of its rows, and is where it was after Back', async ({ page, owner }) => {
    for (let count = 10; count < 80; count++) await addCustomer(owner, { name: `Person ${count}` });
    await signIn(page, owner, '/customers');
    const rows = page.getByRole('button', { name: /Person \d/ });
    const last = button(page, /Person 79/);
    await rows.first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(last).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();
    expect(await rows.count()).toBeLessThan(30);

    await last.click();
    await expect(button(page, 'Add prescription')).toBeVisible();
    await page.goBack();
    await expect(last).toBeInViewport({ ratio: 1 });
  });

  test('a match opened before the address has the search stays open', async ({ page, owner }) => {
    await addCustomer(owner, { name: 'Ana Ruiz' });
    await page.clock.install();
    await signIn(page, owner, '/customers');
    const match = button(page, /Ana Ruiz/);
    await expect(match).toBeVisible();
    await page.getByRole('searchbox').fill('ruiz');
    await match.click();
    await page.clock.fastForward(1000);
    await expect(button(page, 'Add prescription')).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('searchbox')).toHaveValue('ruiz');
    await expect(match).toBeVisible();
  });
});
