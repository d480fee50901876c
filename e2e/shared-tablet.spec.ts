import type { Page } from '@playwright/test';
import { addCustomer, addItem } from '../backend/testing/records';
import { counter } from './support/counter';
import { orderEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { button, chooseFromMenu, field, heading, shown } from './support/screens';

const PINS = { Olga: '4826', Ana: '917350' };
const lockScreen = (page: Page) => heading(page, 'Who is working?');
const switchButton = (page: Page, name = '') => button(page, new RegExp(`${name}: Switch user$`));
const stored = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function share(page: Page) {
  await button(page, 'Share this device').click();
  await counter(page).confirm('Share');
}

async function choosePin(page: Page, name: string) {
  await button(page, 'Choose your PIN').click();
  await field(page, 'Your name (optional)').fill(name);
  await field(page, 'PIN').fill(PINS[name]);
  await counter(page).confirm('Save');
}

async function byPassword(page: Page, { email, password }) {
  await button(page, 'Use a password').click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function unlock(page: Page, name: string) {
  await button(page, name).click();
  for (const digit of PINS[name]) await button(page, digit).click();
  await expect(switchButton(page, name)).toBeVisible();
}

async function switchTo(page: Page, name: string) {
  await switchButton(page).click();
  await unlock(page, name);
}

/** Leaves Olga, the owner, signed in on a shared tablet. */
async function sharedTablet(page: Page, owner, staff) {
  for (const [name, person] of Object.entries({ Olga: owner, Ana: staff })) {
    await person.ok.patch('/me', { name });
    await person.ok.put('/me/pin', { pin: PINS[name] });
  }
  await signIn(page, owner, '/shop-profile');
  await share(page);
}

test('two people share a tablet through a morning', async ({ page, owner, staff }) => {
  test.slow();
  const [editor, desk] = [orderEditor(page), counter(page)];
  await addItem(owner, { name: 'Aviator', price: 10_000, quantity: 9 });
  for (const name of ['Carla Ruiz', 'Dev Patel']) await addCustomer(owner, { name });
  async function startOrder(customer: string) {
    await button(page, 'New order').click();
    await editor.pickCustomer(customer);
    await editor.addItem('Aviator');
    await editor.payAdvance('30');
  }

  await signIn(page, owner);
  await expect(button(page, 'New order')).toBeVisible();
  await expect(switchButton(page)).toHaveCount(0);
  await chooseFromMenu(page, 'Account');
  await expect(button(page, 'Save name')).toBeVisible();
  await expect(page.getByText(/PIN/)).toHaveCount(0);
  await chooseFromMenu(page, 'Shop Profile');
  await share(page);
  await choosePin(page, 'Olga');

  await switchButton(page, 'Olga').click();
  await button(page, staff.email).click();
  await expect(shown(page, 'You have no PIN yet')).toBeVisible();
  await byPassword(page, staff);
  await choosePin(page, 'Ana');

  // Ana is called away in the middle of an order, which Olga does not see.
  await startOrder('Carla Ruiz');
  await switchTo(page, 'Olga');
  await button(page, 'New order').click();
  await expect(editor.customerSearch).toBeVisible();
  await expect(editor.lines).toHaveCount(0);
  await desk.section('Home');
  await startOrder('Dev Patel');
  const olgas = await editor.save();
  await expect(shown(page, /· Olga/).first()).toBeVisible();

  await switchTo(page, 'Ana');
  await button(page, 'New order').click();
  await expect(editor.advance).toHaveValue(/^30/);
  const anas = await editor.save();
  await expect(shown(page, /· Ana/).first()).toBeVisible();
  await page.goto(`/app/orders/${olgas}`);
  await button(page, 'Add payment').click();
  await desk.enter('20', 'Card');
  await desk.dialog.getByRole('button', { name: /^Save/ }).click();
  await expect(shown(page, /· Ana/)).toHaveCount(1);

  expect(await owner.ok.get(`/orders/${olgas}`)).toMatchObject({
    customer_name: 'Dev Patel',
    created_by_name: 'Olga',
    payments: [{ created_by_name: 'Olga' }, { created_by_name: 'Ana' }],
  });
  expect(await owner.ok.get(`/orders/${anas}`)).toMatchObject({
    customer_name: 'Carla Ruiz',
    created_by_name: 'Ana',
    payments: [{ created_by_name: 'Ana' }],
  });

  await switchTo(page, 'Olga');
  await chooseFromMenu(page, 'Reports');
  const takers = page.getByRole('table', { name: 'By who took the order' });
  for (const name of ['Ana', 'Olga'])
    await expect(takers.getByRole('row').filter({ hasText: name })).toContainText('110.00');
});

test('the owner’s reports and costs are gone for the next person, in every tab', async ({
  page,
  context,
  owner,
  staff,
}) => {
  const item = await addItem(owner, { name: 'Aviator', cost: 73_519 });
  await sharedTablet(page, owner, staff);
  await chooseFromMenu(page, 'Reports');
  await expect.poll(() => stored(page)).toContain('average_order');
  const other = await context.newPage();
  await other.goto(`/app/inventory/${item.id}`);
  await expect(shown(other, '735.19').first()).toBeVisible();
  await expect.poll(() => stored(page)).toContain('73519');

  await switchButton(page).click();
  for (const tab of [page, other]) {
    await expect(lockScreen(tab)).toBeVisible();
    await expect(tab.getByText(/735.19|Aviator|Revenue/)).toHaveCount(0);
  }
  expect(await stored(page)).not.toContain('"user.');
  await expect
    .poll(async () => (await context.cookies()).map(({ name }) => name))
    .toEqual([expect.stringContaining('device')]);
  await other.goto('/app/reports');
  await page.reload();
  for (const tab of [page, other]) await expect(lockScreen(tab)).toBeVisible();

  await unlock(page, 'Ana');
  await expect(switchButton(other, 'Ana')).toBeVisible();
  await other.goto(`/app/inventory/${item.id}`);
  await expect.poll(() => stored(page)).toContain('Aviator');
  await expect(other.getByText('735.19')).toHaveCount(0);
  expect(await stored(page)).not.toMatch(/73519|average_order/);
});

test('it locks after five idle minutes, also over an open form or while it is closed', async ({
  page,
  context,
  owner,
  staff,
}) => {
  await page.clock.install();
  await sharedTablet(page, owner, staff);
  await page.clock.fastForward('04:00');
  const reported = page.waitForResponse('**/me/activity');
  await page.getByRole('textbox').first().fill('Half typed');
  expect((await reported).status()).toBe(204);
  await page.clock.fastForward('04:46');
  await expect(shown(page, 'about to lock')).toBeVisible();
  await page.clock.fastForward('00:15');
  await expect(lockScreen(page)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await unlock(page, 'Olga');
  await page.reload();
  await expect(switchButton(page, 'Olga')).toBeVisible();
  await page.goto('about:blank');
  await page.clock.fastForward('05:01');
  await context.route('**/auth/**', (route) => route.abort());
  await page.goto('/app/reports');
  await expect(lockScreen(page)).toBeVisible();
  expect(await stored(page)).not.toContain('"user.');
});

test('five wrong tries need the password, and a withdrawn tablet is an ordinary one', async ({
  page,
  owner,
  staff,
}) => {
  await sharedTablet(page, owner, staff);
  await switchButton(page).click();
  await button(page, 'Olga').click();
  for (const left of [4, 3, 2, 1]) {
    await page.keyboard.type('0000');
    await expect(shown(page, `Tries left: ${left}`)).toBeVisible();
  }
  await expectAccessible(page);
  await page.keyboard.type('0000');
  await expect(shown(page, 'Your PIN is blocked')).toBeVisible();
  await byPassword(page, owner);
  await switchTo(page, 'Olga');

  await chooseFromMenu(page, 'Shop Profile');
  await button(page, 'Withdraw Counter').click();
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await expect(button(page, 'Sign up')).toBeVisible();
  await signIn(page, staff);
  await expect(button(page, 'New order')).toBeVisible();
  await expect(switchButton(page)).toHaveCount(0);
});

test('the name on the band leaves room for the title, also beside three buttons', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/shop-profile');
  await share(page);
  await button(page, 'Menu').click();
  await button(page.getByRole('dialog'), 'Español').click();
  await page.goto('/app/inventory');
  for (const width of [768, 820, 1024, 1280]) {
    await page.setViewportSize({ width, height: 800 });
    await expect(button(page, /Cambiar de usuario$/)).toBeVisible();
    const height = async () => (await heading(page, 'Inventario').boundingBox()).height;
    await expect.poll(height, `one line at ${width}`).toBeLessThan(40);
  }
});
