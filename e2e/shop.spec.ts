import { randomBytes } from 'node:crypto';
import { png } from '../backend/testing/pictures';
import { addOrder } from '../backend/testing/records';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { mailedLink, newEmail, ownAddress } from './support/people';
import { runCli } from './support/program';
import { button, chooseFromMenu, field, heading, shown } from './support/screens';

const HOME = /\/app\/?$/;

async function chooseLogo(page, mimeType, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Choose a|Change) logo$/).click();
  await (await chooser).setFiles({ name: 'logo', mimeType, buffer });
}

test('the owner edits the profile while a till takes an order', async ({ page, owner }) => {
  await signIn(page, owner);
  await chooseFromMenu(page, 'Shop Profile');
  await field(page, 'Tax rate %').fill('8,875');
  await field(page, 'Currency').selectOption('USD');
  await addOrder(owner);
  await button(page, 'Save').click();
  await expect(shown(page, 'The currency cannot change after the first order')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Currency').selectOption('EUR');
  await button(page, 'Save').click();
  await expect(page).toHaveURL(HOME);
  expect(await owner.ok.get('/shops/current')).toMatchObject({
    tax_rate: 8.875,
    next_invoice_no: 2,
  });

  await chooseFromMenu(page, 'Shop Profile');
  await expect(shown(page, 'The next order will be INV-000002')).toBeVisible();
});

test('a large picture is shrunk into a logo, which staff see and cannot change', async ({
  page,
  browser,
  owner,
  staff,
}) => {
  await signIn(page, owner, '/shop-profile');
  await chooseLogo(page, 'image/png', Buffer.from('no picture'));
  await expect(shown(page, 'could not be read as a picture')).toBeVisible();

  const logoIn = (tab) => tab.getByRole('img', { name: 'The shop’s logo' });
  const pictures = [
    ['image/jpeg', await page.screenshot({ type: 'jpeg' })],
    ['image/png', png(2400, 1200, randomBytes)],
  ];
  for (const [type, bytes] of pictures) {
    await page.goto('/app/shop-profile');
    await chooseLogo(page, type, bytes);
    await expect(logoIn(page).last()).toHaveAttribute('src', new RegExp(`^data:${type}`));
    await button(page, 'Save').click();
    await expect(page).toHaveURL(HOME);
    expect((await owner.get('/shops/current/logo')).headers['content-type']).toBe(type);
  }

  const theirs = await browser.newPage();
  await signIn(theirs, staff, '/shop-profile');
  await expect(logoIn(theirs)).toHaveJSProperty('naturalWidth', 480);
  await expect(shown(theirs, 'Only an owner can change these details')).toBeVisible();
  await expect(theirs.getByRole('textbox')).toHaveCount(0);
  await theirs.close();
});

test('an invited person goes straight to Home, and is signed out when deactivated', async ({
  page,
  browser,
  server,
  owner,
}) => {
  const email = newEmail('staff');
  await signIn(page, owner);
  await chooseFromMenu(page, 'Staff');
  await button(page, 'Invite').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send invitation').click();
  await expect(shown(page, 'This server sends no e-mail')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(page);

  const theirs = await browser.newPage();
  await theirs.goto(await mailedLink(server, email));
  await expect(heading(theirs, 'Join Test Optics')).toBeVisible();
  await button(theirs, 'Join the shop').click();
  await expect(theirs).toHaveURL(HOME);
  await chooseFromMenu(theirs, 'Account');
  await field(theirs, 'New password').fill('their own password');
  await button(theirs, 'Save').click();
  await expect(heading(theirs, 'Change your password')).toBeVisible();

  async function setActive(active) {
    await button(page, new RegExp(email)).click();
    await page.getByRole('switch', { name: 'Active' }).setChecked(active);
    await button(page, 'Save').click();
    await expect(shown(page, 'Deactivated')).toHaveCount(active ? 0 : 1);
  }
  await page.reload();
  await setActive(false);
  await theirs.goto('/app/orders');
  await expect(button(theirs, 'Sign in')).toBeVisible();
  await setActive(true);
  await signIn(theirs, { email, password: 'their own password' });
  await theirs.close();
});

test('an invitation is withdrawn, and the last owner cannot step down', async ({
  page,
  server,
  owner,
}) => {
  const email = newEmail('staff');
  await owner.ok.post('/staff-invites', { email }, ownAddress());
  await signIn(page, owner, '/staff');
  await button(page, new RegExp(owner.email)).click();
  await field(page, 'Role').selectOption('staff');
  await button(page, 'Save').click();
  await expect(shown(page, 'A shop needs one active owner')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Invitations' }).click();
  await button(page, 'Withdraw').click();
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await expect(shown(page, 'No open invitations')).toBeVisible();
  await page.goto(await mailedLink(server, email));
  await expect(shown(page, 'This link has been used or has expired')).toBeVisible();
});

test('a ticket is answered from the command line, and the Help centre opens', async ({
  page,
  server,
  staff,
}) => {
  await signIn(page, staff);
  await chooseFromMenu(page, 'Support');
  await button(page, 'New ticket').click();
  await field(page, 'Subject').fill('<b>Printing</b>');
  await field(page, 'Message').fill('The invoice comes out blank.');
  await button(page, 'Send').click();
  await expect(heading(page, '<b>Printing</b>')).toBeVisible();

  const tickets = (...flags) => runCli(['tickets', ...flags, '--data', server.dataDir]);
  const { stdout } = await tickets();
  expect(stdout).toMatch(/On app_version \d+\.\d+\.\d+, platform web, device Chrom/);
  const [, id] = new RegExp(`(\\w+)  open  .*\\n  From ${staff.email}`).exec(stdout);
  await tickets(id, '--reply', 'Choose A4 in the print window.');
  await page.reload();
  await expect(shown(page, 'Answered')).toBeVisible();
  await expect(shown(page, 'Choose A4 in the print window.')).toBeVisible();
  await expectAccessible(page);

  const opened = page.context().waitForEvent('page');
  await button(page, 'Help centre').click();
  const help = await opened;
  await expect(help).toHaveURL(/\/help\?lang=en$/);
  await help.getByRole('navigation').getByRole('link', { name: 'Your account' }).click();
  await expect(heading(help, 'Signing in')).toBeInViewport();
  await expectAccessible(help);
});
