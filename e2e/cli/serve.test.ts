import { once } from 'node:events';
import { chmodSync, existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { connectApi, signInToApi } from '../support/api';
import { newEmail, openShop } from '../support/people';
import { credentialsIn, runCli, startServer, tempFolder } from '../support/program';

async function serving(options = {}) {
  const server = await startServer(options);
  onTestFinished(() => void server.stop('SIGKILL'));
  return server;
}

test('the web app is served under /app/, compressed, and its script cached for good', async () => {
  const { url } = await serving();
  const page = await fetch(url);
  expect(page.url).toBe(`${url}/app/`);
  expect(page.headers.get('cache-control')).toBe('no-cache');
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");

  const html = await page.text();
  expect(await (await fetch(`${url}/app/orders/7?q=a.b`)).text()).toBe(html);
  for (const encoding of ['br', 'gzip']) {
    const { headers } = await fetch(url + /<script src="([^"]+)"/.exec(html)[1], {
      headers: { 'accept-encoding': encoding },
    });
    expect(headers.get('content-encoding')).toBe(encoding);
    expect(headers.get('cache-control')).toContain('immutable');
  }
  for (const path of ['/app/_expo/gone.js', '/app/.stamp', '/nowhere']) {
    expect((await fetch(url + path)).status).toBe(404);
  }
});

test('the built server describes its API', async () => {
  const { paths } = await connectApi((await serving()).url).ok.get('/openapi.json');
  expect(paths['/orders'].post.requestBody).toBeDefined();
});

test('the data folder is printed, and is its owner’s alone', async () => {
  const dataDir = join(tempFolder(), 'new');
  const server = await serving({ dataDir });
  expect(server.output()).toContain(dataDir);
  expect(statSync(dataDir).mode & 0o777).toBe(0o700);
  expect(statSync(join(dataDir, 'shop.sqlite')).mode & 0o077).toBe(0);
});

test('a folder that holds other things keeps its permissions', async () => {
  const dataDir = tempFolder();
  writeFileSync(join(dataDir, 'letter.txt'), '');
  chmodSync(dataDir, 0o755);
  await serving({ dataDir });
  expect(statSync(dataDir).mode & 0o777).toBe(0o755);
});

test.each(['SIGINT', 'SIGTERM'])('%s lets a request finish, then stops cleanly', async (signal) => {
  const server = await serving();
  const underWay = request(`${server.url}/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue', connection: 'close' },
  });
  await once(underWay, 'continue');
  const stopped = server.stop(signal);
  underWay.end(JSON.stringify({ email: newEmail(), password: 'not the password' }));
  const [reply] = await once(underWay, 'response');
  expect(reply.resume().statusCode).toBe(401);
  expect(await stopped).toBe(0);
  expect(existsSync(join(server.dataDir, 'shop.sqlite-wal'))).toBe(false);
});

test('a busy port is named', async () => {
  const { port } = new URL((await serving()).url);
  const second = await runCli(['serve', '--port', port, '--data', tempFolder()]);
  expect(second).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`Port ${port} is in use`),
  });
});

test.each([
  [['serve', '--port', '80a'], {}, 'whole number from 0 to 65535'],
  [['serve', '--prot', '1'], {}, 'Did you mean --port?'],
  [['demo', '--orders', '0'], {}, 'whole number from 1'],
  [['serve'], { DATABASE_URL: 'mysql://me:secret@127.0.0.1/shop' }, 'DATABASE_URL must be'],
  [['serve'], { SMTP_URL: 'me:secret' }, 'SMTP_URL must be'],
  [['serve'], { PUBLIC_URL: 'https://shop.example/app' }, 'nothing after the host'],
])('%j with %j is refused in plain words', async (args, env, message) => {
  const { code, stderr } = await runCli([...args, '--data', tempFolder()], env);
  expect([code, stderr]).toEqual([1, expect.stringContaining(message)]);
  expect(stderr).not.toMatch(/secret|\n +at /);
});

test.each([
  [201, {}],
  [202, { env: { PUBLIC_URL: 'https://shop.example' } }],
])('the first sign-up answers %i with %j', async (status, options) => {
  const visitor = connectApi((await serving(options)).url);
  const account = { email: newEmail(), password: 'correct horse battery' };
  expect((await visitor.post('/auth/sign-up', account)).status).toBe(status);
});

describe('the sample shop', () => {
  test('serve --demo keeps it apart from the real data, and the same after a restart', async () => {
    const first = await serving({ flags: ['--demo'] });
    await first.stop();
    const again = await serving({ flags: ['--demo'], dataDir: first.dataDir });
    expect(credentialsIn(again.output())).toEqual(credentialsIn(first.output()));
    const owner = await signInToApi(again.url, credentialsIn(again.output()));
    expect((await owner.ok.get('/home')).pending_orders).toBeGreaterThan(0);
    expect(readdirSync(first.dataDir)).toEqual(['demo']);
  });

  test('demo refuses a database that holds a real shop', async () => {
    const server = await serving();
    await openShop(server);
    const { code, stderr } = await runCli(['demo', '--orders', '10', '--data', server.dataDir]);
    expect([code, stderr]).toEqual([1, expect.stringContaining('holds a real shop')]);
  });
});
