import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, openSync } from 'node:fs';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { findOnPath } from '../../scripts/chromium.js';
import { connectApi } from '../support/api';
import { newEmail, ownAddress } from '../support/people';
import { BUILT_CLI, NO_SETTINGS, startServer, tempFolder } from '../support/program';
import { freePort } from './own-postgres';

const env = { ...process.env, ...NO_SETTINGS };
const isUp = (url) =>
  connectApi(url)
    .get('/health')
    .then(
      () => true,
      () => false,
    );

/** Each letter is announced on the server's output. */
async function expectLetters(url, count) {
  for (let sent = 0; sent < count; sent++) {
    await connectApi(url, ownAddress()).ok.post('/auth/magic-link', { email: newEmail() });
  }
  expect(await isUp(url)).toBe(true);
}

async function serveInto(output, settings = {}) {
  const port = await freePort();
  const args = [BUILT_CLI, 'serve', '--port', String(port), '--data', tempFolder()];
  const stdio = ['ignore', output, output];
  const child = spawn(process.execPath, args, { env: { ...env, ...settings }, stdio });
  onTestFinished(() => void child.kill('SIGKILL'));
  const url = `http://127.0.0.1:${port}`;
  await expect.poll(() => isUp(url)).toBe(true);
  async function stop() {
    child.kill('SIGTERM');
    return (await once(child, 'exit'))[0];
  }
  return { child, url, stop };
}

test('the server carries on when its output is closed', async () => {
  const { child, url, stop } = await serveInto('pipe');
  child.stdout.destroy();
  child.stderr.destroy();
  await expectLetters(url, 4);
  expect(await stop()).toBe(0);
});

test('the server carries on when nobody reads its output', async () => {
  // Long links, so that a few letters fill the pipe.
  const { url, stop } = await serveInto('pipe', { PUBLIC_URL: `http://${'a'.repeat(50_000)}` });
  await expectLetters(url, 40);
  expect(await stop()).toBe(0);
});

test.runIf(existsSync('/dev/full'))(
  'the server carries on when its log’s disk is full',
  async () => {
    const full = openSync('/dev/full', 'w');
    onTestFinished(() => closeSync(full));
    const printing = await serveInto(full);
    await expectLetters(printing.url, 4);

    // A mail server that is down is logged as a fault, which takes another way to the output.
    const logging = await serveInto(full, { SMTP_URL: `smtp://127.0.0.1:${await freePort()}` });
    for (const email of [newEmail(), newEmail(), newEmail()]) {
      expect((await connectApi(logging.url).post('/auth/magic-link', { email })).status).toBe(503);
    }
    expect([await printing.stop(), await logging.stop()]).toEqual([0, 0]);
  },
);

test.runIf(process.platform === 'linux' && findOnPath('script'))(
  'the server outlives its terminal',
  async () => {
    const command = `exec '${process.execPath}' '${BUILT_CLI}' serve --port 0 --data '${tempFolder()}'`;
    const terminal = spawn('script', ['-qc', command, '/dev/null'], { env });
    let shown = '';
    terminal.stdout.on('data', (chunk) => (shown += chunk));
    await expect.poll(() => shown).toMatch(/end process \d+\s/);
    const [url, pid] = [/running at (\S+)/.exec(shown)[1], /end process (\d+)/.exec(shown)[1]];
    onTestFinished(async () => void ((await isUp(url)) && process.kill(Number(pid), 'SIGKILL')));

    terminal.kill('SIGKILL');
    await once(terminal, 'close');
    await expectLetters(url, 4);
    process.kill(Number(pid), 'SIGTERM');
    await expect.poll(() => isUp(url)).toBe(false);
  },
);

test('a body that stops halfway, or only trickles, is refused and its connection closed', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const [stalled, trickling] = [1, 2].map(() => {
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    socket.write(
      'POST /auth/sign-in HTTP/1.1\r\nhost: shop\r\ncontent-type: application/json\r\n' +
        'content-length: 900000\r\n\r\n{"email":',
    );
    return socket;
  });
  const drip = setInterval(() => trickling.write(' '), 3000);
  trickling.once('readable', () => clearInterval(drip));
  for (const answer of await Promise.all([text(stalled), text(trickling)])) {
    expect(answer).toMatch(/^HTTP\/1.1 408 .*"code":"too_slow"/s);
  }
  expect(await isUp(server.url)).toBe(true);
  expect(server.output()).not.toContain('"level"');
});
