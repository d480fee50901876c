import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium, expect, test as base } from '@playwright/test';
import { issueServerCertificate } from '../backend/network/issue-certificates';
import { findChromium } from '../scripts/chromium';
import { ownNetwork, whyNoOwnNetwork } from './support/own-network';
import { credentialsIn, runCli, startServer, tempFolder } from './support/program';

const ADDRESS = '192.168.77.1';
const PLACE = `${ADDRESS}:4280`;

/** The built server on one machine, and Chromium and curl on another. */
const test = base.extend({
  async shop({ launchOptions }, use) {
    const { computer, tablet, remove } = await ownNetwork();
    const [dataDir, home] = [tempFolder(), tempFolder()];
    const authority = join(dataDir, 'https/authority.pem');
    const [servers, browsers] = [[], []];

    async function serve(...more) {
      const flags = ['--host', '0.0.0.0', '--port', '4280', ...more];
      servers.push(await startServer({ dataDir, flags, through: computer.inside }));
      return servers.at(-1);
    }
    async function openBrowser(args = []) {
      const executablePath = join(home, 'browser');
      const program = findChromium() ?? chromium.executablePath();
      const script = `#!/bin/sh\nexec ${tablet.inside.join(' ')} '${program}' "$@"\n`;
      writeFileSync(executablePath, script, { mode: 0o700 });
      const env = { PATH: process.env.PATH, HOME: home };
      browsers.push(await chromium.launch({ ...launchOptions, executablePath, env, args }));
      return browsers.at(-1).newPage({ serviceWorkers: 'allow' });
    }
    /** As Chromium's own settings would. */
    function install(file) {
      const store = join(home, '.pki/nssdb');
      execFileSync('mkdir', ['-p', store]);
      execFileSync('certutil', ['-d', store, '-N', '--empty-password']);
      execFileSync('certutil', ['-d', store, '-A', '-n', 'shop', '-t', 'C,,', '-i', file]);
    }
    const curl = (url, ...more) =>
      tablet.run('curl', '-sS', '--noproxy', '*', '--cacert', authority, ...more, url);

    await use({ computer, tablet, dataDir, authority, serve, openBrowser, install, curl });
    await Promise.all(browsers.map((browser) => browser.close()));
    await Promise.all(servers.map((server) => server.stop()));
    remove();
  },
});

const obstacle = whyNoOwnNetwork();
if (obstacle) console.warn(`The HTTPS tests are skipped. ${obstacle}`);
test.skip(Boolean(obstacle), obstacle);

test('a tablet installs the certificate, signs in, and has a camera and offline reload', async ({
  shop,
}) => {
  const { stdout } = await runCli(['demo', '--orders', '20', '--data', shop.dataDir]);
  const server = await shop.serve();
  expect(server.output()).toContain(`running at https://${PLACE} and http://127.0.0.1:4280`);

  const before = await shop.openBrowser();
  await before.goto(`http://${PLACE}/app/orders`);
  await expect(before.getByRole('heading', { name: 'Connect a tablet' })).toBeVisible();
  await expect(before.getByRole('img', { name: /QR code/ })).toBeVisible();
  const downloading = before.waitForEvent('download');
  await before.getByRole('link', { name: 'Download the certificate' }).click();
  const file = await (await downloading).path();
  const fingerprint = new X509Certificate(readFileSync(file)).fingerprint256.replaceAll(':', ' ');
  await expect(before.getByText(fingerprint)).toBeVisible();
  expect(server.output()).toContain(fingerprint);
  await expect(before.goto(`https://${PLACE}/app/`)).rejects.toThrow('ERR_CERT_AUTHORITY_INVALID');

  shop.install(file);
  const page = await shop.openBrowser();
  await page.goto(`http://${PLACE}`);
  await page.getByRole('link', { name: 'Open the shop' }).click();
  const { email, password } = credentialsIn(stdout);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  const newOrder = page.getByRole('button', { name: 'New order' }).first();
  await expect(newOrder).toBeVisible();
  expect(await page.context().cookies()).toMatchObject([{ secure: true, httpOnly: true }]);
  expect(await page.evaluate(() => typeof navigator.mediaDevices.getUserMedia)).toBe('function');

  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  expect(await server.stop()).toBe(0);
  await page.reload();
  await expect(newOrder).toBeVisible();
});

test('plain HTTP gives the network no API, and the server’s own machine all of it', async ({
  shop,
}) => {
  const server = await shop.serve();
  const json = ['-H', 'content-type: application/json', '-d', '{"email":"a@example.com"}'];
  for (const [path, ...more] of [
    ['/health', '-H', 'x-forwarded-for: 127.0.0.1', '-H', 'x-forwarded-proto: https'],
    ['/openapi.json'],
    ['/auth/magic-link', ...json],
  ]) {
    expect(JSON.parse(await shop.curl(`http://${PLACE}${path}`, ...more))).toMatchObject({
      code: 'https_required',
      message: expect.stringContaining(`http://${PLACE}/connect`),
    });
  }
  expect(server.output()).not.toContain('Mail for');
  const local = (path) =>
    shop.computer.run('curl', '-sS', '--noproxy', '*', `http://127.0.0.1:4280${path}`);
  expect(await local('/health')).toContain('"ok"');
  expect(await local('/connect')).toContain(`https://${PLACE}/app/`);

  await shop.curl(`https://${PLACE}/auth/magic-link`, ...json);
  await expect.poll(server.output).toContain(`a@example.com: https://${PLACE}/app/link?token=`);
  expect(await shop.curl(`https://${PLACE}/health`, '-i')).not.toMatch(/strict-transport/i);

  await server.stop();
  await shop.serve('--plain-http');
  expect(await shop.curl(`http://${PLACE}/health`)).toContain('"ok"');
});

test('a changed address gets its certificate, and no backup holds a key', async ({ shop }) => {
  const server = await shop.serve();
  const authority = readFileSync(shop.authority, 'utf8');
  await shop.computer.ip(`address del ${ADDRESS}/24 dev wifi`);
  await shop.computer.ip('address add 192.168.77.9/24 dev wifi');
  expect(await shop.curl('https://192.168.77.9:4280/health')).toContain('"ok"');

  const backup = join(tempFolder(), 'copy.sqlite');
  expect((await runCli(['backup', backup, '--data', shop.dataDir])).code).toBe(0);
  expect(readFileSync(backup, 'latin1')).not.toContain('PRIVATE KEY');
  expect(statSync(shop.authority).mode & 0o077).toBe(0);

  await server.stop();
  await shop.serve();
  expect(readFileSync(shop.authority, 'utf8')).toBe(authority);
  expect(await shop.curl('https://192.168.77.9:4280/health')).toContain('"ok"');
});

for (const name of ['bank.example.com', '203.0.113.7']) {
  test(`a certificate for ${name} is refused, though the authority signed it`, async ({ shop }) => {
    await (await shop.serve()).stop();
    const file = join(shop.dataDir, 'https/server.pem');
    const { subjectAltName } = new X509Certificate(readFileSync(file));
    const usual = subjectAltName.split(', ').map((entry) => entry.split(':')[1]);
    const authority = readFileSync(shop.authority, 'utf8');
    writeFileSync(file, await issueServerCertificate(authority, [...usual, name]));
    await shop.serve();

    shop.install(shop.authority);
    const page = await shop.openBrowser([`--host-resolver-rules=MAP ${name} ${ADDRESS}`]);
    await expect(page.goto(`https://${name}:4280/health`)).rejects.toThrow('ERR_CERT_INVALID');
    await expect(shop.curl(`https://${PLACE}/health`)).rejects.toThrow('permitted subtree');
  });
}
