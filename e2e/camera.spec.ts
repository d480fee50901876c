import { addItem } from '../backend/testing/records';
import { cameraShowing } from './support/camera';
import { orderEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { signIn } from './support/pages';

const BARCODE = '036000291452';
test.use(cameraShowing(BARCODE));

test('a barcode shown to the camera adds its line, with nothing fetched from outside', async ({
  page,
  owner,
  server,
}) => {
  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  await addItem(owner, { name: 'Saline', barcode: BARCODE });
  await signIn(page, owner, '/order-editor');
  const editor = orderEditor(page);
  await editor.goodsSearch.waitFor();
  expect(asked.filter((url) => url.endsWith('.wasm'))).toEqual([]);

  await editor.button('Scan a barcode').click();
  await expect(editor.quantity('Saline')).toHaveValue('1');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(editor.lines).toHaveCount(1);
  expect(asked.filter((url) => url.endsWith('.wasm'))).toHaveLength(1);
  expect(asked.filter((url) => url.startsWith('http') && !url.startsWith(server.url))).toEqual([]);
});

test('the camera stays on through a delivery', async ({ page, owner }) => {
  await addItem(owner, { name: 'Saline', barcode: BARCODE });
  await signIn(page, owner, '/inventory');
  await page.getByRole('button', { name: 'Receive a delivery' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Scan a barcode' }).click();
  await expect(page.getByText('Counted: Saline')).toBeVisible();
  await expect(page.locator('video')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('textbox', { name: 'Received: Saline' })).toBeVisible();
});
