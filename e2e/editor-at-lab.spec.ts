import { addGlasses, labStep } from '../backend/testing/glasses';
import { orderEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';
import { todayOf } from './support/people';

test.use({ viewport: { width: 820, height: 1180 } });

test('on an upright tablet, changing a pair that the lab has says to tell the lab', async ({
  page,
  owner,
}) => {
  const order = await addGlasses(owner);
  await labStep(owner.ok, order, { sent_on: todayOf(owner) });
  await signIn(page, owner, `/order-editor?edit=${order.id}`);
  const editor = orderEditor(page);
  const remark = page.getByText('The lab already has its ticket');
  await editor.discount.fill('10');
  await expect(editor.figure('total')).toContainText('€209.00');
  await expect(remark).toHaveCount(0);
  await page.getByRole('combobox', { name: 'Use', exact: true }).selectOption('near');
  await expect(remark).toBeVisible();
});
