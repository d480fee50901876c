import { addItem } from '../backend/testing/records';
import { startCount } from '../backend/testing/supplies';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { button, shown } from './support/screens';

test('a count that takes long to book says how much is left', async ({ page, owner }) => {
  const count = await startCount(owner);
  await count.set(await addItem(owner), 4);
  await signIn(page, owner, `/stock-count?id=${count.id}`);
  await button(page, 'Finish').click();

  const halfway = { ...(await owner.ok.get(count.path)), status: 'finishing', unbooked: 12 };
  const finishing = new Promise((held) => void page.route('**/finish', held));
  await button(page, 'Book the differences').click();
  const request = await finishing;
  await page.route(`**${count.path}`, (route) => route.fulfill({ json: halfway }));
  await expect(shown(page, '12 items to go')).toBeVisible();

  await page.unroute(`**${count.path}`);
  await request.continue();
  await expect(shown(page, 'Booked, at cost')).toBeVisible();
  await expect(shown(page, 'items to go')).toHaveCount(0);
});
